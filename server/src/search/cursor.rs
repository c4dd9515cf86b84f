use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use uuid::Uuid;

use crate::error::ApiError;

/// The position of one asset in a sort order.
pub struct Cursor {
    pub asset_id: Uuid,
    /// The asset's type, location or inventory, when the order is by that record's name.
    pub group_id: Option<Uuid>,
    /// A timestamp is in RFC 3339 form.
    pub key_text: String,
}

impl Cursor {
    pub fn encode(&self) -> String {
        let group_id = self.group_id.unwrap_or(Uuid::nil());
        let parts = [
            self.asset_id.as_bytes(),
            group_id.as_bytes(),
            self.key_text.as_bytes(),
        ];
        URL_SAFE_NO_PAD.encode(parts.concat())
    }

    pub fn decode(text: &str) -> Option<Self> {
        let bytes = URL_SAFE_NO_PAD.decode(text).ok()?;
        let (asset_id_bytes, bytes) = bytes.split_first_chunk()?;
        let (group_id_bytes, key_bytes) = bytes.split_first_chunk()?;
        let key_text = str::from_utf8(key_bytes)
            .ok()
            .filter(|key| !key.contains('\0'))?;
        Some(Self {
            asset_id: Uuid::from_bytes(*asset_id_bytes),
            group_id: Some(Uuid::from_bytes(*group_id_bytes)).filter(|id| !id.is_nil()),
            key_text: key_text.to_owned(),
        })
    }
}

pub fn build_cursor_error() -> ApiError {
    ApiError::invalid_field("cursor", "is not a nextCursor of this sort order")
}
