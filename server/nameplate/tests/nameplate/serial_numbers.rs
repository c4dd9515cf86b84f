use platemark_nameplate::keys::SERIAL_NUMBER;

use crate::support::{TestPlate, assert_values};

#[track_caller]
fn assert_value_after_captions(captions: &str, expected: &str) {
    let lines: Vec<_> = captions
        .split('|')
        .map(|caption| format!("{caption} 48213377"))
        .collect();
    let cases: Vec<_> = lines.iter().map(|line| (line.as_str(), expected)).collect();
    assert_values(SERIAL_NUMBER, &cases);
}

#[test]
fn reads_captions_in_six_languages() {
    assert_value_after_captions(
        "Serial No.|S/N:|SER.|Service Tag|SERIAL #|SN|Sl. No.",
        "48213377",
    );
    assert_value_after_captions("Fabr.-Nr.|Seriennummer|Werk-Nr.|Geräte-Nr.|Nr.", "48213377");
    assert_value_after_captions(
        "Nº de serie|N° de série|Número de série|Matricola|Matr.",
        "48213377",
    );
}

#[test]
fn reads_misread_captions() {
    assert_value_after_captions(
        "Seria1 N0.|SINo.|SERLAL|Senal Number|5/N|Matricols|N* DE SERIE",
        "48213377",
    );
}

#[test]
fn reads_bilingual_captions() {
    assert_value_after_captions(
        "SERIAL NO./N° DE SÉRIE|Matricola - Serial|Service Tag (S/N):|(S) Serial No.",
        "48213377",
    );
}

#[test]
fn ignores_numbers_with_other_captions() {
    assert_value_after_captions(
        "Part No.|P/N|Pat. No.|Cert. No.|Tel.|MAC:|FCC ID:|Art.-Nr.|Zeichnungs-Nr.|Lot",
        "",
    );
}

#[test]
fn ignores_uncaptioned_numbers_of_other_kinds() {
    let texts = [
        "1-800-555-0142",
        "00:1B:44:11:3A:B7",
        "IEC 60034-1",
        "E123456",
        "208-230/460",
        "12.03.2019",
    ];
    assert_values(SERIAL_NUMBER, &texts.map(|text| (text, "")));
}

#[test]
fn ignores_a_service_factor() {
    assert_values(
        SERIAL_NUMBER,
        &[("SER. F. 1.15", ""), ("SER.  F  1.15", "")],
    );
}

#[test]
fn ignores_a_serial_interface() {
    assert_values(
        SERIAL_NUMBER,
        &[("Serial ATA-300", ""), ("Serial RS-232/485", "")],
    );
}

#[test]
fn ignores_a_house_number() {
    assert_values(SERIAL_NUMBER, &[("No. 1288 Harbour Road, Shanghai", "")]);
}

#[test]
fn reads_the_serial_number_element_of_gs1_text() {
    assert_values(
        SERIAL_NUMBER,
        &[
            ("(01)04012345678901(21)K48213(11)190312", "K48213"),
            ("(21) 5550-0142", ""),
        ],
    );
}

#[test]
fn skips_a_printed_barcode_prefix() {
    assert_value_after_captions("SN (21)|Serial No. (S)", "48213377");
}

#[test]
fn skips_a_date_before_an_uncaptioned_value() {
    assert_values(SERIAL_NUMBER, &[("12MAR19 1048213377", "1048213377")]);
}

#[test]
fn prefers_an_uncaptioned_value_in_the_format_of_a_maker() {
    assert_values(
        SERIAL_NUMBER,
        &[("7700215\n01.1234567801.0001.12", "01.1234567801.0001.12")],
    );
}

#[test]
fn splits_a_caption_from_its_value_without_a_space() {
    assert_values(
        SERIAL_NUMBER,
        &[
            ("SERIALNO.K4821337", "K4821337"),
            ("S/NK4821337", "K4821337"),
            ("SerialNumber4821337", "4821337"),
            ("Model:KX200Serial:4821337", "4821337"),
            ("MOD.KX200SER.4821337", "4821337"),
        ],
    );
}

#[test]
fn keeps_a_start_that_resembles_a_caption() {
    assert_values(
        SERIAL_NUMBER,
        &[
            ("Serial N0482133", "N0482133"),
            ("Serial: SN482133", "SN482133"),
            ("S/N NR-482133", "NR-482133"),
            ("S/N PN 482133", "PN 482133"),
        ],
    );
}

#[test]
fn ends_the_value_at_the_next_caption_rating_or_date() {
    assert_values(
        SERIAL_NUMBER,
        &[
            ("Nr. 4821337 Baujahr 2011", "4821337"),
            ("S/N 4821337 230V 50Hz", "4821337"),
            ("S/N 4821337 03/2019", "4821337"),
            ("S/N PF-1ABCD7 18/05", "PF-1ABCD7"),
            ("S/N 4821337 Made in Italy", "4821337"),
            ("S/N:4821337 MO:K77002154", "4821337"),
            ("S/N 4821337 i=30", "4821337"),
        ],
    );
}

#[test]
fn keeps_the_groups_of_a_value_together() {
    assert_values(
        SERIAL_NUMBER,
        &[
            ("No. UD 0609/70322582-68", "UD 0609/70322582-68"),
            ("Nr. 01.1234567801.0001.12", "01.1234567801.0001.12"),
            ("Serial No. 4821 3377", "4821 3377"),
        ],
    );
}

#[test]
fn reads_the_value_to_the_right() {
    let plate = TestPlate::new(&[
        "Part No.       77002154", //
        "Serial No.     48213377",
        "Order No.      90551203",
    ]);

    assert_eq!(plate.get_value(SERIAL_NUMBER), "48213377");
}

#[test]
fn reads_the_value_below_a_table_heading() {
    let plate = TestPlate::new(&[
        "Part No.     Serial No.     Order No.", //
        "77002154     48213377       90551203",
    ]);

    assert_eq!(plate.get_value(SERIAL_NUMBER), "48213377");
}

#[test]
fn reads_a_centred_value_below_a_caption_in_the_corner_of_its_cell() {
    let plate = TestPlate::new(&[
        "Lot                S/N                P/N", //
        "    77002154           4821/3377          90551203",
    ]);

    assert_eq!(plate.get_value(SERIAL_NUMBER), "4821/3377");
}

#[test]
fn skips_a_translation_in_an_unknown_language() {
    assert_values(
        SERIAL_NUMBER,
        &[
            ("Serial No.  Sarjanumero  4821/33", "4821/33"),
            ("Serial No./Sarjanumero: 4821/33", "4821/33"),
        ],
    );
}

#[test]
fn leaves_the_next_row_to_its_own_caption_when_the_field_is_blank() {
    assert_values(
        SERIAL_NUMBER,
        &[
            ("Serial No.\nPart No.     77002154", ""),
            ("Serial No.\nP/N 77002154", ""),
        ],
    );
}

#[test]
fn prefers_the_serial_number_of_the_unit_to_that_of_a_component() {
    assert_values(
        SERIAL_NUMBER,
        &[
            (
                "Engine Serial No. 77002154\nSerial No. 48213377",
                "48213377",
            ),
            ("Burner serial 77002154\nS/N 48213377", "48213377"),
        ],
    );
}

#[test]
fn points_the_source_at_the_value_without_its_caption() {
    let proposal = TestPlate::new(&["Serial No. 48213377"])
        .find_proposal(SERIAL_NUMBER)
        .unwrap();

    let [top_left, _, bottom_right, _] = proposal.source.unwrap().bounding_polygon;

    let to_thousandths = |point: [f32; 2]| point.map(|fraction| (fraction * 1000.0).round());
    assert_eq!(
        [top_left, bottom_right].map(to_thousandths),
        [[114.0, 88.0], [164.0, 112.0]]
    );
}
