use std::time::Duration;

use sea_orm::ConnectionTrait;

use crate::state::AppState;

const MERGE_SQL: &str = "SELECT gin_clean_pending_list('search_text_index')";

/// Each merge rewrites thousands of index rows, so frequent ones slow an import. Each search reads
/// the entries that are not merged yet.
pub const INDEX_MERGE_INTERVAL: Duration = Duration::from_secs(2);

/// Merges new entries into the trigram index, which a write would otherwise do while it holds the
/// workspace lock.
pub async fn merge_search_index(state: AppState) -> anyhow::Result<()> {
    state.database.execute_unprepared(MERGE_SQL).await?;
    Ok(())
}
