mod invitations;
mod permissions;
mod visibility;

use crate::support::*;

const GUEST_EMAIL: &str = "guest@example.com";

async fn start_with_pro_plan() -> TestServer {
    let server = TestServer::start().await;
    server.owner.set_plan(json!({ "plan": "pro" })).await;
    server
}

async fn invite_guest(server: &TestServer, overrides: Value) -> TestResponse {
    let fields = merge_json(
        &json!({ "email": GUEST_EMAIL, "role": "viewer" }),
        overrides,
    );
    server
        .owner
        .put_record("members", &build_record(fields))
        .await
}
