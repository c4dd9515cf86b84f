//! The only module that calls the ONNX runtime.

use std::path::Path;
use std::sync::Arc;

use rten::RunOptions;
pub use rten::ThreadPool;
use rten_tensor::NdTensor;

use crate::error::{AnalysisError, LoadError};

pub struct OnnxModel {
    model: rten::Model,
    thread_pool: Arc<ThreadPool>,
}

impl OnnxModel {
    pub fn load(path: &Path, thread_pool: Arc<ThreadPool>) -> Result<Self, LoadError> {
        let model = rten::ModelOptions::with_all_ops()
            .prepack_weights(true)
            .load_file(path)
            .map_err(|error| LoadError::Model {
                path: path.to_owned(),
                source: error.into(),
            })?;
        Ok(Self { model, thread_pool })
    }

    /// Runs the model on `input`, whose dimensions are batch, channel, row and column.
    pub fn run<const OUTPUT_RANK: usize>(
        &self,
        input: NdTensor<f32, 4>,
    ) -> Result<NdTensor<f32, OUTPUT_RANK>, AnalysisError> {
        // rten's default thread pool ignores the CPU affinity of the process.
        let options = RunOptions::default().with_thread_pool(Some(self.thread_pool.clone()));
        Ok(self
            .model
            .run_one(input.into(), Some(options))?
            .try_into()?)
    }
}
