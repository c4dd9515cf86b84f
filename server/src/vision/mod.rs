//! The optional vision model, which adds to the result of the built-in analysis.

mod client;
mod merge;
mod request;

use std::{sync::Arc, time::Duration};

use async_trait::async_trait;
use platemark_nameplate::{AnalysisInput, AnalysisOutput};
use url::Url;

use self::{client::VisionClient, merge::merge_answer};
use crate::analyzer::Analyzer;

#[derive(Clone, clap::Args)]
pub struct VisionSettings {
    /// The base URL of your own chat completions server, ending in /v1. Photos are sent to it
    #[arg(long, env, hide_env_values = true, requires = "vision_model_name")]
    pub vision_model_url: Option<Url>,

    /// The model to request from VISION_MODEL_URL
    #[arg(long, env, requires = "vision_model_url")]
    pub vision_model_name: Option<String>,
}

impl VisionSettings {
    /// Returns `built_in` itself unless a vision model is configured.
    pub fn wrap_analyzer(
        self,
        built_in: Arc<dyn Analyzer>,
        analysis_timeout: Duration,
    ) -> anyhow::Result<Arc<dyn Analyzer>> {
        let Some((base_url, model_name)) = self.vision_model_url.zip(self.vision_model_name) else {
            return Ok(built_in);
        };
        // The request must time out before the analysis does, or the built-in result is lost.
        let client = VisionClient::new(base_url, model_name, analysis_timeout / 2)?;
        Ok(Arc::new(VisionAnalyzer { built_in, client }))
    }
}

struct VisionAnalyzer {
    built_in: Arc<dyn Analyzer>,
    client: VisionClient,
}

#[async_trait]
impl Analyzer for VisionAnalyzer {
    async fn analyze(&self, input: AnalysisInput) -> anyhow::Result<AnalysisOutput> {
        let (output, answer) = tokio::join!(
            self.built_in.analyze(input.clone()),
            self.client.request_answer(&input)
        );
        let mut output = output?;
        match answer {
            Ok(answer) => {
                merge_answer(&mut output, &answer, &input.field_definitions);
                output.model = format!("{} + {}", output.model, self.client.model_name);
            }
            Err(error) => {
                tracing::warn!("the vision model failed, so the built-in result stands: {error:#}")
            }
        }
        Ok(output)
    }
}
