use sea_orm::{ConnectionTrait, FromQueryResult};
use uuid::Uuid;

use super::dto::{CreditHistoryPage, CreditTransaction};
use crate::{database::build_statement, error::ApiResult};

const PAGE_SIZE: usize = 50;

/// `created_at` is a change timestamp, so it is unique within a workspace.
const PAGE_SQL: &str = "
    SELECT credit.*, coalesce(nullif(assets.name, ''), assets.tag) AS asset_name
    FROM credit_transactions AS credit
    LEFT JOIN analyses ON analyses.id = credit.analysis_id
    LEFT JOIN assets ON assets.id = analyses.asset_id
    WHERE credit.workspace_id = $1 AND credit.created_at < coalesce(
        (SELECT created_at FROM credit_transactions WHERE workspace_id = $1 AND id = $2),
        'infinity')
    ORDER BY credit.created_at DESC
    LIMIT $3";

pub async fn load_credit_history(
    connection: &impl ConnectionTrait,
    workspace_id: Uuid,
    cursor: Option<Uuid>,
) -> ApiResult<CreditHistoryPage> {
    let row_limit = PAGE_SIZE as i64 + 1;
    let values = [workspace_id.into(), cursor.into(), row_limit.into()];
    let mut items = CreditTransaction::find_by_statement(build_statement(PAGE_SQL, values))
        .all(connection)
        .await?;
    let has_more = items.len() > PAGE_SIZE;
    items.truncate(PAGE_SIZE);
    let next_cursor = items.last().filter(|_| has_more).map(|item| item.id);
    Ok(CreditHistoryPage { items, next_cursor })
}
