use super::*;

/// Returns the member record of an editor who has access to no inventory.
async fn add_restricted_editor(server: &TestServer) -> Value {
    server
        .add_member(Role::Editor, Some(Vec::new()))
        .await
        .get_member()
        .await
}

#[tokio::test]
async fn demotion_applies_to_the_next_request() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;
    let member = editor.get_member().await;
    server
        .owner
        .edit_record("members", &member, json!({ "role": "viewer" }))
        .await;

    let response = editor.put_record("inventories", &build_inventory()).await;

    response.assert_problem(StatusCode::FORBIDDEN, "forbidden");
}

#[tokio::test]
async fn revoked_status_applies_to_the_next_request() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;
    let member = editor.get_member().await;
    server
        .owner
        .edit_record("members", &member, json!({ "status": "revoked" }))
        .await;

    let response = editor.get("/sync").await;

    response.assert_problem(StatusCode::FORBIDDEN, "membership_revoked");
}

#[tokio::test]
async fn update_without_inventory_ids_keeps_the_restriction() {
    let server = TestServer::start().await;
    let mut member = add_restricted_editor(&server).await;
    member.as_object_mut().unwrap().remove("inventoryIds");

    let response = server.owner.put_record("members", &member).await;

    assert_eq!(response.expect_json()["inventoryIds"], json!([]));
}

#[tokio::test]
async fn null_inventory_ids_remove_the_restriction() {
    let server = TestServer::start().await;
    let member = add_restricted_editor(&server).await;

    let changes = json!({ "inventoryIds": null });
    let response = server.owner.edit_record("members", &member, changes).await;

    assert_eq!(response.expect_json()["inventoryIds"], Value::Null);
}

#[tokio::test]
async fn promotion_to_owner_removes_the_restriction() {
    let server = TestServer::start().await;
    let member = add_restricted_editor(&server).await;

    let response = server
        .owner
        .edit_record("members", &member, json!({ "role": "owner" }))
        .await;

    assert_eq!(response.expect_json()["inventoryIds"], Value::Null);
}

#[tokio::test]
async fn change_of_address_returns_422() {
    let server = TestServer::start().await;
    let member = add_restricted_editor(&server).await;

    let changes = json!({ "email": GUEST_EMAIL });
    let response = server.owner.edit_record("members", &member, changes).await;

    response.assert_invalid_field("email");
}

#[tokio::test]
async fn only_owner_cannot_be_demoted() {
    let server = start_with_pro_plan().await;
    let member = server.owner.get_member().await;

    let response = server
        .owner
        .edit_record("members", &member, json!({ "role": "editor" }))
        .await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "last_owner");
}

#[tokio::test]
async fn only_owner_cannot_be_deleted() {
    let server = TestServer::start().await;
    let member = server.owner.get_member().await;

    let response = server.owner.delete_record("members", &member).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "last_owner");
}
