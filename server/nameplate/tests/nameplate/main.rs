//! Tests of extraction on constructed text, and of recognition through the real models.

#![cfg(test)]

mod support;

mod barcodes;
mod brands;
mod confidence;
mod custom_fields;
mod evaluation;
mod layouts;
mod models;
mod ratings;
mod recognition;
mod robustness;
mod serial_numbers;
mod service_tags;
mod summary;
mod verification;
