use std::{pin::pin, time::Duration};

use platemark_server::http::spool::UPLOAD_BUDGET_BYTES;
use reqwest::multipart::Form;
use tokio::{io::AsyncWriteExt, net::TcpStream, sync::OwnedSemaphorePermit};

use crate::support::*;

/// Longer than a small upload takes when nothing holds it back.
const OBSERVATION_DURATION: Duration = Duration::from_millis(300);

async fn leave_free_bytes(server: &TestServer, free_byte_count: usize) -> OwnedSemaphorePermit {
    let budget = &server.state.upload_budget;
    let reservation = budget.reserve_bytes(UPLOAD_BUDGET_BYTES - free_byte_count);
    reservation.await.unwrap()
}

async fn post_photo(server: &TestServer, file: &[u8]) -> TestResponse {
    let owner = &server.owner;
    owner
        .post_photo(Uuid::new_v4(), "detail", file.into())
        .await
}

/// Sends the start of a photo upload, and no more while the connection is held.
async fn start_stalled_upload(client: &TestClient) -> TcpStream {
    let address = client.base_url.trim_start_matches("http://");
    let mut connection = TcpStream::connect(address).await.unwrap();
    let request = format!(
        "POST /photos HTTP/1.1\r\nHost: {address}\r\nAuthorization: Bearer {}\r\n\
         Content-Type: multipart/form-data; boundary=part\r\nContent-Length: 1000000\r\n\r\n\
         --part\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n{}",
        client.token(),
        "x".repeat(10_000),
    );
    connection.write_all(request.as_bytes()).await.unwrap();
    connection
}

#[tokio::test]
async fn an_upload_waits_until_the_budget_has_room_for_it() {
    let server = TestServer::start().await;
    let file = build_jpeg(64, 48);
    let reservation = leave_free_bytes(&server, file.len() - 1).await;
    let mut upload = pin!(post_photo(&server, &file));

    let early_result = tokio::time::timeout(OBSERVATION_DURATION, &mut upload).await;
    drop(reservation);

    assert!(early_result.is_err());
    assert_eq!(upload.await.status, StatusCode::OK);
}

#[tokio::test]
async fn a_refused_upload_returns_its_share_of_the_budget() {
    let server = TestServer::start().await;
    let file = build_jpeg(64, 48);
    let _reservation = leave_free_bytes(&server, file.len()).await;
    post_photo(&server, b"not an image").await;

    let response = post_photo(&server, &file).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn a_stalled_upload_holds_no_share_of_the_budget() {
    let server = TestServer::start().await;
    let file = build_jpeg(64, 48);
    let _reservation = leave_free_bytes(&server, file.len()).await;
    let _connection = start_stalled_upload(&server.owner).await;

    let response = post_photo(&server, &file).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn text_fields_past_their_limit_return_413() {
    let server = TestServer::start().await;
    let form = Form::new().text("slot", "x".repeat(100_000));
    let request = server.owner.build_request(Method::POST, "/photos");

    let response = send_request(request.multipart(form)).await;

    response.assert_problem(StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large");
}
