use image::{GrayImage, Rgb, RgbImage};
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
};

use super::*;

/// The start of a greyscale PNG of 10,000 by 10,000 pixels, up to its first data chunk.
const LARGE_PNG_HEADER: &[u8] = b"\x89PNG\r\n\x1a\n\0\0\0\x0dIHDR\0\0\x27\x10\0\0\x27\x10\x08\0\0\0\0\x9f\x25\x3d\xfb\0\0\0\x10IDAT";

#[tokio::test]
async fn truncated_jpeg_returns_422() {
    let server = TestServer::start().await;
    let photo = RgbImage::from_fn(256, 256, |x, y| Rgb([(x * y) as u8; 3]));
    let jpeg = platemark_imaging::encode_jpeg(&photo, 80).unwrap();

    for percentage in [1, 10, 50, 95] {
        let response =
            post_nameplate(&server, jpeg[..jpeg.len() * percentage / 100].to_vec()).await;

        response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "invalid_image");
    }
}

#[tokio::test]
async fn truncated_png_returns_422() {
    let server = TestServer::start().await;
    let mut png = encode_png(GrayImage::new(64, 64));
    png.truncate(png.len() / 2);

    let response = post_nameplate(&server, png).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "invalid_image");
}

#[tokio::test]
async fn text_file_named_jpg_returns_422() {
    let server = TestServer::start().await;

    let response = post_nameplate(&server, b"not a photo".to_vec()).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "unsupported_image");
}

#[tokio::test]
async fn png_of_100_megapixels_is_refused_before_decoding() {
    let server = TestServer::start().await;

    let response = post_nameplate(&server, LARGE_PNG_HEADER.to_vec()).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "image_too_large");
}

#[tokio::test]
async fn refused_file_stores_nothing_and_costs_no_credit() {
    let server = TestServer::start().await;

    post_nameplate(&server, b"not a photo".to_vec()).await;

    assert_eq!(server.count_rows("uploads").await, 0);
    assert_eq!(server.owner.get_credits().await, 10);
}

#[tokio::test]
async fn file_over_15_mb_returns_413_naming_the_limit() {
    let server = TestServer::start().await;

    let response = post_nameplate(&server, vec![0; 16 << 20]).await;

    response.assert_problem(StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large");
    assert!(response.text().contains("15 MB"));
}

#[tokio::test]
async fn unknown_slot_returns_422() {
    let server = TestServer::start().await;

    let response = server
        .owner
        .post_photo(Uuid::new_v4(), "fourth", build_jpeg(8, 8))
        .await;

    response.assert_invalid_field("slot");
}

/// Like a phone's HTTP client, this one reads the response only after it has sent the whole body.
#[tokio::test]
async fn upload_of_5_mb_with_an_expired_token_receives_its_401() {
    let server = TestServer::start().await;
    let token_keys = &server.state.token_keys;
    let mut claims = token_keys.verify_token(Some(server.owner.token())).unwrap();
    claims.expires_at = chrono::Utc::now() - chrono::TimeDelta::days(1);
    let token = token_keys.issue_token(&claims).unwrap();
    let body = vec![0; 5 << 20];
    let head = format!(
        "POST /photos HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\n\
         Authorization: Bearer {token}\r\nContent-Type: multipart/form-data; boundary=x\r\n\
         Content-Length: {}\r\n\r\n",
        body.len()
    );
    let address = server.owner.base_url.trim_start_matches("http://");
    let mut stream = TcpStream::connect(address).await.unwrap();

    stream.write_all(head.as_bytes()).await.unwrap();
    stream.write_all(&body).await.unwrap();

    let mut response = String::new();
    stream.read_to_string(&mut response).await.unwrap();
    assert!(response.starts_with("HTTP/1.1 401"), "{response}");
}
