//! What a file leaves ambiguous, for the user to settle.

use std::iter;

use encoding_rs::Encoding;
use serde::Serialize;
use utoipa::ToSchema;

use crate::mapping::{ColumnMapping, FieldKind};
use crate::profile::{ColumnProfile, TableProfile};
use crate::register::Register;
use crate::source::Source;
use crate::text::{clean_text, truncate_sample};
use crate::values::{AmbiguousCell, DateOrder, DecimalSeparator};

static ENCODING_LABELS: [(&Encoding, &str); 16] = [
    (encoding_rs::WINDOWS_1252, "Western European"),
    (encoding_rs::MACINTOSH, "Western European (Mac)"),
    (encoding_rs::WINDOWS_1250, "Central European"),
    (encoding_rs::WINDOWS_1257, "Baltic"),
    (encoding_rs::WINDOWS_1251, "Cyrillic"),
    (encoding_rs::WINDOWS_1253, "Greek"),
    (encoding_rs::WINDOWS_1254, "Turkish"),
    (encoding_rs::WINDOWS_1255, "Hebrew"),
    (encoding_rs::WINDOWS_1256, "Arabic"),
    (encoding_rs::WINDOWS_1258, "Vietnamese"),
    (encoding_rs::WINDOWS_874, "Thai"),
    (encoding_rs::GBK, "Chinese (simplified)"),
    (encoding_rs::BIG5, "Chinese (traditional)"),
    (encoding_rs::SHIFT_JIS, "Japanese"),
    (encoding_rs::EUC_KR, "Korean"),
    (encoding_rs::UTF_8, "Unicode (UTF-8)"),
];

/// The name of the property that takes the answer: `encoding` in the request body, the others
/// in the column's mapping entry.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportQuestionKind)]
pub enum QuestionKind {
    Encoding,
    DecimalSeparator,
    DateOrder,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportQuestion)]
pub struct Question {
    pub kind: QuestionKind,
    /// The JSON path of the answer in the commit's body, such as `mapping[3].dateOrder`.
    pub field: String,
    /// Null for the encoding.
    #[schema(required)]
    pub column_index: Option<usize>,
    pub message: String,
    pub options: Vec<QuestionOption>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[schema(as = ImportQuestionOption)]
pub struct QuestionOption {
    /// The answer to send.
    pub value: &'static str,
    pub label: &'static str,
    /// How the cells in question read with this answer.
    pub samples: Vec<String>,
}

pub(crate) fn list_questions(
    register: &Register,
    profile: &TableProfile,
    mapping: &[ColumnMapping],
) -> Vec<Question> {
    let column_questions = mapping.iter().enumerate().filter_map(|(index, entry)| {
        let column = profile.find_column(entry.column_index)?;
        match entry.get_custom_field()?.kind {
            FieldKind::Number if entry.decimal_separator.is_none() => {
                build_number_question(index, column)
            }
            FieldKind::Date if entry.date_order.is_none() => build_date_question(index, column),
            _ => None,
        }
    });
    build_encoding_question(&register.source)
        .into_iter()
        .chain(column_questions)
        .collect()
}

/// The guess is the first option.
fn build_encoding_question(source: &Source) -> Option<Question> {
    let Source::Delimited { decoded, separator } = source else {
        return None;
    };
    if decoded.is_encoding_certain {
        return None;
    }
    let cells = decoded.find_non_ascii_cells(separator.as_byte());
    let build_option = |encoding: &'static Encoding| {
        let labelled = ENCODING_LABELS.iter().find(|(other, _)| *other == encoding);
        let decode = |cell| {
            clean_text(truncate_sample(
                &encoding.decode_without_bom_handling(cell).0,
            ))
        };
        QuestionOption {
            value: encoding.name(),
            label: labelled.map_or(encoding.name(), |(_, label)| label),
            samples: cells.iter().copied().map(decode).collect(),
        }
    };
    let alternatives = ENCODING_LABELS
        .iter()
        .map(|(encoding, _)| *encoding)
        .filter(|encoding| *encoding != decoded.encoding);
    Some(Question {
        kind: QuestionKind::Encoding,
        field: "encoding".to_owned(),
        column_index: None,
        message: "The file’s encoding is uncertain. Which one shows its text correctly?".to_owned(),
        options: iter::once(decoded.encoding)
            .chain(alternatives)
            .map(build_option)
            .collect(),
    })
}

fn build_number_question(mapping_index: usize, column: &ColumnProfile) -> Option<Question> {
    let cell = column.numbers.get_unsettled_cell()?;
    let options = cell.readings.iter().map(|(separator, number)| {
        let (value, label) = match separator {
            DecimalSeparator::Point => ("point", "Decimal point, as in 1,234.56"),
            DecimalSeparator::Comma => ("comma", "Decimal comma, as in 1.234,56"),
        };
        QuestionOption {
            value,
            label,
            samples: vec![number.to_string()],
        }
    });
    Some(Question {
        kind: QuestionKind::DecimalSeparator,
        field: format!("mapping[{mapping_index}].decimalSeparator"),
        column_index: Some(column.index),
        message: format!("Which number is {}?", describe_cell(cell, column)),
        options: options.collect(),
    })
}

fn build_date_question(mapping_index: usize, column: &ColumnProfile) -> Option<Question> {
    let cell = column.dates.get_unsettled_cell()?;
    let options = cell.readings.iter().map(|(order, date)| {
        let (value, label) = match order {
            DateOrder::DayMonthYear => ("day_month_year", "Day first"),
            DateOrder::MonthDayYear => ("month_day_year", "Month first"),
            DateOrder::YearMonthDay => ("year_month_day", "Year first"),
        };
        QuestionOption {
            value,
            label,
            samples: vec![date.format("%-d %B %Y").to_string()],
        }
    });
    Some(Question {
        kind: QuestionKind::DateOrder,
        field: format!("mapping[{mapping_index}].dateOrder"),
        column_index: Some(column.index),
        message: format!("Which date is {}?", describe_cell(cell, column)),
        options: options.collect(),
    })
}

fn describe_cell<Format, Value>(
    cell: &AmbiguousCell<Format, Value>,
    column: &ColumnProfile,
) -> String {
    format!(
        "“{}” in row {} of “{}”",
        cell.text, cell.row_number, column.name
    )
}
