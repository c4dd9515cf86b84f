//! The result of an audit, as a workbook or a PDF.

mod cover;
mod model;
mod pdf;
mod workbook;

pub use model::{Attribution, AuditReport, ObservationRow, Outcome, ResultRow};
pub use pdf::write_pdf;
pub use workbook::write_workbook;
