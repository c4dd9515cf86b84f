//! The reason for a rejected row, or a warning about an imported one.

use sea_orm::entity::prelude::*;
use serde::Deserialize;
use utoipa::ToSchema;

#[derive(Clone, Debug, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "import_problems")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub import_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub severity: ImportProblemSeverity,
    /// Counts an import's problems of one severity in row order, from 0.
    #[sea_orm(primary_key, auto_increment = false)]
    pub sequence_number: i32,
    /// A `platemark_register::RowProblem`.
    pub problem: Json,
}

#[derive(Clone, Copy, Debug, Default, Eq, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportProblemSeverity {
    #[default]
    Rejection,
    Warning,
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
