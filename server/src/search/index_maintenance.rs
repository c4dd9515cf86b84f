use std::{convert::Infallible, time::Duration};

use sea_orm::{ConnectionTrait, DatabaseConnection, DbErr};

const MERGE_SQL: &str = "SELECT gin_clean_pending_list('search_text_index')";
const MERGE_INTERVAL: Duration = Duration::from_millis(100);

/// Merges new entries into the trigram index until the future is dropped. Run it beside a bulk
/// write, which would otherwise do that work while it holds the workspace lock.
pub async fn maintain_search_index(database: &DatabaseConnection) -> Result<Infallible, DbErr> {
    loop {
        tokio::time::sleep(MERGE_INTERVAL).await;
        database.execute_unprepared(MERGE_SQL).await?;
    }
}
