use std::cmp::Reverse;

use super::headers::{Concept, HeaderMatch, match_header};
use super::own_export::map_fixed_columns;
use super::suitability::{has_only_codes, is_measurement, is_suitable};
use super::{ColumnMapping, ColumnTarget, CustomField, PATH_SEPARATOR};
use crate::profile::{ColumnProfile, TableProfile};

/// A type holds 100 fields, some of which it already has. Further columns join the description.
const MAX_NEW_FIELD_COUNT: usize = 80;

/// In order of precedence: a target goes to the first concept that has a suitable column.
const TARGET_RULES: [(Concept, ColumnTarget); 24] = [
    (Concept::Tag, ColumnTarget::Tag),
    (Concept::Item, ColumnTarget::Tag),
    (Concept::Identifier, ColumnTarget::Tag),
    (Concept::Name, ColumnTarget::Name),
    (Concept::Item, ColumnTarget::Name),
    (Concept::Description, ColumnTarget::Description),
    (Concept::Notes, ColumnTarget::Description),
    (Concept::Brand, ColumnTarget::Brand),
    (Concept::Model, ColumnTarget::Model),
    (Concept::ModelNumber, ColumnTarget::Model),
    (Concept::TypeDesignation, ColumnTarget::Model),
    (Concept::Type, ColumnTarget::Type),
    (Concept::TypeDesignation, ColumnTarget::Type),
    (Concept::SerialNumber, ColumnTarget::SerialNumber),
    (Concept::Barcode, ColumnTarget::Barcode),
    (Concept::Condition, ColumnTarget::Condition),
    (Concept::Status, ColumnTarget::Condition),
    (Concept::LocationPath, ColumnTarget::Location),
    (Concept::Room, ColumnTarget::Location),
    (Concept::Location, ColumnTarget::Location),
    (Concept::Area, ColumnTarget::Location),
    (Concept::Floor, ColumnTarget::Location),
    (Concept::Building, ColumnTarget::Location),
    (Concept::Site, ColumnTarget::Location),
];

/// Outermost first. Those that did not become the location become its folders.
const FOLDER_CONCEPTS: [Concept; 6] = [
    Concept::Folder,
    Concept::Site,
    Concept::Location,
    Concept::Building,
    Concept::Floor,
    Concept::Area,
];

struct Candidate<'a> {
    column: &'a ColumnProfile,
    header_match: HeaderMatch,
}

/// `custom_fields` holds, for each column of `profile`, the field that it becomes by default.
pub(crate) fn suggest_mapping(
    profile: &TableProfile,
    custom_fields: &[CustomField],
) -> Vec<ColumnMapping> {
    let mut mapping = map_fixed_columns(profile).unwrap_or_else(|| map_known_columns(profile));
    let mut new_field_count = 0;
    for (column, field) in profile.columns.iter().zip(custom_fields) {
        if mapping
            .iter()
            .any(|entry| entry.column_index == column.index)
        {
            continue;
        }
        let is_new_field = field.key.is_none();
        new_field_count += usize::from(is_new_field && column.filled_count > 0);
        mapping.push(if is_new_field && column.filled_count == 0 {
            ColumnMapping::new(column, ColumnTarget::Ignore)
        } else if is_new_field && new_field_count > MAX_NEW_FIELD_COUNT {
            ColumnMapping::new(column, ColumnTarget::Description)
        } else {
            let field = Some(field.clone());
            ColumnMapping {
                field,
                ..ColumnMapping::new(column, ColumnTarget::CustomField)
            }
        });
    }
    mapping.sort_by_key(|entry| entry.column_index);
    mapping
}

fn map_known_columns(profile: &TableProfile) -> Vec<ColumnMapping> {
    let mut candidates: Vec<Candidate> = profile
        .columns
        .iter()
        .filter_map(|column| {
            Some(Candidate {
                column,
                header_match: match_header(&column.name)?,
            })
        })
        .collect();
    candidates.sort_by_key(|candidate| {
        (
            candidate.header_match.distance,
            Reverse(candidate.column.value_count),
        )
    });

    let mut mapping: Vec<ColumnMapping> = Vec::new();
    // An empty column gets only a target that no filled column takes.
    for min_filled_count in [1, 0] {
        for (concept, target) in TARGET_RULES {
            let column = take_candidate(&mut candidates, concept, |column| {
                column.filled_count >= min_filled_count
                    && is_suitable(column, concept, target, &mapping)
            });
            mapping.extend(column.map(|column| map_column(column, concept, target)));
        }
    }
    for (concept, level) in FOLDER_CONCEPTS.into_iter().zip(1..) {
        if let Some(column) =
            take_candidate(&mut candidates, concept, |column| !is_measurement(column))
        {
            let entry = map_column(column, concept, ColumnTarget::Folder);
            mapping.push(ColumnMapping {
                folder_level: Some(level),
                ..entry
            });
        }
    }
    while let Some(column) = take_candidate(&mut candidates, Concept::ImportReport, |_| true) {
        mapping.push(ColumnMapping::new(column, ColumnTarget::Ignore));
    }
    mapping.extend(map_fallback_name(profile, &mapping));
    mapping
}

fn take_candidate<'a>(
    candidates: &mut Vec<Candidate<'a>>,
    concept: Concept,
    is_accepted: impl Fn(&ColumnProfile) -> bool,
) -> Option<&'a ColumnProfile> {
    let index = candidates.iter().position(|candidate| {
        candidate.header_match.concept == concept && is_accepted(candidate.column)
    })?;
    Some(candidates.remove(index).column)
}

fn map_column(column: &ColumnProfile, concept: Concept, target: ColumnTarget) -> ColumnMapping {
    let path_separator = match concept {
        Concept::Folder => Some(PATH_SEPARATOR.to_owned()),
        Concept::LocationPath => Some("/".to_owned()),
        _ => None,
    };
    ColumnMapping {
        path_separator,
        ..ColumnMapping::new(column, target)
    }
}

/// When no header says what an asset is, the first full column of words becomes its name.
fn map_fallback_name(profile: &TableProfile, mapping: &[ColumnMapping]) -> Option<ColumnMapping> {
    if mapping.iter().any(|entry| entry.target.can_name_asset()) {
        return None;
    }
    let column = profile
        .columns
        .iter()
        .filter(|column| {
            mapping
                .iter()
                .all(|entry| entry.column_index != column.index)
        })
        .min_by_key(|column| (Reverse(column.value_count), has_only_codes(column)))?;
    Some(ColumnMapping::new(column, ColumnTarget::Name))
}
