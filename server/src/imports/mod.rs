//! Imports an existing register. The `platemark_register` crate reads the file.

mod commit;
pub mod dto;
mod errors;
mod files;
mod importer;
mod job;
mod json_columns;
mod known_fields;
mod lookup;
mod preview;
mod problems;
mod routes;

pub use self::{files::remove_expired_imports, job::ImportJob, routes::build_router};
