use super::*;

#[tokio::test]
async fn update_increments_the_version() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    let updated = edit_asset(&server, &asset, json!({ "name": "Pump 2" }))
        .await
        .expect_json();

    assert_eq!(updated["name"], "Pump 2");
    assert_eq!(updated["version"], 2);
}

#[tokio::test]
async fn stale_version_returns_409_with_the_current_record() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let current = edit_asset(&server, &asset, json!({ "name": "Pump 2" }))
        .await
        .expect_json();

    let response = server.owner.put_record("assets", &asset).await;

    response.assert_problem(StatusCode::CONFLICT, "version_conflict");
    assert_eq!(response.json()["currentRecord"], current);
}

#[tokio::test]
async fn one_of_several_concurrent_updates_succeeds() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    let requests =
        (0..8).map(|index| edit_asset(&server, &asset, json!({ "name": format!("Pump {index}") })));
    let responses = futures::future::join_all(requests).await;

    assert_eq!(count_status(&responses, StatusCode::OK), 1);
    assert_eq!(count_status(&responses, StatusCode::CONFLICT), 7);
}

#[tokio::test]
async fn update_of_an_unknown_asset_returns_404() {
    let server = TestServer::start().await;

    let response = put_new_asset(&server, json!({ "version": 3 })).await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn update_of_a_deleted_asset_returns_409_with_the_tombstone() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let tombstone = server
        .owner
        .delete_record("assets", &asset)
        .await
        .expect_json();

    let response = server.owner.put_record("assets", &tombstone).await;

    response.assert_problem(StatusCode::CONFLICT, "version_conflict");
    assert!(response.json()["currentRecord"]["deletedAt"].is_string());
}

#[tokio::test]
async fn delete_with_a_stale_version_returns_409() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    edit_asset(&server, &asset, json!({ "name": "Pump 2" })).await;

    let response = server.owner.delete_record("assets", &asset).await;

    response.assert_problem(StatusCode::CONFLICT, "version_conflict");
}

#[tokio::test]
async fn second_delete_returns_the_same_tombstone() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let tombstone = server
        .owner
        .delete_record("assets", &asset)
        .await
        .expect_json();

    let response = server.owner.delete_record("assets", &asset).await;

    assert_eq!(response.expect_json(), tombstone);
}
