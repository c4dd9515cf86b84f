//! Sign-in by e-mail code, and sessions.

mod codes;
pub mod dto;
pub mod memberships;
mod routes;
pub mod sessions;
mod sign_in;

pub use routes::build_router;
