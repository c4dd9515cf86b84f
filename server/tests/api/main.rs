//! Tests of the HTTP API. Each one starts a server on an empty PostgreSQL database.

#![cfg(test)]

mod support;

mod access;
mod access_matrix;
mod account;
mod analyses;
mod asset_types;
mod assets;
mod audits;
mod auth;
mod billing;
mod exports;
mod folders;
mod http;
mod imports;
mod incidents;
mod inventories;
mod jobs;
mod labels;
mod live;
mod locations;
mod low_priority;
mod media_failures;
mod members;
mod migrations;
mod photos;
mod public;
mod search;
mod search_order;
mod startup;
mod statistics;
mod sync;
mod tree_examples;
mod upload_budget;
mod vision;
