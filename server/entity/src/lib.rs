//! SeaORM entities, one module for each table.

pub mod analysis;
pub mod asset;
pub mod asset_type;
pub mod audit;
pub mod audit_chunk;
pub mod audit_observation;
pub mod credit_transaction;
pub mod custom_fields;
pub mod export_job;
pub mod folder;
pub mod history_entry;
pub mod idempotency_key;
pub mod import;
pub mod import_problem;
pub mod incident;
pub mod inventory;
pub mod job;
pub mod label;
pub mod location;
pub mod member;
pub mod purchase;
pub mod rate_limit;
pub mod search_entry;
pub mod session;
pub mod sign_in_code;
pub mod sync_epoch;
pub mod upload;
pub mod user;
pub mod workspace;

mod synced_record;

pub use synced_record::SyncedRecord;
