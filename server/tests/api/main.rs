//! Tests of the HTTP API. Each one starts a server on its own PostgreSQL database.

#![cfg(test)]

mod support;

mod access;
mod analyses;
mod asset_types;
mod assets;
mod auth;
mod http;
mod inventories;
mod jobs;
mod live;
mod media_failures;
mod photos;
mod startup;
mod sync;
