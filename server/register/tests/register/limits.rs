use platemark_register::limits::{MAX_FILE_BYTES, MEGABYTE};

use crate::support::{build_sheet, build_workbook, get_preview_error, preview_file};

/// Overwrites the unpacked size of one entry in the archive's central directory.
fn build_workbook_declaring(entry_name: &str, size: usize) -> Vec<u8> {
    const SIZE_OFFSET_BEFORE_NAME: usize = 22;
    let mut file = build_workbook([build_sheet("Assets", &[&["Name"], &["Pump"]])]);
    let name = entry_name.as_bytes();
    let name_offset = file
        .windows(name.len())
        .rposition(|window| window == name)
        .unwrap();
    file[name_offset - SIZE_OFFSET_BEFORE_NAME..][..4]
        .copy_from_slice(&(size as u32).to_le_bytes());
    file
}

#[test]
fn file_past_the_size_limit_is_refused() {
    assert_eq!(
        get_preview_error(vec![b'x'; MAX_FILE_BYTES + 1]),
        "The file is larger than 60 MB."
    );
}

#[test]
fn file_at_the_row_limit_is_accepted() {
    assert_eq!(
        preview_file(format!("Name\n{}", "x\n".repeat(100_000))).row_count,
        100_000
    );
}

#[test]
fn file_past_the_row_limit_is_refused() {
    let error = get_preview_error(format!("Name\n{}", "x\n".repeat(100_001)));

    assert!(error.contains("more than 100,000 rows"));
}

#[test]
fn row_past_the_column_limit_is_refused() {
    let error = get_preview_error(format!("Name{}\nPump,1", ",x".repeat(200)));

    assert_eq!(error, "Row 1 has more than 200 columns.");
}

#[test]
fn empty_columns_do_not_count_towards_the_limit() {
    let padding = ",".repeat(1000);

    assert_eq!(
        preview_file(format!("Name{padding}\nPump{padding}"))
            .columns
            .len(),
        1
    );
}

#[test]
fn row_past_the_size_limit_is_refused() {
    let error = get_preview_error(format!("Name,Brand\nPump{}", ",".repeat(2 * MEGABYTE)));

    assert!(error.starts_with("Row 2 is longer than 1 MB."), "{error}");
}

#[test]
fn workbook_past_an_unpacked_size_limit_is_refused() {
    for (entry_name, size, expected) in [
        ("xl/worksheets/sheet1.xml", 201, "200 MB when unpacked"),
        ("xl/sharedStrings.xml", 65, "64 MB of text"),
        ("xl/styles.xml", 9, "8 MB of formatting"),
    ] {
        let error = get_preview_error(build_workbook_declaring(entry_name, size * MEGABYTE));

        assert!(error.contains(expected), "{error}");
    }
}

#[test]
fn workbook_that_understates_an_unpacked_size_is_refused() {
    let error = get_preview_error(build_workbook_declaring("xl/sharedStrings.xml", 10));

    assert!(error.contains("damaged"), "{error}");
}
