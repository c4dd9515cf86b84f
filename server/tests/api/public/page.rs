use platemark_server::assets::generate_qr_token;

use super::{get_page_path, post_report};
use crate::support::*;

const PUBLIC_VALUES: [&str; 4] = ["Feed unit 7", "Pump", "Line 1", "Out of service"];
const MARKUP: &str = r#"</textarea>"><marquee>&"#;
const ESCAPED_MARKUP: &str = "&lt;/textarea&gt;&quot;&gt;&lt;marquee&gt;&amp;";

/// Every text of the asset that must stay private contains `secret`.
async fn create_detailed_asset(server: &TestServer, is_public: bool) -> Value {
    let inventory = server.owner.create_inventory().await;
    let folder = server.owner.create_folder(&inventory, &Value::Null).await;
    let location = server.owner.create_location(&inventory, &folder).await;
    let id = Uuid::new_v4();
    let fields = json!({
        "id": id,
        "name": "Feed unit 7",
        "locationId": location["id"],
        "condition": "out_of_service",
        "isPublic": is_public,
        "description": "secret description",
        "brand": "secret brand",
        "model": "secret model",
        "serialNumber": "secret serial",
        "barcode": "secret barcode",
        "tag": "secret tag",
        "customFields": { "voltage": "secret voltage" },
        "photos": [server.owner.upload_photo(id, "equipment").await],
    });
    let asset = server.owner.create_asset_in(&inventory, fields).await;
    post_report(
        server,
        &asset,
        json!({ "description": "secret report" }),
        None,
    )
    .await;
    asset
}

fn assert_no_private_value(html: &str, asset: &Value) {
    let ids = [
        &asset["id"],
        &asset["inventoryId"],
        &asset["photos"][0]["storageKey"],
    ];
    let ids = ids.map(|id| id.as_str().unwrap());
    for value in ["secret", "Plant A", "Hall", OWNER_EMAIL]
        .iter()
        .chain(&ids)
    {
        assert!(!html.contains(value), "the page contains {value}");
    }
}

#[tokio::test]
async fn public_asset_shows_only_name_type_location_and_condition() {
    let server = TestServer::start().await;
    let asset = create_detailed_asset(&server, true).await;

    let html = server.anonymous.get(&get_page_path(&asset)).await.text();

    for value in PUBLIC_VALUES {
        assert!(html.contains(value), "the page lacks {value}");
    }
    assert_no_private_value(&html, &asset);
}

#[tokio::test]
async fn private_asset_shows_no_field_on_any_page() {
    let server = TestServer::start().await;
    let asset = create_detailed_asset(&server, false).await;

    let responses = [
        server.anonymous.get(&get_page_path(&asset)).await,
        post_report(&server, &asset, json!({}), None).await,
        post_report(&server, &asset, json!({ "description": "" }), None).await,
    ];

    assert_eq!(
        responses
            .each_ref()
            .map(|response| response.status.as_u16()),
        [200, 201, 422]
    );
    for html in responses.map(|response| response.text()) {
        for value in PUBLIC_VALUES {
            assert!(!html.contains(value), "the page contains {value}");
        }
        assert_no_private_value(&html, &asset);
    }
}

#[tokio::test]
async fn markup_in_any_field_stays_text() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let inventory = owner.create_inventory().await;
    let asset_type = owner
        .create_record("asset-types", json!({ "name": MARKUP, "fieldDefs": [] }))
        .await;
    let location = owner
        .create_record(
            "locations",
            json!({ "inventoryId": inventory["id"], "name": MARKUP }),
        )
        .await;
    let fields = json!({ "name": MARKUP, "typeId": asset_type["id"], "locationId": location["id"], "isPublic": true });
    let asset = owner.create_asset_in(&inventory, fields).await;

    let report = json!({ "priority": MARKUP, "description": MARKUP, "reporterContact": MARKUP, "formId": MARKUP });
    let html = post_report(&server, &asset, report, None).await.text();

    assert!(!html.contains("<marquee"), "{html}");
    assert_eq!(html.matches(ESCAPED_MARKUP).count(), 5, "{html}");
}

#[tokio::test]
async fn deleted_asset_answers_410_and_takes_no_report() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    server
        .owner
        .delete_record("assets", &asset)
        .await
        .expect_json();

    let page = server.anonymous.get(&get_page_path(&asset)).await;
    let report = post_report(&server, &asset, json!({}), None).await;

    assert_eq!([page.status, report.status], [StatusCode::GONE; 2]);
    assert!(page.text().contains("no longer available"));
}

#[tokio::test]
async fn asset_in_a_deleted_inventory_answers_410() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let asset = server.owner.create_asset_in(&inventory, json!({})).await;
    server
        .owner
        .delete_record("inventories", &inventory)
        .await
        .expect_json();

    let response = server.anonymous.get(&get_page_path(&asset)).await;

    assert_eq!(response.status, StatusCode::GONE);
}

#[tokio::test]
async fn blank_unknown_and_malformed_tokens_answer_404() {
    let server = TestServer::start().await;
    let blank_token = generate_qr_token();
    server
        .owner
        .create_record("labels", json!({ "token": blank_token }))
        .await;

    for token in [blank_token, generate_qr_token(), "x".to_owned()] {
        let response = server.anonymous.get(&format!("/q/{token}")).await;

        assert_eq!(response.status, StatusCode::NOT_FOUND);
        assert!(response.text().contains("not registered yet"));
    }
}

#[tokio::test]
async fn page_forbids_indexing_caching_and_other_origins() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    let headers = server.anonymous.get(&get_page_path(&asset)).await.headers;

    let policy = headers["content-security-policy"].to_str().unwrap();
    assert!(policy.starts_with("default-src 'none'") && !policy.contains("unsafe"));
    assert_eq!(headers["x-robots-tag"], "noindex");
    assert_eq!(headers["cache-control"], "no-store");
}

#[tokio::test]
async fn opening_the_form_target_leads_to_the_form() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    let path = format!("{}/incidents", get_page_path(&asset));
    let response = server.anonymous.get(&path).await;

    assert!(response.text().contains("<form"));
}
