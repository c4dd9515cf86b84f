//! Serves the dashboard's build.

use std::path::Path;

use axum::{
    Router,
    http::{HeaderValue, header},
    response::Redirect,
    routing::get,
};
use tower_http::{
    services::{ServeDir, ServeFile},
    set_header::SetResponseHeaderLayer,
};

const CONTENT_SECURITY_POLICY: &str = "default-src 'self'; img-src 'self' blob: data:; \
    font-src 'self' data:; style-src 'self' 'unsafe-inline'; frame-src 'self' blob:; \
    object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'self'";

pub fn build_dashboard_router(directory: &Path) -> Router {
    // The dashboard routes in the browser, so an unknown path gets its index page.
    let files = ServeDir::new(directory)
        .append_index_html_on_directories(false)
        .fallback(ServeFile::new(directory.join("index.html")));
    Router::new()
        .route("/", get(Redirect::temporary("/dashboard/")))
        .nest_service("/dashboard", files)
        .layer(SetResponseHeaderLayer::overriding(
            header::CONTENT_SECURITY_POLICY,
            HeaderValue::from_static(CONTENT_SECURITY_POLICY),
        ))
        .layer(SetResponseHeaderLayer::overriding(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-cache"),
        ))
}
