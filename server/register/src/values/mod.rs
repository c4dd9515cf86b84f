//! Reads numbers and dates. A cell has one reading for each format that it is valid in.

mod date;
mod evidence;
mod number;

pub use date::DateOrder;
pub(crate) use date::{has_time_of_day, list_date_readings};
pub(crate) use evidence::{AmbiguousCell, FormatEvidence};
pub use number::DecimalSeparator;
pub(crate) use number::{list_number_readings, split_currency};

use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

/// Serialises as an asset's `customFields` stores it.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[schema(as = ImportFieldValue)]
#[serde(untagged)]
pub enum FieldValue {
    Text(String),
    Number(f64),
    Date(NaiveDate),
}

pub(crate) type Readings<Format, Value> = Vec<(Format, Value)>;

pub(crate) fn is_ambiguous<Format, Value: PartialEq>(readings: &[(Format, Value)]) -> bool {
    readings.windows(2).any(|pair| pair[0].1 != pair[1].1)
}

/// The reading in `format`, or else the one that all valid formats agree on.
pub(crate) fn select_reading<Format: PartialEq, Value: Copy + PartialEq>(
    readings: &[(Format, Value)],
    format: Option<Format>,
) -> Option<Value> {
    let in_format = readings
        .iter()
        .find(|reading| Some(&reading.0) == format.as_ref());
    let agreed = readings.first().filter(|_| !is_ambiguous(readings));
    in_format.or(agreed).map(|reading| reading.1)
}
