mod cursor;
mod idempotency;
mod locking;
mod visibility;
