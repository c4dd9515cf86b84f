use std::collections::HashMap;

use axum::{
    Form, Json, Router,
    extract::State,
    http::{HeaderMap, StatusCode},
    routing::{get, post},
};
use base64::prelude::*;
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use platemark_receipts::{GooglePlayVerifier, ServiceAccount};
use rcgen::{KeyPair, PKCS_RSA_SHA256};
use serde_json::{Value, json};
use tokio::net::TcpListener;

const PURCHASES_PATH: &str = "/androidpublisher/v3/applications/com.example.app/purchases";
const ACCOUNT_EMAIL: &str = "billing@example.com";

/// Serves the token endpoint and one purchase resource, and returns a verifier that uses them.
pub async fn start_mock(path: &str, status: StatusCode, body: Value) -> GooglePlayVerifier {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let base_url = format!("http://{}", listener.local_addr().unwrap());
    let token_url = format!("{base_url}/token");
    let key = KeyPair::generate_for(&PKCS_RSA_SHA256).unwrap();
    let get_purchase = async move |headers: HeaderMap| {
        assert_eq!(headers["authorization"], "Bearer access-token");
        (status, Json(body))
    };
    let router = Router::new()
        .route("/token", post(issue_access_token))
        .route(&format!("{PURCHASES_PATH}/{path}"), get(get_purchase))
        .with_state((
            DecodingKey::from_rsa_der(key.public_key_raw()),
            token_url.clone(),
        ));
    tokio::spawn(axum::serve(listener, router).into_future());

    let service_account = build_service_account(&key, &token_url);
    GooglePlayVerifier::new(
        base_url.parse().unwrap(),
        "com.example.app".into(),
        service_account,
    )
    .unwrap()
}

fn build_service_account(key: &KeyPair, token_url: &str) -> ServiceAccount {
    let encoded_key = BASE64_STANDARD.encode(key.serialized_der());
    let pem = format!("-----BEGIN PRIVATE KEY-----\n{encoded_key}\n-----END PRIVATE KEY-----\n");
    let file = json!({ "client_email": ACCOUNT_EMAIL, "private_key": pem, "token_uri": token_url });
    ServiceAccount::from_key_file(file.to_string().as_bytes()).unwrap()
}

async fn issue_access_token(
    State((public_key, token_url)): State<(DecodingKey, String)>,
    Form(form): Form<HashMap<String, String>>,
) -> Json<Value> {
    let mut validation = Validation::new(Algorithm::RS256);
    validation.set_audience(&[token_url]);
    validation.set_issuer(&[ACCOUNT_EMAIL]);
    let assertion = jsonwebtoken::decode::<Value>(&form["assertion"], &public_key, &validation);
    assert_eq!(
        form["grant_type"],
        "urn:ietf:params:oauth:grant-type:jwt-bearer"
    );
    assert_eq!(
        assertion.unwrap().claims["scope"],
        "https://www.googleapis.com/auth/androidpublisher"
    );
    Json(json!({ "access_token": "access-token", "expires_in": 3599, "token_type": "Bearer" }))
}
