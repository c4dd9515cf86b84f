//! Tests of the HTTP API. Each one starts a server on its own PostgreSQL database.

#![cfg(test)]

mod support;

mod inventories;
