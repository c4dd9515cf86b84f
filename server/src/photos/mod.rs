//! Photo uploads and downloads.

pub mod dto;
