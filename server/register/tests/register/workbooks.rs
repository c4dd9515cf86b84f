use platemark_register::{ProblemCode, ReadOptions};
use rust_xlsxwriter::{ExcelDateTime, Format};
use serde_json::json;

use crate::support::{
    build_sheet, build_workbook, get_field_values, get_names, preview_file, try_preview,
};

fn build_formatted_workbook(header: &str, number: f64, format_code: &str) -> Vec<u8> {
    let mut sheet = build_sheet("Assets", &[&["Name", header], &["Pump"]]);
    let format = Format::new().set_num_format(format_code);
    sheet
        .write_number_with_format(1, 1, number, &format)
        .unwrap();
    build_workbook([sheet])
}

fn build_three_sheet_workbook() -> Vec<u8> {
    build_workbook([
        build_sheet(
            "Read me",
            &[&["Fill in the next sheet"], &["One row for each asset"]],
        ),
        build_sheet("North", &[&["Name", "Brand"], &["Pump", "Wilo"]]),
        build_sheet("South", &[&["Name", "Brand"], &["Motor", "ABB"]]),
    ])
}

#[test]
fn register_on_a_later_sheet_is_found() {
    let preview = preview_file(build_three_sheet_workbook());

    assert_eq!(preview.sheet.as_deref(), Some("North"));
    assert_eq!(preview.sheet_names, ["Read me", "North", "South"]);
}

#[test]
fn chosen_sheet_overrides_the_detected_one() {
    let options = ReadOptions {
        sheet: Some("South".to_owned()),
        ..ReadOptions::default()
    };

    let preview = try_preview(build_three_sheet_workbook(), &options).unwrap();

    assert_eq!(get_names(&preview), ["Motor"]);
}

#[test]
fn tag_keeps_the_zeros_and_prefix_of_its_number_format() {
    for (format_code, expected) in [
        ("000000", "000123"),
        ("\"EQ-\"0000", "EQ-0123"),
        ("0.00", "123"),
    ] {
        let preview = preview_file(build_formatted_workbook("Tag", 123.0, format_code));

        assert_eq!(preview.sample_assets[0].tag.as_deref(), Some(expected));
    }
}

#[test]
fn stray_cell_in_the_last_row_is_one_rejected_row() {
    let mut sheet = build_sheet("Assets", &[&["Tag", "Name"], &["A-1", "Pump"]]);
    sheet.write_string(1_048_575, 94, "x").unwrap();

    let preview = preview_file(build_workbook([sheet]));

    assert_eq!(preview.row_count, 2);
    assert_eq!(preview.invalid_rows[0].row_number, 1_048_576);
    assert_eq!(preview.columns[2].name, "Column CQ");
}

#[test]
fn numeric_cell_is_neither_rounded_nor_ambiguous() {
    let preview = preview_file(build_formatted_workbook("Weight", 1.125, "#,##0.0"));

    assert_eq!(get_field_values(&preview, "Weight"), json!([1.125]));
}

#[test]
fn serial_number_that_excel_rounded_is_not_shown_as_exact_digits() {
    let preview = preview_file(build_formatted_workbook("Serial", 8.93901010235847e18, "0"));

    assert_eq!(
        preview.sample_assets[0].serial_number.as_deref(),
        Some("8.93901010235847E+18")
    );
}

#[test]
fn date_cell_is_read_whatever_its_display_format() {
    let mut sheet = build_sheet("Assets", &[&["Name", "Inspected"], &["Pump"]]);
    let date = ExcelDateTime::from_ymd(2023, 4, 3).unwrap();
    sheet
        .write_datetime_with_format(1, 1, date, &Format::new().set_num_format("mm/dd/yy"))
        .unwrap();

    let preview = preview_file(build_workbook([sheet]));

    assert_eq!(
        get_field_values(&preview, "Inspected"),
        json!(["2023-04-03"])
    );
}

#[test]
fn merged_cell_applies_to_each_of_its_rows() {
    let mut sheet = build_sheet(
        "Assets",
        &[&["Name", "Room"], &["Pump"], &["Motor"], &["Fan"]],
    );
    sheet
        .merge_range(1, 1, 2, 1, "Cellar", &Format::new())
        .unwrap();

    let assets = preview_file(build_workbook([sheet])).sample_assets;

    let locations: Vec<_> = assets
        .iter()
        .map(|asset| asset.location_name.as_deref())
        .collect();
    assert_eq!(locations, [Some("Cellar"), Some("Cellar"), None]);
}

#[test]
fn formula_error_in_a_cost_rejects_its_row() {
    let mut sheet = build_sheet("Assets", &[&["Name", "Cost"], &["Pump", "5"], &["Motor"]]);
    sheet
        .write_formula(2, 1, "=1/0")
        .unwrap()
        .set_formula_result(2, 1, "#DIV/0!");

    let preview = preview_file(build_workbook([sheet]));

    assert_eq!(preview.invalid_rows[0].code, ProblemCode::InvalidNumber);
}
