//! Captions whose meaning depends on the row above them.

use super::{CAPTIONS, Meaning};
use crate::extraction::layout::{Direction, measure_link};
use crate::extraction::lexicon::TermMatch;
use crate::extraction::patterns::define_pattern;
use crate::extraction::text::{Line, Span};

/// The largest gap between two rows of one caption or sentence, in line heights.
const MAX_STACKED_GAP: f32 = 0.4;

define_pattern!(FINAL_CONJUNCTION, r"(?i)[a-z] (?:and|&|und|et)$");

/// Finds a caption that starts in the line above and ends in the first word of `line`.
pub fn find_stacked_caption<'a>(
    line: &'a Line,
    lines: &'a [Line],
) -> Option<TermMatch<'a, Meaning<'a>>> {
    let word = line.to_span().split_words().first()?.trim();
    if word.is_empty() || word.has_digit() {
        return None;
    }
    let value = find_lines_above(word, lines)
        .filter(|upper| !upper.trim().is_empty() && !has_own_value(*upper, word, lines))
        .find_map(|upper| CAPTIONS.get_value(&(upper.text() + &word.text())))?;
    Some(TermMatch {
        span: word,
        value,
        is_exact: true,
        is_delimited: true,
    })
}

/// Whether `upper` and `lower` head separate rows, as "Type" above "No." does, each with a value.
fn has_own_value(upper: Span, lower: Span, lines: &[Line]) -> bool {
    let find_value = |caption: Span| {
        let values = lines.iter().filter(|line| line.to_span().has_digit());
        values
            .filter_map(|line| {
                Some((
                    line.line_index,
                    measure_link(caption, line.to_span(), Direction::Right)?,
                ))
            })
            .filter(|(_, link)| link.is_aligned)
            .min_by(|a, b| a.1.gap.total_cmp(&b.1.gap))
            .map(|(line_index, _)| line_index)
    };
    let lower_value = if lower.suffix().has_digit() {
        Some(lower.line.line_index)
    } else {
        find_value(lower)
    };
    find_value(upper)
        .zip(lower_value)
        .is_some_and(|(upper_index, lower_index)| upper_index != lower_index)
}

/// Whether `caption` belongs to an instruction, such as "Always state model and" above
/// "serial number".
pub fn continues_sentence<'a>(caption: Span<'a>, lines: &'a [Line]) -> bool {
    !caption.line.to_span().has_digit()
        && find_lines_above(caption, lines).any(|upper| FINAL_CONJUNCTION.is_match(&upper.text()))
}

fn find_lines_above<'a>(span: Span<'a>, lines: &'a [Line<'a>]) -> impl Iterator<Item = Span<'a>> {
    lines.iter().map(Line::to_span).filter(move |upper| {
        measure_link(span, *upper, Direction::Above)
            .is_some_and(|link| link.is_aligned && link.gap <= MAX_STACKED_GAP)
    })
}
