use axum::{
    extract::State,
    http::header,
    response::{IntoResponse, Response},
};
use platemark_entity::{asset, upload};
use sea_orm::{ColumnTrait, QueryFilter};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::dto::{MAX_PHOTO_MEGABYTES, PhotoForm, PhotoQuery, UploadedPhoto};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    http::{
        extract::{Json, Path, Query},
        multipart::MultipartForm,
        openapi::BinaryFile,
    },
    media::{
        PhotoSize, get_photo_path,
        uploads::{UploadTarget, select_unexpired_uploads, store_upload},
    },
    records::find_record,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_photo))
        .routes(routes!(get_photo))
}

/// Stores a photo. It expires after 30 days unless a record's `PUT` attaches it.
#[utoipa::path(
    post,
    path = "/photos",
    request_body(content = PhotoForm, content_type = "multipart/form-data"),
    responses((status = OK, body = UploadedPhoto))
)]
async fn upload_photo(
    State(state): State<AppState>,
    access: Access,
    form: MultipartForm<MAX_PHOTO_MEGABYTES>,
) -> ApiResult<Json<UploadedPhoto>> {
    access.require_editor()?;
    let PhotoForm {
        asset_id,
        slot,
        file,
    } = PhotoForm::parse(&form)?;
    // Answers 404 if the asset exists and the caller may not view it.
    find_record::<asset::Entity>(&state.database, &access, asset_id).await?;
    let target = UploadTarget {
        workspace_id: access.workspace.id,
        asset_id,
        slot,
        uploaded_by: Some(access.user_id),
    };
    Ok(Json(store_upload(&state, target, file).await?.into()))
}

/// Returns a photo to those who may view its asset.
#[utoipa::path(
    get,
    path = "/photos/{storageKey}",
    params(("storageKey" = Uuid, Path), PhotoQuery),
    responses((status = OK, content_type = "image/jpeg", body = BinaryFile))
)]
async fn get_photo(
    State(state): State<AppState>,
    access: Access,
    Path(storage_key): Path<Uuid>,
    Query(query): Query<PhotoQuery>,
) -> ApiResult<Response> {
    let upload = find_viewable_upload(&state, &access, storage_key)
        .await?
        .filter(|upload| PhotoSize::list_for_slot(upload.slot).contains(&query.size))
        .ok_or_else(|| ApiError::not_found("photo", storage_key))?;
    let path = get_photo_path(upload.workspace_id, storage_key, query.size);
    let headers = [
        (header::CONTENT_TYPE, "image/jpeg"),
        (
            header::CACHE_CONTROL,
            "private, max-age=31536000, immutable",
        ),
        // Keeps a browser from serving its copy after the user has signed out.
        (header::VARY, "Authorization, Cookie"),
    ];
    Ok((headers, state.media.stream_object(&path).await?).into_response())
}

/// Until its asset exists, only the uploader may view a photo.
async fn find_viewable_upload(
    state: &AppState,
    access: &Access,
    storage_key: Uuid,
) -> ApiResult<Option<upload::Model>> {
    let select = select_unexpired_uploads(access.workspace.id)
        .filter(upload::Column::StorageKey.eq(storage_key));
    let Some(upload) = select.one(&state.database).await? else {
        return Ok(None);
    };
    let asset = find_record::<asset::Entity>(&state.database, access, upload.asset_id).await?;
    Ok((asset.is_some() || upload.uploaded_by == Some(access.user_id)).then_some(upload))
}
