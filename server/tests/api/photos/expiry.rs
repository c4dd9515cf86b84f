use futures::StreamExt;

use super::*;

async fn run_cleanups_after_days(server: &TestServer, day_count: u32) {
    let sql = format!("UPDATE uploads SET expires_at = expires_at - interval '{day_count} days'");
    server.execute_sql(&sql).await;
    server.run_cleanups().await;
}

#[tokio::test]
async fn unclaimed_upload_is_kept_for_29_days() {
    let server = TestServer::start().await;
    let photo = server.owner.upload_photo(Uuid::new_v4(), "nameplate").await;

    run_cleanups_after_days(&server, 29).await;

    assert_eq!(
        get_photo(&server.owner, &photo, "full").await.status,
        StatusCode::OK
    );
}

#[tokio::test]
async fn unclaimed_upload_is_removed_after_30_days() {
    let server = TestServer::start().await;
    server.owner.upload_photo(Uuid::new_v4(), "nameplate").await;

    run_cleanups_after_days(&server, 31).await;

    assert_eq!(server.count_rows("uploads").await, 0);
    assert_eq!(server.services.object_store.list(None).count().await, 0);
}

#[tokio::test]
async fn claimed_upload_never_expires() {
    let server = TestServer::start().await;
    let asset = server.owner.create_analyzable_asset().await;

    run_cleanups_after_days(&server, 1_000).await;

    assert_eq!(
        get_photo(&server.owner, &asset["photos"][0], "full")
            .await
            .status,
        StatusCode::OK
    );
}

#[tokio::test]
async fn attaching_an_expired_upload_returns_422_naming_the_slot() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let photo = server.owner.upload_photo(get_id(&asset), "nameplate").await;
    run_cleanups_after_days(&server, 31).await;

    let response = server
        .owner
        .edit_record("assets", &asset, json!({ "photos": [photo] }))
        .await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "photo_expired");
    assert_eq!(response.json()["field"], "photos.nameplate");
}
