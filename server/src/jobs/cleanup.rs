//! The periodic removal of expired data.

use std::time::Duration;

use platemark_entity::{idempotency_key, rate_limit, session, sign_in_code};
use sea_orm::{DatabaseConnection, DbErr, EntityTrait, ExprTrait, QueryFilter, sea_query::Expr};

use super::JobRegistry;
use crate::state::AppState;

const CLEANUP_INTERVAL: Duration = Duration::from_mins(15);

/// Never returns.
pub async fn run_cleanups_periodically(state: &AppState, registry: &JobRegistry) {
    loop {
        tokio::time::sleep(CLEANUP_INTERVAL).await;
        run_cleanups(state, registry).await;
    }
}

pub async fn run_cleanups(state: &AppState, registry: &JobRegistry) {
    for cleanup in &registry.cleanups {
        if let Err(error) = cleanup(state.clone()).await {
            tracing::warn!("a clean-up failed: {error:#}");
        }
    }
}

pub async fn remove_expired_rows(state: AppState) -> anyhow::Result<()> {
    remove_expired_rows_of::<idempotency_key::Entity>(&state.database).await?;
    remove_expired_rows_of::<rate_limit::Entity>(&state.database).await?;
    remove_expired_rows_of::<session::Entity>(&state.database).await?;
    remove_expired_rows_of::<sign_in_code::Entity>(&state.database).await?;
    Ok(())
}

async fn remove_expired_rows_of<E: EntityTrait>(
    database: &DatabaseConnection,
) -> Result<(), DbErr> {
    E::delete_many()
        .filter(Expr::col("expires_at").lt(Expr::current_timestamp()))
        .exec(database)
        .await?;
    Ok(())
}
