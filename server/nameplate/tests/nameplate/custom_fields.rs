use platemark_nameplate::FieldKind;

use crate::support::TestPlate;

fn read_field(text: &str, label: &str, kind: FieldKind) -> String {
    TestPlate::new(&[text])
        .with_field("custom", label, kind)
        .get_value("custom")
}

fn build_select(options: [&str; 2]) -> FieldKind {
    FieldKind::Select {
        options: options.map(str::to_owned).to_vec(),
    }
}

#[test]
fn label_acts_as_a_caption() {
    assert_eq!(
        read_field(
            "IMPELLER DIAMETER  174 mm",
            "Impeller diameter",
            FieldKind::Text
        ),
        "174 mm"
    );
}

#[test]
fn label_of_a_known_caption_matches_its_translations() {
    assert_eq!(
        read_field("Gewicht 48 kg", "Weight", FieldKind::Text),
        "48 kg"
    );
}

#[test]
fn label_of_a_rating_receives_the_rating_without_a_caption() {
    assert_eq!(read_field("230V 50Hz", "Tensión", FieldKind::Text), "230 V");
}

#[test]
fn purchase_date_does_not_receive_the_date_of_manufacture() {
    assert_eq!(
        read_field("Date 2019-03-14", "Purchase date", FieldKind::Date),
        ""
    );
}

#[test]
fn rating_is_not_proposed_when_the_type_lacks_its_field() {
    assert_eq!(
        TestPlate::new(&["230V 50Hz"]).find_proposal("voltage"),
        None
    );
}

#[test]
fn number_field_receives_the_number_alone() {
    assert_eq!(
        read_field("Weight 48,5 kg", "Weight (kg)", FieldKind::Number),
        "48.5"
    );
}

#[test]
fn number_field_keeps_a_minus_sign() {
    assert_eq!(
        read_field("Setpoint: -40", "Setpoint", FieldKind::Number),
        "-40"
    );
}

#[test]
fn number_field_rejects_another_unit() {
    assert_eq!(
        read_field("Weight 107 lbs", "Weight (kg)", FieldKind::Number),
        ""
    );
}

#[test]
fn number_field_rejects_alternatives() {
    assert_eq!(read_field("208/230 V", "Voltage", FieldKind::Number), "");
}

#[test]
fn number_field_rejects_an_ambiguous_separator() {
    assert_eq!(
        read_field("Weight 1,500 kg", "Weight", FieldKind::Number),
        ""
    );
}

#[test]
fn date_field_receives_an_iso_date() {
    assert_eq!(
        read_field("Test date 14.03.2019", "Test date", FieldKind::Date),
        "2019-03-14"
    );
}

#[test]
fn date_field_rejects_text_that_does_not_name_one_day() {
    for date in ["03/04/2019", "03/2019", "201911", "30.02.2019"] {
        assert_eq!(
            read_field(&format!("Test date {date}"), "Test date", FieldKind::Date),
            "",
            "{date}"
        );
    }
}

#[test]
fn select_field_receives_the_spelling_of_its_option() {
    assert_eq!(
        read_field("R-410A", "Refrigerant", build_select(["R32", "R410A"])),
        "R410A"
    );
}

#[test]
fn select_field_rejects_a_value_that_is_not_an_option() {
    assert_eq!(
        read_field("1.5 kW", "Power", build_select(["15 kW", "22 kW"])),
        ""
    );
}
