//! Tests of the HTTP API. Each one starts a server on its own PostgreSQL database.

#![cfg(test)]

mod support;

mod access;
mod analyses;
mod asset_types;
mod assets;
mod auth;
mod exports;
mod folders;
mod http;
mod imports;
mod inventories;
mod jobs;
mod live;
mod locations;
mod media_failures;
mod photos;
mod search;
mod search_order;
mod startup;
mod statistics;
mod sync;
mod tree_examples;
mod vision;
