//! Sign-in by e-mail code, and sessions.

pub mod dto;
