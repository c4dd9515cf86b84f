use super::{build_incident, put_incident};
use crate::support::*;

#[tokio::test]
async fn new_incident_is_open_and_reaches_devices() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    let incident = put_incident(&server.owner, &asset, json!({}))
        .await
        .expect_json();

    assert_eq!(incident["status"], "open");
    assert_eq!(incident["source"], "app");
    assert_eq!(
        server.owner.pull_changes().await["incidents"],
        json!([incident])
    );
}

#[tokio::test]
async fn repeated_report_after_a_lost_response_stores_one_incident() {
    let server = TestServer::start().await;
    let incident = build_incident(&server.owner.create_asset().await, json!({}));
    let path = format!("/incidents/{}", get_id(&incident));
    let request = server.owner.build_request(Method::PUT, &path);
    let request = request
        .header("Idempotency-Key", "report-1")
        .json(&incident);
    let stored = send_request(request.try_clone().unwrap())
        .await
        .expect_json();

    let response = send_request(request).await;

    assert_eq!(response.expect_json(), stored);
    assert_eq!(server.count_rows("incidents").await, 1);
}

#[tokio::test]
async fn status_and_note_can_change() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let incident = put_incident(&server.owner, &asset, json!({}))
        .await
        .expect_json();

    let changes = json!({ "status": "resolved", "note": "Seal replaced" });
    let updated = server
        .owner
        .edit_record("incidents", &incident, changes)
        .await
        .expect_json();

    assert_eq!(updated["status"], "resolved");
    assert_eq!(updated["note"], "Seal replaced");
}

#[tokio::test]
async fn stale_version_answers_409() {
    let server = TestServer::start().await;
    let incident = build_incident(&server.owner.create_asset().await, json!({}));
    server
        .owner
        .put_record("incidents", &incident)
        .await
        .expect_json();

    let response = server.owner.put_record("incidents", &incident).await;

    response.assert_problem(StatusCode::CONFLICT, "version_conflict");
}

#[tokio::test]
async fn offline_report_keeps_its_time_unless_that_is_in_the_future() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let report_at = async |time: &str| {
        put_incident(&server.owner, &asset, json!({ "createdAt": time }))
            .await
            .expect_json()
    };

    let past = report_at("2024-07-13T08:00:00Z").await;
    let future = report_at("2999-01-01T00:00:00Z").await;

    assert_eq!(past["createdAt"], "2024-07-13T08:00:00Z");
    assert_eq!(future["createdAt"], future["updatedAt"]);
}

#[tokio::test]
async fn deleted_asset_takes_a_report_that_was_made_offline() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    server
        .owner
        .delete_record("assets", &asset)
        .await
        .expect_json();

    let response = put_incident(&server.owner, &asset, json!({})).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn incident_cannot_move_to_another_asset() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let incident = put_incident(&server.owner, &asset, json!({}))
        .await
        .expect_json();

    let changes = json!({ "assetId": server.owner.create_asset().await["id"] });
    let response = server
        .owner
        .edit_record("incidents", &incident, changes)
        .await;

    response.assert_invalid_field("assetId");
}

#[tokio::test]
async fn attached_photo_no_longer_expires() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let photo = server.owner.upload_photo(get_id(&asset), "incident").await;

    put_incident(
        &server.owner,
        &asset,
        json!({ "photoKey": photo["storageKey"] }),
    )
    .await
    .expect_json();

    assert_eq!(
        server.count_rows("uploads WHERE expires_at IS NULL").await,
        1
    );
}

#[tokio::test]
async fn photo_of_another_asset_is_refused() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let photo = server.owner.upload_photo(Uuid::new_v4(), "incident").await;

    let response = put_incident(
        &server.owner,
        &asset,
        json!({ "photoKey": photo["storageKey"] }),
    )
    .await;

    response.assert_invalid_field("photoKey");
}

#[tokio::test]
async fn deleted_incident_can_be_restored() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let incident = put_incident(&server.owner, &asset, json!({}))
        .await
        .expect_json();
    let deleted = server
        .owner
        .delete_record("incidents", &incident)
        .await
        .expect_json();

    let restored = server
        .owner
        .restore_record("incidents", &deleted)
        .await
        .expect_json();

    assert!(deleted["deletedAt"].is_string());
    assert!(restored["deletedAt"].is_null());
}
