//! The interface to photo analysis, and its implementation on the nameplate library.

use std::{num::NonZeroUsize, path::Path, sync::Arc};

use anyhow::Context;
use async_trait::async_trait;
use platemark_nameplate::{AnalysisInput, AnalysisOutput, NameplateReader};
use tokio::sync::Mutex;

use crate::low_priority::{run_at_low_priority, spawn_at_low_priority};

#[async_trait]
pub trait Analyzer: Send + Sync {
    async fn analyze(&self, input: AnalysisInput) -> anyhow::Result<AnalysisOutput>;
}

pub struct NameplateAnalyzer {
    /// A timeout cannot stop a blocking thread. The mutex keeps the next analysis from running
    /// beside it, since each one takes about 300 MB.
    reader: Arc<Mutex<NameplateReader>>,
}

impl NameplateAnalyzer {
    /// `thread_count` defaults to the number of cores.
    pub fn load(
        model_directory: &Path,
        thread_count: Option<NonZeroUsize>,
    ) -> anyhow::Result<Self> {
        let thread_count = thread_count.map_or_else(std::thread::available_parallelism, Ok)?;
        // Loading starts the threads that analyse.
        let reader =
            run_at_low_priority(|| NameplateReader::load(model_directory, thread_count.get()))
                .with_context(|| {
                    format!(
                        "cannot load the models in OCR_MODEL_DIRECTORY {}",
                        model_directory.display()
                    )
                })?;
        Ok(Self {
            reader: Arc::new(Mutex::new(reader)),
        })
    }
}

#[async_trait]
impl Analyzer for NameplateAnalyzer {
    async fn analyze(&self, input: AnalysisInput) -> anyhow::Result<AnalysisOutput> {
        let reader = Arc::clone(&self.reader).lock_owned().await;
        Ok(spawn_at_low_priority(move || reader.analyze(&input)).await??)
    }
}
