//! unicode-normalization.
