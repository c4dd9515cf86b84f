use platemark_register::RegisterError;

use crate::{
    error::ApiError,
    problem::{ErrorCode, Problem},
};

/// The `detail` is written for users, because a code cannot name the row, column or limit.
impl From<RegisterError> for ApiError {
    fn from(error: RegisterError) -> Self {
        let (code, field) = match &error {
            RegisterError::FileTooLarge => (ErrorCode::PayloadTooLarge, "file"),
            RegisterError::UnpackedTooLarge
            | RegisterError::SharedStringsTooLarge
            | RegisterError::MetadataTooLarge
            | RegisterError::TooManyRows
            | RegisterError::TooManyColumns { .. }
            | RegisterError::RowTooLong { .. } => (ErrorCode::ImportTooLarge, "file"),
            RegisterError::UnclosedQuote { .. }
            | RegisterError::Empty
            | RegisterError::NoDataRows
            | RegisterError::UnsupportedFormat
            | RegisterError::Damaged(_) => (ErrorCode::InvalidImportFile, "file"),
            RegisterError::InvalidSetting { field, .. } => {
                (ErrorCode::ValidationFailed, field.as_str())
            }
            RegisterError::UnansweredQuestion(question) => {
                (ErrorCode::ValidationFailed, question.field.as_str())
            }
        };
        Problem {
            field: Some(field.to_owned()),
            ..Problem::new(code, error.to_string())
        }
        .into()
    }
}
