use axum::response::Response;
use platemark_entity::workspace;
use sea_orm::{NotSet, Set};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::dto::{Workspace, WorkspaceInput};
use crate::{
    error::ApiResult, http::extract::Json, inventories::count_active_inventories, state::AppState,
    write_request::WriteRequest,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(put_workspace))
}

/// Renames the token's workspace or sets its currency.
#[utoipa::path(put, path = "/workspace", responses((status = OK, body = Workspace)))]
async fn put_workspace(
    request: WriteRequest,
    Json(input): Json<WorkspaceInput>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    access.require_owner()?;
    let changes = workspace::ActiveModel {
        name: input
            .name
            .map_or(NotSet, |name| Set(name.trim().to_owned())),
        currency: input.currency.map_or(NotSet, Set),
        ..Default::default()
    };
    transaction.update_workspace(changes).await?;
    let inventory_count = count_active_inventories(&transaction, access.workspace.id).await?;
    let workspace = Workspace::new(transaction.workspace().clone(), inventory_count);
    request.commit(transaction, workspace).await
}
