use crate::support::*;

fn build_field_def(key: &str, kind: &str) -> Value {
    json!({ "key": key, "label": "Flow rate", "kind": kind, "required": false })
}

async fn put_asset_type(server: &TestServer, field_defs: Vec<Value>) -> TestResponse {
    let asset_type = build_record(json!({ "name": "Valve", "fieldDefs": field_defs }));
    server.owner.put_record("asset-types", &asset_type).await
}

#[tokio::test]
async fn fields_keep_their_order() {
    let server = TestServer::start().await;
    let field_defs = vec![
        build_field_def("size", "text"),
        build_field_def("flow", "number"),
    ];

    let asset_type = put_asset_type(&server, field_defs).await.expect_json();

    assert_eq!(
        list_property(&asset_type["fieldDefs"], "key"),
        ["size", "flow"]
    );
}

#[tokio::test]
async fn repeated_key_returns_422() {
    let server = TestServer::start().await;

    let response = put_asset_type(&server, vec![build_field_def("size", "text"); 2]).await;

    response.assert_invalid_field("fieldDefs[1].key");
}

#[tokio::test]
async fn select_field_without_options_returns_422() {
    let server = TestServer::start().await;

    let response = put_asset_type(&server, vec![build_field_def("size", "select")]).await;

    response.assert_invalid_field("fieldDefs[0].options");
}

#[tokio::test]
async fn more_than_100_fields_return_422() {
    let server = TestServer::start().await;
    let field_defs = (0..101).map(|index| build_field_def(&format!("field{index}"), "text"));

    let response = put_asset_type(&server, field_defs.collect()).await;

    response.assert_invalid_field("fieldDefs");
}

#[tokio::test]
async fn deleted_type_stays_valid_for_a_new_asset() {
    let server = TestServer::start().await;
    let asset_type = server.owner.get_asset_type("Pump").await;
    server
        .owner
        .delete_record("asset-types", &asset_type)
        .await
        .expect_json();

    let asset = server.owner.create_asset().await;

    assert_eq!(asset["typeId"], asset_type["id"]);
}

#[tokio::test]
async fn restore_clears_deleted_at() {
    let server = TestServer::start().await;
    let asset_type = server.owner.get_asset_type("Pump").await;
    server
        .owner
        .delete_record("asset-types", &asset_type)
        .await
        .expect_json();

    let response = server
        .owner
        .restore_record("asset-types", &asset_type)
        .await;

    assert_eq!(response.expect_json()["deletedAt"], Value::Null);
}
