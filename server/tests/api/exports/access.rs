use super::*;

/// Returns a viewer of `inventory` and their finished export of it.
async fn export_as_viewer(server: &TestServer, inventory: &Value) -> (TestClient, Value) {
    let viewer = server
        .add_member(Role::Viewer, Some(vec![get_id(inventory)]))
        .await;
    let export = run_export(&viewer, inventory, json!({})).await;
    (viewer, export)
}

#[tokio::test]
async fn viewer_exports_nothing_of_another_inventory() {
    let (server, inventory) = start_with_inventory().await;
    insert_assets(&server, &inventory, 3).await;
    let other_inventory = server.owner.create_inventory().await;
    server
        .owner
        .create_asset_in(&other_inventory, json!({ "name": "Vault door" }))
        .await;

    let (viewer, export) = export_as_viewer(&server, &inventory).await;

    let sheet = Sheet::read(&get_export_file(&viewer, &export).await, "Assets");
    assert_eq!(export["assetCount"], 3);
    assert_eq!(sheet.get_column("Name"), ["Pump 1"; 3]);
}

#[tokio::test]
async fn export_of_an_inventory_without_access_returns_404() {
    let (server, inventory) = start_with_inventory().await;
    let viewer = server.add_member(Role::Viewer, Some(vec![])).await;

    let response = post_export(&viewer, &inventory, json!({})).await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn export_of_another_workspace_returns_404() {
    let (server, inventory) = start_with_inventory().await;
    let other_owner = server.sign_up("other@example.com").await;

    let response = post_export(&other_owner, &inventory, json!({})).await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn download_without_a_session_returns_401() {
    let (server, inventory) = start_with_inventory().await;
    let export = run_export(&server.owner, &inventory, json!({})).await;

    let response = get_export_file(&server.anonymous, &export).await;

    response.assert_problem(StatusCode::UNAUTHORIZED, "unauthenticated");
}

#[tokio::test]
async fn download_by_a_revoked_requester_returns_403() {
    let (server, inventory) = start_with_inventory().await;
    let (viewer, export) = export_as_viewer(&server, &inventory).await;
    server.revoke_member(&viewer).await;

    let response = get_export_file(&viewer, &export).await;

    response.assert_problem(StatusCode::FORBIDDEN, "membership_revoked");
}

#[tokio::test]
async fn download_after_losing_the_inventory_returns_404() {
    let (server, inventory) = start_with_inventory().await;
    let (viewer, export) = export_as_viewer(&server, &inventory).await;
    server
        .update_member(&viewer, |member| member.inventory_ids = Some(vec![]))
        .await;

    let response = get_export_file(&viewer, &export).await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn download_by_another_member_returns_404() {
    let (server, inventory) = start_with_inventory().await;
    let export = run_export(&server.owner, &inventory, json!({})).await;
    let editor = server.add_member(Role::Editor, None).await;

    let response = get_export_file(&editor, &export).await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}
