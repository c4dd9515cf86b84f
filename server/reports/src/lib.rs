//! Writes PDF and Excel reports. It knows no database and no HTTP.
//!
//! [`pdf`] and [`sheet`] are the building blocks of any report. [`register`] uses them for the
//! asset register.

mod error;
pub mod format;
pub mod pdf;
pub mod register;
pub mod sheet;

pub use error::ReportError;
