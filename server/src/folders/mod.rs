//! The folders of an inventory's tree.

mod asset_queue;
mod deletion;
pub mod dto;
mod routes;
mod save;
mod tree;

pub use self::{
    routes::build_router,
    save::{MAX_FOLDER_DEPTH, resolve_folder_id},
    tree::Subtree,
};
