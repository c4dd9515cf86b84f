use platemark_entity::{
    asset_type,
    custom_fields::{FieldDef, FieldDefs, FieldKind},
};
use uuid::Uuid;

use super::dto::{AssetType, AssetTypeInput};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    records::{check_version, find_record},
    validation::{MAX_SHORT_TEXT_LENGTH, check_text},
    write_transaction::WriteTransaction,
};

/// Changes no asset: the values of a removed field stay stored.
pub async fn save_asset_type(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    input: AssetTypeInput,
) -> ApiResult<asset_type::Model> {
    access.require_editor()?;
    let stored = find_record::<asset_type::Entity>(transaction, access, id).await?;
    check_version(id, stored.as_ref(), input.version, AssetType::from)?;
    for (index, field_def) in input.field_defs.iter().enumerate() {
        check_field_def(
            field_def,
            &input.field_defs[..index],
            &format!("fieldDefs[{index}]"),
        )?;
    }
    let asset_type = asset_type::Model {
        id,
        workspace_id: access.workspace.id,
        name: input.name,
        icon: input.icon,
        field_defs: FieldDefs(input.field_defs),
        ..stored.unwrap_or_default()
    };
    transaction.save_record(asset_type).await
}

fn check_field_def(
    field_def: &FieldDef,
    earlier_field_defs: &[FieldDef],
    path: &str,
) -> ApiResult<()> {
    let key_path = format!("{path}.key");
    check_name(&field_def.key, &key_path)?;
    if earlier_field_defs
        .iter()
        .any(|earlier| earlier.key == field_def.key)
    {
        return Err(ApiError::invalid_field(
            &key_path,
            "must be unique within the type",
        ));
    }
    check_name(&field_def.label, &format!("{path}.label"))?;

    let options_path = format!("{path}.options");
    let options = field_def.options.as_deref().unwrap_or_default();
    if field_def.kind == FieldKind::Select && options.is_empty() {
        return Err(ApiError::invalid_field(
            &options_path,
            "a select field needs at least one option",
        ));
    }
    options
        .iter()
        .try_for_each(|option| check_name(option, &options_path))
}

fn check_name(name: &str, path: &str) -> ApiResult<()> {
    if name.trim().is_empty() {
        return Err(ApiError::invalid_field(path, "must not be blank"));
    }
    check_text(name, MAX_SHORT_TEXT_LENGTH, path)
}
