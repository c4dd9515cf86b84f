//! The document around every public page, and its response headers.

use axum::{
    http::{HeaderName, StatusCode, header},
    response::{IntoResponse, Response},
};
use maud::{DOCTYPE, Html, html};

use crate::public::static_files::get_static_url;

const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; style-src 'self'; script-src 'self'; \
    font-src 'self'; img-src 'self' blob:; connect-src 'self'; form-action 'self'; \
    base-uri 'none'; frame-ancestors 'none'";

pub struct Page {
    pub status: StatusCode,
    pub title: &'static str,
    pub content: Html,
}

impl IntoResponse for Page {
    fn into_response(self) -> Response {
        let headers = [
            (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
            (header::REFERRER_POLICY, "no-referrer"),
            (HeaderName::from_static("x-robots-tag"), "noindex"),
        ];
        let document = html! {
            (DOCTYPE)
            html lang="en" {
                head {
                    meta charset="utf-8";
                    meta name="viewport" content="width=device-width, initial-scale=1";
                    meta name="robots" content="noindex";
                    meta name="color-scheme" content="light dark";
                    title { (self.title) " · Platemark" }
                    link rel="icon" href=(get_static_url("mark.svg"));
                    link rel="stylesheet" href=(get_static_url("page.css"));
                    script type="module" src=(get_static_url("form.js")) {}
                }
                body {
                    header {
                        img.light-theme src=(get_static_url("mark.svg")) alt="";
                        "Platemark"
                    }
                    main { (self.content) }
                }
            }
        };
        (self.status, headers, document).into_response()
    }
}
