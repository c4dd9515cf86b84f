mod examples;
mod expected_list;
mod last_observation;
mod lifecycle;
mod observations;
mod report;

use crate::support::*;

const FINISHED_AT: &str = "2027-01-09T16:00:00Z";

/// An audit that expects `Pump 1` in `Line 1`.
struct AuditFixture {
    server: TestServer,
    inventory: Value,
    location: Value,
    asset: Value,
    audit: Value,
}

impl AuditFixture {
    async fn start() -> Self {
        let server = TestServer::start().await;
        let inventory = server.owner.create_inventory().await;
        let location = server.owner.create_location(&inventory, &Value::Null).await;
        let asset = server
            .owner
            .create_asset_in(&inventory, json!({ "locationId": location["id"] }))
            .await;
        let audit = create_audit(&server.owner, &inventory, 1).await;
        let groups = json!([{ "nodePath": [location["id"]], "assetIds": [asset["id"]] }]);
        put_chunk(&server.owner, &audit, groups).await.expect_json();
        Self {
            server,
            inventory,
            location,
            asset,
            audit,
        }
    }

    /// Scans the asset in its location as the owner, unless `overrides` says otherwise.
    async fn observe_asset(&self, overrides: Value) -> TestResponse {
        let fields = json!({ "assetId": self.asset["id"], "nodePath": [self.location["id"]] });
        put_observation(
            &self.server.owner,
            &self.audit,
            merge_json(&fields, overrides),
        )
        .await
    }

    async fn finish_audit(&self) -> Value {
        let changes = json!({ "finishedAt": FINISHED_AT });
        self.server
            .owner
            .edit_record("audits", &self.audit, changes)
            .await
            .expect_json()
    }

    async fn get_summary(&self) -> Value {
        let path = format!("/audits/{}", get_id(&self.audit));
        self.server.owner.get(&path).await.expect_json()
    }
}

pub async fn create_audit(client: &TestClient, inventory: &Value, expected_count: usize) -> Value {
    let fields = json!({ "inventoryId": inventory["id"], "name": "Annual count", "expectedCount": expected_count });
    client.create_record("audits", fields).await
}

fn build_audit_record(audit: &Value, fields: Value) -> Value {
    let references = json!({ "inventoryId": audit["inventoryId"], "auditId": audit["id"] });
    build_record(merge_json(&references, fields))
}

pub async fn put_chunk(client: &TestClient, audit: &Value, asset_groups: Value) -> TestResponse {
    let chunk = build_audit_record(audit, json!({ "assetGroups": asset_groups }));
    client.put_record("audit-chunks", &chunk).await
}

pub async fn put_observation(client: &TestClient, audit: &Value, fields: Value) -> TestResponse {
    let observation = build_audit_record(audit, merge_json(&json!({ "kind": "scan" }), fields));
    client.put_record("audit-observations", &observation).await
}

async fn get_results(client: &TestClient, audit: &Value, query_string: &str) -> Value {
    let path = format!("/audits/{}/results?{query_string}", get_id(audit));
    client.get(&path).await.expect_json()
}
