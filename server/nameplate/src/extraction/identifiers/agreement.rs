//! Compares candidates with barcode payloads. A barcode proves the characters of a value, but only
//! a caption or a tag in the payload says which identifier it is.

use super::candidates::Candidate;
use crate::extraction::payloads::{FieldRole, PayloadField};
use crate::extraction::reading::CERTAIN_PROBABILITY;
use crate::extraction::text::{Glyph, join_glyphs};
use crate::folding::{count_edits, fold_glyphs, fold_text};

/// Too small to make a value with an ambiguous caption confident.
const AGREEMENT_BONUS: f32 = 0.035;
const TAGGED_AGREEMENT_SCORE: f32 = 0.9;
const TAGGED_FIELD_SCORE: f32 = 0.6;
const UNTAGGED_PAYLOAD_SCORE: f32 = 0.33;
const UNTAGGED_PAYLOAD_LENGTHS: std::ops::RangeInclusive<usize> = 6..=24;
/// A misread value differs from its barcode in at most one of this many characters.
const CHARACTERS_PER_EDIT: usize = 5;

/// Confirms or corrects `candidate` with the payload field that resembles it most.
pub fn apply_barcode_agreement(candidate: &mut Candidate, fields: &[&PayloadField]) {
    let key = candidate.to_key();
    let nearest_field = fields
        .iter()
        .map(|field| (field, count_edits(&key, &fold_glyphs(&field.value))))
        .filter(|(_, edit_count)| *edit_count <= key.len() / CHARACTERS_PER_EDIT)
        .min_by_key(|(_, edit_count)| *edit_count);
    let Some((field, edit_count)) = nearest_field else {
        return;
    };

    candidate.score += AGREEMENT_BONUS;
    candidate.has_uncertain_extent = edit_count > 0;
    if edit_count == 0 {
        confirm_candidate(candidate, field);
    } else if is_misread(candidate, field) {
        candidate.glyphs = build_certain_glyphs(&field.value);
    }
}

fn confirm_candidate(candidate: &mut Candidate, field: &PayloadField) {
    let printed_text = join_glyphs(&candidate.glyphs);
    // A payload often omits the separators of the printed value.
    let has_legible_separators = candidate
        .glyphs
        .iter()
        .any(|glyph| "-/.".contains(glyph.value))
        && candidate
            .glyphs
            .iter()
            .all(|glyph| glyph.value.is_alphanumeric() || glyph.probability >= CERTAIN_PROBABILITY);
    let keeps_printed_text = has_legible_separators && fold_text(&printed_text) == field.value;
    candidate.glyphs = build_certain_glyphs(if keeps_printed_text {
        &printed_text
    } else {
        &field.value
    });
    if !printed_text.contains(' ') {
        candidate.glyphs.retain(|glyph| glyph.value != ' ');
    }
    if field.role == FieldRole::SerialNumber {
        candidate.score = candidate.score.max(TAGGED_AGREEMENT_SCORE);
    }
}

/// A payload that contains the whole text may only add a prefix or a check character to it.
fn is_misread(candidate: &Candidate, field: &PayloadField) -> bool {
    let has_uncertain_glyph = candidate
        .glyphs
        .iter()
        .any(|glyph| glyph.probability < CERTAIN_PROBABILITY);
    has_uncertain_glyph && !fold_glyphs(&field.value).contains(&candidate.to_key())
}

/// Returns `field` as a candidate for the serial number, whether or not the text shows it.
pub fn build_barcode_candidate<'a>(field: &PayloadField) -> Option<Candidate<'a>> {
    let score = match field.role {
        FieldRole::SerialNumber => TAGGED_FIELD_SCORE,
        FieldRole::Whole if UNTAGGED_PAYLOAD_LENGTHS.contains(&field.value.len()) => {
            UNTAGGED_PAYLOAD_SCORE
        }
        _ => return None,
    };
    let glyphs = build_certain_glyphs(&field.value);
    Some(Candidate {
        glyphs,
        source: field.source.clone(),
        span: None,
        score,
        has_uncertain_extent: false,
    })
}

fn build_certain_glyphs(text: &str) -> Vec<Glyph> {
    text.chars().map(|value| Glyph::new(value, 1.0)).collect()
}
