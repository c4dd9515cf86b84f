//! Describes the workspace's custom fields to the register library.

use platemark_entity::{asset_type, custom_fields::FieldKind, workspace};
use platemark_register::{self as register, KnownField};
use platemark_reports::register::list_field_headers;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder};

use crate::{error::ApiResult, exports::convert_asset_type};

/// The fields of deleted types come last: assets keep such a type, so an export has its columns.
pub async fn list_workspace_fields(
    connection: &impl ConnectionTrait,
    workspace: &workspace::Model,
) -> ApiResult<Vec<KnownField>> {
    let asset_types = asset_type::Entity::find()
        .filter(asset_type::Column::WorkspaceId.eq(workspace.id))
        .order_by_asc(asset_type::Column::DeletedAt.is_not_null())
        .order_by_asc(asset_type::Column::Id)
        .all(connection)
        .await?;
    Ok(asset_types
        .iter()
        .flat_map(|asset_type| list_type_fields(asset_type, &workspace.currency))
        .collect())
}

/// In the order of the type's `field_defs`.
pub fn list_type_fields(asset_type: &asset_type::Model, currency: &str) -> Vec<KnownField> {
    let field_defs = &asset_type.field_defs.0;
    let report_fields = convert_asset_type(asset_type.clone()).fields;
    field_defs
        .iter()
        .zip(list_field_headers(&report_fields, currency))
        .map(|(field_def, export_header)| KnownField {
            key: field_def.key.clone(),
            label: field_def.label.clone(),
            export_header,
            kind: to_column_kind(field_def.kind),
        })
        .collect()
}

pub fn to_column_kind(kind: FieldKind) -> register::FieldKind {
    match kind {
        FieldKind::Text | FieldKind::Select => register::FieldKind::Text,
        FieldKind::Number => register::FieldKind::Number,
        FieldKind::Date => register::FieldKind::Date,
    }
}

pub fn to_field_kind(kind: register::FieldKind) -> FieldKind {
    match kind {
        register::FieldKind::Text => FieldKind::Text,
        register::FieldKind::Number => FieldKind::Number,
        register::FieldKind::Date => FieldKind::Date,
    }
}
