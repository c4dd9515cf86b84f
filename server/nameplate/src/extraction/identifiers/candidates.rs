//! Generates the candidates for a serial number or a model from the text.

use super::IdentifierKind;
use super::extent::{
    cut_identifier, find_continuation, is_single_complete_word, may_have_detached_suffix,
    skip_leading_date, touches_next_caption,
};
use super::glyphs::{mark_possible_letter_j, resolve_confusable_glyphs};
use super::shape::{is_street_address, score_captioned_shape, score_uncaptioned_shape};
use super::trailing_captions::apply_trailing_captions;
use crate::extraction::layout::{Direction, measure_link};
use crate::extraction::patterns::define_pattern;
use crate::extraction::plate::{MIN_CLAIM_STRENGTH, Pairing, Plate};
use crate::extraction::text::{Glyph, Line, Span, join_glyphs};
use crate::folding::fold_glyphs;
use crate::geometry::RotatedBox;
use crate::types::ProposalSource;

const PART_NUMBER_TOPIC: &str = "partNumber";
/// A part number stands in for the model on a plate that shows nothing better.
const PART_NUMBER_WEIGHT: f32 = 0.34;
const MIN_PRIMARY_WEIGHT: f32 = 0.85;
const SECONDARY_CAPTION_FACTOR: f32 = 0.75;
/// Keeps a value that may belong to another field from being confident, even if a barcode agrees.
const UNCERTAIN_FIELD_FACTOR: f32 = 0.65;
/// Text within this many line heights before a value can be its caption.
const MAX_CAPTION_GAP: f32 = 3.0;
/// A value that is more line heights below its caption can be in the row after a blank field.
const MAX_OWN_ROW_GAP: f32 = 1.3;
/// A word within this many line heights before a caption can qualify it.
const MAX_QUALIFIER_GAP: f32 = 1.0;
const UNCAPTIONED_WEIGHT: f32 = 0.4;
/// Not confident, because the text below a GS1 barcode can wrap in the middle of a value.
const GS1_TEXT_SCORE: f32 = 0.6;

define_pattern!(GS1_PRODUCT_NUMBER, r"\(01\) ?[0-9]");
define_pattern!(GS1_SERIAL_NUMBER, r"\(21\)[^(]+");

#[derive(Clone)]
pub struct Candidate<'a> {
    pub glyphs: Vec<Glyph>,
    pub source: ProposalSource,
    /// `None` for a value that occurs only in a barcode.
    pub span: Option<Span<'a>>,
    /// How surely this is the requested identifier, from 0 to about 1.
    pub score: f32,
    /// Whether the value may lack characters at an end, or include some of the adjacent text.
    pub has_uncertain_extent: bool,
}

impl Candidate<'_> {
    /// The form in which two readings of one value are equal.
    pub fn to_key(&self) -> String {
        fold_glyphs(&join_glyphs(&self.glyphs))
    }
}

pub fn find_text_candidates<'a>(plate: &Plate<'a>, kind: IdentifierKind) -> Vec<Candidate<'a>> {
    let mut pairings = plate.find_pairings(kind.to_key());
    apply_trailing_captions(plate, kind.to_key(), &mut pairings);
    if kind == IdentifierKind::Model {
        weaken_secondary_captions(&mut pairings);
        let part_numbers = plate.find_pairings(PART_NUMBER_TOPIC).into_iter();
        pairings.extend(part_numbers.map(|pairing| Pairing {
            strength: pairing.strength * PART_NUMBER_WEIGHT,
            ..pairing
        }));
    }
    let captioned = pairings
        .into_iter()
        .filter_map(|pairing| build_captioned_candidate(plate, pairing, kind));
    let uncaptioned = plate
        .cells
        .iter()
        .filter_map(|cell| build_uncaptioned_candidate(plate, *cell, kind));
    let mut candidates: Vec<_> = captioned.chain(uncaptioned).collect();
    if kind == IdentifierKind::SerialNumber {
        candidates.extend(find_gs1_candidate(plate));
    }
    candidates.retain(|candidate| candidate.score > 0.0);
    candidates
}

/// Finds the serial number in text such as "(01)04012345678901(21)4821337". Without a product
/// number, "(21)" can be a telephone area code.
fn find_gs1_candidate<'a>(plate: &Plate<'a>) -> Option<Candidate<'a>> {
    let kind = IdentifierKind::SerialNumber;
    let find_element = |pattern| {
        plate
            .lines
            .iter()
            .find_map(|line| line.to_span().find_matches(pattern).pop())
    };
    let element = find_element(&GS1_PRODUCT_NUMBER).and(find_element(&GS1_SERIAL_NUMBER))?;
    Some(Candidate {
        score: GS1_TEXT_SCORE,
        ..build_candidate(cut_identifier(element, kind)?, None, kind)
    })
}

/// "Type" names the model, except on a plate that also has a "Model".
fn weaken_secondary_captions(pairings: &mut [Pairing]) {
    let is_primary = |pairing: &Pairing| pairing.caption.weight >= MIN_PRIMARY_WEIGHT;
    if pairings.iter().any(|pairing| {
        is_primary(pairing) && pairing.strength >= MIN_CLAIM_STRENGTH && pairing.value.has_digit()
    }) {
        for pairing in pairings.iter_mut().filter(|pairing| !is_primary(pairing)) {
            pairing.strength *= SECONDARY_CAPTION_FACTOR;
        }
    }
}

fn build_captioned_candidate<'a>(
    plate: &Plate<'a>,
    pairing: Pairing<'a>,
    kind: IdentifierKind,
) -> Option<Candidate<'a>> {
    if kind == IdentifierKind::SerialNumber
        && pairing.caption.weight < MIN_PRIMARY_WEIGHT
        && is_street_address(&pairing.value.text())
    {
        return None;
    }
    let span = cut_identifier(pairing.value, kind)?;
    let mut candidate = build_candidate(span, find_continuation(plate, span, kind), kind);
    let shape_score = score_captioned_shape(&join_glyphs(&candidate.glyphs), kind);
    candidate.score = pairing.caption.weight * pairing.strength * shape_score;

    if kind == IdentifierKind::SerialNumber
        && (!is_own_field(plate, pairing) || has_detached_qualifier(plate, pairing.caption.span))
    {
        candidate.score *= UNCERTAIN_FIELD_FACTOR;
    }

    let touches_caption =
        !pairing.caption.has_certain_end && span.is_in_line_of(pairing.caption.span);
    let is_cut_from_cell = span.glyphs().len() < pairing.value.glyphs().len();
    candidate.has_uncertain_extent |= kind == IdentifierKind::SerialNumber
        && (touches_caption
            || is_cut_from_cell
            || touches_next_caption(span)
            || may_have_detached_suffix(plate, span));
    Some(candidate)
}

/// When a field is blank or illegible, the nearest value belongs to the next row. That value is out
/// of line with the caption, is far below it, or has an unknown caption before it.
fn is_own_field(plate: &Plate, Pairing { caption, value, .. }: Pairing) -> bool {
    let is_aligned = |direction| {
        measure_link(caption.span, value, direction).is_some_and(|link| link.is_aligned)
    };
    let is_unknown_caption = |cell: &Span| {
        let link = measure_link(*cell, value, Direction::Right);
        !cell.has_digit() && link.is_some_and(|link| link.is_aligned && link.gap <= MAX_CAPTION_GAP)
    };
    let is_directly_below = measure_link(caption.span, value, Direction::Below)
        .is_some_and(|link| link.is_aligned && link.gap <= MAX_OWN_ROW_GAP);
    value.is_in_line_of(caption.span)
        || [Direction::Right, Direction::Left]
            .into_iter()
            .any(is_aligned)
        || (is_directly_below && !plate.cells.iter().any(is_unknown_caption))
}

/// Whether a word in a box of its own precedes `caption`, as "Battery" can precede "S/N".
fn has_detached_qualifier(plate: &Plate, caption: Span) -> bool {
    let words = plate
        .lines
        .iter()
        .filter(|line| line.is_legible_word())
        .map(Line::to_span);
    words
        .filter(|word| {
            !word.has_digit() && !plate.has_caption(*word) && plate.find_claim(*word).is_none()
        })
        .filter_map(|word| measure_link(word, caption, Direction::Right))
        .any(|link| link.is_aligned && link.gap <= MAX_QUALIFIER_GAP)
}

fn build_uncaptioned_candidate<'a>(
    plate: &Plate<'a>,
    cell: Span<'a>,
    kind: IdentifierKind,
) -> Option<Candidate<'a>> {
    if plate.find_claim(cell).is_some() {
        return None;
    }
    let span = cut_identifier(skip_leading_date(cell), kind)?;
    let mut candidate = build_candidate(span, None, kind);
    let relative_height = plate.measure_relative_height(span);
    let prominence = match kind {
        IdentifierKind::SerialNumber if span.end < cell.end => 0.7,
        IdentifierKind::SerialNumber => 0.85 + 0.3 * relative_height,
        IdentifierKind::Model => 0.7 + 0.5 * relative_height,
    };
    let shape_score = score_uncaptioned_shape(&join_glyphs(&candidate.glyphs), kind);
    candidate.score = UNCAPTIONED_WEIGHT * shape_score * prominence * span.line.mean_probability;
    Some(candidate)
}

fn build_candidate<'a>(
    span: Span<'a>,
    continuation: Option<Span>,
    kind: IdentifierKind,
) -> Candidate<'a> {
    let mut glyphs = mark_possible_letter_j(span);
    let mut bounds = span.bounds();
    if let Some(continuation) = continuation {
        glyphs.push(Glyph::new(' ', 1.0));
        glyphs.extend(mark_possible_letter_j(continuation));
        bounds = RotatedBox::from_points(
            [bounds.corners(), continuation.bounds().corners()].concat(),
            bounds.angle,
        );
    }
    resolve_confusable_glyphs(&mut glyphs, kind);
    let has_uncertain_extent = span.line.photo.is_at_edge(bounds)
        || (kind == IdentifierKind::SerialNumber && !is_single_complete_word(&glyphs));
    Candidate {
        glyphs,
        source: span.line.photo.to_source(bounds),
        span: Some(span),
        score: 0.0,
        has_uncertain_extent,
    }
}
