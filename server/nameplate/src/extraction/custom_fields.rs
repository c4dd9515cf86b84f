//! Fills the fields of the asset's type from the ratings and from captions that match their labels.

use super::captions::{CAPTIONS, Meaning, OTHER_TOPIC};
use super::field_values::{convert_field_value, split_label};
use super::lexicon::Lexicon;
use super::plate::Plate;
use super::ratings::Ratings;
use super::reading::{Reading, select_best};
use super::text::Span;
use crate::keys;
use crate::types::{FieldDefinition, FieldKind};

const MIN_PROPOSAL_SCORE: f32 = 0.5;
const CAPTIONED_VALUE_WEIGHT: f32 = 0.85;

/// Returns the labels of `fields` that no built-in topic covers, as captions.
pub fn build_custom_captions(fields: &[FieldDefinition]) -> Lexicon<Meaning<'_>> {
    let unknown_fields = fields
        .iter()
        .filter(|field| find_built_in_topic(field).is_none());
    Lexicon::new(unknown_fields.map(|field| {
        (
            split_label(&field.label).0,
            Meaning {
                topic: &field.key,
                weight: 1.0,
            },
        )
    }))
}

pub fn read_custom_field(
    plate: &Plate,
    ratings: &Ratings,
    field: &FieldDefinition,
) -> Option<Reading> {
    let topic = find_built_in_topic(field).unwrap_or(&field.key);
    let find_rating = |key: &str| ratings.iter().find(|(rating_key, _)| *rating_key == key);
    match find_rating(&field.key).or_else(|| find_rating(topic)) {
        // The rating holds only the year of a date.
        Some((_, rating)) if field.kind != FieldKind::Date => {
            convert_reading(rating.clone()?, field)
        }
        _ => read_captioned_value(plate, topic, field),
    }
}

/// A label that is a known caption, such as "Weight", also matches its synonyms and translations.
fn find_built_in_topic(field: &FieldDefinition) -> Option<&'static str> {
    let topic = CAPTIONS.get_value(split_label(&field.label).0)?.topic;
    (topic != OTHER_TOPIC).then_some(topic)
}

fn read_captioned_value(plate: &Plate, topic: &str, field: &FieldDefinition) -> Option<Reading> {
    // The captions of an identifier are not synonyms: a field "Size" must not receive the model.
    let label = Lexicon::new([(split_label(&field.label).0, ())]);
    let accepts_synonyms = ![keys::MODEL, keys::SERIAL_NUMBER].contains(&topic);
    let readings = plate
        .find_pairings(topic)
        .into_iter()
        .filter(|pairing| accepts_synonyms || !label.find_terms(pairing.caption.span).is_empty())
        .map(|pairing| {
            (
                include_signs(pairing.value),
                CAPTIONED_VALUE_WEIGHT * pairing.strength,
                pairing.caption.weight,
            )
        })
        .filter(|(_, score, _)| *score >= MIN_PROPOSAL_SCORE)
        .filter_map(|(value, score, weight)| {
            Some((
                convert_reading(Reading::from_span(value, score * weight), field)?,
                score * weight,
            ))
        });
    select_best(readings, |(_, score)| *score).map(|(reading, _)| reading)
}

/// Restores the minus sign and the percent sign that a cell loses as punctuation.
fn include_signs(cell: Span) -> Span {
    let prefix = cell.prefix().text();
    let is_negative = prefix == "-" || prefix.ends_with(" -") || prefix.ends_with(":-");
    let is_percentage = cell.suffix().text().starts_with(['%', '℃']);
    Span {
        start: cell.start - usize::from(is_negative),
        end: cell.end + usize::from(is_percentage),
        ..cell
    }
}

fn convert_reading(mut reading: Reading, field: &FieldDefinition) -> Option<Reading> {
    let value = convert_field_value(&reading.value, field)?;
    if value != reading.value {
        reading.low_confidence_indexes.clear();
    }
    Some(Reading { value, ..reading })
}
