//! Reads a digit again without its neighbors.

use image::{RgbImage, imageops};

use super::line_image::{LineImage, TEXT_ROWS};
use crate::error::AnalysisError;
use crate::recognition::recognizer::{INPUT_HEIGHT, Recognizer};
use crate::recognition::result::RecognizedLine;

/// The gap between two glyphs is searched within this many pixels of its expected column.
const GAP_SEARCH_RADIUS: u32 = 4;
const PADDING_WIDTH: u32 = 12;

struct Confusion {
    digit: char,
    letters: &'static [char],
    /// The ratio of the letters' probability to the digit's from which the glyph is doubtful.
    /// Below 1, because the recognizer prefers a digit even without context.
    min_odds: f32,
}

/// A 0 and an O are read alike in isolation, and a Z is not read as a certain 2.
const CONFUSIONS: [Confusion; 3] = [
    Confusion {
        digit: '1',
        letters: &['I', 'L'],
        min_odds: 0.08,
    },
    Confusion {
        digit: '5',
        letters: &['S'],
        min_odds: 0.05,
    },
    Confusion {
        digit: '8',
        letters: &['B'],
        min_odds: 0.05,
    },
];

/// Whether the character of `line` at `index` is a digit that alone may be read as a letter.
pub fn resembles_letter(
    recognizer: &Recognizer,
    image: &LineImage,
    line: &RecognizedLine,
    index: usize,
) -> Result<bool, AnalysisError> {
    let value = line.characters[index].value;
    let Some(confusion) = CONFUSIONS.iter().find(|confusion| confusion.digit == value) else {
        return Ok(false);
    };
    let glyph = isolate_glyph(image, line, index);
    let odds = recognizer.measure_odds(&glyph, confusion.letters, confusion.digit)?;
    Ok(odds >= confusion.min_odds)
}

/// Copies the glyph at `index` onto a plain background.
fn isolate_glyph(image: &LineImage, line: &RecognizedLine, index: usize) -> RgbImage {
    let columns: Vec<_> = line
        .characters
        .iter()
        .map(|character| image.to_column(character.position))
        .collect();
    let mut distances: Vec<_> = columns.windows(2).map(|pair| pair[1] - pair[0]).collect();
    distances.sort_by(f32::total_cmp);
    let pitch = *distances.get(distances.len() / 2).unwrap_or(&image.width());

    let center = columns[index];
    let measure_reach = |neighbor: Option<&f32>| {
        neighbor.map_or(pitch, |column| (column - center).abs().min(pitch)) / 2.0
    };
    let left = find_gap(image, center - measure_reach(columns[..index].last()));
    let right = find_gap(image, center + measure_reach(columns.get(index + 1)));
    let width = right.saturating_sub(left) + 1;
    let glyph = imageops::crop_imm(&image.pixels, left, 0, width, INPUT_HEIGHT);

    let background = image.find_background(center).color;
    let mut padded = RgbImage::from_pixel(width + 2 * PADDING_WIDTH, INPUT_HEIGHT, background);
    imageops::replace(&mut padded, &*glyph, PADDING_WIDTH.into(), 0);
    padded
}

/// Returns the column near `expected_column` with the lowest intensity.
fn find_gap(image: &LineImage, expected_column: f32) -> u32 {
    let sum_intensities = |column: &u32| -> f32 {
        TEXT_ROWS
            .map(|row| image.sample_intensity(*column as f32 + 0.5, row as f32 + 0.5))
            .sum()
    };
    let center = expected_column as u32;
    (center.saturating_sub(GAP_SEARCH_RADIUS)..=center + GAP_SEARCH_RADIUS)
        .min_by(|a, b| sum_intensities(a).total_cmp(&sum_intensities(b)))
        .unwrap_or(center)
}
