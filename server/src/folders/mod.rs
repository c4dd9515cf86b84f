//! The folders of an inventory's tree.

pub mod dto;
