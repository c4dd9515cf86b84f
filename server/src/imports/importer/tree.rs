//! Finds or creates the folder and the location that a record names.

use std::iter;

use platemark_register::{
    ColumnMapping, ColumnTarget, PATH_SEPARATOR, ProblemCode, Record, RowProblem, normalize_name,
    split_path,
};
use uuid::Uuid;

use super::node_index::NodeIndex;
use crate::{assets::dto::AssetInput, folders::MAX_FOLDER_DEPTH};

/// A folder id and a location id.
type Position = (Option<Uuid>, Option<Uuid>);

pub struct Tree {
    pub(super) folders: NodeIndex,
    pub(super) locations: NodeIndex,
    /// When the register names no folders, its locations may lie in any folder.
    has_folder_columns: bool,
}

impl Tree {
    pub fn new(mapping: &[ColumnMapping]) -> Self {
        let names_folders = |entry: &ColumnMapping| match entry.target {
            ColumnTarget::Location => entry.path_separator.is_some(),
            target => target == ColumnTarget::Folder,
        };
        Self {
            folders: NodeIndex::default(),
            locations: NodeIndex::default(),
            has_folder_columns: mapping.iter().any(names_folders),
        }
    }

    /// Compares names and not ids, because siblings can share a name.
    pub fn is_moved(&self, asset: &AssetInput, record: &Record) -> bool {
        let location = self.locations.get_node(asset.location_id);
        let folder_id = location.map_or(asset.folder_id, |location| location.parent_id);
        let is_same_location = record.location_name.as_ref().is_none_or(|name| {
            location.is_some_and(|location| normalize_name(&location.name) == normalize_name(name))
        });
        let is_same_folder =
            record.folder_path.is_empty() || self.has_path(folder_id, &record.folder_path);
        !(is_same_location && is_same_folder)
    }

    /// Creates nothing when it rejects the record.
    pub fn find_or_create_position(&mut self, record: &Record) -> Result<Position, RowProblem> {
        if let Some(position) = self.find_location_in_any_folder(record)? {
            return Ok(position);
        }
        if record.folder_path.len() > MAX_FOLDER_DEPTH {
            let reason = format!("Folders can be nested at most {MAX_FOLDER_DEPTH} deep.");
            return Err(RowProblem::new(
                record.row_number,
                ProblemCode::LimitExceeded,
                reason,
            ));
        }
        let folder_id = self.find_or_create_folder(&record.folder_path);
        let location_name = record.location_name.as_ref();
        Ok((
            folder_id,
            location_name.map(|name| self.locations.find_or_create_child(folder_id, name)),
        ))
    }

    fn has_path(&self, folder_id: Option<Uuid>, path: &[String]) -> bool {
        let ancestors = iter::successors(self.folders.get_node(folder_id), |folder| {
            self.folders.get_node(folder.parent_id)
        });
        let mut names: Vec<&str> = ancestors.map(|folder| folder.name.as_str()).collect();
        names.reverse();
        // A name can contain the separator, so both paths are split in the same way.
        let normalize_path = |path: String| {
            split_path(&path, PATH_SEPARATOR)
                .iter()
                .map(|name| normalize_name(name))
                .collect::<Vec<_>>()
        };
        normalize_path(names.join(PATH_SEPARATOR)) == normalize_path(path.join(PATH_SEPARATOR))
    }

    fn find_location_in_any_folder(&self, record: &Record) -> Result<Option<Position>, RowProblem> {
        let Some(name) = &record.location_name else {
            return Ok(None);
        };
        if self.has_folder_columns || self.locations.find_child(None, name).is_some() {
            return Ok(None);
        }
        let mut locations = self.locations.iter_named(name);
        let position = locations
            .next()
            .map(|location| (location.parent_id, Some(location.id)));
        if locations.next().is_some() {
            let predicate = "is the name of several locations. Add a Folder column to choose one.";
            return Err(RowProblem::for_value(
                record.row_number,
                ProblemCode::AmbiguousLocation,
                name,
                predicate,
            ));
        }
        Ok(position)
    }

    fn find_or_create_folder(&mut self, mut path: &[String]) -> Option<Uuid> {
        let mut folder_id = None;
        while !path.is_empty() {
            // An existing folder whose name contains the separator spans several path segments.
            let join_segments = |count: usize| path[..count].join(PATH_SEPARATOR);
            let segment_count = (2..=path.len())
                .rfind(|&count| {
                    self.folders
                        .find_child(folder_id, &join_segments(count))
                        .is_some()
                })
                .unwrap_or(1);
            folder_id = Some(
                self.folders
                    .find_or_create_child(folder_id, &join_segments(segment_count)),
            );
            path = &path[segment_count..];
        }
        folder_id
    }
}
