//! Glyphs that the recognizer confuses while it reports a high probability.

use super::IdentifierKind;
use crate::extraction::text::{Glyph, Span, join_glyphs};
use crate::folding::count_letters;
use crate::recognition::DigitShape;

/// The probability of a glyph whose shape does not decide between a letter and a digit.
const AMBIGUOUS_PROBABILITY: f32 = 0.8;
/// Words in model names that end in the letter O.
const WORDS_ENDING_IN_O: [&str; 10] = [
    "PRO", "ECO", "EVO", "NEO", "DUO", "ISO", "AUTO", "NANO", "MICRO", "TURBO",
];

/// Returns the display glyphs of `span`, and lowers the probability of each bracket that can be a
/// narrow J. Such a bracket outside `span` is charged to the glyph beside it.
pub fn mark_possible_letter_j(span: Span) -> Vec<Glyph> {
    let line_glyphs = &span.line.glyphs;
    let is_printed = |index: &usize| line_glyphs[*index].value != ' ';
    let previous_index = (0..span.start).rfind(is_printed);
    let next_index = (span.end..line_glyphs.len()).find(is_printed);
    let is_suspect = |index: usize| resembles_letter_j(line_glyphs, index);

    let mut glyphs = span.to_display_glyphs();
    let line_indexes = (span.start..span.end).filter(is_printed);
    let printed_glyphs = glyphs.iter_mut().filter(|glyph| glyph.value != ' ');
    for (index, glyph) in line_indexes.zip(printed_glyphs) {
        if is_suspect(index)
            || (index == span.start && previous_index.is_some_and(is_suspect))
            || (index + 1 == span.end && next_index.is_some_and(is_suspect))
        {
            glyph.probability = glyph.probability.min(AMBIGUOUS_PROBABILITY);
        }
    }
    glyphs
}

/// An opening parenthesis explains a closing one. A "[" explains nothing, because a scratch or a
/// border is often read as one.
fn resembles_letter_j(glyphs: &[Glyph], index: usize) -> bool {
    match glyphs[index].value {
        ']' | '}' => true,
        ')' => {
            let mut earlier_values = glyphs[..index].iter().map(|glyph| glyph.value);
            earlier_values.rfind(|value| "()".contains(*value)) != Some('(')
        }
        _ => false,
    }
}

/// Corrects the letters that are more probably digits, and lowers the probability of each glyph
/// that could be either.
pub fn resolve_confusable_glyphs(glyphs: &mut [Glyph], kind: IdentifierKind) {
    restore_upper_case(glyphs);
    for segment in glyphs.split_mut(|glyph| !glyph.value.is_alphanumeric()) {
        let has_digit = segment.iter().any(|glyph| glyph.value.is_ascii_digit());
        // The letters of a model often form a word, which the recognizer reads reliably.
        if has_digit || kind == IdentifierKind::SerialNumber {
            for index in 0..segment.len() {
                resolve_glyph(segment, index, has_digit, kind);
            }
        }
    }
}

fn resolve_glyph(segment: &mut [Glyph], index: usize, has_digit: bool, kind: IdentifierKind) {
    let previous = index
        .checked_sub(1)
        .map(|previous_index| segment[previous_index].value);
    let next = segment.get(index + 1).map(|glyph| glyph.value);
    let neighbors = || previous.into_iter().chain(next);
    let touches_digit = neighbors().any(|value| value.is_ascii_digit());
    let touches_letter = neighbors().any(char::is_alphabetic);
    let starts_word = index == 0
        && segment
            .get(1..3)
            .is_some_and(|rest| rest.iter().all(|glyph| glyph.value.is_alphabetic()));

    let Glyph {
        value,
        probability,
        shape,
    } = segment[index];
    let resolved_value = match value {
        // Makers avoid the letters O and I beside digits.
        'O' | 'o' if ends_word(&segment[..=index]) && kind == IdentifierKind::Model => return,
        'O' | 'o' if touches_digit || (has_digit && next.is_none()) => '0',
        'I' | 'l' if touches_digit && !touches_letter => '1',
        '0' if kind == IdentifierKind::Model && starts_word => 'O',
        _ if shape == DigitShape::PossibleLetter => value,
        _ if shape == DigitShape::CertainZero => return,
        'I' | 'l' if touches_digit => value,
        'O' | 'o' | 'I' | 'l' if kind == IdentifierKind::SerialNumber => value,
        '0' | '1' if kind == IdentifierKind::SerialNumber && touches_letter && !touches_digit => {
            value
        }
        '0' if kind == IdentifierKind::SerialNumber
            && touches_letter
            && !is_numeric_code(segment) =>
        {
            '0'
        }
        _ => return,
    };
    segment[index] = Glyph {
        value: resolved_value,
        probability: probability.min(AMBIGUOUS_PROBABILITY),
        shape,
    };
}

/// Whether `segment` is a number with at most one letter inside it, such as a plant code.
fn is_numeric_code(segment: &[Glyph]) -> bool {
    let text = join_glyphs(segment);
    count_letters(&text) <= 1 && !text.starts_with(char::is_alphabetic)
}

fn ends_word(glyphs: &[Glyph]) -> bool {
    let text = join_glyphs(glyphs).to_uppercase();
    WORDS_ENDING_IN_O.iter().any(|word| text.ends_with(word))
}

/// Some letters have the same shape in both cases. They are capitals if all other letters are.
fn restore_upper_case(glyphs: &mut [Glyph]) {
    let has_distinct_lower_case = glyphs
        .iter()
        .any(|glyph| glyph.value.is_lowercase() && !"ckmopsuvwz".contains(glyph.value));
    if !has_distinct_lower_case {
        glyphs
            .iter_mut()
            .for_each(|glyph| glyph.value.make_ascii_uppercase());
    }
}
