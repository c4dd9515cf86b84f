//! QR labels.

pub mod dto;
