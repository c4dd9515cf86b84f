use std::time::Duration;

use futures::{SinkExt, StreamExt};
use tokio::net::TcpStream;
use tokio_tungstenite::{
    MaybeTlsStream, WebSocketStream, connect_async,
    tungstenite::{ClientRequestBuilder, Message},
};

use crate::support::*;

/// Shorter than the heartbeat interval, so that a heartbeat cannot stand in for a notification.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(20);
const HEARTBEAT: &str = r#"{"type":"heartbeat"}"#;

struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl LiveSocket {
    async fn open(client: &TestClient, cookie: &str, credentials: Value) -> Self {
        let url = format!("{}/live", client.base_url.replace("http", "ws"));
        let request = ClientRequestBuilder::new(url.parse().unwrap()).with_header("cookie", cookie);
        let (mut stream, _) = connect_async(request).await.unwrap();
        stream
            .send(Message::text(credentials.to_string()))
            .await
            .unwrap();
        Self(stream)
    }

    /// Authenticates and consumes the first notice.
    async fn subscribe(client: &TestClient) -> Self {
        let mut socket = Self::open(client, "", json!({ "token": client.token() })).await;
        socket.assert_change_notice().await;
        socket
    }

    async fn receive_message(&mut self) -> Message {
        self.receive_message_within(RECEIVE_TIMEOUT).await
    }

    async fn receive_message_within(&mut self, timeout: Duration) -> Message {
        tokio::time::timeout(timeout, self.0.next())
            .await
            .unwrap()
            .unwrap()
            .unwrap()
    }

    async fn assert_change_notice(&mut self) {
        let mut message = self.receive_message().await;
        while message == Message::text(HEARTBEAT) {
            message = self.receive_message().await;
        }
        assert_eq!(message, Message::text(r#"{"type":"change"}"#));
    }

    async fn receive_close_code(&mut self) -> u16 {
        loop {
            if let Message::Close(frame) = self.receive_message().await {
                return frame.unwrap().code.into();
            }
        }
    }
}

/// Returns 200 if the server sends a notice, or else the HTTP status in its close code.
pub async fn get_subscription_status(client: &TestClient) -> StatusCode {
    let credentials = json!({ "token": client.session["token"] });
    let mut socket = LiveSocket::open(client, "", credentials).await;
    match socket.receive_message().await {
        Message::Close(frame) => {
            StatusCode::from_u16(u16::from(frame.unwrap().code) - 4_000).unwrap()
        }
        _ => StatusCode::OK,
    }
}

#[tokio::test]
async fn role_change_sends_a_change_notice_to_the_member() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;
    let member = editor.get_member().await;
    let mut socket = LiveSocket::subscribe(&editor).await;

    server
        .owner
        .edit_record("members", &member, json!({ "role": "viewer" }))
        .await;

    socket.assert_change_notice().await;
}

#[tokio::test]
async fn write_sends_a_change_notice() {
    let server = TestServer::start().await;
    let mut socket = LiveSocket::subscribe(&server.owner).await;

    server.owner.create_inventory().await;

    socket.assert_change_notice().await;
}

#[tokio::test]
async fn write_on_another_instance_sends_a_change_notice() {
    let server = TestServer::start().await;
    let second_instance = server.start_second_instance(|_, _| {}).await;
    let mut socket = LiveSocket::subscribe(&server.owner).await;

    second_instance.owner.create_inventory().await;

    socket.assert_change_notice().await;
}

/// Notifications arrive in order, so the notice would precede the close frame.
#[tokio::test]
async fn write_in_another_workspace_sends_no_notice() {
    let server = TestServer::start().await;
    let other_owner = server.sign_up("other@example.com").await;
    let mut socket = LiveSocket::subscribe(&server.owner).await;

    other_owner.create_inventory().await;

    server.owner.post("/auth/sign-out", &json!({})).await;
    assert!(socket.receive_message().await.is_close());
}

#[tokio::test]
async fn write_while_the_listener_is_disconnected_sends_a_change_notice() {
    let server = TestServer::start().await;
    let mut socket = LiveSocket::subscribe(&server.owner).await;
    let sql = "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
               WHERE datname = current_database() AND query LIKE 'LISTEN%'";
    server.execute_sql(sql).await;

    server.owner.create_inventory().await;

    socket.assert_change_notice().await;
}

#[tokio::test]
async fn idle_socket_receives_a_heartbeat_as_text() {
    let server = TestServer::start().await;
    let mut socket = LiveSocket::subscribe(&server.owner).await;

    let message = socket.receive_message_within(RECEIVE_TIMEOUT * 3).await;

    assert_eq!(message, Message::text(HEARTBEAT));
}

#[tokio::test]
async fn cookie_authenticates_a_socket() {
    let server = TestServer::start().await;
    let cookie = format!("platemark_session={}", server.owner.token());

    let mut socket = LiveSocket::open(&server.anonymous, &cookie, json!({})).await;

    socket.assert_change_notice().await;
}

#[tokio::test]
async fn invalid_token_closes_the_socket_with_4401() {
    let server = TestServer::start().await;

    let mut socket = LiveSocket::open(&server.anonymous, "", json!({ "token": "invalid" })).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn revocation_closes_the_socket_with_4403() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;
    let mut socket = LiveSocket::subscribe(&editor).await;

    server.revoke_member(&editor).await;

    assert_eq!(socket.receive_close_code().await, 4403);
}

#[tokio::test]
async fn downgrade_closes_the_socket_of_a_member_with_4402() {
    let server = TestServer::start().await;
    let editor = server.add_member(Role::Editor, None).await;
    let mut socket = LiveSocket::subscribe(&editor).await;

    server.owner.set_plan(json!({ "plan": "free" })).await;

    assert_eq!(socket.receive_close_code().await, 4402);
}

#[tokio::test]
async fn shutdown_closes_the_socket_with_1001() {
    let server = TestServer::start().await;
    let mut socket = LiveSocket::subscribe(&server.owner).await;

    server.state.shutdown.cancel();

    assert_eq!(socket.receive_close_code().await, 1001);
}
