//! Runs the examples of folder moves and deletions that also test the app.

use crate::support::*;

const EXAMPLES: &str = include_str!("../../../packages/core/examples/tree.json");
const COLLECTIONS: [&str; 3] = ["folders", "locations", "assets"];

fn list_examples(key: &str) -> Vec<Value> {
    let examples: Value = serde_json::from_str(EXAMPLES).unwrap();
    examples[key].as_array().unwrap().clone()
}

/// The example records in an inventory of their own. Examples refer to a record by its name.
struct ExampleTree {
    client: TestClient,
    inventory: Value,
}

impl ExampleTree {
    async fn create(server: &TestServer) -> Self {
        let client = server.owner.clone();
        client.set_plan(json!({ "plan": "pro" })).await;
        let inventory = client.create_inventory().await;
        let tree = Self { client, inventory };
        let defaults = tree.client.build_asset(&tree.inventory, json!({})).await;
        for collection in COLLECTIONS {
            for example in list_examples(collection) {
                let record = merge_json(&defaults, tree.resolve_names(&example));
                tree.client.create_record(collection, record).await;
            }
        }
        tree
    }

    /// Replaces each name in `value` with the id of its record.
    fn resolve_names(&self, value: &Value) -> Value {
        match value {
            Value::String(name) => json!(Uuid::new_v5(&get_id(&self.inventory), name.as_bytes())),
            Value::Array(items) => items.iter().map(|item| self.resolve_names(item)).collect(),
            Value::Object(properties) => properties
                .iter()
                .map(|(key, item)| (key, self.resolve_names(item)))
                .collect(),
            _ => value.clone(),
        }
    }

    async fn get_record(&self, collection: &str, name: &Value) -> Value {
        let page = self.client.pull_changes().await;
        let mut records = page[collection].as_array().unwrap().iter();
        records
            .find(|record| record["id"] == self.resolve_names(name))
            .unwrap()
            .clone()
    }

    async fn apply_operation(&self, operation: &Value) {
        let record = json!({ "id": self.resolve_names(&operation["id"]), "version": 1 });
        let response = match operation["kind"].as_str().unwrap() {
            "deleteFolder" => {
                let asset_ids = self.resolve_names(&operation["deleteAssetIds"]);
                self.client
                    .delete_folder_with_assets(&record, asset_ids)
                    .await
            }
            "deleteLocation" => self.client.delete_record("locations", &record).await,
            _ => self.client.restore_record("folders", &record).await,
        };
        response.expect_json();
    }

    async fn assert_outcome(&self, collection: &str, example: &Value, scenario: &Value) {
        let name = example["id"].as_str().unwrap();
        let context = format!("{name} in {}", scenario["title"]);
        let record = self.get_record(collection, &example["id"]).await;
        let deleted_names = scenario["expectedDeletedIds"].as_array().unwrap();
        let changes = scenario["expectedChanges"]
            .get(name)
            .cloned()
            .unwrap_or(json!({}));
        let expected_references = self.resolve_names(&merge_json(example, changes));

        assert_eq!(
            record,
            merge_json(&record, expected_references),
            "{context}"
        );
        assert_eq!(
            record["deletedAt"].is_string(),
            deleted_names.contains(&example["id"]),
            "{context}"
        );
    }
}

#[tokio::test]
async fn folder_moves_match_the_shared_examples() {
    let server = TestServer::start().await;
    for example in list_examples("moves") {
        let tree = ExampleTree::create(&server).await;
        let folder = tree.get_record("folders", &example["folderId"]).await;
        let changes = json!({ "parentId": tree.resolve_names(&example["parentId"]) });

        let response = server.owner.edit_record("folders", &folder, changes).await;

        assert_eq!(
            response.json()["code"],
            example["expectedError"],
            "{example}"
        );
    }
}

#[tokio::test]
async fn deletions_and_restores_match_the_shared_examples() {
    let server = TestServer::start().await;
    for scenario in list_examples("scenarios") {
        let tree = ExampleTree::create(&server).await;

        for operation in scenario["operations"].as_array().unwrap() {
            tree.apply_operation(operation).await;
        }

        for collection in COLLECTIONS {
            for example in list_examples(collection) {
                tree.assert_outcome(collection, &example, &scenario).await;
            }
        }
    }
}
