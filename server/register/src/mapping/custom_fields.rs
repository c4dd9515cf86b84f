use super::headers::{is_code_header, match_field_key, strip_header_markup};
use super::own_export::is_own_export;
use super::{CustomField, FieldKind, KnownField, find_known_field};
use crate::limits::MAX_SHORT_TEXT_LENGTH;
use crate::profile::{ColumnProfile, TableProfile};
use crate::text::{is_same_label, truncate_text};

/// Leaves room for a suffix such as " (200)".
const MAX_LABEL_LENGTH: usize = MAX_SHORT_TEXT_LENGTH - 10;
/// Reports and statistics read these, so they are worth a few rejected rows, and a bracketed
/// remark in their header is a currency or a date format, not a unit.
const PURCHASE_KEYS: [&str; 2] = ["purchaseDate", "purchaseCost"];

/// For each column of `profile`, the field that it fills when its target is a custom field.
pub(crate) fn suggest_custom_fields(
    profile: &TableProfile,
    known_fields: &[KnownField],
) -> Vec<CustomField> {
    let is_own_export = is_own_export(profile);
    let mut fields: Vec<CustomField> = Vec::new();
    for column in &profile.columns {
        let field = find_by_label(column, known_fields)
            .filter(|field| {
                is_own_export || count_valid_values(column, field.kind) * 2 >= column.value_count
            })
            .or_else(|| find_by_synonym(column, known_fields, profile))
            .filter(|field| fields.iter().all(|other| other.label != field.label))
            .unwrap_or_else(|| create_field(column, known_fields, &fields));
        fields.push(field);
    }
    fields
}

fn find_by_label(column: &ColumnProfile, known_fields: &[KnownField]) -> Option<CustomField> {
    [&column.name, strip_header_markup(&column.name)]
        .into_iter()
        .find_map(|label| {
            let known_field = find_known_field(known_fields, label)?;
            Some(CustomField {
                label: label.to_owned(),
                ..known_field.into()
            })
        })
}

fn find_by_synonym(
    column: &ColumnProfile,
    known_fields: &[KnownField],
    profile: &TableProfile,
) -> Option<CustomField> {
    let key = match_field_key(&column.name)?;
    let known_field = known_fields.iter().find(|field| field.key == key)?;
    let valid_count = count_valid_values(column, known_field.kind);
    let is_suitable = if PURCHASE_KEYS.contains(&key) {
        valid_count * 2 >= column.value_count
    } else {
        valid_count == column.value_count && !column.name.contains(['(', '['])
    };
    let has_own_column = profile
        .columns
        .iter()
        .any(|other| known_field.has_label(&other.name));
    (is_suitable && !has_own_column).then(|| known_field.into())
}

/// The label gets a number when another column has it, or a known field that cannot hold the values.
fn create_field(
    column: &ColumnProfile,
    known_fields: &[KnownField],
    other_fields: &[CustomField],
) -> CustomField {
    let header = truncate_text(strip_header_markup(&column.name), MAX_LABEL_LENGTH);
    let is_available = |label: &str| {
        let mut namesakes = known_fields.iter().filter(|field| field.has_label(label));
        other_fields
            .iter()
            .all(|other| !is_same_label(&other.label, label))
            && namesakes.all(|field| count_valid_values(column, field.kind) == column.value_count)
    };
    let mut label = header.to_owned();
    for number in 2.. {
        if is_available(&label) {
            break;
        }
        label = format!("{header} ({number})");
    }
    CustomField {
        key: None,
        label,
        kind: infer_kind(column),
    }
}

/// A new field is a number or a date only when no value loses anything by it.
fn infer_kind(column: &ColumnProfile) -> FieldKind {
    let is_numeric = column.numbers.valid_count == column.value_count;
    let is_calendar_date =
        column.dates.valid_count == column.value_count && !column.has_time_of_day;
    if column.value_count == 0 || column.is_lossy_as_number || is_code_header(&column.name) {
        FieldKind::Text
    } else if is_numeric {
        FieldKind::Number
    } else if is_calendar_date {
        FieldKind::Date
    } else {
        FieldKind::Text
    }
}

fn count_valid_values(column: &ColumnProfile, kind: FieldKind) -> usize {
    match kind {
        FieldKind::Text => column.value_count,
        FieldKind::Number if column.is_lossy_as_number => 0,
        FieldKind::Number => column.numbers.valid_count,
        FieldKind::Date => column.dates.valid_count,
    }
}
