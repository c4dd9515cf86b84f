//! The structure of the recognised text: captions, value cells and which belongs to which.

use super::captions::{Caption, Meaning, find_captions};
use super::layout::{Direction, Link, measure_link};
use super::lexicon::Lexicon;
use super::text::{Line, Span};

/// How commonly a value stands in each direction from its caption.
const DIRECTION_WEIGHTS: [(Direction, f32); 3] = [
    (Direction::Right, 0.97),
    (Direction::Below, 0.9),
    (Direction::Above, 0.5),
];
/// Applies for each piece of text without digits between a caption and a value, which is often a
/// translation of the caption.
const INTERVENING_TEXT_FACTOR: f32 = 0.68;
/// Applies when the caption has a better value, or the value a better caption.
const SECOND_CHOICE_FACTOR: f32 = 0.85;
const OUTRANKED_FACTOR: f32 = 0.3;
/// Text is between a caption and a value when its gap is smaller by this many line heights.
const MIN_GAP_DIFFERENCE: f32 = 0.5;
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

    /// The height of `span` relative to the tallest word in its photo, from 0 to 1.
    pub fn measure_relative_height(&self, span: Span) -> f32 {
        let words = self
            .lines
            .iter()
            .filter(|line| line.photo_index == span.line.photo_index && line.is_legible_word());
        let height = span.line.bounds.height;
        height / words.map(|line| line.bounds.height).fold(height, f32::max)
    }

    fn pair_caption(&self, caption: Caption<'a>) -> Vec<Pairing<'a>> {
        let suffix = caption.span.suffix();
        let next_caption = self
            .captions
            .iter()
            .find(|other| other.span.overlaps(suffix));
        let value = Span {
            end: next_caption.map_or(suffix.end, |next| next.span.start),
            ..suffix
        }
        .trim();
        let mut pairings = Vec::from_iter((!value.is_empty()).then_some(Pairing {
            caption,
            value,
            strength: 1.0,
        }));
        if value.has_digit() {
            let strength = INTERVENING_TEXT_FACTOR;
            pairings.extend(skip_translation(value).map(|value| Pairing {
                caption,
                value,
                strength,
            }));
            return pairings;
        }
        let inline_factor = if value.glyphs().len() > 1 {
            INTERVENING_TEXT_FACTOR
        } else {
            1.0
        };
        for (direction, weight) in DIRECTION_WEIGHTS {
            if direction != Direction::Right || next_caption.is_none() {
                let cells = self.find_reachable_cells(caption, direction).into_iter();
                pairings.extend(cells.map(|(value, proximity)| Pairing {
                    caption,
                    value,
                    strength: weight * proximity * inline_factor,
                }));
            }
        }
        pairings
    }

    /// Returns the cells in `direction`, up to the first value or the first caption of another
    /// topic, each with its proximity.
    fn find_reachable_cells(&self, caption: Caption, direction: Direction) -> Vec<(Span<'a>, f32)> {
        let link_span = |span: Span<'a>| Some((span, measure_link(caption.span, span, direction)?));
        let cells: Vec<_> = self.cells.iter().copied().filter_map(link_span).collect();
        let other_captions = self
            .captions
            .iter()
            .filter(|other| other.topic != caption.topic);
        let values = cells.iter().copied().filter(|(cell, _)| cell.has_digit());
        let obstacles: Vec<_> = other_captions
            .filter_map(|other| link_span(other.span))
            .chain(values)
            .collect();

        let count_nearer = |spans: &[(Span, Link)], link: &Link| {
            spans
                .iter()
                .filter(|(_, other)| other.is_aligned && other.gap + MIN_GAP_DIFFERENCE < link.gap)
                .count()
        };
        cells
            .iter()
            .filter(|(_, link)| count_nearer(&obstacles, link) == 0)
            .map(|(cell, link)| {
                (
                    *cell,
                    link.proximity
                        * INTERVENING_TEXT_FACTOR.powi(count_nearer(&cells, link) as i32),
                )
            })
            .collect()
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

/// Returns the part of `cell` after a further caption in an unknown language, as in
/// "Serial No./Sarjanumero: 4821".
fn skip_translation(cell: Span) -> Option<Span> {
    let colon_index = cell.glyphs().iter().position(|glyph| glyph.value == ':')?;
    let value = Span {
        start: cell.start + colon_index,
        ..cell
    }
    .trim();
    (cell.prefix().text().trim_end().ends_with('/') && !value.is_empty()).then_some(value)
}
