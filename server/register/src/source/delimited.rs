use std::io::Read;

use csv::{ReaderBuilder, StringRecord};

use super::Separator;
use crate::error::RegisterError;
use crate::limits::{MAX_COLUMN_COUNT, MAX_ROW_BYTES};
use crate::row::{Cell, Row, RowVisitor};

const LINE_BREAKS: [char; 2] = ['\r', '\n'];

pub(super) fn visit_rows(
    text: &str,
    separator: Separator,
    visit: &mut RowVisitor,
) -> Result<(), RegisterError> {
    let mut reader = ReaderBuilder::new()
        .has_headers(false)
        .flexible(true)
        .delimiter(separator.as_byte())
        .from_reader(text.as_bytes().take(0));
    let mut record = StringRecord::new();
    let mut cursor = RowCursor {
        text,
        offset: 0,
        row_number: 1,
    };
    loop {
        // The csv crate has no limit on a record's size, so its input is limited for each record.
        reader.get_mut().set_limit(MAX_ROW_BYTES as u64);
        let read_result = reader.read_record(&mut record);
        let raw_record = cursor.advance_to(reader.position().byte() as usize);
        let row_number = cursor.row_number;
        if reader.get_ref().limit() == 0 {
            return Err(RegisterError::RowTooLong { row_number });
        }
        if !read_result.map_err(RegisterError::damaged)? {
            return Ok(());
        }
        if has_unclosed_quote(&record, raw_record) {
            return Err(RegisterError::UnclosedQuote { row_number });
        }
        if record.as_slice().trim().is_empty() {
            continue;
        }
        let row = Row {
            number: row_number,
            cells: read_cells(&record, separator),
        };
        if row.count_filled_cells() > 0 && visit(row)?.is_break() {
            return Ok(());
        }
    }
}

/// Counts rows as a spreadsheet program does: the csv crate skips empty lines without notice.
struct RowCursor<'a> {
    text: &'a str,
    offset: usize,
    row_number: u32,
}

impl<'a> RowCursor<'a> {
    /// Returns the source text of the record that ends at byte `end`.
    fn advance_to(&mut self, end: usize) -> &'a str {
        let consumed = &self.text[self.offset..self.text.floor_char_boundary(end)];
        let consumed = consumed.trim_end_matches(LINE_BREAKS);
        let raw_record = consumed.trim_start_matches(LINE_BREAKS);
        let line_breaks = &consumed[..consumed.len() - raw_record.len()];
        self.row_number += (line_breaks.len() - line_breaks.matches("\r\n").count()) as u32;
        self.offset += consumed.len();
        raw_record
    }
}

/// The csv crate lets a stray opening quote take the following rows into one field.
fn has_unclosed_quote(record: &StringRecord, raw_record: &str) -> bool {
    raw_record.contains(LINE_BREAKS)
        && record
            .iter()
            .take(MAX_COLUMN_COUNT)
            .filter(|field| field.contains(LINE_BREAKS))
            .any(|field| !raw_record.contains(&format!("\"{}\"", field.replace('"', "\"\""))))
}

fn read_cells(record: &StringRecord, separator: Separator) -> Vec<Cell> {
    let fields: Vec<&str> = record.iter().collect();
    let mut remaining = fields.as_slice();
    let mut cells = Vec::new();
    while !remaining.is_empty() && cells.len() < MAX_COLUMN_COUNT {
        let (cell, field_count) = read_padded_quoted_cell(remaining, separator)
            .unwrap_or_else(|| (Cell::from_text(remaining[0]), 1));
        cells.push(cell);
        remaining = &remaining[field_count..];
    }
    // One filled cell past the limit is enough for the caller to refuse the row.
    cells.extend(
        remaining
            .iter()
            .map(|field| Cell::from_text(field))
            .find(|cell| !cell.is_empty()),
    );
    cells
}

/// In `a, "b, c"` the csv crate takes the quotes for text, because a space precedes them.
/// Returns such a cell and the number of fields that it was split into.
fn read_padded_quoted_cell(fields: &[&str], separator: Separator) -> Option<(Cell, usize)> {
    if !fields.first()?.starts_with(" \"") {
        return None;
    }
    let mut quote_count = 0;
    let last_index = fields.iter().take(MAX_COLUMN_COUNT).position(|field| {
        quote_count += field.matches('"').count();
        quote_count % 2 == 0
    })?;
    let joined = fields[..=last_index].join(&char::from(separator.as_byte()).to_string());
    let unquoted = joined.trim().strip_prefix('"')?.strip_suffix('"')?;
    Some((
        Cell::from_text(&unquoted.replace("\"\"", "\"")),
        last_index + 1,
    ))
}
