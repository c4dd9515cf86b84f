use super::*;

async fn create_node(server: &TestServer, collection: &str, inventory_id: &Value) -> Value {
    let fields = json!({ "inventoryId": inventory_id, "name": "Hall 1" });
    server.owner.create_record(collection, fields).await
}

#[tokio::test]
async fn reference_to_a_deleted_folder_or_location_becomes_null() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    for (collection, field) in [("folders", "folderId"), ("locations", "locationId")] {
        let node = create_node(&server, collection, &inventory["id"]).await;
        server
            .owner
            .delete_record(collection, &node)
            .await
            .expect_json();

        let asset = server
            .owner
            .create_asset_in(&inventory, json!({ field: node["id"] }))
            .await;

        assert_eq!(asset[field], Value::Null);
    }
}

#[tokio::test]
async fn folder_or_location_of_another_inventory_returns_422() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let other_inventory = server.owner.create_inventory().await;
    for (collection, field) in [("folders", "folderId"), ("locations", "locationId")] {
        let node = create_node(&server, collection, &other_inventory["id"]).await;

        let response = edit_asset(&server, &asset, json!({ field: node["id"] })).await;

        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn restored_asset_loses_a_location_that_was_deleted_meanwhile() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let location = create_node(&server, "locations", &inventory["id"]).await;
    let asset = server
        .owner
        .create_asset_in(&inventory, json!({ "locationId": location["id"] }))
        .await;
    server.owner.delete_record("assets", &asset).await;
    server.owner.delete_record("locations", &location).await;

    let restored = server
        .owner
        .restore_record("assets", &asset)
        .await
        .expect_json();

    assert_eq!(restored["deletedAt"], Value::Null);
    assert_eq!(restored["locationId"], Value::Null);
}

#[tokio::test]
async fn type_of_another_workspace_returns_422() {
    let server = TestServer::start().await;
    let other_owner = server.sign_up("other@example.com").await;
    let asset_type = other_owner.get_asset_type("Pump").await;

    let response = put_new_asset(&server, json!({ "typeId": asset_type["id"] })).await;

    response.assert_invalid_field("typeId");
}

#[tokio::test]
async fn deleted_inventory_returns_422() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    server.owner.delete_record("inventories", &inventory).await;

    let response = put_new_asset(&server, json!({ "inventoryId": inventory["id"] })).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "inventory_deleted");
}

#[tokio::test]
async fn change_of_inventory_returns_422() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let other_inventory = server.owner.create_inventory().await;

    let response = edit_asset(
        &server,
        &asset,
        json!({ "inventoryId": other_inventory["id"] }),
    )
    .await;

    response.assert_invalid_field("inventoryId");
}

#[tokio::test]
async fn asset_without_a_name_or_a_photo_returns_422() {
    let server = TestServer::start().await;

    let response = put_new_asset(&server, json!({ "name": " " })).await;

    response.assert_invalid_field("name");
}

#[tokio::test]
async fn asset_with_a_photo_needs_no_name() {
    let server = TestServer::start().await;
    let asset = server.owner.create_analyzable_asset().await;

    let response = edit_asset(&server, &asset, json!({ "name": "" })).await;

    assert_eq!(response.expect_json()["name"], "");
}

#[tokio::test]
async fn update_without_photos_keeps_the_stored_ones() {
    let server = TestServer::start().await;
    let asset = server.owner.create_analyzable_asset().await;

    let response = edit_asset(&server, &asset, json!({ "photos": null })).await;

    assert_eq!(response.expect_json()["photos"], asset["photos"]);
}

#[tokio::test]
async fn second_photo_in_a_slot_returns_422() {
    let server = TestServer::start().await;
    let asset = server.owner.create_analyzable_asset().await;
    let photo = &asset["photos"][0];

    let response = edit_asset(&server, &asset, json!({ "photos": [photo, photo] })).await;

    response.assert_invalid_field("photos");
}

#[tokio::test]
async fn photo_of_another_asset_returns_422() {
    let server = TestServer::start().await;
    let photo = server.owner.upload_photo(Uuid::new_v4(), "detail").await;

    let response = put_new_asset(&server, json!({ "photos": [photo] })).await;

    response.assert_invalid_field("photos.detail");
}
