use chrono::{NaiveDate, NaiveDateTime};

pub struct AuditReport {
    pub name: String,
    pub client_name: String,
    pub inventory_name: String,
    /// Empty for the whole inventory.
    pub scope_path: String,
    pub author: String,
    pub date: NaiveDate,
    /// The offset of every time in the report.
    pub utc_offset_minutes: i32,
    pub start: Attribution,
    /// `None` while the audit is in progress.
    pub finish: Option<Attribution>,
    /// Exceeds the expected assets in `results` while a part of the list has not been uploaded.
    pub expected_count: usize,
    /// Ordered by outcome.
    pub results: Vec<ResultRow>,
}

impl AuditReport {
    pub(super) fn count_results(&self, outcome: Outcome) -> usize {
        self.results
            .iter()
            .filter(|row| row.outcome == outcome)
            .count()
    }

    pub(super) fn get_outcome_label(&self, outcome: Outcome) -> &'static str {
        match outcome {
            Outcome::Missing if self.finish.is_none() => "Not seen yet",
            Outcome::Missing => "Missing",
            Outcome::Misplaced => "Misplaced",
            Outcome::Unexpected => "Unexpected",
            Outcome::Found => "Found",
        }
    }
}

/// In the order of the report, which starts with what needs attention.
#[derive(Clone, Copy, Eq, Ord, PartialEq, PartialOrd)]
pub enum Outcome {
    Missing,
    Misplaced,
    Unexpected,
    Found,
}

/// Who did something, and when.
pub struct Attribution {
    pub person: String,
    pub time: NaiveDateTime,
}

pub struct ResultRow {
    pub outcome: Outcome,
    pub tag: String,
    pub name: String,
    pub serial_number: String,
    pub expected_path: String,
    pub observed_path: String,
    pub attribution: Option<Attribution>,
    /// How the asset was observed, such as "Scanned".
    pub method: &'static str,
    pub note: String,
}

/// One entry of the audit's log.
pub struct ObservationRow {
    pub attribution: Attribution,
    pub method: &'static str,
    pub tag: String,
    pub name: String,
    pub observed_path: String,
    pub note: String,
}
