//! The structure of the recognized text: captions, value cells and which belongs to which.

mod pairing;
mod shared_cells;

use super::captions::{Caption, Meaning, find_captions};
use super::lexicon::Lexicon;
use super::text::{Line, Span};

/// Applies when the caption has a better value, or the value a better caption.
const SECOND_CHOICE_FACTOR: f32 = 0.85;
const OUTRANKED_FACTOR: f32 = 0.3;
/// A weaker pairing does not keep other captions from its value.
pub const MIN_CLAIM_STRENGTH: f32 = 0.6;

#[derive(Clone, Copy)]
pub struct Pairing<'a> {
    pub caption: Caption<'a>,
    pub value: Span<'a>,
    /// How surely the layout assigns `value` to `caption`, from 0 to 1.
    pub strength: f32,
}

pub struct Plate<'a> {
    pub lines: &'a [Line<'a>],
    pub captions: Vec<Caption<'a>>,
    /// The parts of the lines that are not captions.
    pub cells: Vec<Span<'a>>,
    pairings: Vec<Pairing<'a>>,
    /// The strongest pairing of each caption, and its strongest one with a digit in the value.
    claims: Vec<Pairing<'a>>,
}

impl<'a> Plate<'a> {
    pub fn parse(lines: &'a [Line<'a>], custom_captions: &Lexicon<Meaning<'a>>) -> Self {
        let mut plate = Self {
            lines,
            captions: Vec::new(),
            cells: Vec::new(),
            pairings: Vec::new(),
            claims: Vec::new(),
        };
        for line in lines {
            let captions = find_captions(line, lines, custom_captions);
            plate.cells.extend(split_cells(line.to_span(), &captions));
            plate.captions.extend(captions);
        }
        for &caption in &plate.captions {
            let mut pairings = plate.pair_caption(caption);
            pairings.sort_by(|a, b| b.strength.total_cmp(&a.strength));
            let has_numeric_first_choice = pairings
                .first()
                .is_some_and(|first| first.value.has_digit());
            for pairing in pairings
                .iter_mut()
                .skip(1)
                .filter(|_| has_numeric_first_choice)
            {
                pairing.strength *= SECOND_CHOICE_FACTOR;
            }
            let best_numeric = pairings.iter().find(|pairing| pairing.value.has_digit());
            let claims = pairings
                .first()
                .filter(|_| !has_numeric_first_choice)
                .into_iter()
                .chain(best_numeric);
            plate
                .claims
                .extend(claims.filter(|claim| claim.strength >= MIN_CLAIM_STRENGTH));
            plate.pairings.extend(pairings);
        }
        plate
    }

    /// Returns the possible values of `topic`, weakened where another caption has a better claim.
    pub fn find_pairings(&self, topic: &str) -> Vec<Pairing<'a>> {
        let mut pairings: Vec<_> = self
            .pairings
            .iter()
            .copied()
            .filter(|pairing| pairing.caption.topic == topic)
            .collect();
        for pairing in &mut pairings {
            if self.find_claim(pairing.value).is_some_and(|claim| {
                claim.caption.topic != topic && claim.strength > pairing.strength
            }) {
                pairing.strength *= OUTRANKED_FACTOR;
            }
        }
        pairings
    }

    /// Returns the pairing of the caption that `span` most probably belongs to.
    pub fn find_claim(&self, span: Span) -> Option<&Pairing<'a>> {
        self.claims
            .iter()
            .filter(|claim| claim.value.overlaps(span))
            .max_by(|a, b| a.strength.total_cmp(&b.strength))
    }

    pub fn has_caption(&self, span: Span) -> bool {
        self.captions
            .iter()
            .any(|caption| caption.span.overlaps(span))
    }

    /// The height of `span` relative to the tallest word in its photo, from 0 to 1.
    pub fn measure_relative_height(&self, span: Span) -> f32 {
        let words = self
            .lines
            .iter()
            .filter(|line| line.photo_index == span.line.photo_index && line.is_legible_word());
        let height = span.line.bounds.height;
        height / words.map(|line| line.bounds.height).fold(height, f32::max)
    }
}

fn split_cells<'a>(line: Span<'a>, captions: &[Caption]) -> Vec<Span<'a>> {
    let starts = [line.start]
        .into_iter()
        .chain(captions.iter().map(|caption| caption.span.end));
    let ends = captions
        .iter()
        .map(|caption| caption.span.start)
        .chain([line.end]);
    starts
        .zip(ends)
        .map(|(start, end)| Span { start, end, ..line }.trim())
        .filter(|cell| !cell.is_empty())
        .collect()
}
