use super::*;

pub fn list_operations() -> Vec<Operation> {
    vec![
        Operation::new("PUT /workspace", OwnWorkspace(Owner), async |case| {
            case.caller
                .put("/workspace", &json!({ "name": "Harbour" }))
                .await
        }),
        Operation::new("GET /account/owned-workspaces", SignedIn, async |case| {
            case.caller.get("/account/owned-workspaces").await
        }),
        // These two come last, because they end the caller's access.
        Operation::new(
            "DELETE /account/memberships/{workspaceId}",
            Membership,
            async |case| {
                let path = format!("/account/memberships/{}", case.owner.workspace_id());
                case.caller.delete(&path).await
            },
        ),
        Operation::new("DELETE /account", SignedIn, async |case| {
            let workspace_id = case
                .caller
                .session
                .is_object()
                .then(|| case.caller.workspace_id());
            case.caller.delete_account(workspace_id.as_slice()).await
        }),
    ]
}
