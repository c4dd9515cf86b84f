//! The identifiers inside barcode payloads, and the proposal for the barcode field.

use super::patterns::define_pattern;
use super::reading::{MAX_CONFIDENCE, Reading};
use super::text::Line;
use crate::folding::{count_digits, fold_text};
use crate::recognition::{BarcodeKind, RecognizedBarcode, RecognizedPhoto};
use crate::types::ProposalSource;

const MIN_FIELD_LENGTH: usize = 4;
const MAX_BARCODE_LENGTH: usize = 200;

define_pattern!(FIELD_SEPARATOR, r"[\x00-\x1f?&=;:,|_]");
// The data identifiers of ANSI MH10.8.2 for a serial number and for a part number.
define_pattern!(DATA_IDENTIFIER, r"^(?:3?S|1?P|30P)");
define_pattern!(
    TAGGED_SERIAL_NUMBER,
    r"(?:^(?:\]C1|\]d2|\x1d)?01[0-9]{14}(?:1[1357][0-9]{6}|10[^\x1d]*\x1d)*\x1d?21", // GS1
    r"|/01/[0-9]{14}/21/",         // GS1 Digital Link
    r"|(?:^|[\x00-\x1f])3S|\x1dS", // ANSI MH10.8.2
    r"|(?i:(?:^|[^a-z0-9])(?:s/?n|serial[ _]?(?:no|number)?) ?[:=] ?))",
    r"([A-Za-z0-9][A-Za-z0-9.-]{3,39})",
);

pub struct PayloadField {
    pub value: String,
    pub source: ProposalSource,
    pub role: FieldRole,
}

#[derive(Clone, Copy, Eq, PartialEq)]
pub enum FieldRole {
    /// The payload marks the field as a serial number.
    SerialNumber,
    /// The field is the whole payload.
    Whole,
    Part,
}

pub fn find_payload_fields(photos: &[RecognizedPhoto]) -> Vec<PayloadField> {
    let mut fields = Vec::new();
    for photo in photos {
        for barcode in photo
            .barcodes
            .iter()
            .filter(|barcode| barcode.kind != BarcodeKind::Retail)
        {
            let values = split_payload(barcode.payload.trim()).into_iter();
            fields.extend(
                values
                    .filter(|(value, _)| value.len() >= MIN_FIELD_LENGTH && count_digits(value) > 0)
                    .map(|(value, role)| PayloadField {
                        value: value.to_owned(),
                        source: photo.to_source(barcode.bounds),
                        role,
                    }),
            );
        }
    }
    fields
}

/// Returns every substring of `payload` that can be an identifier of its own.
fn split_payload(payload: &str) -> Vec<(&str, FieldRole)> {
    let tagged_value = TAGGED_SERIAL_NUMBER
        .captures(payload)
        .and_then(|captures| captures.get(1));
    let mut fields =
        Vec::from_iter(tagged_value.map(|value| (value.as_str(), FieldRole::SerialNumber)));
    for field in FIELD_SEPARATOR.split(payload).map(str::trim) {
        fields.push((
            field,
            if field == payload {
                FieldRole::Whole
            } else {
                FieldRole::Part
            },
        ));
        fields.extend(
            DATA_IDENTIFIER
                .find(field)
                .map(|prefix| (&field[prefix.end()..], FieldRole::Part)),
        );
        fields.extend(
            field
                .split(['/', ' '])
                .filter(|part| *part != field)
                .map(|part| (part, FieldRole::Part)),
        );
    }
    fields
}

/// Proposes the barcode that identifies the asset best: the one with its serial number, if any.
pub fn read_barcode(
    photos: &[RecognizedPhoto],
    lines: &[Line],
    serial_number: Option<&Reading>,
) -> Option<Reading> {
    let has_serial_number = |barcode: &RecognizedBarcode| {
        serial_number
            .is_some_and(|reading| fold_text(&barcode.payload).contains(&fold_text(&reading.value)))
    };
    let (photo, barcode) = photos
        .iter()
        .flat_map(|photo| photo.barcodes.iter().map(move |barcode| (photo, barcode)))
        .filter(|(_, barcode)| is_single_line_value(barcode.payload.trim()))
        // Any other link leads to a manual or a shop, and does not identify the asset.
        .filter(|(_, barcode)| !barcode.payload.contains("://") || has_serial_number(barcode))
        .filter(|(_, barcode)| {
            barcode.kind != BarcodeKind::Retail || is_printed(&barcode.payload, lines)
        })
        .min_by_key(|(_, barcode)| {
            (
                !has_serial_number(barcode),
                barcode.kind == BarcodeKind::Matrix,
            )
        })?;
    Some(Reading {
        value: barcode.payload.trim().to_owned(),
        confidence: MAX_CONFIDENCE,
        source: Some(photo.to_source(barcode.bounds)),
        low_confidence_indexes: Vec::new(),
    })
}

fn is_single_line_value(payload: &str) -> bool {
    (MIN_FIELD_LENGTH..=MAX_BARCODE_LENGTH).contains(&payload.len())
        && !payload.contains(char::is_control)
}

/// Other stripes decode as UPC or EAN by chance, so the text must show the same digits. The first
/// and the last digit are printed apart from the two halves, and are often not detected.
fn is_printed(digits: &str, lines: &[Line]) -> bool {
    let middle = digits.len().div_ceil(2);
    [digits.get(1..middle), digits.get(middle..digits.len() - 1)]
        .into_iter()
        .all(|half| {
            half.is_some_and(|half| {
                lines
                    .iter()
                    .any(|line| fold_text(&line.to_span().text()).contains(half))
            })
        })
}
