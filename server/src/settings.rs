//! The settings that handlers and jobs read.

use std::path::PathBuf;

use url::Url;

pub const DEFAULT_ANALYSIS_TIMEOUT_SECONDS: u64 = 120;

#[derive(Clone, clap::Args)]
pub struct Settings {
    /// The address at which users reach this server. QR labels contain it
    #[arg(long, env, value_parser = parse_base_url)]
    pub public_base_url: String,

    /// A random value of at least 32 characters that signs session tokens
    #[arg(long, env, hide_env_values = true)]
    pub session_secret: String,

    /// The directory with the Atkinson Hyperlegible Next font files
    #[arg(long, env, value_parser = parse_directory)]
    pub font_directory: PathBuf,

    /// The dashboard's build output
    #[arg(long, env, value_parser = parse_directory)]
    pub dashboard_directory: PathBuf,

    /// The time after which a running analysis fails
    #[arg(long, env, default_value_t = DEFAULT_ANALYSIS_TIMEOUT_SECONDS)]
    pub analysis_timeout_seconds: u64,

    /// The e-mail address or https URL at which owners ask for a plan or credits
    #[arg(long, env, value_parser = parse_contact)]
    pub billing_contact: Option<String>,
}

/// Returns the origin of `text`, which has no trailing slash.
pub fn parse_base_url(text: &str) -> anyhow::Result<String> {
    let url = Url::parse(text)?;
    anyhow::ensure!(
        matches!(url.scheme(), "http" | "https") && url.path() == "/",
        "expected an http or https URL without a path"
    );
    Ok(url.origin().ascii_serialization())
}

pub fn parse_directory(text: &str) -> anyhow::Result<PathBuf> {
    let path = PathBuf::from(text);
    anyhow::ensure!(path.is_dir(), "no such directory");
    Ok(path)
}

fn parse_contact(text: &str) -> anyhow::Result<String> {
    let is_url = text.starts_with("https://") && Url::parse(text).is_ok();
    anyhow::ensure!(
        is_url || text.parse::<lettre::Address>().is_ok(),
        "expected an e-mail address or an https URL"
    );
    Ok(text.to_owned())
}
