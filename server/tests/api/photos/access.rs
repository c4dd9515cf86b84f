use super::*;

#[tokio::test]
async fn viewer_of_the_inventory_can_read_a_photo() {
    let server = TestServer::start().await;
    let asset = server.owner.create_analyzable_asset().await;
    let viewer = server.add_member(Role::Viewer, None).await;

    let response = get_photo(&viewer, &asset["photos"][0], "thumbnail").await;

    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn photo_in_an_inaccessible_inventory_returns_404() {
    let server = TestServer::start().await;
    let asset = server.owner.create_analyzable_asset().await;
    let viewer = server.add_member(Role::Viewer, Some(Vec::new())).await;

    let response = get_photo(&viewer, &asset["photos"][0], "thumbnail").await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn photo_without_an_asset_is_hidden_from_other_members() {
    let server = TestServer::start().await;
    let photo = server.owner.upload_photo(Uuid::new_v4(), "detail").await;
    let editor = server.add_member(Role::Editor, None).await;

    let response = get_photo(&editor, &photo, "full").await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn upload_for_an_inaccessible_asset_returns_404() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let editor = server.add_member(Role::Editor, Some(Vec::new())).await;

    let response = editor
        .post_photo(get_id(&asset), "detail", build_jpeg(8, 8))
        .await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}
