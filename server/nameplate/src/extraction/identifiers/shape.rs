//! What serial numbers and models look like, and what only resembles them.

use super::IdentifierKind;
use crate::extraction::dates::is_date;
use crate::extraction::patterns::define_pattern;
use crate::folding::{count_digits, count_letters};

const MAX_IDENTIFIER_LENGTH: usize = 40;
/// Outranks every other shape, but does not replace a caption.
const MAKER_FORMAT_SCORE: f32 = 1.25;
/// The longest group of letters that can stand as a word inside a serial number.
pub const MAX_AFFIX_LENGTH: usize = 3;

define_pattern!(
    RATING,
    r"(?i)^(?:[AD]C ?)?(?:[0-9]{1,4}(?:[.,][0-9]{1,3})?(?:[-/x*][0-9.,]{1,5})* ?",
    r"(?:[km]?(?:v|w|va|ah?|hz)|v ?[ad]c|volts?|amps?|watts?|hp|rpm|/min|min-1|ph|kg|lbs?|bar|psi|[gt]b|mm|%|℃|°c)",
    r"[-~/,.=]*)+(?: |$)|^IP ?[0-9]{2}(?: |$)|^IM ?[BV][0-9]{1,2}(?:[ /]|$)|^[13] ?~",
    r"|^[^ ]*(?:[56]0 ?Hz|[0-9](?-i:mA)|/d?m3|m3/)",
);
define_pattern!(
    OTHER_NUMBER,
    r"(?i)^(?:\+[0-9]|(?:1[-. ])?\(?[0-9]{3}[-.) ]+[0-9]{3}[-. ][0-9]{4}$", // telephone
    r"|(?:[0-9a-f]{2}[:-]){5}|(?:[0-9]{1,3}\.){3}[0-9]{1,3}$",              // MAC and IP address
    r"|(?:IEC|EN|ISO|DIN|VDE|UL|CSA|ANSI|NBR|CEI|BS|NFPA|NMB|ICES)[-/ .]*(?:EN|[CZ])? ?[0-9]{1,5}(?:[-.:/( ]|$)",
    r"|(?:E|LR ?)[0-9]{5,6}$", // UL and CSA file
    r"|(?:6[023]|NU ?[23])[0-9]{2}[-/ ]?(?:2?Z|2?RS|J?/?C3))", // bearing
    r"|www|http|@|\.com",
);

// The formats of makers that print no caption before their serial numbers.
define_pattern!(
    MAKER_SERIAL_NUMBER,
    r"^[0-9]{2}\.[0-9]{10}\.[0-9]{4}\.[0-9]{2}$", // SEW-Eurodrive
    r"|^[A-Z]{1,2} ?[0-9]{4}/[0-9]{6}",           // Siemens motors
    r"|^S ?[A-Z]-[A-Z0-9]{8}$",                   // Siemens controllers
);
define_pattern!(
    STREET_WORD,
    r"(?i)road|street|avenue|district|(?-u:\b)(?:rd|ave|str)[.,]"
);
define_pattern!(DECIMAL, r"^[0-9]{1,3}[.,][0-9]{1,2}$");
define_pattern!(COUNTED_NOUN, r"^[0-9]{1,2}[- ]?[A-Za-z]+$");

/// Rates `text` as the value of a caption for `kind`, from 0 to 1.
pub fn score_captioned_shape(text: &str, kind: IdentifierKind) -> f32 {
    let (digit_count, letter_count) = (count_digits(text), count_letters(text));
    let length = digit_count + letter_count;
    if !(2..=MAX_IDENTIFIER_LENGTH).contains(&length) {
        return 0.0;
    }
    let composition_score = match kind {
        // Some service tags consist of letters alone.
        IdentifierKind::SerialNumber
            if digit_count == 0 && length == 7 && is_upper_case_word(text) =>
        {
            0.3
        }
        IdentifierKind::SerialNumber if digit_count == 0 => 0.0,
        IdentifierKind::SerialNumber if length < 4 || has_prose_word(text) => 0.45,
        IdentifierKind::Model if digit_count == 0 && (length > 12 || has_prose_word(text)) => 0.35,
        IdentifierKind::Model if digit_count == 0 => 0.5,
        IdentifierKind::Model if letter_count == 0 || length < 3 => 0.8,
        _ => 1.0,
    };
    composition_score * if is_other_value(text) { 0.5 } else { 1.0 }
}

/// Rates `text` as an identifier of `kind` on its shape alone, from 0 to `MAKER_FORMAT_SCORE`.
pub fn score_uncaptioned_shape(text: &str, kind: IdentifierKind) -> f32 {
    let (digit_count, letter_count) = (count_digits(text), count_letters(text));
    let length = digit_count + letter_count;
    let is_code = text
        .chars()
        .all(|value| value.is_ascii_alphanumeric() || " -/.".contains(value));
    if !is_code || digit_count == 0 || is_other_value(text) || is_number_list(text) {
        return 0.0;
    }
    let digit_share = digit_count as f32 / length as f32;
    match kind {
        IdentifierKind::SerialNumber if MAKER_SERIAL_NUMBER.is_match(text) => MAKER_FORMAT_SCORE,
        IdentifierKind::SerialNumber
            if (7..=22).contains(&length) && digit_share >= 0.4 && !has_prose_word(text) =>
        {
            let separator_count = text.len() - length;
            0.6 + 0.4 * digit_share.min(0.75) / 0.75 - 0.05 * separator_count.min(3) as f32
        }
        IdentifierKind::Model if (2..=24).contains(&length) && letter_count > 0 => {
            let length_score = if length < 5 { 0.6 } else { 1.0 };
            let prefix_score = if COUNTED_NOUN.is_match(text) {
                0.5
            } else if text.starts_with(char::is_alphabetic) {
                1.0
            } else {
                0.85
            };
            let mixture_score = if digit_share > 0.75 || has_prose_word(text) {
                0.7
            } else {
                1.0
            };
            length_score * prefix_score * mixture_score
        }
        _ => 0.0,
    }
}

pub fn starts_with_rating(text: &str) -> bool {
    RATING.is_match(text)
}

/// Whether `text` is a telephone number, a network address, a standard or a similar number.
pub fn is_other_number(text: &str) -> bool {
    OTHER_NUMBER.is_match(text)
}

pub fn is_street_address(text: &str) -> bool {
    STREET_WORD.is_match(text)
}

fn is_other_value(text: &str) -> bool {
    RATING.is_match(text) || DECIMAL.is_match(text) || is_date(text) || OTHER_NUMBER.is_match(text)
}

/// Whether `text` consists of short numbers only, as "208-230/460" and table rows do.
fn is_number_list(text: &str) -> bool {
    count_letters(text) == 0
        && text
            .split([' ', '-', '/', '.'])
            .all(|number| number.len() <= 4)
}

fn is_upper_case_word(text: &str) -> bool {
    text.chars().all(|value| value.is_ascii_uppercase())
}

fn has_prose_word(text: &str) -> bool {
    text.split(' ')
        .any(|word| word.len() > MAX_AFFIX_LENGTH + 1 && word.chars().all(char::is_alphabetic))
        || text.chars().filter(|value| value.is_lowercase()).count() > MAX_AFFIX_LENGTH + 1
}
