//! Announces committed changes to every instance. Concurrent commits share one statement.

use std::collections::HashSet;

use sea_orm::{ConnectionTrait, DatabaseConnection, DbErr};
use tokio::sync::Mutex;
use uuid::Uuid;

use crate::{database::build_statement, notifications::Channel};

const NOTIFY_SQL: &str = "SELECT pg_notify($1, id::text) FROM unnest($2::uuid[]) AS id";

#[derive(Default)]
pub struct ChangePublisher {
    pending_workspace_ids: Mutex<HashSet<Uuid>>,
    send_lock: Mutex<()>,
}

impl ChangePublisher {
    pub async fn publish_change(
        &self,
        database: &DatabaseConnection,
        workspace_id: Uuid,
    ) -> Result<(), DbErr> {
        self.pending_workspace_ids.lock().await.insert(workspace_id);
        let _send_guard = self.send_lock.lock().await;
        let workspace_ids: Vec<_> = self.pending_workspace_ids.lock().await.drain().collect();
        // Empty when the previous holder of `send_lock` has announced `workspace_id` too.
        if !workspace_ids.is_empty() {
            let values = [
                Channel::RecordsChanged.as_str().into(),
                workspace_ids.into(),
            ];
            database
                .execute_raw(build_statement(NOTIFY_SQL, values))
                .await?;
        }
        Ok(())
    }
}
