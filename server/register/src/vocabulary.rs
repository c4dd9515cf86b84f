//! The words of real registers, from the files in `vocabulary/`.

use std::collections::{HashMap, HashSet};
use std::sync::LazyLock;

use serde::Deserialize;

use crate::mapping::{Concept, Condition};
use crate::text::{is_digits, normalize_term};

const FILES: [&str; 9] = [
    include_str!("../vocabulary/english.json"),
    include_str!("../vocabulary/german.json"),
    include_str!("../vocabulary/spanish.json"),
    include_str!("../vocabulary/french.json"),
    include_str!("../vocabulary/portuguese.json"),
    include_str!("../vocabulary/snipe-it.json"),
    include_str!("../vocabulary/shelf.json"),
    include_str!("../vocabulary/homebox.json"),
    include_str!("../vocabulary/currencies.json"),
];
/// Longer cells are not looked up.
const MAX_TERM_BYTES: usize = 32;

#[derive(Default, Deserialize)]
#[serde(default, deny_unknown_fields, rename_all = "camelCase")]
struct VocabularyFile {
    headers: HashMap<Concept, Vec<String>>,
    /// Headers of the starter types' fields, by field key.
    fields: HashMap<String, Vec<String>>,
    /// Words that add nothing to a header: "asset" and "of" in "Location of asset".
    stop_words: Vec<String>,
    /// Words that mark a column as a name: "name" in "Location name".
    name_words: Vec<String>,
    /// Words that mark digits as a code and not a quantity: "zip", "version".
    code_words: Vec<String>,
    conditions: HashMap<Condition, Vec<String>>,
    /// What people type for "no value".
    placeholders: Vec<String>,
    totals: Vec<String>,
    /// January to December.
    months: Vec<String>,
    /// Symbols, by currency code.
    currencies: HashMap<String, Vec<String>>,
}

#[derive(Default)]
pub(crate) struct Vocabulary {
    pub concepts: HashMap<String, Concept>,
    pub field_keys: HashMap<String, String>,
    pub stop_words: HashSet<String>,
    pub name_words: HashSet<String>,
    pub code_words: HashSet<String>,
    conditions: HashMap<String, Condition>,
    placeholders: HashSet<String>,
    totals: HashSet<String>,
    months: Vec<(String, u32)>,
    currencies: HashMap<String, String>,
}

#[expect(
    clippy::expect_used,
    reason = "the files are compiled in, and every test loads them"
)]
pub(crate) static VOCABULARY: LazyLock<Vocabulary> = LazyLock::new(|| {
    let mut vocabulary = Vocabulary::default();
    for json in FILES {
        vocabulary.add_file(serde_json::from_str(json).expect("vocabulary file is invalid"));
    }
    vocabulary
});

impl Vocabulary {
    fn add_file(&mut self, file: VocabularyFile) {
        self.concepts
            .extend(index_by_term(file.headers, normalize_term));
        self.field_keys
            .extend(index_by_term(file.fields, normalize_term));
        self.conditions
            .extend(index_by_term(file.conditions, normalize_term));
        self.currencies
            .extend(index_by_term(file.currencies, str::to_lowercase));
        self.stop_words.extend(normalize_terms(&file.stop_words));
        self.name_words.extend(normalize_terms(&file.name_words));
        self.code_words.extend(normalize_terms(&file.code_words));
        self.totals.extend(normalize_terms(&file.totals));
        self.months.extend(normalize_terms(&file.months).zip(1..));
        self.placeholders.extend(file.placeholders);
    }
}

fn normalize_terms(terms: &[String]) -> impl Iterator<Item = String> {
    terms.iter().map(|term| normalize_term(term))
}

fn index_by_term<Meaning: Clone>(
    terms_by_meaning: HashMap<Meaning, Vec<String>>,
    normalize: fn(&str) -> String,
) -> impl Iterator<Item = (String, Meaning)> {
    terms_by_meaning
        .into_iter()
        .flat_map(move |(meaning, terms)| {
            terms
                .into_iter()
                .map(move |term| (normalize(&term), meaning.clone()))
        })
}

/// Whether `text` stands for "no value": `N/A`, `unknown`, or punctuation only.
pub fn is_placeholder(text: &str) -> bool {
    !text.contains(char::is_alphanumeric)
        || (text.len() <= MAX_TERM_BYTES && VOCABULARY.placeholders.contains(&text.to_lowercase()))
}

pub(crate) fn is_total_label(text: &str) -> bool {
    text.len() <= MAX_TERM_BYTES && VOCABULARY.totals.contains(&normalize_term(text))
}

pub(crate) fn find_condition(text: &str) -> Option<Condition> {
    VOCABULARY.conditions.get(&normalize_term(text)).copied()
}

/// The code of the currency that `symbol` stands for.
pub(crate) fn find_currency(symbol: &str) -> Option<&'static str> {
    VOCABULARY
        .currencies
        .get(&symbol.to_lowercase())
        .map(String::as_str)
}

/// The number of the month that `text` names in full, or abbreviates to three letters or more.
pub(crate) fn find_month(text: &str) -> Option<u32> {
    if is_digits(text) {
        return None;
    }
    let prefix = normalize_term(text);
    let mut months = VOCABULARY
        .months
        .iter()
        .filter(|(name, _)| name.starts_with(&prefix));
    let &(_, month) = months.next()?;
    (prefix.len() >= 3 && months.all(|&(_, other_month)| other_month == month)).then_some(month)
}
