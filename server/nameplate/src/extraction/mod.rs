//! Turns recognized text and barcodes into proposals.

mod brand;
mod captions;
mod custom_fields;
mod data_file;
mod dates;
mod field_values;
mod identifiers;
mod layout;
mod lexicon;
mod patterns;
mod payloads;
mod plate;
mod ratings;
mod reading;
mod summary;
mod text;

use self::brand::read_brand;
use self::custom_fields::{build_custom_captions, read_custom_field};
pub use self::field_values::convert_field_value;
use self::identifiers::{Identifiers, read_identifiers};
use self::payloads::{find_payload_fields, read_barcode};
use self::plate::Plate;
use self::ratings::read_ratings;
use self::reading::find_low_confidence_indexes;
use self::summary::{Summary, find_equipment_name};
use self::text::{Line, build_lines, join_glyphs};
use crate::keys;
use crate::recognition::RecognizedPhoto;
use crate::types::{AnalysisOutput, FieldDefinition, Proposal, TextLine};

const MODEL_NAME: &str = "PP-OCRv4";

/// Proposes values for the standard fields and for `fields` from the recognized `photos`.
pub fn extract_fields(
    photos: &[RecognizedPhoto],
    asset_type_name: &str,
    fields: &[FieldDefinition],
) -> AnalysisOutput {
    let lines = build_lines(photos);
    let plate = Plate::parse(&lines, &build_custom_captions(fields));
    AnalysisOutput {
        proposals: build_proposals(&plate, photos, asset_type_name, fields),
        text_lines: lines.iter().map(build_text_line).collect(),
        model: MODEL_NAME.to_owned(),
    }
}

/// Returns `(photo_index, line_index)` of the lines that hold the serial number and the model.
pub fn find_identifier_lines(
    photos: &[RecognizedPhoto],
    fields: &[FieldDefinition],
) -> Vec<(usize, usize)> {
    let lines = build_lines(photos);
    let plate = Plate::parse(&lines, &build_custom_captions(fields));
    let spans = read_identifiers(&plate, &find_payload_fields(photos)).spans;
    spans
        .iter()
        .map(|span| (span.line.photo_index, span.line.line_index))
        .collect()
}

fn build_proposals(
    plate: &Plate,
    photos: &[RecognizedPhoto],
    asset_type_name: &str,
    fields: &[FieldDefinition],
) -> Vec<Proposal> {
    let Identifiers {
        serial_number,
        model,
        spans,
    } = read_identifiers(plate, &find_payload_fields(photos));
    let barcode = read_barcode(photos, plate.lines, serial_number.as_ref());
    let brand = read_brand(plate);
    let ratings = read_ratings(plate, &spans);
    let equipment_name = find_equipment_name(plate);
    let summary = Summary::new(
        equipment_name,
        asset_type_name,
        brand.as_ref(),
        model.as_ref(),
        &ratings,
    );
    let summary_readings = [
        (keys::NAME, summary.compose_name()),
        (keys::DESCRIPTION, summary.compose_description()),
    ];

    let mut readings = vec![
        (keys::BRAND, brand),
        (keys::MODEL, model),
        (keys::SERIAL_NUMBER, serial_number),
        (keys::BARCODE, barcode),
    ];
    readings.extend(fields.iter().map(|field| {
        (
            field.key.as_str(),
            read_custom_field(plate, &ratings, field),
        )
    }));
    // A name that only repeats the asset's type is not worth a credit.
    if equipment_name.is_none()
        && readings
            .iter()
            .chain(&ratings)
            .all(|(_, reading)| reading.is_none())
    {
        return Vec::new();
    }
    summary_readings
        .into_iter()
        .chain(readings)
        .filter_map(|(key, reading)| Some(reading?.into_proposal(key)))
        .collect()
}

fn build_text_line(line: &Line) -> TextLine {
    let glyphs = line.to_span().to_display_glyphs();
    let source = line.to_span().to_source();
    TextLine {
        text: join_glyphs(&glyphs),
        confidence: line.mean_probability,
        slot: source.slot,
        bounding_polygon: source.bounding_polygon,
        low_confidence_indexes: find_low_confidence_indexes(&glyphs),
    }
}
