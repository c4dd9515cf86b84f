use fast_image_resize::{
    Resizer,
    images::{TypedImage, TypedImageRef},
    pixels::U8x3,
};
use image::RgbImage;
use jpeg_encoder::{ColorType, Encoder, SamplingFactor};

#[derive(Debug, thiserror::Error)]
pub enum EncodeError {
    #[error(transparent)]
    Resize(#[from] fast_image_resize::ResizeError),
    #[error(transparent)]
    PixelBuffer(#[from] fast_image_resize::ImageBufferError),
    #[error(transparent)]
    Jpeg(#[from] jpeg_encoder::EncodingError),
    #[error("a side of the image exceeds the 65,535 pixels that JPEG allows")]
    Dimensions(#[from] std::num::TryFromIntError),
}

/// Returns `photo` with its longer side reduced to at most `max_side_length` pixels.
pub fn scale_down(photo: RgbImage, max_side_length: u32) -> Result<RgbImage, EncodeError> {
    let scale = f64::from(max_side_length) / f64::from(photo.width().max(photo.height()));
    if scale >= 1.0 {
        return Ok(photo);
    }
    let scale_length = |length: u32| (f64::from(length) * scale).round().max(1.0) as u32;
    let (width, height) = (scale_length(photo.width()), scale_length(photo.height()));
    let mut scaled_photo = RgbImage::new(width, height);
    // The untyped `resize` compiles its kernels for every pixel type, which takes minutes.
    let source = TypedImageRef::<U8x3>::from_buffer(photo.width(), photo.height(), &photo)?;
    let mut destination = TypedImage::<U8x3>::from_buffer(width, height, &mut scaled_photo)?;
    Resizer::new().resize_typed(&source, &mut destination, None)?;
    Ok(scaled_photo)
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
