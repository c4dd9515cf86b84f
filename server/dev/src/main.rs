//! The development entry point: the production server with stand-ins handed in.

use std::{net::IpAddr, num::NonZeroUsize, path::PathBuf, sync::Arc, time::Duration};

use anyhow::Context;
use clap::Parser;
use platemark_dev::{
    FakeAnalyzer, RecordingMailer, build_dev_router, build_dev_settings,
    build_fake_receipt_verifiers, create_database_if_absent, get_checkout_path,
    get_test_model_directory,
};
use platemark_server::{
    analyzer::{Analyzer, NameplateAnalyzer},
    database::connect_database,
    media::open_directory_store,
    server::{bind_listener, cancel_on_signal, initialize_logging, report_exit, run_server},
    settings::{DEFAULT_ANALYSIS_TIMEOUT_SECONDS, Settings, parse_base_url},
    state::{AppState, Services},
    vision::VisionSettings,
};

/// The Platemark development server. Every option can also be set by its environment variable.
#[derive(Parser)]
struct Arguments {
    /// The database is created if it does not exist
    #[arg(
        long,
        env,
        hide_env_values = true,
        default_value = "postgres:///platemark_dev"
    )]
    database_url: String,

    #[arg(long, env, default_value_t = 8)]
    database_pool_size: u32,

    #[arg(long, env, default_value = "127.0.0.1")]
    api_host: IpAddr,

    #[arg(long, env, default_value_t = 8080)]
    api_port: u16,

    /// Defaults to the address that the server listens on
    #[arg(long, env, value_parser = parse_base_url)]
    public_base_url: Option<String>,

    #[arg(long, env, default_value_os_t = get_checkout_path("dev/.data/media"))]
    media_directory: PathBuf,

    #[arg(long, env, default_value = "real")]
    analyzer: AnalyzerKind,

    #[arg(long, env, default_value_os_t = get_test_model_directory())]
    ocr_model_directory: PathBuf,

    #[arg(long, env)]
    ocr_thread_count: Option<NonZeroUsize>,

    /// Defaults to the app's font package in node_modules
    #[arg(long, env)]
    font_directory: Option<PathBuf>,

    /// Defaults to dashboard/dist
    #[arg(long, env)]
    dashboard_directory: Option<PathBuf>,

    #[command(flatten)]
    vision: VisionSettings,
}

#[derive(Clone, Copy, clap::ValueEnum)]
enum AnalyzerKind {
    Real,
    Fake,
}

impl Arguments {
    fn load_analyzer(&self) -> anyhow::Result<Arc<dyn Analyzer>> {
        let analyzer: Arc<dyn Analyzer> = match self.analyzer {
            AnalyzerKind::Real => Arc::new(NameplateAnalyzer::load(
                &self.ocr_model_directory,
                self.ocr_thread_count,
            )?),
            AnalyzerKind::Fake => Arc::new(FakeAnalyzer),
        };
        let analysis_timeout = Duration::from_secs(DEFAULT_ANALYSIS_TIMEOUT_SECONDS);
        self.vision
            .clone()
            .wrap_analyzer(analyzer, analysis_timeout)
    }

    fn into_settings(self, listener_url: String) -> Settings {
        let defaults = build_dev_settings(self.public_base_url.unwrap_or(listener_url));
        Settings {
            font_directory: self.font_directory.unwrap_or(defaults.font_directory),
            dashboard_directory: self
                .dashboard_directory
                .unwrap_or(defaults.dashboard_directory),
            ..defaults
        }
    }
}

#[tokio::main]
async fn main() -> std::process::ExitCode {
    initialize_logging();
    report_exit(serve_api(Arguments::parse()).await)
}

async fn serve_api(arguments: Arguments) -> anyhow::Result<()> {
    let options = arguments
        .database_url
        .parse()
        .context("DATABASE_URL is invalid")?;
    create_database_if_absent(&options).await?;
    let database = connect_database(options, arguments.database_pool_size).await?;
    std::fs::create_dir_all(&arguments.media_directory).context("cannot create MEDIA_DIRECTORY")?;
    let mailer = Arc::new(RecordingMailer::default());
    let services = Services {
        analyzer: arguments.load_analyzer()?,
        mailer: mailer.clone(),
        object_store: open_directory_store(&arguments.media_directory)?,
        receipt_verifiers: build_fake_receipt_verifiers(),
    };
    let listener = bind_listener(arguments.api_host, arguments.api_port).await?;
    let settings = arguments.into_settings(format!("http://{}", listener.local_addr()?));
    let state = AppState::new(settings, database, services)?;
    cancel_on_signal(state.shutdown.clone())?;
    run_server(state.clone(), build_dev_router(state, mailer), listener).await
}
