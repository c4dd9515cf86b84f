use super::support::*;

fn build_field(key: &str, label: &str, kind: &str) -> Value {
    json!({ "key": key, "label": label, "kind": kind, "options": null, "required": false })
}

async fn create_lift_type(fixture: &ImportFixture, field_defs: Value) {
    fixture
        .client
        .create_record(
            "asset-types",
            json!({ "name": "Lift", "fieldDefs": field_defs }),
        )
        .await;
}

#[tokio::test]
async fn unknown_column_becomes_a_field_of_the_types_that_use_it() {
    let fixture = ImportFixture::start().await;

    fixture
        .import_file("Type,Load limit\nLift,630\nCrane,5000\nPump,\n")
        .await;

    let expected = json!([build_field("loadLimit", "Load limit", "number")]);
    assert_eq!(
        fixture.client.get_asset_type("Lift").await["fieldDefs"],
        expected
    );
    assert_eq!(
        fixture.client.get_asset_type("Crane").await["fieldDefs"],
        expected
    );
    assert_eq!(fixture.client.get_asset_type("Pump").await["version"], 1);
}

#[tokio::test]
async fn columns_with_non_latin_headers_get_distinct_keys() {
    let fixture = ImportFixture::start().await;

    fixture
        .import_file("Name,区域,状态\nCamera,通道,在线\n")
        .await;

    assert_eq!(
        fixture.list_records("assets").await[0]["customFields"],
        json!({ "field": "通道", "field2": "在线" })
    );
}

#[tokio::test]
async fn field_of_the_rows_own_type_decides_key_and_kind() {
    let fixture = ImportFixture::start().await;
    create_lift_type(
        &fixture,
        json!([build_field("supply", "Voltage", "number")]),
    )
    .await;

    fixture
        .import_file("Type,Voltage\nLift,400\nPump,230\n")
        .await;

    assert_eq!(
        list_property(&fixture.list_records("assets").await, "customFields"),
        [json!({ "supply": 400 }), json!({ "voltage": "230" })]
    );
}

#[tokio::test]
async fn select_field_matches_its_options_and_gains_new_ones() {
    let fixture = ImportFixture::start().await;
    let field = merge_json(
        &build_field("drive", "Drive", "select"),
        json!({ "options": ["Rope"] }),
    );
    create_lift_type(&fixture, json!([field])).await;

    let import = fixture
        .import_file("Type,Drive\nLift,ROPE\nLift,Hydraulic\n")
        .await;

    let asset_type = fixture.client.get_asset_type("Lift").await;
    assert_eq!(get_counts(&import), [2, 0, 0, 0]);
    assert_eq!(
        asset_type["fieldDefs"][0]["options"],
        json!(["Rope", "Hydraulic"])
    );
}

#[tokio::test]
async fn row_that_needs_a_field_past_the_limit_is_rejected() {
    let fixture = ImportFixture::start().await;
    let keys = (0..100).map(|index| format!("field{index}"));
    create_lift_type(
        &fixture,
        keys.map(|key| build_field(&key, &key, "text")).collect(),
    )
    .await;

    let import = fixture.import_file("Type,Owner\nLift,North\nLift,\n").await;

    assert_eq!(get_counts(&import), [1, 0, 0, 1]);
}
