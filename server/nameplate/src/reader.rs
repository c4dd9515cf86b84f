use std::path::Path;

use crate::error::{AnalysisError, LoadError};
use crate::extraction::{extract_fields, find_identifier_lines};
use crate::recognition::{RecognitionEngine, RecognizedPhoto};
use crate::types::{AnalysisInput, AnalysisOutput};

/// The loaded models and their thread pool.
pub struct NameplateReader {
    engine: RecognitionEngine,
}

impl NameplateReader {
    /// Loads the detector, the recognizer and the key file from `model_directory`, and checks that
    /// both models run and that the key file matches the recognizer's class count.
    pub fn load(model_directory: &Path, thread_count: usize) -> Result<Self, LoadError> {
        Ok(Self {
            engine: RecognitionEngine::load(model_directory, thread_count)?,
        })
    }

    /// Proposes field values from all photos of `input`. Blocks for seconds per photo.
    pub fn analyze(&self, input: &AnalysisInput) -> Result<AnalysisOutput, AnalysisError> {
        self.propose_fields(input, &mut self.recognize_photos(input)?)
    }

    /// The first stage of `analyze`, which takes nearly all of its time.
    pub fn recognize_photos(
        &self,
        input: &AnalysisInput,
    ) -> Result<Vec<RecognizedPhoto>, AnalysisError> {
        input
            .photos
            .iter()
            .map(|photo| self.engine.recognize_photo(photo))
            .collect()
    }

    /// The second stage of `analyze`. `photos` is the result of `recognize_photos` for `input`,
    /// and receives the verified readings of the lines that hold an identifier.
    pub fn propose_fields(
        &self,
        input: &AnalysisInput,
        photos: &mut [RecognizedPhoto],
    ) -> Result<AnalysisOutput, AnalysisError> {
        // A verified reading can make another line the best candidate.
        while self.verify_identifier_lines(input, photos)? > 0 {}
        Ok(extract_fields(
            photos,
            &input.asset_type_name,
            &input.field_definitions,
        ))
    }

    /// Returns the number of lines that were not verified before.
    fn verify_identifier_lines(
        &self,
        input: &AnalysisInput,
        photos: &mut [RecognizedPhoto],
    ) -> Result<usize, AnalysisError> {
        let identifier_lines = find_identifier_lines(photos, &input.field_definitions);
        let mut line_count = 0;
        for (photo_index, (photo, recognized)) in input.photos.iter().zip(photos).enumerate() {
            let lines: Vec<_> = (0..)
                .zip(&mut recognized.lines)
                .filter(|(line_index, line)| {
                    !line.is_verified && identifier_lines.contains(&(photo_index, *line_index))
                })
                .map(|(_, line)| line)
                .collect();
            line_count += lines.len();
            if !lines.is_empty() {
                self.engine.verify_lines(photo, lines)?;
            }
        }
        Ok(line_count)
    }
}
