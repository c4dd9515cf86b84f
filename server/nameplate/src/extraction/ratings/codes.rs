//! Ratings with a fixed notation: the refrigerant, the IP rating and the year of manufacture.

use regex::Regex;

use crate::extraction::dates::{is_date, parse_year};
use crate::extraction::patterns::define_pattern;
use crate::extraction::plate::Plate;
use crate::extraction::reading::{DOUBTFUL_CONFIDENCE, Reading, select_best};
use crate::extraction::text::Span;
use crate::keys;

const NOTATION_SCORE: f32 = 0.9;
const MIN_PAIRING_STRENGTH: f32 = 0.5;

define_pattern!(
    REFRIGERANT,
    r"(?i)(?:(?-u:\b)(?:R|HFC|HCFC|HFO)[- ]?(?:1234(?:yf|ze)|12|22|23|32|290|50[27]|600a?|717|744)(?-u:\b))",
    r"|(?:R|HFC)[- ]{0,2}(?:134 ?a|4[0-5][0-9O] ?[A-F]|513A)",
);
define_pattern!(
    IP_RATING,
    r"(?-u:\b)[I1l]\.?P[-.: ]{0,2}[0-6X][0-9X]K?(?-u:\b)"
);
define_pattern!(FRACTION, r"^\.[0-9]");
define_pattern!(IP_DIGITS, r"^[0-6X][0-9]$");

pub fn read_refrigerant(plate: &Plate) -> Option<Reading> {
    read_notation(plate, &REFRIGERANT, |text| {
        let designation = text.trim_start_matches(|value: char| !value.is_ascii_digit());
        let designation = designation
            .to_uppercase()
            .replace(' ', "")
            .replace('O', "0");
        // Blends, the 400 and 500 series, take a capital suffix, and isomers a small one.
        let is_blend = designation.starts_with(['4', '5']);
        format!(
            "R-{}",
            if is_blend {
                designation
            } else {
                designation.to_lowercase()
            }
        )
    })
}

pub fn read_ip_rating(plate: &Plate) -> Option<Reading> {
    let format_rating = |text: &str| {
        format!(
            "IP{}",
            text.rsplit(['P', '-', '.', ':', ' '])
                .next()
                .unwrap_or(text)
        )
    };
    read_notation(plate, &IP_RATING, format_rating).or_else(|| {
        read_captioned_value(plate, keys::IP_RATING, |text| {
            IP_DIGITS.is_match(text).then(|| format_rating(text))
        })
    })
}

pub fn read_manufacture_year(plate: &Plate, identifier_spans: &[Span]) -> Option<Reading> {
    read_captioned_value(plate, keys::MANUFACTURE_YEAR, |text| {
        parse_year(text).map(|year| year.to_string())
    })
    .or_else(|| {
        let is_free = |cell: Span| {
            plate.find_claim(cell).is_none()
                && !identifier_spans.iter().any(|span| span.overlaps(cell))
        };
        let cell = plate
            .cells
            .iter()
            .find(|cell| is_date(&cell.text()) && is_free(**cell))?;
        Some(Reading::from_checked_value(
            parse_year(&cell.text())?.to_string(),
            *cell,
            DOUBTFUL_CONFIDENCE,
        ))
    })
}

fn read_notation(
    plate: &Plate,
    pattern: &Regex,
    format_value: impl Fn(&str) -> String,
) -> Option<Reading> {
    let spans = plate
        .lines
        .iter()
        .flat_map(|line| line.to_span().find_matches(pattern));
    // "IP 10" also starts a network address.
    let readings = spans
        .filter(|span| !FRACTION.is_match(&span.suffix().text()))
        .map(|span| Reading::from_checked_value(format_value(&span.text()), span, NOTATION_SCORE));
    select_best(readings, |reading| reading.confidence)
}

fn read_captioned_value(
    plate: &Plate,
    topic: &str,
    parse_value: impl Fn(&str) -> Option<String>,
) -> Option<Reading> {
    let pairings = plate
        .find_pairings(topic)
        .into_iter()
        .filter(|pairing| pairing.strength >= MIN_PAIRING_STRENGTH);
    let readings = pairings.filter_map(|pairing| {
        let score = NOTATION_SCORE * pairing.caption.weight * pairing.strength;
        Some(Reading::from_checked_value(
            parse_value(&pairing.value.text())?,
            pairing.value,
            score,
        ))
    });
    select_best(readings, |reading| reading.confidence)
}
