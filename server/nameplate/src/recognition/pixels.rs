//! Decoding and cropping of images, and their conversion to tensors.

use image::RgbImage;
use imageproc::geometric_transformations::{Border, Interpolation, Projection, warp_into};
use platemark_imaging::{FilterType, decode_photo, scale_down};
use rten_tensor::NdTensor;

use crate::error::AnalysisError;
use crate::geometry::RotatedBox;
use crate::types::{Photo, PhotoSlot};

/// Bounds the memory and the barcode search time for one photo.
const MAX_PHOTO_SIDE: u32 = 2560;
/// The filter with which an image is resized for a model.
pub const INPUT_FILTER: FilterType = FilterType::CatmullRom;

pub struct DecodedPhoto {
    pub(super) slot: PhotoSlot,
    pub(super) image: RgbImage,
}

impl DecodedPhoto {
    /// Decodes a JPEG or PNG file, applies its EXIF orientation and limits its size.
    pub fn decode(photo: &Photo) -> Result<Self, AnalysisError> {
        Ok(Self {
            slot: photo.slot,
            image: scale_down(decode_photo(&photo.bytes)?, MAX_PHOTO_SIDE)?,
        })
    }
}

/// Copies `region` at its natural size, rotated so that the region's x axis is horizontal.
pub fn crop_region(image: &RgbImage, region: RotatedBox, interpolation: Interpolation) -> RgbImage {
    // A quarter turn by whole pixels needs no interpolation, which dominates the time of a crop.
    let [left, top] = region.corners()[0];
    let is_on_pixel_grid = (2.0 * region.angle).sin().abs() < 1e-4
        && [left, top]
            .iter()
            .all(|side| (side - side.round()).abs() < 0.01);
    let interpolation = if is_on_pixel_grid {
        Interpolation::Nearest
    } else {
        interpolation
    };
    let mut crop = RgbImage::new(to_pixel_count(region.width), to_pixel_count(region.height));
    // Box coordinates refer to pixel edges, and the projection's to pixel centers.
    let projection = Projection::translate(region.width / 2.0 - 0.5, region.height / 2.0 - 0.5)
        * Projection::rotate(-region.angle)
        * Projection::translate(0.5 - region.center[0], 0.5 - region.center[1]);
    warp_into(
        image,
        projection,
        interpolation,
        Border::Replicate,
        &mut crop,
    );
    crop
}

/// Converts `image` to a BGR tensor of `(value / 255 - mean) / deviation`.
pub fn build_tensor(image: &RgbImage, mean: [f32; 3], deviation: [f32; 3]) -> NdTensor<f32, 4> {
    let mut values = Vec::with_capacity(image.len());
    for channel in 0..3 {
        let normalize = |value: u8| (f32::from(value) / 255.0 - mean[channel]) / deviation[channel];
        values.extend(image.pixels().map(|pixel| normalize(pixel[2 - channel])));
    }
    NdTensor::from_data(
        [1, 3, image.height() as usize, image.width() as usize],
        values,
    )
}

pub fn to_pixel_count(length: f32) -> u32 {
    (length.round() as u32).max(1)
}
