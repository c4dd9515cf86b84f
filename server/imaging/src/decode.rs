use std::io::Cursor;

use image::{
    DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, Pixel, RgbImage, Rgba,
};
use zune_jpeg::{
    JpegDecoder,
    zune_core::{bytestream::ZCursor, colorspace::ColorSpace, options::DecoderOptions},
};

const MAX_MEGAPIXELS: u64 = 52;

#[derive(Debug, thiserror::Error)]
pub enum DecodeError {
    #[error("the file is not a JPEG or PNG image")]
    UnsupportedFormat,
    #[error("the image has {width}x{height} pixels; the limit is {MAX_MEGAPIXELS} megapixels")]
    TooLarge { width: u32, height: u32 },
    #[error("the image is truncated or corrupt: {0}")]
    Corrupt(String),
}

impl From<ImageError> for DecodeError {
    fn from(error: ImageError) -> Self {
        Self::Corrupt(error.to_string())
    }
}

/// Decodes a JPEG or PNG file and applies its EXIF orientation.
pub fn decode_photo(bytes: &[u8]) -> Result<RgbImage, DecodeError> {
    let Ok(format @ (ImageFormat::Jpeg | ImageFormat::Png)) = image::guess_format(bytes) else {
        return Err(DecodeError::UnsupportedFormat);
    };
    let mut decoder = ImageReader::with_format(Cursor::new(bytes), format).into_decoder()?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_MEGAPIXELS * 1_000_000 {
        return Err(DecodeError::TooLarge { width, height });
    }
    let orientation = decoder.orientation()?;
    let mut photo = DynamicImage::from(match format {
        ImageFormat::Jpeg => decode_complete_jpeg(bytes, width, height)?,
        _ => blend_onto_white(DynamicImage::from_decoder(decoder)?),
    });
    photo.apply_orientation(orientation);
    Ok(photo.into_rgb8())
}

/// `image` fills a truncated JPEG with grey. zune-jpeg's incremental mode reports the missing
/// data and, unlike its strict mode, accepts the padding that some cameras write.
fn decode_complete_jpeg(bytes: &[u8], width: u32, height: u32) -> Result<RgbImage, DecodeError> {
    let options = DecoderOptions::default()
        .set_strict_mode(false)
        .set_max_width(usize::MAX)
        .set_max_height(usize::MAX)
        .jpeg_set_out_colorspace(ColorSpace::RGB);
    let mut decoder = JpegDecoder::new_with_options(ZCursor::new(bytes), options);
    decoder.set_incremental_mode(true);
    let pixels = decoder
        .decode()
        .map_err(|error| DecodeError::Corrupt(error.to_string()))?;
    RgbImage::from_raw(width, height, pixels)
        .filter(|_| width > 0 && height > 0)
        .ok_or_else(|| {
            DecodeError::Corrupt(format!("the data does not match the size {width}x{height}"))
        })
}

/// Dropping the alpha channel would turn a transparent background black.
fn blend_onto_white(photo: DynamicImage) -> RgbImage {
    if !photo.color().has_alpha() {
        return photo.into_rgb8();
    }
    let photo = photo.into_rgba8();
    RgbImage::from_fn(photo.width(), photo.height(), |x, y| {
        let mut pixel = Rgba([u8::MAX; 4]);
        pixel.blend(photo.get_pixel(x, y));
        pixel.to_rgb()
    })
}
