//! Photo analyses and what they cost.

mod cancel;
mod conversion;
pub mod dto;
mod job;
mod request;
mod review;
mod routes;

pub use self::{
    cancel::{cancel_asset_analyses, cancel_inventory_analyses},
    job::AnalysisJob,
    review::{close_outdated_analyses, mark_analysis_reviewed},
    routes::build_router,
};
