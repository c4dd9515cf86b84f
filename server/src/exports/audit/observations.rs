use chrono::{DateTime, Utc};
use platemark_entity::{audit_observation::ObservationKind, export_job};
use platemark_reports::{audit::ObservationRow, format::PATH_SEPARATOR};
use sea_orm::{ConnectionTrait, DbErr, FromQueryResult};
use uuid::Uuid;

use super::texts::{LATE_NOTE, UNKNOWN_CODE_NAME, build_attribution, get_method_label, join_notes};
use crate::{
    audits::{ASSET_NAME_SQL, NodeNames},
    database::build_statement,
};

#[derive(FromQueryResult)]
struct ObservationRecord {
    kind: ObservationKind,
    tag: String,
    asset_name: Option<String>,
    node_path: Vec<Uuid>,
    observed_at: DateTime<Utc>,
    observer_email: Option<String>,
    is_late: bool,
    is_undone: bool,
}

/// Returns the audit's whole log, oldest first.
pub async fn load_observation_rows(
    connection: &impl ConnectionTrait,
    export: &export_job::Model,
    audit_id: Uuid,
    node_names: &NodeNames,
) -> Result<Vec<ObservationRow>, DbErr> {
    let sql = format!(
        "SELECT kind, coalesce(assets.tag, code) AS tag, {ASSET_NAME_SQL} AS asset_name, node_path,
            observed_at, users.email AS observer_email, is_late,
            EXISTS (SELECT FROM audit_observations WHERE undone_observation_id = observation.id)
                AS is_undone
        FROM audit_observations AS observation
            LEFT JOIN assets ON assets.id = asset_id
            LEFT JOIN asset_types ON asset_types.id = assets.type_id
            LEFT JOIN users ON users.id = observed_by
        WHERE audit_id = $1
        ORDER BY observed_at, observation.updated_at"
    );
    let records = ObservationRecord::find_by_statement(build_statement(sql, [audit_id.into()]))
        .all(connection)
        .await?;
    let rows = records.into_iter().map(|record| ObservationRow {
        attribution: build_attribution(export, record.observer_email, record.observed_at),
        method: get_method_label(record.kind),
        tag: record.tag,
        name: record
            .asset_name
            .unwrap_or_else(|| UNKNOWN_CODE_NAME.to_owned()),
        observed_path: node_names
            .get_path_names(&record.node_path)
            .join(PATH_SEPARATOR),
        note: join_notes(&[(record.is_undone, "Undone"), (record.is_late, LATE_NOTE)]),
    });
    Ok(rows.collect())
}
