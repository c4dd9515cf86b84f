use super::*;

async fn switch_workspace(client: &TestClient, workspace_id: Uuid) -> TestResponse {
    client
        .post("/auth/workspace", &json!({ "workspaceId": workspace_id }))
        .await
}

#[tokio::test]
async fn new_workspace_is_free_with_10_credits_and_the_starter_types() {
    let server = TestServer::start().await;

    let page = server.owner.pull_changes().await;

    assert_eq!(page["workspace"]["plan"], "free");
    assert_eq!(page["workspace"]["inventoryLimit"], 2);
    assert_eq!(page["workspace"]["credits"], 10);
    assert_eq!(page["currentMember"]["role"], "owner");
    assert_eq!(list_property(&page["assetTypes"], "name").len(), 11);
}

#[tokio::test]
async fn new_user_without_a_workspace_name_receives_their_invitations() {
    let server = TestServer::start().await;
    server.store_invitation(EMAIL, Role::Editor, None).await;
    let code = server.request_code(EMAIL).await;

    let response = verify_code(&server, &code, json!({})).await;

    let expected = json!([{
        "workspaceId": server.owner.workspace_id(),
        "workspaceName": "Northside Surveys",
        "inviterEmail": OWNER_EMAIL,
        "role": "editor",
    }]);
    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "workspace_name_required");
    assert_eq!(response.json()["invitations"], expected);
}

#[tokio::test]
async fn code_stays_valid_while_the_workspace_name_is_missing() {
    let server = TestServer::start().await;
    let code = server.request_code(EMAIL).await;
    for _ in 0..6 {
        verify_code(&server, &code, json!({})).await;
    }

    let response = sign_up_with_code(&server, &code).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn workspace_name_from_an_existing_member_creates_no_workspace() {
    let server = TestServer::start().await;

    let client = server.sign_up(OWNER_EMAIL).await;

    assert_eq!(client.workspace_id(), server.owner.workspace_id());
}

#[tokio::test]
async fn sign_up_leaves_an_invitation_open() {
    let server = TestServer::start().await;
    server.store_invitation(EMAIL, Role::Editor, None).await;

    let client = server.sign_up(EMAIL).await;

    let session = client.get("/auth/session").await.expect_json();
    assert_eq!(list_property(&session["memberships"], "role"), ["owner"]);
    assert_eq!(list_property(&session["invitations"], "role"), ["editor"]);
}

#[tokio::test]
async fn switch_accepts_an_invitation() {
    let server = TestServer::start().await;
    server.owner.set_plan(json!({ "plan": "pro" })).await;
    server.store_invitation(EMAIL, Role::Editor, None).await;
    let client = server.sign_up(EMAIL).await;

    let response = switch_workspace(&client, server.owner.workspace_id()).await;

    let page = client
        .with_session(response.expect_json())
        .pull_changes()
        .await;
    assert_eq!(page["currentMember"]["role"], "editor");
    assert_eq!(page["currentMember"]["status"], "active");
}

#[tokio::test]
async fn sign_in_opens_the_workspace_that_was_last_used() {
    let server = TestServer::start().await;
    server.owner.set_plan(json!({ "plan": "pro" })).await;
    let client = server.sign_up(EMAIL).await;
    server.store_invitation(EMAIL, Role::Editor, None).await;
    switch_workspace(&client, server.owner.workspace_id()).await;

    let next_client = server.sign_in(EMAIL, json!({})).await;

    assert_eq!(next_client.workspace_id(), server.owner.workspace_id());
}

#[tokio::test]
async fn switch_without_a_membership_returns_404() {
    let server = TestServer::start().await;
    let client = server.sign_up(EMAIL).await;

    let response = switch_workspace(&client, server.owner.workspace_id()).await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn switch_does_not_reactivate_a_revoked_membership() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;
    server.revoke_member(&editor).await;

    let response = switch_workspace(&editor, server.owner.workspace_id()).await;

    response.assert_problem(StatusCode::FORBIDDEN, "membership_revoked");
}
