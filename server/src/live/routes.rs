use axum::{
    extract::{State, WebSocketUpgrade, ws::rejection::WebSocketUpgradeRejection},
    http::HeaderMap,
    response::Response,
};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::socket::serve_socket;
use crate::{
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    session_token::find_token,
    state::AppState,
};

/// A client sends only its token. With the default buffer, 2,000 sockets take 275 MB.
const MAX_MESSAGE_SIZE: usize = 4_096;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_live_socket))
}

/// Opens a WebSocket for change notices.
///
/// The client sends `LiveCredentials`, and the server then sends `LiveMessage`s. The server closes
/// the socket with 4000 plus an HTTP status, such as 4401 or 4403.
#[utoipa::path(get, path = "/live", security(()), responses((status = SWITCHING_PROTOCOLS)))]
async fn open_live_socket(
    State(state): State<AppState>,
    headers: HeaderMap,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let header_token = find_token(&headers);
    Ok(upgrade
        .map_err(|rejection| ApiError::new(ErrorCode::MalformedRequest, rejection.body_text()))?
        .read_buffer_size(MAX_MESSAGE_SIZE)
        .max_frame_size(MAX_MESSAGE_SIZE)
        .max_message_size(MAX_MESSAGE_SIZE)
        .on_upgrade(move |socket| serve_socket(socket, state, header_token)))
}
