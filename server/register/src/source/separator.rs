use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{collect_sample, delimited};
use crate::layout::count_known_headers;
use crate::row::Row;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ImportSeparator)]
pub enum Separator {
    Comma,
    Semicolon,
    Tab,
    Pipe,
}

/// Compared field by field, in this order.
#[derive(PartialEq, Eq, PartialOrd, Ord)]
struct SeparatorScore {
    known_header_count: usize,
    consistent_row_count: usize,
    cell_count: usize,
}

impl Separator {
    pub(crate) fn as_byte(self) -> u8 {
        match self {
            Self::Comma => b',',
            Self::Semicolon => b';',
            Self::Tab => b'\t',
            Self::Pipe => b'|',
        }
    }

    /// A tie goes to the later candidate, which is rarer inside values. A file of one column is
    /// read with tabs, so that its commas stay in their cells.
    pub(crate) fn detect(text: &str) -> Self {
        [Self::Comma, Self::Pipe, Self::Semicolon, Self::Tab]
            .into_iter()
            .filter_map(|separator| Some((score_separator(text, separator)?, separator)))
            .max_by(|(left, _), (right, _)| left.cmp(right))
            .map_or(Self::Tab, |(_, separator)| separator)
    }
}

/// `None` when `separator` splits neither a row of known headers nor most rows.
fn score_separator(text: &str, separator: Separator) -> Option<SeparatorScore> {
    let mut rows: Vec<Row> = Vec::new();
    // The rows before an error still count. Reading with the chosen separator reports the error.
    delimited::visit_rows(text, separator, &mut collect_sample(&mut rows)).ok();
    let row_count = rows.len();
    rows.retain(|row| row.cells.len() > 1);

    let count_rows = |cell_count| {
        rows.iter()
            .filter(|row| row.cells.len() == cell_count)
            .count()
    };
    let (consistent_row_count, cell_count) = rows
        .iter()
        .map(|row| (count_rows(row.cells.len()), row.cells.len()))
        .max()?;
    let known_header_count = rows.iter().map(count_known_headers).max()?;
    (known_header_count > 0 || rows.len() * 2 > row_count).then_some(SeparatorScore {
        known_header_count,
        consistent_row_count,
        cell_count,
    })
}
