//! Asset types and their custom fields.

pub mod dto;
mod routes;
mod save;
mod starter_types;

pub use self::{routes::build_router, starter_types::build_starter_types};
