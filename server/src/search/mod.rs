//! Listing, searching and counting assets.

mod cursor;
pub mod dto;
mod entries;
mod filter;
mod groups;
mod index_maintenance;
mod normalization;
mod order;
mod page;
mod routes;
mod segment;
mod sort_keys;

pub use self::{
    entries::build_entry_statements,
    filter::{build_to_review_condition, list_inventory_ids},
    index_maintenance::{INDEX_MERGE_INTERVAL, merge_search_index},
    normalization::normalize_text,
    routes::build_router,
    sort_keys::{BLANK_KEY, build_text_key},
};
