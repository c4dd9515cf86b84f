use std::{
    fs::File,
    io::{BufWriter, Write},
    path::Path,
    sync::Arc,
};

use platemark_entity::export_job::{self, ExportFormat};
use platemark_reports::{
    ReportError,
    pdf::Fonts,
    register::{Register, write_pdf, write_workbook},
};
use sea_orm::ConnectionTrait;

use super::{scope::Scope, source::SnapshotSource, summary::load_register};
use crate::{
    access::Access,
    database::begin_snapshot,
    error::{ApiError, ApiResult},
    exports::output::{FileType, ReportOutput, WrittenReport},
    low_priority::spawn_at_low_priority,
    problem::ErrorCode,
    state::AppState,
};

const MAX_ASSET_COUNT_WITH_PHOTOS: i64 = 10_000;

/// Checks that `access` may view what `export` asks for, and that it is within the limit.
pub async fn check_register_request(
    connection: &impl ConnectionTrait,
    access: &Access,
    export: &export_job::Model,
) -> ApiResult<Scope> {
    let scope = Scope::load(connection, access, export).await?;
    if export.include_photos {
        let asset_count = scope.count_assets(connection).await?;
        if asset_count > MAX_ASSET_COUNT_WITH_PHOTOS {
            let reason = format!(
                "the limit is {MAX_ASSET_COUNT_WITH_PHOTOS} assets; the scope has {asset_count}"
            );
            return Err(ApiError::for_field(
                ErrorCode::ExportTooLarge,
                "includePhotos",
                reason,
            ));
        }
    }
    Ok(scope)
}

pub async fn write_register(
    state: &AppState,
    export: &export_job::Model,
    output: ReportOutput,
) -> ApiResult<WrittenReport> {
    let snapshot = begin_snapshot(&state.database).await?;
    let access = Access::load_for_user(&snapshot, export.workspace_id, export.requested_by).await?;
    let scope = check_register_request(&snapshot, &access, export).await?;
    let (register, type_indexes) = load_register(&snapshot, &access, export, &scope).await?;
    let (title, asset_count) = (scope.format_title(), register.count_assets());
    let source = SnapshotSource {
        snapshot: Arc::new(snapshot),
        media: state.media.clone(),
        export: export.clone(),
        scope,
        type_indexes,
        progress: output.progress,
    };
    let font_directory = state.settings.font_directory.clone();
    let task =
        spawn_at_low_priority(move || write_file(&register, &source, &font_directory, output.file));
    let file_type = task
        .await
        .map_err(anyhow::Error::from)?
        .map_err(anyhow::Error::from)?;
    Ok(WrittenReport {
        title,
        file_type,
        asset_count,
    })
}

fn write_file(
    register: &Register,
    source: &SnapshotSource,
    font_directory: &Path,
    mut file: BufWriter<File>,
) -> Result<FileType, ReportError> {
    let file_type = match source.export.format {
        ExportFormat::Xlsx => {
            write_workbook(register, source, &mut file)?;
            FileType::XLSX
        }
        ExportFormat::Pdf => {
            let outcome = write_pdf(register, source, &Fonts::load(font_directory)?, &mut file)?;
            if !outcome.missing_characters.is_empty() {
                tracing::warn!("no installed font covers {:?}", outcome.missing_characters);
            }
            if outcome.is_archive {
                FileType::ZIP
            } else {
                FileType::PDF
            }
        }
    };
    file.flush()?;
    Ok(file_type)
}
