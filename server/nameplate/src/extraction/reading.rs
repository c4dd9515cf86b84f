//! A value that was read from a photo, and the confidence that its characters allow.

use super::text::{Glyph, Span, join_glyphs};
use crate::types::{Proposal, ProposalSource, REVIEW_THRESHOLD};

/// The character probability that corresponds to `REVIEW_THRESHOLD` in a serial number.
pub const CERTAIN_PROBABILITY: f32 = 0.95;
/// The same for a model and for other free text.
pub const CERTAIN_TEXT_PROBABILITY: f32 = 0.85;
/// The same for a value that also passed a check of its format, such as a rating.
const CERTAIN_CHECKED_PROBABILITY: f32 = 0.7;
/// The highest confidence of a value that the user must confirm.
pub const DOUBTFUL_CONFIDENCE: f32 = 0.55;
pub const MAX_CONFIDENCE: f32 = 0.99;

#[derive(Clone, Debug)]
pub struct Reading {
    pub value: String,
    pub confidence: f32,
    pub source: Option<ProposalSource>,
    pub low_confidence_indexes: Vec<usize>,
}

impl Reading {
    /// The text of `span` as it is printed. `score` rates the choice of `span`, from 0 to 1.
    pub fn from_span(span: Span, score: f32) -> Self {
        Self::from_glyphs(
            &span.to_display_glyphs(),
            span.to_source(),
            score,
            CERTAIN_TEXT_PROBABILITY,
        )
    }

    pub fn from_glyphs(
        glyphs: &[Glyph],
        source: ProposalSource,
        score: f32,
        certain_probability: f32,
    ) -> Self {
        Self {
            value: join_glyphs(glyphs),
            confidence: score.min(rate_glyphs(glyphs, certain_probability)),
            source: Some(source),
            low_confidence_indexes: find_low_confidence_indexes(glyphs),
        }
    }

    /// A `value` that is the checked and normalized form of the text of `span`.
    pub fn from_checked_value(value: String, span: Span, score: f32) -> Self {
        Self {
            value,
            confidence: score.min(rate_glyphs(span.glyphs(), CERTAIN_CHECKED_PROBABILITY)),
            source: Some(span.to_source()),
            low_confidence_indexes: Vec::new(),
        }
    }

    pub fn into_proposal(self, key: &str) -> Proposal {
        let Self {
            value,
            confidence,
            source,
            low_confidence_indexes,
        } = self;
        Proposal {
            key: key.to_owned(),
            value,
            confidence,
            source,
            low_confidence_indexes,
        }
    }
}

/// Returns the first of the items with the highest score.
pub fn select_best<T>(
    items: impl IntoIterator<Item = T>,
    get_score: impl Fn(&T) -> f32,
) -> Option<T> {
    items
        .into_iter()
        .min_by(|a, b| get_score(b).total_cmp(&get_score(a)))
}

pub fn find_low_confidence_indexes(glyphs: &[Glyph]) -> Vec<usize> {
    let is_uncertain = |glyph: Glyph| glyph.value != ' ' && glyph.probability < CERTAIN_PROBABILITY;
    (0..glyphs.len())
        .filter(|index| is_uncertain(glyphs[*index]))
        .collect()
}

/// Maps the lowest probability to a confidence. The mean would hide a single misread character.
fn rate_glyphs(glyphs: &[Glyph], certain_probability: f32) -> f32 {
    let characters = glyphs.iter().filter(|glyph| glyph.value != ' ');
    let probability = characters
        .map(|glyph| glyph.probability)
        .fold(1.0, f32::min);
    if probability < certain_probability {
        return DOUBTFUL_CONFIDENCE * probability / certain_probability;
    }
    let excess = (probability - certain_probability) / (1.0 - certain_probability);
    REVIEW_THRESHOLD + excess * (MAX_CONFIDENCE - REVIEW_THRESHOLD)
}
