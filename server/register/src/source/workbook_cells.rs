use std::collections::HashMap;
use std::io::Cursor;
use std::mem;

use calamine::{DataRef, ExcelDateTime, Style, XlsxCellReader};
use ssfmt::{FormatOptions, NumberFormat};

use super::workbook::XlsxFile;
use crate::error::RegisterError;
use crate::limits::{MAX_COLUMN_COUNT, MAX_ROW_BYTES};
use crate::row::{Cell, Row, RowVisitor};

/// Excel keeps 15 significant digits.
const MAX_EXACT_NUMBER: f64 = 1e15;
const MAX_FORMAT_CODE_BYTES: usize = 255;

/// Streams a sheet: calamine's `worksheet_range` allocates the whole bounding box of its cells.
pub(super) struct SheetReader<'file, 'bytes> {
    cells: XlsxCellReader<'file, Cursor<&'bytes [u8]>>,
    formats_by_style: HashMap<usize, Option<NumberFormat>>,
}

impl<'file, 'bytes> SheetReader<'file, 'bytes> {
    pub fn open(file: &'file mut XlsxFile<'bytes>, name: &str) -> Result<Self, RegisterError> {
        let cells = file
            .worksheet_cells_reader(name)
            .map_err(RegisterError::damaged)?;
        Ok(Self {
            cells,
            formats_by_style: HashMap::new(),
        })
    }

    pub fn visit_rows(mut self, visit: &mut RowVisitor) -> Result<(), RegisterError> {
        let mut row = Row::default();
        let mut row_bytes = 0;
        while let Some((row_number, column_index, cell)) = self.read_filled_cell()? {
            if row_number != row.number {
                let finished_row = mem::replace(
                    &mut row,
                    Row {
                        number: row_number,
                        cells: vec![],
                    },
                );
                row_bytes = 0;
                if !finished_row.cells.is_empty() && visit(finished_row)?.is_break() {
                    return Ok(());
                }
            }
            row_bytes += cell.text.len();
            if row_bytes > MAX_ROW_BYTES {
                return Err(RegisterError::RowTooLong { row_number });
            }
            // One filled cell past the limit is enough for the caller to refuse the row.
            row.set_cell(column_index.min(MAX_COLUMN_COUNT), cell);
        }
        if row.cells.is_empty() {
            Ok(())
        } else {
            visit(row).map(drop)
        }
    }

    /// Returns the next cell with its row number and column index.
    fn read_filled_cell(&mut self) -> Result<Option<(u32, usize, Cell)>, RegisterError> {
        while let Some((source_cell, style_index)) = self
            .cells
            .next_cell_with_style_id()
            .map_err(RegisterError::damaged)?
        {
            let cell = self.convert_value(source_cell.get_value(), style_index);
            if !cell.is_empty() {
                let (row_index, column_index) = source_cell.get_position();
                return Ok(Some((row_index + 1, column_index as usize, cell)));
            }
        }
        Ok(None)
    }

    fn convert_value(&mut self, value: &DataRef, style_index: usize) -> Cell {
        match value {
            DataRef::Empty => Cell::default(),
            DataRef::Int(number) => self.convert_number(*number as f64, style_index),
            DataRef::Float(number) => self.convert_number(*number, style_index),
            DataRef::SharedString(text) => Cell::from_text(text),
            DataRef::String(text) | DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => {
                Cell::from_text(text)
            }
            DataRef::Bool(is_true) => Cell::from_text(if *is_true { "TRUE" } else { "FALSE" }),
            DataRef::DateTime(date_time) => Cell::from_text(&format_date_time(date_time)),
            DataRef::Error(error) => Cell::from_text(&error.to_string()),
        }
    }

    fn convert_number(&mut self, number: f64, style_index: usize) -> Cell {
        let styles = self.cells.styles();
        let format = self
            .formats_by_style
            .entry(style_index)
            .or_insert_with(|| parse_identifier_format(styles.get(style_index)?));
        let text = match format {
            _ if number.abs() >= MAX_EXACT_NUMBER => format!("{number:E}").replace('E', "E+"),
            Some(format) if number.fract() == 0.0 => {
                format.format(number, &FormatOptions::default())
            }
            _ => number.to_string(),
        };
        Cell {
            number: number.is_finite().then_some(number),
            ..Cell::from_text(&text)
        }
    }
}

/// Leading zeros and a prefix may exist only as a format, such as `000000` or `"EQ-"0000`.
/// Other formats round, group or scale a number, and are not applied.
fn parse_identifier_format(style: &Style) -> Option<NumberFormat> {
    let code = &style.number_format.as_ref()?.format_code;
    let integer_part = code.split(['.', ';']).next()?;
    let is_identifier =
        integer_part.contains("00") || (code.starts_with('"') && code.ends_with("\"0"));
    if !is_identifier || code.len() > MAX_FORMAT_CODE_BYTES {
        return None;
    }
    NumberFormat::parse(code).ok()
}

fn format_date_time(date_time: &ExcelDateTime) -> String {
    let (year, month, day, hour, minute, second, _) = date_time.to_ymd_hms_milli();
    let day_count = date_time.as_f64().trunc();
    if date_time.is_duration() || day_count < 1.0 {
        return format!(
            "{:02}:{minute:02}:{second:02}",
            day_count * 24.0 + f64::from(hour)
        );
    }
    match (hour, minute, second) {
        (0, 0, 0) => format!("{year:04}-{month:02}-{day:02}"),
        _ => format!("{year:04}-{month:02}-{day:02} {hour:02}:{minute:02}:{second:02}"),
    }
}
