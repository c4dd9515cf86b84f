//! Renewals and refunds, which happen while the owner's app is closed.

use chrono::{TimeDelta, Utc};
use platemark_entity::purchase::{self, Column, Store};
use platemark_receipts::Purchase;
use sea_orm::{ColumnTrait, Condition, ConnectionTrait, EntityTrait, QueryFilter};

use super::{
    purchases::{apply_purchase, find_bound_workspace_id},
    subscriptions::{RENEWAL_GRACE_PERIOD, replace_expiring_plan},
    verification::verify_receipt,
};
use crate::{database::build_statement, error::ApiResult, state::AppState};

const REFRESH_INTERVAL: TimeDelta = TimeDelta::days(1);
/// Google Play accepts a purchase token for this long after its subscription has expired.
const TOKEN_RETENTION: TimeDelta = TimeDelta::days(60);

const EXPIRING_WORKSPACES_SQL: &str = "
    SELECT DISTINCT workspaces.id
    FROM workspaces JOIN purchases ON purchases.workspace_id = workspaces.id
    WHERE plan_expires_at < $1 AND NOT is_revoked AND expires_at > greatest(plan_expires_at, now())";

/// Applies `purchase` to its workspace. Does nothing if that is unknown or has been removed.
pub async fn apply_store_update(
    state: &AppState,
    store: Store,
    purchase: &Purchase,
) -> ApiResult<()> {
    let Some(workspace_id) = find_bound_workspace_id(&state.database, store, purchase).await?
    else {
        return Ok(());
    };
    let mut transaction = match state.begin_write(workspace_id).await {
        Err(error) if error.is_not_found() => return Ok(()),
        result => result?,
    };
    apply_purchase(&mut transaction, store, purchase).await?;
    transaction.commit().await
}

/// Verifies each subscription again when its paid period has just ended, and otherwise daily.
pub async fn refresh_google_play_subscriptions(state: AppState) -> anyhow::Result<()> {
    let now = Utc::now();
    let is_due = Condition::any()
        .add(Column::ExpiresAt.between(now - RENEWAL_GRACE_PERIOD, now))
        .add(Column::VerifiedAt.lt(now - REFRESH_INTERVAL));
    let rows = purchase::Entity::find()
        .filter(Column::Store.eq(Store::GooglePlay))
        .filter(Column::WorkspaceId.is_not_null())
        .filter(Column::ExpiresAt.gt(now - TOKEN_RETENTION))
        .filter(is_due)
        .all(&state.database)
        .await?;
    for row in rows {
        if let Err(error) = refresh_subscription(&state, &row).await {
            tracing::warn!(workspace_id = ?row.workspace_id, %error, "cannot refresh a subscription");
        }
    }
    Ok(())
}

async fn refresh_subscription(state: &AppState, row: &purchase::Model) -> ApiResult<()> {
    let purchase = verify_receipt(state, row.store, &row.product_id, &row.transaction_id).await?;
    apply_store_update(state, row.store, &purchase).await
}

/// A store renews a downgraded subscription while the higher plan still applies, and sends nothing
/// when that plan ends. The lower plan takes over within the grace period.
pub async fn replace_expiring_plans(state: AppState) -> anyhow::Result<()> {
    let deadline = Utc::now() + RENEWAL_GRACE_PERIOD;
    let statement = build_statement(EXPIRING_WORKSPACES_SQL, [deadline.into()]);
    for row in state.database.query_all_raw(statement).await? {
        let mut transaction = state.begin_write(row.try_get("", "id")?).await?;
        replace_expiring_plan(&mut transaction, deadline).await?;
        transaction.commit().await?;
    }
    Ok(())
}
