//! Finds a plate that is too small in the frame for the detector to separate its lines.

use crate::geometry::RotatedBox;

/// The line height, in pixels of the detector's input, at which detection is reliable.
const TARGET_LINE_HEIGHT: f32 = 36.0;
/// A second pass must enlarge the plate by this factor to be worth its time.
const MIN_ZOOM: f32 = 1.5;
/// Boxes within this many line heights of each other belong to one plate.
const CLUSTER_DISTANCE: f32 = 4.0;

pub struct SmallPlate {
    pub region: RotatedBox,
    /// The detector's input size for `region`.
    pub long_side: f32,
}

/// Returns the region that needs a second pass, given the `boxes` that the first pass found in
/// `frame` at `long_side` pixels.
pub fn find_small_plate(
    boxes: &[RotatedBox],
    frame: RotatedBox,
    long_side: f32,
) -> Option<SmallPlate> {
    let mut cluster = group_boxes(boxes).into_iter().max_by_key(Vec::len)?;
    cluster.sort_by(|a, b| a.height.total_cmp(&b.height));
    let line_height = cluster[cluster.len() / 2].height;
    let margin = CLUSTER_DISTANCE * line_height;
    let corners = cluster.iter().flat_map(|bounds| bounds.corners());
    let region = RotatedBox::from_points(corners, frame.angle).add_margin(margin, margin);

    let region_side = region.width.max(region.height);
    let first_scale = long_side / frame.width.max(frame.height);
    let second_scale = (TARGET_LINE_HEIGHT / line_height).min(long_side / region_side);
    (second_scale >= MIN_ZOOM * first_scale).then_some(SmallPlate {
        region,
        long_side: region_side * second_scale,
    })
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
