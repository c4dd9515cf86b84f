use std::collections::HashMap;

use futures::StreamExt;
use object_store::path::Path;
use platemark_imaging::{decode_photo, encode_jpeg, scale_down};
use platemark_reports::{
    register::{PhotoRequest, PhotoSize},
    sheet::SHEET_PHOTO_SIZE,
};
use tokio::runtime::Handle;
use uuid::Uuid;

use crate::media::{self, MediaStore, get_photo_path};

const SHEET_PHOTO_QUALITY: u8 = 80;

/// Blocks while it reads the photos concurrently.
pub fn read_photos(
    media: &MediaStore,
    workspace_id: Uuid,
    requests: &[PhotoRequest],
) -> anyhow::Result<HashMap<String, Vec<u8>>> {
    let paths = requests
        .iter()
        .map(|request| get_rendition_path(workspace_id, request))
        .collect::<Result<_, _>>()?;
    let results: Vec<_> = Handle::current().block_on(media.read_objects(paths).collect());
    let mut photos = HashMap::with_capacity(requests.len());
    for (request, result) in requests.iter().zip(results) {
        let jpeg = match result {
            Ok(jpeg) if request.size == PhotoSize::SheetCell => scale_for_sheet(&jpeg)?,
            Ok(jpeg) => jpeg.into(),
            // One lost file must not make its inventory impossible to export.
            Err(object_store::Error::NotFound { path, .. }) => {
                tracing::warn!("photo {path} is missing from the media store");
                continue;
            }
            Err(error) => return Err(error.into()),
        };
        photos.insert(request.storage_key.to_owned(), jpeg);
    }
    Ok(photos)
}

fn get_rendition_path(workspace_id: Uuid, request: &PhotoRequest) -> Result<Path, uuid::Error> {
    let size = match request.size {
        PhotoSize::SheetCell | PhotoSize::Thumbnail => media::PhotoSize::Thumbnail,
        PhotoSize::Legible => media::PhotoSize::Report,
    };
    Ok(get_photo_path(
        workspace_id,
        request.storage_key.parse()?,
        size,
    ))
}

/// A workbook keeps all its images in memory, so they are no larger than they are shown.
fn scale_for_sheet(thumbnail: &[u8]) -> anyhow::Result<Vec<u8>> {
    let photo = scale_down(decode_photo(thumbnail)?, SHEET_PHOTO_SIZE)?;
    Ok(encode_jpeg(&photo, SHEET_PHOTO_QUALITY)?)
}
