use std::collections::HashSet;

use super::{FieldDefinition, Register};
use crate::sheet::SheetColumn;

/// A header and a width in characters.
type FixedColumn = (&'static str, usize);

const PHOTO_HEADER: &str = "Photo";
pub(super) const LEADING_COLUMNS: [FixedColumn; 11] = [
    ("Tag", 15),
    ("Name", 32),
    ("Type", 20),
    ("Folder", 28),
    ("Location", 22),
    ("Brand", 18),
    ("Model", 22),
    ("Serial number", 24),
    ("Barcode", 18),
    ("Condition", 15),
    ("Description", 50),
];
const TRAILING_COLUMNS: [FixedColumn; 2] = [("Captured", 13), ("Review status", 18)];
const INCIDENT_COLUMNS: [FixedColumn; 10] = [
    ("Reported", 13),
    ("Priority", 12),
    ("Status", 13),
    ("Asset tag", 15),
    ("Asset", 32),
    ("Folder", 28),
    ("Location", 22),
    ("Description", 60),
    ("Note", 40),
    ("Source", 12),
];
const CUSTOM_COLUMN_WIDTH: usize = 16;

/// A column that the fields with the same header share across asset types.
pub(super) struct CustomColumn<'a> {
    header: String,
    /// By type index; `None` for a type without such a field.
    pub fields: Vec<Option<&'a FieldDefinition>>,
}

/// The column header of each of one type's `fields`: its label, with the currency for the purchase
/// cost, and with `(2)`, `(3)` and so on if a fixed column or an earlier field has that header.
pub fn list_field_headers(fields: &[FieldDefinition], currency: &str) -> Vec<String> {
    let fixed_headers = LEADING_COLUMNS
        .iter()
        .chain(&TRAILING_COLUMNS)
        .map(|(header, _)| *header);
    let mut used_headers = fixed_headers
        .chain([PHOTO_HEADER])
        .map(str::to_owned)
        .collect();
    fields
        .iter()
        .map(|field| reserve_header(&field.format_label(currency), &mut used_headers))
        .collect()
}

fn reserve_header(label: &str, used_headers: &mut HashSet<String>) -> String {
    let mut header = label.to_owned();
    let mut suffix = 1;
    while !used_headers.insert(header.clone()) {
        suffix += 1;
        header = format!("{label} ({suffix})");
    }
    header
}

pub(super) fn list_custom_columns(register: &Register) -> Vec<CustomColumn<'_>> {
    let mut columns: Vec<CustomColumn> = Vec::new();
    for (type_index, asset_type) in register.asset_types.iter().enumerate() {
        let headers = list_field_headers(&asset_type.fields, &register.currency);
        for (field, header) in asset_type.fields.iter().zip(headers) {
            let existing_index = columns.iter().position(|column| column.header == header);
            let column_index = existing_index.unwrap_or_else(|| {
                let fields = vec![None; register.asset_types.len()];
                columns.push(CustomColumn { header, fields });
                columns.len() - 1
            });
            columns[column_index].fields[type_index] = Some(field);
        }
    }
    columns
}

fn create_column((header, width): FixedColumn) -> SheetColumn<'static> {
    SheetColumn::new(header, width)
}

pub(super) fn list_asset_columns<'a>(
    register: &Register,
    custom_columns: &'a [CustomColumn],
) -> Vec<SheetColumn<'a>> {
    let mut columns = Vec::new();
    if register.include_photos {
        columns.push(SheetColumn::for_photos(PHOTO_HEADER));
    }
    columns.extend(LEADING_COLUMNS.map(create_column));
    for column in custom_columns {
        columns.push(SheetColumn::new(&column.header, CUSTOM_COLUMN_WIDTH));
    }
    columns.extend(TRAILING_COLUMNS.map(create_column));
    columns
}

pub(super) fn list_incident_columns() -> Vec<SheetColumn<'static>> {
    INCIDENT_COLUMNS.map(create_column).into()
}
