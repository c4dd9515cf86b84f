use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use platemark_entity::{
    asset::Condition,
    incident::{IncidentPriority, IncidentStatus},
};
use sea_orm::FromQueryResult;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

const MAX_UTC_OFFSET_MINUTES: i32 = 14 * 60;

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct StatisticsQuery {
    /// Defaults to every inventory that the caller may view.
    pub inventory_id: Option<Uuid>,
    /// How far the caller's clock is ahead of UTC, which decides when a week starts.
    #[serde(default)]
    #[garde(range(min = -MAX_UTC_OFFSET_MINUTES, max = MAX_UTC_OFFSET_MINUTES))]
    pub utc_offset_minutes: i32,
}

/// Deleted assets and inventories, and their incidents, are not counted.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Statistics {
    pub asset_count: i64,
    pub without_serial_number_count: i64,
    pub to_review_count: u64,
    /// Every condition, from best to worst.
    pub by_condition: Vec<ConditionCount>,
    pub by_type: Vec<RecordCount>,
    pub by_inventory: Vec<RecordCount>,
    /// A folder's count includes the folders and locations below it.
    pub by_folder: Vec<RecordCount>,
    pub by_location: Vec<RecordCount>,
    /// The last 12 weeks, ending with the current one.
    pub added_per_week: Vec<WeekCount>,
    /// Each combination of status and priority that occurs.
    pub incidents: Vec<IncidentCount>,
}

/// The number of assets of one record. Lists are largest first, and omit records without assets.
#[derive(Debug, Serialize, ToSchema)]
pub struct RecordCount {
    pub id: Uuid,
    pub count: i64,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ConditionCount {
    pub condition: Condition,
    pub count: i64,
}

/// `createdFrom` and `createdBefore` select the same assets in `GET /assets`.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeekCount {
    /// The week's Monday.
    pub start_date: NaiveDate,
    pub created_from: DateTime<Utc>,
    pub created_before: DateTime<Utc>,
    pub count: i64,
}

#[derive(Debug, FromQueryResult, Serialize, ToSchema)]
pub struct IncidentCount {
    pub status: IncidentStatus,
    pub priority: IncidentPriority,
    pub count: i64,
}
