//! What a job and the writer of a report exchange.

use std::{fs::File, io::BufWriter};

use tokio::sync::watch;

pub struct ReportOutput {
    pub file: BufWriter<File>,
    /// Takes fractions from 0 to 1. Sending fails once the job has been stopped.
    pub progress: watch::Sender<f64>,
}

pub struct WrittenReport {
    /// Starts the file name.
    pub title: String,
    pub file_type: FileType,
    pub asset_count: usize,
}

pub struct FileType {
    pub extension: &'static str,
    pub content_type: &'static str,
}

impl FileType {
    pub const PDF: Self = Self {
        extension: "pdf",
        content_type: "application/pdf",
    };
    pub const ZIP: Self = Self {
        extension: "zip",
        content_type: "application/zip",
    };
    pub const XLSX: Self = Self {
        extension: "xlsx",
        content_type: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    };
}
