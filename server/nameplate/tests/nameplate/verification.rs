use platemark_nameplate::{RecognizedLine, merge_readings};

use crate::support::TestPlate;

fn build_reading(text: &str) -> RecognizedLine {
    TestPlate::new(&[text]).photo.lines.remove(0)
}

fn merge_texts(first_text: &str, other_texts: [&str; 3]) -> RecognizedLine {
    merge_readings(
        &build_reading(first_text),
        other_texts.map(build_reading).to_vec(),
    )
}

fn get_text(line: &RecognizedLine) -> String {
    line.characters
        .iter()
        .map(|character| character.value)
        .collect()
}

fn get_probabilities(line: &RecognizedLine) -> Vec<f32> {
    line.characters
        .iter()
        .map(|character| character.probability)
        .collect()
}

#[test]
fn equal_readings_average_their_probabilities() {
    let mut first_reading = build_reading("482");
    first_reading.characters[1].probability = 0.5;

    let line = merge_readings(&first_reading, vec![build_reading("482"); 3]);

    assert_eq!(get_probabilities(&line), [1.0, 0.875, 1.0]);
}

#[test]
fn majority_replaces_the_first_reading() {
    assert_eq!(get_text(&merge_texts("4B21", ["4821"; 3])), "4821");
}

#[test]
fn reading_with_another_character_counts_as_zero_for_that_character() {
    let line = merge_texts("4821", ["4821", "4B21", "4821"]);

    assert_eq!(get_probabilities(&line), [1.0, 0.75, 1.0, 1.0]);
}

#[test]
fn reading_with_the_letter_o_counts_as_an_oval_for_a_zero() {
    let line = merge_texts("4021", ["4021", "4O21", "4D21"]);

    assert_eq!(line.characters[1].oval_probability, 0.75);
}

#[test]
fn character_in_only_one_reading_lowers_the_probability_of_its_neighbors() {
    let line = merge_texts("4821", ["4821", "48721", "4821"]);

    assert_eq!(get_probabilities(&line), [1.0, 0.75, 0.75, 1.0]);
}

#[test]
fn mean_omission_probability_limits_the_probability_of_a_character() {
    let mut first_reading = build_reading("482");
    first_reading.characters[2].omission_probability = 0.5;

    let line = merge_readings(&first_reading, vec![build_reading("482"); 3]);

    assert_eq!(get_probabilities(&line), [1.0, 1.0, 0.875]);
}

#[test]
fn mean_omission_probability_limits_the_oval_probability_of_a_zero() {
    let mut first_reading = build_reading("480");
    first_reading.characters[2].omission_probability = 0.5;

    let line = merge_readings(&first_reading, vec![build_reading("480"); 3]);

    assert_eq!(line.characters[2].oval_probability, 0.875);
}

#[test]
fn separate_word_in_one_reading_does_not_lower_a_probability() {
    let line = merge_texts("4821", ["4821 V", "4821", "4821"]);

    assert_eq!(get_probabilities(&line), [1.0; 4]);
}

#[test]
fn empty_readings_lower_the_probabilities_without_removing_the_text() {
    let first_reading = build_reading("4821");
    let empty_reading = RecognizedLine {
        characters: Vec::new(),
        ..first_reading
    };

    let line = merge_readings(&first_reading, vec![empty_reading; 3]);

    assert_eq!(get_text(&line), "4821");
    assert_eq!(get_probabilities(&line), [0.25; 4]);
}
