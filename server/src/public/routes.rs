use axum::{
    extract::{Request, State},
    http::Uri,
    response::Redirect,
    routing::get,
};
use platemark_entity::incident::IncidentPriority;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    form::ReportForm,
    label_target::{LabelTarget, resolve_token},
    pages::{
        Page, ReportPage, render_deleted_page, render_error_page, render_sent_page,
        render_unregistered_page,
    },
    report::submit_report,
};
use crate::{http::extract::Path, state::AppState};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_public_page))
        .routes(routes!(post_public_incident))
        .route("/q/{token}/incidents", get(redirect_to_public_page))
}

/// A browser that restores a tab requests the form's target without its body.
async fn redirect_to_public_page(uri: Uri) -> Redirect {
    Redirect::to(uri.path().trim_end_matches("/incidents"))
}

/// The page that a QR label opens: the public record, if the asset has one, and the report form.
#[utoipa::path(
    get,
    path = "/q/{token}",
    security(()),
    responses(
        (status = OK, content_type = "text/html", body = String),
        (status = "default", description = "404 for a blank or unknown label, 410 for a deleted asset", content_type = "text/html", body = String)
    )
)]
async fn get_public_page(State(state): State<AppState>, Path(token): Path<String>) -> Page {
    let asset = match resolve_token(&state.database, &token).await {
        Ok(LabelTarget::Asset(asset)) => asset,
        Ok(LabelTarget::Deleted) => return render_deleted_page(),
        Ok(LabelTarget::Unregistered) => return render_unregistered_page(),
        Err(error) => return render_error_page(error),
    };
    let form = ReportForm {
        priority: Some(IncidentPriority::default()),
        ..Default::default()
    };
    ReportPage::new(&token, Some(&asset), &form).render_form()
}

/// Reports an incident without an account, also on a private asset. A token takes 5 in an hour.
#[utoipa::path(
    post,
    path = "/q/{token}/incidents",
    security(()),
    request_body(content = ReportForm, content_type = "multipart/form-data"),
    responses(
        (status = CREATED, content_type = "text/html", body = String),
        (status = "default", description = "A page that explains the refusal", content_type = "text/html", body = String)
    )
)]
async fn post_public_incident(
    State(state): State<AppState>,
    Path(token): Path<String>,
    request: Request,
) -> Page {
    let mut form = ReportForm::default();
    let validation = form.read_request(request, &state.upload_budget).await;
    let asset = match resolve_token(&state.database, &token).await {
        Ok(LabelTarget::Asset(asset)) => asset,
        Ok(LabelTarget::Deleted) => return render_deleted_page(),
        Ok(LabelTarget::Unregistered) => return render_unregistered_page(),
        Err(error) => return ReportPage::new(&token, None, &form).render_refusal(error),
    };
    let result = match validation {
        Ok(()) => submit_report(&state, &token, &asset, &form).await,
        Err(error) => Err(error),
    };
    match result {
        Ok(incident_id) => render_sent_page(&token, incident_id),
        Err(error) => ReportPage::new(&token, Some(&asset), &form).render_refusal(error),
    }
}
