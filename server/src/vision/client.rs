//! A client for the chat completions protocol of llama.cpp, Ollama and vLLM.

use std::time::Duration;

use anyhow::Context;
use platemark_nameplate::AnalysisInput;
use reqwest::redirect::Policy;
use serde_json::{Map, Value};
use url::Url;

use super::request::build_request_body;

/// The model's value for each proposal key.
pub type Answer = Map<String, Value>;

pub struct VisionClient {
    http: reqwest::Client,
    endpoint: Url,
    pub model_name: String,
}

impl VisionClient {
    pub fn new(base_url: Url, model_name: String, timeout: Duration) -> anyhow::Result<Self> {
        anyhow::ensure!(
            matches!(base_url.scheme(), "http" | "https"),
            "VISION_MODEL_URL must be an http or https URL"
        );
        let mut endpoint = base_url.clone();
        endpoint.set_path(&format!(
            "{}/chat/completions",
            base_url.path().trim_end_matches('/')
        ));
        // Photos go to the configured host only.
        let http = reqwest::Client::builder()
            .no_proxy()
            .redirect(Policy::none())
            .timeout(timeout)
            .build()?;
        Ok(Self {
            http,
            endpoint,
            model_name,
        })
    }

    pub async fn request_answer(&self, input: &AnalysisInput) -> anyhow::Result<Answer> {
        let request = self
            .http
            .post(self.endpoint.clone())
            .json(&build_request_body(&self.model_name, input));
        let completion: Value = request.send().await?.error_for_status()?.json().await?;
        let content = completion["choices"][0]["message"]["content"]
            .as_str()
            .context("the response has no choices[0].message.content")?;
        serde_json::from_str(content).context("the message content is not a JSON object")
    }
}
