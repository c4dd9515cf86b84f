use axum::{
    Router,
    extract::{MatchedPath, Request},
    http::{HeaderValue, Method, Uri, header},
    middleware,
};
use tower_http::{
    CompressionLevel,
    compression::{
        CompressionLayer, DefaultPredicate, Predicate,
        predicate::{NotForContentType, SizeAbove},
    },
    set_header::SetResponseHeaderLayer,
    trace::TraceLayer,
};

use super::body_drain::drain_body_after_error;
use crate::{error::ApiError, idempotency::attach_idempotency_key, problem::ErrorCode};

/// Adds the fallbacks and the middleware. A request passes the layers from last to first.
pub fn apply_layers(router: Router) -> Router {
    router
        .fallback(reject_unknown_path)
        .method_not_allowed_fallback(reject_unknown_method)
        .layer(middleware::from_fn(attach_idempotency_key))
        .layer(middleware::from_fn(drain_body_after_error))
        .layer(SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(SetResponseHeaderLayer::overriding(
            header::X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ))
        .layer(build_compression_layer())
        .layer(TraceLayer::new_for_http().make_span_with(create_request_span))
}

fn build_compression_layer() -> CompressionLayer<impl Predicate> {
    // Exports are compressed already, and a download needs its Content-Length to show progress.
    let predicate = DefaultPredicate::new()
        .and(SizeAbove::new(2_048))
        .and(NotForContentType::const_new("application/pdf"))
        .and(NotForContentType::const_new("application/vnd."))
        .and(NotForContentType::const_new("application/zip"));
    CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(predicate)
}

/// Records the route instead of the URI, which can hold a QR token or a search text.
fn create_request_span(request: &Request) -> tracing::Span {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

async fn reject_unknown_path(uri: Uri) -> ApiError {
    ApiError::new(
        ErrorCode::NotFound,
        format!("no route matches {}", uri.path()),
    )
}

async fn reject_unknown_method(method: Method, uri: Uri) -> ApiError {
    ApiError::new(
        ErrorCode::MethodNotAllowed,
        format!("{} does not accept {method}", uri.path()),
    )
}
