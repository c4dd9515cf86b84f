//! Audits and their results in pages, for clients that do not hold the observations.

use platemark_entity::{audit, audit_observation};
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, PaginatorTrait, QueryFilter, QueryOrder, QuerySelect,
};
use uuid::Uuid;

use super::{
    dto::{AuditPage, AuditQuery, AuditResultPage, AuditResultQuery, AuditSummary},
    node_names::NodeNames,
    results::{ResultFilter, count_results, list_results},
};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    inventories::get_active_inventory,
    records::get_record,
    search::list_inventory_ids,
};

const AUDITS_PER_PAGE: u32 = 20;
const RESULTS_PER_PAGE: u32 = 200;

/// A deleted audit answers 404.
pub async fn get_active_audit(
    connection: &impl ConnectionTrait,
    access: &Access,
    id: Uuid,
) -> ApiResult<audit::Model> {
    let audit = get_record::<audit::Entity>(connection, access, id).await?;
    if audit.deleted_at.is_some() {
        return Err(ApiError::not_found("audit", id));
    }
    get_active_inventory(connection, access, audit.inventory_id).await?;
    Ok(audit)
}

pub async fn summarize_audit(
    connection: &impl ConnectionTrait,
    audit: audit::Model,
) -> ApiResult<AuditSummary> {
    let node_names = NodeNames::load(connection, audit.inventory_id).await?;
    let late_observations = audit_observation::Entity::find()
        .filter(audit_observation::Column::AuditId.eq(audit.id))
        .filter(audit_observation::Column::IsLate.eq(true));
    Ok(AuditSummary {
        path_names: node_names.get_path_names(&audit.node_path),
        counts: count_results(connection, audit.id).await?,
        late_observation_count: late_observations.count(connection).await?,
        audit: audit.into(),
    })
}

pub async fn load_audit_page(
    connection: &impl ConnectionTrait,
    access: &Access,
    query: AuditQuery,
) -> ApiResult<AuditPage> {
    let offset = query.offset.unwrap_or(0);
    let inventory_ids = list_inventory_ids(connection, access, query.inventory_id).await?;
    let mut audits = audit::Entity::find()
        .filter(audit::Column::InventoryId.eq_any(inventory_ids))
        .filter(audit::Column::DeletedAt.is_null())
        .order_by_desc(audit::Column::StartedAt)
        .order_by_asc(audit::Column::Id)
        .offset(u64::from(offset))
        .limit(u64::from(AUDITS_PER_PAGE + 1))
        .all(connection)
        .await?;
    let next_offset = truncate_to_page(&mut audits, offset, AUDITS_PER_PAGE);
    let mut items = Vec::new();
    for audit in audits {
        items.push(summarize_audit(connection, audit).await?);
    }
    Ok(AuditPage { items, next_offset })
}

pub async fn load_result_page(
    connection: &impl ConnectionTrait,
    audit: &audit::Model,
    query: AuditResultQuery,
) -> ApiResult<AuditResultPage> {
    let offset = query.offset.unwrap_or(0);
    let filter = ResultFilter {
        outcome: query.outcome,
        offset,
        limit: Some(RESULTS_PER_PAGE + 1),
    };
    let node_names = NodeNames::load(connection, audit.inventory_id).await?;
    let mut items = list_results(connection, audit, &node_names, filter).await?;
    let next_offset = truncate_to_page(&mut items, offset, RESULTS_PER_PAGE);
    Ok(AuditResultPage { items, next_offset })
}

/// Returns the next page's offset if `items` held more than `page_size`.
fn truncate_to_page<T>(items: &mut Vec<T>, offset: u32, page_size: u32) -> Option<u32> {
    let has_more = items.len() > page_size as usize;
    items.truncate(page_size as usize);
    has_more.then(|| offset + page_size)
}
