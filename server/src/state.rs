//! What handlers and jobs share.

use std::{collections::HashMap, sync::Arc};

use object_store::ObjectStore;
use platemark_entity::purchase::Store;
use platemark_receipts::ReceiptVerifier;
use sea_orm::DatabaseConnection;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::{
    analyzer::Analyzer,
    error::ApiResult,
    http::spool::UploadBudget,
    mail::Mailer,
    media::MediaStore,
    notifications::Notifications,
    session_token::TokenKeys,
    settings::Settings,
    write_transaction::{WriteCoordinator, WriteTransaction},
};

/// A store without an entry accepts no purchases.
pub type ReceiptVerifiers = HashMap<Store, Arc<dyn ReceiptVerifier>>;

/// The outside services, which the entry point chooses.
#[derive(Clone)]
pub struct Services {
    pub analyzer: Arc<dyn Analyzer>,
    pub mailer: Arc<dyn Mailer>,
    pub object_store: Arc<dyn ObjectStore>,
    pub receipt_verifiers: ReceiptVerifiers,
}

#[derive(Clone)]
pub struct AppState {
    pub settings: Arc<Settings>,
    pub database: DatabaseConnection,
    pub analyzer: Arc<dyn Analyzer>,
    pub mailer: Arc<dyn Mailer>,
    pub media: MediaStore,
    pub receipt_verifiers: Arc<ReceiptVerifiers>,
    pub token_keys: Arc<TokenKeys>,
    pub notifications: Arc<Notifications>,
    pub upload_budget: Arc<UploadBudget>,
    /// Cancelling it stops the server gracefully.
    pub shutdown: CancellationToken,
    write_coordinator: Arc<WriteCoordinator>,
}

impl AppState {
    pub fn new(
        settings: Settings,
        database: DatabaseConnection,
        services: Services,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            token_keys: Arc::new(TokenKeys::new(&settings.session_secret)?),
            settings: Arc::new(settings),
            database,
            analyzer: services.analyzer,
            mailer: services.mailer,
            media: MediaStore::new(services.object_store),
            receipt_verifiers: Arc::new(services.receipt_verifiers),
            notifications: Arc::default(),
            upload_budget: Arc::default(),
            shutdown: CancellationToken::new(),
            write_coordinator: Arc::default(),
        })
    }

    /// Opens a write that no member makes, and so checks no access. A member's request uses
    /// `WriteRequest::begin`, and a job uses `JobContext::begin_write`.
    pub async fn begin_write(&self, workspace_id: Uuid) -> ApiResult<WriteTransaction> {
        WriteTransaction::begin(&self.database, &self.write_coordinator, workspace_id).await
    }
}
