//! The pages that have no form.

use axum::http::StatusCode;
use maud::{Html, html};
use platemark_entity::incident::format_reference;
use uuid::Uuid;

use super::{
    icons::{Icon, render_icon},
    layout::Page,
};
use crate::error::ApiError;

pub fn render_sent_page(token: &str, incident_id: Uuid) -> Page {
    let body = html! {
        p.secondary { "Thank you. The team that looks after this equipment can see it now." }
        div.card.reference {
            span.hint { "Your reference" }
            strong { (format_reference(incident_id)) }
            span.hint { "Mention it if you talk to the team about this report." }
        }
        a.button href={ "/q/" (token) } { "Report another problem" }
    };
    render_message_page(StatusCode::CREATED, Icon::Check, "Report sent", body)
}

pub fn render_deleted_page() -> Page {
    let title = "This asset is no longer available";
    let body = html! {
        p.secondary {
            "Its record was removed, so this label takes no reports. "
            "If something is wrong, tell the people who look after the site."
        }
    };
    render_message_page(StatusCode::GONE, Icon::Removed, title, body)
}

pub fn render_unregistered_page() -> Page {
    let title = "This label is not registered yet";
    let body = html! {
        p.secondary {
            "No equipment is linked to it. "
            "If something is wrong, tell the people who look after the site."
        }
        div.card {
            strong { "Is it your label?" }
            p.secondary {
                "Scan it in the Platemark app to link it to an asset. "
                "If you did that offline, this page works once your phone has synced."
            }
        }
    };
    render_message_page(StatusCode::NOT_FOUND, Icon::QrCode, title, body)
}

pub fn render_error_page(error: ApiError) -> Page {
    let status = error.into_problem().code.get_status();
    let body = html! {
        p.secondary { "The problem is on our side, not with the label." }
        a.button href="" { "Try again" }
    };
    render_message_page(status, Icon::Alert, "This page didn’t load", body)
}

fn render_message_page(status: StatusCode, icon: Icon, title: &'static str, body: Html) -> Page {
    let content = html! {
        section.message {
            span.icon-circle.success[status.is_success()] { (render_icon(icon)) }
            h1 tabindex="-1" data-focus { (title) }
            (body)
        }
    };
    Page {
        status,
        title,
        content,
    }
}
