//! QR tokens, and the default tags that are derived from them.

use base64::{DecodeError, Engine, engine::general_purpose::URL_SAFE_NO_PAD};

const CROCKFORD_ALPHABET: &[u8; 32] = b"0123456789ABCDEFGHJKMNPQRSTVWXYZ";

pub fn generate_qr_token() -> String {
    URL_SAFE_NO_PAD.encode(rand::random::<[u8; 16]>())
}

/// Returns the first 40 bits of `qr_token` in Crockford base32, such as `7K2M-9QXD`.
pub fn derive_tag(qr_token: &str) -> Result<String, DecodeError> {
    let bytes = URL_SAFE_NO_PAD.decode(qr_token.get(..8).unwrap_or(qr_token))?;
    let bits = bytes
        .iter()
        .take(5)
        .fold(0, |bits, &byte| bits << 8 | u64::from(byte));
    let mut tag: String = (0..8)
        .rev()
        .map(|index| char::from(CROCKFORD_ALPHABET[(bits >> (index * 5)) as usize % 32]))
        .collect();
    tag.insert(4, '-');
    Ok(tag)
}
