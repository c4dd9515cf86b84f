//! Input limits, and the garde rules that several features share.

pub const MAX_INVENTORY_NAME_LENGTH: usize = 80;
pub const MAX_SHORT_TEXT_LENGTH: usize = 200;
pub const MAX_INCIDENT_DESCRIPTION_LENGTH: usize = 1_000;
pub const MAX_LONG_TEXT_LENGTH: usize = 5_000;
pub const MAX_FIELDS_PER_TYPE: usize = 100;

const MAX_EMAIL_LENGTH: usize = 254;
const QR_TOKEN_LENGTH: usize = 22;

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

/// Returns the form in which an address is stored and compared.
pub fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}
