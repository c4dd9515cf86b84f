//! The card above the form.

use maud::{Html, html};
use platemark_entity::asset::Condition;

use super::icons::{Icon, render_icon};
use crate::public::label_target::PublicRecord;

pub fn render_public_record(record: &PublicRecord) -> Html {
    let name = match record.name.trim() {
        "" => &record.type_name,
        name => name,
    };
    let (condition_label, tone) = match record.condition {
        Condition::New => ("New", "success"),
        Condition::Good => ("Good", "success"),
        Condition::Fair => ("Fair", "warning"),
        Condition::Poor => ("Poor", "danger"),
        Condition::OutOfService => ("Out of service", "danger"),
    };
    html! {
        section.card {
            h1 { bdi { (name) } }
            dl {
                div { dt { "Type" } dd { bdi { (record.type_name) } } }
                @if let Some(location_name) = &record.location_name {
                    div { dt { "Location" } dd { bdi { (location_name) } } }
                }
                div { dt { "Condition" } dd class={ "badge " (tone) } { (condition_label) } }
            }
        }
    }
}

pub fn render_private_notice() -> Html {
    html! {
        section.card.private {
            span.icon-circle { (render_icon(Icon::Lock)) }
            div {
                h1 { "This record is private" }
                p.secondary { "You can still report a problem." }
            }
        }
    }
}
