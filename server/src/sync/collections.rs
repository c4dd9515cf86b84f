//! The tables that a pull reads, and which of their rows the caller receives.

use sea_orm::{Condition, EnumIter, ExprTrait, sea_query::Expr};
use serde::Deserialize;
use uuid::Uuid;

use crate::access::Access;

#[derive(Clone, Copy, Debug, Deserialize, EnumIter, Eq, PartialEq)]
#[serde(rename_all = "camelCase")]
pub enum Collection {
    Members,
    AssetTypes,
    Inventories,
    Folders,
    Locations,
    Assets,
    Analyses,
    Incidents,
    Labels,
    Audits,
    AuditChunks,
    AuditObservations,
}

impl Collection {
    pub fn get_table_name(self) -> &'static str {
        match self {
            Self::Members => "members",
            Self::AssetTypes => "asset_types",
            Self::Inventories => "inventories",
            Self::Folders => "folders",
            Self::Locations => "locations",
            Self::Assets => "assets",
            Self::Analyses => "analyses",
            Self::Incidents => "incidents",
            Self::Labels => "labels",
            Self::Audits => "audits",
            Self::AuditChunks => "audit_chunks",
            Self::AuditObservations => "audit_observations",
        }
    }

    /// Returns SQL for how much of a page's capacity a row takes.
    pub fn get_weight_sql(self) -> &'static str {
        match self {
            // A full page of records with long texts would not arrive within a request's timeout.
            Self::Assets => {
                "1 + (octet_length(description) + pg_column_size(custom_fields)) / 1000"
            }
            // Until it is reviewed, an analysis carries its text lines, which outweigh 20 assets.
            Self::Analyses => "CASE WHEN reviewed_at IS NULL THEN 20 ELSE 1 END",
            // Up to 1,000 asset ids, which compress poorly.
            Self::AuditChunks => "100",
            _ => "1",
        }
    }

    /// Matches the rows that `access` may view. `inventory_id` excludes the rows of other
    /// inventories.
    pub fn build_condition(self, access: &Access, inventory_id: Option<Uuid>) -> Condition {
        let filter_by_inventory = |column: &'static str| {
            access
                .build_inventory_condition(column)
                .add_option(inventory_id.map(|id| Expr::col(column).eq(id)))
        };
        let condition = match self {
            Self::Members => access.build_member_condition(),
            Self::AssetTypes => Condition::all(),
            Self::Inventories => filter_by_inventory("id"),
            Self::Labels => {
                let is_blank = Expr::col("inventory_id").is_null();
                Condition::all().add(Expr::col("is_implicit").not()).add(
                    Condition::any()
                        .add(is_blank)
                        .add(filter_by_inventory("inventory_id")),
                )
            }
            _ => filter_by_inventory("inventory_id"),
        };
        condition.add(Expr::col("workspace_id").eq(access.workspace.id))
    }
}
