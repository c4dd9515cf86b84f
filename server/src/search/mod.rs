//! Listing, searching and counting assets.

mod cursor;
pub mod dto;
mod entries;
mod filter;
mod index_maintenance;
mod normalization;
mod order;
mod page;
mod routes;
mod sort_keys;

pub use self::{
    entries::update_search_entries,
    filter::{build_to_review_condition, list_inventory_ids},
    index_maintenance::maintain_search_index,
    normalization::normalize_text,
    routes::build_router,
    sort_keys::{BLANK_KEY, build_text_key},
};
