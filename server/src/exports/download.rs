use axum::{
    http::header,
    response::{IntoResponse, Response},
};
use chrono::Utc;
use platemark_entity::export_job;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use uuid::Uuid;

use super::{file_name::format_content_disposition, storage::get_export_path};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    media::MediaStore,
    problem::ErrorCode,
};

/// Only its requester can read an export, and only while they may view its inventory.
pub async fn get_own_export(
    connection: &impl ConnectionTrait,
    access: &Access,
    id: Uuid,
) -> ApiResult<export_job::Model> {
    let export = export_job::Entity::find_by_id(id)
        .filter(export_job::Column::WorkspaceId.eq(access.workspace.id))
        .filter(export_job::Column::RequestedBy.eq(access.user_id))
        .filter(access.build_inventory_condition(export_job::Column::InventoryId))
        .one(connection)
        .await?
        .ok_or_else(|| ApiError::not_found("export", id))?;
    if export.expires_at <= Utc::now() {
        let detail = format!("export {id} expired at {}", export.expires_at);
        return Err(ApiError::new(ErrorCode::ExportExpired, detail));
    }
    Ok(export)
}

pub async fn stream_export_file(
    media: &MediaStore,
    export: export_job::Model,
) -> ApiResult<Response> {
    let (Some(file_name), Some(content_type)) = (&export.file_name, &export.content_type) else {
        let detail = format!("the status of export {} is not ready", export.id);
        return Err(ApiError::new(ErrorCode::ExportNotReady, detail));
    };
    let headers = [
        (header::CONTENT_TYPE, content_type.clone()),
        (
            header::CONTENT_DISPOSITION,
            format_content_disposition(file_name),
        ),
    ];
    let file = media.stream_object(&get_export_path(&export)).await?;
    Ok((headers, file).into_response())
}
