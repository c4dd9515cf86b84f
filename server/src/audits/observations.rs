//! Appending observations, and naming their observers.

use std::collections::{HashMap, HashSet};

use platemark_entity::{
    asset,
    audit_observation::{self, ObservationKind},
    user,
};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use uuid::Uuid;

use super::{
    dto::{AuditObservation, AuditObservationInput},
    save::get_inventory_audit,
};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    inventories::get_active_inventory,
    records::{check_version, find_record, get_record},
    write_transaction::WriteTransaction,
};

/// A finished or deleted audit still accepts observations, because a device that was offline could
/// not know. An observation that exists is returned as it is.
pub async fn append_observation(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    input: AuditObservationInput,
) -> ApiResult<audit_observation::Model> {
    access.require_editor()?;
    let stored = find_record::<audit_observation::Entity>(transaction, access, id).await?;
    get_active_inventory(transaction, access, input.inventory_id).await?;
    check_version(id, stored.as_ref(), input.version, AuditObservation::from)?;
    if let Some(stored) = stored {
        return Ok(stored);
    }

    let audit =
        get_inventory_audit(transaction, access, input.inventory_id, input.audit_id).await?;
    check_subject(transaction, access, &input).await?;
    check_undone_observation(transaction, access, &input).await?;
    let observation = audit_observation::Model {
        id,
        workspace_id: audit.workspace_id,
        inventory_id: audit.inventory_id,
        audit_id: audit.id,
        kind: input.kind,
        asset_id: input.asset_id,
        code: input.code,
        node_path: input.node_path,
        undone_observation_id: input.undone_observation_id,
        observed_at: input.observed_at.unwrap_or(transaction.timestamp()),
        observed_by: access.user_id,
        is_late: audit.finished_at.is_some(),
        ..Default::default()
    };
    transaction.save_record(observation).await
}

async fn check_subject(
    connection: &impl ConnectionTrait,
    access: &Access,
    input: &AuditObservationInput,
) -> ApiResult<()> {
    if input.asset_id.is_some() == input.code.is_some() {
        let reason = "exactly one of assetId and code is required";
        return Err(ApiError::invalid_field("assetId", reason));
    }
    let Some(asset_id) = input.asset_id else {
        return Ok(());
    };
    let asset = get_record::<asset::Entity>(connection, access, asset_id).await?;
    if asset.inventory_id != input.inventory_id {
        let reason = format!(
            "asset {asset_id} is not in inventory {}",
            input.inventory_id
        );
        return Err(ApiError::invalid_field("assetId", reason));
    }
    Ok(())
}

async fn check_undone_observation(
    connection: &impl ConnectionTrait,
    access: &Access,
    input: &AuditObservationInput,
) -> ApiResult<()> {
    const FIELD: &str = "undoneObservationId";
    if input.undone_observation_id.is_some() != (input.kind == ObservationKind::Undo) {
        return Err(ApiError::invalid_field(
            FIELD,
            "must be set exactly when kind is undo",
        ));
    }
    let Some(id) = input.undone_observation_id else {
        return Ok(());
    };
    let undone = get_record::<audit_observation::Entity>(connection, access, id).await?;
    if undone.kind == ObservationKind::Undo {
        return Err(ApiError::invalid_field(
            FIELD,
            format!("observation {id} is an undo"),
        ));
    }
    if (undone.audit_id, undone.asset_id, &undone.code)
        != (input.audit_id, input.asset_id, &input.code)
    {
        let reason = format!("observation {id} has another auditId, assetId or code");
        return Err(ApiError::invalid_field(FIELD, reason));
    }
    Ok(())
}

/// Addresses are not stored with observations, so that deleting an account removes its address.
pub async fn add_observer_emails(
    connection: &impl ConnectionTrait,
    observations: &mut [AuditObservation],
) -> ApiResult<()> {
    let user_ids = observations
        .iter()
        .map(|observation| observation.observed_by)
        .collect();
    let emails = find_user_emails(connection, user_ids).await?;
    for observation in observations {
        observation.observer_email = emails.get(&observation.observed_by).cloned();
    }
    Ok(())
}

/// Returns the addresses of the users that still exist, by user id.
pub async fn find_user_emails(
    connection: &impl ConnectionTrait,
    user_ids: HashSet<Uuid>,
) -> ApiResult<HashMap<Uuid, String>> {
    if user_ids.is_empty() {
        return Ok(HashMap::new());
    }
    let select = user::Entity::find().filter(user::Column::Id.is_in(user_ids));
    let users = select.all(connection).await?;
    Ok(users
        .into_iter()
        .map(|user| (user.id, user.email))
        .collect())
}
