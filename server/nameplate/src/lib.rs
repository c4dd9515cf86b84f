//! Reads field proposals from photos of equipment and its nameplate.
//!
//! `recognition` turns a photo into text lines and barcodes, `extraction` turns those into
//! proposals, and [`NameplateReader`] runs both.

mod error;
mod extraction;
mod folding;
mod geometry;
pub mod keys;
mod reader;
mod recognition;
mod types;

pub use error::{AnalysisError, LoadError};
pub use extraction::{convert_field_value, extract_fields};
pub use folding::fold_identifier;
pub use geometry::RotatedBox;
pub use reader::NameplateReader;
pub use recognition::{
    BarcodeKind, DecodedPhoto, DigitShape, RecognizedBarcode, RecognizedCharacter, RecognizedLine,
    RecognizedPhoto, merge_readings,
};
pub use types::*;
