use platemark_server::mail::Mail;

use super::*;

async fn resend_invitation(server: &TestServer, member: &Value) -> TestResponse {
    let path = format!("/members/{}/resend", get_id(member));
    server.owner.post(&path, &json!({})).await
}

async fn list_guest_mail(server: &TestServer) -> Vec<Mail> {
    server.wait_for_jobs().await;
    server.mailer.list_mail(GUEST_EMAIL).await
}

#[tokio::test]
async fn invitation_mail_names_the_inviter_and_links_the_dashboard() {
    let server = start_with_pro_plan().await;

    invite_guest(&server, json!({ "email": " Guest@Example.com" })).await;

    let text = &list_guest_mail(&server).await[0].text;
    assert!(text.contains("owner@example.com invites you to Northside Surveys"));
    assert!(text.contains(&format!("{}/dashboard/", server.owner.base_url)));
}

#[tokio::test]
async fn owner_cannot_accept_an_invitation_for_its_recipient() {
    let server = start_with_pro_plan().await;
    let changes = json!({ "status": "active" });
    let member = invite_guest(&server, changes.clone()).await.expect_json();

    let response = server.owner.edit_record("members", &member, changes).await;

    assert_eq!(response.expect_json()["status"], "invited");
}

#[tokio::test]
async fn invitation_on_the_free_plan_returns_402() {
    let server = TestServer::start().await;

    let response = invite_guest(&server, json!({})).await;

    response.assert_problem(StatusCode::PAYMENT_REQUIRED, "plan_required");
    assert!(list_guest_mail(&server).await.is_empty());
}

#[tokio::test]
async fn second_invitation_to_an_address_returns_422() {
    let server = start_with_pro_plan().await;
    invite_guest(&server, json!({})).await;

    let response = invite_guest(&server, json!({ "email": "GUEST@example.com" })).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "member_exists");
}

#[tokio::test]
async fn invitation_to_an_inventory_of_another_workspace_returns_422() {
    let server = start_with_pro_plan().await;
    let inventory = server
        .sign_up("other@example.com")
        .await
        .create_inventory()
        .await;

    let response = invite_guest(&server, json!({ "inventoryIds": [inventory["id"]] })).await;

    response.assert_invalid_field("inventoryIds");
}

#[tokio::test]
async fn revoked_address_can_be_invited_again() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;
    server.revoke_member(&editor).await;

    let response = invite_guest(&server, json!({ "email": editor.email() })).await;

    assert_eq!(response.expect_json()["status"], "invited");
}

#[tokio::test]
async fn restored_member_must_accept_again() {
    let server = TestServer::start().await;
    let member = server
        .add_member(Role::Editor, None)
        .await
        .get_member()
        .await;
    server.owner.delete_record("members", &member).await;

    let response = server.owner.restore_record("members", &member).await;

    assert_eq!(response.expect_json()["status"], "invited");
}

#[tokio::test]
async fn deleted_invitation_cannot_be_accepted() {
    let server = start_with_pro_plan().await;
    let guest = server.sign_up(GUEST_EMAIL).await;
    let member = invite_guest(&server, json!({})).await.expect_json();
    server.owner.delete_record("members", &member).await;

    let body = json!({ "workspaceId": member["workspaceId"] });
    let response = guest.post("/auth/workspace", &body).await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn address_receives_at_most_five_invitations_in_an_hour() {
    let server = start_with_pro_plan().await;
    let member = invite_guest(&server, json!({})).await.expect_json();
    for _ in 0..4 {
        resend_invitation(&server, &member).await.expect_json();
    }

    let response = resend_invitation(&server, &member).await;

    response.assert_problem(StatusCode::TOO_MANY_REQUESTS, "rate_limited");
    assert_eq!(list_guest_mail(&server).await.len(), 5);
}

#[tokio::test]
async fn resend_to_an_active_member_returns_422() {
    let server = TestServer::start().await;
    let member = server
        .add_member(Role::Editor, None)
        .await
        .get_member()
        .await;

    let response = resend_invitation(&server, &member).await;

    response.assert_invalid_field("status");
}
