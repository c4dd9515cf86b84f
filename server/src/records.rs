//! Reading, version checks, deletion and restoring, for any synced record.

use std::collections::HashMap;

use platemark_entity::SyncedRecord;
use sea_orm::{
    ConnectionTrait, EntityTrait, ExprTrait, QueryFilter,
    sea_query::{Expr, extension::postgres::PgFunc},
};
use serde::{Deserialize, Serialize};
use utoipa::IntoParams;
use uuid::Uuid;

use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    write_transaction::WriteTransaction,
};

#[derive(Deserialize, IntoParams)]
pub struct VersionQuery {
    /// The version that the client last saw.
    pub version: i32,
}

/// Returns `None` when no record has `id`, so that the caller can create it. A record that
/// `access` may not view answers 404. Deleted records are included.
pub async fn find_record<E: EntityTrait<Model: SyncedRecord>>(
    connection: &impl ConnectionTrait,
    access: &Access,
    id: Uuid,
) -> ApiResult<Option<E::Model>> {
    match E::find()
        .filter(Expr::col("id").eq(id))
        .one(connection)
        .await?
    {
        Some(record) if !access.can_view_record(&record) => {
            Err(ApiError::not_found(E::Model::NAME, id))
        }
        record => Ok(record),
    }
}

/// `find_record` for a record that must exist.
pub async fn get_record<E: EntityTrait<Model: SyncedRecord>>(
    connection: &impl ConnectionTrait,
    access: &Access,
    id: Uuid,
) -> ApiResult<E::Model> {
    find_record::<E>(connection, access, id)
        .await?
        .ok_or_else(|| ApiError::not_found(E::Model::NAME, id))
}

/// Returns the records among `ids` that `access` may view, deleted ones included.
pub async fn find_records<E: EntityTrait<Model: SyncedRecord>>(
    connection: &impl ConnectionTrait,
    access: &Access,
    mut ids: Vec<Uuid>,
) -> ApiResult<HashMap<Uuid, E::Model>> {
    ids.sort_unstable();
    ids.dedup();
    // PostgreSQL reuses the plan of `= $1`, but plans `= ANY($1)` for each call.
    let id_condition = match ids[..] {
        [] => return Ok(HashMap::new()),
        [id] => Expr::col("id").eq(id),
        _ => Expr::col("id").eq(PgFunc::any(ids)),
    };
    let records = E::find().filter(id_condition).all(connection).await?;
    Ok(records
        .into_iter()
        .filter(|record| access.can_view_record(record))
        .map(|record| (record.id(), record))
        .collect())
}

/// Checks the `version` of a PUT. A stale version or a deleted record answers 409 with the stored
/// record, which `to_dto` converts.
pub fn check_version<R: SyncedRecord, Dto: Serialize>(
    id: Uuid,
    stored: Option<&R>,
    version: i32,
    to_dto: fn(R) -> Dto,
) -> ApiResult<()> {
    let name = R::NAME;
    let (stored, detail) = match stored {
        None if version == 0 => return Ok(()),
        None => return Err(ApiError::not_found(name, id)),
        Some(stored) if stored.is_deleted() => (stored, format!("{name} {id} is deleted")),
        Some(stored) if stored.version() == version => return Ok(()),
        Some(stored) => (
            stored,
            format!(
                "{name} {id} has version {}, not {version}",
                stored.version()
            ),
        ),
    };
    Err(ApiError::conflict(
        ErrorCode::VersionConflict,
        detail,
        to_dto(stored.clone()),
    ))
}

pub fn check_same_inventory<R: SyncedRecord>(
    stored: Option<&R>,
    inventory_id: Uuid,
) -> ApiResult<()> {
    if stored.is_some_and(|record| record.inventory_id() != Some(inventory_id)) {
        let reason = format!("the {} cannot move to another inventory", R::NAME);
        return Err(ApiError::invalid_field("inventoryId", reason));
    }
    Ok(())
}

/// A reference to a deleted parent becomes `None`, so that an offline capture still uploads.
pub fn resolve_parent_id<R: SyncedRecord>(
    parents: &HashMap<Uuid, R>,
    parent_id: Option<Uuid>,
    inventory_id: Uuid,
    field: &str,
) -> ApiResult<Option<Uuid>> {
    let Some(parent_id) = parent_id else {
        return Ok(None);
    };
    match parents.get(&parent_id) {
        Some(parent) if parent.inventory_id() == Some(inventory_id) => {
            Ok((!parent.is_deleted()).then_some(parent_id))
        }
        _ => Err(ApiError::invalid_field(
            field,
            format!("{} {parent_id} is not in inventory {inventory_id}", R::NAME),
        )),
    }
}

/// Sets `deleted_at` after the version check. A record that is already deleted is returned as it is.
pub async fn delete_record<R: SyncedRecord, Dto: Serialize>(
    transaction: &mut WriteTransaction,
    mut record: R,
    version: i32,
    to_dto: fn(R) -> Dto,
) -> ApiResult<R> {
    if record.is_deleted() {
        return Ok(record);
    }
    check_version(record.id(), Some(&record), version, to_dto)?;
    record.set_deleted_at(Some(transaction.timestamp()));
    transaction.save_record(record).await
}

/// Clears `deleted_at`. A record that is not deleted is returned as it is.
pub async fn restore_record<R: SyncedRecord>(
    transaction: &mut WriteTransaction,
    mut record: R,
) -> ApiResult<R> {
    if !record.is_deleted() {
        return Ok(record);
    }
    record.set_deleted_at(None);
    transaction.save_record(record).await
}
