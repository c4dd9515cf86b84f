//! Sliding-window rate limits, counted in PostgreSQL so that all instances share them.

use sea_orm::ConnectionTrait;

use crate::{
    database::build_statement,
    error::{ApiError, ApiResult},
    problem::ErrorCode,
};

/// Keeps the newest `$2` timestamps, and admits a request once the oldest has left the window.
const COUNT_REQUEST_SQL: &str = "
    INSERT INTO rate_limits AS stored (key, request_timestamps, expires_at)
    VALUES ($1, ARRAY[now()], now() + make_interval(mins => $3))
    ON CONFLICT (key) DO UPDATE
    SET request_timestamps = (now() || stored.request_timestamps)[1:$2],
        expires_at = excluded.expires_at
    WHERE cardinality(stored.request_timestamps) < $2
        OR stored.request_timestamps[$2] <= now() - make_interval(mins => $3)";

const REFUND_REQUEST_SQL: &str =
    "UPDATE rate_limits SET request_timestamps = request_timestamps[2:] WHERE key = $1";

pub struct RateLimit {
    /// What is counted, in the plural. It appears in the key and in the error's detail.
    pub name: &'static str,
    pub max_request_count: i32,
    pub window_minutes: i32,
}

impl RateLimit {
    /// Counts one request of `subject`, or answers 429. Inside a transaction, a rollback undoes
    /// the count.
    pub async fn count_request(
        &self,
        connection: &impl ConnectionTrait,
        subject: &str,
    ) -> ApiResult<()> {
        let Self {
            name,
            max_request_count,
            window_minutes,
        } = *self;
        let values = [
            self.build_key(subject).into(),
            max_request_count.into(),
            window_minutes.into(),
        ];
        let result = connection
            .execute_raw(build_statement(COUNT_REQUEST_SQL, values))
            .await?;
        if result.rows_affected() == 0 {
            let detail =
                format!("the limit is {max_request_count} {name} in {window_minutes} minutes");
            return Err(ApiError::new(ErrorCode::RateLimited, detail));
        }
        Ok(())
    }

    /// Undoes the latest count, for a request that failed through the server's fault.
    pub async fn refund_request(
        &self,
        connection: &impl ConnectionTrait,
        subject: &str,
    ) -> ApiResult<()> {
        let statement = build_statement(REFUND_REQUEST_SQL, [self.build_key(subject).into()]);
        connection.execute_raw(statement).await?;
        Ok(())
    }

    fn build_key(&self, subject: &str) -> String {
        format!("{}:{subject}", self.name)
    }
}
