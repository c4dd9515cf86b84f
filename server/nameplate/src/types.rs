//! The input and output of an analysis.

use serde::{Deserialize, Serialize};

/// A proposal with a confidence below this value must be confirmed by the user.
pub const REVIEW_THRESHOLD: f32 = 0.6;

#[derive(Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize)]
#[serde(rename_all = "camelCase")]
pub enum PhotoSlot {
    Equipment,
    Nameplate,
    Detail,
}

#[derive(Clone, Debug)]
pub struct Photo {
    pub slot: PhotoSlot,
    /// The content of a JPEG or PNG file.
    pub bytes: Vec<u8>,
}

#[derive(Clone, Debug, Eq, PartialEq)]
pub enum FieldKind {
    Text,
    Number,
    Date,
    Select { options: Vec<String> },
}

/// A custom field of the asset's type.
#[derive(Clone, Debug)]
pub struct FieldDefinition {
    pub key: String,
    pub label: String,
    pub kind: FieldKind,
}

#[derive(Clone, Debug)]
pub struct AnalysisInput {
    pub photos: Vec<Photo>,
    pub asset_type_name: String,
    pub field_definitions: Vec<FieldDefinition>,
}

/// Four `[x, y]` points as fractions of the upright photo's width and height, clockwise from the
/// text's own top left corner.
pub type BoundingPolygon = [[f32; 2]; 4];

#[derive(Clone, Debug, Deserialize, PartialEq, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct ProposalSource {
    pub slot: PhotoSlot,
    pub bounding_polygon: BoundingPolygon,
}

#[derive(Clone, Debug, Deserialize, PartialEq, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Proposal {
    /// `name`, `description`, `brand`, `model`, `serialNumber`, `barcode` or a custom field's key.
    pub key: String,
    pub value: String,
    pub confidence: f32,
    pub source: Option<ProposalSource>,
    /// The indexes of the characters of `value` that may be misread.
    pub low_confidence_indexes: Vec<usize>,
}

#[derive(Clone, Debug, Deserialize, PartialEq, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct TextLine {
    pub text: String,
    pub confidence: f32,
    pub slot: PhotoSlot,
    pub bounding_polygon: BoundingPolygon,
    /// The indexes of the characters of `text` that may be misread.
    pub low_confidence_indexes: Vec<usize>,
}

#[derive(Clone, Debug, PartialEq)]
pub struct AnalysisOutput {
    /// Empty when the photos show nothing that fills a field.
    pub proposals: Vec<Proposal>,
    pub text_lines: Vec<TextLine>,
    /// The name of the model that produced the proposals.
    pub model: String,
}
