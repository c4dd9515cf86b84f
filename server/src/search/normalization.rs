//! The app applies the same rules offline. `packages/core/examples/search.json` tests both.

use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};

/// Reduces `text` to lower-case letters and numbers, without accents or separators.
pub fn normalize_text(text: &str) -> String {
    // ASCII text needs none of the table look-ups below.
    if text.is_ascii() {
        let mut normalized = text.to_ascii_lowercase();
        normalized.retain(|character| character.is_ascii_alphanumeric());
        return normalized;
    }
    let mut normalized = String::with_capacity(text.len());
    for character in text.nfkd().flat_map(char::to_lowercase) {
        if let Some(replacement) = find_replacement(character) {
            normalized.push_str(replacement);
        } else if character.is_alphanumeric() && !is_combining_mark(character) {
            normalized.push(character);
        }
    }
    normalized
}

/// Splits `query` into normalised words. A word of separators alone yields no term.
pub fn parse_search_terms(query: &str) -> Vec<String> {
    let terms = query.split_whitespace().map(normalize_text);
    terms.filter(|term| !term.is_empty()).collect()
}

/// Maps a letter that Unicode does not decompose to what a keyboard without it types.
fn find_replacement(letter: char) -> Option<&'static str> {
    match letter {
        'ß' => Some("ss"),
        'æ' => Some("ae"),
        'œ' => Some("oe"),
        'ø' => Some("o"),
        'đ' | 'ð' => Some("d"),
        'ł' => Some("l"),
        'ı' => Some("i"),
        'ς' => Some("σ"),
        _ => None,
    }
}
