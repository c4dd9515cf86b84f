use super::support::*;

const REPEATED_TAG_FILE: &str = "Tag,Name\nA-1,Pump\nA-1,Fan\n";

#[tokio::test]
async fn added_column_updates_the_tagged_asset_and_keeps_the_rest() {
    let fixture = ImportFixture::start().await;
    let asset = fixture
        .client
        .create_asset_with_photo(&fixture.inventory, "nameplate")
        .await;
    let changes = json!({ "tag": "A-1", "model": "Z25", "condition": "poor", "isPublic": true, "customFields": { "power": "3 kW" } });
    let asset = fixture
        .client
        .edit_record("assets", &asset, changes)
        .await
        .expect_json();

    let import = fixture.import_file("Tag,Model,Brand\nA-1,,Wilo\n").await;

    let assets = fixture.list_records("assets").await;
    let changes = json!({ "brand": "Wilo", "version": 3, "updatedAt": assets[0]["updatedAt"] });
    assert_eq!(get_counts(&import), [0, 1, 0, 0]);
    assert_eq!(assets, json!([merge_json(&asset, changes)]));
}

#[tokio::test]
async fn tag_in_another_inventory_is_not_matched() {
    let fixture = ImportFixture::start().await;
    let other_inventory = fixture.client.create_inventory().await;
    fixture
        .client
        .create_asset_in(&other_inventory, json!({ "tag": "A-1" }))
        .await;

    let import = fixture.import_file("Tag,Name\nA-1,Fan\n").await;

    assert_eq!(get_counts(&import), [1, 0, 0, 0]);
}

#[tokio::test]
async fn tag_of_a_deleted_asset_is_not_matched() {
    let fixture = ImportFixture::start().await;
    let asset = fixture.create_asset(json!({ "tag": "A-1" })).await;
    fixture
        .client
        .delete_record("assets", &asset)
        .await
        .expect_json();

    let import = fixture.import_file("Tag,Name\nA-1,Fan\n").await;

    assert_eq!(get_counts(&import), [1, 0, 0, 0]);
}

#[tokio::test]
async fn tag_repeated_in_the_file_is_imported_with_a_warning() {
    let fixture = ImportFixture::start().await;

    let import = fixture.import_file(REPEATED_TAG_FILE).await;

    let warnings = fixture
        .get_resource(&import, "/problems?severity=warning")
        .await
        .expect_json();
    assert_eq!(get_counts(&import), [2, 0, 0, 0]);
    assert_eq!(
        list_property(&warnings["items"], "reason"),
        ["“A-1” is also the tag in row 2. This row became a separate asset."]
    );
}

#[tokio::test]
async fn same_file_imported_again_is_skipped() {
    let fixture = ImportFixture::start().await;
    fixture.import_file(REPEATED_TAG_FILE).await;

    let import = fixture.import_file(REPEATED_TAG_FILE).await;

    assert_eq!(get_counts(&import), [0, 0, 2, 0]);
}

#[tokio::test]
async fn two_rows_with_the_tag_of_one_asset_lose_neither_row() {
    let fixture = ImportFixture::start().await;
    fixture
        .create_asset(json!({ "tag": "A-1", "name": "Fan" }))
        .await;

    fixture.import_file(REPEATED_TAG_FILE).await;

    assert_eq!(
        list_property(&fixture.list_records("assets").await, "name"),
        ["Pump", "Fan"]
    );
}

#[tokio::test]
async fn change_for_a_tag_that_several_assets_have_is_rejected() {
    let fixture = ImportFixture::start().await;
    fixture.import_file(REPEATED_TAG_FILE).await;

    let import = fixture.import_file("Tag,Brand\nA-1,Wilo\n").await;

    assert_eq!(get_counts(&import), [0, 0, 0, 1]);
}

#[tokio::test]
async fn placeholder_tag_never_updates_an_asset() {
    let fixture = ImportFixture::start().await;
    fixture.import_file("Tag,Name\nN/A,Pump\n").await;

    let import = fixture.import_file("Tag,Name\nN/A,Fan\n").await;

    assert_eq!(get_counts(&import), [1, 0, 0, 0]);
}
