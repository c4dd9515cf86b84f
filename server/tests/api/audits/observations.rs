use super::*;

#[tokio::test]
async fn pull_names_the_observer_to_other_members() {
    let fixture = AuditFixture::start().await;
    let viewer = fixture.server.add_member(Role::Viewer, None).await;

    fixture.observe_asset(json!({})).await.expect_json();

    let page = viewer.pull_changes().await;
    assert_eq!(
        list_property(&page["auditObservations"], "observerEmail"),
        [OWNER_EMAIL]
    );
}

#[tokio::test]
async fn observer_is_the_caller_whatever_the_body_says() {
    let fixture = AuditFixture::start().await;

    let response = fixture
        .observe_asset(json!({ "observedBy": Uuid::new_v4() }))
        .await;

    assert_eq!(
        response.expect_json()["observedBy"],
        fixture.server.owner.session["userId"]
    );
}

#[tokio::test]
async fn observation_after_the_finish_counts_and_is_marked_late() {
    let fixture = AuditFixture::start().await;
    fixture.finish_audit().await;

    fixture.observe_asset(json!({})).await.expect_json();

    let summary = fixture.get_summary().await;
    assert_eq!(summary["counts"]["found"], 1);
    assert_eq!(summary["lateObservationCount"], 1);
}

#[tokio::test]
async fn observation_cannot_be_changed() {
    let fixture = AuditFixture::start().await;
    let observation = fixture.observe_asset(json!({})).await.expect_json();
    let changes = json!({ "nodePath": [] });

    let response = fixture
        .server
        .owner
        .edit_record("audit-observations", &observation, changes)
        .await;

    assert_eq!(response.expect_json(), observation);
}

#[tokio::test]
async fn observation_of_a_deleted_asset_is_stored() {
    let fixture = AuditFixture::start().await;
    fixture
        .server
        .owner
        .delete_record("assets", &fixture.asset)
        .await
        .expect_json();

    let response = fixture.observe_asset(json!({})).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn observation_of_an_asset_in_another_inventory_returns_422() {
    let fixture = AuditFixture::start().await;
    let other_asset = fixture.server.owner.create_asset().await;

    let response = fixture
        .observe_asset(json!({ "assetId": other_asset["id"] }))
        .await;

    response.assert_invalid_field("assetId");
}

#[tokio::test]
async fn invalid_observation_returns_422_with_the_field() {
    let fixture = AuditFixture::start().await;
    for (overrides, expected_field) in [
        (json!({ "assetId": null }), "assetId"),
        (json!({ "code": "4711" }), "assetId"),
        (json!({ "assetId": null, "code": " " }), "code"),
        (json!({ "assetId": null, "code": "7".repeat(201) }), "code"),
        (json!({ "kind": "undo" }), "undoneObservationId"),
    ] {
        let response = fixture.observe_asset(overrides).await;

        response.assert_invalid_field(expected_field);
    }
}

#[tokio::test]
async fn undo_of_an_observation_in_another_audit_returns_422() {
    let fixture = AuditFixture::start().await;
    let owner = &fixture.server.owner;
    let observation = fixture.observe_asset(json!({})).await.expect_json();
    let other_audit = create_audit(owner, &fixture.inventory, 0).await;
    let undo = json!({
        "kind": "undo",
        "assetId": fixture.asset["id"],
        "undoneObservationId": observation["id"],
    });

    let response = put_observation(owner, &other_audit, undo).await;

    response.assert_invalid_field("undoneObservationId");
}

#[tokio::test]
async fn observation_stays_without_an_address_after_its_observer_deletes_their_account() {
    let AuditFixture {
        server,
        audit,
        asset,
        ..
    } = AuditFixture::start().await;
    let editor = server.add_member(Role::Editor, None).await;
    put_observation(&editor, &audit, json!({ "assetId": asset["id"] }))
        .await
        .expect_json();

    editor.delete_account(&[]).await;

    let page = get_results(&server.owner, &audit, "outcome=found").await;
    assert_eq!(
        list_property(&page["items"], "observerEmail"),
        [Value::Null]
    );
}
