//! Normal forms in which text is compared.

use unicode_normalization::UnicodeNormalization;

/// Returns the upper-case letters and digits of `text`, without accents.
pub fn fold_text(text: &str) -> String {
    text.chars().filter_map(fold_character).collect()
}

/// Like `fold_text`, and maps glyphs that recognition confuses to one character.
pub fn fold_glyphs(text: &str) -> String {
    text.chars().filter_map(fold_glyph).collect()
}

pub fn fold_glyph(value: char) -> Option<char> {
    match value {
        '#' => Some('#'),
        '°' | 'ø' => Some('O'),
        'ß' => Some('B'),
        _ => fold_character(value).map(|folded| match folded {
            '0' => 'O',
            '1' | 'L' => 'I',
            '5' => 'S',
            '8' => 'B',
            other => other,
        }),
    }
}

fn fold_character(value: char) -> Option<char> {
    let base = value.nfkd().next().filter(|base| base.is_alphanumeric())?;
    base.to_uppercase().next()
}

pub fn count_edits(first: &str, second: &str) -> usize {
    let [first, second] = [first, second].map(|text| text.chars().collect::<Vec<_>>());
    strsim::generic_levenshtein(&first, &second)
}

pub fn count_digits(text: &str) -> usize {
    text.chars().filter(char::is_ascii_digit).count()
}

pub fn count_letters(text: &str) -> usize {
    text.chars().filter(|value| value.is_alphabetic()).count()
}

/// The form in which two spellings of one identifier are equal: upper case, without whitespace.
pub fn fold_identifier(text: &str) -> String {
    text.split_whitespace().collect::<String>().to_uppercase()
}
