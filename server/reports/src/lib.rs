//! Writes PDF and Excel reports. It knows no database and no HTTP.
//!
//! [`pdf`] and [`sheet`] are the building blocks of any report. [`register`] and [`audit`] use
//! them.

pub mod audit;
mod error;
pub mod format;
pub mod pdf;
mod progress;
pub mod register;
pub mod sheet;

pub use error::ReportError;
pub use progress::ProgressListener;
