use crate::limits::{
    MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_METADATA_BYTES, MAX_ROW_BYTES, MAX_SHARED_STRINGS_BYTES,
    MAX_UNPACKED_BYTES, MEGABYTE,
};
use crate::questions::Question;

/// Why a whole file, or the settings for it, cannot be used. Users see these messages.
#[derive(Debug, thiserror::Error)]
pub enum RegisterError {
    #[error("The file is larger than {} MB.", MAX_FILE_BYTES / MEGABYTE)]
    FileTooLarge,
    #[error("The workbook is larger than {} MB when unpacked.", MAX_UNPACKED_BYTES / MEGABYTE)]
    UnpackedTooLarge,
    #[error(
        "The workbook has more than {} MB of text. Save the sheet as CSV.",
        MAX_SHARED_STRINGS_BYTES / MEGABYTE
    )]
    SharedStringsTooLarge,
    #[error(
        "The workbook has more than {} MB of formatting. Save the sheet as CSV.",
        MAX_METADATA_BYTES / MEGABYTE
    )]
    MetadataTooLarge,
    #[error("The file has more than 100,000 rows. Split it into several files.")]
    TooManyRows,
    #[error("Row {row_number} has more than {MAX_COLUMN_COUNT} columns.")]
    TooManyColumns { row_number: u32 },
    #[error(
        "Row {row_number} is longer than {} MB. Look for a quotation mark that is not closed.",
        MAX_ROW_BYTES / MEGABYTE
    )]
    RowTooLong { row_number: u32 },
    #[error("Row {row_number} has a quotation mark that is not closed.")]
    UnclosedQuote { row_number: u32 },
    #[error("The file is empty.")]
    Empty,
    #[error("There are no rows below the header row.")]
    NoDataRows,
    #[error("This kind of file cannot be read. Save it as CSV, or as XLSX without a password.")]
    UnsupportedFormat,
    #[error("The file is damaged or is not an XLSX workbook. Save it again as XLSX or CSV.")]
    Damaged(#[source] Box<dyn std::error::Error + Send + Sync>),
    /// `field` is the JSON path of the setting, such as `mapping[2].target`.
    #[error("{message}")]
    InvalidSetting { field: String, message: String },
    #[error("{}", .0.message)]
    UnansweredQuestion(Box<Question>),
}

impl RegisterError {
    pub(crate) fn damaged(source: impl std::error::Error + Send + Sync + 'static) -> Self {
        Self::Damaged(Box::new(source))
    }

    pub(crate) fn invalid_setting(field: impl Into<String>, message: impl Into<String>) -> Self {
        Self::InvalidSetting {
            field: field.into(),
            message: message.into(),
        }
    }
}
