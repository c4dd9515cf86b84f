use super::*;
use crate::live::get_subscription_status;

pub fn list_operations() -> Vec<Operation> {
    vec![
        Operation::new("GET /health", Public, async |case| {
            case.caller.get("/health").await
        }),
        Operation::new("GET /sync", InventoryRecord(Viewer), async |case| {
            case.get_for_inventory("/sync").await
        }),
        Operation::new("GET /live", OwnWorkspace(Viewer), async |case| {
            TestResponse {
                status: get_subscription_status(&case.caller).await,
                headers: Default::default(),
                body: Default::default(),
            }
        }),
    ]
}
