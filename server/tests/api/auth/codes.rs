use futures::future::join_all;
use platemark_entity::sign_in_code;
use sea_orm::EntityTrait;
use sha2::{Digest, Sha256};

use super::*;

fn build_wrong_code(code: &str) -> String {
    format!("{:06}", (code.parse::<u32>().unwrap() + 1) % 1_000_000)
}

async fn fail_attempts(server: &TestServer, code: &str, count: usize) -> Vec<TestResponse> {
    let wrong_code = build_wrong_code(code);
    join_all((0..count).map(|_| sign_up_with_code(server, &wrong_code))).await
}

#[tokio::test]
async fn code_is_stored_as_a_keyed_hash() {
    let server = TestServer::start().await;

    let code = server.request_code(EMAIL).await;

    let stored = sign_in_code::Entity::find_by_id(EMAIL)
        .one(&server.state.database)
        .await;
    let code_hash = stored.unwrap().unwrap().code_hash;
    assert_eq!(code_hash.len(), 32);
    assert_ne!(code_hash, Sha256::digest(code).to_vec());
}

#[tokio::test]
async fn code_signs_in_once_when_it_is_sent_concurrently() {
    let server = TestServer::start().await;
    let code = server.request_code(EMAIL).await;

    let responses = join_all((0..5).map(|_| sign_up_with_code(&server, &code))).await;

    assert_eq!(count_status(&responses, StatusCode::OK), 1);
    assert_eq!(
        count_status(&responses, StatusCode::UNPROCESSABLE_ENTITY),
        4
    );
}

#[tokio::test]
async fn code_expires_after_10_minutes() {
    let server = TestServer::start().await;
    let code = server.request_code(EMAIL).await;
    server
        .execute_sql("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'")
        .await;

    let response = sign_up_with_code(&server, &code).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "code_expired");
}

#[tokio::test]
async fn correct_code_succeeds_on_the_fifth_attempt() {
    let server = TestServer::start().await;
    let code = server.request_code(EMAIL).await;
    fail_attempts(&server, &code, 4).await;

    let response = sign_up_with_code(&server, &code).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn correct_code_is_refused_on_the_sixth_attempt() {
    let server = TestServer::start().await;
    let code = server.request_code(EMAIL).await;
    fail_attempts(&server, &code, 5).await;

    let response = sign_up_with_code(&server, &code).await;

    response.assert_problem(StatusCode::TOO_MANY_REQUESTS, "too_many_attempts");
}

#[tokio::test]
async fn only_5_of_30_concurrent_attempts_are_evaluated() {
    let server = TestServer::start().await;
    let code = server.request_code(EMAIL).await;

    let responses = fail_attempts(&server, &code, 30).await;

    assert_eq!(
        count_status(&responses, StatusCode::UNPROCESSABLE_ENTITY),
        5
    );
    assert_eq!(count_status(&responses, StatusCode::TOO_MANY_REQUESTS), 25);
}

#[tokio::test]
async fn address_receives_at_most_5_codes_in_15_minutes() {
    let server = TestServer::start().await;

    let responses = join_all((0..8).map(|_| post_code_request(&server))).await;

    assert_eq!(count_status(&responses, StatusCode::TOO_MANY_REQUESTS), 3);
    assert_eq!(server.mailer.list_mail(EMAIL).await.len(), 5);
}

#[tokio::test]
async fn code_limit_admits_one_request_when_the_oldest_leaves_the_window() {
    let server = TestServer::start().await;
    join_all((0..5).map(|_| post_code_request(&server))).await;
    server
        .execute_sql("UPDATE rate_limits SET request_timestamps[5] = now() - interval '15 minutes'")
        .await;

    let responses = join_all((0..3).map(|_| post_code_request(&server))).await;

    assert_eq!(count_status(&responses, StatusCode::NO_CONTENT), 1);
}

#[tokio::test]
async fn address_is_compared_without_case() {
    let server = TestServer::start().await;

    let client = server.sign_in(" Owner@Example.COM", json!({})).await;

    assert_eq!(client.session["userId"], server.owner.session["userId"]);
}

#[tokio::test]
async fn invalid_address_returns_422() {
    let server = TestServer::start().await;

    for email in ["", "surveyor", "a@example.com\r\nBcc: b@example.com"] {
        let response = server
            .anonymous
            .post("/auth/code", &json!({ "email": email }))
            .await;

        response.assert_invalid_field("email");
    }
}
