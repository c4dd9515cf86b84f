use super::*;

fn generate_ids(count: usize) -> Vec<Uuid> {
    (0..count).map(|_| Uuid::new_v4()).collect()
}

fn build_groups(asset_count: usize) -> Value {
    json!([{ "nodePath": [], "assetIds": generate_ids(asset_count) }])
}

#[tokio::test]
async fn asset_stays_expected_in_its_location_after_a_move() {
    let AuditFixture {
        server,
        asset,
        audit,
        ..
    } = AuditFixture::start().await;

    server
        .owner
        .edit_record("assets", &asset, json!({ "locationId": null }))
        .await
        .expect_json();

    let page = get_results(&server.owner, &audit, "").await;
    assert_eq!(page["items"][0]["expectedPathNames"], json!(["Line 1"]));
}

#[tokio::test]
async fn asset_stays_expected_after_its_deletion() {
    let AuditFixture {
        server,
        asset,
        audit,
        ..
    } = AuditFixture::start().await;

    server
        .owner
        .delete_record("assets", &asset)
        .await
        .expect_json();

    let page = get_results(&server.owner, &audit, "outcome=missing").await;
    assert_eq!(list_property(&page["items"], "isAssetDeleted"), [true]);
}

#[tokio::test]
async fn chunk_past_the_expected_count_returns_422() {
    let AuditFixture { server, audit, .. } = AuditFixture::start().await;

    let response = put_chunk(&server.owner, &audit, build_groups(1)).await;

    response.assert_invalid_field("assetGroups");
}

#[tokio::test]
async fn chunk_of_1001_assets_returns_422() {
    let AuditFixture {
        server, inventory, ..
    } = AuditFixture::start().await;
    let audit = create_audit(&server.owner, &inventory, 1_001).await;

    let response = put_chunk(&server.owner, &audit, build_groups(1_001)).await;

    response.assert_invalid_field("assetGroups");
}

#[tokio::test]
async fn largest_possible_chunk_fits_in_a_request() {
    let AuditFixture {
        server, inventory, ..
    } = AuditFixture::start().await;
    let audit = create_audit(&server.owner, &inventory, 1_000).await;
    let groups =
        (0..1_000).map(|_| json!({ "nodePath": generate_ids(21), "assetIds": generate_ids(1) }));

    let response = put_chunk(&server.owner, &audit, groups.collect()).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn list_of_50000_assets_is_counted_in_full() {
    let AuditFixture {
        server, inventory, ..
    } = AuditFixture::start().await;
    let audit = create_audit(&server.owner, &inventory, 50_000).await;

    for _ in 0..50 {
        put_chunk(&server.owner, &audit, build_groups(1_000))
            .await
            .expect_json();
    }

    let summary = server
        .owner
        .get(&format!("/audits/{}", get_id(&audit)))
        .await
        .expect_json();
    assert_eq!(summary["counts"]["missing"], 50_000);
}

#[tokio::test]
async fn results_continue_at_the_next_offset() {
    let AuditFixture {
        server, inventory, ..
    } = AuditFixture::start().await;
    let audit = create_audit(&server.owner, &inventory, 201).await;
    put_chunk(&server.owner, &audit, build_groups(201))
        .await
        .expect_json();
    let first_page = get_results(&server.owner, &audit, "").await;

    let query_string = format!("offset={}", first_page["nextOffset"]);
    let last_page = get_results(&server.owner, &audit, &query_string).await;

    assert_eq!(list_property(&last_page["items"], "outcome"), ["missing"]);
    assert_eq!(last_page["nextOffset"], Value::Null);
}

#[tokio::test]
async fn results_name_no_record_of_another_inventory() {
    let AuditFixture {
        server,
        asset,
        location,
        ..
    } = AuditFixture::start().await;
    let other_owner = server.sign_up("other@example.com").await;
    let audit = create_audit(&other_owner, &other_owner.create_inventory().await, 1).await;
    let groups = json!([{ "nodePath": [location["id"]], "assetIds": [asset["id"]] }]);
    put_chunk(&other_owner, &audit, groups).await.expect_json();

    let page = get_results(&other_owner, &audit, "").await;

    assert_eq!(list_property(&page["items"], "assetName"), [Value::Null]);
    assert_eq!(page["items"][0]["expectedPathNames"], json!([]));
}
