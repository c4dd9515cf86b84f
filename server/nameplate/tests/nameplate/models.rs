use platemark_nameplate::keys::MODEL;

use crate::support::assert_values;

#[test]
fn reads_captions_in_six_languages() {
    let texts = [
        "Model No. KX-200",
        "M/N: KX-200",
        "Mode1 KX-200",
        "Typ KX-200",
        "Modelo KX-200",
        "MODEL/MODÈLE KX-200",
        "Modello KX-200",
        "Tipo/Type KX-200",
    ];
    assert_values(MODEL, &texts.map(|text| (text, "KX-200")));
}

#[test]
fn reads_the_designation_after_the_phase_count_of_a_motor() {
    assert_values(
        MODEL,
        &[
            ("3~Mot. 1LA7096-4AA10", "1LA7096-4AA10"),
            ("3-Motor M3BP 160MLA 4", "M3BP 160MLA 4"),
        ],
    );
}

#[test]
fn keeps_the_words_of_a_designation_together() {
    assert_values(
        MODEL,
        &[
            ("Type CR 10-03 A-FJ-A-E-HQQE", "CR 10-03 A-FJ-A-E-HQQE"),
            ("Typ Etanorm 050-032-160", "Etanorm 050-032-160"),
            ("Type GA 30 VSD", "GA 30 VSD"),
        ],
    );
}

#[test]
fn keeps_an_ending_that_resembles_a_rating() {
    assert_values(
        MODEL,
        &[("Model 3458A", "3458A"), ("Model: TDS 540A", "TDS 540A")],
    );
}

#[test]
fn keeps_a_start_that_resembles_a_caption() {
    assert_values(
        MODEL,
        &[
            ("Model  SF-1000", "SF-1000"),
            ("E-Nr. SN236W00ME/01", "SN236W00ME/01"),
            ("Model: PH 40", "PH 40"),
        ],
    );
}

#[test]
fn ends_the_value_before_a_rating() {
    assert_values(
        MODEL,
        &[
            ("Model KX-200 230V 50Hz", "KX-200"),
            ("Model KX-200, 12 V", "KX-200"),
            ("Typ KX-200 IP55", "KX-200"),
            ("Typ KX-200 IM B3", "KX-200"),
        ],
    );
}

#[test]
fn prefers_the_model_to_the_type() {
    assert_values(
        MODEL,
        &[(
            "TYPE: DALP-24      MOD\n                   KX200B",
            "KX200B",
        )],
    );
}

#[test]
fn prefers_the_model_of_the_unit_to_that_of_an_accessory() {
    assert_values(
        MODEL,
        &[
            ("Use only with adapter model AD-12\nModel KX-200", "KX-200"),
            ("Power supply model AD-12\nModel  KX-200", "KX-200"),
        ],
    );
}

#[test]
fn reads_a_model_without_a_caption() {
    assert_values(MODEL, &[("KX-200B\nS/N K4821337\nInput 12V 1A", "KX-200B")]);
}

#[test]
fn corrects_a_letter_o_beside_a_digit() {
    assert_values(
        MODEL,
        &[("Model KX2O0B", "KX200B"), ("Model KX200FCO", "KX200FC0")],
    );
}

#[test]
fn keeps_the_letter_o_of_a_word() {
    assert_values(
        MODEL,
        &[("Model ECO200", "ECO200"), ("Model X5PRO", "X5PRO")],
    );
}

#[test]
fn misread_country_of_origin_is_not_a_model_caption() {
    assert_values(MODEL, &[("Mode in Italy B200\nType KX-200", "KX-200")]);
}

#[test]
fn space_in_another_position_does_not_match_a_caption() {
    assert_values(MODEL, &[("Model N 200", "200"), ("MODE IN 200", "")]);
}
