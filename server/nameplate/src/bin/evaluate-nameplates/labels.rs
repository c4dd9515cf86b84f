//! The expected values of the photos, one JSON object for each line of `labels.jsonl`.

use std::collections::HashMap;
use std::fs;
use std::path::Path;

use anyhow::{Context, Result};
use serde::Deserialize;

#[derive(Default, Deserialize)]
#[serde(default)]
pub struct Label {
    pub file: String,
    pub brand: Option<String>,
    pub brand_alternatives: Vec<String>,
    pub model: Option<String>,
    pub model_alternatives: Vec<String>,
    pub serial_number: Option<String>,
    pub barcodes: Vec<String>,
    /// Ratings by name. Semicolons separate several values, and an absent name is not scored.
    pub fields: HashMap<String, Option<String>>,
    /// The names of the null fields that the plate has, but that the photo does not show legibly.
    pub unreadable: Vec<String>,
}

pub fn read_labels(path: &Path) -> Result<Vec<Label>> {
    let content =
        fs::read_to_string(path).with_context(|| format!("cannot read {}", path.display()))?;
    let labels = serde_json::Deserializer::from_str(&content).into_iter();
    labels
        .collect::<Result<_, _>>()
        .with_context(|| format!("cannot parse {}", path.display()))
}
