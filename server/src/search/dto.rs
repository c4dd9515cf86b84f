use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::asset::Condition;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    assets::dto::Asset,
    http::extract::deserialize_list,
    validation::{MAX_SHORT_TEXT_LENGTH, check_timestamp},
};

pub const DEFAULT_PAGE_SIZE: u64 = 50;
const MAX_PAGE_SIZE: u64 = 1_000;

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct AssetFilter {
    /// Defaults to every inventory that the caller may view.
    pub inventory_id: Option<Uuid>,
    /// Includes the folders and locations below it.
    pub folder_id: Option<Uuid>,
    pub location_id: Option<Uuid>,
    /// Every word must occur in the name, brand, model, serial number, tag or barcode. Case,
    /// accents and separators are ignored.
    #[garde(length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub query: Option<String>,
    /// One or more, separated by commas.
    #[serde(rename = "typeId", default, deserialize_with = "deserialize_list")]
    #[param(value_type = Option<String>)]
    pub type_ids: Option<Vec<Uuid>>,
    /// One or more, separated by commas.
    #[serde(rename = "condition", default, deserialize_with = "deserialize_list")]
    #[param(value_type = Option<String>)]
    pub conditions: Option<Vec<Condition>>,
    pub has_serial_number: Option<bool>,
    /// Inclusive.
    #[garde(inner(custom(check_timestamp)))]
    pub created_from: Option<DateTime<Utc>>,
    /// Exclusive.
    #[garde(inner(custom(check_timestamp)))]
    pub created_before: Option<DateTime<Utc>>,
    /// Keeps only the assets whose latest analysis has not been reviewed.
    #[serde(default)]
    pub to_review: bool,
}

#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum AssetSort {
    #[default]
    CreatedAt,
    UpdatedAt,
    CapturedAt,
    Name,
    Tag,
    SerialNumber,
    Brand,
    Model,
    Barcode,
    Condition,
    Type,
    Location,
    Inventory,
    CustomField,
}

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum SortDirection {
    Asc,
    Desc,
}

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct PageQuery {
    #[serde(default)]
    pub sort: AssetSort,
    /// The key of the field to sort by. Required when `sort` is `customField`.
    pub field_key: Option<String>,
    /// Defaults to `desc` for timestamps, and otherwise to `asc`.
    pub direction: Option<SortDirection>,
    /// The `nextCursor` of the previous page, which had the same other parameters.
    pub cursor: Option<String>,
    /// From 1 to 1,000. Defaults to 50.
    #[garde(range(min = 1, max = MAX_PAGE_SIZE))]
    pub limit: Option<u64>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssetPage {
    pub items: Vec<Asset>,
    /// Null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct AssetCount {
    pub count: u64,
}
