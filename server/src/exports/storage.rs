//! Where an export's file is kept, and its removal.

use chrono::Utc;
use object_store::path::Path;
use platemark_entity::export_job;
use sea_orm::{ColumnTrait, EntityTrait, ModelTrait, QueryFilter};

use crate::{media::get_workspace_path, state::AppState};

pub fn get_export_path(export: &export_job::Model) -> Path {
    let workspace_path = get_workspace_path(export.workspace_id);
    Path::from(format!("{workspace_path}/exports/{}", export.id))
}

pub async fn remove_expired_exports(state: AppState) -> anyhow::Result<()> {
    let exports = export_job::Entity::find()
        .filter(export_job::Column::ExpiresAt.lte(Utc::now()))
        .all(&state.database)
        .await?;
    for export in exports {
        // The row goes last, so that the next run retries a removal that failed.
        state.media.delete_object(&get_export_path(&export)).await?;
        export.delete(&state.database).await?;
    }
    Ok(())
}
