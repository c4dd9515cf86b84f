//! Asset types and their custom fields.

pub mod dto;
mod routes;
mod save;
mod starter_types;

pub use self::{routes::build_router, save::save_asset_type, starter_types::build_starter_types};
