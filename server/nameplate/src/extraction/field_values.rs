//! Converts text to a value that is valid for a field's kind.

use super::dates::parse_date;
use super::patterns::define_pattern;
use crate::folding::fold_text;
use crate::types::{FieldDefinition, FieldKind};

define_pattern!(
    NUMBER_WITH_UNIT,
    r"^(-?[0-9]{1,15})(?:[.,]([0-9]+))? ?([^0-9]*|m3/h)$"
);

/// Returns `text` as a value of `field`, or `None` if it is not valid for the field's kind or has
/// more than one interpretation.
pub fn convert_field_value(text: &str, field: &FieldDefinition) -> Option<String> {
    match &field.kind {
        FieldKind::Text => Some(text.to_owned()),
        FieldKind::Number => convert_number(text, split_label(&field.label).1),
        FieldKind::Date => parse_date(text).map(|date| date.to_string()),
        FieldKind::Select { options } => select_option(text, options).cloned(),
    }
}

/// Splits a label such as "Weight (kg)" into its name and its unit.
pub fn split_label(label: &str) -> (&str, Option<&str>) {
    match label.split_once(['(', '[']) {
        Some((name, unit)) => (name.trim(), Some(unit.trim_end_matches([')', ']']))),
        None => (label, None),
    }
}

fn convert_number(text: &str, expected_unit: Option<&str>) -> Option<String> {
    let captures = NUMBER_WITH_UNIT.captures(text)?;
    let integer = &captures[1];
    let fraction = captures.get(2).map_or("0", |digits| digits.as_str());
    let unit = captures[3].split_whitespace().next();
    let has_other_unit = unit
        .zip(expected_unit)
        .is_some_and(|(unit, expected)| fold_text(unit) != fold_text(expected));
    // "1,500" is 1.5 or 1500, depending on the maker's country.
    let is_ambiguous = fraction.len() == 3 && integer != "0";
    let number: f64 = format!("{integer}.{fraction}").parse().ok()?;
    (!has_other_unit && !is_ambiguous).then(|| number.to_string())
}

/// Finds the option that equals `text`, or else the only one that equals one of its words.
fn select_option<'a>(text: &str, options: &'a [String]) -> Option<&'a String> {
    let find_option = |text: &str| {
        options
            .iter()
            .find(|option| fold_option(option) == fold_option(text))
    };
    find_option(text).or_else(|| {
        let mut matches = text.split_whitespace().filter_map(find_option);
        matches.next().filter(|_| matches.next().is_none())
    })
}

/// Keeps decimal separators, so that "1.5 kW" differs from "15 kW".
fn fold_option(text: &str) -> String {
    text.to_lowercase()
        .replace([' ', '-'], "")
        .replace(',', ".")
}
