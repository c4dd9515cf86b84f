use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use uuid::Uuid;

/// The position of one asset in a sort order.
pub struct Cursor {
    pub asset_id: Uuid,
    /// A timestamp is in RFC 3339 form.
    pub key_text: String,
}

impl Cursor {
    pub fn encode(&self) -> String {
        URL_SAFE_NO_PAD.encode([self.asset_id.as_bytes(), self.key_text.as_bytes()].concat())
    }

    pub fn decode(text: &str) -> Option<Self> {
        let bytes = URL_SAFE_NO_PAD.decode(text).ok()?;
        let (id_bytes, key_bytes) = bytes.split_first_chunk()?;
        let key_text = str::from_utf8(key_bytes)
            .ok()
            .filter(|key| !key.contains('\0'))?;
        Some(Self {
            asset_id: Uuid::from_bytes(*id_bytes),
            key_text: key_text.to_owned(),
        })
    }
}
