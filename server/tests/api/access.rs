use crate::support::*;

#[tokio::test]
async fn write_by_a_viewer_returns_403() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let viewer = server.add_member(Role::Viewer, None).await;

    let response = viewer.put_record("assets", &asset).await;

    response.assert_problem(StatusCode::FORBIDDEN, "forbidden");
}

#[tokio::test]
async fn role_change_applies_to_the_next_request() {
    let server = TestServer::start().await;
    let member = server.add_member(Role::Viewer, None).await;
    server
        .update_member(&member, |member| member.role = Role::Editor)
        .await;

    let response = member.put_record("inventories", &build_inventory()).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn revoked_member_receives_403() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;
    server.revoke_member(&editor).await;

    let response = editor.get("/sync").await;

    response.assert_problem(StatusCode::FORBIDDEN, "membership_revoked");
}

#[tokio::test]
async fn write_to_a_removed_workspace_returns_403() {
    let server = TestServer::start().await;
    server.owner.create_analyzable_asset().await;
    server.execute_sql("DELETE FROM workspaces").await;

    let response = server
        .owner
        .put_record("inventories", &build_inventory())
        .await;

    response.assert_problem(StatusCode::FORBIDDEN, "membership_revoked");
}

#[tokio::test]
async fn member_of_a_free_workspace_receives_402() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;
    server.owner.set_plan(json!({ "plan": "free" })).await;

    let response = editor.put_record("inventories", &build_inventory()).await;

    response.assert_problem(StatusCode::PAYMENT_REQUIRED, "plan_required");
}

#[tokio::test]
async fn expired_plan_counts_as_free() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;

    server
        .owner
        .set_plan(json!({ "plan": "pro", "planExpiresAt": "2020-01-01T00:00:00Z" }))
        .await;

    assert_eq!(
        server.owner.pull_changes().await["workspace"]["plan"],
        "free"
    );
    editor
        .get("/sync")
        .await
        .assert_problem(StatusCode::PAYMENT_REQUIRED, "plan_required");
}

#[tokio::test]
async fn asset_of_another_workspace_reads_as_404() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let other_owner = server.sign_up("other@example.com").await;

    let response = other_owner
        .get(&format!("/assets/{}", get_id(&asset)))
        .await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn creation_with_the_id_of_another_workspace_asset_overwrites_nothing() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let other_owner = server.sign_up("other@example.com").await;
    let inventory = other_owner.create_inventory().await;
    let duplicate = other_owner
        .build_asset(&inventory, json!({ "id": asset["id"] }))
        .await;

    let response = other_owner.put_record("assets", &duplicate).await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
    assert_eq!(server.owner.pull_changes().await["assets"], json!([asset]));
}

#[tokio::test]
async fn creation_with_the_id_of_an_inaccessible_asset_overwrites_nothing() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let editor = server.add_member(Role::Editor, Some(Vec::new())).await;
    let inventory = editor.create_inventory().await;
    let duplicate = editor
        .build_asset(&inventory, json!({ "id": asset["id"] }))
        .await;

    let response = editor.put_record("assets", &duplicate).await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
    assert_eq!(server.owner.pull_changes().await["assets"], json!([asset]));
}
