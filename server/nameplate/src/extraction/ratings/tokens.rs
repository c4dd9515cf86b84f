//! Splits a line into the numbers and the units of its ratings.

use std::collections::HashMap;
use std::sync::LazyLock;

use crate::extraction::data_file::parse_terms;
use crate::extraction::patterns::define_pattern;
use crate::extraction::text::Span;
use crate::folding::fold_glyphs;

/// A shorter unknown word that touches a number makes it part of a code, as in "R410A".
const MIN_PROSE_WORD_LENGTH: usize = 4;

define_pattern!(
    TOKEN,
    r"(?i:(?:[1ru]|tr|giri)?/ ?min|min ?-?1)",
    r"|[0-9]{3}~[0-9]{3}",
    r"|[0-9][0-9O]*(?:[.,][0-9O]+)?(?:(?:-| ?/ ?| - )[0-9][0-9O]*(?:[.,][0-9O]+)?)*",
    r"|(?:[A-Za-z]\.)+[A-Za-z](?-u:\b)|[A-Za-z]+(?:0[A-Za-z]{2,})?",
);

define_pattern!(UNIT_OR_SPACE, r"[A-NP-Za-z][A-Za-z]*| ");

#[derive(Clone, Copy, PartialEq)]
pub struct Unit {
    /// The key of the field that the unit measures.
    pub key: &'static str,
    pub symbol: &'static str,
}

#[derive(Clone, Copy, PartialEq)]
pub enum TokenKind {
    /// One number, a range or alternatives: "4.8", "100-240", "208/230".
    Number,
    Unit(Unit),
    Qualifier,
    Word,
}

#[derive(Clone, Copy)]
pub struct Token<'a> {
    pub span: Span<'a>,
    pub kind: TokenKind,
}

static KNOWN_WORDS: LazyLock<HashMap<String, TokenKind>> = LazyLock::new(|| {
    let terms = parse_terms(include_str!("../../../data/units.txt")).into_iter();
    terms
        .map(|(header, term)| {
            let unit = header
                .split_once(' ')
                .map(|(key, symbol)| Unit { key, symbol });
            (
                fold_unit(term),
                unit.map_or(TokenKind::Qualifier, TokenKind::Unit),
            )
        })
        .collect()
});

/// Returns the tokens of `line` without its qualifiers. All parts of a code count as words.
pub fn split_tokens(line: Span) -> Vec<Token> {
    let mut tokens: Vec<_> = line
        .find_matches(&TOKEN)
        .into_iter()
        .map(|span| Token {
            span,
            kind: classify_token(&span.text()),
        })
        .collect();
    for word in line.split_words() {
        let is_code_part = |token: &Token| {
            token.kind == TokenKind::Word && token.span.glyphs().len() < MIN_PROSE_WORD_LENGTH
        };
        if tokens
            .iter()
            .any(|token| token.span.overlaps(word) && is_code_part(token))
        {
            tokens
                .iter_mut()
                .filter(|token| token.span.overlaps(word))
                .for_each(|token| token.kind = TokenKind::Word);
        }
    }
    let is_phase_count = |token: &Token| {
        ["1", "3"].contains(&token.span.text().as_str())
            && token.span.suffix().text().starts_with('~')
    };
    tokens.retain(|token| token.kind != TokenKind::Qualifier && !is_phase_count(token));
    merge_repeated_units(&mut tokens);
    tokens
}

/// Makes one number of "100V-240V" and of "50Hz/60Hz".
fn merge_repeated_units(tokens: &mut Vec<Token>) {
    let is_repetition = |[first_number, first_unit, second_number, second_unit]: &[Token; 4]| {
        let separator = Span {
            end: second_number.span.start,
            ..first_unit.span.suffix()
        }
        .text();
        [first_number.kind, second_number.kind] == [TokenKind::Number; 2]
            && matches!(first_unit.kind, TokenKind::Unit(_))
            && first_unit.kind == second_unit.kind
            && ["-", "/"].contains(&separator.trim())
    };
    while let Some(index) = tokens.array_windows().position(is_repetition) {
        tokens[index].span.end = tokens[index + 2].span.end;
        tokens.drain(index + 1..=index + 2);
    }
}

fn classify_token(text: &str) -> TokenKind {
    let is_number =
        text.starts_with(|first: char| first.is_ascii_digit()) && !text.ends_with(['n', 'N']);
    if is_number {
        TokenKind::Number
    } else {
        KNOWN_WORDS
            .get(&fold_unit(text))
            .copied()
            .unwrap_or(TokenKind::Word)
    }
}

/// Keeps "/min" apart from "min".
fn fold_unit(text: &str) -> String {
    text.split('/')
        .map(fold_glyphs)
        .collect::<Vec<_>>()
        .join("/")
}

/// Returns the text of a number token without spaces and inner units, and with 0 for a misread O.
pub fn normalize_number(span: Span) -> String {
    UNIT_OR_SPACE
        .replace_all(&span.text(), "")
        .replace('O', "0")
        .replace('~', "-")
}
