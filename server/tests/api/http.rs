use crate::support::*;

async fn put_inventory(server: &TestServer, changes: Value) -> TestResponse {
    server
        .owner
        .edit_record("inventories", &build_inventory(), changes)
        .await
}

#[tokio::test]
async fn health_returns_200_while_the_database_answers() {
    let server = TestServer::start().await;

    let response = server.anonymous.get("/health").await;

    assert_eq!(response.expect_json(), json!({ "status": "ok" }));
}

#[tokio::test]
async fn health_returns_503_without_a_database() {
    let server = TestServer::start().await;
    server.state.database.close_by_ref().await.unwrap();

    let response = server.anonymous.get("/health").await;

    response.assert_problem(StatusCode::SERVICE_UNAVAILABLE, "service_unavailable");
}

#[tokio::test]
async fn unknown_path_returns_problem_json() {
    let server = TestServer::start().await;

    let response = server.owner.get("/unknown").await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn unknown_method_returns_problem_json() {
    let server = TestServer::start().await;

    let response = server.owner.delete("/sync").await;

    response.assert_problem(StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed");
}

#[tokio::test]
async fn malformed_id_returns_404() {
    let server = TestServer::start().await;

    let response = server.owner.get("/assets/7").await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn malformed_json_returns_400() {
    let server = TestServer::start().await;
    let request = server.anonymous.build_request(Method::POST, "/auth/code");

    let response = send_request(request.header("content-type", "application/json").body("{")).await;

    response.assert_problem(StatusCode::BAD_REQUEST, "malformed_request");
}

#[tokio::test]
async fn missing_property_returns_422_naming_it() {
    let server = TestServer::start().await;
    let inventory = build_record(json!({ "name": "Plant A" }));

    let response = server.owner.put_record("inventories", &inventory).await;

    response.assert_invalid_field("siteKind");
}

#[tokio::test]
async fn unknown_enum_value_returns_422_naming_the_property() {
    let server = TestServer::start().await;

    let response = put_inventory(&server, json!({ "siteKind": "ship" })).await;

    response.assert_invalid_field("siteKind");
}

#[tokio::test]
async fn overlong_text_returns_422_naming_the_property_and_the_limit() {
    let server = TestServer::start().await;

    let response = put_inventory(&server, json!({ "clientLabel": "a".repeat(201) })).await;

    response.assert_invalid_field("clientLabel");
    assert!(response.text().contains("200"));
}

#[tokio::test]
async fn nul_character_returns_422_naming_the_property() {
    let server = TestServer::start().await;

    let response = put_inventory(&server, json!({ "clientLabel": "a\0b" })).await;

    response.assert_invalid_field("clientLabel");
}

#[tokio::test]
async fn nul_character_in_a_nested_key_returns_422_naming_its_object() {
    let server = TestServer::start().await;

    let response = put_inventory(&server, json!({ "outer": { "inner": { "a\0b": 1 } } })).await;

    response.assert_invalid_field("outer.inner");
}

#[tokio::test]
async fn json_body_over_1_mb_returns_413() {
    let server = TestServer::start().await;

    let response = put_inventory(&server, json!({ "name": "a".repeat(2 << 20) })).await;

    response.assert_problem(StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large");
}

#[tokio::test]
async fn empty_query_parameter_counts_as_absent() {
    let server = TestServer::start().await;

    let response = server.owner.get("/sync?since=&inventoryId=").await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn dashboard_routes_return_its_index_page() {
    let directory = tempfile::tempdir().unwrap();
    std::fs::write(
        directory.path().join("index.html"),
        "<title>Platemark</title>",
    )
    .unwrap();
    let server = TestServer::start_with(|settings, _| {
        settings.dashboard_directory = directory.path().into()
    })
    .await;

    for path in ["/", "/dashboard/", "/dashboard/incidents"] {
        let response = server.anonymous.get(path).await;

        assert_eq!(response.status, StatusCode::OK, "{path}");
        assert_eq!(response.text(), "<title>Platemark</title>");
    }
}
