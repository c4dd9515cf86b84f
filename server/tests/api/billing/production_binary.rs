use std::process::{Output, Stdio};

use platemark_dev::get_test_model_directory;
use tempfile::TempDir;
use tokio::{
    io::{AsyncBufReadExt, BufReader},
    net::TcpListener,
    process::{Child, Command},
};

use super::*;

fn build_command(server: &TestServer) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_platemark-server"));
    command
        .env("DATABASE_URL", server.database.get_url())
        .kill_on_drop(true);
    command
}

async fn run_command(server: &TestServer, arguments: &[&str]) -> Output {
    build_command(server)
        .args(arguments)
        .output()
        .await
        .unwrap()
}

/// The production binary on the database of a `TestServer`, with App Store purchases enabled.
struct ProductionServer {
    owner: TestClient,
    _process: Child,
    _directory: TempDir,
    _smtp_listener: TcpListener,
}

impl ProductionServer {
    async fn start(server: &TestServer) -> Self {
        let directory = tempfile::tempdir().unwrap();
        let certificate_path = directory.path().join("root.cer");
        let root = rcgen::generate_simple_self_signed(["root.example.com".to_owned()]).unwrap();
        std::fs::write(&certificate_path, root.cert.der()).unwrap();
        let smtp_listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let settings = &server.state.settings;
        let mut process = build_command(server)
            .args([
                "serve",
                "--api-port=0",
                "--app-store-bundle-id=com.example.app",
            ])
            .env("APP_STORE_ROOT_CERTIFICATE", certificate_path)
            .env("PUBLIC_BASE_URL", &settings.public_base_url)
            .env("SESSION_SECRET", &settings.session_secret)
            .env(
                "SMTP_URL",
                format!("smtp://{}", smtp_listener.local_addr().unwrap()),
            )
            .env("MAIL_FROM", "platemark@example.com")
            .env("OCR_MODEL_DIRECTORY", get_test_model_directory())
            .env("FONT_DIRECTORY", &settings.font_directory)
            .env("MEDIA_DIRECTORY", directory.path())
            .env("DASHBOARD_DIRECTORY", directory.path())
            .env("RUST_LOG", "platemark=info")
            .stderr(Stdio::piped())
            .spawn()
            .unwrap();
        let client = TestClient::new(read_listener_url(&mut process).await);
        Self {
            owner: client.with_session(server.owner.session.clone()),
            _process: process,
            _directory: directory,
            _smtp_listener: smtp_listener,
        }
    }
}

async fn read_listener_url(process: &mut Child) -> String {
    let mut lines = BufReader::new(process.stderr.as_mut().unwrap()).lines();
    while let Some(line) = lines.next_line().await.unwrap() {
        match line.split_once("listening on ") {
            Some((_, url)) => return url.to_owned(),
            None => eprintln!("{line}"),
        }
    }
    panic!("the server stopped before it listened");
}

#[tokio::test]
async fn fake_receipt_is_rejected() {
    let server = TestServer::start().await;
    let production = ProductionServer::start(&server).await;
    let receipt = build_receipt("credits_50");

    let responses = [
        post_receipt(&production.owner, &receipt).await,
        post_notification(&production.owner, &receipt).await,
    ];

    for response in responses {
        response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "invalid_receipt");
    }
    assert_eq!(production.owner.get_credits().await, 10);
}

#[tokio::test]
async fn store_without_settings_returns_503() {
    let server = TestServer::start().await;
    let production = ProductionServer::start(&server).await;
    let body = json!({ "store": "google_play", "productId": "credits_50", "receipt": "token" });

    let response = production.owner.post("/billing/purchases", &body).await;

    response.assert_problem(StatusCode::SERVICE_UNAVAILABLE, "billing_unavailable");
}

#[tokio::test]
async fn dev_routes_do_not_exist() {
    let server = TestServer::start().await;
    let production = ProductionServer::start(&server).await;

    let responses = [
        production
            .owner
            .get(&format!("/dev/mail?to={OWNER_EMAIL}"))
            .await,
        production
            .owner
            .post("/dev/plan", &json!({ "plan": "pro" }))
            .await,
    ];

    assert_eq!(count_status(&responses, StatusCode::NOT_FOUND), 2);
}

#[tokio::test]
async fn set_plan_finds_the_workspace_by_its_owner() {
    let server = TestServer::start().await;

    run_command(
        &server,
        &[
            "set-plan",
            OWNER_EMAIL,
            "business",
            "--expires-on=2999-01-31",
        ],
    )
    .await;

    let workspace = &server.owner.pull_changes().await["workspace"];
    assert_eq!(workspace["plan"], "business");
    assert_eq!(workspace["planExpiresAt"], "2999-01-31T00:00:00Z");
}

#[tokio::test]
async fn grant_credits_adds_to_the_balance() {
    let server = TestServer::start().await;
    let workspace_id = server.owner.workspace_id().to_string();

    run_command(&server, &["grant-credits", &workspace_id, "500"]).await;

    assert_eq!(server.owner.get_credits().await, 510);
}

#[tokio::test]
async fn command_for_an_owner_of_several_workspaces_fails_with_their_ids() {
    let server = TestServer::start().await;
    let other_owner = server.sign_up("other@example.com").await;
    server
        .store_invitation(other_owner.email(), Role::Owner, None)
        .await;
    let workspace_id = server.owner.workspace_id();
    other_owner
        .post("/auth/workspace", &json!({ "workspaceId": workspace_id }))
        .await;

    let output = run_command(&server, &["grant-credits", other_owner.email(), "5"]).await;

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains(&workspace_id.to_string()));
}
