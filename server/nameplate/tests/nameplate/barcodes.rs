use platemark_nameplate::BarcodeKind::{Linear, Matrix, Retail};
use platemark_nameplate::keys::{BARCODE, SERIAL_NUMBER};

use crate::support::TestPlate;

#[test]
fn agreeing_barcode_confirms_uncertain_characters() {
    for payload in [
        "K4821337",
        "3SK4821337",
        "SK4821337",
        "https://example.com/p/K4821337",
        "KX200\u{1d}K4821337",
    ] {
        let plate = TestPlate::new(&["S/N K4821337"])
            .with_probability('8', 0.6)
            .with_barcode(Matrix, payload);

        assert_eq!(plate.get_value(SERIAL_NUMBER), "K4821337", "{payload}");
        assert!(!plate.is_flagged(SERIAL_NUMBER), "{payload}");
    }
}

#[test]
fn barcode_corrects_confused_glyphs() {
    let plate = TestPlate::new(&["S/N K4B2I337"]).with_barcode(Linear, "K4821337");

    assert_eq!(plate.get_value(SERIAL_NUMBER), "K4821337");
}

#[test]
fn barcode_with_one_more_character_flags_the_text() {
    let plate = TestPlate::new(&["S/N K482133"]).with_barcode(Linear, "K4821337");

    assert!(plate.is_flagged(SERIAL_NUMBER));
}

#[test]
fn printed_separators_are_kept_when_the_payload_omits_them() {
    let plate = TestPlate::new(&["S/N K48-21337"]).with_barcode(Linear, "K4821337");

    assert_eq!(plate.get_value(SERIAL_NUMBER), "K48-21337");
}

#[test]
fn tagged_serial_number_is_read_from_the_payload_alone() {
    for payload in [
        "010401234567890121K4821337",
        "https://example.com/?sn=K4821337&m=7",
        "3SK4821337",
    ] {
        let plate = TestPlate::new(&[]).with_barcode(Matrix, payload);

        assert_eq!(plate.get_value(SERIAL_NUMBER), "K4821337", "{payload}");
    }
}

#[test]
fn barcode_does_not_prove_that_an_uncaptioned_value_is_the_serial_number() {
    let plate = TestPlate::new(&["48213377"]).with_barcode(Linear, "48213377");

    assert!(plate.is_flagged(SERIAL_NUMBER));
}

#[test]
fn barcode_of_a_part_number_is_not_a_serial_number() {
    let plate = TestPlate::new(&["P/N 77002154"]).with_barcode(Linear, "77002154");

    assert_eq!(plate.find_proposal(SERIAL_NUMBER), None);
}

#[test]
fn barcode_field_prefers_the_barcode_with_the_serial_number() {
    let plate = TestPlate::new(&["S/N K4821337"])
        .with_barcode(Linear, "77002154")
        .with_barcode(Linear, "K4821337");

    assert_eq!(plate.get_value(BARCODE), "K4821337");
}

#[test]
fn link_without_the_serial_number_is_not_proposed() {
    let plate =
        TestPlate::new(&["S/N K4821337"]).with_barcode(Matrix, "https://example.com/manual");

    assert_eq!(plate.find_proposal(BARCODE), None);
}

#[test]
fn retail_barcode_is_proposed_when_its_digits_are_printed() {
    let plate = TestPlate::new(&["4  012345  678901"]).with_barcode(Retail, "4012345678901");

    assert_eq!(plate.get_value(BARCODE), "4012345678901");
}

#[test]
fn retail_barcode_is_ignored_when_its_digits_are_not_printed() {
    let plate = TestPlate::new(&["Model KX-200"]).with_barcode(Retail, "4012345678901");

    assert_eq!(plate.find_proposal(BARCODE), None);
}
