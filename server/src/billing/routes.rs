use axum::{extract::State, response::Response};
use platemark_entity::purchase::Store;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    catalog::{list_credit_packs, list_plan_offers},
    credit_history::load_credit_history,
    dto::{
        AppStoreNotification, BillingCatalog, CreditHistoryPage, CreditHistoryQuery, PurchaseInput,
        PurchaseResult,
    },
    purchases::apply_purchase,
    renewals::apply_store_update,
    verification::{get_verifier, verify_receipt},
};
use crate::{
    access::Access,
    error::ApiResult,
    http::extract::{Json, Query},
    rate_limit::RateLimit,
    state::AppState,
    write_request::WriteRequest,
};

/// All workspaces share the operator's Google Play quota.
const RECEIPT_RATE_LIMIT: RateLimit = RateLimit {
    name: "receipts",
    max_request_count: 120,
    window_minutes: 60,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_billing_catalog))
        .routes(routes!(redeem_purchase))
        .routes(routes!(receive_app_store_notification))
        .routes(routes!(get_credit_history))
}

/// Returns the plans, the credit packs and the operator's contact.
#[utoipa::path(get, path = "/billing", responses((status = OK, body = BillingCatalog)))]
async fn get_billing_catalog(
    State(state): State<AppState>,
    _access: Access,
) -> Json<BillingCatalog> {
    Json(BillingCatalog {
        contact: state.settings.billing_contact.clone(),
        plans: list_plan_offers(),
        credit_packs: list_credit_packs(),
    })
}

/// Verifies a store receipt and grants its product. Sending it again grants nothing more.
#[utoipa::path(post, path = "/billing/purchases", responses((status = OK, body = PurchaseResult)))]
async fn redeem_purchase(
    State(state): State<AppState>,
    access: Access,
    request: WriteRequest,
    Json(input): Json<PurchaseInput>,
) -> ApiResult<Response> {
    access.require_owner()?;
    RECEIPT_RATE_LIMIT
        .count_request(&state.database, &access.workspace.id.to_string())
        .await?;
    let purchase = verify_receipt(&state, input.store, &input.product_id, &input.receipt).await?;
    let (mut transaction, access) = request.begin().await?;
    access.require_owner()?;
    let status = apply_purchase(&mut transaction, input.store, &purchase).await?;
    request.commit(transaction, PurchaseResult { status }).await
}

/// Receives App Store Server Notifications, version 2. Apple's signature authenticates them.
#[utoipa::path(post, path = "/billing/app-store-notifications", security(()), responses((status = OK)))]
async fn receive_app_store_notification(
    State(state): State<AppState>,
    Json(notification): Json<AppStoreNotification>,
) -> ApiResult<()> {
    let verifier = get_verifier(&state, Store::AppStore)?;
    match verifier.verify_notification(&notification.signed_payload)? {
        Some(purchase) => apply_store_update(&state, Store::AppStore, &purchase).await,
        None => Ok(()),
    }
}

/// Returns the grants and charges of credits. For owners, because it names assets of every inventory.
#[utoipa::path(
    get,
    path = "/credits/history",
    params(CreditHistoryQuery),
    responses((status = OK, body = CreditHistoryPage))
)]
async fn get_credit_history(
    State(state): State<AppState>,
    access: Access,
    Query(query): Query<CreditHistoryQuery>,
) -> ApiResult<Json<CreditHistoryPage>> {
    access.require_owner()?;
    let page = load_credit_history(&state.database, access.workspace.id, query.cursor).await?;
    Ok(Json(page))
}
