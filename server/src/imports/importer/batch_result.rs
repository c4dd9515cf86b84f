use platemark_entity::{
    asset, import,
    import_problem::ImportProblemSeverity::{Rejection, Warning},
};
use platemark_register::{ProblemCode, Record, RowProblem};
use sea_orm::{ActiveModelTrait, Set};

use crate::{
    error::ApiResult, imports::problems::append_problems, write_transaction::WriteTransaction,
};

/// What became of each row of a batch.
#[derive(Default)]
pub struct BatchResult {
    created_count: i32,
    updated_count: i32,
    pub skipped_count: i32,
    pub rejections: Vec<RowProblem>,
    warnings: Vec<RowProblem>,
}

impl BatchResult {
    pub fn add_write(&mut self, record: Record, outcome: ApiResult<asset::Model>) {
        match outcome {
            Ok(asset) if asset.version == 1 => self.created_count += 1,
            Ok(_) => self.updated_count += 1,
            Err(error) => {
                let reason = format!(
                    "This row cannot be saved ({}).",
                    error.into_problem().detail
                );
                self.rejections.push(RowProblem::new(
                    record.row_number,
                    ProblemCode::InvalidAsset,
                    reason,
                ));
                return;
            }
        }
        self.warnings.extend(record.warnings);
    }

    /// Stores the problems and the new counts in the transaction of the batch's assets.
    pub async fn add_to_import(
        mut self,
        transaction: &WriteTransaction,
        import: &mut import::Model,
    ) -> ApiResult<()> {
        append_problems(transaction, import, Rejection, &mut self.rejections).await?;
        append_problems(transaction, import, Warning, &mut self.warnings).await?;
        let changes = import::ActiveModel {
            id: Set(import.id),
            created_count: Set(import.created_count + self.created_count),
            updated_count: Set(import.updated_count + self.updated_count),
            skipped_count: Set(import.skipped_count + self.skipped_count),
            rejected_count: Set(import.rejected_count + self.rejections.len() as i32),
            warning_count: Set(import.warning_count + self.warnings.len() as i32),
            ..Default::default()
        };
        *import = changes.update(transaction).await?;
        Ok(())
    }
}
