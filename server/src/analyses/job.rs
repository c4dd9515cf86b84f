//! Runs a queued analysis, and charges its credit in the transaction that stores the result.

use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use platemark_entity::{
    analysis::{self, AnalysisFailureReason, AnalysisStatus},
    asset, asset_type,
};
use platemark_nameplate::{AnalysisInput, AnalysisOutput, Photo};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{
    cancel::select_unfinished_analyses,
    conversion::{to_library_field, to_library_slot, to_stored_proposal, to_stored_text_line},
};
use crate::{
    credits::{CreditCause, change_credit_balance},
    jobs::{Job, JobContext},
    media::{PhotoSize, get_photo_path},
    state::AppState,
    write_transaction::WriteTransaction,
};

type Outcome = Result<AnalysisOutput, AnalysisFailureReason>;

#[derive(Deserialize, Serialize)]
pub struct AnalysisJob {
    pub analysis_id: Uuid,
}

#[async_trait]
impl Job for AnalysisJob {
    const KIND: &'static str = "analysis";

    async fn run(&self, context: &JobContext) -> anyhow::Result<()> {
        let mut transaction = context.begin_write().await?;
        let Some(mut analysis) = self.find_unfinished_analysis(&transaction).await? else {
            return Ok(());
        };
        analysis.status = AnalysisStatus::Running;
        let analysis = transaction.save_record(analysis).await?;
        transaction.commit().await?;

        let input = load_input(&context.state, analysis.asset_id).await?;
        let outcome = run_analyzer(&context.state, input).await;
        self.store_outcome(context, outcome).await
    }

    async fn record_failure(&self, context: &JobContext) -> anyhow::Result<()> {
        self.store_outcome(context, Err(AnalysisFailureReason::Error))
            .await
    }
}

impl AnalysisJob {
    /// Returns `None` once the analysis has been cancelled, or finished by an earlier attempt.
    async fn find_unfinished_analysis(
        &self,
        transaction: &WriteTransaction,
    ) -> anyhow::Result<Option<analysis::Model>> {
        let select = select_unfinished_analyses(transaction.workspace().id)
            .filter(analysis::Column::Id.eq(self.analysis_id));
        Ok(select.one(transaction).await?)
    }

    async fn store_outcome(&self, context: &JobContext, outcome: Outcome) -> anyhow::Result<()> {
        let mut transaction = context.begin_write().await?;
        let Some(mut analysis) = self.find_unfinished_analysis(&transaction).await? else {
            return Ok(());
        };
        analysis.finished_at = Some(transaction.timestamp());
        match outcome {
            Err(reason) => analysis.mark_failed(reason, transaction.timestamp()),
            // The operator has lowered the balance since the request reserved its credit.
            Ok(_) if transaction.workspace().credits == 0 => {
                analysis.status = AnalysisStatus::NoCredit
            }
            Ok(output) => {
                let cause = CreditCause::Analysis {
                    analysis_id: analysis.id,
                };
                change_credit_balance(&mut transaction, -1, cause).await?;
                analysis.status = AnalysisStatus::Done;
                analysis.credits_used = 1;
                analysis.model = output.model;
                analysis.proposals.0 = output
                    .proposals
                    .into_iter()
                    .map(to_stored_proposal)
                    .collect();
                analysis.text_lines.0 = output
                    .text_lines
                    .into_iter()
                    .map(to_stored_text_line)
                    .collect();
            }
        }
        transaction.save_record(analysis).await?;
        Ok(transaction.commit().await?)
    }
}

async fn load_input(state: &AppState, asset_id: Uuid) -> anyhow::Result<AnalysisInput> {
    let asset = asset::Entity::find_by_id(asset_id)
        .one(&state.database)
        .await?
        .with_context(|| format!("asset {asset_id} does not exist"))?;
    let asset_type = asset_type::Entity::find_by_id(asset.type_id)
        .one(&state.database)
        .await?
        .with_context(|| format!("asset type {} does not exist", asset.type_id))?;
    let mut photos = Vec::new();
    for photo in asset.photos.0 {
        let path = get_photo_path(asset.workspace_id, photo.storage_key, PhotoSize::Full);
        photos.push(Photo {
            slot: to_library_slot(photo.slot),
            bytes: state.media.read_object(&path).await?.into(),
        });
    }
    Ok(AnalysisInput {
        photos,
        asset_type_name: asset_type.name,
        field_definitions: asset_type
            .field_defs
            .0
            .into_iter()
            .map(to_library_field)
            .collect(),
    })
}

/// A failure here is not retried, because the same photos would fail again.
async fn run_analyzer(state: &AppState, input: AnalysisInput) -> Outcome {
    let timeout = Duration::from_secs(state.settings.analysis_timeout_seconds);
    match tokio::time::timeout(timeout, state.analyzer.analyze(input)).await {
        Ok(Ok(output)) if output.proposals.is_empty() => Err(AnalysisFailureReason::NoText),
        Ok(Ok(output)) => Ok(output),
        Ok(Err(error)) => {
            tracing::error!("the analyzer failed: {error:#}");
            Err(AnalysisFailureReason::Error)
        }
        Err(_) => Err(AnalysisFailureReason::Timeout),
    }
}
