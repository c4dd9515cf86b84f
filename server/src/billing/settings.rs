use std::{fs, path::PathBuf, sync::Arc};

use anyhow::Context;
use platemark_entity::purchase::Store;
use platemark_receipts::{AppStoreVerifier, GooglePlayVerifier, ServiceAccount};
use url::Url;

use crate::state::ReceiptVerifiers;

#[derive(clap::Args)]
pub struct StoreSettings {
    /// The iOS app's bundle identifier. Enables App Store purchases
    #[arg(long, env, requires = "app_store_root_certificate")]
    app_store_bundle_id: Option<String>,

    /// The path of Apple's root certificate, in DER format
    #[arg(long, env, requires = "app_store_bundle_id")]
    app_store_root_certificate: Option<PathBuf>,

    #[arg(long, env, default_value = "Production", value_parser = ["Production", "Sandbox"])]
    app_store_environment: String,

    /// The Android app's package name. Enables Google Play purchases
    #[arg(long, env, requires_all = ["google_play_key_file", "google_play_api_url"])]
    google_play_package_name: Option<String>,

    /// The path of a service account's JSON key file
    #[arg(long, env, requires = "google_play_package_name")]
    google_play_key_file: Option<PathBuf>,

    /// The address of the Google Play Developer API
    #[arg(long, env, requires = "google_play_package_name")]
    google_play_api_url: Option<Url>,
}

impl StoreSettings {
    /// Returns a verifier for each store whose settings are present.
    pub fn load_verifiers(self) -> anyhow::Result<ReceiptVerifiers> {
        let mut verifiers = ReceiptVerifiers::new();
        if let Some(bundle_id) = self.app_store_bundle_id
            && let Some(path) = self.app_store_root_certificate
        {
            let certificate = fs::read(path).context("cannot read APP_STORE_ROOT_CERTIFICATE")?;
            let verifier =
                AppStoreVerifier::new(&certificate, bundle_id, self.app_store_environment)
                    .context("APP_STORE_ROOT_CERTIFICATE is invalid")?;
            verifiers.insert(Store::AppStore, Arc::new(verifier));
        }
        if let Some(package_name) = self.google_play_package_name
            && let Some(path) = self.google_play_key_file
            && let Some(api_url) = self.google_play_api_url
        {
            let key_file = fs::read(path).context("cannot read GOOGLE_PLAY_KEY_FILE")?;
            let service_account = ServiceAccount::from_key_file(&key_file)
                .context("GOOGLE_PLAY_KEY_FILE is invalid")?;
            let verifier = GooglePlayVerifier::new(api_url, package_name, service_account)
                .context("GOOGLE_PLAY_API_URL is invalid")?;
            verifiers.insert(Store::GooglePlay, Arc::new(verifier));
        }
        Ok(verifiers)
    }
}
