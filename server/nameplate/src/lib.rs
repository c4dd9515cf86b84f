//! Reads field proposals from photos of equipment and its nameplate.

mod types;

pub use types::*;
