//! Announces committed changes to every instance. Concurrent commits share one statement.

use std::collections::HashSet;

use sea_orm::{DatabaseConnection, DbErr};
use tokio::sync::Mutex;
use uuid::Uuid;

use crate::notifications::{Channel, send_notification};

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
            send_notification(database, Channel::RecordsChanged, &workspace_ids).await?;
        }
        Ok(())
    }
}
