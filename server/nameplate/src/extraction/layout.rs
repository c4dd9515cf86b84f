//! The relative position of two pieces of text. Distances are in line heights.

use super::text::Span;
use crate::geometry::RotatedBox;

const MAX_ANGLE_DIFFERENCE: f32 = 35.0_f32.to_radians();
const MAX_ROW_GAP: f32 = 25.0;
const MAX_COLUMN_GAP: f32 = 2.2;
/// Detected boxes include a margin, so those of adjacent text overlap.
const MAX_OVERLAP: f32 = 1.0;
const ROW_TOLERANCE: f32 = 0.5;
/// A caption in the corner of a table cell is higher than its value, and further left.
const CORNER_TOLERANCE: f32 = 1.0;
const MAX_CORNER_GAP: f32 = 4.0;

#[derive(Clone, Copy, Debug, Eq, PartialEq)]
pub enum Direction {
    Right,
    Left,
    Below,
    Above,
}

#[derive(Clone, Copy, Debug)]
pub struct Link {
    pub gap: f32,
    /// Whether the two share a row or a column, as opposed to touching at a corner.
    pub is_aligned: bool,
    /// 1 for adjacent and aligned text, falling with the gap and the misalignment.
    pub proximity: f32,
}

/// Returns `None` unless `other` is in another line of the photo, in `direction` from `anchor`.
pub fn measure_link(anchor: Span, other: Span, direction: Direction) -> Option<Link> {
    let (anchor_line, other_line) = (anchor.line.bounds, other.line.bounds);
    let is_parallel = (anchor_line.angle - other_line.angle).cos() >= MAX_ANGLE_DIFFERENCE.cos();
    if anchor.line.photo_index != other.line.photo_index
        || anchor.is_in_line_of(other)
        || !is_parallel
    {
        return None;
    }
    // The angle of a short box is imprecise.
    let angle = if anchor_line.width > other_line.width {
        anchor_line.angle
    } else {
        other_line.angle
    };
    let [anchor, other] = [anchor, other].map(|span| RotatedBox {
        angle,
        ..span.bounds()
    });
    match direction {
        Direction::Right => measure_row_link(anchor, other),
        Direction::Left => measure_row_link(other, anchor),
        Direction::Below => measure_column_link(anchor, other),
        Direction::Above => measure_column_link(other, anchor),
    }
}

fn measure_row_link(left: RotatedBox, right: RotatedBox) -> Option<Link> {
    let line_height = left.height.max(right.height);
    let [x, y] = left.to_offset(right.center);
    let gap = (x - left.width.midpoint(right.width)) / line_height;
    let misalignment = y.abs() / line_height;
    let tolerance = if gap <= MAX_CORNER_GAP {
        CORNER_TOLERANCE
    } else {
        ROW_TOLERANCE + 0.2
    };
    (x > left.width / 2.0
        && (-MAX_OVERLAP..=MAX_ROW_GAP).contains(&gap)
        && misalignment <= tolerance)
        .then(|| Link {
            gap,
            is_aligned: misalignment <= ROW_TOLERANCE,
            proximity: 1.0 - 0.01 * gap.max(0.0) - 0.4 * (misalignment - 0.25).max(0.0),
        })
}

fn measure_column_link(upper: RotatedBox, lower: RotatedBox) -> Option<Link> {
    let line_height = upper.height.max(lower.height);
    let [x, y] = upper.to_offset(lower.center);
    let gap = (y - upper.height.midpoint(lower.height)) / line_height;
    let shared_width = upper.width.midpoint(lower.width) - x.abs();
    let left_edge_distance = (x + (upper.width - lower.width) / 2.0).abs();
    let misalignment = left_edge_distance.min(x.abs()) / line_height;
    let is_aligned = shared_width >= 0.4 * upper.width.min(lower.width);
    let is_diagonal = x > 0.0 && -shared_width <= MAX_CORNER_GAP * line_height;
    let diagonal_penalty = if is_aligned { 0.0 } else { 0.08 };
    (y > line_height * 0.4 && gap <= MAX_COLUMN_GAP && (is_aligned || is_diagonal)).then(|| Link {
        gap,
        is_aligned,
        proximity: 1.0 - 0.1 * gap.max(0.0) - 0.03 * misalignment.min(6.0) - diagonal_penalty,
    })
}
