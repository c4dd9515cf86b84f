//! Photos and other files, in a directory or an S3-compatible store.

mod renditions;
mod settings;
mod store;
pub mod uploads;

pub use self::{
    renditions::PhotoSize,
    settings::{MediaSettings, open_directory_store},
    store::{MediaStore, get_photo_path, get_workspace_path},
};
