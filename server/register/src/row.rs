use std::ops::ControlFlow;

use crate::error::RegisterError;
use crate::text::clean_text;

#[derive(Clone, Debug, Default, PartialEq)]
pub struct Cell {
    /// Cleaned text. A workbook's date is in ISO 8601.
    pub text: String,
    /// The value of a workbook's numeric cell, which needs no decimal separator to be read.
    pub number: Option<f64>,
}

impl Cell {
    pub(crate) fn from_text(text: &str) -> Self {
        Self {
            text: clean_text(text),
            number: None,
        }
    }

    pub fn is_empty(&self) -> bool {
        self.text.is_empty()
    }
}

/// A row with at least one filled cell.
#[derive(Clone, Debug, Default, PartialEq)]
pub struct Row {
    /// Starts at 1 and counts empty rows, as a spreadsheet program does.
    pub number: u32,
    pub cells: Vec<Cell>,
}

impl Row {
    pub(crate) fn iter_filled_cells(&self) -> impl Iterator<Item = &Cell> {
        self.cells.iter().filter(|cell| !cell.is_empty())
    }

    pub(crate) fn count_filled_cells(&self) -> usize {
        self.iter_filled_cells().count()
    }

    pub(crate) fn set_cell(&mut self, column_index: usize, cell: Cell) {
        if self.cells.len() <= column_index {
            self.cells.resize_with(column_index + 1, Cell::default);
        }
        self.cells[column_index] = cell;
    }
}

pub(crate) type RowVisitor<'a> = dyn FnMut(Row) -> Result<ControlFlow<()>, RegisterError> + 'a;

/// The letters that a spreadsheet program shows above a column: `A`, `Z`, `AA`.
pub(crate) fn format_column_letters(column_index: usize) -> String {
    let letter = char::from(b'A' + (column_index % 26) as u8);
    match column_index / 26 {
        0 => letter.to_string(),
        quotient => format!("{}{letter}", format_column_letters(quotient - 1)),
    }
}
