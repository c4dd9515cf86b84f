//! Reads the characters of one text line with the PP-OCR recognition model.

use std::fs;
use std::path::Path;
use std::sync::Arc;

use image::{Rgb, RgbImage, imageops};
use imageproc::geometric_transformations::Interpolation;
use platemark_imaging::resize_image;
use rten_tensor::NdTensor;
use rten_tensor::prelude::*;

use super::ctc::Alphabet;
use super::inference::{OnnxModel, ThreadPool};
use super::pixels::{INPUT_FILTER, build_tensor, crop_region, to_pixel_count};
use super::result::RecognizedLine;
use crate::error::{AnalysisError, LoadError};
use crate::geometry::RotatedBox;

const MODEL_FILE_NAME: &str = "ch_PP-OCRv4_rec_infer.onnx";
const KEY_FILE_NAME: &str = "ppocr_keys_v1.txt";
pub const INPUT_HEIGHT: u32 = 48;
const MIN_INPUT_WIDTH: u32 = 16;
const MAX_INPUT_WIDTH: u32 = 2400;
const PADDING_WIDTH: u32 = 8;
const PADDING_COLOR: Rgb<u8> = Rgb([128; 3]);
const PIXELS_PER_STEP: f32 = 8.0;

pub struct Recognizer {
    model: OnnxModel,
    alphabet: Alphabet,
}

impl Recognizer {
    pub fn load(model_directory: &Path, thread_pool: Arc<ThreadPool>) -> Result<Self, LoadError> {
        let model_path = model_directory.join(MODEL_FILE_NAME);
        let model = OnnxModel::load(&model_path, thread_pool)?;
        let key_path = model_directory.join(KEY_FILE_NAME);
        let key_file = fs::read_to_string(&key_path).map_err(|source| LoadError::KeyFile {
            path: key_path.clone(),
            source,
        })?;
        let recognizer = Self {
            model,
            alphabet: Alphabet::parse(&key_file),
        };

        let [_, _, model_class_count] = recognizer
            .compute_probabilities(&RgbImage::new(MIN_INPUT_WIDTH, INPUT_HEIGHT))
            .map_err(|error| LoadError::Incompatible {
                path: model_path,
                source: error.into(),
            })?
            .shape();
        let key_class_count = recognizer.alphabet.class_count;
        if model_class_count != key_class_count {
            return Err(LoadError::ClassCount {
                path: key_path,
                key_class_count,
                model_class_count,
            });
        }
        Ok(recognizer)
    }

    pub fn read_line(
        &self,
        photo: &RgbImage,
        bounds: RotatedBox,
    ) -> Result<RecognizedLine, AnalysisError> {
        self.read_stretched_line(photo, bounds, 1.0)
    }

    /// Reads the line in `bounds` at `width_scale` times its natural width.
    pub fn read_stretched_line(
        &self,
        photo: &RgbImage,
        bounds: RotatedBox,
        width_scale: f32,
    ) -> Result<RecognizedLine, AnalysisError> {
        let line_image = crop_line(photo, bounds, width_scale)?;
        let probabilities = self.compute_probabilities(&line_image)?;
        let step_width = PIXELS_PER_STEP / line_image.width() as f32;
        let characters = self
            .alphabet
            .decode_steps(&probabilities.into_data(), step_width);
        Ok(RecognizedLine {
            characters,
            bounds,
            is_verified: false,
        })
    }

    /// Returns the probability that `glyph_image` shows one of `letters`, divided by the
    /// probability that it shows `digit`.
    pub fn measure_odds(
        &self,
        glyph_image: &RgbImage,
        letters: &[char],
        digit: char,
    ) -> Result<f32, AnalysisError> {
        let probabilities = self.compute_probabilities(glyph_image)?.into_data();
        let find_peak = |value: &char| self.alphabet.find_peak_probability(&probabilities, *value);
        Ok(letters.iter().map(find_peak).sum::<f32>() / find_peak(&digit).max(f32::MIN_POSITIVE))
    }

    fn compute_probabilities(
        &self,
        line_image: &RgbImage,
    ) -> Result<NdTensor<f32, 3>, AnalysisError> {
        let mut padded = RgbImage::from_pixel(
            line_image.width() + PADDING_WIDTH,
            INPUT_HEIGHT,
            PADDING_COLOR,
        );
        imageops::replace(&mut padded, line_image, 0, 0);
        self.model.run(build_tensor(&padded, [0.5; 3], [0.5; 3]))
    }
}

/// Copies the line in `bounds` at `INPUT_HEIGHT`, and at `width_scale` times its natural width.
pub fn crop_line(
    photo: &RgbImage,
    bounds: RotatedBox,
    width_scale: f32,
) -> Result<RgbImage, AnalysisError> {
    let natural_width = INPUT_HEIGHT as f32 * bounds.width / bounds.height;
    let width = to_pixel_count(natural_width * width_scale).clamp(MIN_INPUT_WIDTH, MAX_INPUT_WIDTH);
    let crop = crop_region(photo, bounds, Interpolation::Bicubic);
    Ok(resize_image(&crop, width, INPUT_HEIGHT, INPUT_FILTER)?)
}
