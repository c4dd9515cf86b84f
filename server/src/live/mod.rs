//! Change notices over a WebSocket.

pub mod dto;
mod routes;
mod socket;

pub use routes::build_router;
