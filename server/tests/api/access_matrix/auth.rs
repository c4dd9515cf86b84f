use super::*;

pub fn list_operations() -> Vec<Operation> {
    vec![
        Operation::new("POST /auth/code", Public, async |case| {
            case.caller
                .post("/auth/code", &json!({ "email": generate_email() }))
                .await
        }),
        Operation::new("POST /auth/verify", Public, async |case| {
            let email = generate_email();
            let code = case.server.request_code(&email).await;
            let body = json!({ "email": email, "code": code, "workspaceName": "Harbour" });
            case.caller.post("/auth/verify", &body).await
        }),
        Operation::new("GET /auth/session", SignedIn, async |case| {
            case.caller.get("/auth/session").await
        }),
        Operation::new("POST /auth/workspace", Membership, async |case| {
            let body = json!({ "workspaceId": case.owner.workspace_id() });
            case.caller.post("/auth/workspace", &body).await
        }),
        // Comes last, because it ends the caller's session.
        Operation::new("POST /auth/sign-out", SignedIn, async |case| {
            case.caller.post("/auth/sign-out", &json!({})).await
        }),
    ]
}
