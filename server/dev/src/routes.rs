//! The routes that only the development server has.

use std::sync::Arc;

use axum::{
    Router,
    extract::State,
    routing::{get, post},
};
use chrono::{DateTime, Utc};
use platemark_entity::workspace::Plan;
use platemark_server::{
    access::SignedInUser,
    billing, build_router,
    credits::{CreditCause, change_credit_balance},
    error::ApiResult,
    http::extract::{Json, Query},
    inventories::count_active_inventories,
    mail::Mail,
    state::AppState,
    workspaces::dto::Workspace,
};
use serde::Deserialize;
use tower_http::cors::CorsLayer;

use crate::RecordingMailer;

/// Adds `/dev/*` to the production routes, and CORS for the app's browser preview.
pub fn build_dev_router(state: AppState, mailer: Arc<RecordingMailer>) -> Router {
    build_router(state.clone())
        .route("/dev/mail", get(list_mail).with_state(mailer))
        .route("/dev/plan", post(set_plan).with_state(state))
        .layer(
            CorsLayer::very_permissive().expose_headers([axum::http::header::CONTENT_DISPOSITION]),
        )
}

#[derive(Deserialize)]
struct MailQuery {
    to: String,
}

async fn list_mail(
    State(mailer): State<Arc<RecordingMailer>>,
    Query(query): Query<MailQuery>,
) -> Json<Vec<Mail>> {
    Json(mailer.list_mail(&query.to).await)
}

#[derive(Deserialize, garde::Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
struct PlanInput {
    plan: Option<Plan>,
    plan_expires_at: Option<DateTime<Utc>>,
    #[garde(range(min = 0))]
    credits: Option<i32>,
}

/// Sets the plan or the balance of the caller's workspace, or both.
async fn set_plan(
    State(state): State<AppState>,
    caller: SignedInUser,
    Json(input): Json<PlanInput>,
) -> ApiResult<Json<Workspace>> {
    let mut transaction = state.begin_write(caller.claims.workspace_id).await?;
    if let Some(plan) = input.plan {
        billing::set_plan(&mut transaction, plan, input.plan_expires_at).await?;
    }
    let balance = transaction.workspace().credits;
    if let Some(credits) = input.credits.filter(|&credits| credits != balance) {
        change_credit_balance(&mut transaction, credits - balance, CreditCause::Operator).await?;
    }
    let workspace = transaction.workspace().clone();
    let active_inventory_count = count_active_inventories(&transaction, workspace.id).await?;
    transaction.commit().await?;
    Ok(Json(Workspace::new(workspace, active_inventory_count)))
}
