//! Members and invitations.

pub mod dto;
