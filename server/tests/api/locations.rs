use crate::support::*;

#[tokio::test]
async fn a_moved_location_takes_its_assets_along() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let inventory = owner.create_inventory().await;
    let folder = owner.create_folder(&inventory, &Value::Null).await;
    let location = owner.create_location(&inventory, &Value::Null).await;
    owner
        .create_asset_in(&inventory, json!({ "locationId": location["id"] }))
        .await;

    owner
        .edit_record("locations", &location, json!({ "folderId": folder["id"] }))
        .await;

    let query_string = format!("folderId={}", get_id(&folder));
    assert_eq!(owner.list_asset_names(&query_string).await, ["Pump 1"]);
}

#[tokio::test]
async fn a_folder_in_another_inventory_returns_422() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let folder = owner
        .create_folder(&owner.create_inventory().await, &Value::Null)
        .await;
    let location = owner
        .create_location(&owner.create_inventory().await, &Value::Null)
        .await;

    let response = owner
        .edit_record("locations", &location, json!({ "folderId": folder["id"] }))
        .await;

    response.assert_invalid_field("folderId");
}

#[tokio::test]
async fn a_location_of_a_deleted_folder_is_restored_to_the_root() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let inventory = owner.create_inventory().await;
    let folder = owner.create_folder(&inventory, &Value::Null).await;
    let location = owner.create_location(&inventory, &folder).await;
    owner.delete_record("folders", &folder).await;

    let restored = owner
        .restore_record("locations", &location)
        .await
        .expect_json();

    assert_eq!(restored["deletedAt"], Value::Null);
    assert_eq!(restored["folderId"], Value::Null);
}

#[tokio::test]
async fn a_location_of_another_workspace_reads_as_missing() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let location = server.owner.create_location(&inventory, &Value::Null).await;
    let other_owner = server.sign_up("other@example.com").await;

    let responses = [
        other_owner.put_record("locations", &location).await,
        other_owner.delete_record("locations", &location).await,
        other_owner.restore_record("locations", &location).await,
    ];

    for response in responses {
        response.assert_problem(StatusCode::NOT_FOUND, "not_found");
    }
}
