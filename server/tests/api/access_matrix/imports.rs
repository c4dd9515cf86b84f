use super::*;

const POLICY: Policy = InventoryRecord(Editor);
const REGISTER: &str = "Name,Brand\nPump 1,Veltrona\n";

pub fn list_operations() -> Vec<Operation> {
    vec![
        Operation::new("POST /imports", POLICY, async |case| {
            case.caller.post_register(&case.inventory, REGISTER).await
        }),
        Operation::new("GET /imports", POLICY, async |case| {
            case.get_for_inventory("/imports").await
        }),
        Operation::new("GET /imports/{id}", POLICY, async |case| {
            get_resource(case, "").await
        }),
        Operation::new("GET /imports/{id}/problems", POLICY, async |case| {
            get_resource(case, "/problems?severity=warning").await
        }),
        Operation::new("GET /imports/{id}/rejected-rows", POLICY, async |case| {
            get_resource(case, "/rejected-rows").await
        }),
        Operation::new("POST /imports/{id}/preview", POLICY, async |case| {
            post_action(case, "preview").await
        }),
        Operation::new("POST /imports/{id}/commit", POLICY, async |case| {
            post_action(case, "commit").await
        }),
        Operation::new("POST /imports/{id}/resume", POLICY, async |case| {
            post_action(case, "resume").await
        }),
    ]
}

async fn upload_register(case: &Case) -> Value {
    case.owner
        .post_register(&case.inventory, REGISTER)
        .await
        .expect_json()
}

async fn get_resource(case: &Case, suffix: &str) -> TestResponse {
    let id = get_id(&upload_register(case).await);
    case.caller.get(&format!("/imports/{id}{suffix}")).await
}

async fn post_action(case: &Case, action: &str) -> TestResponse {
    let preview = upload_register(case).await;
    let path = format!("/imports/{}/{action}", get_id(&preview));
    case.caller
        .post(&path, &json!({ "mapping": preview["mapping"] }))
        .await
}
