//! Workspaces.

pub mod dto;
