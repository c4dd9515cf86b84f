use chrono::{DateTime, TimeDelta, Utc};
use futures::StreamExt;
use sea_orm::{ConnectionTrait, DatabaseTransaction, TransactionTrait};

use super::*;

/// Holds an export at its last query, the one for incidents, until the result is dropped.
async fn lock_incidents(server: &TestServer) -> DatabaseTransaction {
    let transaction = server.state.database.begin().await.unwrap();
    transaction
        .execute_unprepared("LOCK TABLE incidents")
        .await
        .unwrap();
    transaction
}

async fn wait_until_assets_are_written(server: &TestServer, export: &Value) {
    let path = format!("/exports/{}", get_id(export));
    wait_until("the progress is 1", async || {
        server.owner.get(&path).await.json()["progress"] == 1.0
    })
    .await;
}

async fn expire_exports(server: &TestServer) {
    server
        .execute_sql("UPDATE export_jobs SET expires_at = now() - interval '1 minute'")
        .await;
}

fn parse_timestamp(value: &Value) -> DateTime<Utc> {
    value.as_str().unwrap().parse().unwrap()
}

#[tokio::test]
async fn post_export_returns_202_with_a_queued_job() {
    let (server, inventory) = start_with_inventory().await;

    let response = post_export(&server.owner, &inventory, json!({})).await;

    assert_eq!(response.status, StatusCode::ACCEPTED);
    assert_eq!(response.json()["status"], "queued");
}

#[tokio::test]
async fn ready_export_has_the_byte_count_of_its_file() {
    let (server, inventory) = start_with_inventory().await;

    let export = run_export(&server.owner, &inventory, json!({})).await;

    let file = get_export_file(&server.owner, &export).await;
    assert_eq!(export["byteCount"], file.body.len());
}

#[tokio::test]
async fn unknown_format_returns_422() {
    let (server, inventory) = start_with_inventory().await;

    let response = post_export(&server.owner, &inventory, json!({ "format": "docx" })).await;

    response.assert_invalid_field("format");
}

#[tokio::test]
async fn folder_of_another_inventory_returns_422() {
    let (server, inventory) = start_with_inventory().await;
    let folder_id = create_tree(&server, &server.owner.create_inventory().await).await;

    let response = post_export(&server.owner, &inventory, json!({ "folderId": folder_id })).await;

    response.assert_invalid_field("folderId");
}

#[tokio::test]
async fn more_than_10000_assets_with_photos_returns_422_naming_the_limit() {
    let (server, inventory) = start_with_inventory().await;
    insert_assets(&server, &inventory, 10_001).await;

    let response = post_export(&server.owner, &inventory, json!({ "includePhotos": true })).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "export_too_large");
    assert!(response.text().contains("10000"));
}

#[tokio::test]
async fn pdf_of_more_than_1000_assets_with_photos_is_a_zip_archive() {
    let (server, inventory) = start_with_inventory().await;
    insert_assets(&server, &inventory, 1_001).await;

    let options = json!({ "format": "pdf", "includePhotos": true });
    let file = export_file(&server.owner, &inventory, options).await;

    assert_eq!(file.headers["content-type"], "application/zip");
    assert_eq!(
        zip::ZipArchive::new(Cursor::new(file.body)).unwrap().len(),
        2
    );
}

#[tokio::test]
async fn unfinished_export_offers_no_file() {
    let (server, inventory) = start_with_inventory().await;
    insert_assets(&server, &inventory, 1).await;
    let _lock = lock_incidents(&server).await;
    let export = post_export(&server.owner, &inventory, json!({}))
        .await
        .json();
    wait_until_assets_are_written(&server, &export).await;

    let response = get_export_file(&server.owner, &export).await;

    response.assert_problem(StatusCode::CONFLICT, "export_not_ready");
}

#[tokio::test]
async fn change_during_an_export_does_not_reach_its_file() {
    let (server, inventory) = start_with_inventory().await;
    let asset = server.owner.create_asset_in(&inventory, json!({})).await;
    create_incident(&server, &asset, "Seal leaks").await;
    let lock = lock_incidents(&server).await;
    let export = post_export(&server.owner, &inventory, json!({}))
        .await
        .json();
    wait_until_assets_are_written(&server, &export).await;

    lock.execute_unprepared("UPDATE assets SET name = 'Renamed'")
        .await
        .unwrap();
    lock.commit().await.unwrap();

    wait_for_export(&server.owner, &export).await;
    let file = get_export_file(&server.owner, &export).await;
    assert_eq!(
        Sheet::read(&file, "Incidents").get_column("Asset"),
        Sheet::read(&file, "Assets").get_column("Name")
    );
}

#[tokio::test]
async fn export_fails_without_a_file_when_every_attempt_fails() {
    let (server, inventory) = start_with_inventory().await;
    server
        .execute_sql("ALTER TABLE incidents RENAME TO unreadable_incidents")
        .await;
    let export = post_export(&server.owner, &inventory, json!({}))
        .await
        .json();
    server.wait_for_jobs().await;

    server.make_jobs_due().await;

    assert_eq!(
        wait_for_export(&server.owner, &export).await["status"],
        "failed"
    );
    assert_eq!(server.services.object_store.list(None).count().await, 0);
}

#[tokio::test]
async fn file_name_keeps_letters_and_drops_path_and_header_syntax() {
    let server = TestServer::start().await;
    let fields = json!({ "name": "../Werk \"Süd\"; a=b", "siteKind": "plant" });
    let inventory = server.owner.create_record("inventories", fields).await;
    let export = run_export(&server.owner, &inventory, json!({})).await;

    let file = get_export_file(&server.owner, &export).await;

    let date = parse_timestamp(&export["createdAt"]).date_naive();
    let expected = format!(
        "attachment; filename=\"Werk S_d a b {date}.xlsx\"; \
         filename*=UTF-8''Werk%20S%C3%BCd%20a%20b%20{date}.xlsx"
    );
    assert_eq!(file.headers["content-disposition"], expected);
}

#[tokio::test]
async fn export_expires_seven_days_after_its_request() {
    let (server, inventory) = start_with_inventory().await;

    let export = run_export(&server.owner, &inventory, json!({})).await;

    let lifetime = parse_timestamp(&export["expiresAt"]) - parse_timestamp(&export["createdAt"]);
    assert_eq!(lifetime, TimeDelta::days(7));
}

#[tokio::test]
async fn download_of_an_expired_export_returns_410() {
    let (server, inventory) = start_with_inventory().await;
    let export = run_export(&server.owner, &inventory, json!({})).await;
    expire_exports(&server).await;

    let response = get_export_file(&server.owner, &export).await;

    response.assert_problem(StatusCode::GONE, "export_expired");
}

#[tokio::test]
async fn cleanup_removes_only_expired_exports_and_their_files() {
    let (server, inventory) = start_with_inventory().await;
    run_export(&server.owner, &inventory, json!({})).await;
    expire_exports(&server).await;
    let current_export = run_export(&server.owner, &inventory, json!({})).await;

    server.run_cleanups().await;

    assert_eq!(server.count_rows("export_jobs").await, 1);
    assert_eq!(server.services.object_store.list(None).count().await, 1);
    assert_eq!(
        get_export_file(&server.owner, &current_export).await.status,
        StatusCode::OK
    );
}

#[tokio::test]
async fn file_name_says_that_the_export_has_photos() {
    let (server, inventory) = start_with_inventory().await;

    let export = run_export(&server.owner, &inventory, json!({ "includePhotos": true })).await;

    let date = parse_timestamp(&export["createdAt"]).date_naive();
    let name = inventory["name"].as_str().unwrap();
    assert_eq!(
        export["fileName"],
        format!("{name} with photos {date}.xlsx")
    );
}
