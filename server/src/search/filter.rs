//! Turns an `AssetFilter` into conditions on `search_entries`.

use platemark_entity::{folder, inventory, location, search_entry::Column};
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, EntityTrait, QueryFilter, QuerySelect, QueryTrait,
    sea_query::Expr,
};
use uuid::Uuid;

use super::{dto::AssetFilter, normalization::parse_search_terms, sort_keys::BLANK_KEY};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    folders::Subtree,
    records::get_record,
    validation::validate_input,
};

const TO_REVIEW_SQL: &str = "
    asset_id IN (
        SELECT asset_id FROM analyses unreviewed
        WHERE workspace_id = $1 AND reviewed_at IS NULL AND deleted_at IS NULL AND NOT EXISTS (
            SELECT FROM analyses
            WHERE asset_id = unreviewed.asset_id
                AND created_at > unreviewed.created_at
                AND deleted_at IS NULL
        )
    )";

pub struct FilterConditions {
    /// The inventories in `scope`.
    pub inventory_ids: Vec<Uuid>,
    /// The location that `scope` is limited to.
    pub location_id: Option<Uuid>,
    /// Selects the inventories that the caller may view, or the requested inventory or location.
    pub scope: Condition,
    /// Selects the matches within `scope`. Empty when every entry matches.
    pub criteria: Condition,
    /// Whether `criteria` reads no column but the search text.
    pub is_text_only: bool,
}

impl FilterConditions {
    pub async fn load(
        connection: &impl ConnectionTrait,
        access: &Access,
        filter: AssetFilter,
    ) -> ApiResult<Self> {
        validate_input(&filter)?;
        let inventory_ids = list_inventory_ids(connection, access, filter.inventory_id).await?;
        let scope = load_scope(connection, access, &inventory_ids, filter.location_id).await?;
        let folder_condition = load_folder_condition(connection, access, filter.folder_id).await?;
        let review_condition = filter
            .to_review
            .then(|| build_to_review_condition(access.workspace.id));
        let field_criteria = build_field_condition(&filter)
            .add_option(folder_condition)
            .add_option(review_condition);
        let text_condition = build_query_condition(&filter.query.unwrap_or_default());
        Ok(Self {
            inventory_ids,
            location_id: filter.location_id,
            scope,
            is_text_only: field_criteria.is_empty(),
            criteria: field_criteria.add_option(text_condition),
        })
    }
}

/// Returns the active inventories that `access` may view, or only `requested_id`. If that is not
/// one of them, it answers 404.
pub async fn list_inventory_ids(
    connection: &impl ConnectionTrait,
    access: &Access,
    requested_id: Option<Uuid>,
) -> ApiResult<Vec<Uuid>> {
    let inventory_ids: Vec<Uuid> = inventory::Entity::find()
        .select_only()
        .column(inventory::Column::Id)
        .filter(inventory::Column::WorkspaceId.eq(access.workspace.id))
        .filter(inventory::Column::DeletedAt.is_null())
        .filter(access.build_inventory_condition(inventory::Column::Id))
        .apply_if(requested_id, |select, id| {
            select.filter(inventory::Column::Id.eq(id))
        })
        .into_tuple()
        .all(connection)
        .await?;
    match requested_id {
        Some(id) if inventory_ids.is_empty() => Err(ApiError::not_found("inventory", id)),
        _ => Ok(inventory_ids),
    }
}

pub fn build_to_review_condition(workspace_id: Uuid) -> Expr {
    Expr::cust_with_values(TO_REVIEW_SQL, [workspace_id])
}

async fn load_scope(
    connection: &impl ConnectionTrait,
    access: &Access,
    inventory_ids: &[Uuid],
    location_id: Option<Uuid>,
) -> ApiResult<Condition> {
    // Only `=` lets PostgreSQL read the index on `inventory_id` in sort order.
    let inventory_condition = match *inventory_ids {
        [inventory_id] => Column::InventoryId.eq(inventory_id),
        _ => Column::InventoryId.eq_any(inventory_ids.to_vec()),
    };
    if let Some(id) = location_id {
        get_record::<location::Entity>(connection, access, id).await?;
    }
    Ok(Condition::all()
        .add(Column::WorkspaceId.eq(access.workspace.id))
        .add(inventory_condition)
        .add_option(location_id.map(|id| Column::NodeId.eq(id))))
}

async fn load_folder_condition(
    connection: &impl ConnectionTrait,
    access: &Access,
    folder_id: Option<Uuid>,
) -> ApiResult<Option<Expr>> {
    let Some(folder_id) = folder_id else {
        return Ok(None);
    };
    let folder = get_record::<folder::Entity>(connection, access, folder_id).await?;
    let subtree = Subtree::load(connection, &folder).await?;
    Ok(Some(Column::NodeId.eq_any(subtree.list_node_ids())))
}

/// A query of separators alone, such as `%`, matches nothing. No term holds a `LIKE` wildcard.
fn build_query_condition(query: &str) -> Option<Expr> {
    let terms = parse_search_terms(query);
    if terms.is_empty() && !query.trim().is_empty() {
        return Some(Expr::value(false));
    }
    let matches = terms.iter().map(|term| Column::SearchText.contains(term));
    matches.reduce(sea_orm::ExprTrait::and)
}

fn build_field_condition(filter: &AssetFilter) -> Condition {
    let serial_number_condition = filter.has_serial_number.map(|has_serial_number| {
        if has_serial_number {
            Column::SerialNumberKey.ne(BLANK_KEY)
        } else {
            Column::SerialNumberKey.eq(BLANK_KEY)
        }
    });
    Condition::all()
        .add_option(
            filter
                .type_ids
                .clone()
                .map(|ids| Column::TypeId.eq_any(ids)),
        )
        .add_option(
            filter
                .conditions
                .clone()
                .map(|values| Column::Condition.is_in(values)),
        )
        .add_option(serial_number_condition)
        .add_option(filter.created_from.map(|time| Column::CreatedAt.gte(time)))
        .add_option(filter.created_before.map(|time| Column::CreatedAt.lt(time)))
}
