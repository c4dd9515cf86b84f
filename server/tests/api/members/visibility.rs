use super::*;

/// Creates an inventory with 3 assets, and another with 5 assets in the location Vault. Returns a
/// viewer of the first, and the id of the second.
async fn add_viewer_of_one_inventory(server: &TestServer) -> (TestClient, Uuid) {
    let owner = &server.owner;
    let visible_inventory = owner.create_inventory().await;
    server.store_assets(&visible_inventory, &["Pump"; 3]).await;
    let hidden_inventory = owner.create_inventory().await;
    let fields = json!({ "inventoryId": hidden_inventory["id"], "name": "Vault" });
    let location = owner.create_record("locations", fields).await;
    for _ in 0..5 {
        let fields = json!({ "name": "Vault pump", "locationId": location["id"] });
        owner.create_asset_in(&hidden_inventory, fields).await;
    }
    let viewer = server
        .add_member(Role::Viewer, Some(vec![get_id(&visible_inventory)]))
        .await;
    (viewer, get_id(&hidden_inventory))
}

#[tokio::test]
async fn totals_of_a_restricted_viewer_count_only_their_inventory() {
    let server = TestServer::start().await;
    let (viewer, _) = add_viewer_of_one_inventory(&server).await;

    for (path, key) in [("/assets/count", "count"), ("/statistics", "assetCount")] {
        assert_eq!(viewer.get(path).await.expect_json()[key], 3, "{path}");
    }
}

#[tokio::test]
async fn responses_to_a_restricted_viewer_name_no_other_inventory_or_member() {
    let server = TestServer::start().await;
    let (viewer, hidden_inventory_id) = add_viewer_of_one_inventory(&server).await;

    for path in ["/sync", "/assets", "/assets?query=pump", "/statistics"] {
        let body = viewer.get(path).await.expect_json().to_string();

        for hidden_text in [&hidden_inventory_id.to_string(), "Vault", OWNER_EMAIL] {
            assert!(!body.contains(hidden_text), "{path} contains {hidden_text}");
        }
    }
}
