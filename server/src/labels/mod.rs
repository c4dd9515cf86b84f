//! QR labels: blank ones, and binding one to an asset.

pub mod dto;
mod routes;
mod save;

pub use self::routes::build_router;
