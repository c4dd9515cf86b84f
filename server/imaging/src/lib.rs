//! Decodes uploaded photos and encodes their renditions.
//!
//! This is a separate crate so that the dev profile can optimise it: the codecs are generic, and
//! are compiled at the optimisation level of their caller.

mod decode;
mod encode;

pub use decode::{DecodeError, decode_photo};
pub use encode::{EncodeError, encode_jpeg, scale_down};
