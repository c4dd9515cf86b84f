use anyhow::Context;
use chrono::{DateTime, SecondsFormat, Utc};
use platemark_entity::{
    analysis, asset, asset_type, audit, audit_chunk, audit_observation, folder, incident,
    inventory, label, location, member,
};
use sea_orm::{
    ConnectionTrait, EntityTrait, FromQueryResult, IdenStatic, Iterable, QuerySelect, Select,
    sea_query::Expr,
};
use uuid::Uuid;

use super::{
    changes::{Changes, PageExtent},
    collections::Collection,
    dto::{SyncPage, SyncQuery, SyncRecords},
};
use crate::{
    access::Access,
    audits::add_observer_emails,
    database::{begin_snapshot, build_statement},
    error::{ApiError, ApiResult},
    session_token::SessionClaims,
    state::AppState,
    workspaces::dto::Workspace,
};

const SUMMARY_SQL: &str = "
    SELECT (SELECT id FROM sync_epoch) AS sync_epoch,
        coalesce(array_agg(id ORDER BY created_at), '{}') AS inventory_ids,
        count(*) FILTER (WHERE deleted_at IS NULL) AS active_inventory_count
    FROM inventories
    WHERE workspace_id = $1";

#[derive(FromQueryResult)]
struct WorkspaceSummary {
    sync_epoch: Uuid,
    inventory_ids: Vec<Uuid>,
    active_inventory_count: i64,
}

pub async fn load_page(
    state: &AppState,
    claims: &SessionClaims,
    query: &SyncQuery,
) -> ApiResult<SyncPage> {
    // Most pulls find nothing, and need no transaction.
    let access = Access::load(&state.database, claims).await?;
    if query.since >= Some(access.workspace.last_change_timestamp) {
        return build_empty_page(state, &state.database, &access, query).await;
    }

    let snapshot = begin_snapshot(&state.database).await?;
    let access = Access::load(&snapshot, claims).await?;
    let mut page = build_empty_page(state, &snapshot, &access, query).await?;
    let changes = Changes {
        snapshot: &snapshot,
        access: &access,
        query,
    };
    let extent = changes.find_page_extent().await?;
    page.records = load_page_records(&changes, &extent).await?;
    add_observer_emails(&snapshot, &mut page.records.audit_observations).await?;
    page.next_cursor = format_cursor(extent.end_timestamp);
    page.has_more = extent.has_more;
    if extent.has_more && query.since.is_none() {
        page.total_change_count = Some(changes.count_records().await?);
    }
    snapshot.commit().await?;
    Ok(page)
}

async fn build_empty_page(
    state: &AppState,
    connection: &impl ConnectionTrait,
    access: &Access,
    query: &SyncQuery,
) -> ApiResult<SyncPage> {
    let statement = build_statement(SUMMARY_SQL, [access.workspace.id.into()]);
    let mut summary = WorkspaceSummary::find_by_statement(statement)
        .one(connection)
        .await?
        .context("an aggregate query returned no row")?;
    summary
        .inventory_ids
        .retain(|&id| access.can_view_inventory(id));
    if let Some(id) = query.inventory_id
        && !summary.inventory_ids.contains(&id)
    {
        return Err(ApiError::not_found("inventory", id));
    }
    Ok(SyncPage {
        workspace: Workspace::new(
            access.workspace.clone(),
            summary.active_inventory_count.unsigned_abs(),
        ),
        current_member: access.member.clone().into(),
        records: SyncRecords::default(),
        accessible_inventory_ids: summary.inventory_ids,
        public_base_url: state.settings.public_base_url.clone(),
        sync_epoch: summary.sync_epoch,
        next_cursor: format_cursor(access.workspace.last_change_timestamp),
        has_more: false,
        total_change_count: None,
    })
}

async fn load_page_records(changes: &Changes<'_>, extent: &PageExtent) -> ApiResult<SyncRecords> {
    Ok(SyncRecords {
        members: changes
            .load_records(extent, Collection::Members, member::Entity::find())
            .await?,
        asset_types: changes
            .load_records(extent, Collection::AssetTypes, asset_type::Entity::find())
            .await?,
        inventories: changes
            .load_records(extent, Collection::Inventories, inventory::Entity::find())
            .await?,
        folders: changes
            .load_records(extent, Collection::Folders, folder::Entity::find())
            .await?,
        locations: changes
            .load_records(extent, Collection::Locations, location::Entity::find())
            .await?,
        assets: changes
            .load_records(extent, Collection::Assets, asset::Entity::find())
            .await?,
        analyses: changes
            .load_records(extent, Collection::Analyses, select_analyses())
            .await?,
        incidents: changes
            .load_records(extent, Collection::Incidents, incident::Entity::find())
            .await?,
        labels: changes
            .load_records(extent, Collection::Labels, label::Entity::find())
            .await?,
        audits: changes
            .load_records(extent, Collection::Audits, audit::Entity::find())
            .await?,
        audit_chunks: changes
            .load_records(extent, Collection::AuditChunks, audit_chunk::Entity::find())
            .await?,
        audit_observations: changes
            .load_records(
                extent,
                Collection::AuditObservations,
                audit_observation::Entity::find(),
            )
            .await?,
    })
}

/// Leaves the results of reviewed analyses in the database: no device shows them again.
fn select_analyses() -> Select<analysis::Entity> {
    let mut select = analysis::Entity::find().select_only();
    for column in analysis::Column::iter() {
        select = match column {
            analysis::Column::Proposals | analysis::Column::TextLines => {
                let name = column.as_str();
                let sql = format!("CASE WHEN reviewed_at IS NULL THEN {name} ELSE '[]' END");
                select.column_as(Expr::cust(sql), name)
            }
            _ => select.column(column),
        };
    }
    select
}

fn format_cursor(timestamp: DateTime<Utc>) -> String {
    timestamp.to_rfc3339_opts(SecondsFormat::Micros, true)
}
