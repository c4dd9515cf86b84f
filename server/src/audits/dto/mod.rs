mod audit;
mod chunk;
mod observation;
mod results;

pub use self::{
    audit::{Audit, AuditInput},
    chunk::{AuditChunk, AuditChunkInput},
    observation::{AuditObservation, AuditObservationInput, LastObservation},
    results::{
        AuditCounts, AuditOutcome, AuditPage, AuditQuery, AuditResult, AuditResultPage,
        AuditResultQuery, AuditSummary,
    },
};
use crate::folders::MAX_FOLDER_DEPTH;

/// The deepest folder's path, and a location in it.
const MAX_NODE_PATH_LENGTH: usize = MAX_FOLDER_DEPTH + 1;
