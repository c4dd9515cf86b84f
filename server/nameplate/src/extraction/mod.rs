//! Turns recognised text into proposals.

use crate::recognition::{RecognisedLine, RecognisedPhoto};
use crate::types::{AnalysisOutput, Proposal, ProposalSource, TextLine};

const CAPTIONS: [(&str, &[&str]); 2] = [
    ("serialNumber", &["SERIALNO", "SERIAL", "S/N"]),
    ("model", &["MODELNO", "MODEL", "TYPE"]),
];

pub fn extract_fields(photos: &[RecognisedPhoto]) -> AnalysisOutput {
    let text_lines: Vec<_> = photos
        .iter()
        .flat_map(|photo| photo.lines.iter().map(|line| build_text_line(photo, line)))
        .collect();
    let proposals = CAPTIONS
        .iter()
        .filter_map(|(key, captions)| {
            text_lines
                .iter()
                .find_map(|line| propose_value(key, captions, line))
        })
        .collect();
    AnalysisOutput {
        proposals,
        text_lines,
        model: "PP-OCRv4".to_owned(),
    }
}

fn build_text_line(photo: &RecognisedPhoto, line: &RecognisedLine) -> TextLine {
    TextLine {
        text: line
            .characters
            .iter()
            .map(|character| character.value)
            .collect(),
        confidence: line.mean_probability(),
        slot: photo.slot,
        bounding_polygon: photo.to_polygon(line.bounds),
        low_confidence_indexes: Vec::new(),
    }
}

fn propose_value(key: &str, captions: &[&str], line: &TextLine) -> Option<Proposal> {
    let text = line.text.to_uppercase();
    let value = captions
        .iter()
        .find_map(|caption| text.strip_prefix(caption))?
        .trim_matches([':', '.']);
    (!value.is_empty()).then(|| Proposal {
        key: key.to_owned(),
        value: value.to_owned(),
        confidence: line.confidence / 2.0,
        source: Some(ProposalSource {
            slot: line.slot,
            bounding_polygon: line.bounding_polygon,
        }),
        low_confidence_indexes: Vec::new(),
    })
}
