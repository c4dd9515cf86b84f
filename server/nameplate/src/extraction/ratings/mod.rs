//! Reads the technical ratings of a plate.

mod codes;
mod plausibility;
mod quantities;
mod selection;
mod tokens;

use self::codes::{read_ip_rating, read_manufacture_year, read_refrigerant};
use self::quantities::find_quantities;
use self::selection::read_quantity;
use super::plate::Plate;
use super::reading::Reading;
use super::text::Span;
use crate::keys;

/// Each rating's key, with its reading if the plate shows it.
pub type Ratings = Vec<(&'static str, Option<Reading>)>;

pub fn read_ratings(plate: &Plate, identifier_spans: &[Span]) -> Ratings {
    let quantities = find_quantities(plate, identifier_spans);
    let quantity_keys = [
        keys::POWER,
        keys::VOLTAGE,
        keys::RATED_CURRENT,
        keys::FREQUENCY,
        keys::ROTATIONAL_SPEED,
    ];
    let mut ratings =
        Vec::from(quantity_keys.map(|key| (key, read_quantity(plate, &quantities, key))));
    ratings.extend([
        (keys::REFRIGERANT, read_refrigerant(plate)),
        (keys::IP_RATING, read_ip_rating(plate)),
        (
            keys::MANUFACTURE_YEAR,
            read_manufacture_year(plate, identifier_spans),
        ),
    ]);
    ratings
}
