//! Turns a photo into text lines and barcodes.

mod barcodes;
mod consensus;
mod ctc;
mod detector;
mod inference;
mod orientation;
mod pixels;
mod recognizer;
mod regions;
mod result;
mod shapes;
mod verification;

use std::path::Path;
use std::sync::Arc;

use image::RgbImage;
use imageproc::geometric_transformations::Interpolation;
use rayon::prelude::*;

use self::barcodes::decode_barcodes;
pub use self::consensus::merge_readings;
use self::detector::Detector;
use self::inference::ThreadPool;
use self::orientation::{find_text_angle, score_legibility};
pub use self::pixels::DecodedPhoto;
use self::pixels::crop_region;
use self::recognizer::Recognizer;
use self::regions::{DETECTION_LONG_SIDE, DetectionRegion, find_small_plate, find_text_region};
pub use self::result::*;
use self::verification::verify_line;
use crate::error::{AnalysisError, LoadError};
use crate::geometry::RotatedBox;

const ORIENTATION_LONG_SIDE: f32 = 640.0;
/// A box whose height exceeds its width by this factor holds vertical text.
const VERTICAL_ASPECT_RATIO: f32 = 2.2;
const MIN_LINE_PROBABILITY: f32 = 0.5;
/// Bounds the time for a photo of a page of text.
const MAX_LINE_COUNT: usize = 300;

pub struct RecognitionEngine {
    detector: Detector,
    recognizer: Recognizer,
    thread_pool: Arc<ThreadPool>,
}

impl RecognitionEngine {
    pub fn load(model_directory: &Path, thread_count: usize) -> Result<Self, LoadError> {
        let thread_pool = Arc::new(ThreadPool::with_num_threads(thread_count));
        Ok(Self {
            detector: Detector::load(model_directory, thread_pool.clone())?,
            recognizer: Recognizer::load(model_directory, thread_pool.clone())?,
            thread_pool,
        })
    }

    pub fn recognize_photo(&self, photo: &DecodedPhoto) -> Result<RecognizedPhoto, AnalysisError> {
        self.thread_pool.run(|| {
            let image = &photo.image;
            let region = self.locate_text(image)?;
            let crop = crop_region(image, region.bounds, Interpolation::Bilinear);
            let (lines, barcodes) = rayon::join(
                || self.read_lines(image, &self.detect_lines(image, &crop, region)?),
                || decode_barcodes(&crop, region.bounds),
            );
            Ok(RecognizedPhoto {
                slot: photo.slot,
                width: image.width(),
                height: image.height(),
                lines: lines?,
                barcodes,
            })
        })
    }

    /// Replaces each of `lines` at `line_indexes` by the consensus of several readings. `lines`
    /// holds all lines of `photo`.
    pub fn verify_lines(
        &self,
        photo: &DecodedPhoto,
        lines: &mut [RecognizedLine],
        line_indexes: &[usize],
    ) -> Result<(), AnalysisError> {
        let verified_lines: Vec<_> = self.thread_pool.run(|| {
            line_indexes
                .par_iter()
                .map(|index| verify_line(&self.recognizer, &photo.image, &lines[*index], lines))
                .collect::<Result<_, _>>()
        })?;
        for (index, line) in line_indexes.iter().zip(verified_lines) {
            lines[*index] = line;
        }
        Ok(())
    }

    /// Finds the extent and the reading direction of the text, at low resolution.
    fn locate_text(&self, image: &RgbImage) -> Result<DetectionRegion, AnalysisError> {
        let mut boxes = self.detector.detect_boxes(image, ORIENTATION_LONG_SIDE)?;
        if boxes.is_empty() {
            boxes = self.detector.detect_boxes(image, DETECTION_LONG_SIDE)?;
        }
        let angle = find_text_angle(&self.recognizer, image, &boxes)?;
        let photo = RotatedBox::from_image_size(image.width(), image.height());
        Ok(find_text_region(&boxes, photo, angle))
    }

    /// Returns the boxes of the text lines from top to bottom. `crop` shows `region` of `image`.
    fn detect_lines(
        &self,
        image: &RgbImage,
        crop: &RgbImage,
        region: DetectionRegion,
    ) -> Result<Vec<RotatedBox>, AnalysisError> {
        let mut boxes = self.detect_in_region(crop, region)?;
        if let Some(plate) = find_small_plate(&boxes, region) {
            let plate_crop = crop_region(image, plate.bounds, Interpolation::Bilinear);
            boxes.retain(|bounds| !plate.bounds.contains_point(bounds.center));
            boxes.extend(self.detect_in_region(&plate_crop, plate)?);
        }

        boxes.sort_by(|a, b| b.height.total_cmp(&a.height));
        boxes.truncate(MAX_LINE_COUNT);
        let get_row = |bounds: &RotatedBox| region.bounds.to_offset(bounds.center)[1];
        boxes.sort_by(|a, b| get_row(a).total_cmp(&get_row(b)));
        Ok(boxes)
    }

    fn detect_in_region(
        &self,
        crop: &RgbImage,
        region: DetectionRegion,
    ) -> Result<Vec<RotatedBox>, AnalysisError> {
        let boxes = self.detector.detect_boxes(crop, region.input_long_side())?;
        Ok(boxes
            .into_iter()
            .map(|inner| region.bounds.to_image_box(inner))
            .collect())
    }

    fn read_lines(
        &self,
        image: &RgbImage,
        boxes: &[RotatedBox],
    ) -> Result<Vec<RecognizedLine>, AnalysisError> {
        // Lines differ widely in length, so each is a task of its own.
        let readings = boxes
            .par_iter()
            .with_max_len(1)
            .map(|bounds| self.read_box(image, *bounds));
        let mut lines: Vec<_> = readings.collect::<Result<_, _>>()?;
        lines.retain(|line| line.mean_probability() >= MIN_LINE_PROBABILITY);
        Ok(lines)
    }

    fn read_box(
        &self,
        image: &RgbImage,
        bounds: RotatedBox,
    ) -> Result<RecognizedLine, AnalysisError> {
        if bounds.height < VERTICAL_ASPECT_RATIO * bounds.width {
            return self.recognizer.read_line(image, bounds);
        }
        let downward = self.recognizer.read_line(image, bounds.rotate_axes(1))?;
        let upward = self.recognizer.read_line(image, bounds.rotate_axes(-1))?;
        Ok(if score_legibility(&downward) > score_legibility(&upward) {
            downward
        } else {
            upward
        })
    }
}
