use futures::future::join_all;

use crate::support::*;

#[tokio::test]
async fn long_wait_for_the_workspace_lock_returns_503_on_every_instance() {
    let server = TestServer::start().await;
    let second_instance = server.start_second_instance(|_, _| {}).await;
    let inventory = build_inventory();
    let _lock = server
        .state
        .begin_write(server.owner.workspace_id())
        .await
        .unwrap();

    let clients = [&server.owner, &second_instance.owner];
    let responses =
        join_all(clients.map(|client| client.put_record("inventories", &inventory))).await;

    for response in responses {
        response.assert_problem(StatusCode::SERVICE_UNAVAILABLE, "service_unavailable");
    }
}

#[tokio::test]
async fn blocked_writers_leave_connections_for_other_workspaces() {
    let server = TestServer::start().await;
    let other_owner = server.sign_up("other@example.com").await;
    let workspace_id = server.owner.workspace_id();
    let _lock = server.state.begin_write(workspace_id).await.unwrap();
    let writers = (0..20).map(|_| Box::pin(server.state.begin_write(workspace_id)));

    let response = tokio::select! {
        biased;
        _ = futures::future::select_all(writers) => panic!("the read waited for a writer's timeout"),
        response = other_owner.get("/sync") => response,
    };

    assert_eq!(response.status, StatusCode::OK);
}
