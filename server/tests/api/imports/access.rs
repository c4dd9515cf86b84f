use super::support::*;

const FILE: &str = "Name\nPump\n";

async fn assert_every_route_returns(
    fixture: &ImportFixture,
    preview: &Value,
    expected_status: StatusCode,
) {
    let list_path = format!("/imports?inventoryId={}", get_id(&fixture.inventory));
    let responses = [
        fixture.post_file(FILE).await,
        fixture.client.get(&list_path).await,
        fixture.post_action(preview, "preview", json!({})).await,
        fixture.commit_preview(preview).await,
        fixture.post_action(preview, "resume", json!({})).await,
        fixture.get_resource(preview, "").await,
        fixture.get_resource(preview, "/problems").await,
        fixture.get_resource(preview, "/rejected-rows").await,
    ];
    assert_eq!(
        responses.map(|response| response.status),
        [expected_status; 8]
    );
}

#[tokio::test]
async fn viewer_gets_403() {
    let mut fixture = ImportFixture::start().await;
    let preview = fixture.upload_file(FILE).await;

    fixture.client = fixture.server.add_member(Role::Viewer, None).await;

    assert_every_route_returns(&fixture, &preview, StatusCode::FORBIDDEN).await;
}

#[tokio::test]
async fn editor_without_access_to_the_inventory_gets_404() {
    let mut fixture = ImportFixture::start().await;
    let preview = fixture.upload_file(FILE).await;

    fixture.client = fixture.server.add_member(Role::Editor, Some(vec![])).await;

    assert_every_route_returns(&fixture, &preview, StatusCode::NOT_FOUND).await;
}

#[tokio::test]
async fn owner_of_another_workspace_gets_404() {
    let mut fixture = ImportFixture::start().await;
    let preview = fixture.upload_file(FILE).await;

    fixture.client = fixture.server.sign_up("other@example.com").await;

    assert_every_route_returns(&fixture, &preview, StatusCode::NOT_FOUND).await;
}

#[tokio::test]
async fn commit_into_a_deleted_inventory_returns_422() {
    let fixture = ImportFixture::start().await;
    let preview = fixture.upload_file(FILE).await;
    fixture
        .client
        .delete_record("inventories", &fixture.inventory)
        .await
        .expect_json();

    let response = fixture.commit_preview(&preview).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "inventory_deleted");
}
