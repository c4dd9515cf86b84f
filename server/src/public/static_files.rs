//! The public page's stylesheet, script, icon and fonts.

use std::{collections::BTreeMap, path::Path, sync::LazyLock};

use axum::{
    Router,
    http::{HeaderValue, header},
    response::{IntoResponse, Response},
    routing::get,
};
use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use serde::Deserialize;
use sha2::{Digest, Sha256};
use tower_http::{services::ServeFile, set_header::SetResponseHeaderLayer};

use crate::error::ApiResult;

const DESIGN_TOKENS: &str = include_str!("../../../packages/core/src/tokens.json");
const MARK: &str = include_str!("../../../assets/mark.svg");
const STYLES: &str = concat!(
    include_str!("static/page.css"),
    include_str!("static/form.css")
);
const SCRIPT: &str = include_str!("static/form.js");

static CONTENT_HASH: LazyLock<String> = LazyLock::new(|| {
    let digest = Sha256::digest([DESIGN_TOKENS, MARK, STYLES, SCRIPT].concat());
    URL_SAFE_NO_PAD.encode(&digest[..6])
});

#[derive(Deserialize)]
struct DesignTokens {
    colors: Themes,
}

#[derive(Deserialize)]
struct Themes {
    light: BTreeMap<String, String>,
    dark: BTreeMap<String, String>,
}

/// The URL changes with the content, so a browser may cache it for good.
pub fn get_static_url(file_name: &str) -> String {
    format!("/q/static/{file_name}?v={}", *CONTENT_HASH)
}

pub fn build_static_router(font_directory: &Path) -> Router {
    let serve_font = |style: &str| {
        ServeFile::new(font_directory.join(format!("{style}/AtkinsonHyperlegibleNext_{style}.ttf")))
    };
    let serve_text = |content_type: &'static str, text: &'static str| {
        get(([(header::CONTENT_TYPE, content_type)], text))
    };
    let cache_layer =
        SetResponseHeaderLayer::overriding(header::CACHE_CONTROL, |response: &Response| {
            let value = HeaderValue::from_static("public, max-age=31536000, immutable");
            response.status().is_success().then_some(value)
        });
    Router::new()
        .route("/q/static/page.css", get(get_stylesheet))
        .route("/q/static/form.js", serve_text("text/javascript", SCRIPT))
        .route("/q/static/mark.svg", serve_text("image/svg+xml", MARK))
        .route_service("/q/static/regular.ttf", serve_font("400Regular"))
        .route_service("/q/static/bold.ttf", serve_font("700Bold"))
        .layer(cache_layer)
}

/// Declares the app's colour tokens as custom properties, ahead of the rules that use them.
async fn get_stylesheet() -> ApiResult<impl IntoResponse> {
    let tokens: DesignTokens = serde_json::from_str(DESIGN_TOKENS).map_err(anyhow::Error::from)?;
    let light = format_custom_properties(&tokens.colors.light);
    let dark = format_custom_properties(&tokens.colors.dark);
    let stylesheet = format!(
        ":root, .light-theme {{ {light} }}\n\
         @media (prefers-color-scheme: dark) {{ :root {{ {dark} }} }}\n\
         {STYLES}"
    );
    Ok(([(header::CONTENT_TYPE, "text/css")], stylesheet))
}

fn format_custom_properties(colors: &BTreeMap<String, String>) -> String {
    colors
        .iter()
        .flat_map(|(name, color)| ["--", name, ":", color, ";"])
        .collect()
}
