//! Stores a report from the public form.

use platemark_entity::{
    asset,
    incident::{self, IncidentSource},
    upload::UploadSlot,
};
use sea_orm::{ConnectionTrait, EntityTrait};
use serde_json::json;
use uuid::Uuid;

use super::{form::ReportForm, label_target::LabeledAsset};
use crate::{
    error::{ApiError, ApiResult},
    incidents::store_new_incident,
    media::uploads::{UploadTarget, store_upload},
    rate_limit::RateLimit,
    state::AppState,
};

pub const REPORT_RATE_LIMIT: RateLimit = RateLimit {
    name: "public reports",
    max_request_count: 5,
    window_minutes: 60,
};

enum StoreOutcome {
    Created,
    Duplicate,
}

/// Expects a valid `form`, and returns the id of its incident.
pub async fn submit_report(
    state: &AppState,
    token: &str,
    asset: &LabeledAsset,
    form: &ReportForm,
) -> ApiResult<Uuid> {
    let database = &state.database;
    let id = derive_incident_id(asset, form);
    if has_incident(database, id).await? {
        return Ok(id);
    }
    // Counted before the photo is stored, so that the limit also bounds the storage used.
    REPORT_RATE_LIMIT.count_request(database, token).await?;
    let outcome = store_report(state, asset, id, form).await;
    if !matches!(outcome, Ok(StoreOutcome::Created)) {
        REPORT_RATE_LIMIT.refund_request(database, token).await?;
    }
    outcome.map(|_| id)
}

/// A reload or a second tap repeats the id. A form that was edited and sent again gets a new one.
fn derive_incident_id(asset: &LabeledAsset, form: &ReportForm) -> Uuid {
    let values = json!([
        form.form_id.unwrap_or_else(Uuid::new_v4),
        form.priority,
        form.description,
        form.reporter_contact,
        form.photo.as_ref().map(|photo| photo.len()),
    ]);
    Uuid::new_v5(&asset.id, values.to_string().as_bytes())
}

async fn store_report(
    state: &AppState,
    asset: &LabeledAsset,
    id: Uuid,
    form: &ReportForm,
) -> ApiResult<StoreOutcome> {
    let photo_key = store_photo(state, asset, form).await?;
    let mut transaction = state.begin_write(asset.workspace_id).await?;
    if has_incident(&transaction, id).await? {
        return Ok(StoreOutcome::Duplicate);
    }
    let asset = asset::Entity::find_by_id(asset.id)
        .one(&transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("asset", asset.id))?;
    let incident = incident::Model {
        id,
        priority: form.priority.unwrap_or_default(),
        description: form.description.clone(),
        photo_key,
        reporter_contact: form.reporter_contact.clone(),
        source: IncidentSource::Public,
        created_at: transaction.timestamp(),
        ..Default::default()
    };
    store_new_incident(&mut transaction, &state.settings, &asset, incident).await?;
    transaction.commit().await?;
    Ok(StoreOutcome::Created)
}

async fn store_photo(
    state: &AppState,
    asset: &LabeledAsset,
    form: &ReportForm,
) -> ApiResult<Option<Uuid>> {
    let Some(file) = form.photo.clone() else {
        return Ok(None);
    };
    let target = UploadTarget {
        workspace_id: asset.workspace_id,
        asset_id: asset.id,
        slot: UploadSlot::Incident,
        uploaded_by: None,
    };
    Ok(Some(store_upload(state, target, file).await?.storage_key))
}

async fn has_incident(connection: &impl ConnectionTrait, id: Uuid) -> ApiResult<bool> {
    let incident = incident::Entity::find_by_id(id).one(connection).await?;
    Ok(incident.is_some())
}
