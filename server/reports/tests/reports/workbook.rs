use std::io::{Cursor, read_to_string};

use calamine::{Data, DataType, Reader, Xlsx};
use platemark_reports::register::{AssetRow, write_workbook};
use serde_json::json;
use zip::ZipArchive;

use crate::fixtures::*;

const ASSET_SHEET_PATH: &str = "xl/worksheets/sheet1.xml";

struct WorkbookFile(Vec<u8>);

impl WorkbookFile {
    fn write(fixture: &Fixture) -> Self {
        let mut bytes = Vec::new();
        write_workbook(&fixture.register, fixture, &mut bytes).unwrap();
        Self(bytes)
    }

    /// The cells below `header`.
    fn read_column(&self, sheet_name: &str, header: &str) -> Vec<Data> {
        let mut workbook = Xlsx::new(Cursor::new(&self.0)).unwrap();
        let sheet = workbook.worksheet_range(sheet_name).unwrap();
        let headers = sheet.headers().unwrap();
        let index = headers.iter().position(|text| text == header).unwrap();
        sheet.rows().skip(1).map(|row| row[index].clone()).collect()
    }

    fn read_xml(&self, path: &str) -> String {
        let mut archive = ZipArchive::new(Cursor::new(&self.0)).unwrap();
        read_to_string(archive.by_name(path).unwrap()).unwrap()
    }
}

#[test]
fn first_sheet_has_one_row_per_asset() {
    let file = WorkbookFile::write(&Fixture::new(build_numbered_assets(120)));

    let tags = file.read_column("Assets", "Tag");

    assert_eq!(tags.len(), 120);
    assert_eq!(tags[119], "TAG-0120");
}

#[test]
fn identifiers_that_look_like_numbers_stay_text() {
    let asset = AssetRow {
        serial_number: "8939010102358478435".into(),
        barcode: "000123".into(),
        ..build_asset("Modem")
    };

    let file = WorkbookFile::write(&Fixture::new([asset]));

    assert_eq!(
        file.read_column("Assets", "Serial number"),
        ["8939010102358478435"]
    );
    assert_eq!(file.read_column("Assets", "Barcode"), ["000123"]);
}

#[test]
fn names_that_look_like_formulas_stay_text() {
    let names = ["=1+1", "-20C Freezer"];

    let file = WorkbookFile::write(&Fixture::new(names.map(build_asset)));

    assert_eq!(file.read_column("Assets", "Name"), names);
    assert!(!file.read_xml(ASSET_SHEET_PATH).contains("<f>"));
}

#[test]
fn names_with_markup_or_control_characters_stay_text() {
    let names = ["<r>A & B</r>", "_x0041_", "A\u{1d}B", " Two\nlines "];

    let file = WorkbookFile::write(&Fixture::new(names.map(build_asset)));

    assert_eq!(file.read_column("Assets", "Name"), names);
}

#[test]
fn numbers_are_number_cells() {
    let asset = build_asset_with_fields(json!({"temperature": -40, "purchaseCost": 1000.99}));

    let file = WorkbookFile::write(&Fixture::new([asset]));

    assert_eq!(file.read_column("Assets", "Temperature"), [-40.0]);
    assert_eq!(file.read_column("Assets", "Purchase cost (EUR)"), [1000.99]);
}

#[test]
fn date_is_a_date_cell() {
    let asset = build_asset_with_fields(json!({"purchaseDate": "2024-07-13"}));

    let cells = WorkbookFile::write(&Fixture::new([asset])).read_column("Assets", "Purchase date");

    assert!(cells[0].is_datetime());
    assert_eq!(cells[0].as_date(), Some(parse_date("2024-07-13")));
}

#[test]
fn date_that_excel_cannot_represent_stays_text() {
    let dates = ["1895-03-01", "spring 2020"];
    let assets = dates.map(|date| build_asset_with_fields(json!({"purchaseDate": date})));

    let file = WorkbookFile::write(&Fixture::new(assets));

    assert_eq!(file.read_column("Assets", "Purchase date"), dates);
}

#[test]
fn fields_with_the_same_label_share_a_column_across_types() {
    let pump = build_asset_with_fields(json!({"voltage": "230 V"}));
    let motor = AssetRow {
        type_index: MOTOR_TYPE_INDEX,
        ..build_asset_with_fields(json!({"supply": "400 V"}))
    };

    let file = WorkbookFile::write(&Fixture::new([pump, motor]));

    assert_eq!(file.read_column("Assets", "Voltage"), ["230 V", "400 V"]);
}

#[test]
fn field_labelled_like_a_fixed_column_gets_its_own_column() {
    let mut fixture = Fixture::new([build_asset_with_fields(json!({"design": "Inline"}))]);
    fixture.register.asset_types[0].fields = vec![build_field("design", "Type")];

    let file = WorkbookFile::write(&fixture);

    assert_eq!(file.read_column("Assets", "Type"), ["Pump"]);
    assert_eq!(file.read_column("Assets", "Type (2)"), ["Inline"]);
}

#[test]
fn header_is_frozen_and_filters_every_row() {
    let xml =
        WorkbookFile::write(&Fixture::new(build_numbered_assets(3))).read_xml(ASSET_SHEET_PATH);

    assert!(xml.contains(r#"topLeftCell="A2" activePane="bottomLeft" state="frozen""#));
    assert!(xml.contains(r#"<autoFilter ref="A1:R4""#));
}

#[test]
fn each_photographed_asset_gets_one_thumbnail() {
    let assets = [
        build_photographed_asset(),
        build_asset("No photo"),
        build_photographed_asset(),
    ];

    let file = WorkbookFile::write(&Fixture::new(assets).with_photos());

    let drawing = file.read_xml("xl/drawings/drawing1.xml");
    assert_eq!(drawing.matches("<xdr:pic>").count(), 2);
}

#[test]
fn photos_are_left_out_unless_requested() {
    let file = WorkbookFile::write(&Fixture::new([build_photographed_asset()]));

    assert!(!file.read_xml(ASSET_SHEET_PATH).contains("<drawing"));
}

#[test]
fn second_sheet_lists_incidents_of_every_status() {
    let incidents = [
        build_incident("Seal leaks"),
        build_resolved_incident("Fan rattles"),
    ];

    let file = WorkbookFile::write(&Fixture::new([]).with_incidents(incidents));

    assert_eq!(
        file.read_column("Incidents", "Description"),
        ["Seal leaks", "Fan rattles"]
    );
}
