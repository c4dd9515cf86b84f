//! Finds the asset that a token stands for.

use platemark_entity::asset::Condition;
use sea_orm::{ConnectionTrait, FromQueryResult};
use uuid::Uuid;

use crate::{database::build_statement, error::ApiResult};

const LABEL_TARGET_SQL: &str = "
    SELECT assets.id, assets.workspace_id, assets.is_public, assets.name, assets.condition,
        asset_types.name AS type_name, locations.name AS location_name,
        coalesce(assets.deleted_at, inventories.deleted_at) IS NOT NULL AS is_deleted
    FROM labels
    JOIN assets ON assets.id = labels.asset_id
    JOIN asset_types ON asset_types.id = assets.type_id
    JOIN inventories ON inventories.id = assets.inventory_id
    LEFT JOIN locations ON locations.id = assets.location_id AND locations.deleted_at IS NULL
    WHERE labels.token = $1 AND labels.deleted_at IS NULL";

pub enum LabelTarget {
    /// The token is unknown, or its label is blank.
    Unregistered,
    Deleted,
    Asset(LabeledAsset),
}

pub struct LabeledAsset {
    pub id: Uuid,
    pub workspace_id: Uuid,
    /// `None` for a private asset, so that no page can show its fields.
    pub public_record: Option<PublicRecord>,
}

/// Everything that the public may see of an asset.
#[derive(FromQueryResult)]
pub struct PublicRecord {
    pub name: String,
    pub type_name: String,
    pub location_name: Option<String>,
    pub condition: Condition,
}

pub async fn resolve_token(
    connection: &impl ConnectionTrait,
    token: &str,
) -> ApiResult<LabelTarget> {
    let statement = build_statement(LABEL_TARGET_SQL, [token.into()]);
    let Some(row) = connection.query_one_raw(statement).await? else {
        return Ok(LabelTarget::Unregistered);
    };
    if row.try_get("", "is_deleted")? {
        return Ok(LabelTarget::Deleted);
    }
    let is_public: bool = row.try_get("", "is_public")?;
    Ok(LabelTarget::Asset(LabeledAsset {
        id: row.try_get("", "id")?,
        workspace_id: row.try_get("", "workspace_id")?,
        public_record: is_public.then_some(PublicRecord::from_query_result(&row, "")?),
    }))
}
