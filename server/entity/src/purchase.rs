//! A store transaction that the server has verified.

use sea_orm::entity::prelude::*;
use serde::Deserialize;
use utoipa::ToSchema;

#[derive(Clone, Debug, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "purchases")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub store: Store,
    /// For Google Play this is the purchase token.
    #[sea_orm(primary_key, auto_increment = false)]
    pub transaction_id: String,
    pub original_transaction_id: String,
    /// `None` once the workspace is removed.
    pub workspace_id: Option<Uuid>,
    pub product_id: String,
    pub is_revoked: bool,
    /// `None` for a credit pack.
    pub expires_at: Option<DateTimeUtc>,
    pub verified_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, Eq, Hash, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Store {
    AppStore,
    GooglePlay,
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
