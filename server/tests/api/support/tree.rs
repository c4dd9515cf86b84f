//! Requests for folders, locations and asset lists.

use super::*;

impl TestClient {
    /// `parent` is a folder, or null for the inventory root.
    pub async fn create_folder(&self, inventory: &Value, parent: &Value) -> Value {
        let fields =
            json!({ "inventoryId": inventory["id"], "parentId": parent["id"], "name": "Hall" });
        self.create_record("folders", fields).await
    }

    /// `folder` is null for the inventory root.
    pub async fn create_location(&self, inventory: &Value, folder: &Value) -> Value {
        let fields =
            json!({ "inventoryId": inventory["id"], "folderId": folder["id"], "name": "Line 1" });
        self.create_record("locations", fields).await
    }

    pub async fn delete_folder_with_assets(
        &self,
        folder: &Value,
        asset_ids: Value,
    ) -> TestResponse {
        let path = format!("/folders/{}?version={}", get_id(folder), folder["version"]);
        let request = self.build_request(Method::DELETE, &path);
        send_request(request.json(&json!({ "deleteAssetIds": asset_ids }))).await
    }

    pub async fn reload_asset(&self, asset: &Value) -> Value {
        self.get(&format!("/assets/{}", get_id(asset)))
            .await
            .expect_json()
    }

    /// Returns the names on the first page of `/assets?{query_string}`.
    pub async fn list_asset_names(&self, query_string: &str) -> Vec<Value> {
        let page = self
            .get(&format!("/assets?{query_string}"))
            .await
            .expect_json();
        list_property(&page["items"], "name")
    }
}
