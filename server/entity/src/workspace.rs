//! A tenant, with its plan and credit balance.

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "workspaces")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub name: String,
    /// The plan that was last bought or set. Rules use `get_effective_plan`.
    pub plan: Plan,
    pub plan_expires_at: Option<DateTimeUtc>,
    pub credits: i32,
    /// An ISO 4217 code.
    pub currency: String,
    /// No record of the workspace has a later `updated_at`.
    pub last_change_timestamp: DateTimeUtc,
    pub created_at: DateTimeUtc,
    pub version: i32,
    pub updated_at: DateTimeUtc,
    pub deleted_at: Option<DateTimeUtc>,
}

impl Model {
    /// Returns `plan`, or the free plan once `plan_expires_at` has passed.
    pub fn get_effective_plan(&self) -> Plan {
        match self.plan_expires_at {
            Some(expires_at) if expires_at <= chrono::Utc::now() => Plan::Free,
            _ => self.plan,
        }
    }
}

/// In ascending order.
#[derive(Clone, Copy, Debug, Eq, Ord, PartialEq, PartialOrd, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Plan {
    Free,
    Pro,
    Business,
}

impl Plan {
    pub fn get_inventory_limit(self) -> u64 {
        match self {
            Self::Free => 2,
            Self::Pro => 25,
            Self::Business => 500,
        }
    }

    pub fn allows_members(self) -> bool {
        self != Self::Free
    }
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
