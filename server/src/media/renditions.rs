//! The sizes in which a photo is stored.

use platemark_entity::upload::UploadSlot;
use platemark_imaging::{DecodeError, decode_photo, encode_jpeg, scale_down};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    problem::ErrorCode,
};

/// Every size is an upright JPEG without metadata.
#[derive(Clone, Copy, Debug, Default, Deserialize, Eq, PartialEq, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PhotoSize {
    #[default]
    Full,
    /// Exists only for a nameplate, which must be legible in a report.
    Report,
    Thumbnail,
}

impl PhotoSize {
    /// Largest first, so that each size is scaled from the one before it.
    pub fn list_for_slot(slot: UploadSlot) -> &'static [Self] {
        match slot {
            UploadSlot::Nameplate => &[Self::Full, Self::Report, Self::Thumbnail],
            _ => &[Self::Full, Self::Thumbnail],
        }
    }

    pub fn as_str(self) -> &'static str {
        match self {
            Self::Full => "full",
            Self::Report => "report",
            Self::Thumbnail => "thumbnail",
        }
    }

    fn get_max_side_length(self) -> u32 {
        match self {
            Self::Full => 4_096,
            Self::Report => 1_024,
            Self::Thumbnail => 320,
        }
    }

    fn get_jpeg_quality(self) -> u8 {
        match self {
            Self::Full => 88,
            Self::Report => 50,
            Self::Thumbnail => 70,
        }
    }
}

pub struct Renditions {
    /// The dimensions of the full size.
    pub width: u32,
    pub height: u32,
    pub files: Vec<(PhotoSize, Vec<u8>)>,
}

/// Blocks while it decodes and encodes.
pub fn create_renditions(file: &[u8], slot: UploadSlot) -> ApiResult<Renditions> {
    let photo = decode_photo(file)?;
    let mut photo =
        scale_down(photo, PhotoSize::Full.get_max_side_length()).map_err(anyhow::Error::from)?;
    let (width, height) = photo.dimensions();
    let mut files = Vec::new();
    for &size in PhotoSize::list_for_slot(slot) {
        photo = scale_down(photo, size.get_max_side_length()).map_err(anyhow::Error::from)?;
        let jpeg = encode_jpeg(&photo, size.get_jpeg_quality()).map_err(anyhow::Error::from)?;
        files.push((size, jpeg));
    }
    Ok(Renditions {
        width,
        height,
        files,
    })
}

impl From<DecodeError> for ApiError {
    fn from(error: DecodeError) -> Self {
        let code = match error {
            DecodeError::UnsupportedFormat => ErrorCode::UnsupportedImage,
            DecodeError::TooLarge { .. } => ErrorCode::ImageTooLarge,
            DecodeError::Corrupt(_) => ErrorCode::InvalidImage,
        };
        Self::for_field(code, "file", error.to_string())
    }
}
