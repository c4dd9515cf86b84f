//! The test harness.

mod accounts;
mod analyses;
mod client;
mod database;
mod faults;
mod images;
mod records;
mod server;
mod tree;

use std::time::{Duration, Instant};

pub use reqwest::{Method, StatusCode};
pub use serde_json::{Value, json};
pub use uuid::Uuid;

pub use self::{
    accounts::generate_email, client::*, database::TestDatabase, faults::*, images::*, records::*,
    server::*,
};

const WAIT_TIMEOUT: Duration = Duration::from_secs(120);
const POLL_INTERVAL: Duration = Duration::from_millis(25);

/// Polls `condition` until it is true.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    while !condition().await {
        assert!(
            Instant::now() < deadline,
            "timed out waiting until {description}"
        );
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}
