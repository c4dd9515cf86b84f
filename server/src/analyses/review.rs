use platemark_entity::analysis::{self, AnalysisFailureReason};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, Select};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    write_transaction::WriteTransaction,
};

/// Sets `reviewed_at` on an analysis and on the asset's earlier ones, which it supersedes.
pub async fn mark_analysis_reviewed(
    transaction: &mut WriteTransaction,
    asset_id: Uuid,
    analysis_id: Uuid,
) -> ApiResult<()> {
    // A device can dismiss an analysis whose request was refused. That must not block its edit.
    let Some(reviewed) = analysis::Entity::find_by_id(analysis_id)
        .one(transaction)
        .await?
    else {
        return Ok(());
    };
    if reviewed.asset_id != asset_id {
        let reason = format!("analysis {analysis_id} does not belong to asset {asset_id}");
        return Err(ApiError::invalid_field("reviewedAnalysisId", reason));
    }
    let select = analysis::Entity::find()
        .filter(analysis::Column::AssetId.eq(asset_id))
        .filter(analysis::Column::CreatedAt.lte(reviewed.created_at));
    close_analyses(transaction, select).await
}

/// Removes every analysis of an asset from review, because it read a photo that is now gone.
pub async fn close_outdated_analyses(
    transaction: &mut WriteTransaction,
    asset_id: Uuid,
) -> ApiResult<()> {
    let select = analysis::Entity::find().filter(analysis::Column::AssetId.eq(asset_id));
    close_analyses(transaction, select).await
}

/// Sets `reviewed_at` on the analyses of `select`, and cancels an unfinished one.
async fn close_analyses(
    transaction: &mut WriteTransaction,
    select: Select<analysis::Entity>,
) -> ApiResult<()> {
    let mut analyses = select
        .filter(analysis::Column::ReviewedAt.is_null())
        .all(transaction)
        .await?;
    for analysis in &mut analyses {
        if analysis.finished_at.is_none() {
            analysis.mark_failed(AnalysisFailureReason::Cancelled, transaction.timestamp());
        }
        analysis.reviewed_at = Some(transaction.timestamp());
    }
    transaction.save_records(&mut analyses).await
}
