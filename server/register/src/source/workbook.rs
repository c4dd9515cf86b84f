use std::cmp::Reverse;
use std::io::Cursor;

use calamine::{Reader, Sheet, SheetType, SheetVisible, Xlsx};

use super::archive::check_unpacked_sizes;
use super::collect_sample;
use super::merged_cells::{MergedCellFiller, MergedRanges, index_merged_ranges};
use super::workbook_cells::SheetReader;
use crate::error::RegisterError;
use crate::layout::count_known_headers;
use crate::limits::MAX_UNPACKED_BYTES;
use crate::row::{Row, RowVisitor};

pub(super) type XlsxFile<'a> = Xlsx<Cursor<&'a [u8]>>;

const MAX_SCORED_SHEET_COUNT: usize = 50;

pub(crate) struct Workbook<'a> {
    file: XlsxFile<'a>,
    merged_ranges: MergedRanges,
    pub sheet_names: Vec<String>,
    pub sheet_name: String,
}

impl<'a> Workbook<'a> {
    pub fn open(bytes: &'a [u8], sheet_name: Option<&str>) -> Result<Self, RegisterError> {
        check_unpacked_sizes(bytes)?;
        let mut file = Xlsx::new(Cursor::new(bytes)).map_err(RegisterError::damaged)?;
        let mut sheets = file.sheets_metadata().to_vec();
        sheets.retain(|sheet| sheet.typ == SheetType::WorkSheet);
        let sheet_name = match sheet_name {
            Some(name) if sheets.iter().any(|sheet| sheet.name == name) => name.to_owned(),
            Some(name) => {
                let message = format!("The workbook has no sheet “{name}”.");
                return Err(RegisterError::invalid_setting("sheet", message));
            }
            None => choose_sheet(&mut file, &sheets).ok_or(RegisterError::Empty)?,
        };
        let ranges = file
            .merge_cells_by_sheet_name(&sheet_name)
            .map_err(RegisterError::damaged)?;
        Ok(Self {
            file,
            merged_ranges: index_merged_ranges(&ranges),
            sheet_names: sheets.into_iter().map(|sheet| sheet.name).collect(),
            sheet_name,
        })
    }

    pub fn visit_rows(&mut self, visit: &mut RowVisitor) -> Result<(), RegisterError> {
        let mut filler = MergedCellFiller::new(&self.merged_ranges);
        let mut text_bytes = 0;
        SheetReader::open(&mut self.file, &self.sheet_name)?.visit_rows(&mut |mut row| {
            filler.fill_row(&mut row);
            // Shared strings and merged ranges let a small file repeat a long text without limit.
            text_bytes += row.cells.iter().map(|cell| cell.text.len()).sum::<usize>();
            if text_bytes > MAX_UNPACKED_BYTES {
                return Err(RegisterError::UnpackedTooLarge);
            }
            visit(row)
        })
    }
}

/// Prefers a visible sheet with data, then the most known headers, then the most rows.
fn choose_sheet(file: &mut XlsxFile, sheets: &[Sheet]) -> Option<String> {
    let scored_sheets = sheets.iter().take(MAX_SCORED_SHEET_COUNT).enumerate();
    let (_, sheet) = scored_sheets.max_by_key(|&(index, sheet)| {
        let rows = read_sample(file, &sheet.name);
        let known_header_count = rows.iter().map(count_known_headers).max().unwrap_or(0);
        (
            rows.len() > 1,
            sheet.visible == SheetVisible::Visible,
            known_header_count,
            rows.len(),
            Reverse(index),
        )
    })?;
    Some(sheet.name.clone())
}

/// An error in a sheet matters only if that sheet is chosen, and is reported then.
fn read_sample(file: &mut XlsxFile, sheet_name: &str) -> Vec<Row> {
    let mut rows = Vec::new();
    SheetReader::open(file, sheet_name)
        .and_then(|reader| reader.visit_rows(&mut collect_sample(&mut rows)))
        .ok();
    rows
}
