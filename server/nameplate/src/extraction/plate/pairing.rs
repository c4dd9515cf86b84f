//! Finds the possible values of one caption.

use super::shared_cells::{CompoundCaption, select_column};
use super::{Pairing, Plate};
use crate::extraction::captions::Caption;
use crate::extraction::layout::{Direction, Link, measure_link};
use crate::extraction::patterns::define_pattern;
use crate::extraction::text::Span;

/// How commonly a value stands in each direction from its caption.
const DIRECTION_WEIGHTS: [(Direction, f32); 4] = [
    (Direction::Right, 0.97),
    (Direction::Below, 0.9),
    (Direction::Above, 0.5),
    (Direction::Left, 0.5),
];
/// Applies for each piece of text without digits between a caption and a value, which is often a
/// translation of the caption.
const INTERVENING_TEXT_FACTOR: f32 = 0.68;
/// A value whose cell also holds the value of another caption is never confident.
const MAX_SHARED_CELL_STRENGTH: f32 = 0.64;
/// Text is between a caption and a value when its gap is smaller by this many line heights.
const MIN_GAP_DIFFERENCE: f32 = 0.5;

define_pattern!(TRANSLATION, r"^[^:]+:|^[^0-9 ]{4,} ");

impl<'a> Plate<'a> {
    pub(super) fn pair_caption(&self, caption: Caption<'a>) -> Vec<Pairing<'a>> {
        let Some(compound) = CompoundCaption::find(caption, &self.captions) else {
            return self.find_values(caption);
        };
        let pairings = self
            .find_values(Caption {
                span: compound.span,
                ..caption
            })
            .into_iter();
        pairings
            .map(|pairing| Pairing {
                value: compound.select_part(pairing.value),
                strength: pairing.strength.min(MAX_SHARED_CELL_STRENGTH),
                ..pairing
            })
            .collect()
    }

    fn find_values(&self, caption: Caption<'a>) -> Vec<Pairing<'a>> {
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
        let mut pairings = pair_within_line(caption, value);
        if value.has_digit() {
            return pairings;
        }
        let inline_factor = if value.is_empty() || value.is_noise() {
            1.0
        } else {
            INTERVENING_TEXT_FACTOR
        };
        for (direction, weight) in DIRECTION_WEIGHTS {
            let is_possible = match direction {
                Direction::Right => next_caption.is_none(),
                Direction::Left => caption.announces_identifier() && caption.span.start == 0,
                Direction::Below | Direction::Above => true,
            };
            if !is_possible {
                continue;
            }
            for (cell, proximity) in self.find_reachable_cells(caption, direction) {
                let strength = weight * proximity * inline_factor;
                pairings.push(self.narrow_to_column(
                    Pairing {
                        caption,
                        value: cell,
                        strength,
                    },
                    direction,
                ));
            }
        }
        pairings
    }

    fn narrow_to_column(&self, pairing: Pairing<'a>, direction: Direction) -> Pairing<'a> {
        if direction != Direction::Below || !pairing.caption.announces_identifier() {
            return pairing;
        }
        match select_column(pairing.value, pairing.caption, &self.captions) {
            Some(value) => Pairing {
                value,
                strength: pairing.strength.min(MAX_SHARED_CELL_STRENGTH),
                ..pairing
            },
            None => pairing,
        }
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

/// Pairs `caption` with `value`, the text after it in its line.
fn pair_within_line<'a>(caption: Caption<'a>, value: Span<'a>) -> Vec<Pairing<'a>> {
    let starts_with_translation =
        value.follows_slash() && value.text().starts_with(char::is_alphabetic);
    let (value, strength) = if starts_with_translation {
        (skip_translation(value), INTERVENING_TEXT_FACTOR)
    } else {
        (value, 1.0)
    };
    Vec::from_iter((!value.is_empty()).then_some(Pairing {
        caption,
        value,
        strength,
    }))
}

/// Returns the part of `cell` after a further caption in an unknown language, as in
/// "Serial No./Sarjanumero: 4821".
fn skip_translation(cell: Span) -> Span {
    let start = cell
        .find_matches(&TRANSLATION)
        .first()
        .map_or(cell.start, |translation| translation.end);
    Span { start, ..cell }.trim()
}
