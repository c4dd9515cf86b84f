use platemark_nameplate::keys::SERIAL_NUMBER;

use crate::support::TestPlate;

fn build_plate_with_uncertain_tag(express_service_code: &str) -> TestPlate {
    let code_row = format!("Express Service Code: {express_service_code}");
    TestPlate::new(&["Service Tag: 4KX8Z13", &code_row]).with_probability('8', 0.7)
}

#[test]
fn equal_express_service_code_confirms_an_uncertain_tag() {
    let plate = build_plate_with_uncertain_tag("9972298839");

    assert_eq!(plate.get_value(SERIAL_NUMBER), "4KX8Z13");
    assert!(!plate.is_flagged(SERIAL_NUMBER));
}

#[test]
fn different_express_service_code_leaves_an_uncertain_tag_flagged() {
    assert!(build_plate_with_uncertain_tag("9972438807").is_flagged(SERIAL_NUMBER));
}

#[test]
fn express_service_code_identifies_a_tag_with_an_unknown_caption() {
    let plate = TestPlate::new(&["ST: 4KX8Z13", "EX: 9972298839"]);

    assert_eq!(plate.get_value(SERIAL_NUMBER), "4KX8Z13");
}
