//! Tests against a certificate authority and a Google Play mock that they create.

#![cfg(test)]

mod app_store;
mod certificate_authority;
mod google_play;
mod google_play_mock;

use platemark_receipts::ReceiptError;

#[track_caller]
fn assert_invalid<T: std::fmt::Debug>(result: Result<T, ReceiptError>, expected_reason: &str) {
    assert!(
        matches!(&result, Err(ReceiptError::Invalid(reason)) if reason.contains(expected_reason)),
        "{result:?}"
    );
}
