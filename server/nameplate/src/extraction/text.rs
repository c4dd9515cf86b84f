//! Recognized lines as text that keeps the probability and the position of each character.

use regex::Regex;

use crate::geometry::RotatedBox;
use crate::recognition::{DigitShape, RecognizedLine, RecognizedPhoto};
use crate::types::ProposalSource;

/// The recognizer omits most spaces, so even this probability marks a word boundary.
const MIN_BOUNDARY_PROBABILITY: f32 = 0.08;
/// A word boundary is shown to the user as a space from this probability.
const MIN_SPACE_PROBABILITY: f32 = 0.3;
/// A distance of this many times the median character distance is a space.
const SPACE_PITCH_RATIO: f32 = 2.4;
/// Half the width of a character, in line heights.
const CHARACTER_HALF_WIDTH: f32 = 0.4;
const MIN_WORD_PROBABILITY: f32 = 0.85;
const MAX_NOISE_PROBABILITY: f32 = 0.5;

#[derive(Clone, Copy, Debug)]
pub struct Glyph {
    pub value: char,
    pub probability: f32,
    pub shape: DigitShape,
}

impl Glyph {
    pub fn new(value: char, probability: f32) -> Self {
        Self {
            value,
            probability,
            shape: DigitShape::Undecided,
        }
    }
}

pub struct Line<'a> {
    pub photo: &'a RecognizedPhoto,
    pub photo_index: usize,
    pub line_index: usize,
    pub bounds: RotatedBox,
    pub mean_probability: f32,
    /// Includes a space at each word boundary.
    pub glyphs: Vec<Glyph>,
    /// The center of each glyph, as a fraction of the line's width.
    positions: Vec<f32>,
}

pub fn build_lines(photos: &[RecognizedPhoto]) -> Vec<Line<'_>> {
    let mut lines = Vec::new();
    for (photo_index, photo) in photos.iter().enumerate() {
        for (line_index, line) in photo.lines.iter().enumerate() {
            let (glyphs, positions) = insert_spaces(line).into_iter().unzip();
            lines.push(Line {
                photo,
                photo_index,
                line_index,
                bounds: line.bounds,
                mean_probability: line.mean_probability(),
                glyphs,
                positions,
            });
        }
    }
    lines
}

fn insert_spaces(line: &RecognizedLine) -> Vec<(Glyph, f32)> {
    let mut pitches: Vec<_> = line
        .characters
        .windows(2)
        .map(|pair| pair[1].position - pair[0].position)
        .collect();
    pitches.sort_by(f32::total_cmp);
    let space_pitch = SPACE_PITCH_RATIO * pitches.get(pitches.len() / 2).unwrap_or(&1.0);

    let mut glyphs: Vec<(Glyph, f32)> = Vec::new();
    for character in &line.characters {
        if let Some(&(_, previous_position)) = glyphs.last() {
            let is_distant = character.position - previous_position > space_pitch;
            let probability = if is_distant {
                1.0
            } else {
                character.space_probability
            };
            if probability >= MIN_BOUNDARY_PROBABILITY {
                glyphs.push((
                    Glyph::new(' ', probability),
                    previous_position.midpoint(character.position),
                ));
            }
        }
        glyphs.push((
            Glyph {
                value: character.value,
                probability: character.resolve_probability(),
                shape: character.shape,
            },
            character.position,
        ));
    }
    glyphs
}

impl Line<'_> {
    /// False for most certification marks and symbols, which are read as a few uncertain letters.
    pub fn is_legible_word(&self) -> bool {
        self.glyphs.len() > 2 && self.mean_probability >= MIN_WORD_PROBABILITY
    }

    pub fn to_span(&self) -> Span<'_> {
        Span {
            line: self,
            start: 0,
            end: self.glyphs.len(),
        }
    }
}

/// The glyphs `start..end` of a line.
#[derive(Clone, Copy)]
pub struct Span<'a> {
    pub line: &'a Line<'a>,
    pub start: usize,
    pub end: usize,
}

impl<'a> Span<'a> {
    pub fn glyphs(self) -> &'a [Glyph] {
        &self.line.glyphs[self.start..self.end]
    }

    /// The text with a space at every word boundary.
    pub fn text(self) -> String {
        join_glyphs(self.glyphs())
    }

    /// The glyphs without the word boundaries that are unlikely to be printed spaces.
    pub fn to_display_glyphs(self) -> Vec<Glyph> {
        let is_shown =
            |glyph: &Glyph| glyph.value != ' ' || glyph.probability >= MIN_SPACE_PROBABILITY;
        let is_prose = !self.has_digit();
        self.glyphs()
            .iter()
            .copied()
            .filter(|glyph| is_prose || is_shown(glyph))
            .collect()
    }

    pub fn is_empty(self) -> bool {
        self.start == self.end
    }

    pub fn has_digit(self) -> bool {
        self.glyphs()
            .iter()
            .any(|glyph| glyph.value.is_ascii_digit())
    }

    /// Whether this is one improbable character, such as a rivet, a border or an illegible caption.
    pub fn is_noise(self) -> bool {
        matches!(self.glyphs(), [glyph] if glyph.probability < MAX_NOISE_PROBABILITY)
    }

    pub fn follows_slash(self) -> bool {
        self.prefix().text().trim_end().ends_with('/')
    }

    pub fn is_in_line_of(self, other: Span) -> bool {
        (self.line.photo_index, self.line.line_index)
            == (other.line.photo_index, other.line.line_index)
    }

    pub fn overlaps(self, other: Span) -> bool {
        self.is_in_line_of(other) && self.start < other.end && other.start < self.end
    }

    /// The part of the line before this span.
    pub fn prefix(self) -> Self {
        Self {
            start: 0,
            end: self.start,
            ..self
        }
    }

    /// The part of the line after this span.
    pub fn suffix(self) -> Self {
        Self {
            start: self.end,
            end: self.line.glyphs.len(),
            ..self
        }
    }

    /// Removes spaces and punctuation from both ends, except a bracket that closes an inner one.
    pub fn trim(self) -> Self {
        let is_content = |glyph: &Glyph| glyph.value.is_alphanumeric();
        let glyphs = self.glyphs();
        let (Some(first), Some(last)) = (
            glyphs.iter().position(is_content),
            glyphs.iter().rposition(is_content),
        ) else {
            return Self {
                end: self.start,
                ..self
            };
        };
        let keeps_bracket = glyphs.get(last + 1).is_some_and(|glyph| glyph.value == ')')
            && glyphs[first..last].iter().any(|glyph| glyph.value == '(');
        Self {
            start: self.start + first,
            end: self.start + last + 1 + usize::from(keeps_bracket),
            ..self
        }
    }

    pub fn split_words(self) -> Vec<Self> {
        let mut words = Vec::new();
        let mut start = self.start;
        for word in self.glyphs().split(|glyph| glyph.value == ' ') {
            words.push(Self {
                start,
                end: start + word.len(),
                ..self
            });
            start += word.len() + 1;
        }
        words.retain(|word| !word.is_empty());
        words
    }

    pub fn find_matches(self, pattern: &Regex) -> Vec<Self> {
        let text = self.text();
        let to_index = |byte_offset: usize| self.start + text[..byte_offset].chars().count();
        pattern
            .find_iter(&text)
            .map(|found| Self {
                start: to_index(found.start()),
                end: to_index(found.end()),
                ..self
            })
            .collect()
    }

    pub fn bounds(self) -> RotatedBox {
        let Line {
            bounds, positions, ..
        } = self.line;
        let margin = CHARACTER_HALF_WIDTH * bounds.height / bounds.width;
        let own_positions = &positions[self.start..self.end];
        let left = own_positions
            .first()
            .filter(|_| self.start > 0)
            .map_or(0.0, |center| center - margin);
        let right = own_positions
            .last()
            .filter(|_| self.end < positions.len())
            .map_or(1.0, |center| center + margin);
        bounds.slice_width(left.max(0.0), right.min(1.0))
    }

    pub fn to_source(self) -> ProposalSource {
        self.line.photo.to_source(self.bounds())
    }
}

pub fn join_glyphs(glyphs: &[Glyph]) -> String {
    glyphs.iter().map(|glyph| glyph.value).collect()
}
