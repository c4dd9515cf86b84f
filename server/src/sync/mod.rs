//! The change feed that devices follow.

mod changes;
mod collections;
pub mod dto;
mod epoch;
mod pull;
mod routes;

pub use self::{epoch::renew_sync_epoch, routes::build_router};
