use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::workspace::{self, Plan};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::{MAX_SHORT_TEXT_LENGTH, check_not_blank};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Workspace {
    pub id: Uuid,
    pub name: String,
    /// `free` once `planExpiresAt` has passed.
    pub plan: Plan,
    pub inventory_limit: u64,
    /// Includes the inventories that the caller cannot see.
    pub active_inventory_count: u64,
    pub credits: i32,
    /// An ISO 4217 code.
    pub currency: String,
    #[schema(required)]
    pub plan_expires_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

impl Workspace {
    pub fn new(workspace: workspace::Model, active_inventory_count: u64) -> Self {
        let plan = workspace.get_effective_plan();
        Self {
            id: workspace.id,
            name: workspace.name,
            plan,
            inventory_limit: plan.get_inventory_limit(),
            active_inventory_count,
            credits: workspace.credits,
            currency: workspace.currency,
            plan_expires_at: workspace.plan_expires_at,
            created_at: workspace.created_at,
            version: workspace.version,
            updated_at: workspace.updated_at,
            deleted_at: workspace.deleted_at,
        }
    }
}

/// An absent field keeps its stored value.
#[derive(Deserialize, ToSchema, Validate)]
pub struct WorkspaceInput {
    #[garde(inner(custom(check_not_blank)), length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub name: Option<String>,
    /// An ISO 4217 code. Changing it converts no amount.
    #[garde(inner(custom(check_currency)))]
    pub currency: Option<String>,
}

fn check_currency(code: &str, _context: &()) -> garde::Result {
    if code.len() != 3 || !code.bytes().all(|byte| byte.is_ascii_uppercase()) {
        return Err(garde::Error::new("must be three capital letters"));
    }
    Ok(())
}
