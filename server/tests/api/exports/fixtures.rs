use platemark_entity::{SyncedRecord, folder, incident, location};

use crate::support::*;

pub async fn start_with_inventory() -> (TestServer, Value) {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    (server, inventory)
}

/// Fills an empty inventory, far faster than the API could.
pub async fn insert_assets(server: &TestServer, inventory: &Value, asset_count: usize) {
    server.owner.create_asset_in(inventory, json!({})).await;
    let sql = format!(
        "INSERT INTO assets
         SELECT copy.* FROM assets, generate_series(2, {asset_count}) AS number,
             jsonb_populate_record(assets, jsonb_build_object('id', md5(number::text))) AS copy"
    );
    server.execute_sql(&sql).await;
}

pub async fn create_asset_with_large_nameplate(client: &TestClient, inventory: &Value) {
    let id = Uuid::new_v4();
    let upload = client
        .post_photo(id, "nameplate", build_jpeg(1_200, 900))
        .await;
    let photo = merge_json(&upload.expect_json(), json!({ "slot": "nameplate" }));
    client
        .create_asset_in(inventory, json!({ "id": id, "photos": [photo] }))
        .await;
}

/// Puts Spare at the root, Crane in Hall, Press in Hall › Line 1 › Bay, and Gate in Yard. Returns
/// the id of Hall.
pub async fn create_tree(server: &TestServer, inventory: &Value) -> Uuid {
    let (workspace_id, inventory_id) = (server.owner.workspace_id(), get_id(inventory));
    let [hall_id, line_id, yard_id, bay_id] = std::array::from_fn(|_| Uuid::new_v4());
    for (id, parent_id, name) in [
        (yard_id, None, "Yard"),
        (hall_id, None, "Hall"),
        (line_id, Some(hall_id), "Line 1"),
    ] {
        store_record(
            server,
            folder::Model {
                id,
                workspace_id,
                inventory_id,
                parent_id,
                name: name.into(),
                ..Default::default()
            },
        )
        .await;
    }
    store_record(
        server,
        location::Model {
            id: bay_id,
            workspace_id,
            inventory_id,
            folder_id: Some(line_id),
            name: "Bay".into(),
            ..Default::default()
        },
    )
    .await;
    for fields in [
        json!({ "name": "Gate", "folderId": yard_id }),
        json!({ "name": "Press", "locationId": bay_id }),
        json!({ "name": "Crane", "folderId": hall_id }),
        json!({ "name": "Spare" }),
    ] {
        server.owner.create_asset_in(inventory, fields).await;
    }
    hall_id
}

pub async fn create_incident(server: &TestServer, asset: &Value, description: &str) {
    let incident = incident::Model {
        id: Uuid::new_v4(),
        workspace_id: server.owner.workspace_id(),
        inventory_id: asset["inventoryId"].as_str().unwrap().parse().unwrap(),
        asset_id: get_id(asset),
        description: description.into(),
        created_at: chrono::Utc::now(),
        ..Default::default()
    };
    store_record(server, incident).await;
}

async fn store_record(server: &TestServer, record: impl SyncedRecord) {
    let mut transaction = server
        .state
        .begin_write(record.workspace_id())
        .await
        .unwrap();
    transaction.save_record(record).await.unwrap();
    transaction.commit().await.unwrap();
}
