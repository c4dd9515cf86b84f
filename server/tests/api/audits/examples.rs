//! Runs the examples of audit outcomes that also test the app.

use super::*;

const EXAMPLES: &str = include_str!("../../../../packages/core/examples/audits.json");
const ID_KEYS: [&str; 5] = [
    "id",
    "assetId",
    "assetIds",
    "nodePath",
    "undoneObservationId",
];

/// Examples refer to a record by its name. This replaces the names under `ID_KEYS` with ids.
fn resolve_names(inventory: &Value, key: &str, value: &Value) -> Value {
    match value {
        Value::String(name) if ID_KEYS.contains(&key) => {
            json!(Uuid::new_v5(&get_id(inventory), name.as_bytes()))
        }
        Value::Array(items) => items
            .iter()
            .map(|item| resolve_names(inventory, key, item))
            .collect(),
        Value::Object(properties) => properties
            .iter()
            .map(|(key, item)| (key, resolve_names(inventory, key, item)))
            .collect(),
        _ => value.clone(),
    }
}

async fn create_example_inventory(client: &TestClient, examples: &Value) -> Value {
    let inventory = client.create_inventory().await;
    let defaults = client.build_asset(&inventory, json!({})).await;
    for collection in ["folders", "locations", "assets"] {
        for name in examples[collection].as_array().unwrap() {
            let fields = json!({ "id": resolve_names(&inventory, "id", name), "name": name });
            client
                .create_record(collection, merge_json(&defaults, fields))
                .await;
        }
    }
    inventory
}

/// Returns the results in the form of the example's `expectedResults`.
async fn run_example(client: &TestClient, inventory: &Value, example: &Value) -> Value {
    let example = resolve_names(inventory, "", example);
    let audit = create_audit(client, inventory, 1).await;
    put_chunk(client, &audit, example["assetGroups"].clone())
        .await
        .expect_json();
    for observation in example["observations"].as_array().unwrap() {
        put_observation(client, &audit, observation.clone())
            .await
            .expect_json();
    }
    let page = get_results(client, &audit, "").await;
    let results = page["items"].as_array().unwrap().iter().map(|result| {
        let subject = result["assetName"].as_str().or(result["code"].as_str());
        let summary =
            json!({ "outcome": result["outcome"], "observedPath": result["observedPathNames"] });
        (subject.unwrap(), summary)
    });
    results.collect()
}

#[tokio::test]
async fn outcomes_match_the_shared_examples() {
    let server = TestServer::start().await;
    server.owner.set_plan(json!({ "plan": "business" })).await;
    let examples: Value = serde_json::from_str(EXAMPLES).unwrap();
    for example in examples["examples"].as_array().unwrap() {
        let inventory = create_example_inventory(&server.owner, &examples).await;

        let results = run_example(&server.owner, &inventory, example).await;

        assert_eq!(results, example["expectedResults"], "{}", example["title"]);
    }
}
