//! Decodes uploaded photos, resizes them and encodes their renditions.
//!
//! This is a separate crate so that the dev profile can optimise it: the codecs are generic, and
//! are compiled at the optimisation level of their caller.

mod decode;
mod encode;
mod resize;

pub use decode::{DecodeError, decode_photo};
pub use encode::{EncodeError, encode_jpeg};
pub use fast_image_resize::FilterType;
pub use resize::{ResizeError, resize_image, scale_down};
