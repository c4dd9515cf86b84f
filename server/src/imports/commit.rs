use chrono::Utc;
use platemark_entity::import::{self, ImportStatus};
use platemark_register::{ReadOptions, ResolvedMapping, resolve_mapping};
use sea_orm::ActiveModelTrait;
use uuid::Uuid;

use super::{
    dto::ImportSettingsInput,
    files::{RETENTION, read_stored_register},
    job::ImportJob,
    json_columns::{decode_column, encode_column},
    lookup::{get_editable_import, get_uncommitted_import},
};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    inventories::get_active_inventory,
    jobs::enqueue_job,
    state::AppState,
    write_transaction::WriteTransaction,
};

/// Settings that leave nothing to detect, so that a resumed job reads the same rows.
pub struct ResolvedSettings {
    read_options: ReadOptions,
    resolved_mapping: ResolvedMapping,
}

/// Checks `settings` against the whole file. Call it outside any write transaction.
pub async fn resolve_settings(
    state: &AppState,
    access: &Access,
    id: Uuid,
    settings: ImportSettingsInput,
) -> ApiResult<ResolvedSettings> {
    let import = get_editable_import(&state.database, access, id).await?;
    let options = settings.get_read_options(decode_column(&import.read_options)?);
    let mapping = settings
        .mapping
        .ok_or_else(|| ApiError::invalid_field("mapping", "is required"))?;
    read_stored_register(state, &import, options, |register| {
        Ok(ResolvedSettings {
            resolved_mapping: resolve_mapping(register, mapping)?,
            read_options: register.get_options(),
        })
    })
    .await
}

pub async fn start_import(
    transaction: &WriteTransaction,
    access: &Access,
    id: Uuid,
    settings: ResolvedSettings,
) -> ApiResult<import::Model> {
    let import = import::Model {
        read_options: encode_column(&settings.read_options)?,
        mapping: encode_column(&settings.resolved_mapping.mapping)?,
        row_count: settings.resolved_mapping.row_count as i32,
        ..get_uncommitted_import(transaction, access, id).await?
    };
    enqueue_import(transaction, access, import).await
}

/// An import that has not failed is returned as it is.
pub async fn restart_failed_import(
    transaction: &WriteTransaction,
    access: &Access,
    id: Uuid,
) -> ApiResult<import::Model> {
    let import = get_editable_import(transaction, access, id).await?;
    if import.status != ImportStatus::Failed {
        return Ok(import);
    }
    enqueue_import(transaction, access, import).await
}

async fn enqueue_import(
    transaction: &WriteTransaction,
    access: &Access,
    import: import::Model,
) -> ApiResult<import::Model> {
    get_active_inventory(transaction, access, import.inventory_id).await?;
    let job = ImportJob {
        import_id: import.id,
        user_id: access.user_id,
    };
    enqueue_job(transaction, import.workspace_id, &job).await?;
    let import = import::Model {
        status: ImportStatus::Queued,
        failure_reason: None,
        expires_at: Utc::now() + RETENTION,
        ..import
    };
    Ok(import::ActiveModel::from(import)
        .reset_all()
        .update(transaction)
        .await?)
}
