//! Stand-ins for outside services, shared by the development server and the tests.

mod database;
mod fake_analyzer;
mod fake_receipt_verifier;
mod recording_mailer;
mod routes;
mod settings;

pub use self::{
    database::create_database_if_absent,
    fake_analyzer::FakeAnalyzer,
    fake_receipt_verifier::{build_fake_receipt_verifiers, parse_fake_receipt},
    recording_mailer::RecordingMailer,
    routes::build_dev_router,
    settings::{build_dev_settings, get_checkout_path, get_test_model_directory},
};
