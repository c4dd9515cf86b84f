//! The pixels of one text line, at the height of the recognizer's input.

use std::ops::Range;

use image::buffer::ConvertBuffer;
use image::{Luma, Rgb, RgbImage, imageops};
use imageproc::definitions::Image;
use imageproc::filter::gaussian_blur_f32;

use crate::error::AnalysisError;
use crate::recognition::recognizer::{INPUT_HEIGHT, crop_line};
use crate::recognition::result::RecognizedLine;

/// Joins the dots of a dot matrix, and gives a bold stroke a peak at its middle.
const BLUR_SIGMA: f32 = 1.0;
/// The rows that capitals and digits usually cover.
pub const TEXT_ROWS: Range<u32> = 8..40;
/// The recognizer reports a character this many pixels before its center.
const POSITION_BIAS: f32 = 1.0;
/// Glare changes the background along a line, so it is sampled within this many pixels.
const BACKGROUND_RADIUS: u32 = 24;

pub struct LineImage {
    pub pixels: RgbImage,
    /// From 0 to 1, and higher on a stroke whether the text is dark or light.
    intensities: Image<Luma<f32>>,
}

pub struct Background {
    pub color: Rgb<u8>,
    pub intensity: f32,
}

impl LineImage {
    pub fn crop(photo: &RgbImage, line: &RecognizedLine) -> Result<Self, AnalysisError> {
        let pixels = crop_line(photo, line.bounds, 1.0)?;
        let mut intensities = gaussian_blur_f32(&pixels.convert(), BLUR_SIGMA);
        if has_dark_text(&intensities) {
            imageops::invert(&mut intensities);
        }
        Ok(Self {
            pixels,
            intensities,
        })
    }

    pub fn width(&self) -> f32 {
        self.pixels.width() as f32
    }

    /// Returns the center, in pixels, of the character that was recognized at `position`.
    pub fn to_column(&self, position: f32) -> f32 {
        position * self.width() + POSITION_BIAS
    }

    /// A point outside the image has the intensity of the nearest edge.
    pub fn sample_intensity(&self, x: f32, y: f32) -> f32 {
        let x = (x - 0.5).clamp(0.0, self.width() - 1.0);
        let y = (y - 0.5).clamp(0.0, INPUT_HEIGHT as f32 - 1.0);
        imageops::interpolate_bilinear(&self.intensities, x, y).map_or(0.0, |pixel| pixel[0])
    }

    /// Returns the pixel near `column` at the 20th percentile of intensity.
    pub fn find_background(&self, column: f32) -> Background {
        let center = (column as u32).min(self.pixels.width() - 1);
        let columns = center.saturating_sub(BACKGROUND_RADIUS)
            ..(center + BACKGROUND_RADIUS).min(self.pixels.width());
        let mut points: Vec<_> = columns
            .flat_map(|x| (0..INPUT_HEIGHT).map(move |y| (x, y)))
            .collect();
        let get_intensity = |point: &(u32, u32)| self.intensities[*point][0];
        let rank = points.len() / 5;
        let (_, point, _) = points
            .select_nth_unstable_by(rank, |a, b| get_intensity(a).total_cmp(&get_intensity(b)));
        Background {
            color: self.pixels[*point],
            intensity: get_intensity(point),
        }
    }
}

/// Most of a line's box is background, so the strokes pull the text rows away from the median.
fn has_dark_text(luma: &Image<Luma<f32>>) -> bool {
    let mut values = luma.to_vec();
    let middle_index = values.len() / 2;
    let (_, median, _) = values.select_nth_unstable_by(middle_index, f32::total_cmp);
    let text_deviation: f32 = luma
        .enumerate_pixels()
        .filter(|(_, y, _)| TEXT_ROWS.contains(y))
        .map(|(_, _, pixel)| pixel[0] - *median)
        .sum();
    text_deviation < 0.0
}
