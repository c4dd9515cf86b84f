use std::collections::BTreeSet;

use crate::fixtures::{Fixture, build_asset};
use crate::pdf_file::{assert_contains, render_pages, render_pdf, run_poppler};

const NON_LATIN_NAMES: [&str; 5] = ["Насос №3", "配电柜 B", "מדחס", "مضخة", "40 µF ± 5%"];

#[test]
fn non_latin_names_have_a_glyph_for_every_character() {
    let (_, outcome) = render_pdf(&Fixture::new(NON_LATIN_NAMES.map(build_asset)));

    assert_eq!(outcome.missing_characters, BTreeSet::new());
}

#[test]
fn bold_non_latin_names_have_a_glyph_for_every_character() {
    let (_, outcome) = render_pdf(&Fixture::new(NON_LATIN_NAMES.map(build_asset)).with_photos());

    assert_eq!(outcome.missing_characters, BTreeSet::new());
}

#[test]
fn non_latin_names_can_be_extracted() {
    let pages = render_pages(&Fixture::new(NON_LATIN_NAMES.map(build_asset)));

    for name in NON_LATIN_NAMES {
        assert_contains(&pages[1], name);
    }
}

#[test]
fn hebrew_runs_right_to_left() {
    let (pdf, _) = render_pdf(&Fixture::new([build_asset("מדחס")]));

    // This output lists the characters of each word by position, from left to right.
    let words = run_poppler("pdftotext", &pdf, &["-bbox", "-"]);

    assert_contains(&words, &"מדחס".chars().rev().collect::<String>());
}

#[test]
fn hebrew_uses_the_sans_serif_fallback() {
    let (pdf, _) = render_pdf(&Fixture::new([build_asset("מדחס")]));

    assert_contains(&run_poppler("pdffonts", &pdf, &[]), "NotoSansHebrew");
}

#[test]
fn control_characters_draw_no_box() {
    let (_, outcome) = render_pdf(&Fixture::new([build_asset("A\tB\r\nC\u{1d}D\n\nE")]));

    assert_eq!(outcome.missing_characters, BTreeSet::new());
}

#[test]
fn character_without_a_glyph_is_reported() {
    let (_, outcome) = render_pdf(&Fixture::new([build_asset("Pump \u{10FFFD}")]));

    assert_eq!(outcome.missing_characters, BTreeSet::from(['\u{10FFFD}']));
}

#[test]
fn ligatures_extract_as_their_letters() {
    let pages = render_pages(&Fixture::new([build_asset("Office air filter")]));

    assert_contains(&pages[1], "Office air filter");
}

#[test]
fn name_without_spaces_wraps_within_its_column() {
    let pages = render_pages(&Fixture::new([build_asset(&"W".repeat(200))]));

    assert_eq!(pages[1].matches('W').count(), 200);
    assert!(!pages[1].contains(&"W".repeat(20)));
}
