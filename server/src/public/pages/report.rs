//! The page with the report form.

use axum::http::StatusCode;
use maud::{Html, html};
use platemark_entity::incident::IncidentPriority;
use sea_orm::ActiveEnum;
use uuid::Uuid;

use super::{
    icons::{Icon, render_icon},
    layout::Page,
    record::{render_private_notice, render_public_record},
};
use crate::{
    error::ApiError,
    public::{
        form::ReportForm,
        form_error::{FormError, describe_accepted_photos, describe_unreadable_photo},
        label_target::LabeledAsset,
    },
    validation::{MAX_INCIDENT_DESCRIPTION_LENGTH, MAX_SHORT_TEXT_LENGTH},
};

const TITLE: &str = "Report a problem";
const PRIORITY_HINTS: [(IncidentPriority, &str); 4] = [
    (IncidentPriority::Low, "Can wait"),
    (IncidentPriority::Medium, "Needs a look"),
    (IncidentPriority::High, "Can’t be used"),
    (IncidentPriority::Critical, "Unsafe"),
];

pub struct ReportPage<'a> {
    token: &'a str,
    /// `None` if the database did not answer.
    asset: Option<&'a LabeledAsset>,
    form: &'a ReportForm,
    error: Option<FormError>,
}

impl<'a> ReportPage<'a> {
    pub fn new(token: &'a str, asset: Option<&'a LabeledAsset>, form: &'a ReportForm) -> Self {
        Self {
            token,
            asset,
            form,
            error: None,
        }
    }

    pub fn render_refusal(mut self, error: ApiError) -> Page {
        let problem = error.into_problem();
        self.error = Some(FormError::from_problem(&problem));
        Page {
            status: problem.code.get_status(),
            ..self.render_form()
        }
    }

    pub fn render_form(&self) -> Page {
        let form_id = self.form.form_id.unwrap_or_else(Uuid::new_v4).to_string();
        let action = format!("/q/{}/incidents", self.token);
        let content = html! {
            @if let Some(error) = &self.error { (render_error_summary(error)) }
            @if let Some(asset) = self.asset {
                @match &asset.public_record {
                    Some(record) => { (render_public_record(record)) }
                    None => { (render_private_notice()) }
                }
            }
            form method="post" action=(action) enctype="multipart/form-data" {
                div {
                    h2 { (TITLE) }
                    p.secondary { "It goes straight to the team. No account needed." }
                }
                input type="hidden" name="formId" value=(form_id);
                (self.render_description_field())
                (self.render_priority_field())
                (self.render_photo_field())
                (self.render_contact_field())
                p #network-error .alert.danger role="alert" hidden {
                    "The report didn’t go through. Check your connection and send it again."
                }
                button.button.primary type="submit" { "Send report" }
            }
        };
        Page {
            status: StatusCode::OK,
            title: self.error.as_ref().map_or(TITLE, |error| error.title),
            content,
        }
    }

    fn render_description_field(&self) -> Html {
        html! {
            div.field {
                label for="description" { "What is wrong?" }
                textarea #description name="description" rows="3" dir="auto" required
                    maxlength=(MAX_INCIDENT_DESCRIPTION_LENGTH)
                    aria-describedby="description-error" { (self.form.description) }
                (self.render_field_error("description"))
            }
        }
    }

    fn render_priority_field(&self) -> Html {
        html! {
            fieldset.field aria-describedby="priority-error" {
                legend { "How urgent is it?" }
                div.choices {
                    @for (priority, hint) in PRIORITY_HINTS {
                        label.choice {
                            input type="radio" name="priority" value=(priority.to_value()) required
                                checked[self.form.priority == Some(priority)];
                            span { (priority.label()) " " span.hint { (hint) } }
                        }
                    }
                }
                p.alert.warning.emergency {
                    "If anyone is in danger, call the emergency services first."
                }
                (self.render_field_error("priority"))
            }
        }
    }

    fn render_photo_field(&self) -> Html {
        html! {
            div.field {
                label for="photo" { "Photo " span.hint { "Optional" } }
                div.photo-box {
                    img #photo-preview alt="What you attached" hidden;
                    button #remove-photo .button type="button" hidden { "Remove" }
                    button #open-camera .button type="button" hidden {
                        (render_icon(Icon::Camera)) "Open camera"
                    }
                    div.photo-picker {
                        span.button aria-hidden="true" { "Choose a photo" }
                        input #photo type="file" name="photo" accept="image/jpeg,image/png"
                            aria-describedby="photo-error"
                            data-unreadable-message=(describe_unreadable_photo());
                    }
                }
                noscript { p.hint { (describe_accepted_photos()) } }
                (self.render_field_error("photo"))
            }
        }
    }

    fn render_contact_field(&self) -> Html {
        html! {
            div.field {
                label for="reporterContact" { "Your phone or e-mail " span.hint { "Optional" } }
                input #reporterContact type="text" name="reporterContact" autocapitalize="none"
                    maxlength=(MAX_SHORT_TEXT_LENGTH) value=[&self.form.reporter_contact]
                    aria-describedby="reporterContact-hint reporterContact-error";
                p #reporterContact-hint .hint { "Only the team sees it, in case they have a question." }
                (self.render_field_error("reporterContact"))
            }
        }
    }

    fn render_field_error(&self, field: &str) -> Html {
        let error = self.error.as_ref();
        let error = error.filter(|error| error.field == Some(field));
        html! {
            p.field-error id={ (field) "-error" } aria-live="polite" {
                @if let Some(error) = error { (error.message) }
            }
        }
    }
}

fn render_error_summary(error: &FormError) -> Html {
    let message = match error.field {
        Some(_) => "Your report was not sent. Your text is still here.",
        None => &error.message,
    };
    html! {
        div.alert.danger role="alert" tabindex="-1" data-focus {
            (render_icon(Icon::Alert))
            p { strong { (error.title) ". " } (message) }
        }
    }
}
