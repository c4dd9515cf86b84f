//! Photo analyses and what they cost.

pub mod dto;
