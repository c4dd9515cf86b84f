//! The body of every error response (RFC 9457).

use axum::http::StatusCode;
use platemark_entity::member::Role;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Problem {
    pub status: u16,
    pub code: ErrorCode,
    pub title: String,
    /// For developers. Clients choose the user's text by `code`.
    pub detail: String,
    /// The path of the invalid input, such as `name`, `customFields.voltage` or `photos.nameplate`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub field: Option<String>,
    /// The stored record, with a 409.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub current_record: Option<serde_json::Value>,
    /// The user's open invitations, with `workspace_name_required`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub invitations: Option<Vec<Invitation>>,
}

impl Problem {
    pub fn new(code: ErrorCode, detail: impl Into<String>) -> Self {
        let status = code.get_status();
        Self {
            status: status.as_u16(),
            code,
            title: status.canonical_reason().unwrap_or_default().to_owned(),
            detail: detail.into(),
            field: None,
            current_record: None,
            invitations: None,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invitation {
    pub workspace_id: Uuid,
    pub workspace_name: String,
    pub inviter_email: String,
    pub role: Role,
}

#[derive(Clone, Copy, Debug, Eq, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    Unauthenticated,
    LimitReached,
    NoCredit,
    PlanRequired,
    Forbidden,
    MembershipRevoked,
    NotFound,
    MethodNotAllowed,
    VersionConflict,
    LabelAlreadyBound,
    ExportNotReady,
    ImportAlreadyCommitted,
    ExportExpired,
    PayloadTooLarge,
    ValidationFailed,
    InvalidCode,
    CodeExpired,
    WorkspaceNameRequired,
    IdempotencyKeyReused,
    InventoryDeleted,
    RecordDeleted,
    PhotoExpired,
    PhotoRequired,
    UnsupportedImage,
    InvalidImage,
    ImageTooLarge,
    FolderCycle,
    FolderTooDeep,
    MemberExists,
    LastOwner,
    InvalidReceipt,
    ReceiptAlreadyUsed,
    ExportTooLarge,
    InvalidImportFile,
    ImportTooLarge,
    AuditFinished,
    RateLimited,
    TooManyAttempts,
    InternalError,
    ServiceUnavailable,
    MailUnavailable,
    MediaUnavailable,
    BillingUnavailable,
}

impl ErrorCode {
    pub fn get_status(self) -> StatusCode {
        match self {
            Self::MalformedRequest => StatusCode::BAD_REQUEST,
            Self::Unauthenticated => StatusCode::UNAUTHORIZED,
            Self::LimitReached | Self::NoCredit | Self::PlanRequired => {
                StatusCode::PAYMENT_REQUIRED
            }
            Self::Forbidden | Self::MembershipRevoked => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::VersionConflict
            | Self::LabelAlreadyBound
            | Self::ExportNotReady
            | Self::ImportAlreadyCommitted => StatusCode::CONFLICT,
            Self::ExportExpired => StatusCode::GONE,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::ValidationFailed
            | Self::InvalidCode
            | Self::CodeExpired
            | Self::WorkspaceNameRequired
            | Self::IdempotencyKeyReused
            | Self::InventoryDeleted
            | Self::RecordDeleted
            | Self::PhotoExpired
            | Self::PhotoRequired
            | Self::UnsupportedImage
            | Self::InvalidImage
            | Self::ImageTooLarge
            | Self::FolderCycle
            | Self::FolderTooDeep
            | Self::MemberExists
            | Self::LastOwner
            | Self::InvalidReceipt
            | Self::ReceiptAlreadyUsed
            | Self::ExportTooLarge
            | Self::InvalidImportFile
            | Self::ImportTooLarge
            | Self::AuditFinished => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited | Self::TooManyAttempts => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::ServiceUnavailable
            | Self::MailUnavailable
            | Self::MediaUnavailable
            | Self::BillingUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}
