use std::ops::ControlFlow;

use serde::{Deserialize, Serialize};

use crate::error::RegisterError;
use crate::layout::{detect_header_row, get_median, is_repeated_header, is_total_row};
use crate::limits::{MAX_COLUMN_COUNT, MAX_DATA_ROW_COUNT};
use crate::problem::{ProblemCode, RowProblem};
use crate::row::{Row, format_column_letters};
use crate::source::{Separator, Source, collect_sample};
use crate::text::{collapse_whitespace, truncate_text};

/// Longer than a field's label, so that the suffixes of an exported header fit.
const MAX_HEADER_LENGTH: usize = 220;

/// How to find the table in a file. A setting that is absent is detected.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ReadOptions {
    /// The name of a workbook's sheet.
    pub sheet: Option<String>,
    /// The row number of the header, starting at 1. 0 means that the file has no header.
    pub header_row: Option<u32>,
    /// A text file's WHATWG encoding label, such as `windows-1252`.
    pub encoding: Option<String>,
    pub separator: Option<Separator>,
}

/// The header row, which every data row is read against.
#[derive(Clone)]
pub(crate) struct Header {
    /// Row 0, without cells, when the file has no header.
    pub row: Row,
    /// The usual number of cells in a row of a text file with a header.
    expected_cell_count: Option<usize>,
}

impl Header {
    /// The header of a column, or its letters when it has none.
    pub fn get_column_name(&self, column_index: usize) -> String {
        match self
            .row
            .cells
            .get(column_index)
            .filter(|cell| !cell.is_empty())
        {
            Some(cell) => collapse_whitespace(truncate_text(&cell.text, MAX_HEADER_LENGTH)),
            None => format!("Column {}", format_column_letters(column_index)),
        }
    }

    /// Why `row` is not an asset under any mapping.
    pub fn find_layout_problem(&self, row: &Row) -> Option<RowProblem> {
        let (code, reason) = if is_repeated_header(row, &self.row) {
            (ProblemCode::RepeatedHeader, "This row repeats the header.")
        } else if is_total_row(row) {
            (ProblemCode::TotalRow, "This row is a total, not an asset.")
        } else if self.has_extra_cells(row) {
            let reason = "This row has more cells than the header. \
                A value that contains the separator needs quotation marks.";
            (ProblemCode::ExtraCells, reason)
        } else {
            return None;
        };
        Some(RowProblem::new(row.number, code, reason))
    }

    /// An unquoted separator inside a value moves the later values into the wrong columns.
    fn has_extra_cells(&self, row: &Row) -> bool {
        self.expected_cell_count.is_some_and(|expected_count| {
            let mut cells_past_header = row.cells.iter().skip(self.row.cells.len());
            row.cells.len() > expected_count || cells_past_header.any(|cell| !cell.is_empty())
        })
    }
}

/// The table in an uploaded file.
pub struct Register<'a> {
    pub(crate) source: Source<'a>,
    pub(crate) header: Header,
    /// The leading rows of the file, title rows and header included.
    pub(crate) sample_rows: Vec<Row>,
}

impl<'a> Register<'a> {
    pub fn open(bytes: &'a [u8], options: &ReadOptions) -> Result<Self, RegisterError> {
        let mut source = Source::open(bytes, options)?;
        let mut sample_rows = Vec::new();
        source.visit_rows(&mut collect_sample(&mut sample_rows))?;
        if sample_rows.is_empty() && options.sheet.is_none() {
            return Err(RegisterError::Empty);
        }
        let row_number = options
            .header_row
            .unwrap_or_else(|| detect_header_row(&sample_rows));
        let row = find_header_row(&mut source, row_number)?;
        check_column_count(&row)?;

        let data_rows = sample_rows.iter().filter(|row| row.number > row_number);
        let usual_cell_count = get_median(data_rows.map(|row| row.cells.len()));
        let is_delimited = matches!(source, Source::Delimited { .. });
        let expected_cell_count =
            (is_delimited && row_number > 0).then_some(usual_cell_count.max(row.cells.len()));
        Ok(Self {
            source,
            header: Header {
                row,
                expected_cell_count,
            },
            sample_rows,
        })
    }

    /// Streams the filled rows below the header, until `visit` breaks.
    pub fn visit_data_rows(
        &mut self,
        mut visit: impl FnMut(Row) -> ControlFlow<()>,
    ) -> Result<(), RegisterError> {
        let header_row_number = self.header.row.number;
        let mut row_count = 0;
        self.source.visit_rows(&mut |row| {
            if row.number <= header_row_number {
                return Ok(ControlFlow::Continue(()));
            }
            row_count += 1;
            if row_count > MAX_DATA_ROW_COUNT {
                return Err(RegisterError::TooManyRows);
            }
            check_column_count(&row)?;
            Ok(visit(row))
        })
    }

    /// The settings in effect, detected ones included.
    pub fn get_options(&self) -> ReadOptions {
        let options = ReadOptions {
            header_row: Some(self.header.row.number),
            ..Default::default()
        };
        match &self.source {
            Source::Delimited { decoded, separator } => ReadOptions {
                encoding: Some(decoded.encoding.name().to_owned()),
                separator: Some(*separator),
                ..options
            },
            Source::Workbook(workbook) => ReadOptions {
                sheet: Some(workbook.sheet_name.clone()),
                ..options
            },
        }
    }
}

fn find_header_row(source: &mut Source, row_number: u32) -> Result<Row, RegisterError> {
    let mut last_row = Row::default();
    source.visit_rows(&mut |row| {
        if row.number > row_number {
            return Ok(ControlFlow::Break(()));
        }
        last_row = row;
        Ok(ControlFlow::Continue(()))
    })?;
    if last_row.number != row_number {
        let message = format!("Row {row_number} is empty, so it cannot be the header row.");
        return Err(RegisterError::invalid_setting("headerRow", message));
    }
    Ok(last_row)
}

fn check_column_count(row: &Row) -> Result<(), RegisterError> {
    if row.cells.len() > MAX_COLUMN_COUNT {
        return Err(RegisterError::TooManyColumns {
            row_number: row.number,
        });
    }
    Ok(())
}
