//! Records and lists who changed which field of an asset.

use std::collections::BTreeMap;

use platemark_entity::{
    asset,
    custom_fields::FieldValue,
    history_entry::{self, Diff, FieldChange, HistoryAction, HistoryValue},
    user,
};
use sea_orm::{
    ActiveEnum, ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder, Set,
};
use uuid::Uuid;

use super::{dto::HistoryEntry, store::AssetChange};
use crate::{
    error::ApiResult,
    write_transaction::{BATCH_SIZE, WriteTransaction},
};

/// Returns the entries of an asset, newest first.
pub async fn list_history(
    connection: &impl ConnectionTrait,
    asset_id: Uuid,
) -> ApiResult<Vec<HistoryEntry>> {
    let rows = history_entry::Entity::find()
        .filter(history_entry::Column::AssetId.eq(asset_id))
        .order_by_desc(history_entry::Column::CreatedAt)
        .order_by_desc(history_entry::Column::Id)
        .find_also_related(user::Entity)
        .all(connection)
        .await?;
    let entries = rows.into_iter().map(|(entry, user)| HistoryEntry {
        id: entry.id,
        asset_id: entry.asset_id,
        user_id: entry.user_id,
        user_email: user.map(|user| user.email),
        action: entry.action,
        diff: entry.diff.0,
        at: entry.created_at,
    });
    Ok(entries.collect())
}

pub async fn record_history(
    transaction: &WriteTransaction,
    user_id: Uuid,
    changes: &[AssetChange],
) -> ApiResult<()> {
    for batch in changes.chunks(BATCH_SIZE) {
        let rows: Vec<_> = batch
            .iter()
            .filter_map(|change| {
                let (action, diff) = describe_change(change)?;
                Some(history_entry::ActiveModel {
                    id: Set(Uuid::now_v7()),
                    asset_id: Set(change.new.id),
                    user_id: Set(user_id),
                    action: Set(action),
                    diff: Set(diff),
                    created_at: Set(transaction.timestamp()),
                })
            })
            .collect();
        history_entry::Entity::insert_many(rows)
            .exec_without_returning(transaction)
            .await?;
    }
    Ok(())
}

/// Returns `None` for a write that changes nothing.
fn describe_change(change: &AssetChange) -> Option<(HistoryAction, Diff)> {
    let Some(old) = &change.old else {
        // A creation lists only its photos. The first values of other fields are not repeated.
        let without_photos = asset::Model {
            photos: Default::default(),
            ..change.new.clone()
        };
        let diff = compare_assets(&without_photos, &change.new);
        return Some((HistoryAction::Created, Diff(diff)));
    };
    let diff = compare_assets(old, &change.new);
    let action = match (old.deleted_at, change.new.deleted_at) {
        (None, Some(_)) => HistoryAction::Deleted,
        (Some(_), None) => HistoryAction::Restored,
        // A device also names the analysis that a replaced photo outdates, which is no review.
        _ if change.reviewed_analysis_id.is_some() && !change.removes_photo() => {
            HistoryAction::Reviewed
        }
        _ if diff.is_empty() => return None,
        _ if diff
            .keys()
            .all(|key| key == "folderId" || key == "locationId") =>
        {
            HistoryAction::Moved
        }
        _ => HistoryAction::Updated,
    };
    Some((action, Diff(diff)))
}

fn compare_assets(old: &asset::Model, new: &asset::Model) -> BTreeMap<String, FieldChange> {
    let old_values = list_field_values(old);
    let new_values = list_field_values(new);
    old_values
        .keys()
        .chain(new_values.keys())
        .filter(|&key| old_values.get(key) != new_values.get(key))
        .map(|key| {
            let change = FieldChange {
                old: old_values.get(key).cloned(),
                new: new_values.get(key).cloned(),
            };
            (key.clone(), change)
        })
        .collect()
}

/// Returns the fields that are not empty, by their key in a diff.
fn list_field_values(asset: &asset::Model) -> BTreeMap<String, HistoryValue> {
    let texts = [
        ("folderId", asset.folder_id.map(String::from)),
        ("locationId", asset.location_id.map(String::from)),
        ("typeId", Some(asset.type_id.to_string())),
        ("name", Some(asset.name.clone())),
        ("description", Some(asset.description.clone())),
        ("brand", asset.brand.clone()),
        ("model", asset.model.clone()),
        ("serialNumber", asset.serial_number.clone()),
        ("barcode", asset.barcode.clone()),
        ("condition", Some(asset.condition.to_value())),
        ("qrToken", Some(asset.qr_token.clone())),
        ("tag", Some(asset.tag.clone())),
    ];
    let wrap_text = |text| HistoryValue::Field(FieldValue::Text(text));
    let mut values = BTreeMap::from([(
        "isPublic".to_owned(),
        HistoryValue::Boolean(asset.is_public),
    )]);
    for (key, text) in texts {
        if let Some(text) = text.filter(|text| !text.is_empty()) {
            values.insert(key.to_owned(), wrap_text(text));
        }
    }
    for (key, value) in &asset.custom_fields.0 {
        values.insert(
            format!("customFields.{key}"),
            HistoryValue::Field(value.clone()),
        );
    }
    for photo in &asset.photos.0 {
        values.insert(
            format!("photos.{}", photo.slot.as_str()),
            wrap_text(photo.storage_key.to_string()),
        );
    }
    values
}
