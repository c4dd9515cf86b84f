//! Reads an audit from one snapshot and hands it to `platemark_reports`.

mod observations;
mod report;
mod texts;
mod write;

pub use self::write::{check_audit_request, write_audit_report};
