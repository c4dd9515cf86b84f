use std::sync::Arc;

use crate::limits::{MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH};
use crate::mapping::{ColumnMapping, Condition, FieldKind};
use crate::problem::{ProblemCode, RowProblem};
use crate::row::Cell;
use crate::text::{collapse_whitespace, truncate_text};
use crate::values::{FieldValue, list_date_readings, list_number_readings, select_reading};
use crate::vocabulary::{find_condition, is_placeholder};

/// One row of a register under a mapping. An empty cell gives no value.
#[derive(Clone, Debug, Default)]
pub struct Record {
    pub row_number: u32,
    pub tag: Option<String>,
    pub name: Option<String>,
    pub description: Option<String>,
    pub brand: Option<String>,
    pub model: Option<String>,
    pub serial_number: Option<String>,
    pub barcode: Option<String>,
    pub condition: Option<Condition>,
    pub type_name: Option<String>,
    /// Outermost folder first.
    pub folder_path: Vec<String>,
    pub location_name: Option<String>,
    /// Left unparsed, because the kind of a field depends on the asset's type.
    pub custom_cells: Vec<MappedCell>,
    pub warnings: Vec<RowProblem>,
}

impl Record {
    /// The name of a new asset: the name cell, or else type, brand and model, the description,
    /// or the type with an identifier.
    pub fn compose_name(&self) -> Option<String> {
        if self.name.is_some() {
            return self.name.clone();
        }
        let product = join_values(&[&self.brand, &self.model]);
        let identifier = [&self.tag, &self.serial_number, &self.barcode]
            .into_iter()
            .find_map(|value| join_values(&[value]));
        let name = match product {
            Some(_) => join_values(&[&self.type_name, &product]),
            None => join_values(&[&self.description])
                .or_else(|| join_values(&[&self.type_name, &identifier])),
        }?;
        Some(collapse_whitespace(truncate_text(
            &name,
            MAX_SHORT_TEXT_LENGTH,
        )))
    }
}

fn join_values(values: &[&Option<String>]) -> Option<String> {
    let texts = values.iter().filter_map(|value| value.as_deref());
    let texts: Vec<&str> = texts.filter(|text| !is_placeholder(text)).collect();
    (!texts.is_empty()).then(|| texts.join(" "))
}

/// A filled cell with the mapping of its column.
#[derive(Clone, Debug)]
pub struct MappedCell {
    pub row_number: u32,
    pub column: Arc<ColumnMapping>,
    pub content: Cell,
}

impl MappedCell {
    /// A placeholder such as `N/A` is no number and no date, and gives `None`.
    pub fn parse_value(&self, kind: FieldKind) -> Result<Option<FieldValue>, RowProblem> {
        let value = match kind {
            FieldKind::Text => {
                self.check_length(&self.content.text, MAX_LONG_TEXT_LENGTH)?;
                FieldValue::Text(self.content.text.clone())
            }
            _ if is_placeholder(&self.content.text) => return Ok(None),
            FieldKind::Number => select_reading(
                &list_number_readings(&self.content),
                self.column.decimal_separator,
            )
            .map(FieldValue::Number)
            .ok_or_else(|| {
                let predicate = "cannot be read as a number.";
                self.build_problem(ProblemCode::InvalidNumber, predicate)
            })?,
            FieldKind::Date => {
                select_reading(&list_date_readings(&self.content), self.column.date_order)
                    .map(FieldValue::Date)
                    .ok_or_else(|| {
                        let predicate = "cannot be read as a date.";
                        self.build_problem(ProblemCode::InvalidDate, predicate)
                    })?
            }
        };
        Ok(Some(value))
    }

    pub fn build_problem(&self, code: ProblemCode, predicate: &str) -> RowProblem {
        RowProblem::for_value(self.row_number, code, &self.content.text, predicate)
            .with_column(&self.column.column_name)
    }

    pub(crate) fn parse_condition(&self) -> Result<Option<Condition>, RowProblem> {
        let text = &self.content.text;
        let condition = self
            .column
            .condition_values
            .get(text)
            .copied()
            .or_else(|| find_condition(text));
        if condition.is_none() && !is_placeholder(text) {
            let predicate = "is not a condition. Use New, Good, Fair, Poor or Out of service.";
            return Err(self.build_problem(ProblemCode::UnknownCondition, predicate));
        }
        Ok(condition)
    }

    /// `text` is the cell's text, a part of it, or a text that it was appended to.
    pub fn check_length(&self, text: &str, max_length: usize) -> Result<(), RowProblem> {
        if text.chars().count() <= max_length {
            return Ok(());
        }
        let predicate = format!("is too long. The limit is {max_length} characters.");
        Err(self.build_problem(ProblemCode::TextTooLong, &predicate))
    }
}
