//! The SQL of the job queue. Every time in it comes from the database's clock.

use std::time::Duration;

use platemark_entity::job;
use sea_orm::{ConnectionTrait, DbErr, EntityTrait};
use uuid::Uuid;

use super::Job;
use crate::{
    database::build_statement,
    error::ApiResult,
    notifications::{Channel, send_notification},
};

pub const LEASE_DURATION: Duration = Duration::from_secs(30);

/// A job joins the round after its workspace's last one, or the round that is being served. One
/// workspace's backlog therefore delays another workspace by one job.
const ENQUEUE_SQL: &str = "
    INSERT INTO jobs (id, kind, workspace_id, payload, available_at, round)
    VALUES ($1, $2, $3, $4, now() + make_interval(secs => $5), greatest(
        (SELECT max(round) + 1 FROM jobs WHERE kind = $2 AND workspace_id = $3),
        (SELECT min(round) FROM jobs WHERE kind = $2 AND available_at <= clock_timestamp()),
        0))";

const CLAIM_SQL: &str = "
    UPDATE jobs
    SET lease_id = $2,
        available_at = now() + make_interval(secs => $3),
        attempt_count = attempt_count + 1
    WHERE id = (
        SELECT id FROM jobs
        WHERE kind = ANY($1) AND available_at <= now()
        ORDER BY round, available_at
        LIMIT 1
        FOR UPDATE SKIP LOCKED)
    RETURNING *";

/// FOR KEY SHARE excludes a claim, but not the renewal of the lease.
const LOCK_SQL: &str = "SELECT FROM jobs WHERE id = $1 AND lease_id = $2 FOR KEY SHARE";

const RENEW_SQL: &str = "
    UPDATE jobs SET available_at = now() + make_interval(secs => $3)
    WHERE id = $1 AND lease_id = $2";

const RETRY_SQL: &str = "
    UPDATE jobs SET lease_id = NULL, available_at = now() + make_interval(secs => $3)
    WHERE id = $1 AND lease_id = $2";

const RELEASE_SQL: &str = "
    UPDATE jobs SET lease_id = NULL, available_at = now(), attempt_count = attempt_count - 1
    WHERE id = $1 AND lease_id = $2";

const REMOVE_SQL: &str = "DELETE FROM jobs WHERE id = $1 AND lease_id = $2";

/// Inside a transaction, the job exists only if that commits.
pub async fn enqueue_job<J: Job>(
    connection: &impl ConnectionTrait,
    workspace_id: Uuid,
    job: &J,
) -> ApiResult<()> {
    enqueue_delayed_job(connection, workspace_id, job, Duration::ZERO).await?;
    Ok(send_notification(connection, Channel::JobEnqueued, &[workspace_id]).await?)
}

pub async fn enqueue_delayed_job<J: Job>(
    connection: &impl ConnectionTrait,
    workspace_id: Uuid,
    job: &J,
    delay: Duration,
) -> ApiResult<()> {
    let payload = serde_json::to_value(job).map_err(anyhow::Error::from)?;
    let values = [
        Uuid::now_v7().into(),
        J::KIND.into(),
        workspace_id.into(),
        payload.into(),
        delay.as_secs_f64().into(),
    ];
    connection
        .execute_raw(build_statement(ENQUEUE_SQL, values))
        .await?;
    Ok(())
}

pub async fn claim_job(
    connection: &impl ConnectionTrait,
    kinds: Vec<String>,
) -> Result<Option<(job::Model, Lease)>, DbErr> {
    let lease_id = Uuid::new_v4();
    let values = [
        kinds.into(),
        lease_id.into(),
        LEASE_DURATION.as_secs_f64().into(),
    ];
    let job = job::Entity::find()
        .from_raw_sql(build_statement(CLAIM_SQL, values))
        .one(connection)
        .await?;
    Ok(job.map(|job| {
        let lease = Lease {
            job_id: job.id,
            lease_id,
        };
        (job, lease)
    }))
}

/// One worker's claim of a job. Its operations have no effect after another worker's claim.
#[derive(Clone, Copy)]
pub struct Lease {
    job_id: Uuid,
    lease_id: Uuid,
}

impl Lease {
    pub async fn lock(self, transaction: &impl ConnectionTrait) -> anyhow::Result<()> {
        let is_held = self.execute_sql(transaction, LOCK_SQL, None).await?;
        anyhow::ensure!(is_held, "another worker has claimed job {}", self.job_id);
        Ok(())
    }

    /// Returns whether the lease was still held.
    pub async fn renew(self, connection: &impl ConnectionTrait) -> Result<bool, DbErr> {
        self.execute_sql(connection, RENEW_SQL, Some(LEASE_DURATION))
            .await
    }

    pub async fn schedule_retry(
        self,
        connection: &impl ConnectionTrait,
        delay: Duration,
    ) -> Result<(), DbErr> {
        self.execute_sql(connection, RETRY_SQL, Some(delay)).await?;
        Ok(())
    }

    /// Returns the job to the queue without counting the attempt.
    pub async fn release(self, connection: &impl ConnectionTrait) -> Result<(), DbErr> {
        self.execute_sql(connection, RELEASE_SQL, None).await?;
        Ok(())
    }

    pub async fn remove_job(self, connection: &impl ConnectionTrait) -> Result<(), DbErr> {
        self.execute_sql(connection, REMOVE_SQL, None).await?;
        Ok(())
    }

    /// Returns whether `sql` matched the job's row.
    async fn execute_sql(
        self,
        connection: &impl ConnectionTrait,
        sql: &str,
        duration: Option<Duration>,
    ) -> Result<bool, DbErr> {
        let mut values = vec![self.job_id.into(), self.lease_id.into()];
        values.extend(duration.map(|duration| sea_orm::Value::from(duration.as_secs_f64())));
        let result = connection.execute_raw(build_statement(sql, values)).await?;
        Ok(result.rows_affected() > 0)
    }
}
