//! Measures the distances between the characters of a word, as fractions of the line's width.

use crate::recognition::result::{RecognizedCharacter, RecognizedLine};

/// A wider gap would be taken for a wide letter, so even an improbable space ends a word.
const MIN_SPACE_PROBABILITY: f32 = 0.08;
/// Their advances differ too much between fonts to be estimated.
const NARROW_CHARACTERS: &str = "1IJ";
/// The pitch beside letters, relative to that between digits, that no monospaced font reaches.
const MIN_PROPORTIONAL_RATIO: f32 = 1.12;
/// The mean of fewer distances is too noisy to prove a proportional font.
const MIN_PAIR_COUNT: usize = 3;

/// Two adjacent capitals or digits.
#[derive(Clone, Copy)]
struct Pair {
    values: [char; 2],
    distance: f32,
}

pub struct Word {
    pairs: Vec<Pair>,
}

impl Word {
    /// Returns the word of `line` that holds the character at `index`. A caption is a word of its
    /// own, because its font can differ from that of its value.
    pub fn find(line: &RecognizedLine, index: usize) -> Self {
        let is_joined = |first: &RecognizedCharacter, second: &RecognizedCharacter| {
            !":.".contains(first.value) && second.space_probability < MIN_SPACE_PROBABILITY
        };
        let mut end = 0;
        let word = line.characters.chunk_by(is_joined).find(|word| {
            end += word.len();
            index < end
        });
        let pairs = word
            .unwrap_or_default()
            .windows(2)
            .map(|pair| Pair {
                values: [pair[0].value, pair[1].value],
                distance: pair[1].position - pair[0].position,
            })
            .filter(|pair| {
                pair.values
                    .iter()
                    .all(|value| value.is_ascii_digit() || value.is_ascii_uppercase())
            })
            .collect();
        Self { pairs }
    }

    /// Estimates the advance of a digit. Without other characters, a narrow one counts as a digit,
    /// which can only overstate the relative width of an oval.
    pub fn measure_digit_pitch(&self) -> Option<f32> {
        let regular_pairs = self.list_regular_pairs();
        let pairs = if regular_pairs.is_empty() {
            &self.pairs
        } else {
            &regular_pairs
        };
        let estimate_pair_advance = |pair: &Pair| {
            let [first, second] = pair.values.map(estimate_advance);
            first.midpoint(second)
        };
        let advance: f32 = pairs.iter().map(estimate_pair_advance).sum();
        (!pairs.is_empty()).then(|| sum_distances(pairs) / advance)
    }

    /// Whether the letters are wider than the digits. Only then is an O wider than a zero.
    pub fn has_proportional_font(&self) -> bool {
        let (digit_pairs, letter_pairs): (Vec<_>, Vec<_>) = self
            .list_regular_pairs()
            .into_iter()
            .partition(|pair| pair.values.iter().all(char::is_ascii_digit));
        let compute_mean = |pairs: &[Pair]| sum_distances(pairs) / pairs.len() as f32;
        digit_pairs.len().min(letter_pairs.len()) >= MIN_PAIR_COUNT
            && compute_mean(&letter_pairs) >= MIN_PROPORTIONAL_RATIO * compute_mean(&digit_pairs)
    }

    fn list_regular_pairs(&self) -> Vec<Pair> {
        let is_narrow = |value: &char| NARROW_CHARACTERS.contains(*value);
        let pairs = self.pairs.iter().copied();
        pairs
            .filter(|pair| !pair.values.iter().any(is_narrow))
            .collect()
    }
}

/// The usual advance of `value` in a proportional font, relative to that of a digit.
fn estimate_advance(value: char) -> f32 {
    match value {
        '0'..='9' => 1.0,
        'M' | 'W' => 1.45,
        _ => 1.15,
    }
}

fn sum_distances(pairs: &[Pair]) -> f32 {
    pairs.iter().map(|pair| pair.distance).sum()
}
