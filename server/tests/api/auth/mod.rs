mod codes;
mod sessions;
mod smtp;
mod workspaces;

use crate::support::*;

const EMAIL: &str = "surveyor@example.com";

async fn verify_code(server: &TestServer, code: &str, choice: Value) -> TestResponse {
    let body = merge_json(&json!({ "email": EMAIL, "code": code }), choice);
    server.anonymous.post("/auth/verify", &body).await
}

async fn sign_up_with_code(server: &TestServer, code: &str) -> TestResponse {
    verify_code(server, code, json!({ "workspaceName": "Surveys" })).await
}

async fn post_code_request(server: &TestServer) -> TestResponse {
    server
        .anonymous
        .post("/auth/code", &json!({ "email": EMAIL }))
        .await
}
