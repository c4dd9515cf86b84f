//! Layouts in which the text after a caption is not its value, or not only its value.

use platemark_nameplate::keys::{MODEL, SERIAL_NUMBER};

use crate::support::TestPlate;

#[track_caller]
fn assert_flagged_value(rows: &[&str], key: &str, expected: &str) {
    let plate = TestPlate::new(rows);

    assert_eq!(plate.get_value(key), expected, "{rows:?}");
    assert!(plate.is_flagged(key), "{rows:?}");
}

#[test]
fn reads_a_column_whose_captions_are_below_their_values() {
    let rows = [
        "KX-200",
        "MODEL",
        "48213377",
        "SERIAL NO.",
        "77002154",
        "PART NO.",
    ];

    assert_flagged_value(&rows, SERIAL_NUMBER, "48213377");
    assert_flagged_value(&rows, MODEL, "KX-200");
}

#[test]
fn reads_a_row_whose_captions_follow_their_values() {
    assert_flagged_value(
        &["48213377  SERIAL NO.   77002154  PART NO."],
        SERIAL_NUMBER,
        "48213377",
    );
}

#[test]
fn reads_the_value_to_the_left_of_a_final_caption() {
    let rows = [
        "KCW4821A2BC    S/N", //
        "770-21544-05   P/N",
    ];

    assert_flagged_value(&rows, SERIAL_NUMBER, "KCW4821A2BC");
}

#[test]
fn flags_a_caption_between_two_values_when_an_unknown_caption_follows() {
    let plate = TestPlate::new(&["48213377", "SERIAL NO.", "77002154", "IMPELLER"]);

    assert!(plate.is_flagged(SERIAL_NUMBER));
}

#[test]
fn does_not_flag_a_column_whose_captions_are_above_their_values() {
    let plate = TestPlate::new(&["MODEL", "KX-200", "SERIAL NO.", "48213377", "PART NO."]);

    assert_eq!(plate.get_value(SERIAL_NUMBER), "48213377");
    assert!(!plate.is_flagged(SERIAL_NUMBER));
}

#[test]
fn splits_the_value_of_a_compound_caption() {
    for rows in [
        &["Serial No./Year: 4821337/2019"][..],
        &["Baujahr/Fabr.-Nr.   2019/4821337"],
        &["Art.-Nr./Serien-Nr.", "770021 / 4821337"],
    ] {
        assert_flagged_value(rows, SERIAL_NUMBER, "4821337");
    }
}

#[test]
fn flags_the_whole_value_of_a_compound_caption_when_it_has_no_slash() {
    assert_flagged_value(
        &["Type & Serial No.  KX200-48213377"],
        SERIAL_NUMBER,
        "KX200-48213377",
    );
}

#[test]
fn splits_a_line_below_two_headings() {
    let rows = [
        "MODEL NO. SERIAL NO.", //
        "KX-200B75 48213377",
    ];

    assert_flagged_value(&rows, MODEL, "KX-200B75");
    assert_flagged_value(&rows, SERIAL_NUMBER, "48213377");
}

#[test]
fn splits_a_translated_caption_from_its_value_without_a_space() {
    assert_flagged_value(&["MODEL/MODELEKX 200"], MODEL, "KX 200");
    assert_flagged_value(&["TYP/TYPEKX200"], MODEL, "KX200");
    assert_flagged_value(&["MATRICOLA/SERIALK4821337"], SERIAL_NUMBER, "K4821337");
}

#[test]
fn skips_an_unknown_translation_that_has_no_colon() {
    assert_flagged_value(&["MODEL/MALLI KX-200"], MODEL, "KX-200");
}
