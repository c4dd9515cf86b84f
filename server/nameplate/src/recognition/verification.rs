//! Reads a line several times. A dropped or merged character can leave no trace in the
//! probabilities of one reading, but it rarely repeats when the crop changes.

use image::RgbImage;
use rayon::prelude::*;

use super::consensus::{average_positions, merge_readings};
use super::recognizer::Recognizer;
use super::result::RecognizedLine;
use super::shapes::classify_shapes;
use crate::error::AnalysisError;

/// A change to the crop of a line. The margins are in line heights.
struct Variation {
    horizontal_margin: f32,
    vertical_margin: f32,
    width_scale: f32,
}

const VARIATIONS: [Variation; 3] = [
    Variation {
        horizontal_margin: 0.6,
        vertical_margin: 0.0,
        width_scale: 1.2,
    },
    Variation {
        horizontal_margin: 0.3,
        vertical_margin: 0.1,
        width_scale: 1.5,
    },
    Variation {
        horizontal_margin: 0.15,
        vertical_margin: -0.05,
        width_scale: 1.0,
    },
];

/// Reads `line` again from each of `VARIATIONS`, merges all readings, and examines the shape of
/// each digit. `photo_lines` holds all lines of `photo`.
pub fn verify_line(
    recognizer: &Recognizer,
    photo: &RgbImage,
    line: &RecognizedLine,
    photo_lines: &[RecognizedLine],
) -> Result<RecognizedLine, AnalysisError> {
    let height = line.bounds.height;
    let read_variation = |variation: &Variation| {
        let bounds = line.bounds.add_margin(
            variation.horizontal_margin * height,
            variation.vertical_margin * height,
        );
        recognizer.read_stretched_line(photo, bounds, variation.width_scale)
    };
    let mut readings: Vec<_> = VARIATIONS
        .par_iter()
        .map(read_variation)
        .collect::<Result<_, _>>()?;
    let mut verified_line = merge_readings(line, readings.clone());
    verified_line.bounds.height = height;

    readings.push(line.clone());
    let located_line = average_positions(&verified_line, &readings);
    let shapes = classify_shapes(recognizer, photo, &located_line, photo_lines)?;
    for (character, shape) in verified_line.characters.iter_mut().zip(shapes) {
        character.shape = shape;
    }
    Ok(verified_line)
}
