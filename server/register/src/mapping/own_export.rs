//! Platemark's own Excel export. Its other columns are custom fields, whatever their labels mean
//! in a foreign register: a field labelled "Room" must not move its asset.

use super::headers::{Concept, match_header};
use super::{ColumnMapping, ColumnTarget, PATH_SEPARATOR};
use crate::profile::{ColumnProfile, TableProfile};

const IDENTIFYING_HEADERS: [&str; 2] = ["Tag", "Review status"];

pub(super) fn is_own_export(profile: &TableProfile) -> bool {
    let has_header = |header: &&str| profile.columns.iter().any(|column| column.name == *header);
    IDENTIFYING_HEADERS.iter().all(has_header)
}

/// `None` for any other file.
pub(super) fn map_fixed_columns(profile: &TableProfile) -> Option<Vec<ColumnMapping>> {
    if !is_own_export(profile) {
        return None;
    }
    let mut mapping: Vec<ColumnMapping> = Vec::new();
    for entry in profile.columns.iter().filter_map(map_fixed_column) {
        if entry.target.is_repeatable() || mapping.iter().all(|other| other.target != entry.target)
        {
            mapping.push(entry);
        }
    }
    Some(mapping)
}

fn map_fixed_column(column: &ColumnProfile) -> Option<ColumnMapping> {
    let target = match column.name.as_str() {
        "Tag" => ColumnTarget::Tag,
        "Name" => ColumnTarget::Name,
        "Type" => ColumnTarget::Type,
        "Folder" => ColumnTarget::Folder,
        "Location" => ColumnTarget::Location,
        "Brand" => ColumnTarget::Brand,
        "Model" => ColumnTarget::Model,
        "Serial number" => ColumnTarget::SerialNumber,
        "Barcode" => ColumnTarget::Barcode,
        "Condition" => ColumnTarget::Condition,
        "Description" => ColumnTarget::Description,
        "Photo" | "Captured" | "Review status" => ColumnTarget::Ignore,
        header if match_header(header)?.concept == Concept::ImportReport => ColumnTarget::Ignore,
        _ => return None,
    };
    let path_separator = (target == ColumnTarget::Folder).then(|| PATH_SEPARATOR.to_owned());
    Some(ColumnMapping {
        path_separator,
        ..ColumnMapping::new(column, target)
    })
}
