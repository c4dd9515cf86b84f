//! Incidents.

pub mod dto;
