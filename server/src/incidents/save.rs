use platemark_entity::{asset, incident, upload::UploadSlot};
use uuid::Uuid;

use super::{
    dto::{Incident, IncidentInput},
    mail::enqueue_incident_mail,
};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    inventories::get_editable_record,
    media::uploads::{Uploads, claim_uploads},
    records::{check_version, find_record},
    settings::Settings,
    write_transaction::WriteTransaction,
};

/// A deleted asset still takes an incident, so that a report made offline is not lost.
pub async fn save_incident(
    transaction: &mut WriteTransaction,
    settings: &Settings,
    access: &Access,
    id: Uuid,
    input: IncidentInput,
) -> ApiResult<incident::Model> {
    let asset = get_editable_record::<asset::Entity>(transaction, access, input.asset_id).await?;
    let stored = find_record::<incident::Entity>(transaction, access, id).await?;
    check_version(id, stored.as_ref(), input.version, Incident::from)?;
    let Some(stored) = stored else {
        let now = transaction.timestamp();
        let base = incident::Model {
            id,
            created_at: input.created_at.unwrap_or(now).min(now),
            ..Default::default()
        };
        return store_new_incident(transaction, settings, &asset, apply_input(base, input)).await;
    };
    if stored.asset_id != asset.id {
        let reason = "the incident cannot move to another asset";
        return Err(ApiError::invalid_field("assetId", reason));
    }
    store_incident(transaction, apply_input(stored, input)).await
}

/// Stores `incident` as one of `asset`, and queues the e-mails if it is urgent.
pub async fn store_new_incident(
    transaction: &mut WriteTransaction,
    settings: &Settings,
    asset: &asset::Model,
    incident: incident::Model,
) -> ApiResult<incident::Model> {
    let incident = incident::Model {
        workspace_id: asset.workspace_id,
        inventory_id: asset.inventory_id,
        asset_id: asset.id,
        ..incident
    };
    let incident = store_incident(transaction, incident).await?;
    if incident.is_urgent() {
        enqueue_incident_mail(transaction, settings, asset, &incident).await?;
    }
    Ok(incident)
}

async fn store_incident(
    transaction: &mut WriteTransaction,
    incident: incident::Model,
) -> ApiResult<incident::Model> {
    if let Some(key) = incident.photo_key {
        let uploads = Uploads::load(transaction, incident.workspace_id, vec![key]).await?;
        uploads.get_attachable(key, incident.asset_id, UploadSlot::Incident, "photoKey")?;
        claim_uploads(transaction, vec![key]).await?;
    }
    transaction.save_record(incident).await
}

fn apply_input(base: incident::Model, input: IncidentInput) -> incident::Model {
    incident::Model {
        priority: input.priority,
        description: input.description,
        photo_key: input.photo_key,
        reporter_contact: input.reporter_contact,
        status: input.status,
        note: input.note,
        ..base
    }
}
