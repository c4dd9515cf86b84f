use crate::{search::start_with_assets, support::*};

async fn get_statistics(client: &TestClient) -> Value {
    client.get("/statistics").await.expect_json()
}

async fn store_incident(server: &TestServer, asset: &Value) {
    let sql = format!(
        "INSERT INTO incidents (id, workspace_id, inventory_id, asset_id, priority, description,
            status, source, created_at, version, updated_at)
        SELECT gen_random_uuid(), workspace_id, inventory_id, id, 'critical', 'Leaks',
            'open', 'app', now(), 1, now()
        FROM assets WHERE id = '{}'",
        get_id(asset)
    );
    server.execute_sql(&sql).await;
}

#[tokio::test]
async fn an_empty_workspace_counts_zero() {
    let server = TestServer::start().await;

    let statistics = get_statistics(&server.owner).await;

    assert_eq!(statistics["assetCount"], 0);
    assert_eq!(list_property(&statistics["addedPerWeek"], "count"), [0; 12]);
}

#[tokio::test]
async fn assets_are_counted_by_condition_type_and_serial_number() {
    let server = start_with_assets([
        json!({ "condition": "good", "serialNumber": "AB-123" }),
        json!({ "condition": "poor" }),
        json!({ "condition": "poor" }),
    ])
    .await;
    let pump = server.owner.get_asset_type("Pump").await;

    let statistics = get_statistics(&server.owner).await;

    assert_eq!(statistics["assetCount"], 3);
    assert_eq!(statistics["withoutSerialNumberCount"], 2);
    assert_eq!(
        list_property(&statistics["byCondition"], "count"),
        [0, 1, 0, 2, 0]
    );
    assert_eq!(
        statistics["byType"],
        json!([{ "id": pump["id"], "count": 3 }])
    );
}

#[tokio::test]
async fn a_folder_counts_the_assets_below_it() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let inventory = owner.create_inventory().await;
    let folder = owner.create_folder(&inventory, &Value::Null).await;
    let subfolder = owner.create_folder(&inventory, &folder).await;
    let location = owner.create_location(&inventory, &subfolder).await;
    owner
        .create_asset_in(&inventory, json!({ "folderId": folder["id"] }))
        .await;
    owner
        .create_asset_in(&inventory, json!({ "locationId": location["id"] }))
        .await;

    let statistics = get_statistics(owner).await;

    assert_eq!(
        statistics["byFolder"],
        json!([{ "id": folder["id"], "count": 2 }, { "id": subfolder["id"], "count": 1 }])
    );
    assert_eq!(
        statistics["byLocation"],
        json!([{ "id": location["id"], "count": 1 }])
    );
}

#[tokio::test]
async fn the_range_of_a_week_lists_the_assets_that_it_counts() {
    let server = start_with_assets([json!({})]).await;
    server
        .execute_sql("UPDATE search_entries SET created_at = now() - interval '336 hours'")
        .await;

    let statistics = get_statistics(&server.owner).await;

    let week = &statistics["addedPerWeek"][9];
    let range = format!(
        "createdFrom={}&createdBefore={}",
        week["createdFrom"].as_str().unwrap(),
        week["createdBefore"].as_str().unwrap()
    );
    assert_eq!(week["count"], 1);
    assert_eq!(server.owner.list_asset_names(&range).await, ["Pump 1"]);
}

#[tokio::test]
async fn weeks_start_at_midnight_in_the_time_zone_of_the_caller() {
    let server = TestServer::start().await;

    let statistics = server
        .owner
        .get("/statistics?utcOffsetMinutes=600")
        .await
        .expect_json();

    let week_start = statistics["addedPerWeek"][0]["createdFrom"]
        .as_str()
        .unwrap();
    assert!(week_start.ends_with("T14:00:00Z"), "{week_start}");
}

#[tokio::test]
async fn the_incidents_of_a_deleted_asset_are_not_counted() {
    let server = TestServer::start().await;
    let deleted_asset = server.owner.create_asset().await;
    store_incident(&server, &deleted_asset).await;
    store_incident(&server, &server.owner.create_asset().await).await;
    server.owner.delete_record("assets", &deleted_asset).await;

    let statistics = get_statistics(&server.owner).await;

    assert_eq!(
        statistics["incidents"],
        json!([{ "status": "open", "priority": "critical", "count": 1 }])
    );
}

#[tokio::test]
async fn a_member_counts_nothing_of_an_inventory_without_access() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let shared = owner.create_inventory().await;
    let private = owner.create_inventory().await;
    let private_location = owner.create_location(&private, &Value::Null).await;
    let private_asset = owner
        .create_asset_in(&private, json!({ "locationId": private_location["id"] }))
        .await;
    store_incident(&server, &private_asset).await;
    owner.create_asset_in(&shared, json!({})).await;
    let viewer = server
        .add_member(Role::Viewer, Some(vec![get_id(&shared)]))
        .await;

    let statistics = get_statistics(&viewer).await;

    assert_eq!(statistics["assetCount"], 1);
    assert_eq!(
        statistics["byInventory"],
        json!([{ "id": shared["id"], "count": 1 }])
    );
    assert_eq!(statistics["byLocation"], json!([]));
    assert_eq!(statistics["incidents"], json!([]));
}
