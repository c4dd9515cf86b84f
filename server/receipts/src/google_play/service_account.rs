//! OAuth 2.0 for a Google service account (RFC 7523).

use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rustls_pki_types::{PrivatePkcs8KeyDer, pem::PemObject};
use serde::Deserialize;
use serde_json::json;
use url::Url;
use x509_parser::der_parser::parse_der;

use crate::{ConfigurationError, ReceiptError};

const SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const GRANT_TYPE: &str = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const ASSERTION_LIFETIME_SECONDS: u64 = 600;
/// The position of `privateKey` in PKCS #8's `PrivateKeyInfo` sequence.
const PRIVATE_KEY_INDEX: usize = 2;

#[derive(Deserialize)]
struct KeyFile {
    client_email: String,
    private_key: String,
    token_uri: Url,
}

#[derive(Deserialize)]
struct TokenResponse {
    access_token: String,
}

pub struct ServiceAccount {
    email: String,
    key: EncodingKey,
    token_url: Url,
}

impl ServiceAccount {
    /// Reads the JSON key file that the Google Cloud console creates.
    pub fn from_key_file(json: &[u8]) -> Result<Self, ConfigurationError> {
        let file: KeyFile = serde_json::from_slice(json)
            .map_err(|error| ConfigurationError(format!("the key file is invalid: {error}")))?;
        let key = parse_private_key(&file.private_key).ok_or_else(|| {
            ConfigurationError("private_key is not a PKCS #8 key in PEM format".to_owned())
        })?;
        Ok(Self {
            email: file.client_email,
            key,
            token_url: file.token_uri,
        })
    }

    pub(super) async fn request_access_token(
        &self,
        http: &reqwest::Client,
    ) -> Result<String, ReceiptError> {
        let issued_at = jsonwebtoken::get_current_timestamp();
        let claims = json!({
            "iss": self.email,
            "scope": SCOPE,
            "aud": self.token_url,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        });
        let assertion = jsonwebtoken::encode(&Header::new(Algorithm::RS256), &claims, &self.key)
            .map_err(|error| {
                ReceiptError::StoreUnavailable(format!("cannot sign with private_key: {error}"))
            })?;
        let form = [("grant_type", GRANT_TYPE), ("assertion", &assertion)];
        let response = http.post(self.token_url.clone()).form(&form).send().await?;
        let token: TokenResponse = response.error_for_status()?.json().await?;
        Ok(token.access_token)
    }
}

/// jsonwebtoken takes the PKCS #1 key that lies inside the PKCS #8 structure.
fn parse_private_key(pem: &str) -> Option<EncodingKey> {
    let pkcs8 = PrivatePkcs8KeyDer::from_pem_slice(pem.as_bytes()).ok()?;
    let (_, key_info) = parse_der(pkcs8.secret_pkcs8_der()).ok()?;
    let pkcs1 = key_info.as_sequence().ok()?.get(PRIVATE_KEY_INDEX)?;
    Some(EncodingKey::from_rsa_der(pkcs1.as_slice().ok()?))
}
