use platemark_register::{Condition, ProblemCode};
use serde_json::{Value, json};

use crate::support::{build_column_file, preview_edited, preview_file, read_column};

#[test]
fn condition_words_of_five_languages_are_read() {
    let file = build_column_file(
        "Condition",
        &[
            "NEW",
            "sehr gut",
            "Regular",
            "Mauvais",
            "fora de serviço",
            "-",
        ],
    );

    let assets = preview_file(file).sample_assets;

    let conditions: Value = assets.iter().map(|asset| json!(asset.condition)).collect();
    assert_eq!(
        conditions,
        json!(["new", "good", "fair", "poor", "out_of_service", null])
    );
}

#[test]
fn unknown_condition_rejects_its_row() {
    let preview = preview_file(build_column_file("Condition", &["Good", "Rusty"]));

    assert_eq!(preview.invalid_rows[0].code, ProblemCode::UnknownCondition);
}

#[test]
fn mapping_assigns_a_condition_to_an_unknown_word() {
    let preview = preview_edited(
        &build_column_file("Condition", &["Good", "Rusty"]),
        |mapping| {
            mapping[1]
                .condition_values
                .insert("Rusty".to_owned(), Condition::Poor);
        },
    );

    assert_eq!(preview.sample_assets[1].condition, Some(Condition::Poor));
}

#[test]
fn status_with_other_words_stays_a_text_field() {
    assert_eq!(
        read_column("Status", &["Broken", "Deployed"]),
        json!(["Broken", "Deployed"])
    );
}
