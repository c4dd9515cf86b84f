//! What a register needs before its first row: names, asset types and totals.

use std::collections::HashMap;

use platemark_entity::{asset::Condition, asset_type, custom_fields::FieldKind, export_job};
use platemark_reports::register::{AssetSubtotal, AssetType, FieldDefinition, Register};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DbErr, EntityTrait, FromQueryResult, QueryFilter, QueryOrder,
};
use uuid::Uuid;

use super::{assets::convert_condition, scope::Scope};
use crate::{
    access::Access,
    exports::cover_names::{format_author, get_client_name},
};

/// Costs are summed as exact decimals.
const SUBTOTALS_SQL: &str = "
    SELECT type_id, condition,
        count(*) AS asset_count,
        count(cost) AS priced_count,
        count(*) FILTER (WHERE is_unreviewed) AS unreviewed_count,
        coalesce(sum(cost), 0)::double precision AS purchase_cost
    FROM scoped_assets, LATERAL (
        SELECT CASE WHEN jsonb_typeof(custom_fields -> 'purchaseCost') = 'number'
            THEN (custom_fields -> 'purchaseCost')::numeric END AS cost
    ) AS costs
    GROUP BY type_id, condition";

/// The index of each type in `Register::asset_types`, by type id.
pub type TypeIndexes = HashMap<Uuid, usize>;

#[derive(FromQueryResult)]
struct SubtotalRecord {
    type_id: Uuid,
    condition: Condition,
    asset_count: i64,
    priced_count: i64,
    unreviewed_count: i64,
    purchase_cost: f64,
}

pub async fn load_register(
    connection: &impl ConnectionTrait,
    access: &Access,
    export: &export_job::Model,
    scope: &Scope,
) -> Result<(Register, TypeIndexes), DbErr> {
    let subtotals = SubtotalRecord::find_by_statement(scope.build_query(SUBTOTALS_SQL))
        .all(connection)
        .await?;
    let asset_types = asset_type::Entity::find()
        .filter(asset_type::Column::Id.eq_any(subtotals.iter().map(|subtotal| subtotal.type_id)))
        .order_by_asc(asset_type::Column::Name)
        .all(connection)
        .await?;
    let type_indexes = asset_types
        .iter()
        .map(|asset_type| asset_type.id)
        .zip(0..)
        .collect();
    let register = Register {
        client_name: get_client_name(&scope.inventory, access),
        inventory_name: scope.inventory.name.clone(),
        folder_path: scope.get_folder_path(),
        author: format_author(access),
        date: export.get_local_date(export.created_at),
        currency: access.workspace.currency.clone(),
        include_photos: export.include_photos,
        asset_types: asset_types.into_iter().map(convert_asset_type).collect(),
        subtotals: subtotals
            .iter()
            .map(|subtotal| convert_subtotal(subtotal, &type_indexes))
            .collect(),
    };
    Ok((register, type_indexes))
}

pub fn convert_asset_type(asset_type: asset_type::Model) -> AssetType {
    let fields = asset_type
        .field_defs
        .0
        .into_iter()
        .map(|field| FieldDefinition {
            key: field.key,
            label: field.label,
            is_date: field.kind == FieldKind::Date,
        });
    AssetType {
        name: asset_type.name,
        fields: fields.collect(),
    }
}

fn convert_subtotal(record: &SubtotalRecord, type_indexes: &TypeIndexes) -> AssetSubtotal {
    AssetSubtotal {
        type_index: type_indexes[&record.type_id],
        condition: convert_condition(record.condition),
        asset_count: record.asset_count as usize,
        priced_count: record.priced_count as usize,
        unreviewed_count: record.unreviewed_count as usize,
        purchase_cost: record.purchase_cost,
    }
}
