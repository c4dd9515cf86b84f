//! Change notices over a WebSocket.

pub mod dto;
