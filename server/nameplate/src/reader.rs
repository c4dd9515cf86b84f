use std::path::Path;

use crate::error::{AnalysisError, LoadError};
use crate::extraction::extract_fields;
use crate::recognition::{RecognisedPhoto, RecognitionEngine};
use crate::types::{AnalysisInput, AnalysisOutput};

/// The loaded models and their thread pool.
pub struct NameplateReader {
    engine: RecognitionEngine,
}

impl NameplateReader {
    /// Loads the detector, the recogniser and the key file from `model_directory`, and checks that
    /// both models run and that the key file matches the recogniser's class count.
    pub fn load(model_directory: &Path, thread_count: usize) -> Result<Self, LoadError> {
        Ok(Self {
            engine: RecognitionEngine::load(model_directory, thread_count)?,
        })
    }

    /// Proposes field values from all photos of `input`. Blocks for seconds per photo.
    pub fn analyse(&self, input: &AnalysisInput) -> Result<AnalysisOutput, AnalysisError> {
        Ok(extract_fields(&self.recognise_photos(input)?))
    }

    /// The first stage of `analyse`, which takes nearly all of its time.
    pub fn recognise_photos(
        &self,
        input: &AnalysisInput,
    ) -> Result<Vec<RecognisedPhoto>, AnalysisError> {
        input
            .photos
            .iter()
            .map(|photo| self.engine.recognise_photo(photo))
            .collect()
    }
}
