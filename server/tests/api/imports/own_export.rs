use super::support::*;
use crate::exports::export_file;

async fn assert_import_of_export_changes_nothing(fixture: &ImportFixture) {
    let before = fixture.client.pull_changes().await;
    let options = json!({ "includePhotos": true });
    let file = export_file(&fixture.client, &fixture.inventory, options).await;

    let import = fixture.import_file(file.body).await;

    let after = fixture.client.pull_changes().await;
    assert_eq!(
        import["skippedCount"],
        before["assets"].as_array().unwrap().len()
    );
    for collection in ["assets", "assetTypes", "folders", "locations"] {
        assert_eq!(after[collection], before[collection], "{collection}");
    }
}

#[tokio::test]
async fn export_with_repeated_tags_and_a_nameless_asset_changes_nothing() {
    let fixture = ImportFixture::start().await;
    fixture
        .client
        .create_asset_with_photo(&fixture.inventory, "equipment")
        .await;
    for (tag, name) in [("A-1", "Pump"), ("A-1", "Fan"), ("N/A", "Valve")] {
        fixture
            .create_asset(json!({ "tag": tag, "name": name }))
            .await;
    }

    assert_import_of_export_changes_nothing(&fixture).await;
}

#[tokio::test]
async fn export_with_text_that_an_import_would_clean_changes_nothing() {
    let fixture = ImportFixture::start().await;
    let fields = json!({
        "name": "=1+1", "brand": " E\u{301}lan\u{a0}SA ", "description": "one\r\ntwo\n",
        "serialNumber": "8939010102358478435", "barcode": "000123", "condition": "out_of_service",
        "customFields": { "purchaseDate": "2023-04-03", "purchaseCost": 1.125, "power": "1,250" },
    });
    fixture.create_asset(fields).await;

    assert_import_of_export_changes_nothing(&fixture).await;
}

#[tokio::test]
async fn export_with_path_separators_in_equal_folder_names_changes_nothing() {
    let fixture = ImportFixture::start().await;
    let parent = fixture
        .create_node("folders", json!({ "name": "Site" }))
        .await;
    for _ in 0..2 {
        let folder = fixture
            .create_node(
                "folders",
                json!({ "name": "In › Out", "parentId": parent["id"] }),
            )
            .await;
        let location = fixture
            .create_node(
                "locations",
                json!({ "name": "A › B", "folderId": folder["id"] }),
            )
            .await;
        fixture
            .create_asset(json!({ "folderId": folder["id"] }))
            .await;
        fixture
            .create_asset(json!({ "locationId": location["id"] }))
            .await;
    }

    assert_import_of_export_changes_nothing(&fixture).await;
}

#[tokio::test]
async fn export_with_field_labels_that_repeat_other_headers_changes_nothing() {
    let fixture = ImportFixture::start().await;
    let field_defs = [("a", "Room"), ("b", "Room"), ("c", "Brand")].map(
        |(key, label)| json!({ "key": key, "label": label, "kind": "text", "required": false }),
    );
    let asset_type = fixture
        .client
        .create_record(
            "asset-types",
            json!({ "name": "Pump", "fieldDefs": field_defs }),
        )
        .await;
    fixture
        .create_asset(
            json!({ "typeId": asset_type["id"], "customFields": { "a": "1", "b": "2", "c": "3" } }),
        )
        .await;

    assert_import_of_export_changes_nothing(&fixture).await;
}
