use crate::support::*;

#[tokio::test]
async fn put_with_version_0_creates_the_inventory() {
    let server = TestServer::start().await;

    let response = server
        .owner
        .put_record("inventories", &build_inventory())
        .await;

    let inventory = response.expect_json();
    assert_eq!(inventory["name"], "Plant A");
    assert_eq!(inventory["version"], 1);
    assert_eq!(inventory["createdBy"], server.owner.session["userId"]);
}

#[tokio::test]
async fn creation_at_the_plan_limit_returns_402() {
    let server = TestServer::start().await;
    server.owner.create_inventory().await;
    server.owner.create_inventory().await;

    let response = server
        .owner
        .put_record("inventories", &build_inventory())
        .await;

    response.assert_problem(StatusCode::PAYMENT_REQUIRED, "limit_reached");
}

#[tokio::test]
async fn concurrent_creations_stop_at_the_plan_limit() {
    let server = TestServer::start().await;
    let inventories: Vec<_> = (0..10).map(|_| build_inventory()).collect();

    let requests = inventories
        .iter()
        .map(|inventory| server.owner.put_record("inventories", inventory));
    futures::future::join_all(requests).await;

    assert_eq!(server.count_rows("inventories").await, 2);
}

#[tokio::test]
async fn update_at_the_plan_limit_succeeds() {
    let server = TestServer::start().await;
    server.owner.create_inventory().await;
    let inventory = server.owner.create_inventory().await;

    let response = server
        .owner
        .edit_record("inventories", &inventory, json!({ "name": "Plant B" }))
        .await;

    assert_eq!(response.expect_json()["name"], "Plant B");
}

#[tokio::test]
async fn restore_at_the_plan_limit_returns_402() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    server.owner.delete_record("inventories", &inventory).await;
    server.owner.create_inventory().await;
    server.owner.create_inventory().await;

    let response = server.owner.restore_record("inventories", &inventory).await;

    response.assert_problem(StatusCode::PAYMENT_REQUIRED, "limit_reached");
}

#[tokio::test]
async fn restore_clears_deleted_at() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    server.owner.delete_record("inventories", &inventory).await;

    let restored = server
        .owner
        .restore_record("inventories", &inventory)
        .await
        .expect_json();

    assert_eq!(restored["deletedAt"], Value::Null);
    assert_eq!(restored["version"], 3);
}

#[tokio::test]
async fn name_limit_counts_characters_not_bytes() {
    let server = TestServer::start().await;
    let changes = json!({ "name": "柜".repeat(80) });

    let response = server
        .owner
        .edit_record("inventories", &build_inventory(), changes)
        .await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn blank_or_overlong_name_returns_422() {
    let server = TestServer::start().await;

    for name in [" ".to_owned(), "a".repeat(81)] {
        let response = server
            .owner
            .edit_record("inventories", &build_inventory(), json!({ "name": name }))
            .await;

        response.assert_invalid_field("name");
    }
}

#[tokio::test]
async fn delete_by_an_editor_returns_403() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;
    let inventory = editor.create_inventory().await;

    let response = editor.delete_record("inventories", &inventory).await;

    response.assert_problem(StatusCode::FORBIDDEN, "forbidden");
}

#[tokio::test]
async fn new_inventory_is_granted_to_its_restricted_creator() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, Some(Vec::new())).await;

    let inventory = editor.create_inventory().await;

    assert_eq!(
        editor.pull_changes().await["accessibleInventoryIds"],
        json!([inventory["id"]])
    );
}
