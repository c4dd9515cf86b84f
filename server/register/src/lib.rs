//! Reads an asset register from a CSV, TSV or XLSX file. Knows no database and no HTTP.
//!
//! [`Register::open`] finds the table in a file. [`build_preview`] profiles its columns, suggests
//! a mapping and lists what is ambiguous. [`resolve_mapping`] checks the user's mapping, and
//! [`RecordReader`] applies it to each row. Rows are streamed and never all held in memory.

mod error;
mod layout;
pub mod limits;
mod mapping;
mod preview;
mod problem;
mod profile;
mod questions;
mod record;
mod record_reader;
mod register;
mod rejected_rows;
mod row;
mod sample_asset;
mod source;
mod text;
mod values;
mod vocabulary;

pub use error::RegisterError;
pub use mapping::{
    ColumnMapping, ColumnTarget, Condition, CustomField, FieldKind, KnownField, PATH_SEPARATOR,
    ResolvedMapping, find_known_field, resolve_mapping,
};
pub use preview::{ColumnPreview, Preview, SampleRow, build_preview};
pub use problem::{ProblemCode, RowProblem};
pub use questions::{Question, QuestionKind, QuestionOption};
pub use record::{MappedCell, Record};
pub use record_reader::RecordReader;
pub use register::{ReadOptions, Register};
pub use rejected_rows::{RejectedRowsError, write_rejected_rows};
pub use row::{Cell, Row};
pub use sample_asset::SampleAsset;
pub use source::Separator;
pub use text::{
    clean_text, derive_field_key, is_same_label, normalize_name, split_path, truncate_text,
};
pub use values::{DateOrder, DecimalSeparator, FieldValue};
pub use vocabulary::is_placeholder;
