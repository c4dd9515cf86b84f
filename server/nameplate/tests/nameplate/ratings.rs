use platemark_nameplate::keys::*;

use crate::support::assert_values;

#[test]
fn reads_a_number_before_its_unit() {
    let text = "208/230V 3PH 60Hz 4.8 A 0,75 kW 1450 1/min";

    assert_values(VOLTAGE, &[(text, "208/230 V")]);
    assert_values(FREQUENCY, &[(text, "60 Hz")]);
    assert_values(RATED_CURRENT, &[(text, "4.8 A")]);
    assert_values(POWER, &[(text, "0,75 kW")]);
    assert_values(ROTATIONAL_SPEED, &[(text, "1450 rpm")]);
}

#[test]
fn reads_ratings_without_spaces() {
    assert_values(
        VOLTAGE,
        &[
            ("AC220-240V~50Hz1200W", "220-240 V"),
            ("3x400V", "400 V"),
            ("24VDC", "24 V DC"),
        ],
    );
    assert_values(POWER, &[("AC220-240V~50Hz1200W", "1200 W")]);
    assert_values(
        ROTATIONAL_SPEED,
        &[("1420/min", "1420 rpm"), ("2900min-1", "2900 rpm")],
    );
}

#[test]
fn reads_a_number_after_its_unit() {
    assert_values(
        POWER,
        &[("HP 60 RPM 1190", "60 HP"), ("kVA     630", "630 kVA")],
    );
    assert_values(
        ROTATIONAL_SPEED,
        &[
            ("HP 60 RPM 1190", "1190 rpm"),
            ("R.P.M.   1755", "1755 rpm"),
        ],
    );
}

#[test]
fn reads_the_first_row_of_a_table() {
    let table = "V      Hz    kW     A      r/min\n\
                 400    50    7.5    14.6   1460\n\
                 460    60    8.6    14.2   1755";

    assert_values(VOLTAGE, &[(table, "400 V")]);
    assert_values(POWER, &[(table, "7.5 kW")]);
    assert_values(RATED_CURRENT, &[(table, "14.6 A")]);
}

#[test]
fn reads_a_number_below_a_heading_of_two_rows() {
    assert_values(POWER, &[("TOTAL WATTS\nCONNECTED\n      4500", "4500 W")]);
}

#[test]
fn reads_numbers_above_their_units() {
    assert_values(
        VOLTAGE,
        &[("12     120     60\nAMPS   VOLTS   Hz", "120 V")],
    );
}

#[test]
fn splits_the_combined_notation_of_voltage_phases_and_frequency() {
    assert_values(
        VOLTAGE,
        &[
            ("V/Ph/Hz 400/3/50", "400 V"),
            ("Power supply  208-230/60/1", "208-230 V"),
        ],
    );
    assert_values(
        FREQUENCY,
        &[
            ("V/Ph/Hz 400/3/50", "50 Hz"),
            ("Power supply  208-230/60/1", "60 Hz"),
        ],
    );
}

#[test]
fn takes_the_unit_from_the_caption() {
    assert_values(VOLTAGE, &[("Spannung: 400", "400 V")]);
}

#[test]
fn joins_values_that_repeat_their_unit() {
    assert_values(
        VOLTAGE,
        &[("100V-240V", "100-240 V"), ("100~240V", "100-240 V")],
    );
    assert_values(FREQUENCY, &[("50Hz/60Hz", "50/60 Hz")]);
}

#[test]
fn prefers_the_input_to_the_output() {
    assert_values(
        RATED_CURRENT,
        &[("Output: 12V 5A\nInput: 230V 1.5A", "1.5 A")],
    );
}

#[test]
fn prefers_the_rating_at_the_first_frequency() {
    assert_values(
        ROTATIONAL_SPEED,
        &[("Hertz  60\nRPM    1750\nAlso 50Hz 1450rpm", "1750 rpm")],
    );
}

#[test]
fn prefers_the_rated_current_to_the_service_factor_current() {
    assert_values(RATED_CURRENT, &[("AMPS   24\nSF AMPS 28", "24 A")]);
}

#[test]
fn prefers_a_number_before_a_unit_to_a_single_digit_after_it() {
    assert_values(RATED_CURRENT, &[("142   A  3", "142 A")]);
}

#[test]
fn ignores_a_unit_letter_inside_a_code() {
    assert_values(
        RATED_CURRENT,
        &[("R-410A", ""), ("Model 3458A", ""), ("CC038A", "")],
    );
}

#[test]
fn normalizes_a_refrigerant() {
    assert_values(
        REFRIGERANT,
        &[
            ("CONTAINS HFC-410A", "R-410A"),
            ("R134A 120g", "R-134a"),
            ("Kältemittel R 32", "R-32"),
            ("R45", ""),
        ],
    );
}

#[test]
fn normalizes_an_ip_rating() {
    assert_values(
        IP_RATING,
        &[
            ("IP 55", "IP55"),
            ("IPX4", "IPX4"),
            ("IP   21", "IP21"),
            ("IP 10.0.0.1", ""),
        ],
    );
}

#[test]
fn reads_the_year_of_manufacture() {
    assert_values(
        MANUFACTURE_YEAR,
        &[
            ("Baujahr  2011", "2011"),
            ("Mfg. Date: 20170717", "2017"),
            ("DATE 14MAR98", "1998"),
            ("03/2019", "2019"),
        ],
    );
}

#[test]
fn ignores_the_year_of_a_standard() {
    assert_values(MANUFACTURE_YEAR, &[("EN 60335-1:2012", "")]);
}
