use platemark_nameplate::keys::{DESCRIPTION, NAME};

use crate::support::{TestPlate, find_proposal};

#[test]
fn name_joins_the_brand_and_the_equipment_word() {
    assert_eq!(
        TestPlate::new(&["KSB", "Kreiselpumpe"]).get_value(NAME),
        "KSB centrifugal pump"
    );
}

#[test]
fn name_uses_the_asset_type_when_the_plate_has_no_equipment_word() {
    let output = TestPlate::new(&["DAIKIN"]).extract_output("HVAC unit");

    assert_eq!(
        find_proposal(&output, NAME).unwrap().value,
        "Daikin HVAC unit"
    );
}

#[test]
fn description_lists_the_model_and_the_ratings() {
    let plate = TestPlate::new(&[
        "WILO",
        "Pumpe",
        "Typ KX-200",
        "230V 50Hz 80W",
        "Baujahr 2016",
    ]);

    assert_eq!(
        plate.get_value(DESCRIPTION),
        "Wilo KX-200 pump, 80 W, 230 V, 50 Hz, made in 2016"
    );
}

#[test]
fn description_omits_a_flagged_model() {
    let plate = TestPlate::new(&["WILO", "Pumpe", "Typ KX-200"]).with_probability('X', 0.6);

    assert_eq!(plate.get_value(DESCRIPTION), "Wilo pump");
}

#[test]
fn nothing_is_proposed_when_the_text_fills_no_field() {
    assert_eq!(
        TestPlate::new(&["CAUTION"])
            .extract_output("Pump")
            .proposals,
        []
    );
}
