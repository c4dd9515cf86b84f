//! The change feed that devices follow.

pub mod dto;
