//! Bounds the memory that uploaded files take together.
//!
//! A file is received into a temporary file, and loaded only once it is complete and the budget has
//! room for it. A slow client therefore holds no part of the budget.

use std::{io, sync::Arc};

use bytes::Bytes;
use tokio::{
    fs::File,
    io::{AsyncReadExt, AsyncSeekExt, AsyncWriteExt},
    sync::{OwnedSemaphorePermit, Semaphore},
};

use crate::{
    error::{ApiError, ApiResult},
    problem::ErrorCode,
};

/// Must exceed the size of the largest file that a route accepts.
pub const UPLOAD_BUDGET_BYTES: usize = 256 << 20;

pub struct UploadBudget(Arc<Semaphore>);

impl Default for UploadBudget {
    fn default() -> Self {
        Self(Arc::new(Semaphore::new(UPLOAD_BUDGET_BYTES)))
    }
}

impl UploadBudget {
    /// Waits in order of arrival. Dropping the permit returns `byte_count` to the budget.
    pub async fn reserve_bytes(&self, byte_count: usize) -> anyhow::Result<OwnedSemaphorePermit> {
        let semaphore = Arc::clone(&self.0);
        Ok(semaphore.acquire_many_owned(byte_count.try_into()?).await?)
    }
}

/// The file has no name, so the operating system removes it even if the process is killed.
pub struct SpooledFile {
    file: File,
    size: usize,
}

impl SpooledFile {
    pub fn create() -> ApiResult<Self> {
        let file = File::from_std(tempfile::tempfile().map_err(convert_error)?);
        Ok(Self { file, size: 0 })
    }

    pub fn size(&self) -> usize {
        self.size
    }

    pub async fn append_chunk(&mut self, chunk: &[u8]) -> ApiResult<()> {
        self.size += chunk.len();
        self.file.write_all(chunk).await.map_err(convert_error)
    }

    /// The content counts against `budget` until its last clone is dropped.
    pub async fn load_content(mut self, budget: &UploadBudget) -> ApiResult<Bytes> {
        let permit = budget.reserve_bytes(self.size).await?;
        let content = self.read_content().await.map_err(convert_error)?;
        Ok(Bytes::from_owner(ReservedContent {
            content,
            _permit: permit,
        }))
    }

    async fn read_content(&mut self) -> io::Result<Vec<u8>> {
        // Reports a failure of the last write, which runs in the background.
        self.file.flush().await?;
        self.file.rewind().await?;
        let mut content = vec![0; self.size];
        self.file.read_exact(&mut content).await?;
        Ok(content)
    }
}

struct ReservedContent {
    content: Vec<u8>,
    _permit: OwnedSemaphorePermit,
}

impl AsRef<[u8]> for ReservedContent {
    fn as_ref(&self) -> &[u8] {
        &self.content
    }
}

/// The usual cause is a full disk, which other uploads free as they end.
fn convert_error(error: io::Error) -> ApiError {
    tracing::error!(%error, "cannot use a temporary file for an upload");
    let detail = "the server has no temporary storage for the upload";
    ApiError::new(ErrorCode::ServiceUnavailable, detail)
}
