use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use super::Readings;
use crate::row::Cell;
use crate::text::is_digits;
use crate::vocabulary::find_currency;

const MAX_NUMBER_BYTES: usize = 64;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ImportDecimalSeparator)]
pub enum DecimalSeparator {
    /// 1,234.56
    Point,
    /// 1.234,56
    Comma,
}

impl DecimalSeparator {
    pub(crate) const ALL: [Self; 2] = [Self::Point, Self::Comma];
}

pub(crate) fn list_number_readings(cell: &Cell) -> Readings<DecimalSeparator, f64> {
    if let Some(number) = cell.number.map(round_to_spreadsheet_precision) {
        return DecimalSeparator::ALL
            .map(|separator| (separator, number))
            .to_vec();
    }
    let Some((sign, magnitude)) = split_sign(&cell.text) else {
        return Vec::new();
    };
    DecimalSeparator::ALL
        .into_iter()
        .filter_map(|separator| Some((separator, sign * parse_magnitude(&magnitude, separator)?)))
        .collect()
}

/// Removes a currency before or after a number, and returns its code with the remaining text.
pub(crate) fn split_currency(text: &str) -> Option<(&'static str, String)> {
    let is_numeric =
        |character: char| character.is_ascii_digit() || " .,'’+-()".contains(character);
    let symbol = text.trim_matches(is_numeric);
    let currency = find_currency(symbol)?;
    let (before, after) = text.split_once(symbol)?;
    let has_digit = |part: &str| part.contains(|character: char| character.is_ascii_digit());
    (has_digit(before) != has_digit(after)).then(|| (currency, format!("{before}{after}")))
}

/// Returns the sign as a factor, and the rest without its currency. Accounts write a negative
/// amount as `(12)` or `12-`, and a whole amount as `12,-`.
fn split_sign(text: &str) -> Option<(f64, String)> {
    if text.len() > MAX_NUMBER_BYTES || !text.contains(char::is_numeric) {
        return None;
    }
    let text: String = text.chars().map(to_ascii_form).collect();
    let text = split_currency(&text).map_or(text, |(_, amount)| amount);
    let text = text.trim();
    if text.ends_with(",-") || text.ends_with(".-") {
        return split_sign(&format!("{}00", &text[..text.len() - 1]));
    }
    let negated = text
        .strip_prefix('-')
        .or_else(|| text.strip_suffix('-'))
        .or_else(|| text.strip_prefix('(')?.strip_suffix(')'));
    Some(match negated {
        Some(magnitude) => (-1.0, magnitude.trim().to_owned()),
        None => (1.0, text.strip_prefix('+').unwrap_or(text).to_owned()),
    })
}

fn to_ascii_form(character: char) -> char {
    match character {
        '−' | '–' => '-',
        '\u{2009}' | '\u{202f}' => ' ',
        '！'..='～' => character.nfkc().next().unwrap_or(character),
        _ => character,
    }
}

fn parse_magnitude(text: &str, separator: DecimalSeparator) -> Option<f64> {
    let (decimal_mark, group_mark) = match separator {
        DecimalSeparator::Point => ('.', ','),
        DecimalSeparator::Comma => (',', '.'),
    };
    let (mantissa, exponent) = match text.split_once(['e', 'E']) {
        // `12E3` is more often a model or a room than 12,000.
        Some((mantissa, exponent)) if is_digits(mantissa) && is_digits(exponent) => return None,
        Some(parts) => parts,
        None => (text, "0"),
    };
    let (integer, fraction) = mantissa.split_once(decimal_mark).unwrap_or((mantissa, ""));
    let groups: Vec<&str> = integer.split([group_mark, ' ', '\'', '’']).collect();
    let is_grouped = mantissa == text && is_valid_grouping(&groups, integer.contains(','));
    let is_integer_valid = integer.is_empty() || is_digits(integer) || is_grouped;
    if !is_integer_valid || !(fraction.is_empty() || is_digits(fraction)) {
        return None;
    }
    let number: f64 = format!("{}.{fraction}e{exponent}", groups.concat())
        .parse()
        .ok()?;
    Some(round_to_spreadsheet_precision(number)).filter(|number| number.is_finite())
}

/// Keeps 15 significant digits, which removes the binary noise of `14.280000000000001`.
fn round_to_spreadsheet_precision(number: f64) -> f64 {
    format!("{number:.14e}").parse().unwrap_or(number)
}

/// Accepts groups of thousands, and Indian grouping such as 12,34,567.
fn is_valid_grouping(groups: &[&str], has_commas: bool) -> bool {
    let [first, middle @ .., last] = groups else {
        return false;
    };
    let has_group_size =
        |size: usize| first.len() <= size && middle.iter().all(|group| group.len() == size);
    groups.iter().all(|group| is_digits(group))
        && !first.starts_with('0')
        && last.len() == 3
        && (has_group_size(3) || (has_commas && has_group_size(2)))
}
