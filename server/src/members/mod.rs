//! Members and invitations.

pub mod dto;
mod invitation;
mod removal;
mod routes;
mod save;

pub use self::{removal::remove_member, routes::build_router};
