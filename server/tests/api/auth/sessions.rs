use super::*;

#[tokio::test]
async fn request_without_a_token_returns_401() {
    let server = TestServer::start().await;

    let response = server.anonymous.get("/sync").await;

    response.assert_problem(StatusCode::UNAUTHORIZED, "unauthenticated");
}

#[tokio::test]
async fn token_signed_with_another_secret_returns_401() {
    let server = TestServer::start().await;
    let other_instance = server
        .start_second_instance(|settings, _| settings.session_secret = "x".repeat(32))
        .await;

    let response = other_instance.owner.get("/sync").await;

    response.assert_problem(StatusCode::UNAUTHORIZED, "unauthenticated");
}

#[tokio::test]
async fn sign_in_sets_a_cookie_that_scripts_and_other_sites_cannot_use() {
    let server = TestServer::start_with(|settings, _| {
        settings.public_base_url = "https://platemark.example.com".to_owned()
    })
    .await;
    let code = server.request_code(EMAIL).await;

    let response = sign_up_with_code(&server, &code).await;

    let cookie = response.headers["set-cookie"].to_str().unwrap();
    assert!(
        cookie.contains("; HttpOnly; SameSite=Strict; Secure"),
        "{cookie}"
    );
}

#[tokio::test]
async fn cookie_authenticates_a_request() {
    let server = TestServer::start().await;
    let cookie = format!("platemark_session={}", server.owner.token());

    let request = server.anonymous.build_request(Method::GET, "/auth/session");
    let response = send_request(request.header("cookie", cookie)).await;

    assert_eq!(response.expect_json()["email"], OWNER_EMAIL);
}

#[tokio::test]
async fn sign_out_revokes_the_token_for_reads_and_writes() {
    let server = TestServer::start().await;

    server.owner.post("/auth/sign-out", &json!({})).await;

    let read = server.owner.get("/sync").await;
    let write = server
        .owner
        .put_record("inventories", &build_inventory())
        .await;
    read.assert_problem(StatusCode::UNAUTHORIZED, "unauthenticated");
    write.assert_problem(StatusCode::UNAUTHORIZED, "unauthenticated");
}

#[tokio::test]
async fn sign_out_keeps_the_sessions_of_other_devices() {
    let server = TestServer::start().await;
    let other_device = server.sign_in(OWNER_EMAIL, json!({})).await;

    server.owner.post("/auth/sign-out", &json!({})).await;

    assert_eq!(other_device.get("/sync").await.status, StatusCode::OK);
}

#[tokio::test]
async fn cleanup_removes_only_expired_sessions() {
    let server = TestServer::start().await;
    server
        .execute_sql("UPDATE sessions SET expires_at = expires_at - interval '90 days'")
        .await;
    let other_device = server.sign_in(OWNER_EMAIL, json!({})).await;

    server.run_cleanups().await;

    assert_eq!(server.count_rows("sessions").await, 1);
    assert_eq!(other_device.get("/sync").await.status, StatusCode::OK);
}
