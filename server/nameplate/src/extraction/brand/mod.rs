//! Chooses the brand from known makers, captions, company names and the largest text.

mod known;
mod unknown;

use std::sync::LazyLock;

use self::known::find_known_brands;
use self::unknown::{find_captioned_names, find_company_name, find_logo};
use super::data_file::parse_terms;
use super::lexicon::Lexicon;
use super::plate::Plate;
use super::reading::{Reading, select_best};
use super::text::Line;
use crate::folding::fold_glyphs;

const MIN_PROPOSAL_SCORE: f32 = 0.3;
/// A name of up to this many letters occurs by chance in codes and in misread text.
const MAX_ACRONYM_LENGTH: usize = 3;
const REPETITION_BONUS: f32 = 0.1;

type Names = LazyLock<Lexicon<&'static str>>;

fn load_section(section: &str) -> Lexicon<&'static str> {
    let terms = parse_terms(include_str!("../../../data/brands.txt")).into_iter();
    Lexicon::new(
        terms
            .filter(|(header, _)| *header == section)
            .map(|(_, term)| term.split_once(" > ").unwrap_or((term, term))),
    )
}

pub struct Candidate {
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
