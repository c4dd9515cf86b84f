//! The rejections and warnings of an import.

use platemark_entity::{
    import,
    import_problem::{self, ImportProblemSeverity},
};
use platemark_register::{RowProblem, write_rejected_rows};
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder, QuerySelect, Select, Set,
};
use uuid::Uuid;

use super::{
    dto::{ImportProblemPage, ImportProblemQuery},
    files::read_stored_register,
    json_columns::{decode_column, encode_column},
};
use crate::{error::ApiResult, state::AppState};

const PAGE_SIZE: usize = 100;

/// Stores `problems` after those that `import` has counted.
pub async fn append_problems(
    connection: &impl ConnectionTrait,
    import: &import::Model,
    severity: ImportProblemSeverity,
    problems: &mut [RowProblem],
) -> ApiResult<()> {
    let stored_count = match severity {
        ImportProblemSeverity::Rejection => import.rejected_count,
        ImportProblemSeverity::Warning => import.warning_count,
    };
    problems.sort_by_key(|problem| problem.row_number);
    let mut rows = Vec::new();
    for (problem, sequence_number) in problems.iter().zip(stored_count..) {
        rows.push(import_problem::ActiveModel {
            import_id: Set(import.id),
            severity: Set(severity),
            sequence_number: Set(sequence_number),
            problem: Set(encode_column(problem)?),
        });
    }
    import_problem::Entity::insert_many(rows)
        .exec_without_returning(connection)
        .await?;
    Ok(())
}

pub async fn get_problem_page(
    connection: &impl ConnectionTrait,
    import_id: Uuid,
    query: ImportProblemQuery,
) -> ApiResult<ImportProblemPage> {
    let mut rows = select_problems(import_id, query.severity)
        .filter(import_problem::Column::SequenceNumber.gte(query.cursor.unwrap_or(0)))
        .limit(PAGE_SIZE as u64 + 1)
        .all(connection)
        .await?;
    let next_cursor = rows.get(PAGE_SIZE).map(|row| row.sequence_number);
    rows.truncate(PAGE_SIZE);
    Ok(ImportProblemPage {
        items: decode_problems(&rows)?,
        next_cursor,
    })
}

/// Returns an XLSX file with the rows that have been rejected so far.
pub async fn build_rejected_rows_file(
    state: &AppState,
    import: &import::Model,
) -> ApiResult<Vec<u8>> {
    let select = select_problems(import.id, ImportProblemSeverity::Rejection);
    let rejections = decode_problems(&select.all(&state.database).await?)?;
    let options = decode_column(&import.read_options)?;
    read_stored_register(state, import, options, move |register| {
        Ok(write_rejected_rows(register, &rejections).map_err(anyhow::Error::from)?)
    })
    .await
}

fn select_problems(
    import_id: Uuid,
    severity: ImportProblemSeverity,
) -> Select<import_problem::Entity> {
    import_problem::Entity::find()
        .filter(import_problem::Column::ImportId.eq(import_id))
        .filter(import_problem::Column::Severity.eq(severity))
        .order_by_asc(import_problem::Column::SequenceNumber)
}

fn decode_problems(rows: &[import_problem::Model]) -> anyhow::Result<Vec<RowProblem>> {
    rows.iter().map(|row| decode_column(&row.problem)).collect()
}
