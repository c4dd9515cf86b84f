//! Tells the header row and the rows that are not assets from the data.

use std::cmp::Reverse;
use std::collections::HashSet;

use crate::mapping::match_header;
use crate::row::{Cell, Row};
use crate::values::{list_date_readings, list_number_readings};
use crate::vocabulary::is_total_label;

pub(crate) fn count_known_headers(row: &Row) -> usize {
    let matches = row
        .iter_filled_cells()
        .filter_map(|cell| match_header(&cell.text));
    matches
        .map(|header_match| header_match.concept)
        .collect::<HashSet<_>>()
        .len()
}

/// The number of the header row among the leading `rows`, or 0 when the data starts at once.
pub(crate) fn detect_header_row(rows: &[Row]) -> u32 {
    let table_width = get_median(rows.iter().map(Row::count_filled_cells));
    let wide_rows = || {
        rows.iter()
            .filter(|row| row.count_filled_cells() * 2 > table_width)
    };

    let known_row = wide_rows()
        .map(|row| {
            (
                count_known_headers(row),
                row.count_filled_cells(),
                Reverse(row.number),
            )
        })
        .filter(|&(known_count, filled_count, _)| {
            known_count >= 2 || known_count * 2 >= filled_count
        })
        .max();
    if let Some((_, _, Reverse(row_number))) = known_row {
        return row_number;
    }
    wide_rows()
        .next()
        .filter(|row| {
            count_known_headers(row) > 0 || !row.iter_filled_cells().any(is_number_or_date)
        })
        .map_or(0, |row| row.number)
}

pub(crate) fn get_median(values: impl Iterator<Item = usize>) -> usize {
    let mut sorted: Vec<usize> = values.collect();
    sorted.sort_unstable();
    sorted.get(sorted.len() / 2).copied().unwrap_or(0)
}

/// A label such as "Total" followed by numbers only.
pub(crate) fn is_total_row(row: &Row) -> bool {
    let mut cells = row.iter_filled_cells();
    let label = cells.next();
    cells.all(is_number) && label.is_some_and(|cell| is_total_label(&cell.text))
}

/// Reports that were laid out for printing repeat the header on each page.
pub(crate) fn is_repeated_header(row: &Row, header: &Row) -> bool {
    row.iter_filled_cells().eq(header.iter_filled_cells()) && header.count_filled_cells() > 1
}

fn is_number(cell: &Cell) -> bool {
    !list_number_readings(cell).is_empty()
}

fn is_number_or_date(cell: &Cell) -> bool {
    is_number(cell) || !list_date_readings(cell).is_empty()
}
