//! Workspaces.

mod create;
pub mod dto;
mod removal;
mod routes;

pub use self::{
    create::create_workspace,
    removal::{RemoveWorkspaceJob, schedule_workspace_removal},
    routes::build_router,
};
