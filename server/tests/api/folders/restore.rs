use platemark_server::write_transaction::BATCH_SIZE;

use super::*;

/// Returns a new folder and the ids of its assets, which do not fit in one batch.
async fn create_large_folder(client: &TestClient) -> (Value, Value) {
    let inventory = client.create_inventory().await;
    let folder = client.create_folder(&inventory, &Value::Null).await;
    let fields = json!({ "folderId": folder["id"] });
    let asset = client.build_asset(&inventory, fields).await;
    let asset_ids: Vec<_> = (0..=BATCH_SIZE).map(|_| Uuid::new_v4()).collect();
    for id in &asset_ids {
        client
            .edit_record("assets", &asset, json!({ "id": id }))
            .await;
    }
    (folder, json!(asset_ids))
}

/// Makes the last batch of a deletion fail, after the earlier ones have been committed.
async fn interrupt_deletion(server: &TestServer, folder: &Value, asset_ids: Value) {
    server
        .execute_sql("ALTER TABLE folders ADD CONSTRAINT fault CHECK (deleted_at IS NULL)")
        .await;
    server
        .owner
        .delete_folder_with_assets(folder, asset_ids)
        .await;
    server
        .execute_sql("ALTER TABLE folders DROP CONSTRAINT fault")
        .await;
    assert_eq!(count_assets(&server.owner).await, 1);
}

async fn count_assets(client: &TestClient) -> Value {
    client.get("/assets/count").await.expect_json()["count"].take()
}

#[tokio::test]
async fn a_folder_with_more_assets_than_one_batch_is_deleted_and_restored_whole() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let (folder, asset_ids) = create_large_folder(owner).await;

    owner.delete_folder_with_assets(&folder, asset_ids).await;
    let count_after_deletion = count_assets(owner).await;
    owner.restore_record("folders", &folder).await;

    assert_eq!(count_after_deletion, 0);
    assert_eq!(count_assets(owner).await, BATCH_SIZE + 1);
}

#[tokio::test]
async fn a_deletion_that_was_interrupted_and_repeated_is_restored_whole() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let (folder, asset_ids) = create_large_folder(owner).await;
    interrupt_deletion(&server, &folder, asset_ids.clone()).await;
    owner.delete_folder_with_assets(&folder, asset_ids).await;

    owner.restore_record("folders", &folder).await;

    assert_eq!(count_assets(owner).await, BATCH_SIZE + 1);
}

#[tokio::test]
async fn a_named_asset_that_was_already_deleted_on_its_own_stays_deleted() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let inventory = owner.create_inventory().await;
    let folder = owner.create_folder(&inventory, &Value::Null).await;
    let fields = json!({ "folderId": folder["id"] });
    let asset = owner.create_asset_in(&inventory, fields).await;
    owner.delete_record("assets", &asset).await;
    owner
        .delete_folder_with_assets(&folder, json!([asset["id"]]))
        .await
        .expect_json();

    owner.restore_record("folders", &folder).await.expect_json();

    assert_eq!(count_assets(owner).await, 0);
}

#[tokio::test]
async fn a_folder_whose_parent_has_moved_too_deep_returns_to_the_root() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let inventory = owner.create_inventory().await;
    let deep_folder = create_nested_folders(owner, &inventory, MAX_FOLDER_DEPTH - 1).await;
    let parent = owner.create_folder(&inventory, &Value::Null).await;
    let folder = owner.create_folder(&inventory, &parent).await;
    owner.delete_record("folders", &folder).await;
    let changes = json!({ "parentId": deep_folder["id"] });
    owner.edit_record("folders", &parent, changes).await;

    let response = owner.restore_record("folders", &folder).await;

    assert_eq!(response.expect_json()["parentId"], Value::Null);
}
