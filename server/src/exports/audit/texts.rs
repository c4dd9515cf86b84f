//! The wording that results and observations share.

use chrono::{DateTime, Utc};
use platemark_entity::{audit_observation::ObservationKind, export_job};
use platemark_reports::audit::Attribution;

pub const LATE_NOTE: &str = "Received after the finish";
pub const UNKNOWN_CODE_NAME: &str = "Not in this inventory";

pub fn build_attribution(
    export: &export_job::Model,
    email: Option<String>,
    instant: DateTime<Utc>,
) -> Attribution {
    Attribution {
        person: email.unwrap_or_else(|| "Deleted account".to_owned()),
        time: export.get_local_time(instant),
    }
}

pub fn get_method_label(kind: ObservationKind) -> &'static str {
    match kind {
        ObservationKind::Scan => "Scanned",
        ObservationKind::Manual => "Ticked off",
        ObservationKind::Undo => "Undo",
    }
}

/// Joins the notes whose condition is true.
pub fn join_notes(notes: &[(bool, &str)]) -> String {
    let texts = notes
        .iter()
        .filter(|(applies, _)| *applies)
        .map(|(_, text)| *text);
    texts.collect::<Vec<_>>().join("\n")
}
