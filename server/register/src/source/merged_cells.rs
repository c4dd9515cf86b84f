use std::collections::HashMap;

use calamine::Dimensions;

use crate::row::{Cell, Row};

/// The last row number of each range merged over several rows, by its first row number and
/// column index.
pub(super) type MergedRanges = HashMap<(u32, usize), u32>;

pub(super) fn index_merged_ranges(ranges: &[Dimensions]) -> MergedRanges {
    ranges
        .iter()
        .filter(|range| range.end.0 > range.start.0)
        .map(|range| ((range.start.0 + 1, range.start.1 as usize), range.end.0 + 1))
        .collect()
}

/// A workbook stores a merged value, such as one room beside ten assets, only in its first row.
pub(super) struct MergedCellFiller<'a> {
    ranges: &'a MergedRanges,
    /// The last row number and the value of the current range, by column index.
    open_ranges: HashMap<usize, (u32, Cell)>,
}

impl<'a> MergedCellFiller<'a> {
    pub fn new(ranges: &'a MergedRanges) -> Self {
        Self {
            ranges,
            open_ranges: HashMap::new(),
        }
    }

    pub fn fill_row(&mut self, row: &mut Row) {
        self.open_ranges
            .retain(|_, (last_row_number, _)| *last_row_number >= row.number);
        for (column_index, cell) in row.cells.iter().enumerate() {
            if let Some(&last_row_number) = self.ranges.get(&(row.number, column_index)) {
                self.open_ranges
                    .insert(column_index, (last_row_number, cell.clone()));
            }
        }
        for (&column_index, (_, cell)) in &self.open_ranges {
            if row.cells.get(column_index).is_none_or(Cell::is_empty) {
                row.set_cell(column_index, cell.clone());
            }
        }
    }
}
