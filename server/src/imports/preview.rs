use chrono::Utc;
use platemark_entity::import::{self, ImportStatus};
use platemark_register::{ReadOptions, build_preview};
use sea_orm::{ActiveModelTrait, ColumnTrait, EntityTrait, QueryFilter, sea_query::Expr};
use serde_json::json;
use uuid::Uuid;

use super::{
    dto::{ImportForm, ImportPreview, ImportSettingsInput},
    files::{RETENTION, get_file_path, read_stored_register, read_uploaded_register},
    json_columns::encode_column,
    known_fields::list_workspace_fields,
    lookup::get_uncommitted_import,
};
use crate::{access::Access, error::ApiResult, inventories::get_active_inventory, state::AppState};

/// Stores the file only if it can be read.
pub async fn create_import(
    state: &AppState,
    access: &Access,
    form: ImportForm,
) -> ApiResult<ImportPreview> {
    access.require_editor()?;
    get_active_inventory(&state.database, access, form.inventory_id).await?;
    let known_fields = list_workspace_fields(&state.database, &access.workspace).await?;
    let preview = read_uploaded_register(form.file.clone(), move |register| {
        Ok(build_preview(register, &known_fields, None)?)
    })
    .await?;

    let import = import::Model {
        id: Uuid::now_v7(),
        workspace_id: access.workspace.id,
        inventory_id: form.inventory_id,
        file_name: form.file_name,
        read_options: json!({}),
        mapping: json!([]),
        row_count: preview.row_count as i32,
        created_at: Utc::now(),
        expires_at: Utc::now() + RETENTION,
        ..Default::default()
    };
    // The row precedes the object, so that the clean-up finds that of an interrupted upload.
    let import = import::ActiveModel::from(import)
        .insert(&state.database)
        .await?;
    state
        .media
        .write_object(&get_file_path(&import), form.file)
        .await?;
    Ok(ImportPreview::new(import, preview))
}

/// Previews the file with `settings`, and stores their read options for the commit.
pub async fn update_preview(
    state: &AppState,
    access: &Access,
    id: Uuid,
    settings: ImportSettingsInput,
) -> ApiResult<ImportPreview> {
    let import = get_uncommitted_import(&state.database, access, id).await?;
    let known_fields = list_workspace_fields(&state.database, &access.workspace).await?;
    let options = settings.get_read_options(ReadOptions::default());
    let preview = read_stored_register(state, &import, options.clone(), move |register| {
        Ok(build_preview(register, &known_fields, settings.mapping)?)
    })
    .await?;

    import::Entity::update_many()
        .col_expr(
            import::Column::ReadOptions,
            Expr::value(encode_column(&options)?),
        )
        .col_expr(
            import::Column::RowCount,
            Expr::value(preview.row_count as i32),
        )
        .filter(import::Column::Id.eq(id))
        .filter(import::Column::Status.eq(ImportStatus::Preview))
        .exec(&state.database)
        .await?;
    Ok(ImportPreview::new(import, preview))
}
