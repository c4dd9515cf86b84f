//! Builders and requests for records, which tests handle as JSON.

use reqwest::multipart::{Form, Part};

use super::*;

/// Returns `base` with the properties of `overrides` replaced.
pub fn merge_json(base: &Value, overrides: Value) -> Value {
    let mut merged = base.clone();
    for (key, value) in overrides.as_object().unwrap() {
        merged[key] = value.clone();
    }
    merged
}

pub fn get_id(record: &Value) -> Uuid {
    record["id"].as_str().unwrap().parse().unwrap()
}

/// Returns the value of `key` in each element of the array `records`.
pub fn list_property(records: &Value, key: &str) -> Vec<Value> {
    records
        .as_array()
        .unwrap()
        .iter()
        .map(|record| record[key].clone())
        .collect()
}

/// Adds a new id and version 0 to `fields`.
pub fn build_record(fields: Value) -> Value {
    merge_json(&json!({ "id": Uuid::new_v4(), "version": 0 }), fields)
}

pub fn build_inventory() -> Value {
    build_record(json!({ "name": "Plant A", "siteKind": "plant" }))
}

impl TestClient {
    /// `collection` is the first path segment, such as `assets` or `asset-types`.
    pub async fn put_record(&self, collection: &str, record: &Value) -> TestResponse {
        self.put(&format!("/{collection}/{}", get_id(record)), record)
            .await
    }

    pub async fn create_record(&self, collection: &str, fields: Value) -> Value {
        self.put_record(collection, &build_record(fields))
            .await
            .expect_json()
    }

    /// Sends `record` with the properties of `changes` replaced.
    pub async fn edit_record(
        &self,
        collection: &str,
        record: &Value,
        changes: Value,
    ) -> TestResponse {
        self.put_record(collection, &merge_json(record, changes))
            .await
    }

    pub async fn delete_record(&self, collection: &str, record: &Value) -> TestResponse {
        self.delete(&format!(
            "/{collection}/{}?version={}",
            get_id(record),
            record["version"]
        ))
        .await
    }

    pub async fn restore_record(&self, collection: &str, record: &Value) -> TestResponse {
        let path = format!("/{collection}/{}/restore", get_id(record));
        send_request(self.build_request(Method::POST, &path)).await
    }

    /// Returns the first page of `/sync`.
    pub async fn pull_changes(&self) -> Value {
        self.get("/sync").await.expect_json()
    }

    /// `changes` holds any of `plan`, `planExpiresAt` and `credits`.
    pub async fn set_plan(&self, changes: Value) {
        self.post("/dev/plan", &changes).await.expect_json();
    }

    pub async fn get_credits(&self) -> i64 {
        self.pull_changes().await["workspace"]["credits"]
            .as_i64()
            .unwrap()
    }

    pub async fn create_inventory(&self) -> Value {
        self.create_record("inventories", build_inventory()).await
    }

    pub async fn get_asset_type(&self, name: &str) -> Value {
        let page = self.get("/sync?collections=assetTypes").await.expect_json();
        let mut asset_types = page["assetTypes"].as_array().unwrap().iter();
        asset_types
            .find(|asset_type| asset_type["name"] == name)
            .unwrap()
            .clone()
    }

    /// Returns an unsaved asset named `Pump 1` of the type Pump.
    pub async fn build_asset(&self, inventory: &Value, overrides: Value) -> Value {
        let asset_type = self.get_asset_type("Pump").await;
        let fields =
            json!({ "inventoryId": inventory["id"], "typeId": asset_type["id"], "name": "Pump 1" });
        build_record(merge_json(&fields, overrides))
    }

    pub async fn create_asset_in(&self, inventory: &Value, overrides: Value) -> Value {
        let asset = self.build_asset(inventory, overrides).await;
        self.put_record("assets", &asset).await.expect_json()
    }

    /// Creates an asset in a new inventory.
    pub async fn create_asset(&self) -> Value {
        self.create_asset_in(&self.create_inventory().await, json!({}))
            .await
    }

    pub async fn post_photo(&self, asset_id: Uuid, slot: &str, file: Vec<u8>) -> TestResponse {
        let form = Form::new()
            .text("assetId", asset_id.to_string())
            .text("slot", slot.to_owned())
            .part("file", Part::bytes(file).file_name("photo.jpg"));
        send_request(self.build_request(Method::POST, "/photos").multipart(form)).await
    }

    pub async fn post_register(&self, inventory: &Value, file: impl AsRef<[u8]>) -> TestResponse {
        let part = Part::bytes(file.as_ref().to_vec()).file_name("register.csv");
        let form = Form::new()
            .text("inventoryId", get_id(inventory).to_string())
            .part("file", part);
        send_request(self.build_request(Method::POST, "/imports").multipart(form)).await
    }

    /// Uploads a small JPEG and returns an entry for an asset's `photos`.
    pub async fn upload_photo(&self, asset_id: Uuid, slot: &str) -> Value {
        let photo = self
            .post_photo(asset_id, slot, build_jpeg(64, 48))
            .await
            .expect_json();
        merge_json(&photo, json!({ "slot": slot }))
    }

    pub async fn create_asset_with_photo(&self, inventory: &Value, slot: &str) -> Value {
        let id = Uuid::new_v4();
        let photo = self.upload_photo(id, slot).await;
        self.create_asset_in(inventory, json!({ "id": id, "photos": [photo] }))
            .await
    }
}
