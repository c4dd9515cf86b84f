use futures::future::join_all;

use super::{CONTACT, DESCRIPTION, post_report};
use crate::support::*;

const MAX_PHOTO_SIZE: usize = 5 << 20;
const HEIC_HEADER: &[u8] = b"\0\0\0\x18ftypheic\0\0\0\0mif1heic";

/// Decoders ignore the bytes after the end of the image.
fn build_padded_jpeg(size: usize) -> Option<Vec<u8>> {
    let mut jpeg = build_jpeg(64, 48);
    jpeg.resize(size, 0);
    Some(jpeg)
}

#[track_caller]
fn assert_refusal_keeps_text(response: &TestResponse, status: StatusCode, expected_message: &str) {
    let html = response.text();
    assert_eq!(response.status, status);
    for text in [expected_message, DESCRIPTION, CONTACT] {
        assert!(html.contains(text), "the page lacks {text}: {html}");
    }
}

#[tokio::test]
async fn report_becomes_an_open_incident_with_its_photo_and_reference() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    let photo = build_padded_jpeg(MAX_PHOTO_SIZE);
    let response = post_report(&server, &asset, json!({ "priority": "high" }), photo).await;

    let incident = &server.owner.pull_changes().await["incidents"][0];
    let expected = json!({
        "assetId": asset["id"],
        "priority": "high",
        "description": DESCRIPTION,
        "reporterContact": CONTACT,
        "status": "open",
        "source": "public",
    });
    assert_eq!(incident, &merge_json(incident, expected));
    let reference = get_id(incident).to_string()[..8].to_uppercase();
    assert!(response.text().contains(&reference));
    let photo_path = format!("/photos/{}", incident["photoKey"].as_str().unwrap());
    assert_eq!(server.owner.get(&photo_path).await.status, StatusCode::OK);
}

#[tokio::test]
async fn twenty_concurrent_reports_store_exactly_five() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    let reports = (0..20)
        .map(|index| post_report(&server, &asset, json!({}), Some(build_jpeg(64 + index, 48))));
    let responses = join_all(reports).await;

    assert_eq!(count_status(&responses, StatusCode::CREATED), 5);
    assert_eq!(count_status(&responses, StatusCode::TOO_MANY_REQUESTS), 15);
    assert_eq!(server.count_rows("incidents").await, 5);
    assert_eq!(server.count_rows("uploads").await, 5);
}

#[tokio::test]
async fn sixth_report_names_the_limit_and_other_labels_are_unaffected() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let other_asset = server.owner.create_asset().await;
    join_all((0..5).map(|_| post_report(&server, &asset, json!({}), None))).await;

    let refused = post_report(&server, &asset, json!({}), None).await;
    let accepted = post_report(&server, &other_asset, json!({}), None).await;

    assert_refusal_keeps_text(&refused, StatusCode::TOO_MANY_REQUESTS, "5 reports an hour");
    assert_eq!(accepted.status, StatusCode::CREATED);
}

#[tokio::test]
async fn oversized_photo_answers_413_and_keeps_the_text() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    for size in [MAX_PHOTO_SIZE + 1, 9_000_000] {
        let response = post_report(&server, &asset, json!({}), build_padded_jpeg(size)).await;

        assert_refusal_keeps_text(
            &response,
            StatusCode::PAYLOAD_TOO_LARGE,
            "without it. JPEG or PNG, up to 5 MB",
        );
    }
    assert_eq!(server.count_rows("incidents").await, 0);
}

#[tokio::test]
async fn heic_photo_is_refused_with_the_accepted_formats_and_keeps_the_text() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    let response = post_report(&server, &asset, json!({}), Some(HEIC_HEADER.into())).await;

    assert_refusal_keeps_text(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "another photo: JPEG or PNG, up to 5 MB",
    );
}

#[tokio::test]
async fn refused_reports_do_not_count_against_the_limit() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    for _ in 0..5 {
        post_report(&server, &asset, json!({}), Some(HEIC_HEADER.into())).await;
    }

    let response = post_report(&server, &asset, json!({}), None).await;

    assert_eq!(response.status, StatusCode::CREATED);
}

#[tokio::test]
async fn invalid_field_answers_422_and_is_named() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    for (fields, expected_message) in [
        (json!({ "description": " \r\n" }), "Check the description"),
        (
            json!({ "description": "é".repeat(1_001) }),
            "Check the description",
        ),
        (json!({ "description": "a\0b" }), "Check the description"),
        (json!({ "priority": "urgent" }), "Check the priority"),
        (
            json!({ "reporterContact": "5".repeat(201) }),
            "Check your contact",
        ),
    ] {
        let response = post_report(&server, &asset, fields, None).await;

        assert_eq!(response.status, StatusCode::UNPROCESSABLE_ENTITY);
        assert!(response.text().contains(expected_message));
    }
}

#[tokio::test]
async fn line_break_counts_as_one_character() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    let description = format!("{}\r\né", "é".repeat(998));
    let response = post_report(&server, &asset, json!({ "description": description }), None).await;

    assert_eq!(response.status, StatusCode::CREATED);
}

#[tokio::test]
async fn form_that_is_sent_twice_stores_one_incident() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let fields = json!({ "formId": Uuid::new_v4() });

    let responses =
        join_all((0..2).map(|_| post_report(&server, &asset, fields.clone(), None))).await;

    assert_eq!(count_status(&responses, StatusCode::CREATED), 2);
    assert_eq!(server.count_rows("incidents").await, 1);
}

#[tokio::test]
async fn form_that_is_edited_and_sent_again_stores_a_second_incident() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let form_id = Uuid::new_v4();

    for description in ["It leaks", "It also smokes"] {
        let fields = json!({ "formId": form_id, "description": description });
        post_report(&server, &asset, fields, None).await;
    }

    assert_eq!(server.count_rows("incidents").await, 2);
}
