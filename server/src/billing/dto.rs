use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::{credit_transaction::CreditReason, purchase::Store, workspace::Plan};
use sea_orm::FromQueryResult;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

const MAX_RECEIPT_LENGTH: usize = 20_000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillingCatalog {
    /// The operator's e-mail address or https URL.
    #[schema(required)]
    pub contact: Option<String>,
    /// In ascending order.
    pub plans: Vec<PlanOffer>,
    pub credit_packs: Vec<CreditPack>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanOffer {
    pub plan: Plan,
    pub inventory_limit: u64,
    pub allows_members: bool,
    /// Null for the free plan.
    #[schema(required)]
    pub product_id: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreditPack {
    pub product_id: String,
    pub credit_count: i32,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct PurchaseInput {
    pub store: Store,
    pub product_id: String,
    /// An App Store signed transaction, or a Google Play purchase token.
    #[garde(length(min = 1, max = MAX_RECEIPT_LENGTH))]
    pub receipt: String,
}

#[derive(Serialize, ToSchema)]
pub struct PurchaseResult {
    pub status: PurchaseStatus,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PurchaseStatus {
    Granted,
    AlreadyGranted,
    /// The store awaits the payment. Send the receipt again later.
    Pending,
    /// The subscription has ended, or the purchase was refunded.
    Expired,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct AppStoreNotification {
    pub signed_payload: String,
}

#[derive(Deserialize, IntoParams)]
pub struct CreditHistoryQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreditHistoryPage {
    /// Newest first.
    pub items: Vec<CreditTransaction>,
    #[schema(required)]
    pub next_cursor: Option<Uuid>,
}

#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreditTransaction {
    pub id: Uuid,
    pub reason: CreditReason,
    /// Negative for a charge.
    pub amount: i32,
    pub balance_after: i32,
    /// The name, or else the tag, of the analysed asset.
    #[schema(required)]
    pub asset_name: Option<String>,
    pub created_at: DateTime<Utc>,
}
