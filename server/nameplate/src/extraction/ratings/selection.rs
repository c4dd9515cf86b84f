//! Chooses the main rating among the quantities that a plate shows for one field.

use std::collections::HashSet;

use super::quantities::Quantity;
use super::tokens::normalize_number;
use crate::extraction::captions::OTHER_TOPIC;
use crate::extraction::plate::Plate;
use crate::extraction::reading::{DOUBTFUL_CONFIDENCE, Reading, select_best};
use crate::keys;

const MIN_PROPOSAL_SCORE: f32 = 0.36;
/// More different values than this come from a table of components or options.
const MAX_CONFIDENT_VALUE_COUNT: usize = 3;
/// The total power is larger than the power of each part.
const PARTIAL_POWER_FACTOR: f32 = 0.85;
const OTHER_FREQUENCY_FACTOR: f32 = 0.8;

pub fn read_quantity(plate: &Plate, all_quantities: &[Quantity], key: &str) -> Option<Reading> {
    let quantities: Vec<_> = all_quantities
        .iter()
        .filter(|quantity| quantity.unit.key == key && quantity.score >= MIN_PROPOSAL_SCORE)
        .collect();
    let scored_quantities = quantities.iter().map(|quantity| {
        let size_factor = if is_partial_power(quantity, &quantities) {
            PARTIAL_POWER_FACTOR
        } else {
            1.0
        };
        (
            quantity,
            quantity.score
                * size_factor
                * score_caption(plate, quantity)
                * score_frequency(quantity, all_quantities)
                * score_position(quantity),
        )
    });
    let (best, score) = select_best(scored_quantities, |(_, score)| *score)?;

    let values: HashSet<_> = quantities
        .iter()
        .map(|quantity| normalize_number(quantity.number))
        .collect();
    let score = if values.len() > MAX_CONFIDENT_VALUE_COUNT {
        score.min(DOUBTFUL_CONFIDENCE)
    } else {
        score
    };
    let value = format!("{} {}", normalize_number(best.number), best.unit.symbol);
    Some(Reading::from_checked_value(value, best.number, score))
}

fn is_partial_power(quantity: &Quantity, quantities: &[&Quantity]) -> bool {
    let parse_value = |quantity: &Quantity| {
        normalize_number(quantity.number)
            .replace(',', ".")
            .parse::<f32>()
            .ok()
    };
    let is_total = |other: &&Quantity| {
        other.unit == quantity.unit
            && other.score >= quantity.score
            && parse_value(other) > parse_value(quantity)
    };
    quantity.unit.symbol == "W" && quantities.iter().any(is_total)
}

/// Prefers the supply rating to the ratings of outputs and fuses.
fn score_caption(plate: &Plate, quantity: &Quantity) -> f32 {
    match plate
        .find_claim(quantity.number)
        .map(|claim| claim.caption.topic)
    {
        Some("input") => 1.15,
        Some(topic) if topic == quantity.unit.key => 1.15,
        Some("output") if quantity.unit.key != keys::POWER => 0.7,
        Some(OTHER_TOPIC) => 0.7,
        _ => 1.0,
    }
}

/// A line that states another frequency than the plate's first one holds alternative ratings.
fn score_frequency(quantity: &Quantity, all_quantities: &[Quantity]) -> f32 {
    let frequencies = || {
        all_quantities.iter().filter(|other| {
            other.unit.key == keys::FREQUENCY
                && other.number.line.photo_index == quantity.number.line.photo_index
                && ["50", "60"].contains(&normalize_number(other.number).as_str())
        })
    };
    let first = frequencies()
        .min_by_key(|frequency| (frequency.number.line.line_index, frequency.number.start));
    let own = frequencies().find(|frequency| frequency.number.is_in_line_of(quantity.number));
    let is_alternative = first.zip(own).is_some_and(|(first, own)| {
        !first.number.is_in_line_of(own.number)
            && normalize_number(first.number) != normalize_number(own.number)
    });
    if is_alternative {
        OTHER_FREQUENCY_FACTOR
    } else {
        1.0
    }
}

/// Plates print the main rating above its alternatives.
fn score_position(quantity: &Quantity) -> f32 {
    let line = quantity.number.line;
    1.0 - 0.2 * line.line_index as f32 / line.photo.lines.len() as f32
}
