use encoding_rs::WINDOWS_1252;
use platemark_register::{QuestionKind, ReadOptions};

use crate::support::{get_names, preview_file, try_preview};

fn choose_encoding(label: &str) -> ReadOptions {
    ReadOptions {
        encoding: Some(label.to_owned()),
        ..ReadOptions::default()
    }
}

fn build_pound_file() -> Vec<u8> {
    let rows: Vec<String> = (1..=500)
        .map(|price| format!("Voucher £{price},Acme\r\n"))
        .collect();
    WINDOWS_1252
        .encode(&format!("Name,Brand\r\n{}", rows.concat()))
        .0
        .into_owned()
}

#[test]
fn windows_1252_and_unicode_files_give_the_same_location() {
    let text = "Name;Standort\r\nPumpe;München\r\n";
    let with_mark = format!("\u{feff}{text}");
    let utf_16 = with_mark
        .encode_utf16()
        .flat_map(u16::to_le_bytes)
        .collect();

    for file in [
        WINDOWS_1252.encode(text).0.into_owned(),
        with_mark.into_bytes(),
        utf_16,
    ] {
        let preview = preview_file(file);

        assert_eq!(
            preview.sample_assets[0].location_name.as_deref(),
            Some("München")
        );
    }
}

#[test]
fn unicode_needs_no_confirmation() {
    assert!(preview_file("Name\nÉtagère\n").questions.is_empty());
}

#[test]
fn guessed_legacy_encoding_is_a_question_that_shows_the_cells() {
    let preview = preview_file(build_pound_file());

    let question = &preview.questions[0];
    let option = question
        .options
        .iter()
        .find(|option| option.label == "Western European")
        .unwrap();
    assert_eq!(question.kind, QuestionKind::Encoding);
    assert_eq!(option.value, "windows-1252");
    assert_eq!(option.samples[..2], ["Voucher £1", "Voucher £2"]);
}

#[test]
fn choosing_western_european_gives_the_pound_sign() {
    let preview = try_preview(build_pound_file(), &choose_encoding("windows-1252")).unwrap();

    assert_eq!(get_names(&preview)[0], "Voucher £1");
    assert!(preview.questions.is_empty());
}

#[test]
fn invalid_byte_far_into_a_unicode_file_is_a_question() {
    let mut file = format!(
        "Name\nÉtagère\n{}",
        format!("{}\n", "x".repeat(199)).repeat(1000)
    )
    .into_bytes();
    file.extend(b"Caf\xe9\n");

    assert_eq!(preview_file(file).questions[0].kind, QuestionKind::Encoding);
}

#[test]
fn unknown_encoding_label_is_refused() {
    let error = try_preview("Name\nPump", &choose_encoding("latin-99")).unwrap_err();

    assert_eq!(error.to_string(), "There is no encoding “latin-99”.");
}

#[test]
fn decomposed_accents_and_control_characters_are_cleaned() {
    let preview = preview_file("Name,Brand\n E\u{301}tage\u{300}re\0 ,Acme Furniture\n");

    assert_eq!(get_names(&preview), ["Étagère"]);
}
