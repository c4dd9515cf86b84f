//! Photo uploads and downloads.

pub mod dto;
mod routes;

pub use routes::build_router;
