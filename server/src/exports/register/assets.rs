use chrono::{DateTime, Utc};
use platemark_entity::asset::{AssetPhotos, Condition, PhotoSlot};
use platemark_reports::register::{self, AssetRow, PhotoKeys};
use sea_orm::FromQueryResult;
use uuid::Uuid;

use super::source::SnapshotSource;

/// Assets without a folder or location have the index 0 and come last.
pub const ASSETS_SQL: &str = "
    SELECT tag, name, type_id, placement_index, brand, model, serial_number, barcode, condition,
        description, custom_fields, photos, is_unreviewed,
        coalesce(captured_at, CASE WHEN photos <> '[]' THEN created_at END) AS captured_at
    FROM scoped_assets
    ORDER BY placement_index = 0, placement_index,
        (SELECT ARRAY[name_key, tag_key] FROM search_entries WHERE asset_id = scoped_assets.id),
        id";

#[derive(FromQueryResult)]
pub struct AssetRecord {
    tag: String,
    name: String,
    type_id: Uuid,
    placement_index: i32,
    brand: Option<String>,
    model: Option<String>,
    serial_number: Option<String>,
    barcode: Option<String>,
    condition: Condition,
    description: String,
    custom_fields: serde_json::Value,
    photos: AssetPhotos,
    is_unreviewed: bool,
    /// A photographed asset without a capture time counts as captured when it was created.
    captured_at: Option<DateTime<Utc>>,
}

pub fn convert_asset(record: AssetRecord, source: &SnapshotSource) -> AssetRow {
    AssetRow {
        tag: record.tag,
        name: record.name,
        type_index: source.type_indexes[&record.type_id],
        placement: source.scope.get_placement(record.placement_index),
        brand: record.brand.unwrap_or_default(),
        model: record.model.unwrap_or_default(),
        serial_number: record.serial_number.unwrap_or_default(),
        barcode: record.barcode.unwrap_or_default(),
        condition: convert_condition(record.condition),
        description: record.description,
        custom_fields: record.custom_fields,
        capture_date: record
            .captured_at
            .map(|instant| source.export.get_local_date(instant)),
        is_unreviewed: record.is_unreviewed,
        photo_keys: PhotoKeys {
            equipment: find_photo_key(&record.photos, PhotoSlot::Equipment),
            nameplate: find_photo_key(&record.photos, PhotoSlot::Nameplate),
            detail: find_photo_key(&record.photos, PhotoSlot::Detail),
        },
    }
}

pub fn convert_condition(condition: Condition) -> register::Condition {
    match condition {
        Condition::New => register::Condition::New,
        Condition::Good => register::Condition::Good,
        Condition::Fair => register::Condition::Fair,
        Condition::Poor => register::Condition::Poor,
        Condition::OutOfService => register::Condition::OutOfService,
    }
}

fn find_photo_key(photos: &AssetPhotos, slot: PhotoSlot) -> Option<String> {
    let photo = photos.0.iter().find(|photo| photo.slot == slot)?;
    Some(photo.storage_key.to_string())
}
