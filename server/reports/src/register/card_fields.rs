use super::model::FieldValue;
use super::{AssetRow, Register};
use crate::ReportError;
use crate::format::{format_amount, format_date};
use crate::pdf::theme::{BODY, CAPTION, CONTENT_WIDTH};
use crate::pdf::{Block, TextShaper};

const FIELD_GAP: f32 = 3.5;
const GRID_COLUMN_COUNT: usize = 4;
const GRID_GUTTER: f32 = 6.0;
/// The photos start at multiples of it, so that the fields below line up with them.
pub(super) const GRID_COLUMN_WIDTH: f32 = (CONTENT_WIDTH + GRID_GUTTER) / GRID_COLUMN_COUNT as f32;

/// A label and its value.
pub(super) type Field = (String, String);

pub(super) struct FieldLayout {
    pub block: Block,
    width: f32,
}

/// The filled fields of `asset`, most important first.
pub(super) fn list_fields(register: &Register, asset: &AssetRow) -> Vec<Field> {
    let asset_type = register.get_type(asset);
    let capture_date = asset.capture_date.map(format_date).unwrap_or_default();
    let mut fields = vec![
        ("Type".to_owned(), asset_type.name.clone()),
        ("Brand and model".to_owned(), asset.format_brand_and_model()),
        ("Serial number".to_owned(), asset.serial_number.clone()),
        ("Barcode".to_owned(), asset.barcode.clone()),
        ("Condition".to_owned(), asset.condition.label().to_owned()),
        ("Captured".to_owned(), capture_date),
    ];
    for field in &asset_type.fields {
        if let Some(value) = field.get_value(asset) {
            fields.push((field.format_label(&register.currency), format_value(value)));
        }
    }
    fields.push(("Description".to_owned(), asset.description.clone()));
    fields.retain(|(_, value)| !value.trim().is_empty());
    fields
}

fn format_value(value: FieldValue) -> String {
    match value {
        FieldValue::Text(text) => text.to_owned(),
        FieldValue::Number(number) => number.to_string(),
        FieldValue::Amount(amount) => format_amount(amount),
        FieldValue::Date(date) => format_date(date),
    }
}

pub(super) fn build_field(
    shaper: &mut TextShaper,
    (label, value): &Field,
    max_width: f32,
) -> Result<FieldLayout, ReportError> {
    let label = shaper.shape_text(label, CAPTION, max_width)?;
    let value = shaper.shape_text(value, BODY, max_width)?;
    let mut block = Block::default();
    block.append_text(FIELD_GAP, &label);
    block.append_text(0.0, &value);
    Ok(FieldLayout {
        block,
        width: label.width.max(value.width),
    })
}

/// Fills rows from left to right. A field spans as many columns as its text needs.
pub(super) fn build_field_grid(
    shaper: &mut TextShaper,
    fields: &[Field],
) -> Result<Block, ReportError> {
    let mut grid = Block::default();
    let (mut column_index, mut row_top) = (0, 0.0);
    for field in fields {
        let layout = build_field(shaper, field, CONTENT_WIDTH)?;
        let column_span = ((layout.width + GRID_GUTTER) / GRID_COLUMN_WIDTH).ceil() as usize;
        if column_index + column_span > GRID_COLUMN_COUNT {
            (column_index, row_top) = (0, grid.height);
        }
        grid.add_block(
            column_index as f32 * GRID_COLUMN_WIDTH,
            row_top,
            layout.block,
        );
        column_index += column_span;
    }
    Ok(grid)
}
