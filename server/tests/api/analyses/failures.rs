use std::sync::Arc;

use async_trait::async_trait;
use platemark_nameplate::{AnalysisInput, AnalysisOutput};
use platemark_server::analyzer::{Analyzer, NameplateAnalyzer};

use crate::support::*;

struct FailingAnalyzer(fn() -> anyhow::Error);

#[async_trait]
impl Analyzer for FailingAnalyzer {
    async fn analyze(&self, _input: AnalysisInput) -> anyhow::Result<AnalysisOutput> {
        Err(self.0())
    }
}

async fn start_server(analyzer: impl Analyzer + 'static) -> TestServer {
    TestServer::start_with(|_, services| services.analyzer = Arc::new(analyzer)).await
}

async fn assert_free_failure(server: &TestServer, analysis: &Value, expected_reason: &str) {
    server.wait_for_jobs().await;
    let analysis = server.owner.get_analysis(analysis).await;
    assert_eq!(analysis["status"], "failed");
    assert_eq!(analysis["failureReason"], expected_reason);
    assert_eq!(server.owner.get_credits().await, 10);
}

#[tokio::test]
async fn photo_without_text_fails_in_the_real_analyzer_without_a_charge() {
    let directory = platemark_dev::get_test_model_directory();
    let server = start_server(NameplateAnalyzer::load(&directory, None).unwrap()).await;

    let (_, analysis) = server.owner.start_analysis().await;

    assert_free_failure(&server, &analysis, "no_text").await;
}

#[tokio::test]
async fn analyzer_error_fails_without_a_charge() {
    let server = start_server(FailingAnalyzer(|| anyhow::anyhow!("inference failed"))).await;

    let (_, analysis) = server.owner.start_analysis().await;

    assert_free_failure(&server, &analysis, "error").await;
}

#[tokio::test]
async fn job_that_panics_three_times_fails_without_a_charge() {
    let server = start_server(FailingAnalyzer(|| panic!("expected panic"))).await;
    let (_, analysis) = server.owner.start_analysis().await;

    for _ in 0..2 {
        server.wait_for_jobs().await;
        server.make_jobs_due().await;
    }

    assert_free_failure(&server, &analysis, "error").await;
    assert_eq!(server.count_rows("jobs").await, 0);
}

#[tokio::test]
async fn timeout_fails_without_a_charge() {
    let server = TestServer::start_with(|settings, services| {
        settings.analysis_timeout_seconds = 0;
        services.analyzer = PausedAnalyzer::new();
    })
    .await;

    let (_, analysis) = server.owner.start_analysis().await;

    assert_free_failure(&server, &analysis, "timeout").await;
}

#[tokio::test]
async fn deleting_the_asset_cancels_its_running_analysis() {
    let (server, analyzer) = PausedAnalyzer::start_server().await;
    let (asset, analysis) = server.owner.start_analysis().await;
    analyzer.wait_for_calls(1).await;

    server.owner.delete_record("assets", &asset).await;

    analyzer.resume(1);
    assert_free_failure(&server, &analysis, "cancelled").await;
}

#[tokio::test]
async fn deleting_the_inventory_cancels_its_analyses() {
    let (server, analyzer) = PausedAnalyzer::start_server().await;
    let (asset, analysis) = server.owner.start_analysis().await;
    let inventory = json!({ "id": asset["inventoryId"], "version": 1 });

    server.owner.delete_record("inventories", &inventory).await;

    analyzer.resume(1);
    assert_free_failure(&server, &analysis, "cancelled").await;
}

#[tokio::test]
async fn balance_lowered_during_the_analysis_ends_it_without_proposals() {
    let (server, analyzer) = PausedAnalyzer::start_server().await;
    let (_, analysis) = server.owner.start_analysis().await;

    server.owner.set_plan(json!({ "credits": 0 })).await;

    analyzer.resume(1);
    let analysis = server.owner.wait_for_analysis(&analysis).await;
    assert_eq!(analysis["status"], "no_credit");
    assert_eq!(analysis["proposals"], json!([]));
}
