//! Leaving a workspace and deleting an account.

mod deletion;
pub mod dto;
mod memberships;
mod routes;

pub use routes::build_router;
