//! Composes the name and the description of an asset.
//!
//! Both use only values that need no confirmation, because correcting a flagged field does not
//! correct its copy in another field.

use std::sync::LazyLock;

use super::data_file::parse_terms;
use super::lexicon::Lexicon;
use super::plate::Plate;
use super::ratings::Ratings;
use super::reading::{Reading, select_best};
use crate::keys;
use crate::types::REVIEW_THRESHOLD;

/// The starter type whose name says nothing about the equipment.
const GENERIC_TYPE_NAME: &str = "General";
const SUMMARY_CONFIDENCE: f32 = 0.7;
/// Larger equipment lists these among its components.
const COMPONENT_NAMES: [&str; 4] = ["motor", "pump", "fan", "transformer"];
const MIN_COMPONENT_HEADING_HEIGHT: f32 = 0.6;
const MIN_COMPONENT_LINE_SHARE: f32 = 0.2;

pub static EQUIPMENT_WORDS: LazyLock<Lexicon<&str>> = LazyLock::new(|| {
    let terms = parse_terms(include_str!("../../data/equipment.txt"));
    Lexicon::new(terms.into_iter().map(|(name, term)| (term, name)))
});

pub struct Summary<'a> {
    equipment_name: Option<String>,
    brand: Option<&'a str>,
    model: Option<&'a str>,
    ratings: &'a Ratings,
}

impl<'a> Summary<'a> {
    pub fn new(
        equipment_name: Option<&str>,
        asset_type_name: &str,
        brand: Option<&'a Reading>,
        model: Option<&'a Reading>,
        ratings: &'a Ratings,
    ) -> Self {
        let type_name =
            Some(asset_type_name).filter(|name| !name.is_empty() && *name != GENERIC_TYPE_NAME);
        Self {
            equipment_name: equipment_name.or(type_name).map(to_common_noun),
            brand: get_confident_value(brand),
            model: get_confident_value(model),
            ratings,
        }
    }

    /// For example "Grundfos pump".
    pub fn compose_name(&self) -> Option<Reading> {
        build_reading(
            &join_parts(
                [self.brand, self.equipment_name.as_deref().or(self.model)],
                " ",
            ),
            self.brand,
        )
    }

    /// For example "Grundfos UPS 25-40 pump, 80 W, 220 V, 50 Hz, made in 2016".
    pub fn compose_description(&self) -> Option<Reading> {
        let subject = join_parts(
            [self.brand, self.model, self.equipment_name.as_deref()],
            " ",
        );
        let ratings = self.ratings.iter().filter_map(|(key, reading)| {
            let value = get_confident_value(reading.as_ref())?;
            Some(if *key == keys::MANUFACTURE_YEAR {
                format!("made in {value}")
            } else {
                value.to_owned()
            })
        });
        let parts: Vec<_> = [subject]
            .into_iter()
            .filter(|subject| !subject.is_empty())
            .chain(ratings)
            .collect();
        build_reading(&parts.join(", "), self.brand)
    }
}

/// Returns what the plate calls the equipment, preferring large and specific words.
pub fn find_equipment_name(plate: &Plate) -> Option<&'static str> {
    let matches = plate
        .lines
        .iter()
        .flat_map(|line| EQUIPMENT_WORDS.find_terms(line.to_span()));
    let candidates = matches
        .filter(|found| found.is_exact && found.is_delimited)
        .filter_map(|found| {
            let relative_height = plate.measure_relative_height(found.span);
            let line_share = found.span.glyphs().len() as f32 / found.span.line.glyphs.len() as f32;
            if COMPONENT_NAMES.contains(&found.value) {
                (relative_height >= MIN_COMPONENT_HEADING_HEIGHT
                    && line_share >= MIN_COMPONENT_LINE_SHARE)
                    .then_some((found.value, relative_height * line_share))
            } else {
                Some((found.value, 1.0 + relative_height * line_share))
            }
        });
    select_best(candidates, |(_, score)| *score).map(|(name, _)| name)
}

fn get_confident_value(reading: Option<&Reading>) -> Option<&str> {
    reading
        .filter(|reading| reading.confidence >= REVIEW_THRESHOLD)
        .map(|reading| reading.value.as_str())
}

/// Lower-cases "Pump", but not "HVAC unit".
fn to_common_noun(name: &str) -> String {
    if name.chars().skip(1).any(char::is_uppercase) {
        name.to_owned()
    } else {
        name.to_lowercase()
    }
}

fn join_parts<const COUNT: usize>(parts: [Option<&str>; COUNT], separator: &str) -> String {
    parts
        .into_iter()
        .flatten()
        .collect::<Vec<_>>()
        .join(separator)
}

/// Capitalises `text` unless it starts with `brand`, which has its own spelling.
fn build_reading(text: &str, brand: Option<&str>) -> Option<Reading> {
    let mut characters = text.chars();
    let capitalised = characters
        .next()?
        .to_uppercase()
        .chain(characters)
        .collect();
    let value = if brand.is_some() {
        text.to_owned()
    } else {
        capitalised
    };
    Some(Reading {
        value,
        confidence: SUMMARY_CONFIDENCE,
        source: None,
        low_confidence_indexes: Vec::new(),
    })
}
