//! The locations of an inventory's tree.

mod deletion;
pub mod dto;
mod routes;
mod save;

pub use self::{routes::build_router, save::save_location};
