use std::{io::Write, path::Path};

use platemark_entity::{
    audit,
    export_job::{self, ExportFormat},
};
use platemark_reports::{
    ProgressListener, ReportError,
    audit::{AuditReport, ObservationRow, write_pdf, write_workbook},
    pdf::Fonts,
};
use sea_orm::ConnectionTrait;
use tokio::sync::watch;
use uuid::Uuid;

use super::{observations::load_observation_rows, report::load_report};
use crate::{
    access::Access,
    audits::{NodeNames, get_active_audit},
    database::begin_snapshot,
    error::{ApiError, ApiResult},
    exports::output::{FileType, ReportOutput, WrittenReport},
    low_priority::spawn_at_low_priority,
    state::AppState,
};

struct ProgressSender(watch::Sender<f64>);

impl ProgressListener for ProgressSender {
    fn report_progress(&self, fraction: f64) -> Result<(), ReportError> {
        self.0.send(fraction).map_err(ReportError::from_source)
    }
}

/// Checks that `access` may view the audit, and that `export` asks for nothing that its report
/// lacks.
pub async fn check_audit_request(
    connection: &impl ConnectionTrait,
    access: &Access,
    export: &export_job::Model,
    audit_id: Uuid,
) -> ApiResult<audit::Model> {
    let audit = get_active_audit(connection, access, audit_id).await?;
    if audit.inventory_id != export.inventory_id {
        let reason = format!(
            "audit {audit_id} is not in inventory {}",
            export.inventory_id
        );
        return Err(ApiError::invalid_field("auditId", reason));
    }
    if export.folder_id.is_some() || export.include_photos {
        let reason = "cannot be combined with folderId or includePhotos";
        return Err(ApiError::invalid_field("auditId", reason));
    }
    Ok(audit)
}

pub async fn write_audit_report(
    state: &AppState,
    export: &export_job::Model,
    audit_id: Uuid,
    output: ReportOutput,
) -> ApiResult<WrittenReport> {
    let snapshot = begin_snapshot(&state.database).await?;
    let access = Access::load_for_user(&snapshot, export.workspace_id, export.requested_by).await?;
    let audit = check_audit_request(&snapshot, &access, export, audit_id).await?;
    let node_names = NodeNames::load(&snapshot, audit.inventory_id).await?;
    let report = load_report(&snapshot, &access, export, &audit, &node_names).await?;
    let asset_count = report.results.len();
    let task = match export.format {
        ExportFormat::Pdf => {
            let font_directory = state.settings.font_directory.clone();
            spawn_at_low_priority(move || write_pdf_file(&report, &font_directory, output))
        }
        ExportFormat::Xlsx => {
            let rows = load_observation_rows(&snapshot, export, audit_id, &node_names).await?;
            spawn_at_low_priority(move || write_workbook_file(&report, &rows, output))
        }
    };
    snapshot.commit().await?;
    let file_type = task.await.map_err(anyhow::Error::from)??;
    Ok(WrittenReport {
        title: audit.name,
        file_type,
        asset_count,
    })
}

fn write_pdf_file(
    report: &AuditReport,
    font_directory: &Path,
    ReportOutput { mut file, progress }: ReportOutput,
) -> anyhow::Result<FileType> {
    let fonts = Fonts::load(font_directory)?;
    let missing_characters = write_pdf(report, &ProgressSender(progress), &fonts, &mut file)?;
    if !missing_characters.is_empty() {
        tracing::warn!("no installed font covers {missing_characters:?}");
    }
    file.flush()?;
    Ok(FileType::PDF)
}

fn write_workbook_file(
    report: &AuditReport,
    observations: &[ObservationRow],
    ReportOutput { mut file, progress }: ReportOutput,
) -> anyhow::Result<FileType> {
    write_workbook(report, observations, &ProgressSender(progress), &mut file)?;
    file.flush()?;
    Ok(FileType::XLSX)
}
