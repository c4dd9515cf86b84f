//! Checks a column's values against the target that its header suggests.

use super::headers::Concept;
use super::{ColumnMapping, ColumnTarget};
use crate::limits::MAX_TYPE_COUNT;
use crate::profile::ColumnProfile;
use crate::vocabulary::find_condition;

/// `mapping` holds the columns that already have a target.
pub(super) fn is_suitable(
    column: &ColumnProfile,
    concept: Concept,
    target: ColumnTarget,
    mapping: &[ColumnMapping],
) -> bool {
    let is_taken = |target| mapping.iter().any(|entry| entry.target == target);
    if is_taken(target) {
        return false;
    }
    match (concept, target) {
        (Concept::Item, ColumnTarget::Tag) => has_only_codes(column) && can_identify_rows(column),
        (Concept::Identifier, _) => can_identify_rows(column),
        (Concept::Item | Concept::SerialNumber, _) => !is_row_counter(column),
        (Concept::TypeDesignation, ColumnTarget::Model) => is_taken(ColumnTarget::Brand),
        (Concept::Condition, _) => count_conditions(column) * 2 >= column.value_count,
        (Concept::Status, _) => count_conditions(column) == column.value_count,
        (_, ColumnTarget::Type) => column.distinct_values.len() <= MAX_TYPE_COUNT,
        (_, ColumnTarget::Location) => !is_measurement(column),
        _ => true,
    }
}

pub(super) fn has_only_codes(column: &ColumnProfile) -> bool {
    let is_code = |text: &String| !text.contains(' ') && text.contains(char::is_numeric);
    column.distinct_values.keys().all(is_code)
}

/// Numbers under a header with a unit, such as "Area (m²)".
pub(super) fn is_measurement(column: &ColumnProfile) -> bool {
    column.name.contains(['(', '[']) && column.numbers.valid_count == column.value_count
}

/// As a tag, a row counter would let the rows of a second file overwrite those of the first.
fn can_identify_rows(column: &ColumnProfile) -> bool {
    let distinct_count = column.distinct_values.len();
    let is_mostly_distinct =
        distinct_count > MAX_TYPE_COUNT || distinct_count * 2 > column.value_count;
    is_mostly_distinct && !is_row_counter(column)
}

fn is_row_counter(column: &ColumnProfile) -> bool {
    let values = column.list_values();
    !values.is_empty()
        && values
            .iter()
            .zip(["1", "2", "3"])
            .all(|(text, count)| text.trim_end_matches('.') == count)
}

fn count_conditions(column: &ColumnProfile) -> usize {
    let values = column.distinct_values.iter();
    values
        .filter(|(text, _)| find_condition(text).is_some())
        .map(|(_, value)| value.row_count)
        .sum()
}
