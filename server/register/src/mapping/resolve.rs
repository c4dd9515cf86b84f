use std::mem;

use super::{ColumnMapping, ColumnTarget};
use crate::error::RegisterError;
use crate::limits::{MAX_SHORT_TEXT_LENGTH, MAX_TYPE_COUNT};
use crate::profile::{ColumnProfile, TableProfile};
use crate::questions::list_questions;
use crate::register::Register;
use crate::text::clean_text;
use crate::vocabulary::find_condition;

/// A mapping that is valid for its file and leaves no question open.
#[derive(Debug)]
pub struct ResolvedMapping {
    pub mapping: Vec<ColumnMapping>,
    pub row_count: usize,
}

pub fn resolve_mapping(
    register: &mut Register,
    mapping: Vec<ColumnMapping>,
) -> Result<ResolvedMapping, RegisterError> {
    let profile = TableProfile::build(register)?;
    if profile.row_count == 0 {
        return Err(RegisterError::NoDataRows);
    }
    let mapping = complete_mapping(mapping, &profile)?;
    if !mapping.iter().any(|entry| entry.target.can_name_asset()) {
        let message = "Choose a column for the name, tag, type, brand or model.";
        return Err(RegisterError::invalid_setting("mapping", message));
    }
    match list_questions(register, &profile, &mapping)
        .into_iter()
        .next()
    {
        Some(question) => Err(RegisterError::UnansweredQuestion(Box::new(question))),
        None => Ok(ResolvedMapping {
            mapping,
            row_count: profile.row_count,
        }),
    }
}

/// Validates each entry, and adds the formats and conditions that its column's values prove.
pub(crate) fn complete_mapping(
    mapping: Vec<ColumnMapping>,
    profile: &TableProfile,
) -> Result<Vec<ColumnMapping>, RegisterError> {
    let mut completed: Vec<ColumnMapping> = Vec::new();
    for (index, entry) in mapping.into_iter().enumerate() {
        let to_error = |(property, message): (&str, String)| {
            RegisterError::invalid_setting(format!("mapping[{index}].{property}"), message)
        };
        let column = profile
            .find_column(entry.column_index)
            .ok_or_else(|| to_error(("columnIndex", "The file has no such column.".to_owned())))?;
        let entry = complete_entry(entry, column);
        check_entry(&entry, column).map_err(to_error)?;
        completed
            .iter()
            .try_for_each(|other| check_pair(&entry, other))
            .map_err(to_error)?;
        completed.push(entry);
    }
    Ok(completed)
}

fn complete_entry(mut entry: ColumnMapping, column: &ColumnProfile) -> ColumnMapping {
    let previewed_name = mem::replace(&mut entry.column_name, column.name.clone());
    entry.field = entry.get_custom_field().cloned();
    entry
        .path_separator
        .take_if(|separator| separator.is_empty());
    if let Some(field) = &mut entry.field {
        // An answer to the encoding question can change the header that the label was taken from.
        let is_header = !field.label.is_empty() && field.label == previewed_name;
        field.label = clean_text(if is_header {
            &column.name
        } else {
            &field.label
        });
        entry.decimal_separator = entry
            .decimal_separator
            .or(column.numbers.get_proven_format());
        entry.date_order = entry.date_order.or(column.dates.get_proven_format());
    }
    if entry.target == ColumnTarget::Condition {
        for text in column.distinct_values.keys() {
            if let Some(condition) = find_condition(text) {
                entry
                    .condition_values
                    .entry(text.clone())
                    .or_insert(condition);
            }
        }
    }
    entry
}

/// The error is the invalid property and a message.
type EntryResult = Result<(), (&'static str, String)>;

fn check_entry(entry: &ColumnMapping, column: &ColumnProfile) -> EntryResult {
    let name = &entry.column_name;
    if entry.target == ColumnTarget::Type && column.distinct_values.len() > MAX_TYPE_COUNT {
        return Err((
            "target",
            format!("“{name}” would make more than {MAX_TYPE_COUNT} asset types."),
        ));
    }
    let has_valid_field = entry.field.as_ref().is_some_and(|field| {
        let length = field.label.chars().count();
        length > 0 && (length <= MAX_SHORT_TEXT_LENGTH || field.key.is_some())
    });
    if entry.target == ColumnTarget::CustomField && !has_valid_field {
        let message =
            format!("“{name}” needs a field name of 1 to {MAX_SHORT_TEXT_LENGTH} characters.");
        return Err(("field", message));
    }
    Ok(())
}

fn check_pair(entry: &ColumnMapping, other: &ColumnMapping) -> EntryResult {
    let (name, other_name) = (&entry.column_name, &other.column_name);
    if entry.column_index == other.column_index {
        return Err(("columnIndex", format!("“{name}” is mapped twice.")));
    }
    let is_same_field = match (&entry.field, &other.field) {
        (Some(field), Some(other_field)) => field.label == other_field.label,
        _ => entry.target == other.target && !entry.target.is_repeatable(),
    };
    if is_same_field {
        return Err((
            "target",
            format!("“{other_name}” and “{name}” go to the same field."),
        ));
    }
    Ok(())
}
