//! Finds the boxes of text lines with the PP-OCR detection model.

use std::f32::consts::FRAC_PI_2;
use std::path::Path;
use std::sync::Arc;

use image::RgbImage;
use imageproc::geometry::convex_hull;
use imageproc::point::Point as HullPoint;
use platemark_imaging::resize_image;
use rten_imageproc::{Point, PointF, RetrievalMode, find_contours, min_area_rect};
use rten_tensor::NdTensorView;
use rten_tensor::prelude::*;

use super::inference::{OnnxModel, ThreadPool};
use super::pixels::{INPUT_FILTER, build_tensor, to_pixel_count};
use crate::error::{AnalysisError, LoadError};
use crate::geometry::RotatedBox;

const MODEL_FILE_NAME: &str = "ch_PP-OCRv4_det_infer.onnx";
const IMAGENET_MEAN: [f32; 3] = [0.485, 0.456, 0.406];
const IMAGENET_DEVIATION: [f32; 3] = [0.229, 0.224, 0.225];
const SIDE_MULTIPLE: u32 = 32;
const PIXEL_THRESHOLD: f32 = 0.3;
const BOX_THRESHOLD: f32 = 0.5;
const MIN_BOX_SIDE: f32 = 3.0;
const UNCLIP_RATIO: f32 = 1.6;

pub struct Detector {
    model: OnnxModel,
}

impl Detector {
    pub fn load(model_directory: &Path, thread_pool: Arc<ThreadPool>) -> Result<Self, LoadError> {
        let path = model_directory.join(MODEL_FILE_NAME);
        let detector = Self {
            model: OnnxModel::load(&path, thread_pool)?,
        };
        detector
            .detect_boxes(
                &RgbImage::new(SIDE_MULTIPLE, SIDE_MULTIPLE),
                SIDE_MULTIPLE as f32,
            )
            .map_err(|error| LoadError::Incompatible {
                path,
                source: error.into(),
            })?;
        Ok(detector)
    }

    /// Detects text in `image` scaled to `long_side` pixels. The boxes are in the coordinates of
    /// `image`, at angles within 45° of its x axis.
    pub fn detect_boxes(
        &self,
        image: &RgbImage,
        long_side: f32,
    ) -> Result<Vec<RotatedBox>, AnalysisError> {
        let scale = long_side / image.width().max(image.height()) as f32;
        let [width, height] = [image.width(), image.height()]
            .map(|side| to_pixel_count(side as f32 * scale / SIDE_MULTIPLE as f32) * SIDE_MULTIPLE);
        let input = build_tensor(
            &resize_image(image, width, height, INPUT_FILTER)?,
            IMAGENET_MEAN,
            IMAGENET_DEVIATION,
        );
        let output = self.model.run::<4>(input)?;
        let probabilities = output.slice((0, 0));

        let mask = probabilities.map(|probability| *probability > PIXEL_THRESHOLD);
        let scale_x = image.width() as f32 / width as f32;
        let scale_y = image.height() as f32 / height as f32;
        Ok(find_contours(mask.view(), RetrievalMode::External)
            .iter()
            .filter_map(fit_box)
            .filter(|bounds| bounds.width.min(bounds.height) >= MIN_BOX_SIDE)
            .filter(|bounds| compute_mean_probability(probabilities, *bounds) >= BOX_THRESHOLD)
            .map(|bounds| scale_box(unclip_box(bounds), scale_x, scale_y))
            .collect())
    }
}

fn fit_box(contour: &[Point]) -> Option<RotatedBox> {
    // The floating-point hull inside min_area_rect can drop points of a dense contour.
    let points: Vec<_> = contour
        .iter()
        .map(|point| HullPoint::new(point.x, point.y))
        .collect();
    let hull: Vec<_> = convex_hull(points)
        .iter()
        .map(|point| PointF::from_yx(point.y as f32 + 0.5, point.x as f32 + 0.5))
        .collect();
    let rectangle = min_area_rect(&hull)?;
    let bounds = RotatedBox {
        center: [rectangle.center().x, rectangle.center().y],
        width: rectangle.width(),
        height: rectangle.height(),
        angle: rectangle.up_axis().x.atan2(-rectangle.up_axis().y),
    };
    Some(bounds.rotate_axes(-(bounds.angle / FRAC_PI_2).round() as i32))
}

fn compute_mean_probability(probabilities: NdTensorView<f32, 2>, bounds: RotatedBox) -> f32 {
    let [[left, top], _, [right, bottom], _] =
        RotatedBox::from_points(bounds.corners(), 0.0).corners();
    let (mut sum, mut pixel_count) = (0.0, 0);
    for y in top as usize..=bottom as usize {
        for x in left as usize..=right as usize {
            if let Some(probability) = probabilities.get([y, x])
                && bounds.contains_point([x as f32 + 0.5, y as f32 + 0.5])
            {
                sum += probability;
                pixel_count += 1;
            }
        }
    }
    sum / pixel_count.max(1) as f32
}

/// The model marks a shrunken core of each line, which this expands to the whole line.
fn unclip_box(bounds: RotatedBox) -> RotatedBox {
    let perimeter = 2.0 * (bounds.width + bounds.height);
    let margin = bounds.width * bounds.height * UNCLIP_RATIO / perimeter;
    bounds.add_margin(margin, margin)
}

fn scale_box(bounds: RotatedBox, scale_x: f32, scale_y: f32) -> RotatedBox {
    let (sin, cos) = bounds.angle.sin_cos();
    let corners = bounds.corners().map(|[x, y]| [x * scale_x, y * scale_y]);
    RotatedBox::from_points(corners, (sin * scale_y).atan2(cos * scale_x))
}
