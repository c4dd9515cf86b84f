use image::RgbImage;
use jpeg_encoder::{ColorType, Encoder, SamplingFactor};

#[derive(Debug, thiserror::Error)]
pub enum EncodeError {
    #[error(transparent)]
    Jpeg(#[from] jpeg_encoder::EncodingError),
    #[error("a side of the image exceeds the 65,535 pixels that JPEG allows")]
    Dimensions(#[from] std::num::TryFromIntError),
}

/// Encodes a baseline JPEG without metadata.
pub fn encode_jpeg(photo: &RgbImage, quality: u8) -> Result<Vec<u8>, EncodeError> {
    let mut bytes = Vec::new();
    let mut encoder = Encoder::new(&mut bytes, quality);
    encoder.set_sampling_factor(SamplingFactor::R_4_2_0);
    encoder.encode(
        photo,
        photo.width().try_into()?,
        photo.height().try_into()?,
        ColorType::Rgb,
    )?;
    Ok(bytes)
}
