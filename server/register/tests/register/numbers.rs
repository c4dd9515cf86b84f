use platemark_register::{DecimalSeparator, ProblemCode};
use serde_json::json;

use crate::support::{
    build_column_file, get_field_values, preview_edited, preview_file, read_column,
};

#[test]
fn semicolon_file_with_decimal_comma_has_two_columns() {
    let preview = preview_file("Name;Cost\nPumpe;1.000,99");

    assert_eq!(preview.columns.len(), 2);
    assert_eq!(
        get_field_values(&preview, "Purchase cost"),
        json!([1000.99])
    );
}

#[test]
fn usual_spellings_of_an_amount_give_the_same_number() {
    for text in [
        "1234.5",
        "1,234.50",
        "1.234,50",
        "1 234,5",
        "1\u{202f}234,5",
        "1'234.50",
        "$1,234.50",
        "1.234,50 €",
        "EUR 1234,5",
        "R$ 1.234,50",
        "1.2345E+03",
        "１２３４.５",
    ] {
        assert_eq!(
            read_column("Purchase cost", &[text]),
            json!([1234.5]),
            "{text}"
        );
    }
}

#[test]
fn usual_spellings_of_a_negative_amount_give_the_same_number() {
    for text in [
        "-40", "−40", "(40.00)", "40-", "-$40", "$-40", "($40)", "-40,-",
    ] {
        assert_eq!(
            read_column("Purchase cost", &[text]),
            json!([-40.0]),
            "{text}"
        );
    }
}

#[test]
fn another_value_in_the_column_settles_an_ambiguous_number() {
    assert_eq!(
        read_column("Weight", &["1,250", "12,5"]),
        json!([1.25, 12.5])
    );
    assert_eq!(
        read_column("Weight", &["1,250", "12.5"]),
        json!([1250.0, 12.5])
    );
}

#[test]
fn column_of_ambiguous_numbers_is_a_question() {
    let preview = preview_file(build_column_file("Weight", &["800", "1.250"]));

    let question = &preview.questions[0];
    assert_eq!(
        question.message,
        "Which number is “1.250” in row 3 of “Weight”?"
    );
    assert_eq!(question.options[0].samples, ["1.25"]);
    assert_eq!(question.options[1].samples, ["1250"]);
}

#[test]
fn answer_settles_a_column_of_ambiguous_numbers() {
    let file = build_column_file("Weight", &["1.250"]);
    let answer = json!(preview_file(&file).questions[0].options[1].value);
    let separator: DecimalSeparator = serde_json::from_value(answer).unwrap();

    let preview = preview_edited(&file, |mapping| {
        mapping[1].decimal_separator = Some(separator)
    });

    assert_eq!(get_field_values(&preview, "Weight"), json!([1250.0]));
}

#[test]
fn mixed_decimal_separators_are_read_when_no_value_is_ambiguous() {
    assert_eq!(read_column("Weight", &["1,5", "2.5"]), json!([1.5, 2.5]));
}

#[test]
fn rare_value_in_another_format_does_not_put_its_column_in_doubt() {
    let values = [vec!["7,618", "8.25"], vec!["10,25"; 21]].concat();

    let numbers = read_column("Longitude", &values);

    assert_eq!(numbers.as_array().unwrap()[..2], [7.618, 8.25]);
}

#[test]
fn floating_point_noise_is_removed() {
    assert_eq!(
        read_column("Height", &["14,280000000000001"]),
        json!([14.28])
    );
}

#[test]
fn column_that_numbers_would_change_stays_text() {
    for values in [
        ["01067", "22926"],
        ["8939010102358478435", "1"],
        ["$5", "€5"],
        ["12E3", "7"],
    ] {
        assert_eq!(read_column("Extra", &values), json!(values));
    }
}

#[test]
fn digits_under_a_code_header_stay_text() {
    assert_eq!(
        read_column("Firmware version", &["1.10", "1.9"]),
        json!(["1.10", "1.9"])
    );
}

#[test]
fn invalid_cost_rejects_its_row() {
    let preview = preview_file(build_column_file("Cost", &["10", "about 20", "30"]));

    assert_eq!(preview.invalid_rows[0].code, ProblemCode::InvalidNumber);
    assert_eq!(preview.invalid_rows[0].row_number, 3);
}
