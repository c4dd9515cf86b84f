use std::collections::HashMap;

use super::{AssetRow, IncidentRow};
use crate::{ProgressListener, ReportError};

/// The number of assets whose photos are requested, and held in memory, at once.
pub(super) const PHOTO_BATCH_SIZE: usize = 50;

pub type Rows<'a, T> = Box<dyn Iterator<Item = Result<T, ReportError>> + 'a>;

/// Streams the rows of a report. A method may be called twice and must return the same rows.
pub trait RegisterSource: ProgressListener {
    /// Assets with the same placement must be adjacent.
    fn read_assets(&self) -> Result<Rows<'_, AssetRow>, ReportError>;

    fn read_incidents(&self) -> Result<Rows<'_, IncidentRow>, ReportError>;

    /// Returns JPEG files by storage key, without those that no longer exist.
    fn read_photos(
        &self,
        requests: &[PhotoRequest],
    ) -> Result<HashMap<String, Vec<u8>>, ReportError>;
}

#[derive(Clone, Copy)]
pub struct PhotoRequest<'a> {
    pub storage_key: &'a str,
    pub size: PhotoSize,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum PhotoSize {
    /// [`SHEET_PHOTO_SIZE`](crate::sheet::SHEET_PHOTO_SIZE) pixels on the long side.
    SheetCell,
    Thumbnail,
    /// Large enough to read a nameplate.
    Legible,
}

/// Returns the next `row_count` rows at most, or `None` after the last one.
pub(super) fn read_batch<T>(
    rows: &mut Rows<T>,
    row_count: usize,
) -> Result<Option<Vec<T>>, ReportError> {
    let batch: Vec<T> = rows.take(row_count).collect::<Result<_, _>>()?;
    Ok((!batch.is_empty()).then_some(batch))
}
