use std::{collections::HashMap, sync::Arc};

use platemark_entity::export_job;
use platemark_reports::{
    ProgressListener, ReportError,
    register::{AssetRow, IncidentRow, PhotoRequest, RegisterSource, Rows},
};
use sea_orm::{DatabaseTransaction, FromQueryResult};
use tokio::sync::watch;

use super::{
    assets::{ASSETS_SQL, convert_asset},
    incidents::{INCIDENTS_SQL, convert_incident},
    photos::read_photos,
    scope::Scope,
    summary::TypeIndexes,
};
use crate::{exports::row_cursor::RowCursor, media::MediaStore};

/// Feeds a report from one database snapshot. Its methods block.
pub struct SnapshotSource {
    pub snapshot: Arc<DatabaseTransaction>,
    pub media: MediaStore,
    pub export: export_job::Model,
    pub scope: Scope,
    pub type_indexes: TypeIndexes,
    pub progress: watch::Sender<f64>,
}

impl SnapshotSource {
    fn read_rows<Record: FromQueryResult + 'static, Row: 'static>(
        &self,
        sql: &str,
        convert_record: fn(Record, &Self) -> Row,
    ) -> Result<Rows<'_, Row>, ReportError> {
        let cursor = RowCursor::open(&self.snapshot, self.scope.build_query(sql))
            .map_err(ReportError::from_source)?;
        Ok(Box::new(cursor.map(move |result| {
            let record = result.map_err(ReportError::from_source)?;
            Ok(convert_record(record, self))
        })))
    }
}

impl RegisterSource for SnapshotSource {
    fn read_assets(&self) -> Result<Rows<'_, AssetRow>, ReportError> {
        self.read_rows(ASSETS_SQL, convert_asset)
    }

    fn read_incidents(&self) -> Result<Rows<'_, IncidentRow>, ReportError> {
        self.read_rows(INCIDENTS_SQL, convert_incident)
    }

    fn read_photos(
        &self,
        requests: &[PhotoRequest],
    ) -> Result<HashMap<String, Vec<u8>>, ReportError> {
        read_photos(&self.media, self.export.workspace_id, requests)
            .map_err(ReportError::from_source)
    }
}

impl ProgressListener for SnapshotSource {
    fn report_progress(&self, fraction: f64) -> Result<(), ReportError> {
        self.progress
            .send(fraction)
            .map_err(ReportError::from_source)
    }
}
