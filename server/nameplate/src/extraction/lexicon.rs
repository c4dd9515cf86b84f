//! Finds known terms in a line despite misread glyphs and missing spaces.

use std::collections::BTreeMap;

use super::text::{Glyph, Span};
use crate::folding::{count_digits, count_edits, fold_glyph, fold_glyphs, fold_text};

/// A shorter term occurs by chance inside identifiers, so it must match as a whole and exactly.
const MIN_DISTINCTIVE_LENGTH: usize = 5;
const MIN_LENGTH_FOR_TWO_EDITS: usize = 11;
const MAX_TERM_LENGTH: usize = 32;
const MIN_SEPARATOR_PROBABILITY: f32 = 0.5;

struct Entry<T> {
    value: T,
    digit_count: usize,
    last_word_length: usize,
    folded_words: Vec<String>,
}

impl<T> Entry<T> {
    /// The recognizer omits and inserts spaces, but does not move them. With as many words as the
    /// term, `words` is compared word by word, so that "Mode in" differs from "Model N".
    fn count_edits(&self, words: &[String]) -> usize {
        if words.len() != self.folded_words.len() {
            return count_edits(&self.folded_words.concat(), &words.concat());
        }
        let pairs = self.folded_words.iter().zip(words);
        pairs.map(|(own, other)| count_edits(own, other)).sum()
    }
}

pub struct Lexicon<T> {
    /// Indexed by the length of the folded term.
    entries: Vec<BTreeMap<String, Entry<T>>>,
}

#[derive(Clone, Copy)]
pub struct TermMatch<'a, T> {
    pub span: Span<'a>,
    pub value: T,
    pub is_exact: bool,
    /// Whether a space, punctuation or the end of the line follows the term.
    pub is_delimited: bool,
}

impl<T: Copy> Lexicon<T> {
    /// Of several terms with the same folded form, the first one is kept.
    pub fn new(terms: impl IntoIterator<Item = (impl AsRef<str>, T)>) -> Self {
        let mut entries: Vec<_> = (0..=MAX_TERM_LENGTH).map(|_| BTreeMap::new()).collect();
        for (term, value) in terms {
            let term = term.as_ref();
            let key = fold_glyphs(term);
            let last_word = term.split([' ', '.', '-']).rfind(|word| !word.is_empty());
            let last_word_length = fold_text(last_word.unwrap_or_default()).len();
            if let Some(same_length) = entries.get_mut(key.len()) {
                same_length.entry(key).or_insert(Entry {
                    value,
                    digit_count: count_digits(term),
                    last_word_length,
                    folded_words: fold_words(term),
                });
            }
        }
        Self { entries }
    }

    pub fn get_value(&self, term: &str) -> Option<T> {
        self.get_entry(&fold_glyphs(term)).map(|entry| entry.value)
    }

    /// Returns the longest terms of `text` from left to right, without overlaps.
    pub fn find_terms<'a>(&self, text: Span<'a>) -> Vec<TermMatch<'a, T>> {
        let mut matches: Vec<TermMatch<T>> = Vec::new();
        for start in text.start..text.end {
            let is_free = matches
                .last()
                .is_none_or(|previous| previous.span.end <= start);
            if is_free && is_word_start(&text.line.glyphs, start) {
                matches.extend(self.match_prefix(Span { start, ..text }));
            } else if is_free && follows_digit(&text.line.glyphs, start) {
                matches.extend(
                    self.match_prefix(Span { start, ..text })
                        .filter(is_punctuated),
                );
            }
        }
        matches
    }

    /// Returns the longest term that `text` starts with, wherever in a word that term ends.
    pub fn find_longest_prefix<'a>(&self, text: Span<'a>) -> Option<TermMatch<'a, T>> {
        let prefixes = (text.start + 1..=text.end)
            .rev()
            .map(|end| Span { end, ..text });
        prefixes.filter(|span| !span.has_digit()).find_map(|span| {
            let entry = self.get_entry(&fold_glyphs(&span.text()))?;
            (entry.last_word_length > 1).then(|| TermMatch {
                span,
                value: entry.value,
                is_exact: true,
                is_delimited: is_delimited(span),
            })
        })
    }

    fn match_prefix<'a>(&self, text: Span<'a>) -> Option<TermMatch<'a, T>> {
        let mut key = String::new();
        let mut best_match: Option<TermMatch<T>> = None;
        for (end, glyph) in (text.start + 1..).zip(text.glyphs()) {
            if glyph.value == ':' || key.len() >= MAX_TERM_LENGTH {
                break;
            }
            let Some(folded) = fold_glyph(glyph.value) else {
                continue;
            };
            key.push(folded);
            let span = Span { end, ..text };
            // An edit must not extend a complete term by the first word of its value.
            let extends_term = best_match.is_some_and(|found| {
                found.is_exact
                    && found.is_delimited
                    && end - found.span.end <= MIN_DISTINCTIVE_LENGTH
            });
            let found = self
                .match_exactly(span, &key)
                .filter(|_| {
                    !best_match
                        .is_some_and(|shorter| self.takes_start_of_value(shorter.span, span, &key))
                })
                .or_else(|| {
                    if extends_term {
                        None
                    } else {
                        self.match_approximately(span, &key)
                    }
                });
            best_match = found.or(best_match);
        }
        best_match
    }

    /// Whether the term in `longer` is the term in `shorter` with the first letters of its value,
    /// as "Modèle" is in "Model ECO200".
    fn takes_start_of_value(&self, shorter: Span, longer: Span, key: &str) -> bool {
        let extension = Span {
            start: shorter.end,
            ..longer
        };
        let letters = extension.trim().text();
        let splits_word = self
            .get_entry(key)
            .is_some_and(|entry| letters.len() < entry.last_word_length);
        let is_detached = extension.glyphs().iter().any(|glyph| {
            !glyph.value.is_alphanumeric() && glyph.probability >= MIN_SEPARATOR_PROBABILITY
        });
        // Few values start with the letter O, and "Modelo" ends with it.
        let is_attached_to_value = key.len() > MIN_DISTINCTIVE_LENGTH
            && !is_delimited(longer)
            && letters.len() == 1
            && letters != "O";
        splits_word
            && letters.len() <= 2
            && letters
                .chars()
                .all(|value| value.is_ascii_uppercase() || value.is_ascii_digit())
            && (is_detached || is_attached_to_value)
    }

    fn match_exactly<'a>(&self, span: Span<'a>, key: &str) -> Option<TermMatch<'a, T>> {
        let entry = self.get_entry(key)?;
        let text = span.text();
        let misread_digit_count = count_digits(&text).saturating_sub(entry.digit_count);
        let is_delimited = is_delimited(span);
        // A final one-letter word, as in "Serial N", could be the first character of the value.
        let has_valid_end =
            is_delimited || (entry.last_word_length != 1 && can_precede_value(span, key));
        let is_valid = has_valid_end
            && entry.count_edits(&fold_span_words(span)) == 0
            && misread_digit_count <= (key.len() + usize::from(text.contains('/'))) / 3;
        is_valid.then_some(TermMatch {
            span,
            value: entry.value,
            is_exact: true,
            is_delimited,
        })
    }

    fn match_approximately<'a>(&self, span: Span<'a>, key: &str) -> Option<TermMatch<'a, T>> {
        let ends_with_digit = span.glyphs().last()?.value.is_ascii_digit();
        if key.len() + 1 < MIN_DISTINCTIVE_LENGTH
            || !is_delimited(span)
            || ends_with_digit
            || count_digits(&span.text()) > 1
        {
            return None;
        }
        let max_edit_count = if key.len() >= MIN_LENGTH_FOR_TWO_EDITS {
            2
        } else {
            1
        };
        let lengths = (key.len() - 1).max(MIN_DISTINCTIVE_LENGTH)..=key.len() + 1;
        let words = fold_span_words(span);
        let (_, entry) = lengths
            .filter_map(|length| self.entries.get(length))
            .flatten()
            .filter(|(term, _)| {
                term.bytes().next() == key.bytes().next()
                    || term.bytes().next_back() == key.bytes().next_back()
            })
            .map(|(_, entry)| (entry.count_edits(&words), entry))
            .filter(|(edit_count, _)| *edit_count <= max_edit_count)
            .min_by_key(|(edit_count, entry)| {
                (*edit_count, entry.folded_words.len().abs_diff(words.len()))
            })?;
        Some(TermMatch {
            span,
            value: entry.value,
            is_exact: false,
            is_delimited: true,
        })
    }

    fn get_entry(&self, key: &str) -> Option<&Entry<T>> {
        self.entries.get(key.len())?.get(key)
    }
}

fn fold_words(text: &str) -> Vec<String> {
    text.split(|value| fold_glyph(value).is_none())
        .filter(|word| !word.is_empty())
        .map(fold_glyphs)
        .collect()
}

/// Like `fold_words`, and ignores an improbable space or punctuation mark.
fn fold_span_words(span: Span) -> Vec<String> {
    let glyphs = span.glyphs().iter().filter(|glyph| {
        fold_glyph(glyph.value).is_some() || glyph.probability >= MIN_SEPARATOR_PROBABILITY
    });
    fold_words(&glyphs.map(|glyph| glyph.value).collect::<String>())
}

fn is_word_start(glyphs: &[Glyph], index: usize) -> bool {
    let current = glyphs[index].value;
    let previous = index
        .checked_sub(1)
        .map_or(' ', |previous_index| glyphs[previous_index].value);
    let is_capitalised = current.is_uppercase()
        && glyphs
            .get(index + 1..index + 3)
            .is_some_and(|next| next.iter().all(|glyph| glyph.value.is_lowercase()));
    current.is_alphanumeric() && (!previous.is_alphanumeric() || is_capitalised)
}

fn follows_digit(glyphs: &[Glyph], index: usize) -> bool {
    index > 0 && glyphs[index - 1].value.is_ascii_digit() && glyphs[index].value.is_alphabetic()
}

/// Whether `found` is recognizable without a space before it, as "SER." is in "KX200SER.48".
fn is_punctuated<T>(found: &TermMatch<T>) -> bool {
    found.is_exact
        && found.span.glyphs().len() > 2
        && found.span.suffix().text().starts_with(['.', ':'])
}

fn is_delimited(span: Span) -> bool {
    let is_separator = |glyph: &Glyph| !glyph.value.is_alphanumeric();
    span.glyphs().last().is_some_and(is_separator)
        || span.suffix().glyphs().first().is_none_or(is_separator)
}

/// Whether the term in `span` can be followed by its value without a space.
fn can_precede_value(span: Span, key: &str) -> bool {
    let text = span.text();
    let next = span
        .suffix()
        .glyphs()
        .first()
        .map_or(' ', |glyph| glyph.value);
    let is_distinctive = key.len() >= MIN_DISTINCTIVE_LENGTH
        || text.contains('/')
        || text.ends_with(char::is_lowercase);
    !text.ends_with(|last: char| last.is_ascii_digit())
        && (next.is_ascii_digit() || (is_distinctive && next.is_uppercase()))
}
