//! Inventories and the limit that a plan puts on their number.

pub mod dto;
