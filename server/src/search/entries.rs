//! Keeps `search_entries` in step with `assets`.

use chrono::SecondsFormat;
use platemark_entity::{asset, custom_fields::FieldValue, search_entry};
use sea_orm::{
    ColumnTrait, DbBackend, EntityTrait, Iterable, QueryFilter, QueryTrait, Statement,
    sea_query::OnConflict,
};
use serde_json::Value;

use super::{
    normalization::normalize_text,
    sort_keys::{BLANK_KEY, build_number_key, build_text_key},
};
use crate::write_transaction::BATCH_SIZE;

pub fn format_custom_key_name(field_key: &str) -> String {
    format!("customFields.{field_key}")
}

/// Returns the statements that store the entries of `assets`, and remove those of the deleted ones.
pub fn build_entry_statements(assets: &[asset::Model]) -> Vec<Statement> {
    let (active_assets, deleted_assets): (Vec<_>, Vec<_>) =
        assets.iter().partition(|asset| asset.deleted_at.is_none());
    let mut statements: Vec<_> = active_assets.chunks(BATCH_SIZE).map(build_upsert).collect();
    if !deleted_assets.is_empty() {
        let deleted_ids: Vec<_> = deleted_assets.iter().map(|asset| asset.id).collect();
        let delete = search_entry::Entity::delete_many()
            .filter(search_entry::Column::AssetId.eq_any(deleted_ids));
        statements.push(delete.build(DbBackend::Postgres));
    }
    statements
}

fn build_upsert(assets: &[&asset::Model]) -> Statement {
    let rows = assets
        .iter()
        .map(|asset| search_entry::ActiveModel::from(build_entry(asset)));
    let on_conflict = OnConflict::column(search_entry::Column::AssetId)
        .update_columns(search_entry::Column::iter())
        .to_owned();
    search_entry::Entity::insert_many(rows)
        .on_conflict(on_conflict)
        .build(DbBackend::Postgres)
}

fn build_entry(asset: &asset::Model) -> search_entry::Model {
    let build_key = |text: Option<&str>| {
        text.and_then(build_text_key)
            .unwrap_or_else(|| BLANK_KEY.to_owned())
    };
    search_entry::Model {
        asset_id: asset.id,
        workspace_id: asset.workspace_id,
        inventory_id: asset.inventory_id,
        type_id: asset.type_id,
        created_at: asset.created_at,
        updated_at: asset.updated_at,
        node_id: asset.location_id.or(asset.folder_id),
        search_text: build_search_text(asset),
        condition: asset.condition,
        condition_key: (asset.condition as u8).to_string(),
        name_key: build_key(Some(&asset.name)),
        tag_key: build_key(Some(&asset.tag)),
        serial_number_key: build_key(asset.serial_number.as_deref()),
        brand_key: build_key(asset.brand.as_deref()),
        model_key: build_key(asset.model.as_deref()),
        barcode_key: build_key(asset.barcode.as_deref()),
        captured_at_key: asset.captured_at.map_or_else(
            || BLANK_KEY.to_owned(),
            |time| time.to_rfc3339_opts(SecondsFormat::Secs, true),
        ),
        unindexed_keys: build_unindexed_keys(asset),
    }
}

/// No search term contains a space, so a match never spans two fields.
fn build_search_text(asset: &asset::Model) -> String {
    let values = [
        Some(&asset.name),
        asset.brand.as_ref(),
        asset.model.as_ref(),
        asset.serial_number.as_ref(),
        Some(&asset.tag),
        asset.barcode.as_ref(),
    ];
    let normalized_values: Vec<_> = values
        .into_iter()
        .flatten()
        .map(|value| normalize_text(value))
        .collect();
    normalized_values.join(" ")
}

fn build_unindexed_keys(asset: &asset::Model) -> Value {
    let fields = asset.custom_fields.0.iter();
    let keys = fields.filter_map(|(field_key, value)| {
        let sort_key = match value {
            FieldValue::Text(text) => build_text_key(text)?,
            FieldValue::Number(number) => build_number_key(*number),
        };
        Some((format_custom_key_name(field_key), sort_key))
    });
    keys.collect()
}
