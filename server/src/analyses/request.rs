use platemark_entity::{
    analysis,
    asset::{self, PhotoSlot},
};
use sea_orm::{ColumnTrait, PaginatorTrait, QueryFilter};
use uuid::Uuid;

use super::{cancel::select_unfinished_analyses, job::AnalysisJob};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    inventories::get_editable_record,
    jobs::enqueue_job,
    problem::ErrorCode,
    rate_limit::RateLimit,
    records::find_record,
    write_transaction::WriteTransaction,
};

const ANALYSIS_RATE_LIMIT: RateLimit = RateLimit {
    name: "analyses",
    max_request_count: 2_000,
    window_minutes: 60,
};

/// Queues an analysis with `id`, unless that one exists or the asset has an unfinished one.
pub async fn request_analysis(
    transaction: &mut WriteTransaction,
    access: &Access,
    asset_id: Uuid,
    id: Uuid,
) -> ApiResult<analysis::Model> {
    let asset = get_editable_record::<asset::Entity>(transaction, access, asset_id).await?;
    if let Some(existing) = find_existing_analysis(transaction, access, asset_id, id).await? {
        return Ok(existing);
    }
    check_asset_is_analyzable(&asset)?;
    check_available_credit(transaction).await?;
    ANALYSIS_RATE_LIMIT
        .count_request(transaction, &asset.workspace_id.to_string())
        .await?;

    enqueue_job(
        transaction,
        asset.workspace_id,
        &AnalysisJob { analysis_id: id },
    )
    .await?;
    let analysis = analysis::Model {
        id,
        workspace_id: asset.workspace_id,
        inventory_id: asset.inventory_id,
        asset_id,
        created_at: transaction.timestamp(),
        ..Default::default()
    };
    transaction.save_record(analysis).await
}

async fn find_existing_analysis(
    transaction: &WriteTransaction,
    access: &Access,
    asset_id: Uuid,
    id: Uuid,
) -> ApiResult<Option<analysis::Model>> {
    match find_record::<analysis::Entity>(transaction, access, id).await? {
        Some(analysis) if analysis.asset_id == asset_id => Ok(Some(analysis)),
        Some(_) => Err(ApiError::invalid_field(
            "id",
            format!("analysis {id} belongs to another asset"),
        )),
        None => Ok(select_unfinished_analyses(access.workspace.id)
            .filter(analysis::Column::AssetId.eq(asset_id))
            .one(transaction)
            .await?),
    }
}

fn check_asset_is_analyzable(asset: &asset::Model) -> ApiResult<()> {
    if asset.deleted_at.is_some() {
        return Err(ApiError::new(
            ErrorCode::RecordDeleted,
            format!("asset {} is deleted", asset.id),
        ));
    }
    if asset
        .photos
        .0
        .iter()
        .all(|photo| photo.slot == PhotoSlot::Detail)
    {
        return Err(ApiError::for_field(
            ErrorCode::PhotoRequired,
            "photos",
            "an analysis needs the equipment or the nameplate photo",
        ));
    }
    Ok(())
}

/// Each unfinished analysis reserves one credit of the balance.
async fn check_available_credit(transaction: &WriteTransaction) -> ApiResult<()> {
    let workspace = transaction.workspace();
    let reserved_count = select_unfinished_analyses(workspace.id)
        .count(transaction)
        .await?;
    if u64::from(workspace.credits.unsigned_abs()) <= reserved_count {
        let detail = format!(
            "the balance is {} credits, and unfinished analyses reserve {reserved_count}",
            workspace.credits
        );
        return Err(ApiError::new(ErrorCode::NoCredit, detail));
    }
    Ok(())
}
