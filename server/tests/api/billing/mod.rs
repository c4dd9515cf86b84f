mod credits;
mod production_binary;
mod subscriptions;

use crate::support::*;

pub fn build_receipt(product_id: &str) -> Value {
    json!({ "transactionId": Uuid::new_v4(), "productId": product_id })
}

pub async fn post_receipt(client: &TestClient, receipt: &Value) -> TestResponse {
    let body = json!({
        "store": "app_store",
        "productId": receipt["productId"],
        "receipt": receipt.to_string(),
    });
    client.post("/billing/purchases", &body).await
}

pub async fn post_notification(client: &TestClient, receipt: &Value) -> TestResponse {
    let body = json!({ "signedPayload": receipt.to_string() });
    client.post("/billing/app-store-notifications", &body).await
}

async fn get_plan(client: &TestClient) -> Value {
    client.pull_changes().await["workspace"]["plan"].take()
}
