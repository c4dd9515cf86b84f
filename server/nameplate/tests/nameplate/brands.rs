use platemark_nameplate::keys::BRAND;

use crate::support::{TestPlate, assert_values};

#[test]
fn proposes_the_usual_spelling_of_a_known_brand() {
    assert_values(
        BRAND,
        &[
            ("SIEMENS", "Siemens"),
            ("GRUNDF0S", "Grundfos"),
            ("ATLASCOPCO", "Atlas Copco"),
            ("ASEA BROWN BOVERI", "ABB"),
        ],
    );
}

#[test]
fn reads_an_unknown_brand_from_a_company_name() {
    assert_values(
        BRAND,
        &[
            ("Brenholt GmbH", "Brenholt"),
            ("Tecnovar Industries S.p.A.", "Tecnovar"),
        ],
    );
}

#[test]
fn reads_an_unknown_brand_after_its_caption() {
    assert_values(BRAND, &[("Hersteller: Brenholt", "Brenholt")]);
}

#[test]
fn reads_an_unknown_brand_from_the_largest_text_and_flags_it() {
    let mut plate = TestPlate::new(&["Keep dry", "", "VELTRA"]);
    plate.photo.lines[1].bounds.height = 50.0;

    assert_eq!(plate.get_value(BRAND), "VELTRA");
    assert!(plate.is_flagged(BRAND));
}

#[test]
fn keeps_a_clearly_read_name_that_resembles_a_known_brand() {
    assert_values(BRAND, &[("ALVECO", "ALVECO")]);
}

#[test]
fn ignores_a_brand_that_is_used_as_a_unit_or_an_ordinary_word() {
    assert_values(
        BRAND,
        &[("15 HP", ""), ("HP  15", ""), ("New York, NY 10001", "")],
    );
}

#[test]
fn ignores_a_warning_heading() {
    assert_values(BRAND, &[("WARNING", "")]);
}
