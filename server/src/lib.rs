//! The Platemark server: assembles the features' routes and jobs.

// Infrastructure, which imports no feature.
pub mod access;
pub mod analyzer;
pub mod change_publisher;
pub mod credits;
pub mod database;
pub mod error;
pub mod http;
pub mod idempotency;
pub mod jobs;
pub mod low_priority;
pub mod mail;
pub mod media;
pub mod notifications;
pub mod problem;
pub mod rate_limit;
pub mod records;
pub mod server;
pub mod session_token;
pub mod settings;
pub mod state;
pub mod validation;
pub mod workspace_map;
pub mod write_request;
pub mod write_transaction;

// Features.
pub mod account;
pub mod analyses;
pub mod asset_types;
pub mod assets;
pub mod audits;
pub mod auth;
pub mod billing;
pub mod exports;
pub mod folders;
pub mod imports;
pub mod incidents;
pub mod inventories;
pub mod labels;
pub mod live;
pub mod locations;
pub mod members;
pub mod photos;
pub mod public;
pub mod search;
pub mod statistics;
pub mod sync;
pub mod vision;
pub mod workspaces;

use axum::Router;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::{jobs::JobRegistry, state::AppState};

/// Needs less memory than glibc's allocator during a long report.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// The schemas that no request or response body refers to.
#[derive(OpenApi)]
#[openapi(components(schemas(
    problem::Problem,
    platemark_entity::import_problem::ImportProblemSeverity,
    live::dto::LiveCredentials,
    live::dto::LiveMessage,
    media::PhotoSize,
    search::dto::AssetSort,
    search::dto::SortDirection,
)))]
struct ExtraSchemas;

fn build_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ExtraSchemas::openapi())
        .merge(account::build_router())
        .merge(analyses::build_router())
        .merge(asset_types::build_router())
        .merge(assets::build_router())
        .merge(audits::build_router())
        .merge(auth::build_router())
        .merge(billing::build_router())
        .merge(exports::build_router())
        .merge(folders::build_router())
        .merge(http::health::build_router())
        .merge(imports::build_router())
        .merge(incidents::build_router())
        .merge(inventories::build_router())
        .merge(labels::build_router())
        .merge(live::build_router())
        .merge(locations::build_router())
        .merge(members::build_router())
        .merge(photos::build_router())
        .merge(public::build_router())
        .merge(search::build_router())
        .merge(statistics::build_router())
        .merge(sync::build_router())
        .merge(workspaces::build_router())
}

pub fn build_job_registry() -> JobRegistry {
    JobRegistry::default()
        .register_job::<analyses::AnalysisJob>()
        .register_job::<exports::WriteExportJob>()
        .register_job::<imports::ImportJob>()
        .register_job::<mail::Mail>()
        .register_job::<workspaces::RemoveWorkspaceJob>()
        .register_cleanup(billing::refresh_google_play_subscriptions)
        .register_cleanup(billing::replace_expiring_plans)
        .register_cleanup(exports::remove_expired_exports)
        .register_cleanup(imports::remove_expired_imports)
        .register_cleanup(jobs::remove_expired_rows)
        .register_cleanup(media::uploads::remove_expired_uploads)
        .register_periodic_task(search::merge_search_index, search::INDEX_MERGE_INTERVAL)
}

pub fn build_router(state: AppState) -> Router {
    let dashboard = http::build_dashboard_router(&state.settings.dashboard_directory);
    let public_files = public::build_static_router(&state.settings.font_directory);
    let api = Router::from(build_api_router()).with_state(state);
    http::apply_layers(api.merge(dashboard).merge(public_files))
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    http::openapi::complete_document(build_api_router().into_openapi())
}
