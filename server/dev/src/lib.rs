//! Stand-ins for outside services, shared by the development server and the tests.

mod database;
mod fake_analyzer;
mod recording_mailer;
mod routes;
mod settings;

pub use self::{
    database::create_database_if_absent,
    fake_analyzer::FakeAnalyzer,
    recording_mailer::RecordingMailer,
    routes::build_dev_router,
    settings::{build_dev_settings, get_checkout_path, get_test_model_directory},
};
