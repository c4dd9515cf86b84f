use platemark_server::assets::{derive_tag, generate_qr_token};

use crate::support::*;

async fn create_blank_label(client: &TestClient) -> Value {
    let fields = json!({ "token": generate_qr_token() });
    client.create_record("labels", fields).await
}

async fn bind_label(client: &TestClient, label: &Value, asset: &Value) -> TestResponse {
    let changes = json!({ "assetId": asset["id"] });
    client.edit_record("labels", label, changes).await
}

async fn get_page_status(server: &TestServer, token: &Value) -> StatusCode {
    let path = format!("/q/{}", token.as_str().unwrap());
    server.anonymous.get(&path).await.status
}

#[tokio::test]
async fn binding_gives_the_asset_the_token_and_its_tag() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let label = create_blank_label(&server.owner).await;

    let saved = bind_label(&server.owner, &label, &asset)
        .await
        .expect_json();

    let expected_tag = derive_tag(label["token"].as_str().unwrap()).unwrap();
    assert_eq!(saved["asset"]["qrToken"], label["token"]);
    assert_eq!(saved["asset"]["tag"], expected_tag);
    assert_eq!(saved["asset"], server.owner.reload_asset(&asset).await);
}

#[tokio::test]
async fn binding_keeps_an_edited_tag() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let asset = server
        .owner
        .create_asset_in(&inventory, json!({ "tag": "A-1" }))
        .await;
    let label = create_blank_label(&server.owner).await;

    let response = bind_label(&server.owner, &label, &asset).await;

    assert_eq!(response.expect_json()["asset"]["tag"], "A-1");
}

#[tokio::test]
async fn replaced_label_still_resolves_and_reaches_devices() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let label = create_blank_label(&server.owner).await;

    bind_label(&server.owner, &label, &asset)
        .await
        .expect_json();

    let tokens = list_property(&server.owner.pull_changes().await["labels"], "token");
    assert!(tokens.contains(&asset["qrToken"]));
    assert_eq!(
        get_page_status(&server, &asset["qrToken"]).await,
        StatusCode::OK
    );
}

#[tokio::test]
async fn of_two_concurrent_bindings_one_wins_and_the_other_asset_is_unchanged() {
    let server = TestServer::start().await;
    let assets = [
        server.owner.create_asset().await,
        server.owner.create_asset().await,
    ];
    let label = create_blank_label(&server.owner).await;

    let bindings = assets
        .iter()
        .map(|asset| bind_label(&server.owner, &label, asset));
    let responses = futures::future::join_all(bindings).await;

    assert_eq!(count_status(&responses, StatusCode::OK), 1);
    let refused_index = usize::from(responses[0].status == StatusCode::OK);
    let (refusal, refused_asset) = (&responses[refused_index], &assets[refused_index]);
    refusal.assert_problem(StatusCode::CONFLICT, "label_already_bound");
    assert_eq!(
        refusal.json()["currentRecord"]["assetId"],
        assets[1 - refused_index]["id"]
    );
    assert_eq!(
        &server.owner.reload_asset(refused_asset).await,
        refused_asset
    );
}

#[tokio::test]
async fn token_under_a_second_id_answers_409_with_the_stored_label() {
    let server = TestServer::start().await;
    let label = create_blank_label(&server.owner).await;
    let duplicate = build_record(json!({ "token": label["token"] }));

    let response = server.owner.put_record("labels", &duplicate).await;

    response.assert_problem(StatusCode::CONFLICT, "version_conflict");
    assert_eq!(response.json()["currentRecord"]["id"], label["id"]);
}

#[tokio::test]
async fn token_of_another_workspace_answers_409_without_its_record() {
    let server = TestServer::start().await;
    let label = create_blank_label(&server.owner).await;
    let other_owner = server.sign_up("other@example.com").await;
    let asset = other_owner.create_asset().await;
    let duplicate = build_record(json!({ "token": label["token"] }));

    let response = bind_label(&other_owner, &duplicate, &asset).await;

    response.assert_problem(StatusCode::CONFLICT, "label_already_bound");
    assert_eq!(response.json()["currentRecord"], Value::Null);
}

#[tokio::test]
async fn label_bound_in_an_inaccessible_inventory_answers_409_without_its_record() {
    let server = TestServer::start().await;
    let label = create_blank_label(&server.owner).await;
    let hidden_asset = server.owner.create_asset().await;
    bind_label(&server.owner, &label, &hidden_asset)
        .await
        .expect_json();
    let inventory = server.owner.create_inventory().await;
    let editor = server
        .add_member(Role::Editor, Some(vec![get_id(&inventory)]))
        .await;
    let asset = editor.create_asset_in(&inventory, json!({})).await;

    let response = bind_label(&editor, &label, &asset).await;

    response.assert_problem(StatusCode::CONFLICT, "label_already_bound");
    assert_eq!(response.json()["currentRecord"], Value::Null);
}

#[tokio::test]
async fn token_of_a_label_cannot_change() {
    let server = TestServer::start().await;
    let label = create_blank_label(&server.owner).await;

    let changes = json!({ "token": generate_qr_token() });
    let response = server.owner.edit_record("labels", &label, changes).await;

    response.assert_invalid_field("token");
}

#[tokio::test]
async fn current_label_of_an_asset_cannot_be_deleted() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let label = create_blank_label(&server.owner).await;
    let label = bind_label(&server.owner, &label, &asset)
        .await
        .expect_json();

    let response = server.owner.delete_record("labels", &label).await;

    response.assert_invalid_field("id");
}

#[tokio::test]
async fn deleted_label_resolves_only_after_it_is_restored() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let asset = owner.create_asset().await;
    let label = bind_label(owner, &create_blank_label(owner).await, &asset)
        .await
        .expect_json();
    bind_label(owner, &create_blank_label(owner).await, &asset)
        .await
        .expect_json();

    owner.delete_record("labels", &label).await.expect_json();
    let deleted_status = get_page_status(&server, &label["token"]).await;
    owner.restore_record("labels", &label).await.expect_json();

    assert_eq!(deleted_status, StatusCode::NOT_FOUND);
    assert_eq!(
        get_page_status(&server, &label["token"]).await,
        StatusCode::OK
    );
}
