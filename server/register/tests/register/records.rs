use platemark_register::{ProblemCode, derive_field_key};

use crate::support::{get_names, preview_edited, preview_file};

#[test]
fn missing_name_is_composed_from_the_other_cells() {
    let preview = preview_file(
        "Tag,Type,Brand,Model,Description\n\
         A-1,Pump,Wilo,Z25,Spare\nA-2,,Wilo,N/A,\nA-3,Pump,,,Feed pump\nA-4,Pump,,,\nA-5,,,,",
    );

    assert_eq!(
        get_names(&preview),
        ["Pump Wilo Z25", "Wilo", "Feed pump", "Pump A-4", "A-5"]
    );
}

#[test]
fn row_with_nothing_to_name_it_by_is_rejected() {
    let preview = preview_file("Name,Location\nPump,Cellar\n,Roof");

    assert_eq!(preview.invalid_rows[0].code, ProblemCode::MissingName);
}

#[test]
fn name_past_its_limit_is_rejected_and_not_cut() {
    let preview = preview_file(format!("Name\n{}\n{}", "é".repeat(200), "é".repeat(201)));

    assert_eq!(preview.invalid_row_count, 1);
    assert!(
        preview.invalid_rows[0]
            .reason
            .ends_with("The limit is 200 characters.")
    );
}

#[test]
fn column_that_is_filled_down_repeats_the_value_above() {
    let file = "Name,Location\nPump,Cellar\nFan,";

    let preview = preview_edited(file, |mapping| mapping[1].is_filled_down = true);

    assert_eq!(
        preview.sample_assets[1].location_name.as_deref(),
        Some("Cellar")
    );
}

#[test]
fn field_key_is_camel_case_ascii() {
    let keys = ["FÖRDER_HÖHE (m)", "2nd owner", "区域"].map(derive_field_key);

    assert_eq!(keys, ["forderHoheM", "field2ndOwner", "field"]);
}
