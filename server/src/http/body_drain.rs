//! Reads the rest of a request body before an error is sent. A client that is still uploading would
//! otherwise see a broken pipe instead of the response, and take it for a network failure.

use std::{sync::Arc, time::Duration};

use axum::{
    body::{Body, BodyDataStream, HttpBody},
    extract::Request,
    middleware::Next,
    response::Response,
};
use futures::{
    StreamExt,
    stream::{self, Fuse},
};
use tokio::sync::Mutex;

const MAX_DRAINED_BYTE_COUNT: usize = 128 << 20;
const DRAIN_TIMEOUT: Duration = Duration::from_secs(30);

pub async fn drain_body_after_error(request: Request, next: Next) -> Response {
    if request.body().is_end_stream() {
        return next.run(request).await;
    }
    let (parts, body) = request.into_parts();
    let chunks = Arc::new(Mutex::new(body.into_data_stream().fuse()));
    let shared_chunks = stream::unfold(Arc::clone(&chunks), |chunks| async move {
        let chunk = chunks.lock().await.next().await?;
        Some((chunk, chunks))
    });
    let response = next
        .run(Request::from_parts(
            parts,
            Body::from_stream(shared_chunks.fuse()),
        ))
        .await;
    if !response.status().is_success() {
        let mut chunks = chunks.lock().await;
        if tokio::time::timeout(DRAIN_TIMEOUT, discard_chunks(&mut chunks))
            .await
            .is_err()
        {
            tracing::debug!("the request body did not end within {DRAIN_TIMEOUT:?}");
        }
    }
    response
}

async fn discard_chunks(chunks: &mut Fuse<BodyDataStream>) {
    let mut byte_count = 0;
    while byte_count < MAX_DRAINED_BYTE_COUNT
        && let Some(Ok(chunk)) = chunks.next().await
    {
        byte_count += chunk.len();
    }
}
