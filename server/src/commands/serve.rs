use std::{net::IpAddr, num::NonZeroUsize, path::PathBuf, sync::Arc, time::Duration};

use anyhow::Context;
use lettre::message::Mailbox;
use platemark_reports::pdf::Fonts;
use platemark_server::{
    analyzer::NameplateAnalyzer,
    billing::StoreSettings,
    build_router,
    mail::SmtpMailer,
    media::MediaSettings,
    server::{bind_listener, cancel_on_signal, run_server},
    settings::{Settings, parse_directory},
    state::{AppState, Services},
    vision::VisionSettings,
};

use super::DatabaseArguments;

#[derive(clap::Args)]
pub struct ServeArguments {
    /// The IP address to listen on
    #[arg(long, env, default_value = "127.0.0.1")]
    api_host: IpAddr,

    #[arg(long, env, default_value_t = 8080)]
    api_port: u16,

    /// The mail server, such as smtps://user:password@host or smtp://host:587?tls=required
    #[arg(long, env, hide_env_values = true)]
    smtp_url: String,

    /// The sender of all mail, such as "Platemark <platemark@example.com>"
    #[arg(long, env)]
    mail_from: Mailbox,

    /// The directory with the PP-OCRv4 detector, recogniser and key file
    #[arg(long, env, value_parser = parse_directory)]
    ocr_model_directory: PathBuf,

    /// The number of threads that one analysis uses. Defaults to the number of cores
    #[arg(long, env)]
    ocr_thread_count: Option<NonZeroUsize>,

    #[command(flatten)]
    database: DatabaseArguments,

    #[command(flatten)]
    media: MediaSettings,

    #[command(flatten)]
    settings: Settings,

    #[command(flatten)]
    stores: StoreSettings,

    #[command(flatten)]
    vision: VisionSettings,
}

pub async fn serve_api(arguments: ServeArguments) -> anyhow::Result<()> {
    let mailer =
        SmtpMailer::new(&arguments.smtp_url, arguments.mail_from).context("SMTP_URL is invalid")?;
    let object_store = arguments.media.open_store()?;
    let database = arguments.database.connect().await?;
    let analyzer =
        NameplateAnalyzer::load(&arguments.ocr_model_directory, arguments.ocr_thread_count)?;
    Fonts::load(&arguments.settings.font_directory).context("FONT_DIRECTORY is invalid")?;
    let analysis_timeout = Duration::from_secs(arguments.settings.analysis_timeout_seconds);
    let services = Services {
        analyzer: arguments
            .vision
            .wrap_analyzer(Arc::new(analyzer), analysis_timeout)?,
        mailer: Arc::new(mailer),
        object_store,
        receipt_verifiers: arguments.stores.load_verifiers()?,
    };
    let state = AppState::new(arguments.settings, database, services)?;
    let listener = bind_listener(arguments.api_host, arguments.api_port).await?;
    cancel_on_signal(state.shutdown.clone())?;
    run_server(state.clone(), build_router(state), listener).await
}
