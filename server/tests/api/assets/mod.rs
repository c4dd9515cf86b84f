mod batches;
mod custom_fields;
mod history;
mod references;
mod tags;
mod versions;

use crate::support::*;

/// Sends a new asset with `overrides`, in a new inventory.
async fn put_new_asset(server: &TestServer, overrides: Value) -> TestResponse {
    let inventory = server.owner.create_inventory().await;
    let asset = server.owner.build_asset(&inventory, overrides).await;
    server.owner.put_record("assets", &asset).await
}

async fn edit_asset(server: &TestServer, asset: &Value, changes: Value) -> TestResponse {
    server.owner.edit_record("assets", asset, changes).await
}
