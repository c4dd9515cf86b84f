//! Every test writes a file and reads it back: workbooks with calamine, PDFs with Poppler.

#![allow(clippy::unwrap_used, clippy::expect_used)]

mod fixtures;
mod pdf_cards;
mod pdf_file;
mod pdf_table;
mod pdf_text;
mod workbook;
