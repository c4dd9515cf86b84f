use std::collections::HashMap;
use std::io::Write;

use super::model::{FieldValue, UNREVIEWED_LABEL};
use super::source::{PHOTO_BATCH_SIZE, read_batch};
use super::workbook_columns::{
    CustomColumn, LEADING_COLUMNS, list_asset_columns, list_custom_columns, list_incident_columns,
};
use super::{AssetRow, PhotoRequest, PhotoSize, Register, RegisterSource};
use crate::ReportError;
use crate::progress::ProgressCounter;
use crate::sheet::{Cell, SheetWriter, Workbook, create_workbook};

/// Writes the sheets "Assets" and "Incidents".
pub fn write_workbook(
    register: &Register,
    source: &dyn RegisterSource,
    output: impl Write + Send,
) -> Result<(), ReportError> {
    let mut workbook = create_workbook(&register.format_title(), &register.author);
    write_asset_sheet(&mut workbook, register, source)?;
    write_incident_sheet(&mut workbook, source)?;
    Ok(workbook.save_to_writer(output)?)
}

fn write_asset_sheet(
    workbook: &mut Workbook,
    register: &Register,
    source: &dyn RegisterSource,
) -> Result<(), ReportError> {
    let custom_columns = list_custom_columns(register);
    let columns = list_asset_columns(register, &custom_columns);
    let mut sheet = SheetWriter::new(workbook, "Assets", &columns)?;
    let mut progress = ProgressCounter::new(source, register.count_assets());
    let mut rows = source.read_assets()?;
    while let Some(assets) = read_batch(&mut rows, PHOTO_BATCH_SIZE)? {
        let photos = register
            .include_photos
            .then(|| read_cover_photos(source, &assets))
            .transpose()?;
        for asset in &assets {
            let photo_cell = photos.as_ref().map(|photos| get_photo_cell(asset, photos));
            let cells = list_asset_cells(register, asset, &custom_columns);
            sheet.write_row(photo_cell.into_iter().chain(cells))?;
            progress.complete_step()?;
        }
    }
    sheet.finish()
}

fn list_asset_cells<'a>(
    register: &'a Register,
    asset: &'a AssetRow,
    custom_columns: &'a [CustomColumn],
) -> impl Iterator<Item = Cell<'a>> {
    let leading_texts: [&str; LEADING_COLUMNS.len()] = [
        &asset.tag,
        &asset.name,
        &register.get_type(asset).name,
        &asset.placement.folder_path,
        &asset.placement.location_name,
        &asset.brand,
        &asset.model,
        &asset.serial_number,
        &asset.barcode,
        asset.condition.label(),
        &asset.description,
    ];
    let trailing_cells = [
        asset.capture_date.map_or(Cell::Empty, Cell::Date),
        if asset.is_unreviewed {
            Cell::Text(UNREVIEWED_LABEL)
        } else {
            Cell::Empty
        },
    ];
    let custom_cells = custom_columns
        .iter()
        .map(|column| get_custom_cell(asset, column));
    leading_texts
        .into_iter()
        .map(Cell::Text)
        .chain(custom_cells)
        .chain(trailing_cells)
}

fn get_custom_cell<'a>(asset: &'a AssetRow, column: &CustomColumn) -> Cell<'a> {
    match column.fields[asset.type_index].and_then(|field| field.get_value(asset)) {
        None => Cell::Empty,
        Some(FieldValue::Text(text)) => Cell::Text(text),
        Some(FieldValue::Number(number)) => Cell::Number(number),
        Some(FieldValue::Amount(amount)) => Cell::Amount(amount),
        Some(FieldValue::Date(date)) => Cell::Date(date),
    }
}

fn get_cover_photo_key(asset: &AssetRow) -> Option<&str> {
    let keys = &asset.photo_keys;
    [&keys.equipment, &keys.nameplate, &keys.detail]
        .into_iter()
        .find_map(Option::as_deref)
}

fn read_cover_photos(
    source: &dyn RegisterSource,
    assets: &[AssetRow],
) -> Result<HashMap<String, Vec<u8>>, ReportError> {
    let requests: Vec<PhotoRequest> = assets
        .iter()
        .filter_map(get_cover_photo_key)
        .map(|storage_key| PhotoRequest {
            storage_key,
            size: PhotoSize::SheetCell,
        })
        .collect();
    source.read_photos(&requests)
}

fn get_photo_cell<'a>(asset: &'a AssetRow, photos: &'a HashMap<String, Vec<u8>>) -> Cell<'a> {
    match get_cover_photo_key(asset).and_then(|key| photos.get(key)) {
        Some(jpeg) => Cell::Photo {
            jpeg,
            alt_text: &asset.tag,
        },
        None => Cell::Empty,
    }
}

fn write_incident_sheet(
    workbook: &mut Workbook,
    source: &dyn RegisterSource,
) -> Result<(), ReportError> {
    let mut sheet = SheetWriter::new(workbook, "Incidents", &list_incident_columns())?;
    for incident in source.read_incidents()? {
        let incident = incident?;
        sheet.write_row([
            Cell::Date(incident.report_date),
            Cell::Text(incident.priority),
            Cell::Text(incident.status),
            Cell::Text(&incident.asset_tag),
            Cell::Text(&incident.asset_name),
            Cell::Text(&incident.placement.folder_path),
            Cell::Text(&incident.placement.location_name),
            Cell::Text(&incident.description),
            Cell::Text(&incident.note),
            Cell::Text(incident.source),
        ])?;
    }
    sheet.finish()
}
