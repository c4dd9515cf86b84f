use crate::support::*;

async fn send_with_key(
    client: &TestClient,
    method: Method,
    path: &str,
    body: &Value,
) -> TestResponse {
    let request = client
        .build_request(method, path)
        .header("Idempotency-Key", "operation-1");
    send_request(request.json(body)).await
}

async fn put_asset_with_key(client: &TestClient, asset: &Value) -> TestResponse {
    send_with_key(
        client,
        Method::PUT,
        &format!("/assets/{}", get_id(asset)),
        asset,
    )
    .await
}

#[tokio::test]
async fn repeated_write_returns_the_first_response_instead_of_a_conflict() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let asset = server.owner.build_asset(&inventory, json!({})).await;
    let stored = put_asset_with_key(&server.owner, &asset)
        .await
        .expect_json();

    let response = put_asset_with_key(&server.owner, &asset).await;

    assert_eq!(response.expect_json(), stored);
    assert_eq!(server.owner.pull_changes().await["assets"], json!([stored]));
}

#[tokio::test]
async fn concurrent_attempts_apply_once() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    let attempts = (0..5).map(|_| put_asset_with_key(&server.owner, &asset));
    let responses = futures::future::join_all(attempts).await;

    assert_eq!(count_status(&responses, StatusCode::OK), 5);
    assert_eq!(server.owner.pull_changes().await["assets"][0]["version"], 2);
}

#[tokio::test]
async fn repeated_analysis_request_returns_202_and_costs_one_credit() {
    let server = TestServer::start().await;
    let asset = server.owner.create_analyzable_asset().await;
    let path = format!("/assets/{}/analyses", get_id(&asset));
    send_with_key(&server.owner, Method::POST, &path, &json!({})).await;
    server.wait_for_jobs().await;

    let response = send_with_key(&server.owner, Method::POST, &path, &json!({})).await;

    server.wait_for_jobs().await;
    assert_eq!(response.status, StatusCode::ACCEPTED);
    assert_eq!(server.count_rows("analyses").await, 1);
    assert_eq!(server.owner.get_credits().await, 9);
}

#[tokio::test]
async fn key_reused_with_another_body_returns_422() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let updated = put_asset_with_key(&server.owner, &asset)
        .await
        .expect_json();

    let response = put_asset_with_key(&server.owner, &updated).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "idempotency_key_reused");
}

#[tokio::test]
async fn key_is_scoped_to_its_user() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let editor = server.add_member(Role::Editor, None).await;
    put_asset_with_key(&server.owner, &asset).await;

    let response = put_asset_with_key(&editor, &asset).await;

    response.assert_problem(StatusCode::CONFLICT, "version_conflict");
}

#[tokio::test]
async fn refused_write_can_succeed_later_with_the_same_key() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let asset = server.owner.build_asset(&inventory, json!({})).await;
    server.owner.delete_record("inventories", &inventory).await;
    let refusal = put_asset_with_key(&server.owner, &asset).await;
    server.owner.restore_record("inventories", &inventory).await;

    let response = put_asset_with_key(&server.owner, &asset).await;

    assert_eq!(refusal.status, StatusCode::UNPROCESSABLE_ENTITY);
    assert_eq!(response.status, StatusCode::OK);
}
