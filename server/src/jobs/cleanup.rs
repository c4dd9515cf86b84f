//! The removal of expired rows.

use platemark_entity::{idempotency_key, rate_limit, session, sign_in_code};
use sea_orm::{DatabaseConnection, DbErr, EntityTrait, ExprTrait, QueryFilter, sea_query::Expr};

use crate::state::AppState;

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
