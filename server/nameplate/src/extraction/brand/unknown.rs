//! Finds a maker that is not listed: after a caption, in a company name or as the largest text.

use std::sync::LazyLock;

use super::{Candidate, MAX_ACRONYM_LENGTH, Names, load_section};
use crate::extraction::layout::{Direction, measure_link};
use crate::extraction::lexicon::TermMatch;
use crate::extraction::plate::Plate;
use crate::extraction::reading::Reading;
use crate::extraction::summary::EQUIPMENT_WORDS;
use crate::extraction::text::{Line, Span};
use crate::folding::count_letters;
use crate::keys;

const MAX_NAME_WORD_COUNT: usize = 3;
const MIN_LOGO_RELATIVE_HEIGHT: f32 = 0.6;
const MAX_LOGO_WORD_GAP: f32 = 0.5;

static COMPANY_SUFFIXES: Names = LazyLock::new(|| load_section("companySuffix"));
static COMPANY_DESCRIPTORS: Names = LazyLock::new(|| load_section("companyDescriptor"));
static NON_BRAND_WORDS: Names = LazyLock::new(|| load_section("notBrand"));

pub fn find_company_suffix(text: Span) -> Option<Span> {
    let is_suffix = |found: &TermMatch<&str>| {
        found.is_delimited && !found.span.has_digit() && found.span.start > 0
    };
    COMPANY_SUFFIXES
        .find_terms(text)
        .into_iter()
        .find(is_suffix)
        .map(|found| found.span)
}

pub fn find_captioned_names(plate: &Plate) -> Vec<Candidate> {
    let pairings = plate.find_pairings(keys::BRAND).into_iter();
    pairings
        .filter_map(|pairing| {
            build_unknown_brand(
                remove_company_words(pairing.value),
                0.7 * pairing.caption.weight * pairing.strength,
            )
        })
        .collect()
}

pub fn find_company_name(plate: &Plate, line: Span) -> Option<Candidate> {
    find_company_suffix(line)?;
    build_unknown_brand(
        remove_company_words(line),
        0.42 + 0.1 * plate.measure_relative_height(line),
    )
}

fn remove_company_words(name: Span) -> Span {
    let descriptors = COMPANY_DESCRIPTORS
        .find_terms(name)
        .into_iter()
        .map(|found| found.span);
    let end = descriptors
        .chain(find_company_suffix(name))
        .map(|word| word.start)
        .min();
    Span {
        end: end.unwrap_or(name.end),
        ..name
    }
    .trim()
}

pub fn find_logo(plate: &Plate, line: Span) -> Option<Candidate> {
    if !can_be_logo(plate, line) {
        return None;
    }
    let position_bonus = if line.line.line_index < 2 { 0.1 } else { 0.0 };
    let score = 0.45 * plate.measure_relative_height(line) + position_bonus;
    let mut candidate = build_unknown_brand(remove_company_words(line), score)?;
    if let Some(second_word) = find_second_logo_word(plate, line) {
        candidate.reading.value =
            format!("{} {}", candidate.reading.value, second_word.trim().text());
    }
    Some(candidate)
}

fn can_be_logo(plate: &Plate, line: Span) -> bool {
    line.line.is_legible_word()
        && !line.has_digit()
        && plate.measure_relative_height(line) >= MIN_LOGO_RELATIVE_HEIGHT
        && !plate
            .captions
            .iter()
            .any(|caption| caption.span.overlaps(line))
        && EQUIPMENT_WORDS.find_terms(line).is_empty()
}

/// The detector gives each word of large text a box of its own.
pub fn find_second_logo_word<'a>(plate: &Plate<'a>, first_word: Span) -> Option<Span<'a>> {
    let is_single_word = |span: Span| {
        span.split_words().len() == 1 && COMPANY_SUFFIXES.get_value(&span.text()).is_none()
    };
    plate.lines.iter().map(Line::to_span).find(|other| {
        let height_ratio = other.line.bounds.height / first_word.line.bounds.height;
        let mut links = [Direction::Right, Direction::Below]
            .into_iter()
            .filter_map(|direction| measure_link(first_word, *other, direction));
        (0.85..1.15).contains(&height_ratio)
            && links.any(|link| link.is_aligned && link.gap <= MAX_LOGO_WORD_GAP)
            && is_single_word(first_word)
            && is_single_word(*other)
            && can_be_logo(plate, *other)
    })
}

fn build_unknown_brand(text: Span, score: f32) -> Option<Candidate> {
    // An emblem before the name is read as one character.
    let is_prefix = |word: &Span| word.glyphs().len() == 1 || word.text() == "by";
    let words: Vec<_> = text
        .split_words()
        .into_iter()
        .skip_while(is_prefix)
        .collect();
    let name = Span {
        start: words.first()?.start,
        ..text
    };
    let is_name = !name.has_digit()
        && !name.text().contains(':')
        && words.len() <= MAX_NAME_WORD_COUNT
        && words
            .iter()
            .any(|word| count_letters(&word.text()) >= MAX_ACRONYM_LENGTH)
        && NON_BRAND_WORDS.find_terms(name).is_empty();
    let score = score * name.line.mean_probability;
    is_name.then(|| Candidate {
        reading: Reading::from_span(name, score),
        score,
    })
}
