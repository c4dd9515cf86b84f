//! Plates that print each caption below its value or to the right of it.

use crate::extraction::layout::{Direction, measure_link};
use crate::extraction::plate::{Pairing, Plate};
use crate::extraction::text::{Line, Span};

/// The direction from a caption to its value in the usual order, and in the reverse order.
const AXES: [(Direction, Direction); 2] = [
    (Direction::Right, Direction::Left),
    (Direction::Below, Direction::Above),
];
/// The order is inferred, so neither strength suffices for a confident value.
const LIKELY_SIDE_STRENGTH: f32 = 0.64;
const UNLIKELY_SIDE_STRENGTH: f32 = 0.4;

/// Revises the `pairings` of `topic` whose caption is in a row or column that starts with a value
/// and ends with a caption. There, the value after a caption belongs to the next caption.
pub fn apply_trailing_captions<'a>(
    plate: &Plate<'a>,
    topic: &str,
    pairings: &mut Vec<Pairing<'a>>,
) {
    let captions = plate
        .captions
        .iter()
        .filter(|caption| caption.topic == topic && !caption.span.line.to_span().has_digit());
    for &caption in captions {
        for (forward, backward) in AXES {
            let preceding = list_alternating_lines(plate, caption.span, backward);
            let following = list_alternating_lines(plate, caption.span, forward);
            if !is_reverse_order(plate, &preceding, &following) {
                continue;
            }
            // Final text that is no known caption can also be a unit or a remark.
            let ends_with_caption = following.last().is_none_or(|last| plate.has_caption(*last));
            let max_strength = if ends_with_caption {
                UNLIKELY_SIDE_STRENGTH
            } else {
                LIKELY_SIDE_STRENGTH
            };
            for pairing in pairings
                .iter_mut()
                .filter(|pairing| pairing.caption.span.overlaps(caption.span))
            {
                pairing.strength = pairing.strength.min(max_strength);
            }
            if ends_with_caption {
                pairings.push(Pairing {
                    caption,
                    value: preceding[0].trim(),
                    strength: LIKELY_SIDE_STRENGTH,
                });
            }
        }
    }
}

/// Whether the lines around a caption form two or more pairs of a value and a caption.
fn is_reverse_order(plate: &Plate, preceding: &[Span], following: &[Span]) -> bool {
    let starts_with_free_value = preceding
        .last()
        .is_some_and(|first| first.has_digit() && plate.find_claim(*first).is_none());
    let ends_with_value = following.last().is_some_and(|last| last.has_digit());
    starts_with_free_value && !ends_with_value && preceding.len() + following.len() > 1
}

/// Returns the lines in `direction` from `caption`, nearest first, for as long as bare values
/// alternate with text that has no digit.
fn list_alternating_lines<'a>(
    plate: &Plate<'a>,
    caption: Span<'a>,
    direction: Direction,
) -> Vec<Span<'a>> {
    let mut lines: Vec<Span> = Vec::new();
    let mut current = caption;
    while let Some(next) = find_next_line(plate, current, direction) {
        let is_bare_value = next.has_digit() && !plate.has_caption(next);
        let is_alternating = if current.has_digit() {
            !next.has_digit()
        } else {
            is_bare_value
        };
        // Text along a circle leads back to its first line.
        if !is_alternating || lines.iter().any(|line| line.is_in_line_of(next)) {
            break;
        }
        lines.push(next);
        current = next;
    }
    lines
}

fn find_next_line<'a>(plate: &Plate<'a>, anchor: Span, direction: Direction) -> Option<Span<'a>> {
    let lines = plate.lines.iter().map(Line::to_span);
    lines
        .filter_map(|line| Some((line, measure_link(anchor, line, direction)?)))
        .filter(|(_, link)| link.is_aligned)
        .min_by(|a, b| a.1.gap.total_cmp(&b.1.gap))
        .map(|(line, _)| line)
}
