use std::io::Cursor;

use calamine::{Data, Reader, Xlsx};
use platemark_register::write_rejected_rows;
use serde_json::json;

use crate::support::{get_targets, open_register, preview_file};

const FILE: &str = "Tag,Name,Cost\nA-1,Pump,5\n000123,=1+1,@SUM(A1)\n";

fn write_download() -> Vec<u8> {
    write_rejected_rows(&mut open_register(FILE), &preview_file(FILE).invalid_rows).unwrap()
}

#[test]
fn download_has_the_reason_and_the_cells_as_text() {
    let mut workbook = Xlsx::new(Cursor::new(write_download())).unwrap();

    let range = workbook.worksheet_range("Rejected rows").unwrap();

    let rows: Vec<_> = range.rows().collect();
    let reason = "“@SUM(A1)” cannot be read as a number.";
    assert_eq!(rows.len(), 2);
    assert_eq!(rows[1][0], Data::Float(3.0));
    assert_eq!(
        rows[1][1..],
        ["Cost", reason, "000123", "=1+1", "@SUM(A1)"].map(Data::from)
    );
}

#[test]
fn importing_the_download_ignores_its_reasons() {
    let targets = get_targets(&preview_file(write_download()));

    assert_eq!(
        targets,
        json!(["ignore", "ignore", "ignore", "tag", "name", "Cost"])
    );
}
