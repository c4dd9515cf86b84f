//! Encodes values as text whose byte order is the order in which users expect the values.

use super::normalization::normalize_text;

/// Sorts after every other key.
pub const BLANK_KEY: &str = "\u{10FFFF}";

/// Keeps an index row far below PostgreSQL's limit of 2,704 bytes.
const MAX_KEY_LENGTH: usize = 100;

/// Ignores case, accents and separators, and sorts `Pump 2` before `Pump 10`. Returns `None` for
/// text without a letter or number.
pub fn build_text_key(text: &str) -> Option<String> {
    let characters: Vec<char> = text.chars().collect();
    let key: String = characters
        .chunk_by(|left, right| left.is_ascii_digit() == right.is_ascii_digit())
        .map(|run| encode_run(&String::from_iter(run)))
        .collect();
    (!key.is_empty()).then(|| key.chars().take(MAX_KEY_LENGTH).collect())
}

/// Prefixes a run of digits with its length, so that a longer number sorts later.
fn encode_run(run: &str) -> String {
    if !run.starts_with(|character: char| character.is_ascii_digit()) {
        return normalize_text(run);
    }
    let digits = run.trim_start_matches('0');
    format!("{:02}{digits}", digits.len())
}

/// The bits of a float sort like its magnitude, so those of a negative one are inverted.
pub fn build_number_key(number: f64) -> String {
    const SIGN_BIT: u64 = 1 << 63;
    let bits = number.to_bits();
    let ordered_bits = if number < 0.0 { !bits } else { bits | SIGN_BIT };
    format!("{ordered_bits:016x}")
}
