//! Reads an asset register from one snapshot and hands it to `platemark_reports`.

mod assets;
mod incidents;
mod photos;
mod scope;
mod source;
mod summary;
mod write;

pub use self::{
    summary::convert_asset_type,
    write::{check_register_request, write_register},
};
