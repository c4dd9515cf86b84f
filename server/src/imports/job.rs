use std::{ops::ControlFlow, time::Duration};

use async_trait::async_trait;
use bytes::Bytes;
use futures::{StreamExt, stream};
use platemark_entity::import::{self, ImportFailureReason, ImportStatus};
use platemark_register::{ColumnMapping, RecordReader, Register};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, PaginatorTrait, QueryFilter, Set};
use serde::{Deserialize, Serialize};
use tokio::sync::mpsc;
use uuid::Uuid;

use super::{
    files::get_file_path,
    importer::{Importer, ParsedRow},
    json_columns::decode_column,
    lookup::select_inventory_imports,
};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    inventories::get_active_inventory,
    jobs::{Job, JobContext, enqueue_delayed_job},
    problem::ErrorCode,
    write_transaction::{BATCH_SIZE, WriteTransaction},
};

const BUSY_INVENTORY_DELAY: Duration = Duration::from_secs(2);
const UNFINISHED_STATUSES: [ImportStatus; 2] = [ImportStatus::Queued, ImportStatus::Running];

#[derive(Deserialize, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct ImportJob {
    pub import_id: Uuid,
    /// The author of the changes, whose access is checked for each batch.
    pub user_id: Uuid,
}

#[async_trait]
impl Job for ImportJob {
    const KIND: &'static str = "import";
    const CONCURRENCY: usize = 2;

    async fn run(&self, context: &JobContext) -> anyhow::Result<()> {
        let Some(import) = self.claim_import(context).await? else {
            return Ok(());
        };
        let failure_reason = self.import_remaining_rows(context, import).await?;
        self.finish_import(context, failure_reason).await
    }

    async fn record_failure(&self, context: &JobContext) -> anyhow::Result<()> {
        self.finish_import(context, Some(ImportFailureReason::ServerError))
            .await
    }
}

impl ImportJob {
    /// Returns `None` when the import is finished, or must wait: two imports that ran in one
    /// inventory at once would not match each other's tags.
    async fn claim_import(&self, context: &JobContext) -> anyhow::Result<Option<import::Model>> {
        let transaction = context.begin_write().await?;
        let select = import::Entity::find_by_id(self.import_id)
            .filter(import::Column::Status.is_in(UNFINISHED_STATUSES));
        let Some(import) = select.one(&transaction).await? else {
            return Ok(None);
        };
        let other_running_imports =
            select_inventory_imports(import.workspace_id, import.inventory_id)
                .filter(import::Column::Status.eq(ImportStatus::Running))
                .filter(import::Column::Id.ne(import.id));
        let can_start = other_running_imports.count(&transaction).await? == 0;
        if can_start {
            self.set_status(&transaction, ImportStatus::Running, None)
                .await?;
        } else {
            enqueue_delayed_job(
                &transaction,
                import.workspace_id,
                self,
                BUSY_INVENTORY_DELAY,
            )
            .await?;
        }
        transaction.commit().await?;
        Ok(can_start.then_some(import))
    }

    /// Returns the reason for stopping before the last row, if any.
    async fn import_remaining_rows(
        &self,
        context: &JobContext,
        import: import::Model,
    ) -> anyhow::Result<Option<ImportFailureReason>> {
        let file = context
            .state
            .media
            .read_object(&get_file_path(&import))
            .await?;
        let (sender, mut receiver) = mpsc::channel(BATCH_SIZE);
        let parsed_import = import.clone();
        let parser = tokio::task::spawn_blocking(move || send_rows(&file, &parsed_import, &sender));
        let mut rows = stream::poll_fn(|task_context| receiver.poll_recv(task_context));

        let mut importer = Importer::load(&context.state.database, import.clone()).await?;
        let mut processed_rows = rows.by_ref().take(import.count_processed_rows() as usize);
        while let Some(row) = processed_rows.next().await {
            importer.replay_row(&row);
        }
        let mut batches = rows.chunks(BATCH_SIZE);
        while let Some(batch) = batches.next().await {
            let mut transaction = context.begin_write().await?;
            let access = match self.authorize_batch(&transaction, &import).await {
                Err(ApiError::Problem(problem)) => {
                    return Ok(Some(to_failure_reason(problem.code)));
                }
                result => result?,
            };
            importer
                .import_batch(&mut transaction, &access, batch)
                .await?;
            transaction.commit().await?;
        }
        parser.await??;
        Ok(None)
    }

    async fn authorize_batch(
        &self,
        transaction: &WriteTransaction,
        import: &import::Model,
    ) -> ApiResult<Access> {
        let access = Access::load_for_user(transaction, import.workspace_id, self.user_id).await?;
        access.require_editor()?;
        get_active_inventory(transaction, &access, import.inventory_id).await?;
        Ok(access)
    }

    async fn finish_import(
        &self,
        context: &JobContext,
        failure_reason: Option<ImportFailureReason>,
    ) -> anyhow::Result<()> {
        let status = failure_reason.map_or(ImportStatus::Done, |_| ImportStatus::Failed);
        let transaction = context.begin_write().await?;
        self.set_status(&transaction, status, failure_reason)
            .await?;
        Ok(transaction.commit().await?)
    }

    async fn set_status(
        &self,
        connection: &impl ConnectionTrait,
        status: ImportStatus,
        failure_reason: Option<ImportFailureReason>,
    ) -> ApiResult<()> {
        let changes = import::ActiveModel {
            status: Set(status),
            failure_reason: Set(failure_reason),
            ..Default::default()
        };
        import::Entity::update_many()
            .set(changes)
            .filter(import::Column::Id.eq(self.import_id))
            .filter(import::Column::Status.is_in(UNFINISHED_STATUSES))
            .exec(connection)
            .await?;
        Ok(())
    }
}

fn to_failure_reason(refusal_code: ErrorCode) -> ImportFailureReason {
    match refusal_code {
        ErrorCode::InventoryDeleted => ImportFailureReason::InventoryDeleted,
        _ => ImportFailureReason::AccessRevoked,
    }
}

/// Blocks until every row is sent or the receiver is dropped.
fn send_rows(
    file: &Bytes,
    import: &import::Model,
    sender: &mpsc::Sender<ParsedRow>,
) -> anyhow::Result<()> {
    let mapping: Vec<ColumnMapping> = decode_column(&import.mapping)?;
    let mut register = Register::open(file, &decode_column(&import.read_options)?)?;
    let mut reader = RecordReader::new(&register, &mapping);
    Ok(
        register.visit_data_rows(|row| match sender.blocking_send(reader.read_record(row)) {
            Ok(()) => ControlFlow::Continue(()),
            Err(_) => ControlFlow::Break(()),
        })?,
    )
}
