use platemark_register::{ProblemCode, ReadOptions, SampleAsset, Separator};
use serde_json::json;

use crate::support::{get_names, get_preview_error, get_targets, preview_file, try_preview};

const CLEAN_FILE: &str = "Tag,Name,Cost\n007,\"Motor, large\",12.5\n008,Pump,80\n";

fn read_assets(file: &str) -> Vec<SampleAsset> {
    let assets = preview_file(file).sample_assets;
    assets
        .into_iter()
        .map(|asset| SampleAsset {
            row_number: 0,
            ..asset
        })
        .collect()
}

#[test]
fn same_table_saved_in_other_ways_gives_the_same_assets() {
    for file in [
        "Tag;Name;Cost\r\n007;Motor, large;12,5\r\n008;Pump;80".to_owned(),
        "Tag\tName\tCost\r007\tMotor, large\t12.5\r008\tPump\t80\r".to_owned(),
        "Tag|Name|Cost|\n007|Motor, large|12.5|\n\n  \n008|Pump|80|\n|||\n".to_owned(),
        "Tag, Name, Cost\n007, \"Motor, large\", 12.5\n008, \"Pump\", 80\n".to_owned(),
        "COST ,NAME ,TAG \n12.5,\"Motor, large\",007,\n80,Pump,008,\n".to_owned(),
        format!("sep=,\n{CLEAN_FILE}"),
        format!("Asset register; north\n\nSite:,Plant A\nExported,2024-01-31\n{CLEAN_FILE}"),
        format!("Identity,,Finance\n{CLEAN_FILE}Total,,92.5\n"),
    ] {
        assert_eq!(read_assets(&file), read_assets(CLEAN_FILE), "{file}");
    }
}

#[test]
fn semicolons_inside_cells_do_not_hide_the_tabs() {
    let preview = preview_file("Nazwa\tEtykiety\nPompa\ta;b;c\nSilnik\ta;b;c\n");

    assert_eq!(preview.separator, Some(Separator::Tab));
}

#[test]
fn file_of_one_column_keeps_its_commas() {
    assert_eq!(
        get_names(&preview_file("Name\nMotor, large\nPump\n")),
        ["Motor, large", "Pump"]
    );
}

#[test]
fn header_in_an_unknown_language_is_found_below_a_title() {
    let preview = preview_file("Wykaz\nLp;Nazwa;Producent\n1;Pompa;Wilo\n2;Silnik;ABB\n");

    assert_eq!(get_targets(&preview), json!(["Lp", "name", "Producent"]));
}

#[test]
fn file_without_a_header_keeps_its_first_row() {
    let preview = preview_file("Pump,2019,Wilo\nMotor,2020,ABB\n");

    assert_eq!(preview.header_row, 0);
    assert_eq!(get_names(&preview), ["Pump", "Motor"]);
}

#[test]
fn chosen_header_row_overrides_the_detected_one() {
    let options = ReadOptions {
        header_row: Some(2),
        ..ReadOptions::default()
    };

    let preview = try_preview("Name,Brand\nNazwa,Producent\nPompa,Wilo\n", &options).unwrap();

    assert_eq!(get_names(&preview), ["Pompa"]);
}

#[test]
fn row_numbers_count_empty_rows_but_not_line_breaks_in_cells() {
    let preview = preview_file("\r\nName,Cost\r\n\"Pump\r\nlarge\",1\r\n\r\n,\r\nMotor,x\r\n");

    assert_eq!(preview.invalid_rows[0].row_number, 6);
}

#[test]
fn totals_and_repeated_headers_are_rejected_rows() {
    let preview = preview_file("Name,Cost\nPump,1\nName,Cost\nMotor,2\nTotal:,3\n");

    let codes: Vec<_> = preview
        .invalid_rows
        .iter()
        .map(|problem| problem.code)
        .collect();
    assert_eq!(codes, [ProblemCode::RepeatedHeader, ProblemCode::TotalRow]);
    assert_eq!(preview.row_count, 4);
}

#[test]
fn row_shifted_by_an_unquoted_separator_is_rejected() {
    let preview = preview_file("Name,Brand,Serial\nPump,Wilo,A1\nMotor, large,ABB,\nFan,Ebm,A3\n");

    assert_eq!(preview.invalid_rows[0].code, ProblemCode::ExtraCells);
    assert_eq!(get_names(&preview), ["Pump", "Fan"]);
}

#[test]
fn unclosed_quote_is_refused_with_its_row() {
    let error = get_preview_error("Name,Brand\nPump,Wilo\n\"Motor,ABB\nFan 12\" wide,Ebm\n");

    assert_eq!(error, "Row 3 has a quotation mark that is not closed.");
}

#[test]
fn inch_mark_inside_a_cell_is_text() {
    assert_eq!(
        get_names(&preview_file("Name,Brand\nMonitor 24\",Dell\n")),
        ["Monitor 24\""]
    );
}

#[test]
fn empty_file_is_refused() {
    assert_eq!(get_preview_error("\n \n"), "The file is empty.");
}

#[test]
fn legacy_excel_workbook_is_refused_with_the_accepted_formats() {
    let mut file = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1".to_vec();
    file.resize(512, 0);

    assert!(get_preview_error(file).contains("Save it as CSV, or as XLSX"));
}
