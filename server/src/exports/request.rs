use chrono::{TimeDelta, Utc};
use platemark_entity::export_job;
use sea_orm::ActiveModelTrait;
use uuid::Uuid;

use super::{WriteExportJob, dto::ExportInput};
use crate::{
    access::Access, error::ApiResult, jobs::enqueue_job, rate_limit::RateLimit,
    write_transaction::WriteTransaction,
};

const RETENTION_PERIOD: TimeDelta = TimeDelta::days(7);

/// Counted for each user.
const RATE_LIMIT: RateLimit = RateLimit {
    name: "exports",
    max_request_count: 200,
    window_minutes: 60,
};

pub fn build_export(access: &Access, input: ExportInput) -> export_job::Model {
    let created_at = Utc::now();
    export_job::Model {
        id: Uuid::now_v7(),
        workspace_id: access.workspace.id,
        inventory_id: input.inventory_id,
        folder_id: input.folder_id,
        audit_id: input.audit_id,
        requested_by: access.user_id,
        format: input.format,
        include_photos: input.include_photos,
        utc_offset_minutes: input.utc_offset_minutes,
        created_at,
        expires_at: created_at + RETENTION_PERIOD,
        ..Default::default()
    }
}

pub async fn enqueue_export(
    transaction: &WriteTransaction,
    export: export_job::Model,
) -> ApiResult<export_job::Model> {
    RATE_LIMIT
        .count_request(transaction, &export.requested_by.to_string())
        .await?;
    let job = WriteExportJob {
        export_id: export.id,
    };
    enqueue_job(transaction, export.workspace_id, &job).await?;
    Ok(export_job::ActiveModel::from(export)
        .insert(transaction)
        .await?)
}
