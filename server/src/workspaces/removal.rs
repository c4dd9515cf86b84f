use std::time::Duration;

use async_trait::async_trait;
use platemark_entity::{member, workspace};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use serde::{Deserialize, Serialize};

use crate::{
    error::ApiResult,
    jobs::{Job, JobContext, enqueue_delayed_job, enqueue_job},
    media::get_workspace_path,
    write_transaction::WriteTransaction,
};

/// An upload or export that was running during the first removal may still store a file.
const SECOND_REMOVAL_DELAY: Duration = Duration::from_hours(1);

/// Ends all access at once. A job removes the rest, which can take longer than a request may.
pub async fn schedule_workspace_removal(transaction: &WriteTransaction) -> ApiResult<()> {
    let workspace_id = transaction.workspace().id;
    member::Entity::delete_many()
        .filter(member::Column::WorkspaceId.eq(workspace_id))
        .exec(transaction)
        .await?;
    let job = RemoveWorkspaceJob {};
    enqueue_job(transaction, workspace_id, &job).await?;
    enqueue_delayed_job(transaction, workspace_id, &job, SECOND_REMOVAL_DELAY).await
}

/// Removes every row and every media object of the job's workspace.
#[derive(Deserialize, Serialize)]
pub struct RemoveWorkspaceJob {}

#[async_trait]
impl Job for RemoveWorkspaceJob {
    const KIND: &'static str = "remove_workspace";
    /// The retries span about a day.
    const MAX_ATTEMPT_COUNT: i32 = 34;

    async fn run(&self, context: &JobContext) -> anyhow::Result<()> {
        let state = &context.state;
        workspace::Entity::delete_by_id(context.workspace_id)
            .exec(&state.database)
            .await?;
        let prefix = get_workspace_path(context.workspace_id);
        Ok(state.media.delete_prefix(&prefix).await?)
    }
}
