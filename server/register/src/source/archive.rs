use std::io::Cursor;

use zip::ZipArchive;

use crate::error::RegisterError;
use crate::limits::{MAX_METADATA_BYTES, MAX_SHARED_STRINGS_BYTES, MAX_UNPACKED_BYTES};

const METADATA_SUFFIXES: [&[u8]; 3] = [b"styles.xml", b"workbook.xml", b"workbook.xml.rels"];

/// Checks the sizes that the entries declare, which the zip crate enforces while it unpacks.
pub(super) fn check_unpacked_sizes(bytes: &[u8]) -> Result<(), RegisterError> {
    let mut archive = ZipArchive::new(Cursor::new(bytes)).map_err(RegisterError::damaged)?;
    let mut total_size: u64 = 0;
    for index in 0..archive.len() {
        let entry = archive
            .by_index_raw(index)
            .map_err(RegisterError::damaged)?;
        let name = entry.name_raw().to_ascii_lowercase();
        total_size = total_size.saturating_add(entry.size());
        if total_size > MAX_UNPACKED_BYTES as u64 {
            return Err(RegisterError::UnpackedTooLarge);
        }
        if name.ends_with(b"sharedstrings.xml") && entry.size() > MAX_SHARED_STRINGS_BYTES as u64 {
            return Err(RegisterError::SharedStringsTooLarge);
        }
        let is_metadata = METADATA_SUFFIXES
            .iter()
            .any(|suffix| name.ends_with(suffix));
        if is_metadata && entry.size() > MAX_METADATA_BYTES as u64 {
            return Err(RegisterError::MetadataTooLarge);
        }
    }
    Ok(())
}
