//! Writes a report to a temporary file, stores the file, and only then marks the export ready.

use std::{convert::Infallible, fs::File, io::BufWriter, time::Duration};

use async_trait::async_trait;
use platemark_entity::export_job::{self, ExportStatus};
use sea_orm::{ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter, Set};
use serde::{Deserialize, Serialize};
use tokio::sync::watch;
use uuid::Uuid;

use super::{
    audit::write_audit_report,
    file_name::build_file_name,
    output::{ReportOutput, WrittenReport},
    register::write_register,
    storage::get_export_path,
};
use crate::{
    error::{ApiError, ApiResult},
    jobs::{Job, JobContext},
    state::AppState,
};

const PROGRESS_INTERVAL: Duration = Duration::from_millis(400);

#[derive(Deserialize, Serialize)]
pub struct WriteExportJob {
    pub export_id: Uuid,
}

#[async_trait]
impl Job for WriteExportJob {
    const KIND: &'static str = "export";
    /// One large report must not hold up all others, and each can take 400 MB.
    const CONCURRENCY: usize = 2;
    /// The requester is waiting, and can retry.
    const MAX_ATTEMPT_COUNT: i32 = 2;

    async fn run(&self, context: &JobContext) -> anyhow::Result<()> {
        let select = export_job::Entity::find_by_id(self.export_id)
            .filter(export_job::Column::Status.eq(ExportStatus::Queued));
        let Some(export) = select.one(&context.state.database).await? else {
            return Ok(());
        };
        // The file has no name, so the operating system removes it even if the process is killed.
        let file = tempfile::tempfile()?;
        let (progress, progress_receiver) = watch::channel(0.0);
        let output = ReportOutput {
            file: BufWriter::new(file.try_clone()?),
            progress,
        };
        let result = tokio::select! {
            result = write_report(&context.state, &export, output) => result,
            never = self.store_progress_periodically(context, progress_receiver) => match never {},
        };
        match result {
            Ok(report) => self.publish_file(context, &export, report, file).await,
            // Another attempt would be refused too, as when the requester has lost access.
            Err(ApiError::Problem(problem)) => {
                tracing::info!("export {} was refused: {}", export.id, problem.detail);
                self.record_failure(context).await
            }
            Err(error) => Err(error.into()),
        }
    }

    async fn record_failure(&self, context: &JobContext) -> anyhow::Result<()> {
        let changes = export_job::ActiveModel {
            status: Set(ExportStatus::Failed),
            ..Default::default()
        };
        self.finish_export(context, changes).await
    }
}

async fn write_report(
    state: &AppState,
    export: &export_job::Model,
    output: ReportOutput,
) -> ApiResult<WrittenReport> {
    match export.audit_id {
        Some(audit_id) => write_audit_report(state, export, audit_id, output).await,
        None => write_register(state, export, output).await,
    }
}

impl WriteExportJob {
    async fn store_progress_periodically(
        &self,
        context: &JobContext,
        progress: watch::Receiver<f64>,
    ) -> Infallible {
        loop {
            tokio::time::sleep(PROGRESS_INTERVAL).await;
            let changes = export_job::ActiveModel {
                progress: Set(*progress.borrow()),
                ..Default::default()
            };
            if let Err(error) = self
                .update_queued_export(&context.state.database, changes)
                .await
            {
                tracing::warn!(%error, "cannot store the progress of export {}", self.export_id);
            }
        }
    }

    async fn publish_file(
        &self,
        context: &JobContext,
        export: &export_job::Model,
        report: WrittenReport,
        file: File,
    ) -> anyhow::Result<()> {
        let path = get_export_path(export);
        let byte_count = context.state.media.upload_file(&path, file).await?;
        let date = export.get_local_date(export.created_at);
        let file_name = build_file_name(
            &report.title,
            export.include_photos,
            date,
            report.file_type.extension,
        );
        let changes = export_job::ActiveModel {
            status: Set(ExportStatus::Ready),
            progress: Set(1.0),
            asset_count: Set(Some(report.asset_count.try_into()?)),
            file_name: Set(Some(file_name)),
            content_type: Set(Some(report.file_type.content_type.to_owned())),
            byte_count: Set(Some(byte_count.try_into()?)),
            ..Default::default()
        };
        self.finish_export(context, changes).await
    }

    async fn finish_export(
        &self,
        context: &JobContext,
        changes: export_job::ActiveModel,
    ) -> anyhow::Result<()> {
        let transaction = context.begin_write().await?;
        self.update_queued_export(&transaction, changes).await?;
        Ok(transaction.commit().await?)
    }

    async fn update_queued_export(
        &self,
        connection: &impl ConnectionTrait,
        changes: export_job::ActiveModel,
    ) -> Result<(), DbErr> {
        export_job::Entity::update_many()
            .set(changes)
            .filter(export_job::Column::Id.eq(self.export_id))
            .filter(export_job::Column::Status.eq(ExportStatus::Queued))
            .exec(connection)
            .await?;
        Ok(())
    }
}
