//! The locations of an inventory's tree.

mod deletion;
pub mod dto;
mod routes;
mod save;

pub use routes::build_router;
