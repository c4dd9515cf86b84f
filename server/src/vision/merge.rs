//! Adds the vision model's answer to the built-in result. The model can invent a plausible value,
//! so its values need confirmation unless recognised text or a barcode agrees.

use platemark_nameplate::{
    AnalysisOutput, FieldDefinition, Proposal, ProposalSource, REVIEW_THRESHOLD, TextLine,
    convert_field_value, fold_identifier, keys,
};

use super::{client::Answer, request::STANDARD_FIELDS};
use crate::validation::{MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH, check_text};

const CONFIRMED_CONFIDENCE: f32 = 0.8;
const UNCONFIRMED_CONFIDENCE: f32 = 0.5;

pub fn merge_answer(output: &mut AnalysisOutput, answer: &Answer, fields: &[FieldDefinition]) {
    let standard_values = STANDARD_FIELDS
        .iter()
        .filter_map(|(key, _)| Some((*key, get_text(answer, key)?.to_owned())));
    let custom_values = fields.iter().filter_map(|field| {
        Some((
            field.key.as_str(),
            convert_field_value(get_text(answer, &field.key)?, field)?,
        ))
    });
    for (key, value) in standard_values.chain(custom_values) {
        let proposal = match key {
            keys::NAME | keys::DESCRIPTION => Some(propose_summary(key, value)),
            _ => propose_value(output, key, value),
        };
        if let Some(proposal) = proposal {
            output.proposals.retain(|other| other.key != key);
            output.proposals.push(proposal);
        }
    }
}

/// Returns the value for `key` if it is text that an asset can store.
fn get_text<'a>(answer: &'a Answer, key: &str) -> Option<&'a str> {
    let text = answer.get(key)?.as_str()?.trim();
    let max_length = if key == keys::DESCRIPTION {
        MAX_LONG_TEXT_LENGTH
    } else {
        MAX_SHORT_TEXT_LENGTH
    };
    (!text.is_empty() && check_text(text, max_length, key).is_ok()).then_some(text)
}

/// A digit in a name or a description can belong to an invented identifier.
fn propose_summary(key: &str, value: String) -> Proposal {
    let is_confirmed = !value.contains(|character: char| character.is_ascii_digit());
    build_proposal(key, value, is_confirmed, None)
}

/// Returns `None` where the built-in proposal stands.
fn propose_value(output: &AnalysisOutput, key: &str, value: String) -> Option<Proposal> {
    let source = find_agreeing_source(output, &value);
    // The model confuses O and 0 as the recognizer does, so its agreement proves no character.
    let is_identifier = [keys::SERIAL_NUMBER, keys::MODEL].contains(&key);
    let Some(built_in) = output.proposals.iter().find(|proposal| proposal.key == key) else {
        let is_doubtful = is_identifier && is_in_doubtful_line(output, &value);
        let is_confirmed = source.is_some() && !is_doubtful;
        return Some(build_proposal(key, value, is_confirmed, source));
    };
    if built_in.confidence >= REVIEW_THRESHOLD || source.is_none() {
        return None;
    }
    let is_same_choice = fold_identifier(&built_in.value) == fold_identifier(&value);
    if is_identifier && is_same_choice && !built_in.low_confidence_indexes.is_empty() {
        return None;
    }
    Some(build_proposal(key, value, is_same_choice, source))
}

fn is_in_doubtful_line(output: &AnalysisOutput, value: &str) -> bool {
    output
        .text_lines
        .iter()
        .any(|line| shows_value(line, value) && !line.low_confidence_indexes.is_empty())
}

fn find_agreeing_source(output: &AnalysisOutput, value: &str) -> Option<ProposalSource> {
    let barcode = output
        .proposals
        .iter()
        .find(|proposal| proposal.key == keys::BARCODE && proposal.value == value);
    let line = output
        .text_lines
        .iter()
        .find(|line| shows_value(line, value));
    let line_source = line.map(|line| ProposalSource {
        slot: line.slot,
        bounding_polygon: line.bounding_polygon,
    });
    line_source.or_else(|| barcode?.source.clone())
}

/// Whether `value` equals consecutive whole words of `line`. A part of a word is a truncated value.
fn shows_value(line: &TextLine, value: &str) -> bool {
    let expected = fold_identifier(value);
    let words: Vec<_> = line.text.split([' ', ':']).map(fold_identifier).collect();
    (1..=words.len()).any(|word_count| {
        words
            .windows(word_count)
            .any(|window| window.concat() == expected)
    })
}

fn build_proposal(
    key: &str,
    value: String,
    is_confirmed: bool,
    source: Option<ProposalSource>,
) -> Proposal {
    let confidence = if is_confirmed {
        CONFIRMED_CONFIDENCE
    } else {
        UNCONFIRMED_CONFIDENCE
    };
    Proposal {
        key: key.to_owned(),
        value,
        confidence,
        source,
        low_confidence_indexes: Vec::new(),
    }
}
