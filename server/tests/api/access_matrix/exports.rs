use super::*;
use crate::exports::post_export;

pub fn list_operations() -> Vec<Operation> {
    vec![
        Operation::new("POST /exports", InventoryRecord(Viewer), async |case| {
            post_export(&case.caller, &case.inventory, json!({})).await
        }),
        Operation::new("GET /exports/{id}", InventoryRecord(Viewer), async |case| {
            case.caller.get(&create_export(case).await).await
        }),
        Operation::new(
            "GET /exports/{id}/file",
            InventoryRecord(Viewer),
            async |case| {
                case.caller
                    .get(&(create_export(case).await + "/file"))
                    .await
            },
        ),
    ]
}

/// Returns the path of a finished export: the caller's if they may request one, or else the owner's.
async fn create_export(case: &Case) -> String {
    let mut response = post_export(&case.caller, &case.inventory, json!({})).await;
    if !response.status.is_success() {
        response = post_export(&case.owner, &case.inventory, json!({})).await;
    }
    case.server.wait_for_jobs().await;
    format!("/exports/{}", get_id(&response.expect_json()))
}
