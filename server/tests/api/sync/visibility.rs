use crate::support::*;

#[tokio::test]
async fn restricted_member_receives_nothing_of_other_inventories() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let asset = server.owner.create_asset_in(&inventory, json!({})).await;
    let (hidden_asset, _) = server.owner.start_analysis().await;
    let viewer = server
        .add_member(Role::Viewer, Some(vec![get_id(&inventory)]))
        .await;

    let page = viewer.pull_changes().await;

    assert_eq!(page["assets"], json!([asset]));
    assert!(
        !page
            .to_string()
            .contains(hidden_asset["inventoryId"].as_str().unwrap())
    );
}

#[tokio::test]
async fn pull_holds_nothing_of_other_workspaces() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let other_owner = server.sign_up("other@example.com").await;

    let page = other_owner.pull_changes().await.to_string();

    assert!(!page.contains(&server.owner.workspace_id().to_string()));
    assert!(!page.contains(asset["inventoryId"].as_str().unwrap()));
}

#[tokio::test]
async fn only_owners_receive_other_members() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;

    let owner_page = server.owner.pull_changes().await;
    let editor_page = editor.pull_changes().await;

    assert_eq!(
        list_property(&owner_page["members"], "role"),
        ["owner", "editor"]
    );
    assert_eq!(list_property(&editor_page["members"], "role"), ["editor"]);
}

#[tokio::test]
async fn inventory_filter_omits_other_inventories() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let asset = server.owner.create_asset_in(&inventory, json!({})).await;
    server.owner.create_asset().await;

    let response = server
        .owner
        .get(&format!("/sync?inventoryId={}", get_id(&inventory)))
        .await;

    assert_eq!(response.expect_json()["assets"], json!([asset]));
}

#[tokio::test]
async fn filter_by_an_inaccessible_inventory_returns_404() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let viewer = server.add_member(Role::Viewer, Some(Vec::new())).await;

    let response = viewer
        .get(&format!("/sync?inventoryId={}", get_id(&inventory)))
        .await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn collection_filter_leaves_other_collections_empty() {
    let server = TestServer::start().await;
    server.owner.create_asset().await;

    let page = server
        .owner
        .get("/sync?collections=inventories,folders")
        .await
        .expect_json();

    assert_eq!(list_property(&page["inventories"], "name"), ["Plant A"]);
    assert_eq!(page["assets"], json!([]));
}

#[tokio::test]
async fn deleted_inventory_stays_accessible_but_is_not_counted() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    server.owner.delete_record("inventories", &inventory).await;

    let page = server.owner.pull_changes().await;

    assert_eq!(page["accessibleInventoryIds"], json!([inventory["id"]]));
    assert_eq!(page["workspace"]["activeInventoryCount"], 0);
}

#[tokio::test]
async fn label_of_a_generated_token_is_omitted() {
    let server = TestServer::start().await;
    server.owner.create_asset().await;

    let page = server.owner.pull_changes().await;

    assert_eq!(page["labels"], json!([]));
}
