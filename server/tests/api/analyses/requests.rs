use futures::future::join_all;

use crate::support::*;

#[tokio::test]
async fn request_returns_202_with_a_queued_analysis() {
    let server = TestServer::start().await;
    let asset = server.owner.create_analyzable_asset().await;

    let response = server.owner.post_analysis(&asset).await;

    assert_eq!(response.status, StatusCode::ACCEPTED);
    assert_eq!(response.json()["status"], "queued");
}

#[tokio::test]
async fn finished_analysis_has_proposals_and_leaves_the_asset_unchanged() {
    let server = TestServer::start().await;
    let (asset, analysis) = server.owner.start_analysis().await;

    let analysis = server.owner.wait_for_analysis(&analysis).await;

    assert_eq!(analysis["status"], "done");
    assert_eq!(analysis["proposals"][4]["key"], "serialNumber");
    assert_eq!(analysis["proposals"][4]["confidence"], 0.4);
    assert_eq!(server.owner.pull_changes().await["assets"], json!([asset]));
}

#[tokio::test]
async fn credit_is_charged_only_when_the_analysis_is_done() {
    let (server, analyzer) = PausedAnalyzer::start_server().await;
    let (_, analysis) = server.owner.start_analysis().await;
    analyzer.wait_for_calls(1).await;
    let credits_while_running = server.owner.get_credits().await;

    analyzer.resume(1);

    assert_eq!(
        server.owner.wait_for_analysis(&analysis).await["creditsUsed"],
        1
    );
    assert_eq!(
        (credits_while_running, server.owner.get_credits().await),
        (10, 9)
    );
}

#[tokio::test]
async fn request_without_a_credit_returns_402() {
    let server = TestServer::start().await;
    let asset = server.owner.create_analyzable_asset().await;
    server.owner.set_plan(json!({ "credits": 0 })).await;

    let response = server.owner.post_analysis(&asset).await;

    response.assert_problem(StatusCode::PAYMENT_REQUIRED, "no_credit");
}

#[tokio::test]
async fn one_credit_admits_one_of_20_concurrent_requests() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let assets = join_all((0..20).map(|_| {
        server
            .owner
            .create_asset_with_photo(&inventory, "nameplate")
    }))
    .await;
    server.owner.set_plan(json!({ "credits": 1 })).await;

    let responses = join_all(assets.iter().map(|asset| server.owner.post_analysis(asset))).await;

    server.wait_for_jobs().await;
    assert_eq!(count_status(&responses, StatusCode::PAYMENT_REQUIRED), 19);
    assert_eq!(
        list_property(&server.owner.pull_changes().await["analyses"], "status"),
        ["done"]
    );
    assert_eq!(server.owner.get_credits().await, 0);
}

#[tokio::test]
async fn further_request_returns_the_unfinished_analysis() {
    let (server, _analyzer) = PausedAnalyzer::start_server().await;
    let (asset, analysis) = server.owner.start_analysis().await;

    let response = server.owner.post_analysis(&asset).await;

    assert_eq!(response.expect_json()["id"], analysis["id"]);
}

#[tokio::test]
async fn request_that_repeats_a_finished_id_costs_no_second_credit() {
    let server = TestServer::start().await;
    let (asset, analysis) = server.owner.start_analysis().await;
    server.wait_for_jobs().await;
    let path = format!("/assets/{}/analyses", get_id(&asset));

    let response = server
        .owner
        .post(&path, &json!({ "id": analysis["id"] }))
        .await;

    server.wait_for_jobs().await;
    assert_eq!(response.expect_json()["status"], "done");
    assert_eq!(server.owner.get_credits().await, 9);
}

#[tokio::test]
async fn asset_with_only_a_detail_photo_returns_422() {
    let server = TestServer::start().await;
    let inventory = server.owner.create_inventory().await;
    let asset = server
        .owner
        .create_asset_with_photo(&inventory, "detail")
        .await;

    let response = server.owner.post_analysis(&asset).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "photo_required");
}

#[tokio::test]
async fn deleted_asset_returns_422() {
    let server = TestServer::start().await;
    let asset = server.owner.create_analyzable_asset().await;
    server.owner.delete_record("assets", &asset).await;

    let response = server.owner.post_analysis(&asset).await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "record_deleted");
}

#[tokio::test]
async fn request_after_2000_in_an_hour_returns_429() {
    let server = TestServer::start().await;
    let (asset, _) = server.owner.start_analysis().await;
    server.wait_for_jobs().await;
    server
        .execute_sql("UPDATE rate_limits SET request_timestamps = array_fill(now(), '{2000}')")
        .await;

    let response = server.owner.post_analysis(&asset).await;

    response.assert_problem(StatusCode::TOO_MANY_REQUESTS, "rate_limited");
}

#[tokio::test]
async fn analyses_of_one_asset_are_listed_newest_first() {
    let server = TestServer::start().await;
    let (asset, first) = server.owner.start_analysis().await;
    server.owner.wait_for_analysis(&first).await;
    let second = server.owner.post_analysis(&asset).await.json();
    server.owner.start_analysis().await;

    let path = format!("/assets/{}/analyses", get_id(&asset));
    let analyses = server.owner.get(&path).await.expect_json();

    let expected_ids = [second["id"].clone(), first["id"].clone()];
    assert_eq!(list_property(&analyses, "id"), expected_ids);
}
