//! Finds the captions of a plate, such as "Serial No." or "Baujahr".

mod rows;

use std::sync::LazyLock;

use self::rows::{continues_sentence, find_stacked_caption};
use super::data_file::parse_terms;
use super::lexicon::{Lexicon, TermMatch};
use super::text::{Line, Span};
use crate::keys;

const NUMBER_PLACEHOLDER: &str = "{no}";
const NUMBER_WORDS: [&str; 9] = [
    "No", "Nr", "N", "#", "Num", "Nro", "Number", "Nummer", "Numero",
];
const NUMBER_TOPIC: &str = "number";
/// The topic of captions that have no common meaning.
pub const OTHER_TOPIC: &str = "other";

/// An approximate match can be another caption, as "Lab No." is beside "Fab. No.".
const APPROXIMATE_MATCH_FACTOR: f32 = 0.68;
/// An unknown word before a caption can change its meaning, as in "Adapter model".
const QUALIFIED_CAPTION_FACTOR: f32 = 0.65;

#[derive(Clone, Copy)]
pub struct Meaning<'a> {
    /// A header of `data/captions.txt`, or the key of a custom field.
    pub topic: &'a str,
    /// How surely the caption announces a value of its topic, from 0 to 1.
    pub weight: f32,
}

#[derive(Clone, Copy)]
pub struct Caption<'a> {
    pub span: Span<'a>,
    pub topic: &'a str,
    pub weight: f32,
    /// Whether the caption's last characters cannot be the start of its value.
    pub has_certain_end: bool,
}

impl Caption<'_> {
    pub fn announces_identifier(&self) -> bool {
        [keys::SERIAL_NUMBER, keys::MODEL].contains(&self.topic)
    }
}

pub static CAPTIONS: LazyLock<Lexicon<Meaning>> = LazyLock::new(|| {
    let terms = parse_terms(include_str!("../../../data/captions.txt"));
    Lexicon::new(terms.into_iter().flat_map(|(header, term)| {
        let (topic, weight) = header.split_once(' ').unwrap_or((header, ""));
        let meaning = Meaning {
            topic,
            weight: weight.parse().unwrap_or(1.0),
        };
        NUMBER_WORDS.map(|word| (term.replace(NUMBER_PLACEHOLDER, word), meaning))
    }))
});

/// Returns the captions of `line` from left to right. `lines` holds its neighbors.
pub fn find_captions<'a>(
    line: &'a Line,
    lines: &'a [Line],
    custom_captions: &Lexicon<Meaning<'a>>,
) -> Vec<Caption<'a>> {
    let mut matches = Vec::from_iter(find_stacked_caption(line, lines));
    matches.extend(custom_captions.find_terms(line.to_span()));
    matches.extend(CAPTIONS.find_terms(line.to_span()));
    matches.retain(|found| !is_inside_code(found) && !is_code_prefix(found));
    matches.sort_by_key(|found| (found.span.start, std::cmp::Reverse(found.span.end)));

    let mut captions: Vec<Caption> = Vec::new();
    for found in matches {
        match captions.last_mut() {
            Some(previous) if found.span.start < previous.span.end => {}
            Some(previous) if is_adjacent(previous.span, found.span) => {
                if is_continuation(previous, found) {
                    previous.span.end = found.span.end;
                    previous.weight = previous.weight.max(found.value.weight);
                } else if !is_start_of_value(previous, found) {
                    let is_qualified = is_qualifier(previous);
                    captions.push(build_caption(found, is_qualified));
                }
            }
            previous => {
                let is_qualified = previous.is_none()
                    && (follows_word(found.span) || continues_sentence(found.span, lines));
                captions.push(build_caption(found, is_qualified));
            }
        }
    }
    let mut next_start = line.glyphs.len();
    for caption in captions.iter_mut().rev() {
        include_attached_translation(caption, next_start);
        next_start = caption.span.start;
    }
    captions
}

/// Extends `caption` by a translation that has no space before the value, as in
/// "MODEL/MODELETE100". The boundary is a guess, so the caption loses weight.
fn include_attached_translation(caption: &mut Caption, next_caption_start: usize) {
    let value = Span {
        end: next_caption_start,
        ..caption.span.suffix()
    }
    .trim();
    if !caption.announces_identifier() || !value.follows_slash() {
        return;
    }
    let translation = CAPTIONS
        .find_longest_prefix(value)
        .filter(|found| found.value.topic == caption.topic);
    if let Some(translation) = translation {
        caption.span.end = translation.span.end;
        caption.weight *= APPROXIMATE_MATCH_FACTOR;
    }
}

fn build_caption<'a>(found: TermMatch<'a, Meaning<'a>>, is_qualified: bool) -> Caption<'a> {
    let topic = match found.value.topic {
        NUMBER_TOPIC if is_qualified => OTHER_TOPIC,
        NUMBER_TOPIC => keys::SERIAL_NUMBER,
        topic => topic,
    };
    let match_factor = if found.is_exact {
        1.0
    } else {
        APPROXIMATE_MATCH_FACTOR
    };
    let context_factor = if is_qualified {
        QUALIFIED_CAPTION_FACTOR
    } else {
        1.0
    };
    let text = found.span.text();
    let has_certain_end = !is_followed_by_hyphen(found.span)
        && (found.is_delimited || text.contains('/') || text.ends_with(char::is_lowercase));
    Caption {
        span: found.span,
        topic,
        weight: found.value.weight * match_factor * context_factor,
        has_certain_end,
    }
}

/// Whether `found` is a segment of a code, as "SN" is in "AB12-SN-4".
fn is_inside_code(found: &TermMatch<Meaning>) -> bool {
    let prefix = found.span.prefix();
    let is_joined = prefix.text().ends_with(['-', '/', '.']);
    let follows_code = prefix
        .split_words()
        .last()
        .is_some_and(|word| word.has_digit());
    is_joined && follows_code && !(found.is_exact && found.span.suffix().text().starts_with(':'))
}

/// Whether `found` starts a code, as "SF" does in "SF-1000".
fn is_code_prefix(found: &TermMatch<Meaning>) -> bool {
    let is_attached = !found.is_delimited || is_followed_by_hyphen(found.span);
    is_attached
        && is_abbreviation(found.span)
        && ![keys::SERIAL_NUMBER, keys::MODEL].contains(&found.value.topic)
}

fn is_abbreviation(span: Span) -> bool {
    span.glyphs().len() <= 3
        && span
            .glyphs()
            .iter()
            .all(|glyph| glyph.value.is_ascii_uppercase() || glyph.value.is_ascii_digit())
}

fn is_adjacent(first: Span, second: Span) -> bool {
    Span {
        start: first.end,
        end: second.start,
        ..first
    }
    .trim()
    .is_empty()
}

/// Whether `found` is the translation or the number word of the caption before it.
fn is_continuation(previous: &Caption, found: TermMatch<Meaning>) -> bool {
    [previous.topic, NUMBER_TOPIC].contains(&found.value.topic)
        && found.is_delimited
        && !is_followed_by_hyphen(found.span)
}

/// Whether `found` only resembles a caption, as "SN" does in "Model SN236" or "Model: SN 236".
fn is_start_of_value(previous: &Caption, found: TermMatch<Meaning>) -> bool {
    let has_colon = found.span.suffix().text().trim_start().starts_with(':');
    previous.announces_identifier()
        && !has_colon
        && (is_abbreviation(found.span) || !found.is_delimited || is_followed_by_hyphen(found.span))
}

/// Whether `caption` modifies a caption directly after it, as in "Power supply model". Adjacent
/// captions of identifiers are the headings of a table.
fn is_qualifier(caption: &Caption) -> bool {
    !caption.announces_identifier() && caption.span.suffix().text().starts_with(' ')
}

fn is_followed_by_hyphen(span: Span) -> bool {
    span.suffix().split_words().first().is_some_and(|word| {
        word.start == span.end && word.text().starts_with('-') && word.has_digit()
    })
}

fn follows_word(span: Span) -> bool {
    span.prefix()
        .trim()
        .split_words()
        .last()
        .is_some_and(|word| !word.has_digit() && word.glyphs().len() > 2)
}
