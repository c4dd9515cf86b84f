//! Cancels unfinished analyses. Their jobs then end without a result or a charge.

use platemark_entity::analysis::{self, AnalysisFailureReason};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, Select, sea_query::Expr};
use uuid::Uuid;

use crate::{error::ApiResult, write_transaction::WriteTransaction};

pub async fn cancel_asset_analyses(
    transaction: &mut WriteTransaction,
    asset_ids: Vec<Uuid>,
) -> ApiResult<()> {
    if asset_ids.is_empty() {
        return Ok(());
    }
    cancel_analyses(transaction, analysis::Column::AssetId.eq_any(asset_ids)).await
}

pub async fn cancel_inventory_analyses(
    transaction: &mut WriteTransaction,
    inventory_id: Uuid,
) -> ApiResult<()> {
    cancel_analyses(transaction, analysis::Column::InventoryId.eq(inventory_id)).await
}

async fn cancel_analyses(transaction: &mut WriteTransaction, condition: Expr) -> ApiResult<()> {
    let mut analyses = select_unfinished_analyses(transaction.workspace().id)
        .filter(condition)
        .all(transaction)
        .await?;
    for analysis in &mut analyses {
        analysis.mark_failed(AnalysisFailureReason::Cancelled, transaction.timestamp());
        // Nothing is left to review, also after the asset is restored.
        analysis.reviewed_at = Some(transaction.timestamp());
    }
    transaction.save_records(&mut analyses).await
}

pub fn select_unfinished_analyses(workspace_id: Uuid) -> Select<analysis::Entity> {
    analysis::Entity::find()
        .filter(analysis::Column::WorkspaceId.eq(workspace_id))
        .filter(analysis::Column::FinishedAt.is_null())
}
