use super::*;

#[tokio::test]
async fn refused_write_does_not_affect_the_rest_of_its_batch() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;

    let results = server
        .store_assets(&inventory, &["", "Pump 1", "", "Pump 2"])
        .await;

    let names: Vec<_> = results
        .iter()
        .map(|result| result.as_ref().ok().map(|asset| asset.name.as_str()))
        .collect();
    assert_eq!(names, [None, Some("Pump 1"), None, Some("Pump 2")]);
    assert_eq!(server.count_rows("assets").await, 2);
}

#[tokio::test]
async fn each_asset_of_a_batch_gets_a_label_and_a_history_entry() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;

    server.store_assets(&inventory, &["Pump"; 250]).await;

    assert_eq!(server.count_rows("labels").await, 250);
    assert_eq!(server.count_rows("history_entries").await, 250);
}
