//! Derives a workspace's plan from its subscriptions.

use chrono::{DateTime, TimeDelta, Utc};
use platemark_entity::{
    purchase,
    workspace::{self, Plan},
};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, Set};

use super::catalog::{Product, get_product};
use crate::{error::ApiResult, write_transaction::WriteTransaction};

/// A plan outlasts its paid period by this much, so that members keep their access until the
/// server has learnt of the renewal.
pub const RENEWAL_GRACE_PERIOD: TimeDelta = TimeDelta::hours(1);

/// Ordered by plan, then by expiry.
#[derive(Clone, Copy, Eq, Ord, PartialEq, PartialOrd)]
pub struct Entitlement {
    plan: Plan,
    expires_at: DateTime<Utc>,
}

impl Entitlement {
    /// Returns `None` unless `purchase` is a subscription that is in force.
    pub fn from_purchase(purchase: &purchase::Model) -> Option<Self> {
        let Ok(Product::Subscription(plan)) = get_product(&purchase.product_id) else {
            return None;
        };
        let expires_at = purchase.expires_at? + RENEWAL_GRACE_PERIOD;
        (!purchase.is_revoked && expires_at > Utc::now()).then_some(Self { plan, expires_at })
    }

    fn from_workspace(workspace: &workspace::Model) -> Self {
        Self {
            plan: workspace.get_effective_plan(),
            expires_at: workspace
                .plan_expires_at
                .unwrap_or(DateTime::<Utc>::MAX_UTC),
        }
    }
}

pub async fn find_best_entitlement(
    transaction: &WriteTransaction,
) -> ApiResult<Option<Entitlement>> {
    Ok(list_entitlements(transaction).await?.into_iter().max())
}

async fn list_entitlements(transaction: &WriteTransaction) -> ApiResult<Vec<Entitlement>> {
    let purchases = purchase::Entity::find()
        .filter(purchase::Column::WorkspaceId.eq(transaction.workspace().id))
        .filter(purchase::Column::ExpiresAt.is_not_null())
        .all(transaction)
        .await?;
    Ok(purchases
        .iter()
        .filter_map(Entitlement::from_purchase)
        .collect())
}

/// Sets the plan of the best subscription. `previous` was the best before this transaction. A plan
/// that differs from it was set by the operator, and only a better one replaces that.
pub async fn update_subscribed_plan(
    transaction: &mut WriteTransaction,
    previous: Option<Entitlement>,
) -> ApiResult<()> {
    let current = Some(Entitlement::from_workspace(transaction.workspace()));
    let best = find_best_entitlement(transaction).await?;
    if best == current || (current != previous && best < current) {
        return Ok(());
    }
    match best {
        Some(best) => set_plan(transaction, best.plan, Some(best.expires_at)).await,
        None => set_plan(transaction, Plan::Free, None).await,
    }
}

/// Replaces a plan that expires before `deadline` with the best subscription that outlasts it.
pub async fn replace_expiring_plan(
    transaction: &mut WriteTransaction,
    deadline: DateTime<Utc>,
) -> ApiResult<()> {
    let current = Entitlement::from_workspace(transaction.workspace());
    let successor = list_entitlements(transaction)
        .await?
        .into_iter()
        .filter(|entitlement| entitlement.expires_at > current.expires_at)
        .max();
    match successor {
        Some(successor) if current.expires_at < deadline => {
            set_plan(transaction, successor.plan, Some(successor.expires_at)).await
        }
        _ => Ok(()),
    }
}

/// Without `expires_at`, the plan lasts until it is set again.
pub async fn set_plan(
    transaction: &mut WriteTransaction,
    plan: Plan,
    expires_at: Option<DateTime<Utc>>,
) -> ApiResult<()> {
    let changes = workspace::ActiveModel {
        plan: Set(plan),
        plan_expires_at: Set(expires_at),
        ..Default::default()
    };
    transaction.update_workspace(changes).await
}
