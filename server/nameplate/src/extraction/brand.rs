//! Chooses the brand from known makers, captions, company names and the largest text.

use std::sync::LazyLock;

use super::data_file::parse_terms;
use super::layout::{Direction, measure_link};
use super::lexicon::{Lexicon, TermMatch};
use super::plate::Plate;
use super::reading::{DOUBTFUL_CONFIDENCE, MAX_CONFIDENCE, Reading, select_best};
use super::summary::EQUIPMENT_WORDS;
use super::text::{Line, Span};
use crate::folding::{count_letters, fold_glyphs};
use crate::keys;

const MIN_PROPOSAL_SCORE: f32 = 0.3;
/// A name of up to this many letters occurs by chance in codes and in misread text.
const MAX_ACRONYM_LENGTH: usize = 3;
const MAX_NAME_WORD_COUNT: usize = 3;
/// A line with more words is a sentence, which can mention any company.
const MAX_HEADING_WORD_COUNT: usize = 6;
const MIN_LOGO_RELATIVE_HEIGHT: f32 = 0.6;
const MAX_LOGO_WORD_GAP: f32 = 0.5;
const REPETITION_BONUS: f32 = 0.1;

type Names = LazyLock<Lexicon<&'static str>>;
static BRANDS: Names = LazyLock::new(|| load_section("brand"));
static AMBIGUOUS_BRANDS: Names = LazyLock::new(|| load_section("ambiguousBrand"));
static COMPANY_SUFFIXES: Names = LazyLock::new(|| load_section("companySuffix"));
static COMPANY_DESCRIPTORS: Names = LazyLock::new(|| load_section("companyDescriptor"));
static NON_BRAND_WORDS: Names = LazyLock::new(|| load_section("notBrand"));

fn load_section(section: &str) -> Lexicon<&'static str> {
    let terms = parse_terms(include_str!("../../data/brands.txt")).into_iter();
    Lexicon::new(
        terms
            .filter(|(header, _)| *header == section)
            .map(|(_, term)| term.split_once(" > ").unwrap_or((term, term))),
    )
}

struct Candidate {
    reading: Reading,
    score: f32,
}

pub fn read_brand(plate: &Plate) -> Option<Reading> {
    let mut candidates = find_captioned_names(plate);
    for line in plate.lines.iter().map(Line::to_span) {
        candidates.extend(find_known_brands(plate, line));
        candidates.extend(find_company_name(plate, line));
        candidates.extend(find_logo(plate, line));
    }
    let line_keys: Vec<_> = plate
        .lines
        .iter()
        .map(|line| fold_glyphs(&line.to_span().text()))
        .collect();
    for candidate in &mut candidates {
        let key = fold_glyphs(&candidate.reading.value);
        if key.len() > MAX_ACRONYM_LENGTH
            && line_keys
                .iter()
                .filter(|line_key| line_key.contains(&key))
                .count()
                > 1
        {
            candidate.score += REPETITION_BONUS;
        }
    }
    candidates.retain(|candidate| candidate.score >= MIN_PROPOSAL_SCORE);
    select_best(candidates, |candidate| candidate.score).map(|best| best.reading)
}

fn find_known_brands(plate: &Plate, line: Span) -> Vec<Candidate> {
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
    let length = count_letters(found.value);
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
        let is_caption = plate
            .captions
            .iter()
            .any(|caption| caption.span.overlaps(span));
        return !span.has_digit() && (!is_caption || plate.measure_relative_height(span) >= 1.0);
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

fn find_company_suffix(text: Span) -> Option<Span> {
    let is_suffix = |found: &TermMatch<&str>| {
        found.is_delimited && !found.span.has_digit() && found.span.start > 0
    };
    COMPANY_SUFFIXES
        .find_terms(text)
        .into_iter()
        .find(is_suffix)
        .map(|found| found.span)
}

fn find_captioned_names(plate: &Plate) -> Vec<Candidate> {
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

fn find_company_name(plate: &Plate, line: Span) -> Option<Candidate> {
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

fn find_logo(plate: &Plate, line: Span) -> Option<Candidate> {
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
fn find_second_logo_word<'a>(plate: &Plate<'a>, first_word: Span) -> Option<Span<'a>> {
    let is_single_word = |span: Span| {
        span.split_words().len() == 1 && COMPANY_SUFFIXES.get_value(&span.text()).is_none()
    };
    plate.lines.iter().map(Line::to_span).find(|other| {
        let height_ratio = other.line.bounds.height / first_word.line.bounds.height;
        let mut links = [Direction::Right, Direction::Below]
            .into_iter()
            .filter_map(|direction| measure_link(first_word, *other, direction));
        (0.85..1.15).contains(&height_ratio)
            && links.any(|link| link.gap <= MAX_LOGO_WORD_GAP)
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
