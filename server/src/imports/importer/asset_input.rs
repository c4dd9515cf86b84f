//! Applies a record's values to an asset. An empty cell leaves its value as it is, and so does a
//! cell that differs from the stored text only by what `clean_text` removes.

use std::borrow::Cow;

use platemark_entity::{
    asset::Condition,
    custom_fields::{FieldDef, FieldKind, FieldValue},
};
use platemark_register::{
    self as register, MappedCell, ProblemCode, Record, RowProblem, clean_text, is_placeholder,
    is_same_label,
};

use super::{cached_type::CachedType, type_catalog::TypeCatalog};
use crate::{
    assets::dto::AssetInput, imports::known_fields::to_column_kind,
    validation::MAX_SHORT_TEXT_LENGTH,
};

const MAX_OPTION_COUNT: usize = 200;

/// Also returns the asset's type when that is new, or needs a further field or option.
pub fn apply_record(
    mut input: AssetInput,
    record: &Record,
    types: &TypeCatalog,
) -> Result<(AssetInput, Option<CachedType>), RowProblem> {
    apply_text(&mut input.name, record.name.as_deref());
    apply_text(&mut input.description, record.description.as_deref());
    for (value, text) in [
        (&mut input.brand, &record.brand),
        (&mut input.model, &record.model),
        (&mut input.serial_number, &record.serial_number),
        (&mut input.barcode, &record.barcode),
    ] {
        if text.is_some() {
            apply_text(value.get_or_insert_default(), text.as_deref());
        }
    }
    input.condition = record.condition.map_or(input.condition, to_condition);

    let mut asset_type = types.select_type(record.type_name.as_deref(), input.type_id);
    input.type_id = asset_type.model.id;
    apply_custom_cells(&mut input, &record.custom_cells, &mut asset_type, types)?;
    let changed_type = match asset_type {
        Cow::Owned(changed_type) => Some(changed_type),
        Cow::Borrowed(_) => None,
    };
    Ok((input, changed_type))
}

fn apply_text(value: &mut String, text: Option<&str>) {
    if let Some(text) = text.filter(|text| *text != clean_text(value)) {
        *value = text.to_owned();
    }
}

fn apply_custom_cells(
    input: &mut AssetInput,
    cells: &[MappedCell],
    asset_type: &mut Cow<CachedType>,
    types: &TypeCatalog,
) -> Result<(), RowProblem> {
    let mut applied_keys = Vec::new();
    for (cell, field) in cells
        .iter()
        .filter_map(|cell| Some((cell, cell.column.field.as_ref()?)))
    {
        let mut field_def = types.select_field(asset_type, field);
        if applied_keys.contains(&field_def.key) {
            let predicate = format!(
                "goes to the field “{}”, which another column fills.",
                field_def.label
            );
            return Err(cell.build_problem(ProblemCode::DuplicateField, &predicate));
        }
        applied_keys.push(field_def.key.clone());

        let stored_value = input.custom_fields.get(&field_def.key);
        if !stored_value.is_some_and(|value| is_same_value(value, cell))
            && let Some(value) = parse_value(cell, &mut field_def)?
        {
            input.custom_fields.insert(field_def.key.clone(), value);
            if asset_type.find_field_by_key(&field_def.key) != Some(&field_def) {
                asset_type.to_mut().store_field(field_def, cell)?;
            }
        }
    }
    Ok(())
}

/// Compares without the field's kind, which may have changed since the value was stored.
fn is_same_value(value: &FieldValue, cell: &MappedCell) -> bool {
    match value {
        FieldValue::Text(text) => clean_text(text) == cell.content.text,
        FieldValue::Number(number) => Some(*number) == cell.content.number,
    }
}

fn parse_value(
    cell: &MappedCell,
    field_def: &mut FieldDef,
) -> Result<Option<FieldValue>, RowProblem> {
    if field_def.kind == FieldKind::Select {
        return Ok(find_or_add_option(cell, field_def)?.map(FieldValue::Text));
    }
    Ok(cell
        .parse_value(to_column_kind(field_def.kind))?
        .map(|value| match value {
            register::FieldValue::Text(text) => FieldValue::Text(text),
            register::FieldValue::Number(number) => FieldValue::Number(number),
            register::FieldValue::Date(date) => FieldValue::Text(date.to_string()),
        }))
}

fn find_or_add_option(
    cell: &MappedCell,
    field_def: &mut FieldDef,
) -> Result<Option<String>, RowProblem> {
    let text = &cell.content.text;
    let options = field_def.options.get_or_insert_default();
    let option = options
        .iter()
        .find(|option| is_same_label(option, text))
        .cloned();
    if option.is_some() || is_placeholder(text) {
        return Ok(option);
    }
    cell.check_length(text, MAX_SHORT_TEXT_LENGTH)?;
    if options.len() >= MAX_OPTION_COUNT {
        let predicate = format!(
            "is not among the field’s options, and an import adds none past {MAX_OPTION_COUNT}."
        );
        return Err(cell.build_problem(ProblemCode::LimitExceeded, &predicate));
    }
    options.push(text.clone());
    Ok(Some(text.clone()))
}

fn to_condition(condition: register::Condition) -> Condition {
    match condition {
        register::Condition::New => Condition::New,
        register::Condition::Good => Condition::Good,
        register::Condition::Fair => Condition::Fair,
        register::Condition::Poor => Condition::Poor,
        register::Condition::OutOfService => Condition::OutOfService,
    }
}
