use crate::support::*;

async fn review_analysis(server: &TestServer, asset: &Value, analysis: &Value) -> TestResponse {
    let changes = json!({ "reviewedAnalysisId": analysis["id"] });
    server.owner.edit_record("assets", asset, changes).await
}

#[tokio::test]
async fn reviewed_analysis_is_synced_without_its_results() {
    let server = TestServer::start().await;
    let (asset, analysis) = server.owner.start_analysis().await;
    let finished = server.owner.wait_for_analysis(&analysis).await;
    assert_eq!(
        server.owner.pull_changes().await["analyses"],
        json!([finished])
    );

    review_analysis(&server, &asset, &analysis).await;

    let synced = &server.owner.pull_changes().await["analyses"][0];
    assert!(synced["reviewedAt"].is_string());
    assert_eq!(
        (&synced["proposals"], &synced["textLines"]),
        (&json!([]), &json!([]))
    );
}

#[tokio::test]
async fn conflicting_review_leaves_the_analysis_unreviewed() {
    let server = TestServer::start().await;
    let (asset, analysis) = server.owner.start_analysis().await;
    server.owner.put_record("assets", &asset).await;

    let response = review_analysis(&server, &asset, &analysis).await;

    assert_eq!(response.status, StatusCode::CONFLICT);
    assert_eq!(
        server.owner.get_analysis(&analysis).await["reviewedAt"],
        Value::Null
    );
}

#[tokio::test]
async fn review_supersedes_earlier_analyses_but_not_later_ones() {
    let server = TestServer::start().await;
    let asset = server.owner.create_analyzable_asset().await;
    let mut analyses = Vec::new();
    for _ in 0..3 {
        analyses.push(server.owner.post_analysis(&asset).await.expect_json());
        server.wait_for_jobs().await;
    }

    review_analysis(&server, &asset, &analyses[1]).await;

    assert!(server.owner.get_analysis(&analyses[0]).await["reviewedAt"].is_string());
    assert!(server.owner.get_analysis(&analyses[2]).await["reviewedAt"].is_null());
}

#[tokio::test]
async fn review_dismisses_a_failed_analysis() {
    let server = TestServer::start_with(|settings, services| {
        settings.analysis_timeout_seconds = 0;
        services.analyzer = PausedAnalyzer::new();
    })
    .await;
    let (asset, analysis) = server.owner.start_analysis().await;
    server.wait_for_jobs().await;

    review_analysis(&server, &asset, &analysis).await;

    let analysis = server.owner.get_analysis(&analysis).await;
    assert_eq!(analysis["failureReason"], "timeout");
    assert!(analysis["reviewedAt"].is_string());
}

#[tokio::test]
async fn review_cancels_an_unfinished_analysis() {
    let (server, _analyzer) = PausedAnalyzer::start_server().await;
    let (asset, analysis) = server.owner.start_analysis().await;

    review_analysis(&server, &asset, &analysis).await;

    assert_eq!(
        server.owner.get_analysis(&analysis).await["failureReason"],
        "cancelled"
    );
}

#[tokio::test]
async fn review_of_an_analysis_that_was_never_accepted_saves_the_asset() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    let response = review_analysis(&server, &asset, &json!({ "id": Uuid::new_v4() })).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn review_of_another_asset_analysis_returns_422() {
    let server = TestServer::start().await;
    let (_, analysis) = server.owner.start_analysis().await;
    let other_asset = server.owner.create_asset().await;

    let response = review_analysis(&server, &other_asset, &analysis).await;

    response.assert_invalid_field("reviewedAnalysisId");
}

#[tokio::test]
async fn removing_a_photo_closes_the_unreviewed_analysis() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let (asset, analysis) = owner.start_analysis().await;
    owner.wait_for_analysis(&analysis).await;

    owner
        .edit_record("assets", &asset, json!({ "photos": [] }))
        .await;

    assert!(owner.get_analysis(&analysis).await["reviewedAt"].is_string());
}

#[tokio::test]
async fn adding_a_photo_keeps_the_analysis_unreviewed() {
    let server = TestServer::start().await;
    let owner = &server.owner;
    let (asset, analysis) = owner.start_analysis().await;
    let photo = owner.upload_photo(get_id(&asset), "detail").await;
    let changes = json!({ "photos": [asset["photos"][0], photo] });

    owner
        .edit_record("assets", &asset, changes)
        .await
        .expect_json();

    assert!(owner.get_analysis(&analysis).await["reviewedAt"].is_null());
}
