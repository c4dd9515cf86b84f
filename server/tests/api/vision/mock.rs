//! A local chat completions server, and a built-in analyzer with a given result.

use std::{sync::Arc, time::Duration};

use async_trait::async_trait;
use axum::{
    Json, Router,
    routing::{MethodRouter, post},
};
use platemark_nameplate::{
    AnalysisInput, AnalysisOutput, FieldDefinition, FieldKind, Photo, PhotoSlot, Proposal,
    ProposalSource, TextLine,
};
use platemark_server::{analyzer::Analyzer, vision::VisionSettings};
use serde_json::{Value, json};
use tokio::net::TcpListener;

pub const ANALYSIS_TIMEOUT: Duration = Duration::from_secs(240);

struct FixedAnalyzer(AnalysisOutput);

#[async_trait]
impl Analyzer for FixedAnalyzer {
    async fn analyze(&self, _input: AnalysisInput) -> anyhow::Result<AnalysisOutput> {
        Ok(self.0.clone())
    }
}

pub fn build_output(proposals: &[(&str, &str, f32)], lines: &[&str]) -> AnalysisOutput {
    let (slot, bounding_polygon) = (PhotoSlot::Nameplate, [[0.5; 2]; 4]);
    let build_proposal = |&(key, value, confidence): &(&str, &str, f32)| Proposal {
        key: key.to_owned(),
        value: value.to_owned(),
        confidence,
        source: Some(ProposalSource {
            slot,
            bounding_polygon,
        }),
        low_confidence_indexes: Vec::new(),
    };
    let build_line = |text: &&str| TextLine {
        text: (*text).to_owned(),
        confidence: 0.9,
        slot,
        bounding_polygon,
        low_confidence_indexes: Vec::new(),
    };
    AnalysisOutput {
        proposals: proposals.iter().map(build_proposal).collect(),
        text_lines: lines.iter().map(build_line).collect(),
        model: "built-in".to_owned(),
    }
}

pub fn reply_with_content(content: String) -> MethodRouter {
    post(async move || Json(json!({ "choices": [{ "message": { "content": content } }] })))
}

pub async fn analyze_with_answer(built_in: &AnalysisOutput, answer: Value) -> AnalysisOutput {
    analyze_with_handler(
        built_in,
        reply_with_content(answer.to_string()),
        ANALYSIS_TIMEOUT,
    )
    .await
}

pub async fn analyze_with_handler(
    built_in: &AnalysisOutput,
    handler: MethodRouter,
    analysis_timeout: Duration,
) -> AnalysisOutput {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let base_url = format!("http://{}/v1", listener.local_addr().unwrap());
    let router = Router::new().route("/v1/chat/completions", handler);
    tokio::spawn(axum::serve(listener, router).into_future());

    let settings = VisionSettings {
        vision_model_url: Some(base_url.parse().unwrap()),
        vision_model_name: Some("test-model".to_owned()),
    };
    let analyzer = settings
        .wrap_analyzer(Arc::new(FixedAnalyzer(built_in.clone())), analysis_timeout)
        .unwrap();
    analyzer.analyze(build_input()).await.unwrap()
}

fn build_input() -> AnalysisInput {
    AnalysisInput {
        photos: vec![Photo {
            slot: PhotoSlot::Equipment,
            bytes: b"photo".to_vec(),
        }],
        asset_type_name: "Pump".to_owned(),
        field_definitions: vec![FieldDefinition {
            key: "stages".to_owned(),
            label: "Stages".to_owned(),
            kind: FieldKind::Number,
        }],
    }
}
