//! Chooses the parts of a photo on which the detector runs, and their scale.

use crate::geometry::RotatedBox;

/// The largest input of the detector, in pixels.
pub const DETECTION_LONG_SIDE: f32 = 1280.0;
/// With fewer boxes at low resolution, the plate itself may still be undetected.
const MIN_BOX_COUNT_FOR_CROP: usize = 5;
/// The margin around the text found at low resolution, as a fraction of the photo's long side.
const TEXT_MARGIN_RATIO: f32 = 0.1;
/// The line height, in pixels of the detector's input, at which detection is reliable.
const TARGET_LINE_HEIGHT: f32 = 30.0;
/// The smallest input for a plate. The first pass overstates the height of very small lines.
const MIN_PLATE_SIDE: f32 = 640.0;
/// A second pass must enlarge the plate by this factor to be worth its time.
const MIN_ZOOM: f32 = 1.5;
/// Boxes within this many line heights of each other belong to one plate.
const CLUSTER_DISTANCE: f32 = 4.0;

#[derive(Clone, Copy)]
pub struct DetectionRegion {
    pub bounds: RotatedBox,
    /// Pixels of the detector's input for each pixel of the photo.
    scale: f32,
}

impl DetectionRegion {
    fn new(bounds: RotatedBox, requested_scale: f32) -> Self {
        Self {
            bounds,
            scale: requested_scale.min(DETECTION_LONG_SIDE / bounds.long_side()),
        }
    }

    pub fn input_long_side(self) -> f32 {
        self.bounds.long_side() * self.scale
    }
}

/// Returns the part of `photo` around `coarse_boxes`, with `text_angle` as its x axis.
pub fn find_text_region(
    coarse_boxes: &[RotatedBox],
    photo: RotatedBox,
    text_angle: f32,
) -> DetectionRegion {
    let margin = TEXT_MARGIN_RATIO * photo.long_side();
    let corners: Vec<_> = if coarse_boxes.len() < MIN_BOX_COUNT_FOR_CROP {
        photo.corners().to_vec()
    } else {
        coarse_boxes
            .iter()
            .flat_map(|bounds| bounds.add_margin(margin, margin).corners())
            .collect()
    };
    // Whole pixels keep an unrotated crop free of interpolation blur.
    let clamp_point = |[x, y]: [f32; 2]| {
        [
            x.clamp(0.0, photo.width).round(),
            y.clamp(0.0, photo.height).round(),
        ]
    };
    let bounds = RotatedBox::from_points(corners.into_iter().map(clamp_point), text_angle);
    DetectionRegion::new(bounds, DETECTION_LONG_SIDE / photo.long_side())
}

/// Returns the region of a plate that is too small for the detector to separate its lines, given
/// the `boxes` that the first pass found in `first_region`.
pub fn find_small_plate(
    boxes: &[RotatedBox],
    first_region: DetectionRegion,
) -> Option<DetectionRegion> {
    let mut cluster = group_boxes(boxes).into_iter().max_by_key(Vec::len)?;
    cluster.sort_by(|a, b| a.height.total_cmp(&b.height));
    let line_height = cluster[cluster.len() / 2].height;
    let margin = CLUSTER_DISTANCE * line_height;
    let corners = cluster.iter().flat_map(|bounds| bounds.corners());
    let bounds =
        RotatedBox::from_points(corners, first_region.bounds.angle).add_margin(margin, margin);
    let scale = (TARGET_LINE_HEIGHT / line_height).max(MIN_PLATE_SIDE / bounds.long_side());
    let region = DetectionRegion::new(bounds, scale);
    (region.scale >= MIN_ZOOM * first_region.scale).then_some(region)
}

fn group_boxes(boxes: &[RotatedBox]) -> Vec<Vec<RotatedBox>> {
    let mut clusters: Vec<Vec<RotatedBox>> = Vec::new();
    for &bounds in boxes {
        let is_adjacent = |other: &RotatedBox| is_near(bounds, *other) || is_near(*other, bounds);
        let adjacent_clusters = clusters.extract_if(.., |cluster| cluster.iter().any(is_adjacent));
        let merged_cluster = adjacent_clusters.flatten().chain([bounds]).collect();
        clusters.push(merged_cluster);
    }
    clusters
}

fn is_near(bounds: RotatedBox, other: RotatedBox) -> bool {
    let margin = CLUSTER_DISTANCE * bounds.height.min(other.height);
    let surroundings = bounds.add_margin(margin, margin);
    other
        .corners()
        .into_iter()
        .any(|corner| surroundings.contains_point(corner))
}
