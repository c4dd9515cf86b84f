//! Incidents, and the e-mails about urgent ones.

pub mod dto;
mod mail;
mod routes;
mod save;

pub use self::{routes::build_router, save::store_new_incident};
