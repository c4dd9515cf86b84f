use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::collections::Collection;
use crate::{
    analyses::dto::Analysis,
    asset_types::dto::AssetType,
    assets::dto::Asset,
    audits::dto::{Audit, AuditChunk, AuditObservation},
    folders::dto::Folder,
    http::extract::deserialize_list,
    incidents::dto::Incident,
    inventories::dto::Inventory,
    labels::dto::Label,
    locations::dto::Location,
    members::dto::Member,
    workspaces::dto::Workspace,
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct SyncQuery {
    /// The `nextCursor` of the previous page. Without it, the pull starts at the beginning.
    pub since: Option<DateTime<Utc>>,
    /// Omits the records of other inventories.
    pub inventory_id: Option<Uuid>,
    /// The collections to fill, such as `inventories,folders`. Defaults to all.
    #[serde(default, deserialize_with = "deserialize_list")]
    #[param(value_type = Option<String>)]
    pub collections: Option<Vec<Collection>>,
}

/// The oldest changes after `since`, deleted records included.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncPage {
    /// Current on every page. Its plan and counts can change without a new `version`.
    pub workspace: Workspace,
    /// The caller's membership, current on every page.
    pub current_member: Member,
    #[serde(flatten)]
    pub records: SyncRecords,
    /// Every inventory that the caller may see, deleted ones included.
    pub accessible_inventory_ids: Vec<Uuid>,
    /// Without a trailing slash.
    pub public_base_url: String,
    /// Changes when the database is restored from a backup.
    pub sync_epoch: Uuid,
    /// The `since` of the next request. Keep it as a string: it has microseconds.
    pub next_cursor: String,
    pub has_more: bool,
    /// The number of records on all pages. Set when `hasMore` is true and `since` is absent.
    #[schema(required)]
    pub total_change_count: Option<u64>,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncRecords {
    pub members: Vec<Member>,
    pub asset_types: Vec<AssetType>,
    pub inventories: Vec<Inventory>,
    pub folders: Vec<Folder>,
    pub locations: Vec<Location>,
    pub assets: Vec<Asset>,
    /// A reviewed analysis has empty `proposals` and `textLines` here.
    pub analyses: Vec<Analysis>,
    pub incidents: Vec<Incident>,
    /// Omits the token that an asset was created with while it is still the asset's `qrToken`.
    pub labels: Vec<Label>,
    pub audits: Vec<Audit>,
    pub audit_chunks: Vec<AuditChunk>,
    pub audit_observations: Vec<AuditObservation>,
}
