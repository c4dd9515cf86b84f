//! Turns a photo into text lines and barcodes.

mod barcodes;
mod ctc;
mod detector;
mod inference;
mod orientation;
mod pixels;
mod recogniser;
mod result;
mod small_plate;

use std::path::Path;
use std::sync::Arc;

use image::RgbImage;
use imageproc::geometric_transformations::Interpolation;
use rayon::prelude::*;

use self::barcodes::decode_barcodes;
use self::detector::Detector;
use self::inference::ThreadPool;
use self::orientation::{find_text_angle, score_legibility};
use self::pixels::{crop_region, decode_photo};
use self::recogniser::Recogniser;
pub use self::result::*;
use self::small_plate::find_small_plate;
use crate::error::{AnalysisError, LoadError};
use crate::geometry::RotatedBox;
use crate::types::Photo;

const ORIENTATION_LONG_SIDE: f32 = 640.0;
const DETECTION_LONG_SIDE: f32 = 1280.0;
/// A box whose height exceeds its width by this factor holds vertical text.
const VERTICAL_ASPECT_RATIO: f32 = 1.5;
const MIN_LINE_PROBABILITY: f32 = 0.5;
/// Bounds the time for a photo of a page of text.
const MAX_LINE_COUNT: usize = 300;

pub struct RecognitionEngine {
    detector: Detector,
    recogniser: Recogniser,
    thread_pool: Arc<ThreadPool>,
}

impl RecognitionEngine {
    pub fn load(model_directory: &Path, thread_count: usize) -> Result<Self, LoadError> {
        let thread_pool = Arc::new(ThreadPool::with_num_threads(thread_count));
        Ok(Self {
            detector: Detector::load(model_directory, thread_pool.clone())?,
            recogniser: Recogniser::load(model_directory, thread_pool.clone())?,
            thread_pool,
        })
    }

    pub fn recognise_photo(&self, photo: &Photo) -> Result<RecognisedPhoto, AnalysisError> {
        self.thread_pool.run(|| {
            let image = decode_photo(&photo.bytes)?;
            let frame = self.find_text_frame(&image)?;
            let frame_image = if frame.angle == 0.0 {
                image.clone()
            } else {
                crop_region(&image, frame, Interpolation::Bilinear)
            };
            let (boxes, barcodes) = rayon::join(
                || self.detect_lines(&image, &frame_image, frame),
                || decode_barcodes(&frame_image, frame),
            );
            let lines = self.read_lines(&image, &boxes?)?;
            Ok(RecognisedPhoto {
                slot: photo.slot,
                width: image.width(),
                height: image.height(),
                lines,
                barcodes,
            })
        })
    }

    /// Returns the box that contains the whole image and whose x axis is the reading direction.
    fn find_text_frame(&self, image: &RgbImage) -> Result<RotatedBox, AnalysisError> {
        let mut boxes = self.detector.detect_boxes(image, ORIENTATION_LONG_SIDE)?;
        if boxes.is_empty() {
            boxes = self.detector.detect_boxes(image, DETECTION_LONG_SIDE)?;
        }
        let angle = find_text_angle(&self.recogniser, image, &boxes)?;
        let corners = RotatedBox::from_image_size(image.width(), image.height()).corners();
        Ok(RotatedBox::from_points(corners, angle))
    }

    /// Returns the boxes of the text lines from top to bottom, in the coordinates of `image`.
    fn detect_lines(
        &self,
        image: &RgbImage,
        frame_image: &RgbImage,
        frame: RotatedBox,
    ) -> Result<Vec<RotatedBox>, AnalysisError> {
        let frame_boxes = self
            .detector
            .detect_boxes(frame_image, DETECTION_LONG_SIDE)?;
        let mut boxes: Vec<_> = frame_boxes
            .into_iter()
            .map(|inner| frame.to_image_box(inner))
            .collect();

        if let Some(plate) = find_small_plate(&boxes, frame, DETECTION_LONG_SIDE) {
            let plate_image = crop_region(image, plate.region, Interpolation::Bilinear);
            let plate_boxes = self.detector.detect_boxes(&plate_image, plate.long_side)?;
            boxes.retain(|bounds| !plate.region.contains_point(bounds.center));
            boxes.extend(
                plate_boxes
                    .into_iter()
                    .map(|inner| plate.region.to_image_box(inner)),
            );
        }

        boxes.sort_by(|a, b| b.height.total_cmp(&a.height));
        boxes.truncate(MAX_LINE_COUNT);
        boxes.sort_by(|a, b| frame.to_offset(a.center)[1].total_cmp(&frame.to_offset(b.center)[1]));
        Ok(boxes)
    }

    fn read_lines(
        &self,
        image: &RgbImage,
        boxes: &[RotatedBox],
    ) -> Result<Vec<RecognisedLine>, AnalysisError> {
        let readings = boxes.par_iter().map(|bounds| self.read_box(image, *bounds));
        let mut lines: Vec<_> = readings.collect::<Result<_, _>>()?;
        lines.retain(|line| line.mean_probability() >= MIN_LINE_PROBABILITY);
        Ok(lines)
    }

    fn read_box(
        &self,
        image: &RgbImage,
        bounds: RotatedBox,
    ) -> Result<RecognisedLine, AnalysisError> {
        if bounds.height < VERTICAL_ASPECT_RATIO * bounds.width {
            return self.recogniser.read_line(image, bounds);
        }
        let downward = self.recogniser.read_line(image, bounds.rotate_axes(1))?;
        let upward = self.recogniser.read_line(image, bounds.rotate_axes(-1))?;
        Ok(if score_legibility(&downward) > score_legibility(&upward) {
            downward
        } else {
            upward
        })
    }
}
