use std::time::Duration;

use axum::extract::ws::{CloseFrame, Message, WebSocket, close_code};
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};

use super::dto::{LiveCredentials, LiveMessage};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    session_token::SessionClaims,
    state::AppState,
};

const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const SOCKET_TIMEOUT: Duration = Duration::from_secs(15);
const APPLICATION_CLOSE_CODE_BASE: u16 = 4_000;

pub async fn serve_socket(mut socket: WebSocket, state: AppState, header_token: Option<String>) {
    let code = match relay_changes(&mut socket, &state, header_token).await {
        Ok(()) => close_code::AWAY,
        Err(error) => APPLICATION_CLOSE_CODE_BASE + error.into_problem().status,
    };
    let frame = CloseFrame {
        code,
        reason: Default::default(),
    };
    send_message(&mut socket, Message::Close(Some(frame))).await;
}

/// Returns when the client leaves or the server stops, and fails when the client loses access.
async fn relay_changes(
    socket: &mut WebSocket,
    state: &AppState,
    header_token: Option<String>,
) -> ApiResult<()> {
    let claims = receive_claims(socket, state, header_token).await?;
    // Subscribed before the access check, so that no revocation falls between the two.
    let events = state
        .notifications
        .get_workspace_events(claims.workspace_id);
    let mut records_changed = events.records_changed.subscribe();
    let mut access_changed = events.access_changed.subscribe();
    let mut access = Access::load(&state.database, &claims).await?;
    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    heartbeat.set_missed_tick_behavior(MissedTickBehavior::Delay);
    records_changed.mark_changed();
    loop {
        let message = tokio::select! {
            biased;
            () = state.shutdown.cancelled() => return Ok(()),
            _ = access_changed.changed() => reload_access(state, &claims, &mut access).await?,
            _ = heartbeat.tick() => reload_access(state, &claims, &mut access).await?,
            _ = records_changed.changed() => LiveMessage::Change,
            received = socket.recv() => match received {
                Some(Ok(_)) => continue,
                _ => return Ok(()),
            },
        };
        let text = serde_json::to_string(&message).map_err(anyhow::Error::from)?;
        if !send_message(socket, Message::text(text)).await {
            return Ok(());
        }
    }
}

/// The first message is `LiveCredentials`, or the bare token.
async fn receive_claims(
    socket: &mut WebSocket,
    state: &AppState,
    header_token: Option<String>,
) -> ApiResult<SessionClaims> {
    // Not a 401, which would sign out a client whose only fault is a slow network.
    let Ok(Some(Ok(Message::Text(text)))) = timeout(SOCKET_TIMEOUT, socket.recv()).await else {
        return Err(ApiError::new(
            ErrorCode::MalformedRequest,
            format!("no text message arrived within {SOCKET_TIMEOUT:?}"),
        ));
    };
    let token = match serde_json::from_str::<LiveCredentials>(&text) {
        Ok(credentials) => credentials.token.or(header_token),
        Err(_) => Some(text.to_string()),
    };
    state.token_keys.verify_token(token.as_deref())
}

/// Also finds a change whose notification was lost because its instance stopped after the commit.
async fn reload_access(
    state: &AppState,
    claims: &SessionClaims,
    access: &mut Access,
) -> ApiResult<LiveMessage> {
    let previous_timestamp = access.workspace.last_change_timestamp;
    *access = Access::load(&state.database, claims).await?;
    if access.workspace.last_change_timestamp == previous_timestamp {
        Ok(LiveMessage::Heartbeat)
    } else {
        Ok(LiveMessage::Change)
    }
}

/// Returns whether the client is still connected.
async fn send_message(socket: &mut WebSocket, message: Message) -> bool {
    matches!(
        timeout(SOCKET_TIMEOUT, socket.send(message)).await,
        Ok(Ok(()))
    )
}
