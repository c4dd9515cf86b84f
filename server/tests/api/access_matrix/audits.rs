use super::*;
use crate::audits::{self, put_chunk, put_observation};

const READ: Policy = InventoryRecord(Viewer);
const WRITE: Policy = InventoryRecord(Editor);

pub fn list_operations() -> Vec<Operation> {
    vec![
        Operation::for_update("audits", WRITE, create_audit),
        Operation::for_deletion("audits", WRITE, create_audit),
        Operation::for_restore("audits", WRITE, create_audit),
        Operation::new("PUT /audit-chunks/{id}", WRITE, async |case| {
            put_chunk(&case.caller, &create_audit(case).await, json!([])).await
        }),
        Operation::new("PUT /audit-observations/{id}", WRITE, async |case| {
            let audit = create_audit(case).await;
            put_observation(&case.caller, &audit, json!({ "code": "4711" })).await
        }),
        Operation::new("GET /audits", READ, async |case| {
            case.get_for_inventory("/audits").await
        }),
        Operation::new("GET /audits/{id}", READ, async |case| {
            let id = get_id(&create_audit(case).await);
            case.caller.get(&format!("/audits/{id}")).await
        }),
        Operation::new("GET /audits/{id}/results", READ, async |case| {
            let id = get_id(&create_audit(case).await);
            case.caller.get(&format!("/audits/{id}/results")).await
        }),
        Operation::new("GET /assets/{id}/last-observation", READ, async |case| {
            let id = get_id(&case.create_asset().await);
            case.caller
                .get(&format!("/assets/{id}/last-observation"))
                .await
        }),
    ]
}

async fn create_audit(case: &Case) -> Value {
    audits::create_audit(&case.owner, &case.inventory, 0).await
}
