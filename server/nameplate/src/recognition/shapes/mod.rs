//! Tells digits from the letters that resemble them. The recognizer decides by context, and reads
//! an O or an I among digits as a certain 0 or 1, so these checks look at the glyph alone.

mod isolation;
mod line_image;
mod ovals;
mod pitch;

use image::RgbImage;
use rayon::prelude::*;

use self::isolation::resembles_letter;
use self::line_image::LineImage;
use self::ovals::{Oval, fit_oval};
use self::pitch::Word;
use super::recognizer::Recognizer;
use super::result::{DigitShape, RecognizedLine};
use crate::error::AnalysisError;

/// The width of an oval in digit pitches is about 0.6 for a zero. For an O it is 0.75 to 1.0,
/// except in a monospaced font.
const MIN_LETTER_WIDTH: f32 = 0.74;
const MAX_CERTAIN_ZERO_WIDTH: f32 = 0.67;
/// Bounds the time for a plate with many numbers.
const MAX_REFERENCE_LINE_COUNT: usize = 6;

/// Returns the shape of each character of `line`. `photo_lines` holds all lines of `photo`.
pub fn classify_shapes(
    recognizer: &Recognizer,
    photo: &RgbImage,
    line: &RecognizedLine,
    photo_lines: &[RecognizedLine],
) -> Result<Vec<DigitShape>, AnalysisError> {
    let image = LineImage::crop(photo, line)?;
    let expects_mark = has_zero(line) && uses_marked_zeros(photo, line, photo_lines)?;
    let classify_character = |index: usize| {
        Ok(if line.characters[index].value == '0' {
            classify_zero(&image, line, index, expects_mark)
        } else if resembles_letter(recognizer, &image, line, index)? {
            DigitShape::PossibleLetter
        } else {
            DigitShape::Undecided
        })
    };
    (0..line.characters.len())
        .into_par_iter()
        .map(classify_character)
        .collect()
}

fn classify_zero(
    image: &LineImage,
    line: &RecognizedLine,
    index: usize,
    expects_mark: bool,
) -> DigitShape {
    let oval = fit_oval(image, image.to_column(line.characters[index].position));
    if expects_mark && oval.has_empty_center() {
        return DigitShape::PossibleLetter;
    }
    let word = Word::find(line, index);
    let Some(digit_pitch) = word.measure_digit_pitch() else {
        return DigitShape::Undecided;
    };
    let relative_width = oval.width / (digit_pitch * image.width());
    if relative_width >= MIN_LETTER_WIDTH {
        DigitShape::PossibleLetter
    } else if relative_width <= MAX_CERTAIN_ZERO_WIDTH
        && oval.is_complete()
        && word.has_proportional_font()
    {
        DigitShape::CertainZero
    } else {
        DigitShape::Undecided
    }
}

/// Whether at least half of the zeros near `line` have a dot or a slash, as in many monospaced
/// fonts.
fn uses_marked_zeros(
    photo: &RgbImage,
    line: &RecognizedLine,
    photo_lines: &[RecognizedLine],
) -> Result<bool, AnalysisError> {
    let measure_distance = |other: &RecognizedLine| {
        let [x, y] = line.bounds.to_offset(other.bounds.center);
        x.hypot(y)
    };
    let mut references: Vec<_> = photo_lines.iter().filter(|other| has_zero(other)).collect();
    references.sort_by(|a, b| measure_distance(a).total_cmp(&measure_distance(b)));

    let mut ovals = Vec::new();
    for reference in references.into_iter().take(MAX_REFERENCE_LINE_COUNT) {
        let image = LineImage::crop(photo, reference)?;
        let zeros = reference
            .characters
            .iter()
            .filter(|character| character.value == '0');
        ovals.extend(zeros.map(|zero| fit_oval(&image, image.to_column(zero.position))));
    }
    ovals.retain(Oval::is_complete);
    let marked_count = ovals.iter().filter(|oval| oval.has_center_mark()).count();
    Ok(marked_count > 0 && 2 * marked_count >= ovals.len())
}

fn has_zero(line: &RecognizedLine) -> bool {
    line.characters
        .iter()
        .any(|character| character.value == '0')
}
