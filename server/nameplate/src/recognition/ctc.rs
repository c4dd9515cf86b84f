//! Greedy CTC decoding of the recognizer's output.

use unicode_normalization::UnicodeNormalization;

use super::result::{DigitShape, RecognizedCharacter};

const BLANK_CLASS: usize = 0;
const UNIT_SYMBOLS: &str = "℃ΩΔΦφμ№";

/// The recognizer's classes: the blank, then the lines of the key file, then the space.
pub struct Alphabet {
    /// The classes that decoding may choose: Latin-1 characters and unit symbols.
    allowed_classes: Vec<(usize, char)>,
    pub class_count: usize,
}

impl Alphabet {
    pub fn parse(key_file: &str) -> Self {
        let keys: Vec<&str> = key_file.lines().chain([" "]).collect();
        let allowed_classes = (1..)
            .zip(&keys)
            .filter_map(|(class, key)| Some((class, to_half_width(key.chars().next()?))))
            .filter(|(_, value)| *value <= 'ÿ' || UNIT_SYMBOLS.contains(*value))
            .collect();
        Self {
            allowed_classes,
            class_count: keys.len() + 1,
        }
    }

    /// Decodes `probabilities`, which holds `class_count` values for each time step. `step_width`
    /// is the fraction of the line's width that one time step covers.
    pub fn decode_steps(&self, probabilities: &[f32], step_width: f32) -> Vec<RecognizedCharacter> {
        let mut characters: Vec<RecognizedCharacter> = Vec::new();
        let mut previous_value = None;
        let mut space_probability = 0.0_f32;
        let mut omission_probability = 0.0_f32;
        let steps = probabilities.chunks_exact(self.class_count);
        let best_values: Vec<_> = steps
            .clone()
            .map(|step| self.find_best_value(step).filter(|value| *value != ' '))
            .collect();
        for (step_index, step) in steps.enumerate() {
            space_probability = space_probability.max(step[self.class_count - 1]);
            let best_value = best_values[step_index];
            if let Some(value) = best_value {
                let probability = self.sum_probability(step, value);
                let oval_probability =
                    (self.sum_probability(step, '0') + self.sum_probability(step, 'O')).min(1.0);
                match characters.last_mut() {
                    Some(last) if best_value == previous_value => {
                        last.probability = last.probability.max(probability);
                        last.oval_probability = last.oval_probability.max(oval_probability);
                    }
                    _ => characters.push(RecognizedCharacter {
                        value,
                        probability,
                        oval_probability,
                        position: ((step_index as f32 + 0.5) * step_width).min(1.0),
                        space_probability,
                        omission_probability,
                        shape: DigitShape::Undecided,
                    }),
                }
                space_probability = 0.0;
                omission_probability = 0.0;
            } else {
                let next_value = best_values.get(step_index + 1).copied().flatten();
                let probability = self.sum_other_alphanumerics(step, [previous_value, next_value]);
                omission_probability = omission_probability.max(probability);
                if let Some(last) = characters.last_mut() {
                    last.omission_probability = last.omission_probability.max(probability);
                }
            }
            previous_value = best_value;
        }
        characters
    }

    /// Returns the highest probability of `value` in any time step of `probabilities`.
    pub fn find_peak_probability(&self, probabilities: &[f32], value: char) -> f32 {
        probabilities
            .chunks_exact(self.class_count)
            .map(|step| self.sum_probability(step, value))
            .fold(0.0, f32::max)
    }

    fn find_best_value(&self, step: &[f32]) -> Option<char> {
        let (class, value) = self
            .allowed_classes
            .iter()
            .max_by(|a, b| step[a.0].total_cmp(&step[b.0]))?;
        (step[*class] > step[BLANK_CLASS]).then_some(*value)
    }

    /// Adds up the letters and digits of a blank `step`. A glyph that resembles several classes, as
    /// a narrow J does, splits its probability among them and loses to the blank. The characters
    /// of the adjacent steps, `adjacent_values`, extend into `step` and do not count.
    fn sum_other_alphanumerics(&self, step: &[f32], adjacent_values: [Option<char>; 2]) -> f32 {
        let is_adjacent = |value: &char| {
            let mut values = adjacent_values.iter().flatten();
            values.any(|adjacent_value| adjacent_value.eq_ignore_ascii_case(value))
        };
        self.allowed_classes
            .iter()
            .filter(|(_, value)| value.is_ascii_alphanumeric() && !is_adjacent(value))
            .map(|(class, _)| step[*class])
            .sum()
    }

    /// Adds up the classes that differ from `value` only in case or width.
    fn sum_probability(&self, step: &[f32], value: char) -> f32 {
        let variants = self
            .allowed_classes
            .iter()
            .filter(|(_, other)| other.eq_ignore_ascii_case(&value));
        variants
            .map(|(class, _)| step[*class])
            .sum::<f32>()
            .min(1.0)
    }
}

/// The model was trained on Chinese text and often prefers full-width punctuation.
fn to_half_width(value: char) -> char {
    match value {
        '！'..='～' => value.nfkc().next().unwrap_or(value),
        '—' | '–' => '-',
        _ => value,
    }
}
