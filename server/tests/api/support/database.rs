//! An empty database that one test has to itself.
//!
//! A later test empties and reuses it, because `DROP DATABASE` forces a checkpoint. Every name
//! starts with the date, so that a run can remove what earlier days left behind without touching a
//! run in another checkout.

use std::hash::{DefaultHasher, Hash, Hasher};

use chrono::{Days, NaiveDate, Utc};
use platemark_server::database::{migrate_database, open_connection};
use sqlx::{AssertSqlSafe, PgConnection, postgres::PgConnectOptions};
use tokio::sync::OnceCell;

static TEMPLATE_NAME: OnceCell<String> = OnceCell::const_new();

/// Whether a catalogue row is newer than the last migration.
const IS_SCHEMA_CHANGED_SQL: &str = "
    SELECT min(age(xmin)) < (SELECT min(age(xmin)) FROM seaql_migrations) FROM (
        SELECT xmin FROM pg_class UNION ALL SELECT xmin FROM pg_attribute
        UNION ALL SELECT xmin FROM pg_constraint UNION ALL SELECT xmin FROM pg_trigger
    ) AS catalog_rows";

/// The locks wait for the transactions that the previous test left open.
const DELETE_ROWS_SQL: &str = "
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid();
    DO $$ DECLARE
        names name[] := ARRAY(
            SELECT tablename FROM pg_tables
            WHERE schemaname = 'public' AND tablename NOT IN ('seaql_migrations', 'sync_epoch')
        );
    BEGIN
        EXECUTE 'LOCK ' || array_to_string(names, ', ');
        EXECUTE 'DELETE FROM ' || array_to_string(names, '; DELETE FROM ');
    END $$";

pub struct TestDatabase {
    name: String,
    /// Holds an advisory lock on `name` until it is dropped.
    lock_connection: PgConnection,
}

impl TestDatabase {
    /// Has every table, and no rows.
    pub async fn acquire() -> Self {
        let template_name = TEMPLATE_NAME.get_or_init(prepare_template).await;
        let mut database = Self::lock_free_name(template_name).await;
        if !database.reset_for_reuse().await {
            database.copy_template(template_name).await;
        }
        database
    }

    pub async fn acquire_without_tables() -> Self {
        let name_prefix = format!("{}unmigrated", get_name_prefix(Utc::now().date_naive()));
        let mut database = Self::lock_free_name(&name_prefix).await;
        database.copy_template("template0").await;
        database
    }

    async fn lock_free_name(name_prefix: &str) -> Self {
        let mut lock_connection = connect_to_cluster().await;
        let mut index = 0;
        loop {
            let name = format!("{name_prefix}_{index}");
            let lock = sqlx::query_scalar("SELECT pg_try_advisory_lock(hashtext($1))").bind(&name);
            if lock.fetch_one(&mut lock_connection).await.unwrap() {
                return Self {
                    name,
                    lock_connection,
                };
            }
            index += 1;
        }
    }

    /// Returns false if the database does not exist, or a test has changed its schema.
    async fn reset_for_reuse(&self) -> bool {
        let Ok(mut connection) = open_connection(&self.get_options()).await else {
            return false;
        };
        execute_sql(&mut connection, DELETE_ROWS_SQL.to_owned()).await;
        let query = sqlx::query_scalar::<_, bool>(IS_SCHEMA_CHANGED_SQL);
        !query.fetch_one(&mut connection).await.unwrap()
    }

    async fn copy_template(&mut self, template_name: &str) {
        drop_database(&mut self.lock_connection, &self.name).await;
        let sql = format!("CREATE DATABASE {} TEMPLATE {template_name}", self.name);
        execute_sql(&mut self.lock_connection, sql).await;
    }

    pub fn get_url(&self) -> String {
        let mut url = url::Url::parse(&get_cluster_url()).unwrap();
        url.set_path(&self.name);
        url.into()
    }

    pub fn get_options(&self) -> PgConnectOptions {
        get_cluster_options()
            .database(&self.name)
            .options([("synchronous_commit", "off")])
    }
}

/// Returns the name of the template for the current set of migrations, which it creates if absent.
async fn prepare_template() -> String {
    let mut hasher = DefaultHasher::new();
    platemark_migration::MIGRATIONS.hash(&mut hasher);
    let today = Utc::now().date_naive();
    let template_name = format!("{}template_{:x}", get_name_prefix(today), hasher.finish());

    let mut connection = connect_to_cluster().await;
    execute_sql(
        &mut connection,
        "SELECT pg_advisory_lock(hashtext('platemark_test'))".to_owned(),
    )
    .await;
    let names: Vec<String> = sqlx::query_scalar(
        r"SELECT datname::text FROM pg_database WHERE datname ~ '^platemark_api_\d{8}_'",
    )
    .fetch_all(&mut connection)
    .await
    .unwrap();
    let oldest_retained_prefix = get_name_prefix(today - Days::new(1));
    for name in names.iter().filter(|&name| *name < oldest_retained_prefix) {
        drop_database(&mut connection, name).await;
    }
    if !names.contains(&template_name) {
        create_template(&mut connection, &template_name).await;
    }
    template_name
}

/// The template gets its name last, so that a failed migration leaves no usable one.
async fn create_template(connection: &mut PgConnection, name: &str) {
    let draft_name = format!("{name}_draft");
    drop_database(connection, &draft_name).await;
    execute_sql(
        connection,
        format!("CREATE DATABASE {draft_name} ENCODING 'UTF8' TEMPLATE template0"),
    )
    .await;
    migrate_database(&get_cluster_options().database(&draft_name))
        .await
        .unwrap();
    execute_sql(
        connection,
        format!("ALTER DATABASE {draft_name} RENAME TO {name}"),
    )
    .await;
}

async fn drop_database(connection: &mut PgConnection, name: &str) {
    execute_sql(
        connection,
        format!("DROP DATABASE IF EXISTS {name} WITH (FORCE)"),
    )
    .await;
}

async fn execute_sql(connection: &mut PgConnection, sql: String) {
    sqlx::raw_sql(AssertSqlSafe(sql))
        .execute(connection)
        .await
        .unwrap();
}

async fn connect_to_cluster() -> PgConnection {
    open_connection(&get_cluster_options())
        .await
        .expect("tests connect to TEST_DATABASE_URL")
}

fn get_cluster_url() -> String {
    std::env::var("TEST_DATABASE_URL").unwrap_or("postgres:///postgres".to_owned())
}

fn get_cluster_options() -> PgConnectOptions {
    get_cluster_url()
        .parse()
        .expect("TEST_DATABASE_URL is invalid")
}

fn get_name_prefix(date: NaiveDate) -> String {
    format!("platemark_api_{}_", date.format("%Y%m%d"))
}
