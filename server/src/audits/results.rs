//! Decides what was found, misplaced, missing and unexpected. The app has the same rule.

use anyhow::Context;
use chrono::{DateTime, Utc};
use platemark_entity::{
    audit,
    audit_observation::{self, ObservationKind},
};
use sea_orm::{ActiveEnum, ConnectionTrait, FromQueryResult};
use uuid::Uuid;

use super::{
    dto::{AuditCounts, AuditOutcome, AuditResult},
    node_names::NodeNames,
};
use crate::{database::build_statement, error::ApiResult};

/// The scans and ticks that nobody has undone.
const ACTIVE_OBSERVATIONS_CTE: &str = "
    active_observations AS (
        SELECT * FROM audit_observations AS observation
        WHERE kind <> 'undo' AND NOT EXISTS (
            SELECT FROM audit_observations WHERE undone_observation_id = observation.id
        )
    )";

/// One row for each asset or code of audit `$1`. Two paths agree if either ends in a node of the
/// other. One agreeing observation makes an asset found, so no outcome depends on a device's clock.
const RESULTS_SQL: &str = r#"
    WITH expectations AS (
        SELECT unnest("assetIds") AS asset_id, "nodePath" AS expected_path
        FROM audit_chunks,
            jsonb_to_recordset(asset_groups) AS asset_group("nodePath" uuid[], "assetIds" uuid[])
        WHERE audit_id = $1
    ), observations AS (
        SELECT id AS observation_id, asset_id, code, node_path AS observed_path,
            kind AS observation_kind, observed_at, observed_by, is_late
        FROM active_observations
        WHERE audit_id = $1
    ), candidates AS (
        SELECT *,
            CASE
                WHEN expected_path IS NULL THEN 'unexpected'
                WHEN observed_path IS NULL THEN 'missing'
                WHEN expected_path = '{}' OR observed_path = '{}'
                    OR expected_path[cardinality(expected_path)] = ANY(observed_path)
                    OR observed_path[cardinality(observed_path)] = ANY(expected_path) THEN 'found'
                ELSE 'misplaced'
            END AS outcome
        FROM expectations FULL JOIN observations USING (asset_id)
    )
    SELECT DISTINCT ON (asset_id, code) *
    FROM candidates
    ORDER BY asset_id, code, outcome = 'found' DESC, observed_at DESC, observation_id"#;

const COUNTS_SQL: &str = "
    SELECT count(*) FILTER (WHERE outcome = 'found') AS found,
        count(*) FILTER (WHERE outcome = 'misplaced') AS misplaced,
        count(*) FILTER (WHERE outcome = 'missing') AS missing,
        count(*) FILTER (WHERE outcome = 'unexpected') AS unexpected
    FROM results";

/// A nameless asset shows as its type and tag. The query must join `assets` and `asset_types`.
pub const ASSET_NAME_SQL: &str =
    "coalesce(nullif(trim(assets.name), ''), asset_types.name || ' ' || assets.tag)";

#[derive(Default)]
pub struct ResultFilter {
    pub outcome: Option<AuditOutcome>,
    pub offset: u32,
    pub limit: Option<u32>,
}

#[derive(FromQueryResult)]
struct ResultRecord {
    outcome: AuditOutcome,
    asset_id: Option<Uuid>,
    code: Option<String>,
    asset_name: Option<String>,
    tag: Option<String>,
    serial_number: Option<String>,
    is_asset_deleted: bool,
    expected_path: Option<Vec<Uuid>>,
    observed_path: Option<Vec<Uuid>>,
    observation_kind: Option<ObservationKind>,
    observed_at: Option<DateTime<Utc>>,
    observer_email: Option<String>,
    is_late: Option<bool>,
}

pub async fn count_results(
    connection: &impl ConnectionTrait,
    audit_id: Uuid,
) -> ApiResult<AuditCounts> {
    let sql = format!("WITH {ACTIVE_OBSERVATIONS_CTE}, results AS ({RESULTS_SQL}) {COUNTS_SQL}");
    let counts = AuditCounts::find_by_statement(build_statement(sql, [audit_id.into()]))
        .one(connection)
        .await?;
    Ok(counts.context("an aggregate query returned no row")?)
}

/// Returns the results in the order of their assets' names.
pub async fn list_results(
    connection: &impl ConnectionTrait,
    audit: &audit::Model,
    node_names: &NodeNames,
    filter: ResultFilter,
) -> ApiResult<Vec<AuditResult>> {
    // A chunk's asset ids are not checked when it is stored, so the join requires the inventory.
    let sql = format!(
        "WITH {ACTIVE_OBSERVATIONS_CTE}, results AS ({RESULTS_SQL})
        SELECT results.*, {ASSET_NAME_SQL} AS asset_name, assets.tag, assets.serial_number,
            assets.deleted_at IS NOT NULL AS is_asset_deleted, users.email AS observer_email
        FROM results
            LEFT JOIN assets ON assets.id = results.asset_id AND assets.inventory_id = $2
            LEFT JOIN asset_types ON asset_types.id = assets.type_id
            LEFT JOIN search_entries ON search_entries.asset_id = assets.id
            LEFT JOIN users ON users.id = observed_by
        WHERE $3::text IS NULL OR outcome = $3
        ORDER BY name_key, results.asset_id, code
        OFFSET $4 LIMIT $5"
    );
    let values = [
        audit.id.into(),
        audit.inventory_id.into(),
        filter.outcome.map(|outcome| outcome.to_value()).into(),
        i64::from(filter.offset).into(),
        filter.limit.map(i64::from).into(),
    ];
    let records = ResultRecord::find_by_statement(build_statement(sql, values))
        .all(connection)
        .await?;
    Ok(records
        .into_iter()
        .map(|record| convert_result(record, node_names))
        .collect())
}

/// Returns the asset's latest active observation in any audit that is not deleted.
pub async fn find_last_observation(
    connection: &impl ConnectionTrait,
    asset_id: Uuid,
) -> ApiResult<Option<audit_observation::Model>> {
    let sql = format!(
        "WITH {ACTIVE_OBSERVATIONS_CTE}
        SELECT observation.*
        FROM active_observations AS observation JOIN audits ON audits.id = audit_id
        WHERE asset_id = $1 AND audits.deleted_at IS NULL
        ORDER BY observed_at DESC, observation.id
        LIMIT 1"
    );
    let query = build_statement(sql, [asset_id.into()]);
    Ok(audit_observation::Model::find_by_statement(query)
        .one(connection)
        .await?)
}

fn convert_result(record: ResultRecord, node_names: &NodeNames) -> AuditResult {
    AuditResult {
        outcome: record.outcome,
        asset_id: record.asset_id,
        code: record.code,
        asset_name: record.asset_name,
        tag: record.tag,
        serial_number: record.serial_number,
        is_asset_deleted: record.is_asset_deleted,
        expected_path_names: node_names.get_path_names(&record.expected_path.unwrap_or_default()),
        observed_path_names: node_names.get_path_names(&record.observed_path.unwrap_or_default()),
        observation_kind: record.observation_kind,
        observed_at: record.observed_at,
        observer_email: record.observer_email,
        is_late: record.is_late.unwrap_or(false),
    }
}
