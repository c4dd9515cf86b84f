use platemark_entity::{audit, export_job};
use platemark_reports::{
    audit::{AuditReport, Outcome, ResultRow},
    format::PATH_SEPARATOR,
};
use sea_orm::ConnectionTrait;

use super::texts::{LATE_NOTE, UNKNOWN_CODE_NAME, build_attribution, get_method_label, join_notes};
use crate::{
    access::Access,
    audits::{
        NodeNames, ResultFilter,
        dto::{AuditOutcome, AuditResult},
        find_user_emails, list_results,
    },
    error::ApiResult,
    exports::cover_names::{format_author, get_client_name},
    inventories::get_active_inventory,
    search::build_text_key,
};

pub async fn load_report(
    connection: &impl ConnectionTrait,
    access: &Access,
    export: &export_job::Model,
    audit: &audit::Model,
    node_names: &NodeNames,
) -> ApiResult<AuditReport> {
    let inventory = get_active_inventory(connection, access, audit.inventory_id).await?;
    let user_ids = audit
        .finished_by
        .into_iter()
        .chain([audit.started_by])
        .collect();
    let emails = find_user_emails(connection, user_ids).await?;
    let results = list_results(connection, audit, node_names, ResultFilter::default()).await?;

    let mut rows: Vec<ResultRow> = results
        .into_iter()
        .map(|result| convert_result(result, export))
        .collect();
    rows.sort_by_cached_key(|row| (row.outcome, build_text_key(&row.expected_path)));
    let attribute_event =
        |(user_id, instant)| build_attribution(export, emails.get(&user_id).cloned(), instant);
    Ok(AuditReport {
        name: audit.name.clone(),
        client_name: get_client_name(&inventory, access),
        inventory_name: inventory.name,
        scope_path: node_names
            .get_path_names(&audit.node_path)
            .join(PATH_SEPARATOR),
        author: format_author(access),
        date: export.get_local_date(export.created_at),
        utc_offset_minutes: export.utc_offset_minutes,
        start: attribute_event((audit.started_by, audit.started_at)),
        finish: audit
            .finished_by
            .zip(audit.finished_at)
            .map(attribute_event),
        expected_count: audit.expected_count as usize,
        results: rows,
    })
}

fn convert_result(result: AuditResult, export: &export_job::Model) -> ResultRow {
    let fallback_name = match result.asset_id {
        Some(_) => "Asset not uploaded",
        None => UNKNOWN_CODE_NAME,
    };
    ResultRow {
        outcome: match result.outcome {
            AuditOutcome::Found => Outcome::Found,
            AuditOutcome::Misplaced => Outcome::Misplaced,
            AuditOutcome::Missing => Outcome::Missing,
            AuditOutcome::Unexpected => Outcome::Unexpected,
        },
        tag: result.tag.or(result.code).unwrap_or_default(),
        name: result
            .asset_name
            .unwrap_or_else(|| fallback_name.to_owned()),
        serial_number: result.serial_number.unwrap_or_default(),
        expected_path: result.expected_path_names.join(PATH_SEPARATOR),
        observed_path: result.observed_path_names.join(PATH_SEPARATOR),
        attribution: result
            .observed_at
            .map(|instant| build_attribution(export, result.observer_email, instant)),
        method: result.observation_kind.map_or("", get_method_label),
        note: join_notes(&[
            (result.is_asset_deleted, "Deleted from the inventory"),
            (result.is_late, LATE_NOTE),
        ]),
    }
}
