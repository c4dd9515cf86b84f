use std::{
    path::{Path, PathBuf},
    sync::Arc,
    time::Duration,
};

use anyhow::Context;
use object_store::{
    ClientOptions, ObjectStore, RetryConfig, aws::AmazonS3Builder, local::LocalFileSystem,
};
use url::Url;

use crate::settings::parse_directory;

#[derive(clap::Args)]
pub struct MediaSettings {
    /// The directory for photos and exports. Set this or S3_ENDPOINT
    #[arg(long, env, value_parser = parse_directory)]
    #[arg(
        required_unless_present = "s3_endpoint",
        conflicts_with = "s3_endpoint"
    )]
    media_directory: Option<PathBuf>,

    /// The address of an S3-compatible store for photos and exports
    #[arg(long, env)]
    s3_endpoint: Option<Url>,

    #[arg(long, env)]
    s3_bucket: Option<String>,

    #[arg(long, env, default_value = "us-east-1")]
    s3_region: String,

    #[arg(long, env, hide_env_values = true)]
    s3_access_key_id: Option<String>,

    #[arg(long, env, hide_env_values = true)]
    s3_secret_access_key: Option<String>,
}

impl MediaSettings {
    pub fn open_store(self) -> anyhow::Result<Arc<dyn ObjectStore>> {
        let Some(endpoint) = self.s3_endpoint else {
            return open_directory_store(
                &self.media_directory.context("MEDIA_DIRECTORY is not set")?,
            );
        };
        // The default of 10 retries in 3 minutes outlasts the app's request timeout.
        let retry_config = RetryConfig {
            max_retries: 3,
            retry_timeout: Duration::from_secs(5),
            ..RetryConfig::default()
        };
        // The default timeout covers a whole response, and so would cut off a slow download.
        let client_options = ClientOptions::new()
            .with_allow_http(endpoint.scheme() == "http")
            .with_timeout_disabled()
            .with_read_timeout(Duration::from_secs(10));
        // Without explicit keys, the client would request them from the cloud metadata address.
        let store = AmazonS3Builder::new()
            .with_endpoint(endpoint.as_str().trim_end_matches('/'))
            .with_client_options(client_options)
            .with_region(self.s3_region)
            .with_bucket_name(self.s3_bucket.context("S3_BUCKET is not set")?)
            .with_access_key_id(
                self.s3_access_key_id
                    .context("S3_ACCESS_KEY_ID is not set")?,
            )
            .with_secret_access_key(
                self.s3_secret_access_key
                    .context("S3_SECRET_ACCESS_KEY is not set")?,
            )
            .with_retry(retry_config)
            .build()?;
        Ok(Arc::new(store))
    }
}

pub fn open_directory_store(directory: &Path) -> anyhow::Result<Arc<dyn ObjectStore>> {
    // A device may discard its copy of a photo once the upload is acknowledged, hence the fsync.
    Ok(Arc::new(
        LocalFileSystem::new_with_prefix(directory)?.with_fsync(true),
    ))
}
