use crate::{
    search::{list_search_examples, start_with_assets},
    support::*,
};

/// Follows `nextCursor` through pages of two assets.
async fn list_all_names(client: &TestClient, query_string: &str) -> Vec<Value> {
    let mut names = Vec::new();
    let mut cursor = Some(String::new());
    while let Some(page_cursor) = cursor {
        let path = format!("/assets?{query_string}&limit=2&cursor={page_cursor}");
        let page = client.get(&path).await.expect_json();
        names.extend(list_property(&page["items"], "name"));
        cursor = page["nextCursor"].as_str().map(str::to_owned);
    }
    names
}

fn build_named_assets(names: &[Value]) -> impl DoubleEndedIterator<Item = Value> {
    names.iter().map(|name| json!({ "name": name }))
}

#[tokio::test]
async fn the_default_order_is_newest_first() {
    let server = start_with_assets(build_named_assets(&[json!("A"), json!("C"), json!("B")])).await;

    assert_eq!(list_all_names(&server.owner, "").await, ["B", "C", "A"]);
}

#[tokio::test]
async fn names_sort_as_in_the_shared_examples() {
    let expected_names = list_search_examples("namesInOrder");
    let server = start_with_assets(build_named_assets(&expected_names).rev()).await;

    assert_eq!(
        list_all_names(&server.owner, "sort=name").await,
        expected_names
    );
}

#[tokio::test]
async fn every_order_pages_through_each_asset_once() {
    let expected_names = ["A", "B", "C", "D", "E"].map(Value::from);
    let server = start_with_assets(build_named_assets(&expected_names)).await;
    let sorts = "createdAt updatedAt capturedAt name tag serialNumber brand model barcode \
                 condition type location inventory customField";

    for sort in sorts.split(' ') {
        for direction in ["asc", "desc"] {
            let query_string = format!("sort={sort}&direction={direction}&fieldKey=power");
            let mut names = list_all_names(&server.owner, &query_string).await;
            names.sort_by_key(Value::to_string);
            assert_eq!(names, expected_names, "{query_string}");
        }
    }
}

#[tokio::test]
async fn a_number_field_sorts_by_value_with_missing_values_last() {
    let assets = [100.0, -40.0, 9.5, 0.0, -3.5]
        .map(|cost| json!({ "name": cost.to_string(), "customFields": { "purchaseCost": cost } }));
    let server = start_with_assets(assets.into_iter().chain([json!({ "name": "None" })])).await;
    let sort = "sort=customField&fieldKey=purchaseCost";

    let ascending = list_all_names(&server.owner, sort).await;
    let descending = list_all_names(&server.owner, &format!("{sort}&direction=desc")).await;

    assert_eq!(ascending, ["-40", "-3.5", "0", "9.5", "100", "None"]);
    assert_eq!(descending, ["100", "9.5", "0", "-3.5", "-40", "None"]);
}

#[tokio::test]
async fn a_text_field_sorts_its_numbers_by_value() {
    let assets = ["11 kW", "110 kW", "7.5 kW"]
        .map(|power| json!({ "name": power, "customFields": { "power": power } }));
    let server = start_with_assets(assets).await;

    let names = list_all_names(&server.owner, "sort=customField&fieldKey=power").await;

    assert_eq!(names, ["7.5 kW", "11 kW", "110 kW"]);
}

#[tokio::test]
async fn types_sort_by_their_names() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    for name in ["Pump", "Furniture", "Motor"] {
        let fields =
            json!({ "name": name, "typeId": server.owner.get_asset_type(name).await["id"] });
        server.owner.create_asset_in(&inventory, fields).await;
    }

    assert_eq!(
        list_all_names(&server.owner, "sort=type").await,
        ["Furniture", "Motor", "Pump"]
    );
}

#[tokio::test]
async fn locations_and_folders_sort_by_their_names_with_unplaced_assets_last() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let inventory = owner.create_inventory().await;
    let create_node = async |collection, name| {
        let fields = json!({ "inventoryId": inventory["id"], "name": name });
        owner.create_record(collection, fields).await["id"].take()
    };
    let room_10 = create_node("locations", "Room 10").await;
    let room_2 = create_node("locations", "Room 2").await;
    let hall = create_node("folders", "Hall").await;
    create_node("locations", "Attic").await;
    for fields in [
        json!({ "name": "F" }),
        json!({ "name": "G" }),
        json!({ "name": "H" }),
        json!({ "name": "E", "locationId": room_10 }),
        json!({ "name": "B", "locationId": room_2 }),
        json!({ "name": "C", "locationId": room_2 }),
        json!({ "name": "D", "locationId": room_2 }),
        json!({ "name": "A", "folderId": hall }),
    ] {
        owner.create_asset_in(&inventory, fields).await;
    }

    for filter in ["", "condition=good"] {
        let sort = format!("{filter}&sort=location");
        let ascending = list_all_names(owner, &sort).await;
        let descending = list_all_names(owner, &format!("{sort}&direction=desc")).await;

        assert_eq!(ascending, ["A", "B", "C", "D", "E", "F", "G", "H"]);
        assert_eq!(descending, ["E", "D", "C", "B", "A", "H", "G", "F"]);
    }
}

#[tokio::test]
async fn inventories_sort_by_their_current_names() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    for name in ["Plant", "Office"] {
        let inventory = owner.create_inventory().await;
        let fields = json!({ "name": name });
        owner.create_asset_in(&inventory, fields.clone()).await;
        owner.edit_record("inventories", &inventory, fields).await;
    }

    let names = list_all_names(owner, "sort=inventory").await;

    assert_eq!(names, ["Office", "Plant"]);
}

#[tokio::test]
async fn assets_without_a_value_come_last_in_both_directions() {
    let assets = ["2", "3", "1"].map(|digit| {
        json!({
            "name": digit, "brand": digit, "barcode": digit,
            "capturedAt": format!("2024-07-0{digit}T08:00:00Z"),
        })
    });
    let blank_assets = std::iter::repeat_n(json!({ "name": "None" }), 2);
    let server = start_with_assets(blank_assets.chain(assets)).await;

    for sort in ["sort=brand", "sort=barcode", "sort=capturedAt"] {
        let ascending = list_all_names(&server.owner, &format!("{sort}&direction=asc")).await;
        let descending = list_all_names(&server.owner, &format!("{sort}&direction=desc")).await;

        assert_eq!(ascending, ["1", "2", "3", "None", "None"], "{sort}");
        assert_eq!(descending, ["3", "2", "1", "None", "None"], "{sort}");
    }
}

#[tokio::test]
async fn a_search_in_name_order_includes_an_asset_whose_text_exceeds_an_index_row() {
    // Distinct characters, because PostgreSQL compresses an index row.
    let build_text = |start: u32| -> String {
        let code_points = (0..200).map(|index| 0x20000 + start + index * 97);
        code_points.filter_map(char::from_u32).collect()
    };
    let long_asset = json!({
        "name": "Pump 2", "brand": build_text(0), "model": build_text(1),
        "serialNumber": build_text(2), "barcode": build_text(3),
    });
    let names = ["Pump 10", "Fan", "Pump 1"].map(Value::from);
    let server = start_with_assets(build_named_assets(&names).chain([long_asset])).await;

    let names = list_all_names(&server.owner, "query=pump&sort=name").await;

    assert_eq!(names, ["Pump 1", "Pump 2", "Pump 10"]);
}
