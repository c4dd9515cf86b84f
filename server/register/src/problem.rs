use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::text::truncate_text;

const MAX_QUOTED_LENGTH: usize = 60;

/// `repeated_tag` and `rounded_number` are warnings: the row is imported. Every other code
/// rejects its row.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ImportProblemCode)]
pub enum ProblemCode {
    InvalidNumber,
    InvalidDate,
    UnknownCondition,
    TextTooLong,
    MissingName,
    ExtraCells,
    TotalRow,
    RepeatedHeader,
    AmbiguousTag,
    AmbiguousLocation,
    DuplicateField,
    LimitExceeded,
    InvalidAsset,
    RepeatedTag,
    RoundedNumber,
}

/// Why a row was rejected, or a warning about a row that was imported.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportRowProblem)]
pub struct RowProblem {
    /// The row number that a spreadsheet program shows.
    pub row_number: u32,
    /// Null when the problem concerns the whole row.
    #[schema(required)]
    pub column_name: Option<String>,
    pub code: ProblemCode,
    /// A sentence for the user.
    pub reason: String,
}

impl RowProblem {
    pub fn new(row_number: u32, code: ProblemCode, reason: impl Into<String>) -> Self {
        Self {
            row_number,
            column_name: None,
            code,
            reason: reason.into(),
        }
    }

    /// A problem whose reason is the quoted `value` followed by `predicate`.
    pub fn for_value(row_number: u32, code: ProblemCode, value: &str, predicate: &str) -> Self {
        let quoted = truncate_text(value, MAX_QUOTED_LENGTH);
        let ellipsis = if quoted.len() < value.len() {
            "…"
        } else {
            ""
        };
        Self::new(
            row_number,
            code,
            format!("“{quoted}{ellipsis}” {predicate}"),
        )
    }

    pub fn with_column(self, column_name: &str) -> Self {
        Self {
            column_name: Some(column_name.to_owned()),
            ..self
        }
    }
}
