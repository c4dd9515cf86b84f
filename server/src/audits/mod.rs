//! Audits: their expected lists, observations and results.

pub mod dto;
mod node_names;
mod observations;
mod results;
mod routes;
mod save;
mod summaries;

pub use self::{
    node_names::NodeNames,
    observations::{add_observer_emails, find_user_emails},
    results::{ASSET_NAME_SQL, ResultFilter, list_results},
    routes::build_router,
    summaries::get_active_audit,
};
