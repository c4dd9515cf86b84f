//! PDF and Excel reports: their requests, jobs and files.

mod audit;
mod cover_names;
mod download;
pub mod dto;
mod file_name;
mod job;
mod output;
mod register;
mod request;
mod routes;
mod row_cursor;
mod storage;

pub use self::{
    job::WriteExportJob, output::FileType, register::convert_asset_type, routes::build_router,
    storage::remove_expired_exports,
};
