//! Services that a test can pause or make fail.

use std::{
    net::TcpListener,
    sync::{
        Arc,
        atomic::{AtomicUsize, Ordering},
    },
};

use async_trait::async_trait;
use platemark_dev::FakeAnalyzer;
use platemark_nameplate::{AnalysisInput, AnalysisOutput};
use platemark_server::{analyzer::Analyzer, mail::SmtpMailer};
use tokio::sync::Semaphore;

use super::*;

/// Holds every analysis until `resume` is called, and counts them.
pub struct PausedAnalyzer {
    call_count: AtomicUsize,
    permits: Semaphore,
}

impl PausedAnalyzer {
    pub fn new() -> Arc<Self> {
        Arc::new(Self {
            call_count: AtomicUsize::new(0),
            permits: Semaphore::new(0),
        })
    }

    pub async fn start_server() -> (TestServer, Arc<Self>) {
        let analyzer = Self::new();
        let server =
            TestServer::start_with(|_, services| services.analyzer = analyzer.clone()).await;
        (server, analyzer)
    }

    pub fn resume(&self, analysis_count: usize) {
        self.permits.add_permits(analysis_count);
    }

    pub fn get_call_count(&self) -> usize {
        self.call_count.load(Ordering::SeqCst)
    }

    pub async fn wait_for_calls(&self, expected_count: usize) {
        wait_until("the analyzer is called", async || {
            self.get_call_count() >= expected_count
        })
        .await;
    }
}

#[async_trait]
impl Analyzer for PausedAnalyzer {
    async fn analyze(&self, input: AnalysisInput) -> anyhow::Result<AnalysisOutput> {
        self.call_count.fetch_add(1, Ordering::SeqCst);
        self.permits.acquire().await?.forget();
        FakeAnalyzer.analyze(input).await
    }
}

pub fn build_smtp_mailer(listener: &TcpListener) -> Arc<SmtpMailer> {
    let url = format!("smtp://{}", listener.local_addr().unwrap());
    let sender = "Platemark <platemark@example.com>".parse().unwrap();
    Arc::new(SmtpMailer::new(&url, sender).unwrap())
}

/// Returns a mailer whose SMTP server closes every connection.
pub fn build_failing_mailer() -> Arc<SmtpMailer> {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let mailer = build_smtp_mailer(&listener);
    std::thread::spawn(move || listener.incoming().for_each(drop));
    mailer
}
