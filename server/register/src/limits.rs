//! The limits of one register file.

pub const MEGABYTE: usize = 1024 * 1024;

pub const MAX_FILE_BYTES: usize = 60 * MEGABYTE;
pub const MAX_DATA_ROW_COUNT: usize = 100_000;
pub const MAX_COLUMN_COUNT: usize = 200;
pub const MAX_ROW_BYTES: usize = MEGABYTE;

pub const MAX_UNPACKED_BYTES: usize = 200 * MEGABYTE;
pub const MAX_SHARED_STRINGS_BYTES: usize = 64 * MEGABYTE;
/// calamine loads styles and the sheet list whole, at many times their size as XML.
pub const MAX_METADATA_BYTES: usize = 8 * MEGABYTE;

/// Each distinct value of a type column becomes an asset type of the whole workspace.
pub const MAX_TYPE_COUNT: usize = 500;
pub const MAX_SHORT_TEXT_LENGTH: usize = 200;
pub const MAX_LONG_TEXT_LENGTH: usize = 5_000;
