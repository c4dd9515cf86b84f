use platemark_entity::upload::{self, UploadSlot};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{error::ApiResult, http::multipart::MultipartForm, media::PhotoSize};

pub const MAX_PHOTO_MEGABYTES: usize = 15;

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct PhotoForm {
    /// The asset need not exist yet.
    pub asset_id: Uuid,
    pub slot: UploadSlot,
    /// A JPEG or PNG file of at most 15 MB and 52 megapixels.
    #[schema(value_type = String, format = Binary)]
    pub file: bytes::Bytes,
}

impl PhotoForm {
    pub fn parse(form: &MultipartForm<MAX_PHOTO_MEGABYTES>) -> ApiResult<Self> {
        Ok(Self {
            asset_id: form.parse_field("assetId")?,
            slot: form.parse_field("slot")?,
            file: form.get_file()?.content.clone(),
        })
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UploadedPhoto {
    pub storage_key: Uuid,
    pub width: i32,
    pub height: i32,
}

impl From<upload::Model> for UploadedPhoto {
    fn from(upload: upload::Model) -> Self {
        Self {
            storage_key: upload.storage_key,
            width: upload.width,
            height: upload.height,
        }
    }
}

#[derive(Deserialize, IntoParams)]
pub struct PhotoQuery {
    #[serde(default)]
    pub size: PhotoSize,
}
