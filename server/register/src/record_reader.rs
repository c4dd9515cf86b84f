use std::mem;
use std::sync::Arc;

use crate::limits::{MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH};
use crate::mapping::{ColumnMapping, ColumnTarget};
use crate::problem::{ProblemCode, RowProblem};
use crate::record::{MappedCell, Record};
use crate::register::{Header, Register};
use crate::row::{Cell, Row};
use crate::text::{is_digits, split_path};

struct MappedColumn {
    mapping: Arc<ColumnMapping>,
    /// The last filled cell, when the column is filled down.
    previous_cell: Cell,
}

/// Applies a mapping to the data rows of a register, which it must get in order.
pub struct RecordReader {
    header: Header,
    columns: Vec<MappedColumn>,
    has_several_descriptions: bool,
}

impl RecordReader {
    pub fn new(register: &Register, mapping: &[ColumnMapping]) -> Self {
        let mut columns: Vec<MappedColumn> = mapping
            .iter()
            .map(|entry| MappedColumn {
                mapping: Arc::new(entry.clone()),
                previous_cell: Cell::default(),
            })
            .collect();
        // A location's own path continues the path of the folder columns.
        columns.sort_by_key(|column| {
            (
                column.mapping.target == ColumnTarget::Location,
                column.mapping.folder_level,
            )
        });
        let descriptions = mapping
            .iter()
            .filter(|entry| entry.target == ColumnTarget::Description);
        Self {
            header: register.header.clone(),
            columns,
            has_several_descriptions: descriptions.count() > 1,
        }
    }

    pub fn read_record(&mut self, row: Row) -> Result<Record, RowProblem> {
        if let Some(problem) = self.header.find_layout_problem(&row) {
            return Err(problem);
        }
        let mut record = Record {
            row_number: row.number,
            ..Record::default()
        };
        for cell in self.map_cells(row) {
            self.apply_cell(&mut record, cell)?;
        }
        if record.name.is_none() && record.compose_name().is_none() {
            let reason = "This row has no name, tag, type, brand or model.";
            return Err(RowProblem::new(
                record.row_number,
                ProblemCode::MissingName,
                reason,
            ));
        }
        Ok(record)
    }

    fn map_cells(&mut self, mut row: Row) -> Vec<MappedCell> {
        let mut cells = Vec::with_capacity(self.columns.len());
        for MappedColumn {
            mapping,
            previous_cell,
        } in &mut self.columns
        {
            let mut cell = row
                .cells
                .get_mut(mapping.column_index)
                .map(mem::take)
                .unwrap_or_default();
            if mapping.is_filled_down && cell.is_empty() {
                cell = previous_cell.clone();
            } else if mapping.is_filled_down {
                *previous_cell = cell.clone();
            }
            if !cell.is_empty() {
                cells.push(MappedCell {
                    row_number: row.number,
                    column: mapping.clone(),
                    content: cell,
                });
            }
        }
        cells
    }

    fn apply_cell(&self, record: &mut Record, cell: MappedCell) -> Result<(), RowProblem> {
        let warnings = &mut record.warnings;
        match cell.column.target {
            ColumnTarget::Tag => record.tag = Some(read_identifier(&cell, warnings)?),
            ColumnTarget::SerialNumber => {
                record.serial_number = Some(read_identifier(&cell, warnings)?)
            }
            ColumnTarget::Barcode => record.barcode = Some(read_identifier(&cell, warnings)?),
            ColumnTarget::Name => record.name = Some(read_short_text(&cell)?),
            ColumnTarget::Brand => record.brand = Some(read_short_text(&cell)?),
            ColumnTarget::Model => record.model = Some(read_short_text(&cell)?),
            ColumnTarget::Type => record.type_name = Some(read_short_text(&cell)?),
            ColumnTarget::Condition => record.condition = cell.parse_condition()?,
            ColumnTarget::Description => self.append_description(record, &cell)?,
            ColumnTarget::Folder => record.folder_path.extend(read_path(&cell)?),
            ColumnTarget::Location => {
                let mut path = read_path(&cell)?;
                record.location_name = path.pop();
                record.folder_path.extend(path);
            }
            ColumnTarget::CustomField => record.custom_cells.push(cell),
            ColumnTarget::Ignore => {}
        }
        Ok(())
    }

    /// Several columns share the description as lines of `Header: value`.
    fn append_description(&self, record: &mut Record, cell: &MappedCell) -> Result<(), RowProblem> {
        let description = record.description.get_or_insert_default();
        if !description.is_empty() {
            description.push('\n');
        }
        if self.has_several_descriptions {
            description.push_str(&format!("{}: ", cell.column.column_name));
        }
        description.push_str(&cell.content.text);
        cell.check_length(description, MAX_LONG_TEXT_LENGTH)
    }
}

fn read_short_text(cell: &MappedCell) -> Result<String, RowProblem> {
    cell.check_length(&cell.content.text, MAX_SHORT_TEXT_LENGTH)?;
    Ok(cell.content.text.clone())
}

fn read_identifier(
    cell: &MappedCell,
    warnings: &mut Vec<RowProblem>,
) -> Result<String, RowProblem> {
    if is_scientific_notation(&cell.content.text) {
        let predicate = "was rounded by a spreadsheet program. Check it against the asset.";
        warnings.push(cell.build_problem(ProblemCode::RoundedNumber, predicate));
    }
    read_short_text(cell)
}

/// Excel shows and saves a long number as `8.93901E+18`.
fn is_scientific_notation(text: &str) -> bool {
    text.split_once("E+").is_some_and(|(mantissa, exponent)| {
        is_digits(exponent) && is_digits(&mantissa.replace(['.', ','], ""))
    })
}

fn read_path(cell: &MappedCell) -> Result<Vec<String>, RowProblem> {
    let names = match &cell.column.path_separator {
        Some(separator) => split_path(&cell.content.text, separator),
        None => vec![cell.content.text.clone()],
    };
    names
        .iter()
        .try_for_each(|name| cell.check_length(name, MAX_SHORT_TEXT_LENGTH))?;
    Ok(names)
}
