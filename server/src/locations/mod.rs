//! The locations of an inventory's tree.

pub mod dto;
