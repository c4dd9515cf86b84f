//! Words a refused report for the person who sent it.

use super::{form::MAX_PHOTO_MEGABYTES, report::REPORT_RATE_LIMIT};
use crate::{
    problem::{ErrorCode, Problem},
    validation::{MAX_INCIDENT_DESCRIPTION_LENGTH, MAX_SHORT_TEXT_LENGTH},
};

pub struct FormError {
    pub title: &'static str,
    pub message: String,
    /// The name of the input that `message` belongs beside.
    pub field: Option<&'static str>,
}

impl FormError {
    pub fn from_problem(problem: &Problem) -> Self {
        let (title, field, message) = match (problem.code, problem.field.as_deref()) {
            (ErrorCode::PayloadTooLarge | ErrorCode::ImageTooLarge, _) => (
                "That photo is too large",
                Some("photo"),
                format!(
                    "Choose a smaller one, or send the report without it. {}",
                    describe_accepted_photos()
                ),
            ),
            (ErrorCode::UnsupportedImage | ErrorCode::InvalidImage, _) => (
                "That photo can’t be read",
                Some("photo"),
                describe_unreadable_photo(),
            ),
            (ErrorCode::RateLimited, _) => (
                "Too many reports for this label",
                None,
                format!(
                    "A label accepts {} reports an hour, so yours was not sent. \
                     Your text is still here, so you can send it later.",
                    REPORT_RATE_LIMIT.max_request_count
                ),
            ),
            (_, Some("priority")) => (
                "Check the priority",
                Some("priority"),
                "Choose how urgent it is.".to_owned(),
            ),
            (_, Some("description")) => (
                "Check the description",
                Some("description"),
                format!(
                    "Say what is wrong, in up to {MAX_INCIDENT_DESCRIPTION_LENGTH} characters."
                ),
            ),
            (_, Some("reporterContact")) => (
                "Check your contact",
                Some("reporterContact"),
                format!("Use up to {MAX_SHORT_TEXT_LENGTH} characters."),
            ),
            _ => (
                "Something went wrong",
                None,
                "Your report was not sent. Your text is still here, so try again.".to_owned(),
            ),
        };
        Self {
            title,
            message,
            field,
        }
    }
}

pub fn describe_accepted_photos() -> String {
    format!("JPEG or PNG, up to {MAX_PHOTO_MEGABYTES} MB.")
}

pub fn describe_unreadable_photo() -> String {
    format!(
        "That file can’t be used. Choose another photo: {}",
        describe_accepted_photos()
    )
}
