//! What recognition finds in a photo, and extraction reads.

use serde::{Deserialize, Serialize};

use crate::geometry::RotatedBox;
use crate::types::{PhotoSlot, ProposalSource};

/// What the glyph of a digit shows when it is examined without its context.
#[derive(Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize)]
pub enum DigitShape {
    /// Also the shape of every character that was not examined.
    Undecided,
    /// An oval that is too narrow for an O of its font.
    CertainZero,
    PossibleLetter,
}

/// A character other than a space.
#[derive(Clone, Copy, Debug, Deserialize, Serialize)]
pub struct RecognizedCharacter {
    pub value: char,
    pub probability: f32,
    /// The probability that the character is a 0 or an O.
    pub oval_probability: f32,
    /// The character's center, as a fraction of the line's width.
    pub position: f32,
    /// The probability that a space precedes the character.
    pub space_probability: f32,
    /// The probability that a letter or a digit on either side of the character was not decoded.
    pub omission_probability: f32,
    pub shape: DigitShape,
}

impl RecognizedCharacter {
    /// Returns `probability`, plus that of the letter O when the shape rules it out.
    pub(crate) fn resolve_probability(&self) -> f32 {
        match self.shape {
            DigitShape::CertainZero => self.oval_probability,
            DigitShape::Undecided | DigitShape::PossibleLetter => self.probability,
        }
    }
}

#[derive(Clone, Debug, Deserialize, Serialize)]
pub struct RecognizedLine {
    pub characters: Vec<RecognizedCharacter>,
    pub bounds: RotatedBox,
    /// Whether `characters` is the consensus of several readings.
    pub is_verified: bool,
}

impl RecognizedLine {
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
pub struct RecognizedBarcode {
    pub payload: String,
    pub kind: BarcodeKind,
    pub bounds: RotatedBox,
}

/// All boxes are in the pixel coordinates of the photo after its EXIF orientation is applied.
#[derive(Clone, Debug, Deserialize, Serialize)]
pub struct RecognizedPhoto {
    pub slot: PhotoSlot,
    pub width: u32,
    pub height: u32,
    /// In reading order.
    pub lines: Vec<RecognizedLine>,
    pub barcodes: Vec<RecognizedBarcode>,
}

impl RecognizedPhoto {
    pub(crate) fn to_source(&self, bounds: RotatedBox) -> ProposalSource {
        let to_fraction = |coordinate: f32, side: u32| (coordinate / side as f32).clamp(0.0, 1.0);
        let bounding_polygon = bounds
            .corners()
            .map(|[x, y]| [to_fraction(x, self.width), to_fraction(y, self.height)]);
        ProposalSource {
            slot: self.slot,
            bounding_polygon,
        }
    }

    /// Whether the photo ends where the text in `bounds` would have its next or previous character.
    pub(crate) fn is_at_edge(&self, bounds: RotatedBox) -> bool {
        let frame = RotatedBox::from_image_size(self.width, self.height);
        let distance = bounds.width.midpoint(bounds.height);
        [-distance, distance]
            .into_iter()
            .any(|x| !frame.contains_point(bounds.to_image_point([x, 0.0])))
    }
}
