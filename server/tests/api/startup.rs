use std::process::Command;

use platemark_server::database::migrate_database;

use crate::support::*;

/// Runs `serve` with an unreachable database and without the variable `omitted_name`. Returns its
/// standard error.
fn run_failing_server(omitted_name: &str) -> String {
    let directory = tempfile::tempdir().unwrap();
    let path = directory.path().to_str().unwrap();
    let variables = [
        (
            "DATABASE_URL",
            &*format!("postgres:///platemark?host={path}&password=secret-value"),
        ),
        ("PUBLIC_BASE_URL", "https://platemark.example.com"),
        ("SESSION_SECRET", &"x".repeat(32)),
        ("SMTP_URL", "smtp://mail.invalid"),
        ("MAIL_FROM", "platemark@example.com"),
        ("MEDIA_DIRECTORY", path),
        ("OCR_MODEL_DIRECTORY", path),
        ("FONT_DIRECTORY", path),
        ("DASHBOARD_DIRECTORY", path),
    ];
    let mut command = Command::new(env!("CARGO_BIN_EXE_platemark-server"));
    let output = command
        .arg("serve")
        .env_clear()
        .envs(variables)
        .env_remove(omitted_name)
        .output()
        .unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

#[test]
fn missing_setting_stops_the_server_and_is_named() {
    for name in [
        "DATABASE_URL",
        "SESSION_SECRET",
        "SMTP_URL",
        "MEDIA_DIRECTORY",
        "OCR_MODEL_DIRECTORY",
    ] {
        let message = run_failing_server(name);

        let (error, _usage) = message.split_once("Usage").unwrap();
        assert!(error.contains(name), "{message}");
    }
}

#[test]
fn unreachable_database_gives_one_line_without_the_password() {
    let message = run_failing_server("");

    assert_eq!(message.lines().count(), 1, "{message}");
    assert!(message.contains("cannot connect to PostgreSQL") && message.contains("DATABASE_URL"));
    assert!(!message.contains("secret-value"));
}

#[tokio::test]
async fn instances_that_start_together_migrate_without_errors() {
    let database = TestDatabase::acquire_without_tables().await;
    let options = database.get_options();

    let results = futures::future::join_all((0..3).map(|_| migrate_database(&options))).await;

    assert!(results.iter().all(Result::is_ok), "{results:?}");
}
