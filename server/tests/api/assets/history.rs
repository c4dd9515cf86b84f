use super::*;

async fn get_history(server: &TestServer, asset: &Value) -> Value {
    server
        .owner
        .get(&format!("/assets/{}/history", get_id(asset)))
        .await
        .expect_json()
}

#[tokio::test]
async fn entry_has_the_author_and_the_old_and_new_values() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let editor = server.add_member(Role::Editor, None).await;
    let changes = json!({ "name": "Pump 2", "customFields": { "voltage": "400 V" } });

    editor.edit_record("assets", &asset, changes).await;

    let entry = &get_history(&server, &asset).await[0];
    let expected_diff = json!({
        "name": { "old": "Pump 1", "new": "Pump 2" },
        "customFields.voltage": { "old": null, "new": "400 V" },
    });
    assert_eq!(entry["userEmail"], editor.email());
    assert_eq!(entry["diff"], expected_diff);
}

#[tokio::test]
async fn entries_are_listed_newest_first() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let asset = edit_asset(&server, &asset, json!({ "isPublic": true }))
        .await
        .expect_json();
    server.owner.delete_record("assets", &asset).await;
    server.owner.restore_record("assets", &asset).await;

    let history = get_history(&server, &asset).await;

    assert_eq!(
        list_property(&history, "action"),
        ["restored", "deleted", "updated", "created"]
    );
}

#[tokio::test]
async fn save_without_changes_adds_no_entry() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    server
        .owner
        .put_record("assets", &asset)
        .await
        .expect_json();

    assert_eq!(
        list_property(&get_history(&server, &asset).await, "action"),
        ["created"]
    );
}

#[tokio::test]
async fn removing_a_photo_is_an_update_although_it_names_an_analysis() {
    let server = TestServer::start().await;
    let (asset, analysis) = server.owner.start_analysis().await;
    let changes = json!({ "photos": [], "reviewedAnalysisId": analysis["id"] });

    edit_asset(&server, &asset, changes).await;

    assert_eq!(get_history(&server, &asset).await[0]["action"], "updated");
}
