//! What each column of a register becomes.

mod custom_fields;
mod headers;
mod own_export;
mod resolve;
mod suggest;
mod suitability;

use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub(crate) use custom_fields::suggest_custom_fields;
pub(crate) use headers::{Concept, match_header};
pub(crate) use resolve::complete_mapping;
pub use resolve::{ResolvedMapping, resolve_mapping};
pub(crate) use suggest::suggest_mapping;

use crate::profile::ColumnProfile;
use crate::text::is_same_label;
use crate::values::{DateOrder, DecimalSeparator};

/// Joins the folders of a path in Platemark's own Excel export.
pub const PATH_SEPARATOR: &str = " › ";

/// What a column's values become. `folder`, `description`, `customField` and `ignore` take any
/// number of columns, and every other target takes one.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportColumnTarget)]
pub enum ColumnTarget {
    Tag,
    Name,
    Description,
    Brand,
    Model,
    SerialNumber,
    Barcode,
    Condition,
    Type,
    Folder,
    Location,
    CustomField,
    #[default]
    Ignore,
}

impl ColumnTarget {
    /// Whether a name can be composed from this target alone.
    fn can_name_asset(self) -> bool {
        !matches!(
            self,
            Self::Condition | Self::Folder | Self::Location | Self::CustomField | Self::Ignore
        )
    }

    fn is_repeatable(self) -> bool {
        matches!(
            self,
            Self::Folder | Self::Description | Self::CustomField | Self::Ignore
        )
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ImportCondition)]
pub enum Condition {
    New,
    Good,
    Fair,
    Poor,
    OutOfService,
}

/// A column for a select field is `text`: its values are added to the field's options.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ImportFieldKind)]
pub enum FieldKind {
    Text,
    Number,
    Date,
}

/// A custom field, looked up in each row's asset type by `label` and then by `key`. A type that
/// lacks the field gets it; a type that has it keeps its own kind.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[schema(as = ImportCustomField)]
pub struct CustomField {
    /// The key of a field that an asset type already has. Null for a new field.
    pub key: Option<String>,
    pub label: String,
    pub kind: FieldKind,
}

/// A custom field that an asset type of the workspace already has.
#[derive(Clone, Debug)]
pub struct KnownField {
    pub key: String,
    pub label: String,
    /// The field's column header in Platemark's own Excel export.
    pub export_header: String,
    pub kind: FieldKind,
}

impl KnownField {
    fn has_label(&self, label: &str) -> bool {
        is_same_label(&self.label, label) || is_same_label(&self.export_header, label)
    }
}

/// The field that `label` names: by its exact export header, or else by a similar label.
pub fn find_known_field<'a>(fields: &'a [KnownField], label: &str) -> Option<&'a KnownField> {
    let exact_match = fields.iter().find(|field| field.export_header == label);
    exact_match.or_else(|| fields.iter().find(|field| field.has_label(label)))
}

impl From<&KnownField> for CustomField {
    fn from(field: &KnownField) -> Self {
        Self {
            key: Some(field.key.clone()),
            label: field.label.clone(),
            kind: field.kind,
        }
    }
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportColumnMapping)]
pub struct ColumnMapping {
    /// Starts at 0 for column A.
    pub column_index: usize,
    /// The column's header in the preview.
    #[serde(default)]
    pub column_name: String,
    pub target: ColumnTarget,
    /// Required when `target` is `customField`.
    pub field: Option<CustomField>,
    /// How to read numbers. Null takes the separator that the column's values prove.
    pub decimal_separator: Option<DecimalSeparator>,
    /// How to read dates. Null takes the order that the column's values prove.
    pub date_order: Option<DateOrder>,
    /// Orders several `folder` columns, outermost first. Equal levels keep the mapping's order.
    pub folder_level: Option<u8>,
    /// Splits a `folder` or `location` value into a path, as `/` does for `Garage / Shelf 1`.
    pub path_separator: Option<String>,
    /// For a `condition` column, the condition of each value. Usual words need no entry.
    #[serde(default)]
    pub condition_values: BTreeMap<String, Condition>,
    /// Whether an empty cell repeats the value above it, for registers that name a group once.
    #[serde(default)]
    pub is_filled_down: bool,
}

impl ColumnMapping {
    fn new(column: &ColumnProfile, target: ColumnTarget) -> Self {
        Self {
            column_index: column.index,
            target,
            ..Self::default()
        }
    }

    /// The custom field that the column fills, if that is its target.
    pub fn get_custom_field(&self) -> Option<&CustomField> {
        self.field
            .as_ref()
            .filter(|_| self.target == ColumnTarget::CustomField)
    }
}
