//! Assets and their history.

pub mod dto;
