use super::support::*;

#[tokio::test]
async fn row_becomes_an_asset_with_its_values() {
    let fixture = ImportFixture::start().await;

    let import = fixture
        .import_file(
            "Tag;Name;Type;Make;Model;Serial;Barcode;Condition;Notes;Purchased;Price\n\
             007;Feed pump;pump;Wilo;Z25;0042;000123;broken;Leaks;31.12.2023;1.000,99 €\n",
        )
        .await;

    let asset = &fixture.list_records("assets").await[0];
    let expected = json!({
        "tag": "007", "name": "Feed pump", "brand": "Wilo", "model": "Z25", "serialNumber": "0042",
        "barcode": "000123", "condition": "out_of_service", "description": "Leaks",
        "typeId": fixture.client.get_asset_type("Pump").await["id"], "isPublic": false,
        "customFields": { "purchaseDate": "2023-12-31", "purchaseCost": 1000.99 },
    });
    assert_eq!(import["status"], "done");
    assert_eq!(*asset, merge_json(asset, expected));
}

#[tokio::test]
async fn row_without_a_name_gets_a_composed_one() {
    let fixture = ImportFixture::start().await;

    fixture.import_file("Make,Model\nFord,F450\n").await;

    assert_eq!(fixture.list_records("assets").await[0]["name"], "Ford F450");
}

#[tokio::test]
async fn identical_rows_without_tags_become_separate_assets() {
    let fixture = ImportFixture::start().await;

    let import = fixture.import_file("Name\nChair\nChair\n").await;

    assert_eq!(get_counts(&import), [2, 0, 0, 0]);
}

#[tokio::test]
async fn unknown_type_is_created_once() {
    let fixture = ImportFixture::start().await;

    fixture
        .import_file("Name,Category\nLift 1,Elevator\nLift 2,ELEVATOR\n")
        .await;

    let type_id = fixture.client.get_asset_type("Elevator").await["id"].take();
    assert_eq!(
        list_property(&fixture.list_records("assets").await, "typeId"),
        [type_id.clone(), type_id]
    );
}

#[tokio::test]
async fn history_names_the_user_who_imported() {
    let fixture = ImportFixture::start().await;

    fixture.import_file("Name\nPump\n").await;

    let asset_id = get_id(&fixture.list_records("assets").await[0]);
    let history = fixture
        .client
        .get(&format!("/assets/{asset_id}/history"))
        .await
        .expect_json();
    assert_eq!(history[0]["userEmail"], OWNER_EMAIL);
}

#[tokio::test]
async fn list_has_the_committed_imports_of_an_inventory() {
    let fixture = ImportFixture::start().await;
    let import = fixture.import_file("Name\nPump\n").await;
    fixture.upload_file("Name\nFan\n").await;

    let response = fixture
        .client
        .get(&format!(
            "/imports?inventoryId={}",
            get_id(&fixture.inventory)
        ))
        .await;

    assert_eq!(response.expect_json(), json!([import]));
}
