//! Finds the makers of `data/brands.txt` in the text.

use std::sync::LazyLock;

use super::unknown::{find_company_suffix, find_second_logo_word};
use super::{Candidate, MAX_ACRONYM_LENGTH, Names, load_section};
use crate::extraction::lexicon::TermMatch;
use crate::extraction::plate::{Pairing, Plate};
use crate::extraction::reading::{
    DOUBTFUL_CONFIDENCE, MAX_CONFIDENCE, Reading, find_low_confidence_indexes,
};
use crate::extraction::text::Span;
use crate::folding::count_letters;

/// A line with more words is a sentence, which can mention any company.
const MAX_HEADING_WORD_COUNT: usize = 6;

static BRANDS: Names = LazyLock::new(|| load_section("brand"));
static AMBIGUOUS_BRANDS: Names = LazyLock::new(|| load_section("ambiguousBrand"));

pub fn find_known_brands(plate: &Plate, line: Span) -> Vec<Candidate> {
    let distinctive = BRANDS
        .find_terms(line)
        .into_iter()
        .filter(|found| is_credible_match(plate, found));
    let ambiguous = AMBIGUOUS_BRANDS
        .find_terms(line)
        .into_iter()
        .filter(|found| {
            found.is_exact
                && is_used_as_name(plate, found.span)
                && find_second_logo_word(plate, line).is_none()
        });
    distinctive
        .chain(ambiguous)
        .map(|found| {
            let is_in_sentence = line.split_words().len() > MAX_HEADING_WORD_COUNT;
            let context_score = if is_whole_line(found.span) {
                0.7
            } else if is_in_sentence {
                0.45
            } else {
                0.6
            };
            let match_factor = if found.is_exact { 1.0 } else { 0.75 };
            let score =
                (context_score + 0.25 * plate.measure_relative_height(found.span)) * match_factor;
            let reading = Reading {
                value: found.value.to_owned(),
                confidence: score.min(if found.is_exact {
                    MAX_CONFIDENCE
                } else {
                    DOUBTFUL_CONFIDENCE
                }),
                source: Some(found.span.to_source()),
                low_confidence_indexes: Vec::new(),
            };
            Candidate { reading, score }
        })
        .collect()
}

fn is_credible_match(plate: &Plate, found: &TermMatch<&str>) -> bool {
    const MIN_UNMISTAKABLE_LENGTH: usize = 9;
    const MIN_APPROXIMATE_LENGTH: usize = 6;
    let length = count_letters(found.value);
    let is_clearly_read = find_low_confidence_indexes(found.span.glyphs()).is_empty();
    if !found.is_exact && is_clearly_read && length < MIN_APPROXIMATE_LENGTH {
        return false;
    }
    let is_unmistakable = if found.is_exact && found.is_delimited {
        length > MAX_ACRONYM_LENGTH
    } else {
        length >= MIN_UNMISTAKABLE_LENGTH
    };
    let leads_heading = found.is_exact
        && found.span.start == 0
        && found.span.suffix().text().starts_with(' ')
        && !found.span.suffix().has_digit();
    is_unmistakable || leads_heading || is_used_as_name(plate, found.span)
}

/// Whether `span` is a logo, or the start of a company's name.
fn is_used_as_name(plate: &Plate, span: Span) -> bool {
    if is_whole_line(span) {
        let caption = plate
            .captions
            .iter()
            .find(|caption| caption.span.overlaps(span));
        let is_caption = caption.is_some_and(|caption| {
            let is_own_number = |pairing: &Pairing| {
                pairing.caption.span.overlaps(span) && count_letters(&pairing.value.text()) == 0
            };
            plate.measure_relative_height(span) < 1.0
                || plate.find_pairings(caption.topic).iter().any(is_own_number)
        });
        return !span.has_digit() && !is_caption;
    }
    span.prefix().trim().is_empty()
        && span.suffix().text().starts_with([' ', ','])
        && find_company_suffix(span.suffix()).is_some()
}

fn is_whole_line(span: Span) -> bool {
    // A trademark sign or a logo is often read as one more character.
    span.prefix().trim().glyphs().len() + span.suffix().trim().glyphs().len()
        <= usize::from(span.glyphs().len() > MAX_ACRONYM_LENGTH)
}
