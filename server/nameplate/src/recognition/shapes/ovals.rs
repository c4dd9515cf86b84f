//! Measures a zero or an O by fitting an ellipse to the middle of its stroke, which blur and font
//! weight do not move.

use std::f32::consts::TAU;
use std::sync::LazyLock;

use super::line_image::LineImage;
use crate::geometry::Point;
use crate::recognition::recognizer::INPUT_HEIGHT;

const OUTLINE_POINT_COUNT: usize = 24;
/// Below 1, because a printed oval is squarer than an ellipse.
const OUTLINE_EXPONENT: f32 = 0.85;
/// Keeps the fit from collapsing onto one stroke.
const INTERIOR_PENALTY: f32 = 0.3;
const MIN_MARK_INTENSITY: f32 = 0.25;
const MAX_EMPTY_INTENSITY: f32 = 0.08;
const MIN_OUTLINE_INTENSITY: f32 = 0.6;

// In pixels of the line image.
const INITIAL_HALF_WIDTHS: [f32; 3] = [5.0, 8.0, 11.0];
const INITIAL_HALF_HEIGHT: f32 = 12.5;
const SEARCH_STEPS: [f32; 4] = [2.0, 1.0, 0.5, 0.25];
const MIN_HALF_WIDTH: f32 = 3.0;
const MIN_HALF_HEIGHT: f32 = 9.0;
const MAX_CENTER_OFFSET: f32 = 8.0;
const MAX_SLANT: f32 = 5.0;

static UNIT_OUTLINE: LazyLock<[Point; OUTLINE_POINT_COUNT]> = LazyLock::new(|| {
    std::array::from_fn(|index| {
        let (sin, cos) = (TAU * index as f32 / OUTLINE_POINT_COUNT as f32).sin_cos();
        [cos, sin].map(|value| value.abs().powf(OUTLINE_EXPONENT).copysign(value))
    })
});

pub struct Oval {
    /// Between the middles of the left and the right stroke, in pixels.
    pub width: f32,
    /// From 0 for the intensity of the interior to 1 for that of the outline.
    center_intensity: f32,
    /// At the faintest point, from 0 for the background to 1 for the outline's mean.
    lowest_outline_intensity: f32,
}

impl Oval {
    pub fn has_center_mark(&self) -> bool {
        self.center_intensity >= MIN_MARK_INTENSITY
    }

    pub fn has_empty_center(&self) -> bool {
        self.center_intensity <= MAX_EMPTY_INTENSITY
    }

    /// False when part of the ellipse misses the stroke, which makes `width` unreliable.
    pub fn is_complete(&self) -> bool {
        self.lowest_outline_intensity >= MIN_OUTLINE_INTENSITY
    }
}

#[derive(Clone, Copy)]
struct Ellipse {
    x: f32,
    y: f32,
    half_width: f32,
    half_height: f32,
    /// The horizontal offset of the bottom from the center.
    slant: f32,
}

impl Ellipse {
    fn sample_point(self, image: &LineImage, [x, y]: Point) -> f32 {
        image.sample_intensity(
            self.x + x * self.half_width + y * self.slant,
            self.y + y * self.half_height,
        )
    }

    fn sample_outline(self, image: &LineImage) -> [f32; OUTLINE_POINT_COUNT] {
        UNIT_OUTLINE.map(|point| self.sample_point(image, point))
    }

    fn measure_outline(self, image: &LineImage) -> f32 {
        self.sample_outline(image).iter().sum::<f32>() / OUTLINE_POINT_COUNT as f32
    }

    /// Samples above and below the center, which can hold a dot.
    fn measure_interior(self, image: &LineImage) -> f32 {
        let [upper, lower] = [-0.5, 0.5].map(|y| self.sample_point(image, [0.0, y]));
        upper.midpoint(lower)
    }

    fn score_fit(self, image: &LineImage) -> f32 {
        self.measure_outline(image) - INTERIOR_PENALTY * self.measure_interior(image)
    }

    /// Returns one ellipse for each parameter, with `step` added to that parameter.
    fn vary_parameters(self, step: f32) -> [Self; 5] {
        let mut ellipses = [self; 5];
        ellipses[0].x += step;
        ellipses[1].y += step;
        ellipses[2].half_width += step;
        ellipses[3].half_height += step;
        ellipses[4].slant += step;
        ellipses
    }

    fn is_plausible(self, column: f32) -> bool {
        self.half_width >= MIN_HALF_WIDTH
            && self.half_height >= MIN_HALF_HEIGHT
            && (self.x - column).abs() <= MAX_CENTER_OFFSET
            && self.slant.abs() <= MAX_SLANT
    }
}

/// Measures the oval whose center is near `column`.
pub fn fit_oval(image: &LineImage, column: f32) -> Oval {
    let [first_fit, other_fits @ ..] = INITIAL_HALF_WIDTHS.map(|half_width| {
        let initial_ellipse = Ellipse {
            x: column,
            y: INPUT_HEIGHT as f32 / 2.0,
            half_width,
            half_height: INITIAL_HALF_HEIGHT,
            slant: 0.0,
        };
        refine_ellipse(image, initial_ellipse)
    });
    let (ellipse, _) = other_fits.into_iter().fold(first_fit, select_better_fit);

    let outline = ellipse.measure_outline(image);
    let normalize = |value: f32, base: f32| (value - base) / (outline - base).max(f32::EPSILON);
    let lowest_outline = ellipse
        .sample_outline(image)
        .into_iter()
        .fold(1.0, f32::min);
    Oval {
        width: 2.0 * ellipse.half_width,
        center_intensity: normalize(
            ellipse.sample_point(image, [0.0, 0.0]),
            ellipse.measure_interior(image),
        ),
        lowest_outline_intensity: normalize(
            lowest_outline,
            image.find_background(column).intensity,
        ),
    }
}

/// Hill climbing. Returns the local optimum and its score.
fn refine_ellipse(image: &LineImage, initial_ellipse: Ellipse) -> (Ellipse, f32) {
    let mut best_fit = (initial_ellipse, initial_ellipse.score_fit(image));
    for step in SEARCH_STEPS {
        let mut previous_score = f32::MIN;
        while best_fit.1 > previous_score {
            let (ellipse, score) = best_fit;
            previous_score = score;
            best_fit = [-step, step]
                .into_iter()
                .flat_map(|step| ellipse.vary_parameters(step))
                .filter(|neighbor| neighbor.is_plausible(initial_ellipse.x))
                .map(|neighbor| (neighbor, neighbor.score_fit(image)))
                .fold(best_fit, select_better_fit);
        }
    }
    best_fit
}

fn select_better_fit(first: (Ellipse, f32), second: (Ellipse, f32)) -> (Ellipse, f32) {
    if second.1 > first.1 { second } else { first }
}
