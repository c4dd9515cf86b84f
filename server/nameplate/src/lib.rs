//! Reads field proposals from photos of equipment and its nameplate.
//!
//! `recognition` turns a photo into text lines and barcodes, `extraction` turns those into
//! proposals, and [`NameplateReader`] runs both.

mod error;
mod extraction;
mod geometry;
mod reader;
mod recognition;
mod types;

pub use error::{AnalysisError, LoadError};
pub use geometry::RotatedBox;
pub use reader::NameplateReader;
pub use recognition::{
    BarcodeKind, RecognisedBarcode, RecognisedCharacter, RecognisedLine, RecognisedPhoto,
};
pub use types::*;
