use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The first and only message that a client sends.
#[derive(Deserialize, ToSchema)]
pub struct LiveCredentials {
    /// Defaults to the token in the session cookie.
    pub token: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveMessage {
    /// Tells the client to pull. Sent once after authentication, and then after each change.
    Change,
    /// Sent every 25 seconds, because browsers and React Native do not expose ping frames.
    Heartbeat,
}
