use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::audit_chunk::{self, ExpectedAssetGroup, count_assets};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::MAX_NODE_PATH_LENGTH;

/// Keeps a chunk under the limit for a JSON body, even if each asset has its own longest path.
const MAX_ASSETS_PER_CHUNK: usize = 1_000;

/// Up to 1,000 assets of an audit's expected list. It never changes.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditChunk {
    pub id: Uuid,
    pub inventory_id: Uuid,
    pub audit_id: Uuid,
    pub asset_groups: Vec<ExpectedAssetGroup>,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

impl From<audit_chunk::Model> for AuditChunk {
    fn from(chunk: audit_chunk::Model) -> Self {
        Self {
            id: chunk.id,
            inventory_id: chunk.inventory_id,
            audit_id: chunk.audit_id,
            asset_groups: chunk.asset_groups.0,
            version: chunk.version,
            updated_at: chunk.updated_at,
            deleted_at: chunk.deleted_at,
        }
    }
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct AuditChunkInput {
    pub inventory_id: Uuid,
    pub audit_id: Uuid,
    /// May name assets that have not been uploaded yet.
    #[garde(custom(check_asset_groups))]
    pub asset_groups: Vec<ExpectedAssetGroup>,
    pub version: i32,
}

fn check_asset_groups(groups: &[ExpectedAssetGroup], _context: &()) -> garde::Result {
    let asset_count = count_assets(groups);
    if asset_count > MAX_ASSETS_PER_CHUNK {
        return Err(garde::Error::new(format!(
            "must hold at most {MAX_ASSETS_PER_CHUNK} assets, not {asset_count}"
        )));
    }
    if groups
        .iter()
        .any(|group| group.node_path.len() > MAX_NODE_PATH_LENGTH)
    {
        return Err(garde::Error::new(format!(
            "a nodePath must hold at most {MAX_NODE_PATH_LENGTH} ids"
        )));
    }
    Ok(())
}
