use std::io::{Cursor, Write};
use std::path::Path;
use std::process::Command;

use platemark_reports::pdf::Fonts;
use platemark_reports::register::{PdfOutcome, write_pdf};
use tempfile::NamedTempFile;

use crate::fixtures::Fixture;

const FONT_DIRECTORY: &str = concat!(
    env!("CARGO_MANIFEST_DIR"),
    "/../../node_modules/@expo-google-fonts/atkinson-hyperlegible-next"
);

pub fn render_pdf(fixture: &Fixture) -> (Vec<u8>, PdfOutcome) {
    let fonts = Fonts::load(Path::new(FONT_DIRECTORY)).unwrap();
    let mut output = Cursor::new(Vec::new());
    let outcome = write_pdf(&fixture.register, fixture, &fonts, &mut output).unwrap();
    (output.into_inner(), outcome)
}

pub fn render_pages(fixture: &Fixture) -> Vec<String> {
    extract_pages(&render_pdf(fixture).0)
}

/// The text of each page, with every run of whitespace as one space.
pub fn extract_pages(pdf: &[u8]) -> Vec<String> {
    run_poppler("pdftotext", pdf, &["-layout", "-"])
        .split_terminator('\u{c}')
        .map(|page| page.split_whitespace().collect::<Vec<_>>().join(" "))
        .collect()
}

pub fn run_poppler(program: &str, pdf: &[u8], arguments: &[&str]) -> String {
    let mut file = NamedTempFile::new().unwrap();
    file.write_all(pdf).unwrap();
    let output = Command::new(program)
        .arg(file.path())
        .args(arguments)
        .output()
        .expect("poppler-utils must be installed");
    assert_eq!(String::from_utf8_lossy(&output.stderr), "");
    String::from_utf8(output.stdout).unwrap()
}

#[track_caller]
pub fn assert_contains(text: &str, expected: &str) {
    assert!(text.contains(expected), "{expected:?} is not in {text:?}");
}
