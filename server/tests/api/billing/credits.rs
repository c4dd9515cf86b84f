use futures::future::join_all;

use super::*;

fn build_pack_receipt(overrides: Value) -> Value {
    merge_json(&build_receipt("credits_50"), overrides)
}

#[tokio::test]
async fn pack_adds_its_credits_for_each_unit() {
    let server = TestServer::start().await;

    let response = post_receipt(&server.owner, &build_pack_receipt(json!({ "quantity": 2 }))).await;

    assert_eq!(response.expect_json()["status"], "granted");
    assert_eq!(server.owner.get_credits().await, 110);
}

#[tokio::test]
async fn replayed_receipt_grants_nothing() {
    let server = TestServer::start().await;
    let receipt = build_pack_receipt(json!({}));
    post_receipt(&server.owner, &receipt).await;

    let response = post_receipt(&server.owner, &receipt).await;

    assert_eq!(response.expect_json()["status"], "already_granted");
    assert_eq!(server.owner.get_credits().await, 60);
}

#[tokio::test]
async fn receipt_sent_concurrently_by_two_workspaces_grants_once() {
    let server = TestServer::start().await;
    let owners = [
        server.owner.clone(),
        server.sign_up("other@example.com").await,
    ];
    let receipt = build_pack_receipt(json!({}));

    let requests = owners
        .iter()
        .cycle()
        .take(10)
        .map(|owner| post_receipt(owner, &receipt));
    let responses = join_all(requests).await;

    assert_eq!(
        count_status(&responses, StatusCode::UNPROCESSABLE_ENTITY),
        5
    );
    assert_eq!(
        owners[0].get_credits().await + owners[1].get_credits().await,
        70
    );
}

#[tokio::test]
async fn purchase_made_for_another_workspace_returns_422() {
    let server = TestServer::start().await;
    let receipt = build_pack_receipt(json!({ "workspaceId": Uuid::new_v4() }));

    let response = post_receipt(&server.owner, &receipt).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "receipt_already_used");
}

#[tokio::test]
async fn receipt_of_a_deleted_workspace_returns_422() {
    let server = TestServer::start().await;
    let receipt = build_pack_receipt(json!({}));
    post_receipt(&server.owner, &receipt).await;
    server
        .owner
        .delete_account(&[server.owner.workspace_id()])
        .await;
    server.wait_for_jobs().await;

    let response = post_receipt(&server.sign_up(OWNER_EMAIL).await, &receipt).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "receipt_already_used");
}

#[tokio::test]
async fn pending_or_refunded_pack_grants_nothing() {
    let server = TestServer::start().await;

    for (state, expected_status) in [("pending", "pending"), ("revoked", "expired")] {
        let receipt = build_pack_receipt(json!({ "state": state }));

        let response = post_receipt(&server.owner, &receipt).await;

        assert_eq!(response.expect_json()["status"], expected_status);
        assert_eq!(server.owner.get_credits().await, 10);
    }
}

#[tokio::test]
async fn pending_pack_grants_once_it_is_paid() {
    let server = TestServer::start().await;
    let receipt = build_pack_receipt(json!({}));
    post_receipt(
        &server.owner,
        &merge_json(&receipt, json!({ "state": "pending" })),
    )
    .await;

    post_receipt(&server.owner, &receipt).await;

    assert_eq!(server.owner.get_credits().await, 60);
}

#[tokio::test]
async fn unknown_product_returns_422() {
    let server = TestServer::start().await;

    let response = post_receipt(&server.owner, &build_receipt("credits_9000")).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "invalid_receipt");
}

#[tokio::test]
async fn history_lists_grants_and_charges_newest_first() {
    let server = TestServer::start().await;
    post_receipt(&server.owner, &build_pack_receipt(json!({}))).await;
    let (_, analysis) = server.owner.start_analysis().await;
    server.owner.wait_for_analysis(&analysis).await;

    let items = &server.owner.get("/credits/history").await.expect_json()["items"];

    assert_eq!(
        list_property(items, "reason"),
        ["analysis", "purchase", "sign_up"]
    );
    assert_eq!(list_property(items, "balanceAfter"), [59, 60, 10]);
    assert_eq!(items[0]["assetName"], "Pump 1");
}

#[tokio::test]
async fn history_continues_after_its_cursor() {
    let server = TestServer::start().await;
    for credits in 11..=60 {
        server.owner.set_plan(json!({ "credits": credits })).await;
    }
    let first_page = server.owner.get("/credits/history").await.expect_json();
    let cursor = first_page["nextCursor"].as_str().unwrap();

    let page = server
        .owner
        .get(&format!("/credits/history?cursor={cursor}"))
        .await
        .expect_json();

    assert_eq!(list_property(&page["items"], "reason"), ["sign_up"]);
    assert_eq!(page["nextCursor"], Value::Null);
}
