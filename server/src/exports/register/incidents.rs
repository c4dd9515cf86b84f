use chrono::{DateTime, Utc};
use platemark_entity::incident::{IncidentPriority, IncidentSource, IncidentStatus};
use platemark_reports::register::IncidentRow;
use sea_orm::FromQueryResult;

use super::source::SnapshotSource;

/// Omits the reporter's contact, because a report is handed to third parties.
pub const INCIDENTS_SQL: &str = "
    SELECT assets.tag AS asset_tag, assets.name AS asset_name, assets.placement_index,
        priority, status, source, note, incidents.description, incidents.created_at
    FROM incidents JOIN scoped_assets AS assets ON assets.id = incidents.asset_id
    WHERE incidents.deleted_at IS NULL
    ORDER BY status = 'resolved',
        array_position(ARRAY['critical', 'high', 'medium', 'low'], priority),
        incidents.created_at, incidents.id";

#[derive(FromQueryResult)]
pub struct IncidentRecord {
    asset_tag: String,
    asset_name: String,
    placement_index: i32,
    priority: IncidentPriority,
    status: IncidentStatus,
    source: IncidentSource,
    note: Option<String>,
    description: String,
    created_at: DateTime<Utc>,
}

pub fn convert_incident(record: IncidentRecord, source: &SnapshotSource) -> IncidentRow {
    IncidentRow {
        asset_tag: record.asset_tag,
        asset_name: record.asset_name,
        placement: source.scope.get_placement(record.placement_index),
        priority: record.priority.label(),
        status: match record.status {
            IncidentStatus::Open => "Open",
            IncidentStatus::InProgress => "In progress",
            IncidentStatus::Resolved => "Resolved",
        },
        is_resolved: record.status == IncidentStatus::Resolved,
        source: match record.source {
            IncidentSource::App => "In the app",
            IncidentSource::Public => "QR report",
        },
        description: record.description,
        note: record.note.unwrap_or_default(),
        report_date: source.export.get_local_date(record.created_at),
    }
}
