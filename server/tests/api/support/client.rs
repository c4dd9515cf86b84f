use bytes::Bytes;
use reqwest::{RequestBuilder, header::HeaderMap};

use super::*;

/// An HTTP client that sends the token of one session.
#[derive(Clone)]
pub struct TestClient {
    pub base_url: String,
    /// The response of `/auth/verify`, or null.
    pub session: Value,
    http: reqwest::Client,
}

impl TestClient {
    pub fn new(base_url: String) -> Self {
        // Without `tls_certs_only`, every client would load the system's root certificates.
        let http = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            base_url,
            session: Value::Null,
            http,
        }
    }

    pub fn with_session(&self, session: Value) -> Self {
        Self {
            session,
            ..self.clone()
        }
    }

    pub fn token(&self) -> &str {
        self.session["token"].as_str().unwrap()
    }

    pub fn email(&self) -> &str {
        self.session["email"].as_str().unwrap()
    }

    pub fn workspace_id(&self) -> Uuid {
        self.session["workspaceId"]
            .as_str()
            .unwrap()
            .parse()
            .unwrap()
    }

    /// Pass the result to `send_request`.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        match self.session["token"].as_str() {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> TestResponse {
        send_request(self.build_request(Method::POST, path).json(body)).await
    }

    pub async fn put(&self, path: &str, body: &Value) -> TestResponse {
        send_request(self.build_request(Method::PUT, path).json(body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }
}

pub async fn send_request(request: RequestBuilder) -> TestResponse {
    let response = request.send().await.unwrap();
    TestResponse {
        status: response.status(),
        headers: response.headers().clone(),
        body: response.bytes().await.unwrap(),
    }
}

pub fn count_status(responses: &[TestResponse], status: StatusCode) -> usize {
    responses
        .iter()
        .filter(|response| response.status == status)
        .count()
}

pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    pub fn text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    #[track_caller]
    pub fn json(&self) -> Value {
        serde_json::from_slice(&self.body).unwrap()
    }

    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn expect_json(&self) -> Value {
        assert!(self.status.is_success(), "{}: {}", self.status, self.text());
        self.json()
    }

    #[track_caller]
    pub fn assert_problem(&self, expected_status: StatusCode, expected_code: &str) {
        assert_eq!(self.status, expected_status, "{}", self.text());
        assert_eq!(self.headers["content-type"], "application/problem+json");
        assert_eq!(self.json()["code"], expected_code, "{}", self.text());
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, expected_field: &str) {
        self.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed");
        assert_eq!(self.json()["field"], expected_field, "{}", self.text());
    }
}
