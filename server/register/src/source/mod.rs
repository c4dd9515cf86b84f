//! Turns the bytes of a file into rows of cells.

mod archive;
mod delimited;
mod encoding;
mod merged_cells;
mod separator;
mod workbook;
mod workbook_cells;

use std::ops::ControlFlow;

pub(crate) use encoding::DecodedText;
pub use separator::Separator;
use workbook::Workbook;

use crate::error::RegisterError;
use crate::limits::MAX_FILE_BYTES;
use crate::register::ReadOptions;
use crate::row::{Row, RowVisitor};

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
/// The sheet, the separator and the header row are chosen from this many leading rows.
const SAMPLE_ROW_COUNT: usize = 50;

pub(crate) enum Source<'a> {
    Delimited {
        decoded: DecodedText<'a>,
        separator: Separator,
    },
    Workbook(Box<Workbook<'a>>),
}

impl<'a> Source<'a> {
    pub fn open(bytes: &'a [u8], options: &ReadOptions) -> Result<Self, RegisterError> {
        if bytes.len() > MAX_FILE_BYTES {
            return Err(RegisterError::FileTooLarge);
        }
        if bytes.starts_with(ZIP_SIGNATURE) {
            let workbook = Workbook::open(bytes, options.sheet.as_deref())?;
            return Ok(Self::Workbook(Box::new(workbook)));
        }
        let decoded = DecodedText::decode(bytes, options.encoding.as_deref())?;
        let separator = options
            .separator
            .unwrap_or_else(|| Separator::detect(&decoded.text));
        Ok(Self::Delimited { decoded, separator })
    }

    pub fn visit_rows(&mut self, visit: &mut RowVisitor) -> Result<(), RegisterError> {
        match self {
            Self::Delimited { decoded, separator } => {
                delimited::visit_rows(&decoded.text, *separator, visit)
            }
            Self::Workbook(workbook) => workbook.visit_rows(visit),
        }
    }
}

/// A visitor that fills `sample_rows` with the leading rows and then stops.
pub(crate) fn collect_sample(
    sample_rows: &mut Vec<Row>,
) -> impl FnMut(Row) -> Result<ControlFlow<()>, RegisterError> {
    |row| {
        sample_rows.push(row);
        if sample_rows.len() < SAMPLE_ROW_COUNT {
            Ok(ControlFlow::Continue(()))
        } else {
            Ok(ControlFlow::Break(()))
        }
    }
}
