//! Finds the direction in which the text of a photo reads.

use std::f32::consts::{FRAC_PI_2, PI};

use image::RgbImage;

use super::recognizer::Recognizer;
use super::result::RecognizedLine;
use crate::error::AnalysisError;
use crate::geometry::RotatedBox;

const SNAP_TOLERANCE: f32 = 7.0_f32.to_radians();
const SAMPLE_ANGLE_TOLERANCE: f32 = 20.0_f32.to_radians();
const MAX_SAMPLE_COUNT: usize = 5;
/// A sample is cut to this many line heights, since recognition time grows with the width.
const MAX_SAMPLE_ASPECT_RATIO: f32 = 8.0;
const DECISIVE_SCORE_MARGIN: f32 = 6.0;

/// Returns the reading direction of most of `boxes`, in radians clockwise from the x axis.
pub fn find_text_angle(
    recognizer: &Recognizer,
    photo: &RgbImage,
    boxes: &[RotatedBox],
) -> Result<f32, AnalysisError> {
    let mut boxes: Vec<_> = boxes
        .iter()
        .map(|bounds| bounds.rotate_axes(i32::from(bounds.height > bounds.width)))
        .collect();
    boxes.sort_by(|a, b| b.width.total_cmp(&a.width));
    let axis_angle = find_median_axis(&boxes);

    let samples = boxes
        .iter()
        .filter(|bounds| measure_axis_distance(bounds.angle, axis_angle) < SAMPLE_ANGLE_TOLERANCE)
        .take(MAX_SAMPLE_COUNT);
    let mut forward_margin = 0.0_f32;
    for bounds in samples {
        let sample = build_sample(*bounds, axis_angle);
        let (forward, backward) = rayon::join(
            || recognizer.read_line(photo, sample),
            || recognizer.read_line(photo, sample.rotate_axes(2)),
        );
        forward_margin += score_legibility(&forward?) - score_legibility(&backward?);
        if forward_margin.abs() >= DECISIVE_SCORE_MARGIN {
            break;
        }
    }
    Ok(snap_angle(if forward_margin < 0.0 {
        axis_angle + PI
    } else {
        axis_angle
    }))
}

/// Approximates the number of characters that were read with certainty.
pub fn score_legibility(line: &RecognizedLine) -> f32 {
    line.characters
        .iter()
        .map(|character| character.probability.powi(4))
        .sum()
}

/// The width-weighted median of the angles, which are periodic in a half turn.
fn find_median_axis(boxes: &[RotatedBox]) -> f32 {
    let sum_distances = |angle: f32| -> f32 {
        let weigh = |bounds: &RotatedBox| {
            (bounds.width - bounds.height) * measure_axis_distance(bounds.angle, angle)
        };
        boxes.iter().map(weigh).sum()
    };
    boxes
        .iter()
        .map(|bounds| (bounds.angle, sum_distances(bounds.angle)))
        .min_by(|a, b| a.1.total_cmp(&b.1))
        .map_or(0.0, |(angle, _)| angle)
}

fn measure_axis_distance(first_angle: f32, second_angle: f32) -> f32 {
    let difference = (first_angle - second_angle).rem_euclid(PI);
    difference.min(PI - difference)
}

fn build_sample(bounds: RotatedBox, axis_angle: f32) -> RotatedBox {
    let is_reversed = (bounds.angle - axis_angle).cos() < 0.0;
    let width = bounds.width.min(MAX_SAMPLE_ASPECT_RATIO * bounds.height);
    RotatedBox { width, ..bounds }.rotate_axes(if is_reversed { 2 } else { 0 })
}

fn snap_angle(angle: f32) -> f32 {
    let quarter_turn_angle = (angle / FRAC_PI_2).round() * FRAC_PI_2;
    if (angle - quarter_turn_angle).abs() <= SNAP_TOLERANCE {
        quarter_turn_angle
    } else {
        angle
    }
}
