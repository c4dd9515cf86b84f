use std::sync::LazyLock;

use platemark_register::{ReadOptions, RegisterError};
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::RngSeed;
use rust_xlsxwriter::Format;

use crate::support::{build_sheet, build_workbook, pack_archive, try_preview, unpack_archive};

const TEXT_FRAGMENTS: &[&str] = &[
    ",",
    ";",
    "\t",
    "\"",
    " \"",
    "\n",
    "\r",
    "\r\n",
    " ",
    "\0",
    "\u{feff}",
    "Name",
    "Tag",
    "Cost",
    "Purchase date",
    "Condition",
    "Review status",
    "Folder",
    "Total",
    "1",
    "0",
    "2024",
    "999",
    ".",
    "-",
    "/",
    ":",
    "(",
    ")",
    "E+",
    "€",
    "é",
    "５",
    "Jan",
    "T",
    " › ",
    "cf:",
    "HB.",
];
const XML_FRAGMENTS: &[&str] = &[
    "",
    "0",
    "-1",
    "9999999999",
    "1e999",
    "NaN",
    "\"",
    "<",
    ">",
    "/>",
    "&",
    "é",
    "XFD",
    "[",
    ";",
    "%",
    "?/?",
    "</row>",
    "<c><v>1</v></c>",
    "<row r=\"1\">",
];

static VALID_WORKBOOK: LazyLock<Vec<u8>> = LazyLock::new(build_valid_workbook);

fn build_valid_workbook() -> Vec<u8> {
    let mut sheet = build_sheet(
        "Assets",
        &[&["Name", "Tag", "Bought", "Room"], &["Pump"], &["Fan"]],
    );
    sheet
        .write_number_with_format(1, 1, 123, &Format::new().set_num_format("000000"))
        .unwrap();
    sheet
        .write_number_with_format(1, 2, 45322, &Format::new().set_num_format("d/m/yy"))
        .unwrap();
    sheet
        .merge_range(1, 3, 2, 3, "Cellar", &Format::new())
        .unwrap();
    build_workbook([sheet])
}

fn assert_preview_or_error(file: &[u8]) {
    match try_preview(file, &ReadOptions::default()) {
        Ok(preview) => {
            assert_eq!(preview.mapping.len(), preview.columns.len());
            assert!(preview.sample_assets.len() + preview.invalid_row_count <= preview.row_count);
        }
        // No setting was given, so the suggested ones must be valid.
        Err(error) => assert!(
            !matches!(error, RegisterError::InvalidSetting { .. }),
            "{error}"
        ),
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(20_240_713),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn random_bytes_give_a_preview_or_an_error(file in vec(any::<u8>(), 0..200)) {
        assert_preview_or_error(&file);
    }

    #[test]
    fn random_text_gives_a_preview_or_an_error(fragments in vec(select(TEXT_FRAGMENTS), 0..80)) {
        assert_preview_or_error(fragments.concat().as_bytes());
    }

    #[test]
    fn damaged_archive_gives_a_preview_or_an_error(edits in vec(any::<(Index, u8)>(), 1..4)) {
        let mut file = VALID_WORKBOOK.clone();
        for (index, byte) in edits {
            *index.get_mut(&mut file) = byte;
        }

        assert_preview_or_error(&file);
    }

    #[test]
    fn damaged_workbook_xml_gives_a_preview_or_an_error(
        entry_suffix in select(&["sheet1.xml", "styles.xml", "sharedStrings.xml", "workbook.xml"][..]),
        edits in vec((any::<Index>(), 0..3_usize, select(XML_FRAGMENTS)), 1..3),
    ) {
        let mut entries = unpack_archive(&VALID_WORKBOOK);
        let (_, xml) = entries.iter_mut().find(|(name, _)| name.ends_with(entry_suffix)).unwrap();
        for (index, removed_length, fragment) in edits {
            let start = index.index(xml.len() - removed_length);
            xml.splice(start..start + removed_length, fragment.bytes());
        }

        assert_preview_or_error(&pack_archive(&entries));
    }
}
