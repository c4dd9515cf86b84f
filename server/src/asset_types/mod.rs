//! Asset types and their custom fields.

pub mod dto;
