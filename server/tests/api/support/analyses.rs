use super::*;

impl TestClient {
    pub async fn post_analysis(&self, asset: &Value) -> TestResponse {
        let path = format!("/assets/{}/analyses", get_id(asset));
        self.post(&path, &json!({ "id": Uuid::new_v4() })).await
    }

    /// Creates an asset with a nameplate photo in a new inventory.
    pub async fn create_analyzable_asset(&self) -> Value {
        self.create_asset_with_photo(&self.create_inventory().await, "nameplate")
            .await
    }

    /// Returns a new asset and its queued analysis.
    pub async fn start_analysis(&self) -> (Value, Value) {
        let asset = self.create_analyzable_asset().await;
        let analysis = self.post_analysis(&asset).await.expect_json();
        (asset, analysis)
    }

    pub async fn get_analysis(&self, analysis: &Value) -> Value {
        self.get(&format!("/analyses/{}", get_id(analysis)))
            .await
            .expect_json()
    }

    /// Returns the analysis once it has finished.
    pub async fn wait_for_analysis(&self, analysis: &Value) -> Value {
        wait_until("the analysis finishes", async || {
            let current = self.get_analysis(analysis).await;
            current["status"] != "queued" && current["status"] != "running"
        })
        .await;
        self.get_analysis(analysis).await
    }
}
