//! The page that a QR label opens, on which anyone can report an incident.

mod form;
mod form_error;
mod label_target;
mod pages;
mod report;
mod routes;
mod static_files;

pub use self::{routes::build_router, static_files::build_static_router};
