//! The counts behind the dashboard's overview and tree.

mod asset_groups;
pub mod dto;
mod routes;
mod summary;
mod tree_counts;
mod weeks;

pub use self::routes::build_router;
