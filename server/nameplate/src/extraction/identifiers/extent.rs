//! Where a serial number or a model starts and ends.

use super::IdentifierKind;
use super::shape::{MAX_AFFIX_LENGTH, is_other_number, score_captioned_shape, starts_with_rating};
use crate::extraction::dates::is_date;
use crate::extraction::layout::{Direction, measure_link};
use crate::extraction::patterns::define_pattern;
use crate::extraction::plate::Plate;
use crate::extraction::text::{Glyph, Line, Span};
use crate::folding::count_letters;

const MAX_WORD_COUNT: usize = 6;
/// A box that follows within this many line heights continues the value.
const MAX_CONTINUATION_GAP: f32 = 0.8;
/// A short box that follows within this many line heights can be a suffix of the value.
const MAX_SUFFIX_GAP: f32 = 1.2;
/// A shorter serial number is often the visible part of a longer one.
const MIN_COMPLETE_SERIAL_NUMBER_LENGTH: usize = 6;

define_pattern!(DATE_CODE, r"^[0-9]{2}/[0-9]{2}$");
// The printed form of a barcode's prefix. A cell does not include its opening bracket.
define_pattern!(DATA_IDENTIFIER, r"^\(?(?:21|3?S|1?P)\)");
define_pattern!(
    UNKNOWN_CAPTION,
    r"^[A-Za-z][A-Za-z./]+ ?:|^[A-Za-z]+[0-9]? ?="
);

/// Returns the leading words of `cell` that can form an identifier.
pub fn cut_identifier(cell: Span, kind: IdentifierKind) -> Option<Span> {
    let start = cell
        .find_matches(&DATA_IDENTIFIER)
        .first()
        .map_or(cell.start, |prefix| prefix.end);
    let words: Vec<_> = Span { start, ..cell }
        .split_words()
        .into_iter()
        .skip_while(|word| word.is_noise())
        .collect();
    let first_word = *words.first()?;
    let mut identifier = first_word;
    for word in words.into_iter().take(MAX_WORD_COUNT).skip(1) {
        let rest = Span {
            start: word.start,
            ..cell
        }
        .text();
        let is_terminated = identifier.text().ends_with([',', ';'])
            || rest.starts_with('(')
            || (identifier.has_digit() && UNKNOWN_CAPTION.is_match(&rest));
        // The only number of a designation can resemble a rating, as in "TDS 540A".
        let is_rating =
            starts_with_rating(&rest) && (identifier.has_digit() || word.end < cell.end);
        if is_terminated || is_rating || !can_continue(identifier, word, kind) {
            break;
        }
        identifier.end = word.end;
    }
    Some(identifier.trim()).filter(|span| !span.is_empty())
}

fn can_continue(identifier: Span, word: Span, kind: IdentifierKind) -> bool {
    let text = word.text();
    if word.has_digit() {
        let is_date_code = kind == IdentifierKind::SerialNumber
            && DATE_CODE.is_match(&text)
            && identifier.glyphs().len() > 6;
        let is_other_value = is_date_code || is_other_number(&text) || is_full_date(&text);
        return !(identifier.has_digit() && is_other_value);
    }
    let is_affix = count_letters(&text) <= MAX_AFFIX_LENGTH;
    match kind {
        IdentifierKind::SerialNumber => is_affix && !text.contains(char::is_lowercase),
        IdentifierKind::Model => {
            is_affix
                || !identifier.has_digit()
                || text.contains('-') && !text.contains(char::is_lowercase)
        }
    }
}

/// Returns `cell` without a date before its other words, as in "12MAR19 1023456789".
pub fn skip_leading_date(cell: Span) -> Span {
    match cell.split_words()[..] {
        [first, second, ..] if is_full_date(&first.text()) => Span {
            start: second.start,
            ..cell
        },
        _ => cell,
    }
}

/// Excludes a bare year, which can be a group of a serial number.
fn is_full_date(text: &str) -> bool {
    is_date(text) && text.len() > "YYYY".len()
}

/// Finds the rest of a value that the detector split into two boxes.
pub fn find_continuation<'a>(
    plate: &Plate<'a>,
    span: Span,
    kind: IdentifierKind,
) -> Option<Span<'a>> {
    let is_adjacent = |cell: &Span| {
        measure_link(span, *cell, Direction::Right)
            .is_some_and(|link| link.is_aligned && link.gap <= MAX_CONTINUATION_GAP)
    };
    let cell = plate
        .cells
        .iter()
        .copied()
        .filter(|cell| cell.prefix().trim().is_empty())
        .find(is_adjacent)?;
    let is_unclaimed = plate
        .find_claim(cell)
        .is_none_or(|claim| claim.caption.topic == kind.to_key());
    cut_identifier(cell, kind).filter(|rest| {
        is_unclaimed && score_captioned_shape(&rest.text(), IdentifierKind::Model) > 0.5
    })
}

/// Whether the text after `span` was taken for a caption although no space precedes it.
pub fn touches_next_caption(span: Span) -> bool {
    let next_text = span.suffix().trim();
    !next_text.is_empty()
        && !Span {
            start: span.end,
            end: next_text.start,
            ..span
        }
        .text()
        .contains(' ')
}

/// Whether `span` may continue in the next line after a final hyphen, or in a short box beside it.
pub fn may_have_detached_suffix(plate: &Plate, span: Span) -> bool {
    let is_suffix = |line: Span| {
        line.glyphs().len() <= MAX_AFFIX_LENGTH
            && !line.trim().is_empty()
            && !line.is_noise()
            && !plate.has_caption(line)
            && plate.find_claim(line).is_none()
            && measure_link(span, line, Direction::Right)
                .is_some_and(|link| link.is_aligned && link.gap <= MAX_SUFFIX_GAP)
    };
    span.suffix().text().trim() == "-" || plate.lines.iter().map(Line::to_span).any(is_suffix)
}

pub fn is_single_complete_word(glyphs: &[Glyph]) -> bool {
    let is_code_character =
        |glyph: &Glyph| glyph.value.is_ascii_alphanumeric() || "-/.".contains(glyph.value);
    // Mixed case shows an attached word, as in "4821337-Rev.B".
    let has_mixed_case = glyphs.iter().any(|glyph| glyph.value.is_lowercase())
        && glyphs.iter().any(|glyph| glyph.value.is_uppercase());
    !has_mixed_case
        && glyphs.len() >= MIN_COMPLETE_SERIAL_NUMBER_LENGTH
        && glyphs.iter().all(is_code_character)
}
