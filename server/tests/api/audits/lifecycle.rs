use super::*;

#[tokio::test]
async fn list_has_each_audit_with_its_counts() {
    let fixture = AuditFixture::start().await;
    fixture.observe_asset(json!({})).await.expect_json();

    let page = fixture.server.owner.get("/audits").await.expect_json();

    let expected_counts = json!({ "found": 1, "misplaced": 0, "missing": 0, "unexpected": 0 });
    assert_eq!(list_property(&page["items"], "counts"), [expected_counts]);
}

#[tokio::test]
async fn edit_does_not_change_the_expected_count() {
    let AuditFixture { server, audit, .. } = AuditFixture::start().await;

    let response = server
        .owner
        .edit_record("audits", &audit, json!({ "expectedCount": 9 }))
        .await;

    assert_eq!(response.expect_json()["expectedCount"], 1);
}

#[tokio::test]
async fn second_finish_keeps_the_first_time() {
    let fixture = AuditFixture::start().await;
    let audit = fixture.finish_audit().await;
    let changes = json!({ "finishedAt": "2027-02-01T00:00:00Z" });

    let response = fixture
        .server
        .owner
        .edit_record("audits", &audit, changes)
        .await;

    assert_eq!(response.expect_json()["finishedAt"], FINISHED_AT);
}

#[tokio::test]
async fn finished_audit_cannot_be_reopened() {
    let fixture = AuditFixture::start().await;
    let audit = fixture.finish_audit().await;

    let response = fixture
        .server
        .owner
        .edit_record("audits", &audit, json!({ "finishedAt": null }))
        .await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "audit_finished");
}

#[tokio::test]
async fn finished_audit_cannot_be_deleted() {
    let fixture = AuditFixture::start().await;
    let audit = fixture.finish_audit().await;

    let response = fixture.server.owner.delete_record("audits", &audit).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "audit_finished");
}

#[tokio::test]
async fn deleted_audit_is_not_listed() {
    let AuditFixture { server, audit, .. } = AuditFixture::start().await;

    server
        .owner
        .delete_record("audits", &audit)
        .await
        .expect_json();

    assert_eq!(
        server.owner.get("/audits").await.expect_json()["items"],
        json!([])
    );
}

#[tokio::test]
async fn restored_audit_has_the_observations_that_arrived_while_it_was_deleted() {
    let fixture = AuditFixture::start().await;
    let owner = &fixture.server.owner;
    owner
        .delete_record("audits", &fixture.audit)
        .await
        .expect_json();
    fixture.observe_asset(json!({})).await.expect_json();

    owner
        .restore_record("audits", &fixture.audit)
        .await
        .expect_json();

    assert_eq!(fixture.get_summary().await["counts"]["found"], 1);
}

#[tokio::test]
async fn member_without_access_to_the_inventory_receives_nothing_of_its_audits() {
    let fixture = AuditFixture::start().await;
    fixture.observe_asset(json!({})).await.expect_json();

    let viewer = fixture
        .server
        .add_member(Role::Viewer, Some(Vec::new()))
        .await;

    let page = viewer.pull_changes().await;
    for collection in ["audits", "auditChunks", "auditObservations"] {
        assert_eq!(page[collection], json!([]), "{collection}");
    }
    assert_eq!(
        viewer.get("/audits").await.expect_json()["items"],
        json!([])
    );
}

#[tokio::test]
async fn removing_a_workspace_removes_its_audits() {
    let fixture = AuditFixture::start().await;
    fixture
        .observe_asset(json!({ "assetId": null, "code": "4711" }))
        .await
        .expect_json();

    fixture.server.execute_sql("DELETE FROM workspaces").await;

    for table in ["audits", "audit_chunks", "audit_observations"] {
        assert_eq!(fixture.server.count_rows(table).await, 0, "{table}");
    }
}
