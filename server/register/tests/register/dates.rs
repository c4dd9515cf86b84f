use platemark_register::{DateOrder, ProblemCode};
use serde_json::json;

use crate::support::{
    build_column_file, get_field_values, preview_edited, preview_file, read_column, resolve_edited,
};

#[test]
fn one_day_first_date_settles_its_column() {
    let values = read_column("Inspected", &["31/12/2023", "03/04/2023", "N/A"]);

    assert_eq!(values, json!(["2023-12-31", "2023-04-03", null]));
}

#[test]
fn one_month_first_date_settles_its_column() {
    assert_eq!(
        read_column("Inspected", &["3/4/23", "1/23/23"]),
        json!(["2023-03-04", "2023-01-23"])
    );
}

#[test]
fn column_of_ambiguous_dates_is_a_question() {
    let preview = preview_file(build_column_file(
        "Inspected",
        &["03/04/2023", "05/06/2023"],
    ));

    let question = &preview.questions[0];
    assert_eq!(question.field, "mapping[1].dateOrder");
    assert_eq!(question.options[0].samples, ["3 April 2023"]);
    assert_eq!(question.options[1].samples, ["4 March 2023"]);
}

#[test]
fn column_with_both_date_orders_is_a_question() {
    let file = build_column_file("Inspected", &["31/12/2023", "12/31/2023", "03/04/2023"]);

    assert_eq!(preview_file(file).questions.len(), 1);
}

#[test]
fn unanswered_date_question_refuses_the_mapping() {
    let error =
        resolve_edited(&build_column_file("Inspected", &["03/04/2023"]), |_| {}).unwrap_err();

    assert_eq!(
        error.to_string(),
        "Which date is “03/04/2023” in row 2 of “Inspected”?"
    );
}

#[test]
fn answer_settles_a_column_of_ambiguous_dates() {
    let file = build_column_file("Inspected", &["03-04-05"]);
    let options = preview_file(&file).questions.remove(0).options;

    for (option, expected) in options
        .iter()
        .zip(["2005-04-03", "2005-03-04", "2003-04-05"])
    {
        let order: DateOrder = serde_json::from_value(json!(option.value)).unwrap();
        let preview = preview_edited(&file, |mapping| mapping[1].date_order = Some(order));

        assert_eq!(get_field_values(&preview, "Inspected"), json!([expected]));
    }
}

#[test]
fn usual_spellings_of_a_date_give_the_same_date() {
    for text in [
        "2024-01-31",
        "2024/1/31",
        "31.01.2024",
        "31.1.24",
        "31-Jan-24",
        "Jan 31st, 2024",
        "31. Januar 2024",
        "31 de enero de 2024",
        "31 janv. 2024",
        "2024-01-31T09:30:00Z",
        "1/31/2024 9:30 AM",
        "20240131",
        "45322",
    ] {
        assert_eq!(
            read_column("Purchase date", &[text]),
            json!(["2024-01-31"]),
            "{text}"
        );
    }
}

#[test]
fn short_years_lie_between_1950_and_2049() {
    assert_eq!(
        read_column("Inspected", &["04-Aug-50", "04-Aug-49"]),
        json!(["1950-08-04", "2049-08-04"])
    );
}

#[test]
fn unknown_column_with_times_of_day_stays_text() {
    assert_eq!(
        read_column("Last seen", &["2024-01-31 09:30"]),
        json!(["2024-01-31 09:30"])
    );
}

#[test]
fn impossible_date_rejects_its_row() {
    let preview = preview_file(build_column_file(
        "Purchase date",
        &["2023-01-05", "2023-02-30"],
    ));

    assert_eq!(preview.invalid_rows[0].code, ProblemCode::InvalidDate);
}

#[test]
fn purchase_dates_that_are_mostly_not_dates_get_their_own_field() {
    let preview = preview_file(build_column_file(
        "Purchase date",
        &["spring 2019", "Q3 2020"],
    ));

    assert_eq!(
        get_field_values(&preview, "Purchase date (2)"),
        json!(["spring 2019", "Q3 2020"])
    );
}
