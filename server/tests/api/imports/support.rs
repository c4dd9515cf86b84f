pub use crate::support::*;

/// A server with one inventory, into which `client` imports.
pub struct ImportFixture {
    pub server: TestServer,
    pub client: TestClient,
    pub inventory: Value,
}

impl ImportFixture {
    pub async fn start() -> Self {
        let server = TestServer::start().await;
        let inventory = server.owner.create_inventory().await;
        Self {
            client: server.owner.clone(),
            server,
            inventory,
        }
    }

    pub async fn post_file(&self, file: impl AsRef<[u8]>) -> TestResponse {
        self.client.post_register(&self.inventory, file).await
    }

    pub async fn upload_file(&self, file: impl AsRef<[u8]>) -> Value {
        self.post_file(file).await.expect_json()
    }

    /// `action` is the last path segment, such as `preview` or `commit`.
    pub async fn post_action(&self, import: &Value, action: &str, body: Value) -> TestResponse {
        self.client
            .post(&format!("/imports/{}/{action}", get_id(import)), &body)
            .await
    }

    pub async fn commit_preview(&self, preview: &Value) -> TestResponse {
        self.post_action(preview, "commit", json!({ "mapping": preview["mapping"] }))
            .await
    }

    pub async fn get_resource(&self, import: &Value, suffix: &str) -> TestResponse {
        self.client
            .get(&format!("/imports/{}{suffix}", get_id(import)))
            .await
    }

    /// Reads as the owner, because `client` may have lost its access.
    pub async fn wait_for_import(&self, import: &Value) -> Value {
        self.server.wait_for_jobs().await;
        self.server
            .owner
            .get(&format!("/imports/{}", get_id(import)))
            .await
            .expect_json()
    }

    /// Imports `file` with its suggested mapping, and returns the result.
    pub async fn import_file(&self, file: impl AsRef<[u8]>) -> Value {
        let preview = self.upload_file(file).await;
        self.wait_for_import(&self.commit_preview(&preview).await.expect_json())
            .await
    }

    pub async fn create_asset(&self, fields: Value) -> Value {
        self.client.create_asset_in(&self.inventory, fields).await
    }

    /// Creates a folder or a location.
    pub async fn create_node(&self, collection: &str, fields: Value) -> Value {
        let fields = merge_json(&fields, json!({ "inventoryId": self.inventory["id"] }));
        self.client.create_record(collection, fields).await
    }

    /// In the order of their last change.
    pub async fn list_records(&self, collection: &str) -> Value {
        self.client.pull_changes().await[collection].take()
    }
}

/// Created, updated, skipped and rejected.
pub fn get_counts(import: &Value) -> [i64; 4] {
    [
        "createdCount",
        "updatedCount",
        "skippedCount",
        "rejectedCount",
    ]
    .map(|key| import[key].as_i64().unwrap())
}
