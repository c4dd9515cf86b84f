use std::sync::{Arc, Mutex};

use async_trait::async_trait;
use chrono::{TimeDelta, Utc};
use platemark_dev::parse_fake_receipt;
use platemark_entity::purchase::Store;
use platemark_receipts::{Purchase, Receipt, ReceiptError, ReceiptVerifier};

use super::*;

/// `remaining_day_count` is negative for a subscription that has ended.
fn build_subscription(plan: &str, remaining_day_count: i64) -> Value {
    let expiry_date = (Utc::now() + TimeDelta::days(remaining_day_count)).date_naive();
    let fields = json!({ "expiresAt": format!("{expiry_date}T00:00:00Z") });
    merge_json(&build_receipt(&format!("plan_{plan}_monthly")), fields)
}

async fn notify_renewal(server: &TestServer, receipt: &Value, plan: &str) {
    let fields = json!({ "originalTransactionId": receipt["transactionId"] });
    let renewal = merge_json(&build_subscription(plan, 30), fields);
    let response = post_notification(&server.anonymous, &renewal).await;
    assert_eq!(response.status, StatusCode::OK);
}

async fn move_expiry_to_the_past(server: &TestServer) {
    let sql = "UPDATE purchases SET expires_at = now() - interval '2 days',
                   verified_at = now() - interval '2 days';
               UPDATE workspaces SET plan_expires_at = now() - interval '2 days'";
    server.execute_sql(sql).await;
}

#[tokio::test]
async fn subscription_sets_the_plan() {
    let server = TestServer::start().await;

    post_receipt(&server.owner, &build_subscription("pro", 30)).await;

    let workspace = &server.owner.pull_changes().await["workspace"];
    assert_eq!(workspace["plan"], "pro");
    assert_eq!(workspace["inventoryLimit"], 25);
    assert!(workspace["planExpiresAt"].is_string());
}

#[tokio::test]
async fn replayed_subscription_changes_nothing() {
    let server = TestServer::start().await;
    let receipt = build_subscription("pro", 30);
    post_receipt(&server.owner, &receipt).await;
    let expected = server.owner.pull_changes().await["workspace"].take();

    let response = post_receipt(&server.owner, &receipt).await;

    assert_eq!(response.expect_json()["status"], "already_granted");
    assert_eq!(server.owner.pull_changes().await["workspace"], expected);
}

#[tokio::test]
async fn expired_receipt_grants_nothing() {
    let server = TestServer::start().await;

    let response = post_receipt(&server.owner, &build_subscription("pro", -1)).await;

    assert_eq!(response.expect_json()["status"], "expired");
    assert_eq!(get_plan(&server.owner).await, "free");
}

#[tokio::test]
async fn expiry_returns_to_the_free_plan_and_deletes_nothing() {
    let server = TestServer::start().await;
    post_receipt(&server.owner, &build_subscription("pro", 30)).await;
    for _ in 0..3 {
        server.owner.create_inventory().await;
    }

    move_expiry_to_the_past(&server).await;

    let workspace = &server.owner.pull_changes().await["workspace"];
    assert_eq!(workspace["plan"], "free");
    assert_eq!(workspace["activeInventoryCount"], 3);
}

#[tokio::test]
async fn higher_of_two_subscriptions_applies() {
    let server = TestServer::start().await;
    post_receipt(&server.owner, &build_subscription("business", 10)).await;

    post_receipt(&server.owner, &build_subscription("pro", 30)).await;

    assert_eq!(get_plan(&server.owner).await, "business");
}

#[tokio::test]
async fn lower_subscription_applies_once_the_paid_period_of_the_higher_ends() {
    let server = TestServer::start().await;
    let fields = json!({ "expiresAt": Utc::now() - TimeDelta::minutes(1) });
    let ended_receipt = merge_json(&build_receipt("plan_business_monthly"), fields);
    post_receipt(&server.owner, &ended_receipt).await;
    notify_renewal(&server, &ended_receipt, "pro").await;

    server.run_cleanups().await;

    assert_eq!(get_plan(&server.owner).await, "pro");
}

#[tokio::test]
async fn lower_subscription_waits_for_the_paid_period_of_the_higher() {
    let server = TestServer::start().await;
    let receipt = build_subscription("business", 10);
    post_receipt(&server.owner, &receipt).await;
    notify_renewal(&server, &receipt, "pro").await;

    server.run_cleanups().await;

    assert_eq!(get_plan(&server.owner).await, "business");
}

#[tokio::test]
async fn subscription_does_not_lower_a_plan_that_the_operator_set() {
    let server = TestServer::start().await;
    server.owner.set_plan(json!({ "plan": "business" })).await;

    post_receipt(&server.owner, &build_subscription("pro", 30)).await;

    assert_eq!(get_plan(&server.owner).await, "business");
}

#[tokio::test]
async fn notified_renewal_extends_the_plan() {
    let server = TestServer::start().await;
    let receipt = build_subscription("pro", 30);
    post_receipt(&server.owner, &receipt).await;
    move_expiry_to_the_past(&server).await;
    let mut renewal = build_subscription("pro", 30);
    renewal["originalTransactionId"] = receipt["transactionId"].clone();

    post_notification(&server.anonymous, &renewal).await;

    assert_eq!(get_plan(&server.owner).await, "pro");
}

#[tokio::test]
async fn renewal_sent_by_another_workspace_returns_422() {
    let server = TestServer::start().await;
    let receipt = build_subscription("pro", 30);
    post_receipt(&server.owner, &receipt).await;
    let mut renewal = build_subscription("pro", 60);
    renewal["originalTransactionId"] = receipt["transactionId"].clone();

    let response = post_receipt(&server.sign_up("other@example.com").await, &renewal).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "receipt_already_used");
}

#[tokio::test]
async fn receipt_from_before_a_refund_does_not_restore_the_plan() {
    let server = TestServer::start().await;
    let receipt = build_subscription("pro", 30);
    post_receipt(&server.owner, &receipt).await.expect_json();
    let refund = merge_json(&receipt, json!({ "state": "revoked" }));
    post_notification(&server.anonymous, &refund).await;

    post_receipt(&server.owner, &receipt).await;

    assert_eq!(get_plan(&server.owner).await, "free");
}

/// Answers every token with the current fake receipt, as Google Play answers with the current state.
struct MutableVerifier(Mutex<Value>);

#[async_trait]
impl ReceiptVerifier for MutableVerifier {
    async fn verify_receipt(&self, _receipt: &Receipt<'_>) -> Result<Purchase, ReceiptError> {
        parse_fake_receipt(&self.0.lock().unwrap().to_string())
    }
}

#[tokio::test]
async fn google_play_renewal_is_found_without_the_app() {
    let verifier = Arc::new(MutableVerifier(Mutex::new(build_subscription("pro", 1))));
    let server = TestServer::start_with(|_, services| {
        services
            .receipt_verifiers
            .insert(Store::GooglePlay, verifier.clone());
    })
    .await;
    let body =
        json!({ "store": "google_play", "productId": "plan_pro_monthly", "receipt": "token" });
    server.owner.post("/billing/purchases", &body).await;
    move_expiry_to_the_past(&server).await;
    verifier.0.lock().unwrap()["expiresAt"] = json!(Utc::now() + TimeDelta::days(30));

    server.run_cleanups().await;

    assert_eq!(get_plan(&server.owner).await, "pro");
}
