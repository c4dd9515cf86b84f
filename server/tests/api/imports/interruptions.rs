use super::support::*;

/// Imports 252 rows, of which the first and the last share a tag. The second batch fails until
/// `remove_fault` is called, and the job waits for its retry.
async fn start_interrupted_import(fixture: &ImportFixture) -> Value {
    fixture
        .server
        .execute_sql("ALTER TABLE assets ADD CONSTRAINT fault CHECK (name <> 'Last')")
        .await;
    let untagged_rows = ",Chair,Hall\n".repeat(250);
    let file = format!("Tag,Name,Location\nA-1,First,Hall\n{untagged_rows}A-1,Last,Roof\n");
    let import = fixture.import_file(file).await;
    fixture
        .server
        .execute_sql("UPDATE jobs SET available_at = now() + interval '1 hour'")
        .await;
    import
}

async fn remove_fault(fixture: &ImportFixture) {
    fixture
        .server
        .execute_sql("ALTER TABLE assets DROP CONSTRAINT fault")
        .await;
}

async fn retry_import(fixture: &ImportFixture, import: &Value) -> Value {
    fixture.server.make_jobs_due().await;
    fixture.wait_for_import(import).await
}

#[tokio::test]
async fn progress_counts_the_committed_batches() {
    let fixture = ImportFixture::start().await;

    let import = start_interrupted_import(&fixture).await;

    assert_eq!(import["status"], "running");
    assert_eq!(import["processedCount"], 250);
}

#[tokio::test]
async fn interrupted_import_resumes_without_duplicates() {
    let fixture = ImportFixture::start().await;
    let import = start_interrupted_import(&fixture).await;
    remove_fault(&fixture).await;

    let import = retry_import(&fixture, &import).await;

    assert_eq!(get_counts(&import), [252, 0, 0, 0]);
    assert_eq!(import["warningCount"], 1);
    assert_eq!(fixture.server.count_rows("assets").await, 252);
    assert_eq!(fixture.server.count_rows("locations").await, 2);
}

#[tokio::test]
async fn import_that_failed_on_every_attempt_can_be_resumed() {
    let fixture = ImportFixture::start().await;
    let import = start_interrupted_import(&fixture).await;
    retry_import(&fixture, &import).await;
    assert_eq!(
        retry_import(&fixture, &import).await["failureReason"],
        "server_error"
    );
    remove_fault(&fixture).await;

    fixture
        .post_action(&import, "resume", json!({}))
        .await
        .expect_json();

    assert_eq!(fixture.wait_for_import(&import).await["status"], "done");
    assert_eq!(fixture.server.count_rows("assets").await, 252);
}

#[tokio::test]
async fn import_stops_when_its_inventory_is_deleted() {
    let fixture = ImportFixture::start().await;
    let import = start_interrupted_import(&fixture).await;

    fixture
        .client
        .delete_record("inventories", &fixture.inventory)
        .await
        .expect_json();

    assert_eq!(
        retry_import(&fixture, &import).await["failureReason"],
        "inventory_deleted"
    );
}

#[tokio::test]
async fn import_stops_when_its_user_is_revoked() {
    let mut fixture = ImportFixture::start().await;
    fixture.client = fixture.server.add_member(Role::Editor, None).await;
    let import = start_interrupted_import(&fixture).await;

    fixture.server.revoke_member(&fixture.client).await;

    assert_eq!(
        retry_import(&fixture, &import).await["failureReason"],
        "access_revoked"
    );
}

#[tokio::test]
async fn second_import_into_an_inventory_runs_after_the_first() {
    let fixture = ImportFixture::start().await;
    start_interrupted_import(&fixture).await;
    let second = fixture.import_file("Name\nSecond\n").await;

    remove_fault(&fixture).await;

    wait_until("the second import is done", async || {
        retry_import(&fixture, &second).await["status"] == "done"
    })
    .await;
    assert_eq!(fixture.list_records("assets").await[252]["name"], "Second");
}
