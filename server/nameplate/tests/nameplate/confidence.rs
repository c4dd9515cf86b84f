use platemark_nameplate::keys::{MODEL, SERIAL_NUMBER};
use platemark_nameplate::{DigitShape, PhotoSlot, Proposal, REVIEW_THRESHOLD, extract_fields};

use crate::support::{TestPlate, find_proposal};

fn is_flagged(rows: &[&str]) -> bool {
    TestPlate::new(rows).is_flagged(SERIAL_NUMBER)
}

fn read_two_photos(nameplate_text: &str, detail_text: &str) -> Proposal {
    let mut photos = [nameplate_text, detail_text].map(|text| TestPlate::new(&[text]).photo);
    photos[1].slot = PhotoSlot::Detail;
    find_proposal(&extract_fields(&photos, "General", &[]), SERIAL_NUMBER).unwrap()
}

#[test]
fn certain_captioned_serial_number_is_not_flagged() {
    assert!(!is_flagged(&["Model KX-200", "Serial No. K4821337"]));
}

#[test]
fn one_uncertain_character_flags_the_value_and_is_marked() {
    let plate = TestPlate::new(&["Serial No. K4821337"]).with_probability('8', 0.94);

    assert!(plate.is_flagged(SERIAL_NUMBER));
    assert_eq!(
        plate
            .find_proposal(SERIAL_NUMBER)
            .unwrap()
            .low_confidence_indexes,
        [2]
    );
}

#[test]
fn closing_bracket_that_can_be_a_letter_j_flags_the_value_and_is_marked() {
    for (text, expected_value, expected_index) in [
        ("Model HK-1248]", "HK-1248", 6),
        ("Model HK-1248)", "HK-1248", 6),
        ("Model: ]K-1248", "K-1248", 0),
        ("Model HK)248", "HK)248", 2),
    ] {
        let proposal = TestPlate::new(&[text]).find_proposal(MODEL).unwrap();

        assert_eq!(proposal.value, expected_value);
        assert_eq!(proposal.low_confidence_indexes, [expected_index], "{text}");
        assert!(proposal.confidence < REVIEW_THRESHOLD, "{text}");
    }
}

#[test]
fn paired_parentheses_do_not_flag_a_value() {
    assert!(!is_flagged(&["(S/N 48213377)"]));
    assert!(!TestPlate::new(&["Model HK-1248(T)"]).is_flagged(MODEL));
}

#[test]
fn value_without_a_caption_is_flagged() {
    assert!(is_flagged(&["Model KX-200", "48213377"]));
}

#[test]
fn value_after_a_bare_number_caption_is_flagged() {
    assert!(is_flagged(&["No. 48213377"]));
}

#[test]
fn value_below_a_blank_field_is_flagged_when_it_has_an_unknown_caption() {
    assert!(is_flagged(&["Serial Number", "Key  48213377"]));
}

#[test]
fn value_two_rows_below_its_caption_is_flagged() {
    assert!(is_flagged(&["Serial Number", "", "48213377"]));
}

#[test]
fn word_in_a_box_directly_before_the_caption_flags_the_value() {
    assert!(is_flagged(&["Battery  S/N 48213377"]));
}

#[test]
fn value_with_a_close_rival_is_flagged() {
    assert!(is_flagged(&["Serial No. 48213377", "Serial No. 77002154"]));
}

#[test]
fn glyph_that_can_be_a_letter_or_a_digit_flags_the_value() {
    for value in ["48O13377", "KI482133", "F0C48213", "L40J83T4"] {
        assert!(is_flagged(&[&format!("S/N {value}")]), "{value}");
    }
}

#[test]
fn digit_with_the_shape_of_a_letter_flags_a_model() {
    let plate = TestPlate::new(&["Model KX-7043"]).with_shape('0', DigitShape::PossibleLetter);

    assert!(plate.is_flagged(MODEL));
}

#[test]
fn certain_zero_gains_the_probability_of_the_letter_o() {
    let plate = TestPlate::new(&["S/N 48210337"])
        .with_probability('0', 0.6)
        .with_shape('0', DigitShape::CertainZero);

    assert!(!plate.is_flagged(SERIAL_NUMBER));
}

#[test]
fn value_that_may_include_or_omit_adjacent_text_is_flagged() {
    for text in [
        "S/N 48213377 12",
        "SN48213377",
        "S/N 48213377 03/2019",
        "S/N 4821",
    ] {
        assert!(is_flagged(&[text]), "{text}");
    }
}

#[test]
fn value_that_may_continue_in_another_box_is_flagged() {
    assert!(is_flagged(&["Serial No.  4821337  A"]));
    assert!(is_flagged(&["Serial No. 4821337-", "           900012"]));
}

#[test]
fn value_in_mixed_case_is_flagged() {
    assert!(is_flagged(&["S/N 48213377-Rev.B"]));
}

#[test]
fn value_after_a_series_letter_is_flagged() {
    assert!(is_flagged(&["SER B   77002154"]));
}

#[test]
fn number_below_an_instruction_is_flagged() {
    assert!(is_flagged(&[
        "ALWAYS STATE MODEL AND",
        "SERIAL NUMBER",
        "770021-54"
    ]));
}

#[test]
fn value_at_the_edge_of_the_photo_is_flagged() {
    let mut plate = TestPlate::new(&["Serial No. 48213377"]);
    plate.photo.width = 330;

    assert!(plate.is_flagged(SERIAL_NUMBER));
}

#[test]
fn value_is_read_from_any_photo() {
    let proposal = read_two_photos("Model KX-200", "S/N 48213377");

    assert_eq!(proposal.source.unwrap().slot, PhotoSlot::Detail);
}

#[test]
fn photos_that_disagree_flag_the_value() {
    assert!(read_two_photos("S/N 48213377", "S/N 4B213377").confidence < REVIEW_THRESHOLD);
}

#[test]
fn photos_that_agree_do_not_flag_the_value() {
    assert!(read_two_photos("S/N 48213377", "S/N 48213377").confidence >= REVIEW_THRESHOLD);
}

#[test]
fn text_line_marks_its_uncertain_characters() {
    let output = TestPlate::new(&["Año 2019"])
        .with_probability('9', 0.7)
        .extract_output("General");

    assert_eq!(output.text_lines[0].text, "Año 2019");
    assert_eq!(output.text_lines[0].low_confidence_indexes, [7]);
}
