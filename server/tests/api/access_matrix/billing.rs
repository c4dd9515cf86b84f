use super::*;
use crate::billing::{build_receipt, post_notification, post_receipt};

pub fn list_operations() -> Vec<Operation> {
    vec![
        Operation::new("GET /billing", OwnWorkspace(Viewer), async |case| {
            case.caller.get("/billing").await
        }),
        Operation::new(
            "POST /billing/purchases",
            OwnWorkspace(Owner),
            async |case| post_receipt(&case.caller, &build_receipt("credits_50")).await,
        ),
        Operation::new(
            "POST /billing/app-store-notifications",
            Public,
            async |case| post_notification(&case.caller, &build_receipt("credits_50")).await,
        ),
        Operation::new("GET /credits/history", OwnWorkspace(Owner), async |case| {
            case.caller.get("/credits/history").await
        }),
    ]
}
