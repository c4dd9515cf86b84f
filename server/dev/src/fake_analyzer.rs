use async_trait::async_trait;
use platemark_nameplate::{
    AnalysisInput, AnalysisOutput, PhotoSlot, Proposal, ProposalSource, REVIEW_THRESHOLD, TextLine,
};
use platemark_server::analyzer::Analyzer;

/// A field's key, value and confidence.
type FixedValue = (&'static str, &'static str, f32);

const COMPOSED_VALUES: [FixedValue; 2] = [
    ("name", "Centrifugal pump", 0.9),
    ("description", "Veltrona CP 40-160 centrifugal pump", 0.9),
];
const RECOGNIZED_VALUES: [FixedValue; 3] = [
    ("brand", "Veltrona", 0.97),
    ("model", "CP 40-160", 0.92),
    ("serialNumber", "48B0-2291", 0.4),
];
const UNCERTAIN_CHARACTER_INDEXES: [usize; 2] = [2, 3];

/// Proposes the same values for any photo, among them a serial number with low confidence.
pub struct FakeAnalyzer;

#[async_trait]
impl Analyzer for FakeAnalyzer {
    async fn analyze(&self, input: AnalysisInput) -> anyhow::Result<AnalysisOutput> {
        let has_nameplate = input
            .photos
            .iter()
            .any(|photo| photo.slot == PhotoSlot::Nameplate);
        let slot = if has_nameplate {
            PhotoSlot::Nameplate
        } else {
            PhotoSlot::Equipment
        };
        let mut proposals = Vec::from(COMPOSED_VALUES.map(|value| build_proposal(value, None)));
        let mut text_lines = Vec::new();
        for (line_index, value) in RECOGNIZED_VALUES.into_iter().enumerate() {
            let bounding_polygon = get_line_polygon(line_index);
            let proposal = build_proposal(
                value,
                Some(ProposalSource {
                    slot,
                    bounding_polygon,
                }),
            );
            text_lines.push(TextLine {
                text: proposal.value.clone(),
                confidence: proposal.confidence,
                slot,
                bounding_polygon,
                low_confidence_indexes: proposal.low_confidence_indexes.clone(),
            });
            proposals.push(proposal);
        }
        Ok(AnalysisOutput {
            proposals,
            text_lines,
            model: "fake".to_owned(),
        })
    }
}

fn build_proposal(
    (key, value, confidence): FixedValue,
    source: Option<ProposalSource>,
) -> Proposal {
    let low_confidence_indexes = if confidence < REVIEW_THRESHOLD {
        UNCERTAIN_CHARACTER_INDEXES.into()
    } else {
        Vec::new()
    };
    Proposal {
        key: key.to_owned(),
        value: value.to_owned(),
        confidence,
        source,
        low_confidence_indexes,
    }
}

fn get_line_polygon(line_index: usize) -> [[f32; 2]; 4] {
    let top = 0.25 + 0.2 * line_index as f32;
    let bottom = top + 0.1;
    [[0.25, top], [0.75, top], [0.75, bottom], [0.25, bottom]]
}
