//! Input limits, and the garde rules that several features share.

use chrono::{DateTime, Datelike, Utc};
use garde::Validate;

use crate::error::{ApiError, ApiResult};

pub const MAX_INVENTORY_NAME_LENGTH: usize = 80;
pub const MAX_SHORT_TEXT_LENGTH: usize = 200;
pub const MAX_INCIDENT_DESCRIPTION_LENGTH: usize = 1_000;
pub const MAX_LONG_TEXT_LENGTH: usize = 5_000;
pub const MAX_FIELDS_PER_TYPE: usize = 100;

const MAX_EMAIL_LENGTH: usize = 254;
const QR_TOKEN_LENGTH: usize = 22;

/// Applies the garde rules of `input`, and answers 422 with the first invalid field.
pub fn validate_input(input: &impl Validate<Context = ()>) -> ApiResult<()> {
    let report = input.validate().err();
    match report.as_ref().and_then(|report| report.iter().next()) {
        Some((path, error)) => Err(ApiError::invalid_field(
            &to_camel_case(&path.to_string()),
            error.message(),
        )),
        None => Ok(()),
    }
}

/// garde reports the names of Rust fields.
fn to_camel_case(path: &str) -> String {
    let mut words = path.split('_');
    let mut camel_case_path = words.next().unwrap_or_default().to_owned();
    for word in words {
        let mut characters = word.chars();
        camel_case_path.extend(characters.next().map(|first| first.to_ascii_uppercase()));
        camel_case_path.extend(characters);
    }
    camel_case_path
}

/// PostgreSQL cannot store a NUL character in text or JSON.
pub fn reject_nul(text: &str, field: &str) -> ApiResult<()> {
    if text.contains('\0') {
        return Err(build_nul_error(field));
    }
    Ok(())
}

pub fn build_nul_error(field: &str) -> ApiError {
    ApiError::invalid_field(field, "must not contain a NUL character")
}

/// Checks a text that garde's rules do not reach, such as a map entry.
pub fn check_text(text: &str, max_length: usize, field: &str) -> ApiResult<()> {
    if text.chars().count() > max_length {
        return Err(ApiError::invalid_field(
            field,
            format!("length is greater than {max_length}"),
        ));
    }
    reject_nul(text, field)
}

pub fn check_not_blank(text: &str, _context: &()) -> garde::Result {
    if text.trim().is_empty() {
        return Err(garde::Error::new("must not be blank"));
    }
    Ok(())
}

pub fn check_email(email: &str, _context: &()) -> garde::Result {
    let email = normalize_email(email);
    if email.len() > MAX_EMAIL_LENGTH || email.parse::<lettre::Address>().is_err() {
        return Err(garde::Error::new("must be an e-mail address"));
    }
    Ok(())
}

pub fn check_qr_token(token: &str, _context: &()) -> garde::Result {
    let is_base64url = |byte: u8| byte.is_ascii_alphanumeric() || byte == b'-' || byte == b'_';
    if token.len() != QR_TOKEN_LENGTH || !token.bytes().all(is_base64url) {
        return Err(garde::Error::new(format!(
            "must be {QR_TOKEN_LENGTH} base64url characters"
        )));
    }
    Ok(())
}

/// chrono parses years that PostgreSQL cannot store.
pub fn check_timestamp(timestamp: &DateTime<Utc>, _context: &()) -> garde::Result {
    if !(1..=9_999).contains(&timestamp.year()) {
        return Err(garde::Error::new("must lie between the years 1 and 9999"));
    }
    Ok(())
}

/// Returns the form in which an address is stored and compared.
pub fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}
