//! Summarises every value of each column in one pass.

use std::collections::HashMap;
use std::ops::ControlFlow;

use chrono::NaiveDate;

use crate::error::RegisterError;
use crate::limits::MAX_TYPE_COUNT;
use crate::register::Register;
use crate::row::Cell;
use crate::text::{is_digits, truncate_sample};
use crate::values::{
    DateOrder, DecimalSeparator, FormatEvidence, has_time_of_day, list_date_readings,
    list_number_readings, split_currency,
};
use crate::vocabulary::is_placeholder;

/// A 64-bit float holds this many decimal digits exactly.
const MAX_EXACT_DIGIT_COUNT: usize = 15;

pub(crate) struct TableProfile {
    pub row_count: usize,
    /// The columns that have a header or a value.
    pub columns: Vec<ColumnProfile>,
}

pub(crate) struct DistinctValue {
    pub first_row_number: u32,
    pub row_count: usize,
}

pub(crate) struct ColumnProfile {
    pub index: usize,
    pub name: String,
    pub filled_count: usize,
    /// The filled cells that are not placeholders.
    pub value_count: usize,
    /// Stops growing at one more than `MAX_TYPE_COUNT`.
    pub distinct_values: HashMap<String, DistinctValue>,
    pub numbers: FormatEvidence<DecimalSeparator, f64>,
    pub dates: FormatEvidence<DateOrder, NaiveDate>,
    /// Whether a number would lose something: a leading zero, a digit, or one of two currencies.
    pub is_lossy_as_number: bool,
    pub has_time_of_day: bool,
    currency: Option<&'static str>,
}

impl TableProfile {
    pub fn build(register: &mut Register) -> Result<Self, RegisterError> {
        let header = register.header.clone();
        let create_column = |index| ColumnProfile::new(index, header.get_column_name(index));
        let mut columns: Vec<_> = (0..header.row.cells.len()).map(create_column).collect();
        let mut row_count = 0;
        register.visit_data_rows(|row| {
            row_count += 1;
            if header.find_layout_problem(&row).is_none() {
                columns.extend((columns.len()..row.cells.len()).map(create_column));
                for (column, cell) in columns.iter_mut().zip(&row.cells) {
                    column.add_cell(row.number, cell);
                }
            }
            ControlFlow::Continue(())
        })?;
        let has_header = |index| {
            header
                .row
                .cells
                .get(index)
                .is_some_and(|cell: &Cell| !cell.is_empty())
        };
        columns.retain(|column| column.filled_count > 0 || has_header(column.index));
        Ok(Self { row_count, columns })
    }

    pub fn find_column(&self, column_index: usize) -> Option<&ColumnProfile> {
        self.columns
            .iter()
            .find(|column| column.index == column_index)
    }
}

impl ColumnProfile {
    fn new(index: usize, name: String) -> Self {
        Self {
            index,
            name,
            filled_count: 0,
            value_count: 0,
            distinct_values: HashMap::new(),
            numbers: FormatEvidence::new(&DecimalSeparator::ALL),
            dates: FormatEvidence::new(&DateOrder::ALL),
            is_lossy_as_number: false,
            has_time_of_day: false,
            currency: None,
        }
    }

    /// The distinct values in the order of the file.
    pub fn list_values(&self) -> Vec<&str> {
        let mut values: Vec<_> = self.distinct_values.iter().collect();
        values.sort_by_key(|(_, value)| value.first_row_number);
        values.into_iter().map(|(text, _)| text.as_str()).collect()
    }

    fn add_cell(&mut self, row_number: u32, cell: &Cell) {
        self.filled_count += usize::from(!cell.is_empty());
        if is_placeholder(&cell.text) {
            return;
        }
        self.value_count += 1;
        self.add_distinct_value(row_number, truncate_sample(&cell.text));

        let number_readings = list_number_readings(cell);
        if !number_readings.is_empty() {
            self.numbers
                .add_readings(row_number, &cell.text, number_readings);
            self.is_lossy_as_number |= is_digit_code(&cell.text) || self.is_other_currency(cell);
        }
        let date_readings = list_date_readings(cell);
        if !date_readings.is_empty() {
            self.dates
                .add_readings(row_number, &cell.text, date_readings);
            self.has_time_of_day |= has_time_of_day(&cell.text);
        }
    }

    fn add_distinct_value(&mut self, row_number: u32, text: &str) {
        if let Some(value) = self.distinct_values.get_mut(text) {
            value.row_count += 1;
        } else if self.distinct_values.len() <= MAX_TYPE_COUNT {
            let value = DistinctValue {
                first_row_number: row_number,
                row_count: 1,
            };
            self.distinct_values.insert(text.to_owned(), value);
        }
    }

    /// Compares with the first currency in the column.
    fn is_other_currency(&mut self, cell: &Cell) -> bool {
        split_currency(&cell.text)
            .is_some_and(|(currency, _)| *self.currency.get_or_insert(currency) != currency)
    }
}

/// Digits such as a postcode or a card number, which a number cannot hold unchanged.
fn is_digit_code(text: &str) -> bool {
    let has_leading_zero = text.len() > 1 && text.starts_with('0');
    is_digits(text) && (has_leading_zero || text.len() > MAX_EXACT_DIGIT_COUNT)
}
