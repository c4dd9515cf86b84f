//! Chooses the serial number and the model among their candidates, and sets their confidence.

mod agreement;
mod candidates;
mod extent;
mod glyphs;
mod service_tags;
mod shape;
mod trailing_captions;

use self::agreement::{apply_barcode_agreement, build_barcode_candidate};
use self::candidates::{Candidate, find_text_candidates};
use self::service_tags::find_proven_service_tags;
use super::payloads::{FieldRole, PayloadField};
use super::plate::Plate;
use super::reading::{CERTAIN_PROBABILITY, CERTAIN_TEXT_PROBABILITY, DOUBTFUL_CONFIDENCE, Reading};
use super::text::{Span, join_glyphs};
use crate::folding::{count_edits, fold_glyphs, fold_text};
use crate::keys;
use crate::types::PhotoSlot;

const MIN_PROPOSAL_SCORE: f32 = 0.26;
/// Only an unambiguous caption in a usual position reaches this score.
const MIN_CONFIDENT_SCORE: f32 = 0.69;
/// A different value whose score is within this distance of the best one is a close rival.
const RIVAL_MARGIN: f32 = 0.13;
/// The other photos can show the plates of components or of adjacent equipment.
const OTHER_SLOT_FACTOR: f32 = 0.95;
/// Among readings with the same support, prefers the one with the most probable characters.
const LEGIBILITY_WEIGHT: f32 = 0.03;

#[derive(Clone, Copy, Eq, PartialEq)]
enum IdentifierKind {
    SerialNumber,
    Model,
}

impl IdentifierKind {
    fn to_key(self) -> &'static str {
        match self {
            Self::SerialNumber => keys::SERIAL_NUMBER,
            Self::Model => keys::MODEL,
        }
    }
}

pub struct Identifiers<'a> {
    pub serial_number: Option<Reading>,
    pub model: Option<Reading>,
    /// The text from which the two were read.
    pub spans: Vec<Span<'a>>,
}

pub fn read_identifiers<'a>(plate: &Plate<'a>, fields: &[PayloadField]) -> Identifiers<'a> {
    let mut serial_numbers = rank_candidates(plate, fields, IdentifierKind::SerialNumber);
    let mut models = rank_candidates(plate, fields, IdentifierKind::Model);

    // One value cannot be both, so the identifier with the higher score keeps it.
    let get_best_score =
        |candidates: &[Candidate]| candidates.first().map_or(0.0, |best| best.score);
    if get_best_score(&serial_numbers) >= get_best_score(&models) {
        remove_value(&mut models, serial_numbers.first());
    } else {
        remove_value(&mut serial_numbers, models.first());
    }
    Identifiers {
        serial_number: build_reading(&serial_numbers, CERTAIN_PROBABILITY),
        model: build_reading(&models, CERTAIN_TEXT_PROBABILITY),
        spans: [&serial_numbers, &models]
            .iter()
            .filter_map(|ranked| ranked.first()?.span)
            .collect(),
    }
}

/// Returns the candidates for `kind`, best first.
fn rank_candidates<'a>(
    plate: &Plate<'a>,
    fields: &[PayloadField],
    kind: IdentifierKind,
) -> Vec<Candidate<'a>> {
    let is_serial_number = kind == IdentifierKind::SerialNumber;
    let service_tags = find_proven_service_tags(plate);
    let fields: Vec<_> = fields
        .iter()
        .chain(&service_tags)
        .filter(|field| is_serial_number || field.role != FieldRole::SerialNumber)
        .collect();
    let mut candidates = find_text_candidates(plate, kind);
    for candidate in &mut candidates {
        apply_barcode_agreement(candidate, &fields);
        candidate.score *= score_photo_slot(candidate) * score_legibility(candidate);
    }
    if is_serial_number {
        let free_fields = fields.iter().filter(|field| {
            field.role == FieldRole::SerialNumber || !has_other_caption(plate, field)
        });
        candidates.extend(free_fields.filter_map(|field| build_barcode_candidate(field)));
    }
    candidates.retain(|candidate| candidate.score >= MIN_PROPOSAL_SCORE);
    candidates.sort_by(|a, b| b.score.total_cmp(&a.score));
    candidates
}

fn score_photo_slot(candidate: &Candidate) -> f32 {
    if candidate.source.slot == PhotoSlot::Nameplate {
        1.0
    } else {
        OTHER_SLOT_FACTOR
    }
}

fn score_legibility(candidate: &Candidate) -> f32 {
    let lowest_probability = candidate
        .glyphs
        .iter()
        .map(|glyph| glyph.probability)
        .fold(1.0, f32::min);
    1.0 - LEGIBILITY_WEIGHT * (1.0 - lowest_probability)
}

/// Whether the text shows the value of `field` as something else, such as a part number.
fn has_other_caption(plate: &Plate, field: &PayloadField) -> bool {
    const MAX_PREFIX_LENGTH: usize = 2;
    let key = fold_glyphs(&field.value);
    let mut printed_cells = plate
        .cells
        .iter()
        .filter(|cell| count_edits(&fold_glyphs(&cell.text()), &key) <= MAX_PREFIX_LENGTH);
    printed_cells.any(|cell| {
        plate
            .find_claim(*cell)
            .is_some_and(|claim| claim.caption.topic != keys::SERIAL_NUMBER)
    })
}

fn remove_value(candidates: &mut Vec<Candidate>, taken: Option<&Candidate>) {
    if let Some(taken_key) = taken.map(Candidate::to_key) {
        candidates.retain(|candidate| candidate.to_key() != taken_key);
    }
}

fn build_reading(ranked_candidates: &[Candidate], certain_probability: f32) -> Option<Reading> {
    let (best, others) = ranked_candidates.split_first()?;
    let fold_value = |candidate: &Candidate| fold_text(&join_glyphs(&candidate.glyphs));
    let has_close_rival = others.iter().any(|other| {
        other.score > best.score - RIVAL_MARGIN && fold_value(other) != fold_value(best)
    });
    let is_doubtful =
        best.score < MIN_CONFIDENT_SCORE || best.has_uncertain_extent || has_close_rival;
    let score = if is_doubtful {
        best.score.min(DOUBTFUL_CONFIDENCE)
    } else {
        best.score
    };
    Some(Reading::from_glyphs(
        &best.glyphs,
        best.source.clone(),
        score,
        certain_probability,
    ))
}
