//! Reads a line several times. A dropped or merged character leaves no trace in the probabilities
//! of one reading, but it rarely repeats when the crop changes.

use image::RgbImage;
use rayon::prelude::*;

use super::recognizer::Recognizer;
use super::result::{RecognizedCharacter, RecognizedLine};
use crate::error::AnalysisError;
use crate::folding::count_edits;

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

/// Reads `line` again from each of `VARIATIONS`, and merges all readings.
pub fn verify_line(
    recognizer: &Recognizer,
    photo: &RgbImage,
    line: &RecognizedLine,
) -> Result<RecognizedLine, AnalysisError> {
    let height = line.bounds.height;
    let read_variation = |variation: &Variation| {
        let bounds = line.bounds.add_margin(
            variation.horizontal_margin * height,
            variation.vertical_margin * height,
        );
        recognizer.read_stretched_line(photo, bounds, variation.width_scale)
    };
    let readings = VARIATIONS
        .par_iter()
        .map(read_variation)
        .collect::<Result<_, _>>()?;
    let mut verified_line = merge_readings(line, readings);
    verified_line.bounds.height = height;
    Ok(verified_line)
}

/// Returns the reading among `first_reading` and `other_readings` that is most similar to the rest.
/// The probability of each of its characters is the mean over all readings, with 0 for a reading
/// that disagrees.
pub fn merge_readings(
    first_reading: &RecognizedLine,
    other_readings: Vec<RecognizedLine>,
) -> RecognizedLine {
    let mut readings = other_readings;
    readings.push(first_reading.clone());

    let consensus = select_consensus(&readings).unwrap_or(first_reading);
    let supports: Vec<_> = readings
        .iter()
        .map(|reading| measure_support(&consensus.characters, &reading.characters))
        .collect();
    let mut characters = consensus.characters.clone();
    for (index, character) in characters.iter_mut().enumerate() {
        character.probability =
            supports.iter().map(|support| support[index]).sum::<f32>() / supports.len() as f32;
    }
    RecognizedLine {
        characters,
        bounds: consensus.bounds,
        is_verified: true,
    }
}

fn select_consensus(readings: &[RecognizedLine]) -> Option<&RecognizedLine> {
    let to_text = |reading: &RecognizedLine| -> String {
        reading
            .characters
            .iter()
            .map(|character| character.value.to_ascii_uppercase())
            .collect()
    };
    let compute_cost = |reading: &RecognizedLine| {
        let edit_count: usize = readings
            .iter()
            .map(|other| count_edits(&to_text(reading), &to_text(other)))
            .sum();
        edit_count as f32 - reading.mean_probability()
    };
    readings
        .iter()
        .filter(|reading| !reading.characters.is_empty())
        .min_by(|a, b| compute_cost(a).total_cmp(&compute_cost(b)))
}

/// Returns the probability that `reading` gives to each character of `consensus`.
fn measure_support(consensus: &[RecognizedCharacter], reading: &[RecognizedCharacter]) -> Vec<f32> {
    let alignment = align_characters(consensus, reading);
    let is_inserted = |index: usize| {
        reading.get(index).is_some_and(|character| {
            character.value.is_alphanumeric() || "-/".contains(character.value)
        }) && alignment
            .iter()
            .all(|(_, reading_index)| *reading_index != index)
    };
    let starts_word = |index: usize| {
        index == 0
            || reading
                .get(index)
                .is_none_or(|character| character.space_probability >= 0.5)
    };
    let is_matched = |index: usize| {
        index >= consensus.len()
            || alignment
                .iter()
                .any(|(consensus_index, _)| *consensus_index == index)
    };

    let mut support = vec![0.0; consensus.len()];
    for &(consensus_index, index) in &alignment {
        // A character that only `reading` has is charged to its neighbors in the same word.
        let follows_insertion = !starts_word(index)
            && is_inserted(index - 1)
            && consensus_index.checked_sub(1).is_none_or(is_matched);
        let precedes_insertion =
            !starts_word(index + 1) && is_inserted(index + 1) && is_matched(consensus_index + 1);
        if !follows_insertion && !precedes_insertion {
            support[consensus_index] = reading[index].probability;
        }
    }
    support
}

/// Returns the index pairs of the longest common subsequence.
fn align_characters(
    first: &[RecognizedCharacter],
    second: &[RecognizedCharacter],
) -> Vec<(usize, usize)> {
    let is_equal =
        |row: usize, column: usize| first[row].value.eq_ignore_ascii_case(&second[column].value);
    let mut lengths = vec![vec![0; second.len() + 1]; first.len() + 1];
    for row in (0..first.len()).rev() {
        for column in (0..second.len()).rev() {
            lengths[row][column] = if is_equal(row, column) {
                lengths[row + 1][column + 1] + 1
            } else {
                lengths[row + 1][column].max(lengths[row][column + 1])
            };
        }
    }

    let mut pairs = Vec::new();
    let (mut row, mut column) = (0, 0);
    while row < first.len() && column < second.len() {
        if is_equal(row, column) {
            pairs.push((row, column));
            (row, column) = (row + 1, column + 1);
        } else if lengths[row + 1][column] >= lengths[row][column + 1] {
            row += 1;
        } else {
            column += 1;
        }
    }
    pairs
}
