//! Converts between stored records and the types of the nameplate library.

use platemark_entity::{
    analysis::{Proposal, ProposalSource, TextLine},
    asset::PhotoSlot,
    custom_fields::{FieldDef, FieldKind},
};
use platemark_nameplate as nameplate;

pub fn to_library_field(field_def: FieldDef) -> nameplate::FieldDefinition {
    nameplate::FieldDefinition {
        key: field_def.key,
        label: field_def.label,
        kind: match field_def.kind {
            FieldKind::Text => nameplate::FieldKind::Text,
            FieldKind::Number => nameplate::FieldKind::Number,
            FieldKind::Date => nameplate::FieldKind::Date,
            FieldKind::Select => nameplate::FieldKind::Select {
                options: field_def.options.unwrap_or_default(),
            },
        },
    }
}

pub fn to_library_slot(slot: PhotoSlot) -> nameplate::PhotoSlot {
    match slot {
        PhotoSlot::Equipment => nameplate::PhotoSlot::Equipment,
        PhotoSlot::Nameplate => nameplate::PhotoSlot::Nameplate,
        PhotoSlot::Detail => nameplate::PhotoSlot::Detail,
    }
}

pub fn to_stored_proposal(proposal: nameplate::Proposal) -> Proposal {
    Proposal {
        key: proposal.key,
        value: replace_nul(&proposal.value),
        confidence: proposal.confidence,
        source: proposal.source.map(|source| ProposalSource {
            slot: to_stored_slot(source.slot),
            bounding_polygon: source.bounding_polygon,
        }),
        low_confidence_indexes: proposal.low_confidence_indexes,
    }
}

pub fn to_stored_text_line(line: nameplate::TextLine) -> TextLine {
    TextLine {
        text: replace_nul(&line.text),
        confidence: line.confidence,
        slot: to_stored_slot(line.slot),
        bounding_polygon: line.bounding_polygon,
        low_confidence_indexes: line.low_confidence_indexes,
    }
}

fn to_stored_slot(slot: nameplate::PhotoSlot) -> PhotoSlot {
    match slot {
        nameplate::PhotoSlot::Equipment => PhotoSlot::Equipment,
        nameplate::PhotoSlot::Nameplate => PhotoSlot::Nameplate,
        nameplate::PhotoSlot::Detail => PhotoSlot::Detail,
    }
}

/// A barcode can hold NUL characters, which PostgreSQL cannot store.
fn replace_nul(text: &str) -> String {
    text.replace('\0', " ")
}
