//! What recognition finds in a photo, and extraction reads.

use serde::{Deserialize, Serialize};

use crate::geometry::RotatedBox;
use crate::types::{BoundingPolygon, PhotoSlot};

/// A character other than a space.
#[derive(Clone, Copy, Debug, Deserialize, Serialize)]
pub struct RecognisedCharacter {
    pub value: char,
    pub probability: f32,
    /// The character's center, as a fraction of the line's width.
    pub position: f32,
    /// The probability that a space precedes the character.
    pub space_probability: f32,
}

#[derive(Clone, Debug, Deserialize, Serialize)]
pub struct RecognisedLine {
    pub characters: Vec<RecognisedCharacter>,
    pub bounds: RotatedBox,
    /// Whether `characters` is the consensus of several readings.
    pub is_verified: bool,
}

impl RecognisedLine {
    pub(crate) fn mean_probability(&self) -> f32 {
        let sum: f32 = self
            .characters
            .iter()
            .map(|character| character.probability)
            .sum();
        sum / self.characters.len().max(1) as f32
    }
}

#[derive(Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize)]
pub enum BarcodeKind {
    /// Code 128, Code 39 or Code 93.
    Linear,
    /// QR Code or Data Matrix.
    Matrix,
    /// UPC or EAN.
    Retail,
}

#[derive(Clone, Debug, Deserialize, Serialize)]
pub struct RecognisedBarcode {
    pub payload: String,
    pub kind: BarcodeKind,
    pub bounds: RotatedBox,
}

/// All boxes are in the pixel coordinates of the photo after its EXIF orientation is applied.
#[derive(Clone, Debug, Deserialize, Serialize)]
pub struct RecognisedPhoto {
    pub slot: PhotoSlot,
    pub width: u32,
    pub height: u32,
    /// In reading order.
    pub lines: Vec<RecognisedLine>,
    pub barcodes: Vec<RecognisedBarcode>,
}

impl RecognisedPhoto {
    pub(crate) fn to_polygon(&self, bounds: RotatedBox) -> BoundingPolygon {
        let to_fraction = |coordinate: f32, side: u32| (coordinate / side as f32).clamp(0.0, 1.0);
        bounds
            .corners()
            .map(|[x, y]| [to_fraction(x, self.width), to_fraction(y, self.height)])
    }
}
