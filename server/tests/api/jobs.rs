use std::sync::Arc;

use platemark_dev::FakeAnalyzer;
use platemark_entity::job;
use platemark_server::{jobs::enqueue_job, mail::Mail};
use sea_orm::EntityTrait;

use crate::support::*;

async fn queue_analyses(client: &TestClient, count: usize) {
    let inventory = client.create_inventory().await;
    for _ in 0..count {
        let asset = client
            .create_asset_with_photo(&inventory, "nameplate")
            .await;
        client.post_analysis(&asset).await.expect_json();
    }
}

async fn start_working_instance(server: &TestServer) -> TestServer {
    server
        .start_second_instance(|_, services| services.analyzer = Arc::new(FakeAnalyzer))
        .await
}

#[tokio::test]
async fn two_instances_run_each_job_once() {
    let (server, analyzer) = PausedAnalyzer::start_server().await;
    let _second_instance = server.start_second_instance(|_, _| {}).await;
    queue_analyses(&server.owner, 8).await;
    analyzer.wait_for_calls(2).await;

    analyzer.resume(16);

    server.wait_for_jobs().await;
    assert_eq!(analyzer.get_call_count(), 8);
    assert_eq!(server.owner.get_credits().await, 2);
}

#[tokio::test]
async fn job_of_a_crashed_instance_runs_again_when_its_lease_expires() {
    let (server, analyzer) = PausedAnalyzer::start_server().await;
    let (_, analysis) = server.owner.start_analysis().await;
    analyzer.wait_for_calls(1).await;

    server.task.abort();
    let restarted = start_working_instance(&server).await;
    restarted.make_jobs_due().await;

    assert_eq!(
        restarted.owner.wait_for_analysis(&analysis).await["status"],
        "done"
    );
    assert_eq!(restarted.owner.get_credits().await, 9);
}

#[tokio::test]
async fn shutdown_returns_a_running_job_to_the_queue_without_using_an_attempt() {
    let (mut server, analyzer) = PausedAnalyzer::start_server().await;
    server.owner.start_analysis().await;
    analyzer.wait_for_calls(1).await;

    server.shut_down().await;

    assert_eq!(
        server
            .count_rows("jobs WHERE attempt_count = 0 AND available_at <= now()")
            .await,
        1
    );
}

#[tokio::test]
async fn running_job_renews_its_lease() {
    let (server, analyzer) = PausedAnalyzer::start_server().await;
    server.owner.start_analysis().await;
    analyzer.wait_for_calls(1).await;
    let load_job = async || {
        job::Entity::find()
            .one(&server.state.database)
            .await
            .unwrap()
            .unwrap()
    };
    let claimed_job = load_job().await;

    wait_until("the lease is renewed", async || {
        load_job().await.available_at > claimed_job.available_at
    })
    .await;

    assert_eq!(load_job().await.lease_id, claimed_job.lease_id);
}

#[tokio::test]
async fn worker_that_lost_its_lease_stores_no_result() {
    let (server, analyzer) = PausedAnalyzer::start_server().await;
    let (_, analysis) = server.owner.start_analysis().await;
    analyzer.wait_for_calls(1).await;
    server
        .execute_sql("UPDATE jobs SET lease_id = gen_random_uuid(), available_at = '9999-01-01'")
        .await;
    server.owner.start_analysis().await;

    analyzer.resume(1);

    // The worker starts the second job only after the first has ended.
    analyzer.wait_for_calls(2).await;
    assert_eq!(
        server.owner.get_analysis(&analysis).await["status"],
        "running"
    );
    assert_eq!(server.owner.get_credits().await, 10);
}

#[tokio::test]
async fn backlog_of_one_workspace_delays_another_by_one_job() {
    let (server, analyzer) = PausedAnalyzer::start_server().await;
    queue_analyses(&server.owner, 8).await;
    analyzer.wait_for_calls(1).await;
    let other_owner = server.sign_up("other@example.com").await;
    let (_, analysis) = other_owner.start_analysis().await;

    // The running job, one job of the backlog, and the other workspace's job.
    analyzer.resume(3);

    analyzer.wait_for_calls(4).await;
    assert_eq!(other_owner.get_analysis(&analysis).await["status"], "done");
}

#[tokio::test]
async fn mail_queued_while_smtp_is_down_is_sent_once_after_it_recovers() {
    let mut server = TestServer::start().await;
    server.shut_down().await;
    let mut failing_instance = server
        .start_second_instance(|_, services| services.mailer = build_failing_mailer())
        .await;
    let mail = Mail {
        to: "editor@example.com".into(),
        subject: "Leak".into(),
        text: "Pump 1".into(),
    };
    enqueue_job(&server.state.database, server.owner.workspace_id(), &mail)
        .await
        .unwrap();
    failing_instance.wait_for_jobs().await;
    failing_instance.shut_down().await;

    let recovered_instance = start_working_instance(&server).await;
    recovered_instance.make_jobs_due().await;

    recovered_instance.wait_for_jobs().await;
    assert_eq!(server.mailer.list_mail(&mail.to).await.len(), 1);
}
