//! Assets and their history.

mod custom_fields;
mod deletion;
pub mod dto;
mod history;
mod qr_token;
mod references;
mod routes;
mod save;
mod store;

pub use self::{
    custom_fields::check_field_value,
    qr_token::{derive_tag, generate_qr_token},
    routes::build_router,
    save::save_assets,
    store::{AssetChange, store_asset_change, store_asset_changes},
};
