mod access;
mod content;
mod fixtures;
mod lifecycle;

use std::io::Cursor;

use calamine::{Data, Range, Reader, Xlsx};

pub use self::content::run_poppler;
use self::fixtures::*;
use crate::support::*;

/// Asks for the whole inventory as a workbook, unless `overrides` says otherwise.
pub async fn post_export(client: &TestClient, inventory: &Value, overrides: Value) -> TestResponse {
    let body = json!({ "inventoryId": inventory["id"], "format": "xlsx", "includePhotos": false });
    client.post("/exports", &merge_json(&body, overrides)).await
}

/// Returns the export once it is ready or has failed.
async fn wait_for_export(client: &TestClient, export: &Value) -> Value {
    let path = format!("/exports/{}", get_id(export));
    wait_until("the export has finished", async || {
        client.get(&path).await.expect_json()["status"] != "queued"
    })
    .await;
    client.get(&path).await.expect_json()
}

async fn run_export(client: &TestClient, inventory: &Value, overrides: Value) -> Value {
    let export = post_export(client, inventory, overrides)
        .await
        .expect_json();
    wait_for_export(client, &export).await
}

async fn get_export_file(client: &TestClient, export: &Value) -> TestResponse {
    client
        .get(&format!("/exports/{}/file", get_id(export)))
        .await
}

pub async fn export_file(client: &TestClient, inventory: &Value, overrides: Value) -> TestResponse {
    let export = run_export(client, inventory, overrides).await;
    assert_eq!(export["status"], "ready");
    get_export_file(client, &export).await
}

pub struct Sheet(Range<Data>);

impl Sheet {
    pub fn read(file: &TestResponse, name: &str) -> Self {
        let mut workbook = Xlsx::new(Cursor::new(&file.body)).unwrap();
        Self(workbook.worksheet_range(name).unwrap())
    }

    /// The cells below `header`.
    pub fn get_column(&self, header: &str) -> Vec<Data> {
        let headers = self.0.headers().unwrap();
        let index = headers.iter().position(|text| text == header).unwrap();
        self.0
            .rows()
            .skip(1)
            .map(|row| row[index].clone())
            .collect()
    }
}

async fn export_assets(client: &TestClient, inventory: &Value, overrides: Value) -> Sheet {
    Sheet::read(&export_file(client, inventory, overrides).await, "Assets")
}
