use std::sync::Arc;

use object_store::memory::InMemory;
use platemark_dev::{FakeAnalyzer, RecordingMailer, build_dev_router, build_dev_settings};
use platemark_entity::{job, member};
use platemark_server::{
    build_job_registry,
    database::connect_database,
    jobs::run_cleanups,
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
pub const POOL_SIZE: u32 = 4;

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
        };
        let database = Arc::new(TestDatabase::create().await);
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

    /// Requests a sign-in code and reads it from the recorded mail.
    pub async fn request_code(&self, email: &str) -> String {
        let response = self
            .anonymous
            .post("/auth/code", &json!({ "email": email }))
            .await;
        assert_eq!(
            response.status,
            StatusCode::NO_CONTENT,
            "{}",
            response.text()
        );
        self.mailer.list_mail(email).await[0].subject[..6].to_owned()
    }

    /// Signs in as the owner of another new workspace.
    pub async fn sign_up(&self, email: &str) -> TestClient {
        self.sign_in(email, json!({ "workspaceName": "Northside Surveys" }))
            .await
    }

    /// `choice` holds the `workspaceName` or the `workspaceId` to send, if any.
    pub async fn sign_in(&self, email: &str, choice: Value) -> TestClient {
        let code = self.request_code(email).await;
        let body = merge_json(&choice, json!({ "email": email, "code": code }));
        self.anonymous.with_session(
            self.anonymous
                .post("/auth/verify", &body)
                .await
                .expect_json(),
        )
    }

    /// Puts the owner's workspace on the pro plan, adds a member to it and signs that member in.
    pub async fn add_member(&self, role: Role, inventory_ids: Option<Vec<Uuid>>) -> TestClient {
        let email = format!("member-{}@example.com", Uuid::new_v4().simple());
        self.owner.set_plan(json!({ "plan": "pro" })).await;
        self.store_invitation(&email, role, inventory_ids).await;
        self.sign_in(&email, json!({ "workspaceId": self.owner.workspace_id() }))
            .await
    }

    pub async fn store_invitation(
        &self,
        email: &str,
        role: Role,
        inventory_ids: Option<Vec<Uuid>>,
    ) {
        self.store_member(member::Model {
            id: Uuid::new_v4(),
            workspace_id: self.owner.workspace_id(),
            email: email.to_owned(),
            role,
            inventory_ids,
            inviter_email: Some(OWNER_EMAIL.to_owned()),
            created_at: chrono::Utc::now(),
            ..Default::default()
        })
        .await;
    }

    pub async fn update_member(&self, client: &TestClient, edit: impl FnOnce(&mut member::Model)) {
        let select = member::Entity::find()
            .filter(member::Column::WorkspaceId.eq(client.workspace_id()))
            .filter(member::Column::Email.eq(client.email()));
        let mut member = select.one(&self.state.database).await.unwrap().unwrap();
        edit(&mut member);
        self.store_member(member).await;
    }

    pub async fn revoke_member(&self, client: &TestClient) {
        self.update_member(client, |member| {
            member.status = member::MemberStatus::Revoked
        })
        .await;
    }

    async fn store_member(&self, member: member::Model) {
        let mut transaction = self.state.begin_write(member.workspace_id).await.unwrap();
        transaction.save_record(member).await.unwrap();
        transaction.commit().await.unwrap();
    }

    pub async fn execute_sql(&self, sql: &str) {
        self.state.database.execute_unprepared(sql).await.unwrap();
    }

    pub async fn count_rows(&self, table_name: &str) -> u64 {
        let sql = format!("SELECT FROM {table_name}");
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
        run_cleanups(&self.state, &build_job_registry()).await;
    }
}
