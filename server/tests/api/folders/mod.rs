mod restore;

use std::time::Duration;

use platemark_server::folders::MAX_FOLDER_DEPTH;

use crate::support::*;

/// Creates `depth` folders, each inside the previous one, and returns the innermost.
async fn create_nested_folders(client: &TestClient, inventory: &Value, depth: usize) -> Value {
    let mut folder = Value::Null;
    for _ in 0..depth {
        folder = client.create_folder(inventory, &folder).await;
    }
    folder
}

#[tokio::test]
async fn of_two_moves_that_form_a_cycle_one_is_refused() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let inventory = owner.create_inventory().await;
    let first = owner.create_folder(&inventory, &Value::Null).await;
    let second = owner.create_folder(&inventory, &Value::Null).await;

    let responses = tokio::join!(
        owner.edit_record("folders", &first, json!({ "parentId": second["id"] })),
        owner.edit_record("folders", &second, json!({ "parentId": first["id"] })),
    );

    let mut responses = [responses.0, responses.1];
    responses.sort_by_key(|response| response.status);
    assert_eq!(responses[0].status, StatusCode::OK);
    responses[1].assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "folder_cycle");
}

#[tokio::test]
async fn creation_below_the_depth_limit_returns_422() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let parent = create_nested_folders(&server.owner, &inventory, MAX_FOLDER_DEPTH).await;
    let fields =
        json!({ "inventoryId": inventory["id"], "parentId": parent["id"], "name": "Hall" });

    let response = server
        .owner
        .put_record("folders", &build_record(fields))
        .await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "folder_too_deep");
}

#[tokio::test]
async fn a_move_counts_the_subfolders_towards_the_depth_limit() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let inventory = owner.create_inventory().await;
    let parent = create_nested_folders(owner, &inventory, MAX_FOLDER_DEPTH - 1).await;
    let folder = owner.create_folder(&inventory, &Value::Null).await;
    owner.create_folder(&inventory, &folder).await;

    let response = owner
        .edit_record("folders", &folder, json!({ "parentId": parent["id"] }))
        .await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "folder_too_deep");
}

#[tokio::test]
async fn a_parent_in_another_inventory_returns_422() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let folder = owner
        .create_folder(&owner.create_inventory().await, &Value::Null)
        .await;
    let parent = owner
        .create_folder(&owner.create_inventory().await, &Value::Null)
        .await;

    let response = owner
        .edit_record("folders", &folder, json!({ "parentId": parent["id"] }))
        .await;

    response.assert_invalid_field("parentId");
}

#[tokio::test]
async fn a_move_to_another_inventory_returns_422() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let folder = owner
        .create_folder(&owner.create_inventory().await, &Value::Null)
        .await;
    let changes = json!({ "inventoryId": owner.create_inventory().await["id"] });

    let response = owner.edit_record("folders", &folder, changes).await;

    response.assert_invalid_field("inventoryId");
}

#[tokio::test]
async fn a_deleted_parent_becomes_null() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let parent = server.owner.create_folder(&inventory, &Value::Null).await;
    server.owner.delete_record("folders", &parent).await;

    let folder = server.owner.create_folder(&inventory, &parent).await;

    assert_eq!(folder["parentId"], Value::Null);
}

#[tokio::test]
async fn deletion_with_a_stale_version_moves_no_asset() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let inventory = owner.create_inventory().await;
    let folder = owner.create_folder(&inventory, &Value::Null).await;
    let asset = owner
        .create_asset_in(&inventory, json!({ "folderId": folder["id"] }))
        .await;
    owner
        .edit_record("folders", &folder, json!({ "name": "Yard" }))
        .await;

    let response = owner.delete_record("folders", &folder).await;

    response.assert_problem(StatusCode::CONFLICT, "version_conflict");
    assert_eq!(owner.reload_asset(&asset).await, asset);
}

#[tokio::test]
async fn a_deletion_with_an_idempotency_key_can_name_100_000_assets() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let inventory = owner.create_inventory().await;
    let folder = owner.create_folder(&inventory, &Value::Null).await;
    let fields = json!({ "folderId": folder["id"] });
    let asset = owner.create_asset_in(&inventory, fields).await;
    let mut asset_ids: Vec<_> = (1..100_000).map(Uuid::from_u128).collect();
    asset_ids.push(get_id(&asset));
    let path = format!("/folders/{}?version=1", get_id(&folder));
    let request = owner
        .build_request(Method::DELETE, &path)
        .header("Idempotency-Key", "deletion")
        .json(&json!({ "deleteAssetIds": asset_ids }));

    send_request(request).await.expect_json();

    assert!(owner.reload_asset(&asset).await["deletedAt"].is_string());
}

#[tokio::test]
async fn a_deletion_completes_after_its_client_has_disconnected() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let inventory = owner.create_inventory().await;
    let folder = owner.create_folder(&inventory, &Value::Null).await;
    let blocking_write = server.state.begin_write(owner.workspace_id()).await;
    let path = format!("/folders/{}?version=1", get_id(&folder));
    let request = owner.build_request(Method::DELETE, &path);

    let result = request.timeout(Duration::from_millis(500)).send().await;
    // A round trip, during which the server notices the disconnection.
    owner.get("/health").await;
    drop(blocking_write);

    assert!(result.unwrap_err().is_timeout());
    wait_until("the folder is deleted", async || {
        server.count_rows("folders WHERE deleted_at IS NULL").await == 0
    })
    .await;
}

#[tokio::test]
async fn a_viewer_cannot_change_a_folder() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let folder = server.owner.create_folder(&inventory, &Value::Null).await;
    let viewer = server.add_member(Role::Viewer, None).await;

    let responses = [
        viewer.put_record("folders", &folder).await,
        viewer.delete_record("folders", &folder).await,
        viewer.restore_record("folders", &folder).await,
    ];

    for response in responses {
        response.assert_problem(StatusCode::FORBIDDEN, "forbidden");
    }
}
