use platemark_server::assets::{derive_tag, generate_qr_token};

use super::*;

const EXAMPLES: &str = include_str!("../../../../packages/core/examples/tags.json");
const QR_TOKEN: &str = "PMVE362DCMI27u552MX_jQ";

#[test]
fn derivation_matches_the_shared_examples() {
    for example in serde_json::from_str::<Vec<Value>>(EXAMPLES).unwrap() {
        let tag = derive_tag(example["qrToken"].as_str().unwrap());

        assert_eq!(tag.unwrap(), example["tag"]);
    }
}

#[tokio::test]
async fn tag_defaults_to_the_one_derived_from_the_token() {
    let server = TestServer::start().await;

    let response = put_new_asset(&server, json!({ "qrToken": QR_TOKEN })).await;

    assert_eq!(response.expect_json()["tag"], "7K2M-9QXD");
}

#[tokio::test]
async fn duplicate_tag_and_serial_number_are_accepted() {
    let server = TestServer::start().await;
    let identifiers = json!({ "tag": "A-1", "serialNumber": "AB-123" });
    put_new_asset(&server, identifiers.clone())
        .await
        .expect_json();

    let response = put_new_asset(&server, identifiers).await;

    assert_eq!(response.expect_json()["tag"], "A-1");
}

#[tokio::test]
async fn token_of_another_asset_returns_422() {
    let server = TestServer::start().await;
    put_new_asset(&server, json!({ "qrToken": QR_TOKEN })).await;

    let response = put_new_asset(&server, json!({ "qrToken": QR_TOKEN })).await;

    response.assert_invalid_field("qrToken");
}

#[tokio::test]
async fn malformed_token_returns_422() {
    let server = TestServer::start().await;

    let response = put_new_asset(&server, json!({ "qrToken": "short" })).await;

    response.assert_invalid_field("qrToken");
}

#[tokio::test]
async fn update_keeps_the_token() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    let response = edit_asset(&server, &asset, json!({ "qrToken": generate_qr_token() })).await;

    assert_eq!(response.expect_json()["qrToken"], asset["qrToken"]);
}
