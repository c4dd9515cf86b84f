use fast_image_resize::{
    FilterType, ResizeAlg, ResizeOptions, Resizer,
    images::{TypedImage, TypedImageRef},
    pixels::U8x3,
};
use image::RgbImage;

#[derive(Debug, thiserror::Error)]
pub enum ResizeError {
    #[error(transparent)]
    Resample(#[from] fast_image_resize::ResizeError),
    #[error(transparent)]
    PixelBuffer(#[from] fast_image_resize::ImageBufferError),
}

/// Returns `photo` with its longer side reduced to at most `max_side_length` pixels.
pub fn scale_down(photo: RgbImage, max_side_length: u32) -> Result<RgbImage, ResizeError> {
    let scale = f64::from(max_side_length) / f64::from(photo.width().max(photo.height()));
    if scale >= 1.0 {
        return Ok(photo);
    }
    let scale_length = |length: u32| (f64::from(length) * scale).round().max(1.0) as u32;
    let (width, height) = (scale_length(photo.width()), scale_length(photo.height()));
    resize_image(&photo, width, height, FilterType::Lanczos3)
}

pub fn resize_image(
    image: &RgbImage,
    width: u32,
    height: u32,
    filter: FilterType,
) -> Result<RgbImage, ResizeError> {
    let mut resized_image = RgbImage::new(width, height);
    let options = ResizeOptions::new().resize_alg(ResizeAlg::Convolution(filter));
    // The untyped `resize` compiles its kernels for every pixel type, which takes minutes.
    let source = TypedImageRef::<U8x3>::from_buffer(image.width(), image.height(), image)?;
    let mut destination = TypedImage::<U8x3>::from_buffer(width, height, &mut resized_image)?;
    Resizer::new().resize_typed(&source, &mut destination, &options)?;
    Ok(resized_image)
}
