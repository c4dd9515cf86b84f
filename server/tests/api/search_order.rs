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
