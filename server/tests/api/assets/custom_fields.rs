use platemark_server::{assets::check_field_value, validation};

use super::*;

fn read_examples() -> Value {
    serde_json::from_str(include_str!(
        "../../../../packages/core/examples/fields.json"
    ))
    .unwrap()
}

async fn replace_pump_fields(server: &TestServer, field_def: Value) {
    let asset_type = server.owner.get_asset_type("Pump").await;
    let changes = json!({ "fieldDefs": [field_def] });
    server
        .owner
        .edit_record("asset-types", &asset_type, changes)
        .await
        .expect_json();
}

#[test]
fn validation_matches_the_shared_examples() {
    for example in read_examples()["values"].as_array().unwrap() {
        let field_def = merge_json(
            example,
            json!({ "key": "a", "label": "A", "required": false }),
        );
        let field_def = serde_json::from_value(field_def).unwrap();
        let value = serde_json::from_value(example["value"].clone()).unwrap();

        let result = check_field_value("a", &value, Some(&field_def));

        assert_eq!(result.is_ok(), example["isValid"], "{example}");
    }
}

#[test]
fn limits_match_the_shared_examples() {
    let limits = json!({
        "inventoryName": validation::MAX_INVENTORY_NAME_LENGTH,
        "shortText": validation::MAX_SHORT_TEXT_LENGTH,
        "longText": validation::MAX_LONG_TEXT_LENGTH,
        "incidentDescription": validation::MAX_INCIDENT_DESCRIPTION_LENGTH,
        "fieldsPerType": validation::MAX_FIELDS_PER_TYPE,
    });

    assert_eq!(limits, read_examples()["limits"]);
}

#[tokio::test]
async fn dates_and_numbers_are_unchanged_after_three_saves() {
    let server = TestServer::start().await;
    let values = json!({ "purchaseDate": "2024-07-13", "purchaseCost": 27.83, "stages": 3 });
    let mut asset = put_new_asset(&server, json!({ "customFields": values }))
        .await
        .expect_json();

    for _ in 0..2 {
        server
            .owner
            .put_record("assets", &asset)
            .await
            .expect_json();
        asset = server.owner.pull_changes().await["assets"][0].clone();
    }

    assert_eq!(asset["customFields"], values);
}

#[tokio::test]
async fn invalid_value_returns_422_naming_its_key() {
    let server = TestServer::start().await;

    let response =
        put_new_asset(&server, json!({ "customFields": { "purchaseCost": "12" } })).await;

    response.assert_invalid_field("customFields.purchaseCost");
}

#[tokio::test]
async fn stored_value_stays_valid_after_its_field_changes_kind() {
    let server = TestServer::start().await;
    let values = json!({ "voltage": "230 V" });
    let asset = put_new_asset(&server, json!({ "customFields": values }))
        .await
        .expect_json();
    let field_def = json!({ "key": "voltage", "label": "V", "kind": "number", "required": false });
    replace_pump_fields(&server, field_def).await;

    let response = edit_asset(&server, &asset, json!({ "name": "Pump 2" })).await;

    assert_eq!(response.expect_json()["customFields"], values);
}

#[tokio::test]
async fn missing_required_value_is_accepted() {
    let server = TestServer::start().await;
    let field_def = json!({ "key": "voltage", "label": "V", "kind": "text", "required": true });
    replace_pump_fields(&server, field_def).await;

    let response = put_new_asset(&server, json!({})).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn number_with_more_than_15_digits_returns_422() {
    let server = TestServer::start().await;

    for number in [f64::MAX, -1e15] {
        let fields = json!({ "customFields": { "purchaseCost": number } });

        let response = put_new_asset(&server, fields).await;

        response.assert_invalid_field("customFields.purchaseCost");
    }
}

#[tokio::test]
async fn number_with_15_digits_is_read_back_unchanged() {
    let server = TestServer::start().await;
    let values = json!({ "purchaseCost": 999_999_999_999_999_i64 });

    put_new_asset(&server, json!({ "customFields": values })).await;

    let page = server.owner.pull_changes().await;
    assert_eq!(page["assets"][0]["customFields"], values);
}
