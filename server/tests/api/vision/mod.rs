mod mock;

use std::{future::pending, time::Duration};

use axum::{Json, http::StatusCode, routing::post};
use platemark_nameplate::{AnalysisOutput, REVIEW_THRESHOLD};
use serde_json::{Value, json};
use tokio::sync::mpsc;

use self::mock::*;

/// Returns the proposed value for `key`, and whether the user must confirm it.
fn get_value_and_flag<'a>(output: &'a AnalysisOutput, key: &str) -> (&'a str, bool) {
    let proposal = output
        .proposals
        .iter()
        .find(|proposal| proposal.key == key)
        .unwrap();
    (&proposal.value, proposal.confidence < REVIEW_THRESHOLD)
}

#[tokio::test]
async fn request_holds_the_model_name_the_photo_and_a_schema_with_the_custom_field() {
    let (sender, mut receiver) = mpsc::unbounded_channel();
    let handler = post(async move |Json(body): Json<Value>| sender.send(body).unwrap());

    analyze_with_handler(&build_output(&[], &[]), handler, ANALYSIS_TIMEOUT).await;

    let body = receiver.try_recv().unwrap();
    assert_eq!(body["model"], "test-model");
    assert_eq!(
        body["messages"][0]["content"][1]["image_url"]["url"],
        "data:image/jpeg;base64,cGhvdG8="
    );
    assert!(body["response_format"]["json_schema"]["schema"]["properties"]["stages"].is_object());
}

#[tokio::test]
async fn describes_equipment_that_shows_no_text() {
    let output = analyze_with_answer(
        &build_output(&[], &[]),
        json!({ "description": "A green pump." }),
    )
    .await;

    assert_eq!(
        get_value_and_flag(&output, "description"),
        ("A green pump.", false)
    );
    assert_eq!(output.model, "built-in + test-model");
}

#[tokio::test]
async fn serial_number_that_nothing_confirms_is_flagged() {
    let output = analyze_with_answer(
        &build_output(&[], &["230 V"]),
        json!({ "serialNumber": "K48213" }),
    )
    .await;

    assert_eq!(
        get_value_and_flag(&output, "serialNumber"),
        ("K48213", true)
    );
}

#[tokio::test]
async fn serial_number_in_the_recognized_text_is_not_flagged() {
    let output = analyze_with_answer(
        &build_output(&[], &["ID:K48213"]),
        json!({ "serialNumber": "K48213" }),
    )
    .await;

    assert_eq!(
        get_value_and_flag(&output, "serialNumber"),
        ("K48213", false)
    );
}

#[tokio::test]
async fn serial_number_in_a_barcode_is_not_flagged() {
    let built_in = build_output(&[("barcode", "K48213", 0.99)], &[]);

    let output = analyze_with_answer(&built_in, json!({ "serialNumber": "K48213" })).await;

    assert_eq!(
        get_value_and_flag(&output, "serialNumber"),
        ("K48213", false)
    );
}

#[tokio::test]
async fn serial_number_that_is_part_of_a_recognized_word_is_flagged() {
    let output = analyze_with_answer(
        &build_output(&[], &["K482137"]),
        json!({ "serialNumber": "K48213" }),
    )
    .await;

    assert_eq!(
        get_value_and_flag(&output, "serialNumber"),
        ("K48213", true)
    );
}

#[tokio::test]
async fn serial_number_stays_flagged_when_the_two_analyses_choose_different_lines() {
    let built_in = build_output(&[("serialNumber", "7700215", 0.4)], &["7700215", "K48213"]);

    let output = analyze_with_answer(&built_in, json!({ "serialNumber": "K48213" })).await;

    assert_eq!(
        get_value_and_flag(&output, "serialNumber"),
        ("K48213", true)
    );
}

#[tokio::test]
async fn agreement_confirms_a_serial_number_whose_characters_are_certain() {
    let built_in = build_output(&[("serialNumber", "K48213", 0.4)], &["K48213"]);

    let output = analyze_with_answer(&built_in, json!({ "serialNumber": "K48213" })).await;

    assert_eq!(
        get_value_and_flag(&output, "serialNumber"),
        ("K48213", false)
    );
}

#[tokio::test]
async fn agreement_does_not_confirm_an_identifier_with_a_doubtful_character() {
    for key in ["serialNumber", "model"] {
        let mut built_in = build_output(&[(key, "K48013", 0.4)], &["K48013"]);
        built_in.proposals[0].low_confidence_indexes = vec![3];

        let output = analyze_with_answer(&built_in, json!({ key: "K48013" })).await;

        assert_eq!(output.proposals, built_in.proposals);
    }
}

#[tokio::test]
async fn serial_number_in_a_line_with_a_doubtful_character_is_flagged() {
    let mut built_in = build_output(&[], &["K48013"]);
    built_in.text_lines[0].low_confidence_indexes = vec![3];

    let output = analyze_with_answer(&built_in, json!({ "serialNumber": "K48013" })).await;

    assert_eq!(
        get_value_and_flag(&output, "serialNumber"),
        ("K48013", true)
    );
}

#[tokio::test]
async fn confident_built_in_value_is_not_replaced() {
    let built_in = build_output(&[("serialNumber", "7700215", 0.9)], &["7700215", "K48213"]);

    let output = analyze_with_answer(&built_in, json!({ "serialNumber": "K48213" })).await;

    assert_eq!(output.proposals, built_in.proposals);
}

#[tokio::test]
async fn values_that_an_asset_cannot_store_are_ignored() {
    let answer = json!({ "stages": "several", "brand": "a\u{0}b", "model": "x".repeat(201), "name": 7, "color": "red" });

    let output = analyze_with_answer(&build_output(&[], &[]), answer).await;

    assert_eq!(output.proposals, []);
}

#[tokio::test]
async fn built_in_result_stands_after_a_server_error() {
    let built_in = build_output(&[("model", "CP 40", 0.9)], &[]);
    let handler = post(async || StatusCode::INTERNAL_SERVER_ERROR);

    assert_eq!(
        analyze_with_handler(&built_in, handler, ANALYSIS_TIMEOUT).await,
        built_in
    );
}

#[tokio::test]
async fn built_in_result_stands_when_the_answer_is_not_json() {
    let built_in = build_output(&[("model", "CP 40", 0.9)], &[]);
    let handler = reply_with_content("This is a pump.".to_owned());

    assert_eq!(
        analyze_with_handler(&built_in, handler, ANALYSIS_TIMEOUT).await,
        built_in
    );
}

#[tokio::test]
async fn built_in_result_stands_after_a_timeout() {
    let built_in = build_output(&[("model", "CP 40", 0.9)], &[]);

    let output =
        analyze_with_handler(&built_in, post(pending::<()>), Duration::from_millis(100)).await;

    assert_eq!(output, built_in);
}
