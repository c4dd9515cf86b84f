//! Workspaces.

mod create;
pub mod dto;

pub use create::create_workspace;
