//! The HTTP plumbing that belongs to no feature.

mod body_drain;
mod dashboard;
pub mod extract;
pub mod health;
mod layers;
pub mod multipart;
pub mod openapi;
pub mod spool;

pub use self::{dashboard::build_dashboard_router, layers::apply_layers};
