//! Google Play purchase tokens, which are looked up in the Google Play Developer API.

mod resources;
mod service_account;

use std::time::Duration;

use async_trait::async_trait;
use reqwest::{StatusCode, redirect::Policy};
use serde::de::DeserializeOwned;
use url::Url;

use self::resources::{ProductPurchase, SubscriptionPurchase};
pub use self::service_account::ServiceAccount;
use crate::{ConfigurationError, Purchase, Receipt, ReceiptError, ReceiptVerifier};

/// A verification makes two requests, and the app waits 15 s for it.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(6);

pub struct GooglePlayVerifier {
    http: reqwest::Client,
    api_url: Url,
    package_name: String,
    service_account: ServiceAccount,
}

impl GooglePlayVerifier {
    pub fn new(
        api_url: Url,
        package_name: String,
        service_account: ServiceAccount,
    ) -> Result<Self, ConfigurationError> {
        if !matches!(api_url.scheme(), "http" | "https") {
            let reason = format!("api_url {api_url} is not an http or https URL");
            return Err(ConfigurationError(reason));
        }
        // The credentials go to the configured hosts only.
        let http = reqwest::Client::builder()
            .no_proxy()
            .redirect(Policy::none())
            .timeout(REQUEST_TIMEOUT)
            .build()
            .map_err(|error| ConfigurationError(error.to_string()))?;
        Ok(Self {
            http,
            api_url,
            package_name,
            service_account,
        })
    }

    /// `segments` are the path below the application's `purchases`.
    async fn get_resource<T: DeserializeOwned>(
        &self,
        segments: &[&str],
    ) -> Result<T, ReceiptError> {
        let access_token = self
            .service_account
            .request_access_token(&self.http)
            .await?;
        let request = self.http.get(self.build_url(segments));
        let response = request.bearer_auth(access_token).send().await?;
        match response.status() {
            status @ (StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND | StatusCode::GONE) => {
                let reason = format!("Google Play answered {status} for the purchase token");
                Err(ReceiptError::Invalid(reason))
            }
            _ => Ok(response.error_for_status()?.json().await?),
        }
    }

    fn build_url(&self, segments: &[&str]) -> Url {
        let mut url = self.api_url.clone();
        if let Ok(mut path) = url.path_segments_mut() {
            path.pop_if_empty()
                .extend(["androidpublisher", "v3", "applications"])
                .extend([self.package_name.as_str(), "purchases"])
                .extend(segments);
        }
        url
    }
}

#[async_trait]
impl ReceiptVerifier for GooglePlayVerifier {
    async fn verify_receipt(&self, receipt: &Receipt<'_>) -> Result<Purchase, ReceiptError> {
        // A URL drops tabs and line breaks, so tokens that differ in them would name one purchase.
        if !receipt.token.bytes().all(|byte| byte.is_ascii_graphic()) {
            let reason = "the purchase token has a character that is not printable ASCII";
            return Err(ReceiptError::Invalid(reason.to_owned()));
        }
        if receipt.is_subscription {
            let segments = ["subscriptionsv2", "tokens", receipt.token];
            let subscription: SubscriptionPurchase = self.get_resource(&segments).await?;
            subscription.into_purchase(receipt)
        } else {
            let segments = ["products", receipt.product_id, "tokens", receipt.token];
            let product: ProductPurchase = self.get_resource(&segments).await?;
            product.into_purchase(receipt)
        }
    }
}

impl From<reqwest::Error> for ReceiptError {
    fn from(error: reqwest::Error) -> Self {
        // The URL contains the purchase token, which does not belong in a log.
        Self::StoreUnavailable(error.without_url().to_string())
    }
}
