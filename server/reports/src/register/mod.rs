//! The asset register of an inventory or a folder, as a workbook or a PDF.

mod card;
mod card_fields;
mod card_photos;
mod cover;
mod model;
mod pdf;
mod pdf_tables;
mod source;
mod workbook;
mod workbook_columns;

pub use model::{
    AssetRow, AssetSubtotal, AssetType, Condition, FieldDefinition, IncidentRow, PURCHASE_COST_KEY,
    PhotoKeys, Placement, Register,
};
pub use pdf::{ASSETS_PER_VOLUME, PdfOutcome, write_pdf};
pub use source::{PhotoRequest, PhotoSize, RegisterSource, Rows};
pub use workbook::write_workbook;
pub use workbook_columns::list_field_headers;
