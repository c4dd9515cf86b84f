use std::{cell::Cell, collections::HashSet};

use futures::future::join_all;

use crate::support::*;

async fn pull_next_page(client: &TestClient, page: &Value) -> Value {
    let cursor = page["nextCursor"].as_str().unwrap();
    client
        .get(&format!("/sync?since={cursor}"))
        .await
        .expect_json()
}

async fn create_copies(client: &TestClient, asset: &Value, count: usize) {
    for _ in 0..count {
        client
            .edit_record("assets", asset, json!({ "id": Uuid::new_v4() }))
            .await
            .expect_json();
    }
}

#[tokio::test]
async fn pull_at_the_last_cursor_is_empty_and_keeps_the_cursor() {
    let server = TestServer::start().await;
    server.owner.create_asset().await;
    let page = server.owner.pull_changes().await;

    let next_page = pull_next_page(&server.owner, &page).await;

    assert_eq!(next_page["assets"], json!([]));
    assert_eq!(next_page["nextCursor"], page["nextCursor"]);
    assert_eq!(
        next_page["accessibleInventoryIds"],
        page["accessibleInventoryIds"]
    );
}

#[tokio::test]
async fn pull_after_a_delete_returns_only_the_tombstone() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let page = server.owner.pull_changes().await;
    let tombstone = server
        .owner
        .delete_record("assets", &asset)
        .await
        .expect_json();

    let next_page = pull_next_page(&server.owner, &page).await;

    assert_eq!(next_page["assets"], json!([tombstone]));
    assert_eq!(next_page["inventories"], json!([]));
}

/// The writers use two instances, so that the in-process lock alone cannot order them.
#[tokio::test]
async fn cursor_skips_no_record_under_8_concurrent_writers() {
    let server = TestServer::start().await;
    let second_instance = server.start_second_instance(|_, _| {}).await;
    let inventory = server.owner.create_inventory().await;
    let asset = server.owner.build_asset(&inventory, json!({})).await;
    let mut page = server.owner.pull_changes().await;
    let mut received_ids = Vec::new();
    let is_writing = Cell::new(true);

    let writers = async {
        let clients = [&server.owner, &second_instance.owner]
            .into_iter()
            .cycle()
            .take(8);
        join_all(clients.map(|client| create_copies(client, &asset, 40))).await;
        is_writing.set(false);
    };
    let reader = async {
        let mut is_last_pull = false;
        while !is_last_pull {
            is_last_pull = !is_writing.get();
            page = pull_next_page(&server.owner, &page).await;
            received_ids.extend(list_property(&page["assets"], "id"));
        }
    };
    tokio::join!(writers, reader);

    assert_eq!(received_ids.len(), 320);
    assert_eq!(received_ids.iter().collect::<HashSet<_>>().len(), 320);
}

#[tokio::test]
async fn page_holds_the_oldest_changes_across_all_collections() {
    let server = TestServer::start().await;
    let first_inventory = server.owner.create_inventory().await;
    server
        .store_assets(&first_inventory, &["Pump"; 2_000])
        .await;
    let second_inventory = server.owner.create_inventory().await;

    let first_page = server.owner.pull_changes().await;
    let second_page = pull_next_page(&server.owner, &first_page).await;

    // The owner, 11 asset types and the first inventory precede the assets.
    assert_eq!(first_page["totalChangeCount"], 2_014);
    assert_eq!(first_page["inventories"], json!([first_inventory]));
    assert_eq!(list_property(&first_page["assets"], "id").len(), 1_987);
    assert_eq!(first_page["hasMore"], true);
    assert_eq!(second_page["inventories"], json!([second_inventory]));
    assert_eq!(list_property(&second_page["assets"], "id").len(), 13);
    assert_eq!(second_page["hasMore"], false);
}

#[tokio::test]
async fn cursor_advances_after_the_database_clock_is_set_back() {
    let server = TestServer::start().await;
    server
        .execute_sql("UPDATE workspaces SET last_change_timestamp = now() + interval '1 hour'")
        .await;
    let page = server.owner.pull_changes().await;
    let inventory = server.owner.create_inventory().await;

    let next_page = pull_next_page(&server.owner, &page).await;

    assert_eq!(next_page["inventories"], json!([inventory]));
}

#[tokio::test]
async fn malformed_cursor_returns_422() {
    let server = TestServer::start().await;

    for since in ["yesterday", "-9999-01-01T00:00:00Z"] {
        let response = server.owner.get(&format!("/sync?since={since}")).await;

        response.assert_invalid_field("since");
    }
}

#[tokio::test]
async fn renewed_epoch_appears_in_an_empty_pull() {
    let server = TestServer::start().await;
    let page = server.owner.pull_changes().await;

    let epoch = platemark_server::sync::renew_sync_epoch(&server.state.database)
        .await
        .unwrap();

    assert_ne!(page["syncEpoch"], json!(epoch));
    assert_eq!(
        pull_next_page(&server.owner, &page).await["syncEpoch"],
        json!(epoch)
    );
}

#[tokio::test]
async fn page_holds_fewer_assets_when_their_texts_are_long() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    server.store_assets(&inventory, &["Pump"; 200]).await;
    server
        .execute_sql("UPDATE assets SET description = repeat('泵', 5000)")
        .await;

    let first_page = server.owner.pull_changes().await;
    let second_page = pull_next_page(&server.owner, &first_page).await;

    assert_eq!(list_property(&first_page["assets"], "id").len(), 125);
    assert_eq!(list_property(&second_page["assets"], "id").len(), 75);
}
