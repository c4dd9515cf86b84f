//! Validation of custom field values. `packages/core/examples/fields.json` has the examples.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use platemark_entity::custom_fields::{FieldDef, FieldKind, FieldValue};

use crate::{
    error::{ApiError, ApiResult},
    validation::{MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH, check_text},
};

/// A longer number would lose digits as an `f64`, and one near `f64::MAX` cannot be read back from
/// `jsonb`, which stores it without an exponent.
const MAX_INTEGER_DIGIT_COUNT: i32 = 15;

/// Checks only the values that differ from `stored_values`, so that editing a type never blocks
/// the assets that use it.
pub fn check_custom_fields(
    values: &BTreeMap<String, FieldValue>,
    stored_values: &BTreeMap<String, FieldValue>,
    field_defs: &[FieldDef],
) -> ApiResult<()> {
    values
        .iter()
        .filter(|&(key, value)| stored_values.get(key) != Some(value))
        .try_for_each(|(key, value)| {
            let field_def = field_defs.iter().find(|field_def| field_def.key == *key);
            check_field_value(key, value, field_def)
        })
}

/// Without a `field_def`, any number or text within the limits is valid.
pub fn check_field_value(
    key: &str,
    value: &FieldValue,
    field_def: Option<&FieldDef>,
) -> ApiResult<()> {
    check_text(key, MAX_SHORT_TEXT_LENGTH, "customFields")?;
    let path = format!("customFields.{key}");
    match value {
        FieldValue::Text(text) => check_text(text, MAX_LONG_TEXT_LENGTH, &path)?,
        FieldValue::Number(number) => check_number(*number, &path)?,
    }
    match field_def {
        Some(field_def) if !matches_field_def(value, field_def) => Err(ApiError::invalid_field(
            &path,
            describe_requirement(field_def.kind),
        )),
        _ => Ok(()),
    }
}

fn check_number(number: f64, path: &str) -> ApiResult<()> {
    if number.abs() >= 10_f64.powi(MAX_INTEGER_DIGIT_COUNT) {
        let reason = format!("must have at most {MAX_INTEGER_DIGIT_COUNT} integer digits");
        return Err(ApiError::invalid_field(path, reason));
    }
    Ok(())
}

fn matches_field_def(value: &FieldValue, field_def: &FieldDef) -> bool {
    match (field_def.kind, value) {
        (FieldKind::Text, FieldValue::Text(_)) | (FieldKind::Number, FieldValue::Number(_)) => true,
        (FieldKind::Date, FieldValue::Text(text)) => is_calendar_date(text),
        (FieldKind::Select, FieldValue::Text(text)) => field_def
            .options
            .iter()
            .flatten()
            .any(|option| option == text),
        _ => false,
    }
}

/// chrono also parses dates without zero padding and with signed years, hence the comparison.
fn is_calendar_date(text: &str) -> bool {
    text.len() == "YYYY-MM-DD".len()
        && text
            .parse::<NaiveDate>()
            .is_ok_and(|date| date.to_string() == text)
}

fn describe_requirement(kind: FieldKind) -> &'static str {
    match kind {
        FieldKind::Text => "must be a string",
        FieldKind::Number => "must be a number",
        FieldKind::Date => "must be a calendar date in the form YYYY-MM-DD",
        FieldKind::Select => "must be one of the field's options",
    }
}
