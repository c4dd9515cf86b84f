use std::sync::Arc;

use object_store::memory::InMemory;
use platemark_dev::{
    FakeAnalyzer, RecordingMailer, build_dev_router, build_dev_settings,
    build_fake_receipt_verifiers,
};
use platemark_entity::{asset, job};
use platemark_server::{
    access::Access,
    assets::{dto::AssetInput, save_assets},
    build_job_registry,
    database::connect_database,
    error::ApiResult,
    jobs::run_tasks_once,
    server::{initialize_logging, run_server},
    settings::Settings,
    state::{AppState, Services},
};
use sea_orm::{ColumnTrait, Condition, ConnectionTrait, EntityTrait, PaginatorTrait, QueryFilter};
use tokio::net::TcpListener;
use tokio_util::task::AbortOnDropHandle;

use super::*;

pub use platemark_entity::member::Role;

pub const OWNER_EMAIL: &str = "owner@example.com";
const POOL_SIZE: u32 = 4;

pub struct TestServer {
    /// The owner of a new workspace on the free plan.
    pub owner: TestClient,
    /// A client without a token.
    pub anonymous: TestClient,
    pub state: AppState,
    pub services: Services,
    pub mailer: Arc<RecordingMailer>,
    pub task: AbortOnDropHandle<anyhow::Result<()>>,
    pub database: Arc<TestDatabase>,
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with(|_, _| {}).await
    }

    /// `configure` can change the settings and replace the stand-ins.
    pub async fn start_with(configure: impl FnOnce(&mut Settings, &mut Services)) -> Self {
        static LOGGING: std::sync::Once = std::sync::Once::new();
        if std::env::var_os("RUST_LOG").is_some() {
            LOGGING.call_once(initialize_logging);
        }
        let mailer = Arc::new(RecordingMailer::default());
        let services = Services {
            analyzer: Arc::new(FakeAnalyzer),
            mailer: mailer.clone(),
            object_store: Arc::new(InMemory::new()),
            receipt_verifiers: build_fake_receipt_verifiers(),
        };
        let database = Arc::new(TestDatabase::acquire().await);
        let mut server = Self::start_instance(database, mailer, services, configure).await;
        server.owner = server.sign_up(OWNER_EMAIL).await;
        server
    }

    /// Starts another instance on the same database and media store, with the same owner.
    pub async fn start_second_instance(
        &self,
        configure: impl FnOnce(&mut Settings, &mut Services),
    ) -> Self {
        let mut server = Self::start_instance(
            self.database.clone(),
            self.mailer.clone(),
            self.services.clone(),
            configure,
        )
        .await;
        server.owner.session = self.owner.session.clone();
        server
    }

    async fn start_instance(
        database: Arc<TestDatabase>,
        mailer: Arc<RecordingMailer>,
        mut services: Services,
        configure: impl FnOnce(&mut Settings, &mut Services),
    ) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let mut settings = build_dev_settings(base_url.clone());
        configure(&mut settings, &mut services);
        let connection = connect_database(database.get_options(), POOL_SIZE)
            .await
            .unwrap();
        let state = AppState::new(settings, connection, services.clone()).unwrap();
        let router = build_dev_router(state.clone(), mailer.clone());
        let task =
            AbortOnDropHandle::new(tokio::spawn(run_server(state.clone(), router, listener)));
        let anonymous = TestClient::new(base_url);
        Self {
            owner: anonymous.clone(),
            anonymous,
            state,
            services,
            mailer,
            task,
            database,
        }
    }

    pub async fn shut_down(&mut self) {
        self.state.shutdown.cancel();
        (&mut self.task).await.unwrap().unwrap();
    }

    /// Writes one asset for each name as one batch, which is far faster than one request each.
    pub async fn store_assets(
        &self,
        inventory: &Value,
        names: &[&str],
    ) -> Vec<ApiResult<asset::Model>> {
        let template: AssetInput =
            serde_json::from_value(self.owner.build_asset(inventory, json!({})).await).unwrap();
        let writes = names.iter().map(|&name| {
            (
                Uuid::new_v4(),
                AssetInput {
                    name: name.to_owned(),
                    ..template.clone()
                },
            )
        });
        let claims = self
            .state
            .token_keys
            .verify_token(Some(self.owner.token()))
            .unwrap();
        let mut transaction = self.state.begin_write(claims.workspace_id).await.unwrap();
        let access = Access::load(&transaction, &claims).await.unwrap();
        let results = save_assets(&mut transaction, &access, writes.collect())
            .await
            .unwrap();
        transaction.commit().await.unwrap();
        results
    }

    pub async fn execute_sql(&self, sql: &str) {
        self.state.database.execute_unprepared(sql).await.unwrap();
    }

    /// `source` is a table name, optionally followed by a WHERE clause.
    pub async fn count_rows(&self, source: &str) -> u64 {
        let sql = format!("SELECT FROM {source}");
        self.state
            .database
            .execute_unprepared(&sql)
            .await
            .unwrap()
            .rows_affected()
    }

    /// Waits until no job is due or running. Delayed jobs and scheduled retries may remain.
    pub async fn wait_for_jobs(&self) {
        wait_until("no job is due or running", async || {
            let is_active = Condition::any()
                .add(job::Column::LeaseId.is_not_null())
                .add(job::Column::AvailableAt.lte(chrono::Utc::now()));
            job::Entity::find()
                .filter(is_active)
                .count(&self.state.database)
                .await
                == Ok(0)
        })
        .await;
    }

    /// Ends every job's delay, retry delay or lease.
    pub async fn make_jobs_due(&self) {
        self.execute_sql("UPDATE jobs SET available_at = now(); NOTIFY job_enqueued")
            .await;
    }

    pub async fn run_cleanups(&self) {
        run_tasks_once(&self.state, &build_job_registry()).await;
    }
}
