use futures::StreamExt;
use object_store::ObjectStore;
use platemark_server::media::get_workspace_path;

use crate::{exports::export_file, support::*};

async fn leave_workspace(client: &TestClient, workspace_id: Uuid) -> TestResponse {
    client
        .delete(&format!("/account/memberships/{workspace_id}"))
        .await
}

async fn count_media_objects(server: &TestServer, client: &TestClient) -> usize {
    let prefix = get_workspace_path(client.workspace_id());
    server
        .services
        .object_store
        .list(Some(&prefix))
        .count()
        .await
}

#[tokio::test]
async fn owner_renames_the_workspace_and_sets_its_currency() {
    let server = TestServer::start().await;

    server
        .owner
        .put(
            "/workspace",
            &json!({ "name": " Harbour ", "currency": "CHF" }),
        )
        .await;

    let workspace = &server.owner.pull_changes().await["workspace"];
    assert_eq!(workspace["name"], "Harbour");
    assert_eq!(workspace["currency"], "CHF");
}

#[tokio::test]
async fn blank_name_or_malformed_currency_returns_422() {
    let server = TestServer::start().await;

    for (field, value) in [("name", " "), ("currency", "€"), ("currency", "eur")] {
        let response = server
            .owner
            .put("/workspace", &json!({ field: value }))
            .await;

        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn member_can_leave_after_a_downgrade() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;
    server.owner.set_plan(json!({ "plan": "free" })).await;

    leave_workspace(&editor, editor.workspace_id()).await;

    editor
        .get("/sync")
        .await
        .assert_problem(StatusCode::FORBIDDEN, "membership_revoked");
}

#[tokio::test]
async fn only_owner_cannot_leave() {
    let server = TestServer::start().await;

    let response = leave_workspace(&server.owner, server.owner.workspace_id()).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "last_owner");
}

#[tokio::test]
async fn declined_invitation_is_no_longer_listed() {
    let server = TestServer::start().await;
    let guest = server.sign_up("guest@example.com").await;
    server
        .store_invitation(guest.email(), Role::Viewer, None)
        .await;

    leave_workspace(&guest, server.owner.workspace_id()).await;

    assert_eq!(
        guest.get("/auth/session").await.expect_json()["invitations"],
        json!([])
    );
}

#[tokio::test]
async fn owned_workspace_is_listed_with_its_contents() {
    let server = TestServer::start().await;
    server.owner.create_asset().await;
    server.add_member(Role::Viewer, None).await;

    let response = server.owner.get("/account/owned-workspaces").await;

    let expected = json!([{
        "id": server.owner.workspace_id(),
        "name": "Northside Surveys",
        "inventoryCount": 1,
        "assetCount": 1,
        "otherMemberCount": 1,
    }]);
    assert_eq!(response.expect_json(), expected);
}

#[tokio::test]
async fn deletion_that_does_not_confirm_an_owned_workspace_returns_422() {
    let server = TestServer::start().await;

    let response = server.owner.delete_account(&[]).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "last_owner");
}

#[tokio::test]
async fn deletion_removes_the_owned_workspace_with_its_media() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    server
        .owner
        .create_asset_with_photo(&inventory, "nameplate")
        .await;
    export_file(&server.owner, &inventory, json!({})).await;

    server
        .owner
        .delete_account(&[server.owner.workspace_id()])
        .await;

    server.wait_for_jobs().await;
    for table in [
        "users",
        "sessions",
        "workspaces",
        "members",
        "assets",
        "uploads",
    ] {
        assert_eq!(server.count_rows(table).await, 0, "{table}");
    }
    assert_eq!(count_media_objects(&server, &server.owner).await, 0);
}

#[tokio::test]
async fn deletion_keeps_a_workspace_that_the_user_does_not_own() {
    let server = TestServer::start().await;
    let asset = server.owner.create_analyzable_asset().await;
    let other_owner = server.sign_up("other@example.com").await;

    other_owner
        .delete_account(&[other_owner.workspace_id(), server.owner.workspace_id()])
        .await;

    server.wait_for_jobs().await;
    assert_eq!(server.count_rows("workspaces").await, 1);
    assert_eq!(server.owner.reload_asset(&asset).await, asset);
    assert_ne!(count_media_objects(&server, &server.owner).await, 0);
}

#[tokio::test]
async fn deletion_by_one_of_two_owners_keeps_their_assets_and_erases_their_address() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let second_owner = server.add_member(Role::Owner, None).await;

    server.owner.delete_account(&[]).await;

    assert_eq!(second_owner.reload_asset(&asset).await, asset);
    let rows_with_address = format!("members WHERE '{OWNER_EMAIL}' IN (email, inviter_email)");
    assert_eq!(server.count_rows(&rows_with_address).await, 0);
}

#[tokio::test]
async fn member_of_a_deleted_workspace_can_sign_in_and_create_one() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;
    server
        .owner
        .delete_account(&[server.owner.workspace_id()])
        .await;

    let new_owner = server.sign_up(editor.email()).await;

    assert_eq!(new_owner.session["userId"], editor.session["userId"]);
    assert_eq!(new_owner.get_member().await["role"], "owner");
}
