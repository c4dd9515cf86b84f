//! One database for each test, copied from a migrated template.
//!
//! Every name starts with the date, so that a run can remove what earlier days left behind without
//! touching a run in another checkout.

use std::hash::{DefaultHasher, Hash, Hasher};

use chrono::{Days, NaiveDate, Utc};
use platemark_server::database::{migrate_database, open_connection};
use sqlx::{AssertSqlSafe, PgConnection, postgres::PgConnectOptions};
use tokio::sync::OnceCell;
use uuid::Uuid;

static TEMPLATE_NAME: OnceCell<String> = OnceCell::const_new();

/// Dropping it removes the database.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        Self::create_from_template(TEMPLATE_NAME.get_or_init(prepare_template).await).await
    }

    pub async fn create_from_template(template_name: &str) -> Self {
        let name = format!(
            "{}{}",
            get_name_prefix(Utc::now().date_naive()),
            Uuid::new_v4().simple()
        );
        let sql = format!("CREATE DATABASE {name} TEMPLATE {template_name}");
        execute_sql(&mut connect_to_cluster().await, sql).await;
        Self { name }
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

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let name = self.name.clone();
        // `drop` cannot await, and the test's own runtime cannot be blocked on.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()
                .unwrap();
            runtime.block_on(async { drop_database(&mut connect_to_cluster().await, &name).await });
        });
        if thread.join().is_err() {
            eprintln!("cannot drop the test database {}", self.name);
        }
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
