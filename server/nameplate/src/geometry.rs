//! Rotated rectangles in image coordinates, where y grows downwards.

use std::f32::consts::FRAC_PI_2;

use serde::{Deserialize, Serialize};

pub type Point = [f32; 2];

#[derive(Clone, Copy, Debug, Deserialize, PartialEq, Serialize)]
pub struct RotatedBox {
    pub center: Point,
    pub width: f32,
    pub height: f32,
    /// The direction of the box's own x axis, in radians clockwise from the image's x axis.
    pub angle: f32,
}

impl RotatedBox {
    pub(crate) fn from_image_size(width: u32, height: u32) -> Self {
        let (width, height) = (width as f32, height as f32);
        Self {
            center: [width / 2.0, height / 2.0],
            width,
            height,
            angle: 0.0,
        }
    }

    /// Returns the smallest box at `angle` that contains `points`, which must not be empty.
    pub(crate) fn from_points(points: impl IntoIterator<Item = Point>, angle: f32) -> Self {
        let (mut left, mut top) = (f32::MAX, f32::MAX);
        let (mut right, mut bottom) = (f32::MIN, f32::MIN);
        for point in points {
            let [x, y] = rotate_point(point, -angle);
            (left, top) = (left.min(x), top.min(y));
            (right, bottom) = (right.max(x), bottom.max(y));
        }
        let center = rotate_point([left.midpoint(right), top.midpoint(bottom)], angle);
        Self {
            center,
            width: right - left,
            height: bottom - top,
            angle,
        }
    }

    /// Converts an image point to an offset from the center, along the box's own axes.
    pub(crate) fn to_offset(self, [x, y]: Point) -> Point {
        rotate_point([x - self.center[0], y - self.center[1]], -self.angle)
    }

    /// The inverse of `to_offset`.
    pub(crate) fn to_image_point(self, offset: Point) -> Point {
        let [x, y] = rotate_point(offset, self.angle);
        [self.center[0] + x, self.center[1] + y]
    }

    /// Converts `inner`, whose coordinates refer to a crop of this box, to image coordinates.
    pub(crate) fn to_image_box(self, inner: Self) -> Self {
        let offset = [
            inner.center[0] - self.width / 2.0,
            inner.center[1] - self.height / 2.0,
        ];
        Self {
            center: self.to_image_point(offset),
            angle: self.angle + inner.angle,
            ..inner
        }
    }

    /// Returns the corners clockwise from the box's own top left.
    pub(crate) fn corners(self) -> [Point; 4] {
        let (x, y) = (self.width / 2.0, self.height / 2.0);
        [[-x, -y], [x, -y], [x, y], [-x, y]].map(|offset| self.to_image_point(offset))
    }

    pub(crate) fn long_side(self) -> f32 {
        self.width.max(self.height)
    }

    pub(crate) fn contains_point(self, point: Point) -> bool {
        let [x, y] = self.to_offset(point);
        x.abs() <= self.width / 2.0 && y.abs() <= self.height / 2.0
    }

    pub(crate) fn add_margin(self, horizontal: f32, vertical: f32) -> Self {
        Self {
            width: self.width + 2.0 * horizontal,
            height: self.height + 2.0 * vertical,
            ..self
        }
    }

    /// Returns the same area with its axes rotated clockwise by `turn_count` quarter turns.
    pub(crate) fn rotate_axes(self, turn_count: i32) -> Self {
        let angle = self.angle + turn_count as f32 * FRAC_PI_2;
        if turn_count % 2 == 0 {
            Self { angle, ..self }
        } else {
            Self {
                angle,
                width: self.height,
                height: self.width,
                ..self
            }
        }
    }

    /// Returns the part between the fractions `start` and `end` of the width.
    pub(crate) fn slice_width(self, start: f32, end: f32) -> Self {
        let center = self.to_image_point([(start.midpoint(end) - 0.5) * self.width, 0.0]);
        Self {
            center,
            width: (end - start) * self.width,
            ..self
        }
    }
}

fn rotate_point([x, y]: Point, angle: f32) -> Point {
    let (sin, cos) = angle.sin_cos();
    [x * cos - y * sin, x * sin + y * cos]
}
