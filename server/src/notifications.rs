//! Events between server instances, over PostgreSQL's LISTEN and NOTIFY.

use std::{sync::Arc, time::Duration};

use sea_orm::{ConnectionTrait, DatabaseConnection, DbErr};
use sqlx::postgres::{PgListener, PgNotification, PgPool, PgPoolOptions};
use tokio::sync::{Notify, watch};
use uuid::Uuid;

use crate::{database::build_statement, workspace_map::WorkspaceMap};

const NOTIFY_SQL: &str = "SELECT pg_notify($1, id::text) FROM unnest($2::uuid[]) AS id";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// The payload of every notification is a workspace id.
#[derive(Clone, Copy)]
pub enum Channel {
    RecordsChanged,
    /// Triggers on `members` and `workspaces` send this one.
    AccessChanged,
    JobEnqueued,
}

impl Channel {
    const ALL: [Self; 3] = [Self::RecordsChanged, Self::AccessChanged, Self::JobEnqueued];

    fn as_str(self) -> &'static str {
        match self {
            Self::RecordsChanged => "records_changed",
            Self::AccessChanged => "access_changed",
            Self::JobEnqueued => "job_enqueued",
        }
    }
}

/// Notifies each of `workspace_ids`. Inside a transaction, that happens on commit.
pub async fn send_notification(
    connection: &impl ConnectionTrait,
    channel: Channel,
    workspace_ids: &[Uuid],
) -> Result<(), DbErr> {
    let values = [channel.as_str().into(), workspace_ids.to_vec().into()];
    connection
        .execute_raw(build_statement(NOTIFY_SQL, values))
        .await?;
    Ok(())
}

#[derive(Default)]
pub struct WorkspaceEvents {
    pub records_changed: watch::Sender<()>,
    pub access_changed: watch::Sender<()>,
}

/// Passes the database's notifications on to the tasks of this process.
#[derive(Default)]
pub struct Notifications {
    pub job_enqueued: Notify,
    workspace_events: WorkspaceMap<WorkspaceEvents>,
}

impl Notifications {
    /// Events arrive for as long as the caller holds the returned value.
    pub fn get_workspace_events(&self, workspace_id: Uuid) -> Arc<WorkspaceEvents> {
        self.workspace_events.get_or_create(workspace_id)
    }

    /// Listens on a connection of its own and reconnects when that fails. Never returns.
    pub async fn run_listener(&self, database: &DatabaseConnection) {
        let options = database.get_postgres_connection_pool().connect_options();
        let pool = PgPoolOptions::new()
            .max_connections(1)
            .connect_lazy_with(options.as_ref().clone());
        loop {
            match self.listen_until_disconnected(&pool).await {
                Ok(()) => tracing::warn!("the notification listener lost its connection"),
                Err(error) => tracing::warn!(%error, "the notification listener failed"),
            }
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
    }

    async fn listen_until_disconnected(&self, pool: &PgPool) -> sqlx::Result<()> {
        let mut listener = PgListener::connect_with(pool).await?;
        listener.eager_reconnect(false);
        listener
            .listen_all(Channel::ALL.map(Channel::as_str))
            .await?;
        // Notifications sent while no listener was connected are lost.
        self.wake_all_subscribers();
        while let Some(notification) = listener.try_recv().await? {
            self.dispatch_notification(&notification);
        }
        Ok(())
    }

    fn dispatch_notification(&self, notification: &PgNotification) {
        let channel = Channel::ALL
            .into_iter()
            .find(|channel| channel.as_str() == notification.channel());
        let workspace_id = notification.payload().parse().ok();
        let events = workspace_id.and_then(|id| self.workspace_events.get(id));
        match (channel, events) {
            (Some(Channel::JobEnqueued), _) => self.job_enqueued.notify_one(),
            (Some(Channel::RecordsChanged), Some(events)) => {
                events.records_changed.send_replace(())
            }
            (Some(Channel::AccessChanged), Some(events)) => events.access_changed.send_replace(()),
            _ => {}
        }
    }

    fn wake_all_subscribers(&self) {
        self.job_enqueued.notify_one();
        for events in self.workspace_events.list_values() {
            events.access_changed.send_replace(());
            events.records_changed.send_replace(());
        }
    }
}
