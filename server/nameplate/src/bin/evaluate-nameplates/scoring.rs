//! Compares the output of an analysis with a label.

use platemark_nameplate::{AnalysisOutput, Proposal, REVIEW_THRESHOLD, fold_identifier, keys};

use crate::labels::Label;

/// The name of each rating in a label, and the key of its proposal.
pub const RATINGS: [(&str, &str); 8] = [
    ("voltage", keys::VOLTAGE),
    ("power", keys::POWER),
    ("frequency", keys::FREQUENCY),
    ("current", keys::RATED_CURRENT),
    ("rpm", keys::ROTATIONAL_SPEED),
    ("year", keys::MANUFACTURE_YEAR),
    ("refrigerant", keys::REFRIGERANT),
    ("ip_rating", keys::IP_RATING),
];
pub const STRICT_MODEL_METRIC: &str = "model (strict)";

/// The result for one field of one photo.
pub struct Outcome {
    pub file: String,
    pub metric: &'static str,
    /// The accepted values. Empty when the plate has no such field.
    pub expected_values: Vec<String>,
    pub proposal: Option<Proposal>,
    pub is_right: bool,
    pub is_in_text: bool,
}

impl Outcome {
    pub fn is_flagged(&self) -> bool {
        self.proposal
            .as_ref()
            .is_some_and(|proposal| proposal.confidence < REVIEW_THRESHOLD)
    }

    pub fn is_wrong(&self) -> bool {
        self.proposal.is_some() && !self.is_right
    }

    pub fn is_silent_error(&self) -> bool {
        self.is_wrong() && !self.is_flagged()
    }
}

pub fn score_photo(label: &Label, output: &AnalysisOutput) -> Vec<Outcome> {
    let text: String = output
        .text_lines
        .iter()
        .map(|line| fold_identifier(&line.text))
        .collect();
    let score_field = |metric: &'static str,
                       key: &str,
                       expected_values: Vec<String>,
                       fold: fn(&str) -> String| {
        let is_unreadable = label.unreadable.iter().any(|name| metric.starts_with(name));
        let proposal = output
            .proposals
            .iter()
            .find(|proposal| proposal.key == key)
            .cloned();
        let is_right = proposal.as_ref().is_some_and(|proposal| {
            expected_values
                .iter()
                .any(|value| fold(value) == fold(&proposal.value))
        });
        let is_in_text = expected_values
            .iter()
            .any(|value| text.contains(&fold_identifier(value)));
        // A label can list some of a plate's barcodes and mark the others as unreadable.
        let is_unknown =
            is_unreadable && (expected_values.is_empty() || (key == keys::BARCODE && !is_right));
        (!is_unknown).then(|| Outcome {
            file: label.file.clone(),
            metric,
            expected_values,
            proposal,
            is_right,
            is_in_text,
        })
    };
    let list_values = |value: &Option<String>, alternatives: &[String]| {
        value.iter().chain(alternatives).cloned().collect()
    };

    let mut outcomes = vec![
        score_field(
            "serial_number",
            keys::SERIAL_NUMBER,
            list_values(&label.serial_number, &[]),
            fold_identifier,
        ),
        score_field(
            "model",
            keys::MODEL,
            list_values(&label.model, &label.model_alternatives),
            fold_identifier,
        ),
        score_field(
            STRICT_MODEL_METRIC,
            keys::MODEL,
            list_values(&label.model, &[]),
            fold_identifier,
        ),
        score_field(
            "brand",
            keys::BRAND,
            list_values(&label.brand, &label.brand_alternatives),
            fold_identifier,
        ),
        score_field(
            "barcodes",
            keys::BARCODE,
            label.barcodes.clone(),
            fold_identifier,
        ),
    ];
    for (name, key) in RATINGS {
        if let Some(values) = label.fields.get(name) {
            let expected_values = values
                .iter()
                .flat_map(|values| values.split(';'))
                .map(|value| value.trim().to_owned());
            outcomes.push(score_field(
                name,
                key,
                expected_values.collect(),
                list_numbers,
            ));
        }
    }
    outcomes.into_iter().flatten().collect()
}

/// Reduces a rating to its distinct numbers, so that "60Hz/50Hz" equals "50/60 Hz".
fn list_numbers(rating: &str) -> String {
    let rating = rating.replace(',', ".");
    let parts = rating.split(|value: char| !value.is_ascii_digit() && value != '.');
    let mut numbers: Vec<f64> = parts.filter_map(|part| part.parse().ok()).collect();
    numbers.sort_by(f64::total_cmp);
    numbers.dedup();
    format!("{numbers:?}")
}
