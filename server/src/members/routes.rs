use axum::{extract::State, response::Response};
use platemark_entity::member::{self, MemberStatus};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    dto::{Member, MemberInput},
    invitation::{enqueue_invitation_mail, invite_member},
    remove_member,
    save::save_member,
};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    http::extract::{Json, Path, Query},
    records::{VersionQuery, check_version, get_record},
    state::AppState,
    write_request::WriteRequest,
    write_transaction::WriteTransaction,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(put_member, delete_member))
        .routes(routes!(restore_member))
        .routes(routes!(resend_invitation))
}

/// Invites a member by e-mail, or changes a member's access.
#[utoipa::path(put, path = "/members/{id}", responses((status = OK, body = Member)))]
async fn put_member(
    State(state): State<AppState>,
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Json(input): Json<MemberInput>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let base_url = &state.settings.public_base_url;
    let member = save_member(&mut transaction, &access, id, input, base_url).await?;
    request.commit(transaction, Member::from(member)).await
}

/// Revokes and deletes a membership or an invitation.
#[utoipa::path(
    delete,
    path = "/members/{id}",
    params(VersionQuery),
    responses((status = OK, body = Member))
)]
async fn delete_member(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Query(query): Query<VersionQuery>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let mut member = get_member_as_owner(&transaction, &access, id).await?;
    if member.deleted_at.is_none() {
        check_version(id, Some(&member), query.version, Member::from)?;
        member = remove_member(&mut transaction, member).await?;
    }
    request.commit(transaction, Member::from(member)).await
}

/// Invites a deleted member again, with the access that they had.
#[utoipa::path(post, path = "/members/{id}/restore", responses((status = OK, body = Member)))]
async fn restore_member(
    State(state): State<AppState>,
    request: WriteRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let mut member = get_member_as_owner(&transaction, &access, id).await?;
    if member.email.is_empty() {
        return Err(ApiError::invalid_field(
            "email",
            "was erased with the account",
        ));
    }
    if member.deleted_at.is_some() {
        let base_url = &state.settings.public_base_url;
        member = invite_member(&mut transaction, &access, member, base_url).await?;
    }
    request.commit(transaction, Member::from(member)).await
}

/// Sends the e-mail of an open invitation again.
#[utoipa::path(post, path = "/members/{id}/resend", responses((status = OK, body = Member)))]
async fn resend_invitation(
    State(state): State<AppState>,
    request: WriteRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let (transaction, access) = request.begin().await?;
    let member = get_member_as_owner(&transaction, &access, id).await?;
    if member.status != MemberStatus::Invited {
        return Err(ApiError::invalid_field("status", "must be invited"));
    }
    let base_url = &state.settings.public_base_url;
    enqueue_invitation_mail(&transaction, &access, &member, base_url).await?;
    request.commit(transaction, Member::from(member)).await
}

async fn get_member_as_owner(
    transaction: &WriteTransaction,
    access: &Access,
    id: Uuid,
) -> ApiResult<member::Model> {
    access.require_owner()?;
    get_record::<member::Entity>(transaction, access, id).await
}
