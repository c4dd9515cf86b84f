//! Merges several readings of one line.

use super::result::{RecognizedCharacter, RecognizedLine};
use crate::folding::count_edits;

/// Returns the reading among `first_reading` and `other_readings` that is most similar to the rest.
/// The probabilities of each of its characters are the means over all readings, with 0 for a
/// reading that disagrees. They are at most the probability that no neighbor was omitted.
pub fn merge_readings(
    first_reading: &RecognizedLine,
    other_readings: Vec<RecognizedLine>,
) -> RecognizedLine {
    let mut readings = other_readings;
    readings.push(first_reading.clone());

    let consensus = select_consensus(&readings).unwrap_or(first_reading);
    let probabilities = average_support(consensus, &readings);
    let folded_readings: Vec<_> = readings.iter().map(fold_ovals).collect();
    let folded_probabilities = average_support(&fold_ovals(consensus), &folded_readings);
    let omission_probabilities = average_aligned_values(consensus, &readings, |_, character| {
        character.omission_probability
    });
    let mut characters = consensus.characters.clone();
    for (index, character) in characters.iter_mut().enumerate() {
        character.omission_probability = omission_probabilities[index];
        let max_probability = 1.0 - character.omission_probability;
        character.probability = probabilities[index].min(max_probability);
        if is_oval(character) {
            character.oval_probability = folded_probabilities[index].min(max_probability);
        }
    }
    RecognizedLine {
        characters,
        bounds: consensus.bounds,
        is_verified: true,
    }
}

fn average_support(consensus: &RecognizedLine, readings: &[RecognizedLine]) -> Vec<f32> {
    let supports: Vec<_> = readings
        .iter()
        .map(|reading| measure_support(&consensus.characters, &reading.characters))
        .collect();
    (0..consensus.characters.len())
        .map(|index| {
            supports.iter().map(|support| support[index]).sum::<f32>() / supports.len() as f32
        })
        .collect()
}

/// Returns `reading` as if 0 and O were one character.
fn fold_ovals(reading: &RecognizedLine) -> RecognizedLine {
    let mut folded_reading = reading.clone();
    for character in folded_reading
        .characters
        .iter_mut()
        .filter(|character| is_oval(character))
    {
        character.value = '0';
        character.probability = character.oval_probability;
    }
    folded_reading
}

fn is_oval(character: &RecognizedCharacter) -> bool {
    "0Oo".contains(character.value)
}

/// Returns `consensus` with each character at its mean position in the `readings` that agree. One
/// reading locates a character only to a time step, which is almost half of a glyph's width.
/// `readings` includes the source of `consensus`, and all their boxes have the same center.
pub fn average_positions(
    consensus: &RecognizedLine,
    readings: &[RecognizedLine],
) -> RecognizedLine {
    let offsets = average_aligned_values(consensus, readings, |reading, character| {
        (character.position - 0.5) * (reading.bounds.width / consensus.bounds.width)
    });
    let mut located_line = consensus.clone();
    for (character, offset) in located_line.characters.iter_mut().zip(offsets) {
        character.position = 0.5 + offset;
    }
    located_line
}

/// Returns, for each character of `consensus`, the mean of `get_value` over the `readings` that have
/// that character. `readings` includes the source of `consensus`.
fn average_aligned_values(
    consensus: &RecognizedLine,
    readings: &[RecognizedLine],
    get_value: impl Fn(&RecognizedLine, &RecognizedCharacter) -> f32,
) -> Vec<f32> {
    let mut samples = vec![Vec::new(); consensus.characters.len()];
    for reading in readings {
        for (consensus_index, index) in align_characters(&consensus.characters, &reading.characters)
        {
            samples[consensus_index].push(get_value(reading, &reading.characters[index]));
        }
    }
    samples
        .iter()
        .map(|values| values.iter().sum::<f32>() / values.len() as f32)
        .collect()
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
