mod mail;
mod writes;

use crate::support::*;

fn build_incident(asset: &Value, overrides: Value) -> Value {
    let fields = json!({ "assetId": asset["id"], "priority": "low", "description": "Oil leak" });
    build_record(merge_json(&fields, overrides))
}

pub async fn put_incident(client: &TestClient, asset: &Value, overrides: Value) -> TestResponse {
    client
        .put_record("incidents", &build_incident(asset, overrides))
        .await
}
