//! The Platemark server.

pub mod problem;
pub mod validation;

pub mod analyses;
pub mod asset_types;
pub mod assets;
pub mod auth;
pub mod folders;
pub mod incidents;
pub mod inventories;
pub mod labels;
pub mod live;
pub mod locations;
pub mod members;
pub mod photos;
pub mod sync;
pub mod workspaces;

use utoipa::OpenApi;

#[derive(OpenApi)]
#[openapi(
    info(title = "Platemark API"),
    components(schemas(
        problem::Problem,
        sync::dto::SyncPage,
        analyses::dto::AnalysisInput,
        asset_types::dto::AssetTypeInput,
        assets::dto::AssetInput,
        assets::dto::HistoryEntry,
        auth::dto::RequestCodeInput,
        auth::dto::VerifyCodeInput,
        auth::dto::SwitchWorkspaceInput,
        auth::dto::Session,
        auth::dto::SessionDetails,
        folders::dto::FolderInput,
        folders::dto::DeleteFolderInput,
        incidents::dto::IncidentInput,
        inventories::dto::InventoryInput,
        labels::dto::LabelInput,
        labels::dto::SavedLabel,
        live::dto::LiveCredentials,
        live::dto::LiveMessage,
        locations::dto::LocationInput,
        members::dto::MemberInput,
        photos::dto::UploadedPhoto,
        platemark_entity::upload::UploadSlot,
    ))
)]
pub struct ApiDocument;
