//! Starting, finishing and deleting an audit, and storing its expected list.

use platemark_entity::{
    audit,
    audit_chunk::{self, ExpectedAssetGroups, count_assets},
};
use sea_orm::ConnectionTrait;
use uuid::Uuid;

use super::dto::{Audit, AuditChunk, AuditChunkInput, AuditInput};
use crate::{
    access::Access,
    database::build_statement,
    error::{ApiError, ApiResult},
    inventories::{get_active_inventory, get_editable_record},
    problem::ErrorCode,
    records::{check_same_inventory, check_version, delete_record, find_record, get_record},
    write_transaction::WriteTransaction,
};

const STORED_ASSET_COUNT_SQL: &str = "
    SELECT coalesce(sum(jsonb_array_length(asset_group -> 'assetIds')), 0)
    FROM audit_chunks, jsonb_array_elements(asset_groups) AS asset_group
    WHERE audit_id = $1";

pub async fn save_audit(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    input: AuditInput,
) -> ApiResult<audit::Model> {
    access.require_editor()?;
    let stored = find_record::<audit::Entity>(transaction, access, id).await?;
    get_active_inventory(transaction, access, input.inventory_id).await?;
    check_version(id, stored.as_ref(), input.version, Audit::from)?;
    check_same_inventory(stored.as_ref(), input.inventory_id)?;

    let mut audit = stored.unwrap_or_else(|| audit::Model {
        id,
        workspace_id: access.workspace.id,
        inventory_id: input.inventory_id,
        node_path: input.node_path,
        expected_count: input.expected_count,
        started_at: input.started_at.unwrap_or(transaction.timestamp()),
        started_by: access.user_id,
        ..Default::default()
    });
    audit.name = input.name;
    if input.finished_at.is_none() {
        require_unfinished_audit(&audit)?;
    } else if audit.finished_at.is_none() {
        audit.finished_at = input.finished_at;
        audit.finished_by = Some(access.user_id);
    }
    transaction.save_record(audit).await
}

pub async fn delete_unfinished_audit(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    version: i32,
) -> ApiResult<audit::Model> {
    let audit = get_editable_record::<audit::Entity>(transaction, access, id).await?;
    require_unfinished_audit(&audit)?;
    delete_record(transaction, audit, version, Audit::from).await
}

/// A chunk that exists is returned as it is.
pub async fn append_chunk(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    input: AuditChunkInput,
) -> ApiResult<audit_chunk::Model> {
    access.require_editor()?;
    let stored = find_record::<audit_chunk::Entity>(transaction, access, id).await?;
    get_active_inventory(transaction, access, input.inventory_id).await?;
    check_version(id, stored.as_ref(), input.version, AuditChunk::from)?;
    if let Some(stored) = stored {
        return Ok(stored);
    }

    let audit =
        get_inventory_audit(transaction, access, input.inventory_id, input.audit_id).await?;
    check_expected_count(transaction, &audit, &input).await?;
    let chunk = audit_chunk::Model {
        id,
        workspace_id: audit.workspace_id,
        inventory_id: audit.inventory_id,
        audit_id: audit.id,
        asset_groups: ExpectedAssetGroups(input.asset_groups),
        ..Default::default()
    };
    transaction.save_record(chunk).await
}

/// Returns the audit that a request's `auditId` names, even if it is finished or deleted.
pub async fn get_inventory_audit(
    connection: &impl ConnectionTrait,
    access: &Access,
    inventory_id: Uuid,
    audit_id: Uuid,
) -> ApiResult<audit::Model> {
    let audit = get_record::<audit::Entity>(connection, access, audit_id).await?;
    if audit.inventory_id != inventory_id {
        let reason = format!("audit {audit_id} is not in inventory {inventory_id}");
        return Err(ApiError::invalid_field("auditId", reason));
    }
    Ok(audit)
}

fn require_unfinished_audit(audit: &audit::Model) -> ApiResult<()> {
    if let Some(finished_at) = audit.finished_at {
        let detail = format!("audit {} was finished at {finished_at}", audit.id);
        return Err(ApiError::new(ErrorCode::AuditFinished, detail));
    }
    Ok(())
}

/// Keeps the expected list from growing past the size that it had at the start.
async fn check_expected_count(
    connection: &impl ConnectionTrait,
    audit: &audit::Model,
    input: &AuditChunkInput,
) -> ApiResult<()> {
    let statement = build_statement(STORED_ASSET_COUNT_SQL, [audit.id.into()]);
    let row = connection.query_one_raw(statement).await?;
    let stored_count: i64 = row.map_or(Ok(0), |row| row.try_get_by_index(0))?;
    let total_count = stored_count + count_assets(&input.asset_groups) as i64;
    if total_count > i64::from(audit.expected_count) {
        let reason = format!(
            "the audit's chunks would hold {total_count} assets; its expectedCount is {}",
            audit.expected_count
        );
        return Err(ApiError::invalid_field("assetGroups", reason));
    }
    Ok(())
}
