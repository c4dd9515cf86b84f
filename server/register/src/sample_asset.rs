use std::collections::BTreeMap;

use serde::Serialize;
use utoipa::ToSchema;

use crate::mapping::Condition;
use crate::problem::RowProblem;
use crate::record::Record;
use crate::values::FieldValue;

/// A row as it would be stored as a new asset.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportSampleAsset)]
pub struct SampleAsset {
    pub row_number: u32,
    /// Composed when the row has no name.
    pub name: String,
    #[schema(required)]
    pub tag: Option<String>,
    #[schema(required)]
    pub description: Option<String>,
    #[schema(required)]
    pub brand: Option<String>,
    #[schema(required)]
    pub model: Option<String>,
    #[schema(required)]
    pub serial_number: Option<String>,
    #[schema(required)]
    pub barcode: Option<String>,
    #[schema(required)]
    pub condition: Option<Condition>,
    #[schema(required)]
    pub type_name: Option<String>,
    pub folder_path: Vec<String>,
    #[schema(required)]
    pub location_name: Option<String>,
    /// By field label.
    pub custom_fields: BTreeMap<String, FieldValue>,
}

impl TryFrom<Record> for SampleAsset {
    type Error = RowProblem;

    fn try_from(record: Record) -> Result<Self, RowProblem> {
        let mut custom_fields = BTreeMap::new();
        for cell in &record.custom_cells {
            if let Some(field) = &cell.column.field
                && let Some(value) = cell.parse_value(field.kind)?
            {
                custom_fields.insert(field.label.clone(), value);
            }
        }
        Ok(Self {
            row_number: record.row_number,
            name: record.compose_name().unwrap_or_default(),
            tag: record.tag,
            description: record.description,
            brand: record.brand,
            model: record.model,
            serial_number: record.serial_number,
            barcode: record.barcode,
            condition: record.condition,
            type_name: record.type_name,
            folder_path: record.folder_path,
            location_name: record.location_name,
            custom_fields,
        })
    }
}
