//! The uploaded files, which every step of an import reads again.

use bytes::Bytes;
use chrono::{TimeDelta, Utc};
use object_store::path::Path;
use platemark_entity::import;
use platemark_register::{ReadOptions, Register};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use tokio::sync::{Semaphore, SemaphorePermit};

use crate::{error::ApiResult, media::get_workspace_path, state::AppState};

pub const RETENTION: TimeDelta = TimeDelta::days(7);

/// Bounds the memory of requests: reading a file takes several times its size.
static READ_PERMITS: Semaphore = Semaphore::const_new(2);

pub fn get_file_path(import: &import::Model) -> Path {
    Path::from(format!(
        "{}/imports/{}",
        get_workspace_path(import.workspace_id),
        import.id
    ))
}

pub async fn read_uploaded_register<T: Send + 'static>(
    file: Bytes,
    read: impl FnOnce(&mut Register) -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    let permit = READ_PERMITS.acquire().await.map_err(anyhow::Error::from)?;
    read_register(permit, file, ReadOptions::default(), read).await
}

/// Loads the file only once it has a permit, so that waiting requests hold no copy of it.
pub async fn read_stored_register<T: Send + 'static>(
    state: &AppState,
    import: &import::Model,
    options: ReadOptions,
    read: impl FnOnce(&mut Register) -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    let permit = READ_PERMITS.acquire().await.map_err(anyhow::Error::from)?;
    let file = state.media.read_object(&get_file_path(import)).await?;
    read_register(permit, file, options, read).await
}

/// Opens `file` and runs `read` on a blocking thread.
async fn read_register<T: Send + 'static>(
    permit: SemaphorePermit<'static>,
    file: Bytes,
    options: ReadOptions,
    read: impl FnOnce(&mut Register) -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    let task = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        read(&mut Register::open(&file, &options)?)
    });
    task.await.map_err(anyhow::Error::from)?
}

pub async fn remove_expired_imports(state: AppState) -> anyhow::Result<()> {
    let expired = import::Entity::find().filter(import::Column::ExpiresAt.lt(Utc::now()));
    for import in expired.all(&state.database).await? {
        state.media.delete_object(&get_file_path(&import)).await?;
        import::Entity::delete_by_id(import.id)
            .exec(&state.database)
            .await?;
    }
    Ok(())
}
