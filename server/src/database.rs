//! The PostgreSQL connection pool and the migration at start-up.

use std::time::Duration;

use anyhow::Context;
use platemark_migration::Migrator;
use sea_orm::{
    AccessMode, DatabaseConnection, DatabaseTransaction, DbBackend, DbErr, IsolationLevel,
    RuntimeErr, Statement, TransactionTrait, Value,
};
use sea_orm_migration::MigratorTrait;
use sqlx::{
    Connection, PgConnection,
    postgres::{PgConnectOptions, PgPoolOptions},
};

/// The longest wait for a lock or a pooled connection. A longer one is answered with 503.
pub const LOCK_TIMEOUT: Duration = Duration::from_secs(5);

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const IDLE_TIMEOUT: Duration = Duration::from_secs(30);
const PING_IDLE_THRESHOLD: Duration = Duration::from_millis(500);

#[derive(Debug, thiserror::Error)]
#[error(
    "cannot connect to PostgreSQL at {address} ({cause}). \
     Check that it is running and that DATABASE_URL is correct."
)]
pub struct ConnectError {
    address: String,
    pub cause: sqlx::Error,
}

/// Applies pending migrations and returns the connection pool.
pub async fn connect_database(
    options: PgConnectOptions,
    pool_size: u32,
) -> anyhow::Result<DatabaseConnection> {
    migrate_database(&options).await?;
    let session_settings = [
        ("lock_timeout", LOCK_TIMEOUT.as_millis().to_string()),
        // Compiling a query takes longer than any of ours runs.
        ("jit", "off".to_owned()),
    ];
    let pool = PgPoolOptions::new()
        .max_connections(pool_size)
        .acquire_timeout(LOCK_TIMEOUT)
        .idle_timeout(IDLE_TIMEOUT)
        // The default ping adds a round trip to every query.
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_IDLE_THRESHOLD {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(options.options(session_settings));
    Ok(pool.into())
}

/// Opens one connection. A pool would report an unreachable database only as a timeout.
pub async fn open_connection(options: &PgConnectOptions) -> Result<PgConnection, ConnectError> {
    let attempt = tokio::time::timeout(CONNECT_TIMEOUT, PgConnection::connect_with(options)).await;
    let result = attempt.unwrap_or_else(|elapsed| Err(sqlx::Error::Io(elapsed.into())));
    result.map_err(|cause| ConnectError {
        address: describe_address(options),
        cause,
    })
}

/// Omits the password.
fn describe_address(options: &PgConnectOptions) -> String {
    let host = match options.get_socket() {
        Some(directory) => directory.display().to_string(),
        None => options.get_host().to_owned(),
    };
    format!(
        "{host}:{} as {}",
        options.get_port(),
        options.get_username()
    )
}

/// Holds an advisory lock meanwhile, because several instances may start at once.
pub async fn migrate_database(options: &PgConnectOptions) -> anyhow::Result<()> {
    let mut lock_connection = open_connection(options).await?;
    sqlx::query("SELECT pg_advisory_lock(hashtext('platemark_migration'))")
        .execute(&mut lock_connection)
        .await?;
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .connect_lazy_with(options.clone());
    let database = DatabaseConnection::from(pool);
    Migrator::up(&database, None)
        .await
        .context("cannot migrate the database")?;
    database.close().await?;
    Ok(lock_connection.close().await?)
}

/// Opens a read-only transaction whose queries all see the same state.
pub async fn begin_snapshot(database: &DatabaseConnection) -> Result<DatabaseTransaction, DbErr> {
    database
        .begin_with_config(
            Some(IsolationLevel::RepeatableRead),
            Some(AccessMode::ReadOnly),
        )
        .await
}

/// Builds a statement from SQL with `$1`-style parameters.
pub fn build_statement(
    sql: impl Into<String>,
    values: impl IntoIterator<Item = Value>,
) -> Statement {
    Statement::from_sql_and_values(DbBackend::Postgres, sql, values)
}

/// Returns whether repeating the request later can succeed.
pub fn is_transient_error(error: &DbErr) -> bool {
    // Connection exception, transaction rollback, insufficient resources, lock timeout, shutdown.
    const TRANSIENT_SQLSTATE_PREFIXES: [&str; 5] = ["08", "40", "53", "55P03", "57"];
    match error {
        DbErr::ConnectionAcquire(_) | DbErr::Conn(_) => true,
        DbErr::Exec(RuntimeErr::SqlxError(error)) | DbErr::Query(RuntimeErr::SqlxError(error)) => {
            match error.as_ref() {
                sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut => true,
                sqlx::Error::Database(error) => error.code().is_some_and(|code| {
                    TRANSIENT_SQLSTATE_PREFIXES
                        .iter()
                        .any(|prefix| code.starts_with(prefix))
                }),
                _ => false,
            }
        }
        _ => false,
    }
}
