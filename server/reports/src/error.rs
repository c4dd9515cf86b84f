use std::path::PathBuf;

#[derive(Debug, thiserror::Error)]
pub enum ReportError {
    #[error("font_directory {font_directory:?} has no font of the family {family_name:?}")]
    MissingTypeface {
        font_directory: PathBuf,
        family_name: &'static str,
    },
    #[error("a font selected for the report cannot be embedded")]
    UnsupportedFont,
    #[error("reading the report's data failed: {0}")]
    Source(Box<dyn std::error::Error + Send + Sync>),
    #[error("writing the PDF failed: {0}")]
    Pdf(#[from] krilla::error::KrillaError),
    #[error("writing the workbook failed: {0}")]
    Workbook(#[from] rust_xlsxwriter::XlsxError),
    #[error("writing the ZIP archive failed: {0}")]
    Archive(#[from] zip::result::ZipError),
    #[error("writing the output failed: {0}")]
    Output(#[from] std::io::Error),
}

impl ReportError {
    pub fn from_source(error: impl Into<Box<dyn std::error::Error + Send + Sync>>) -> Self {
        Self::Source(error.into())
    }
}
