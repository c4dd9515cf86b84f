use std::path::Path;

use crate::error::{AnalysisError, LoadError};
use crate::extraction::{extract_fields, find_identifier_lines};
use crate::recognition::{DecodedPhoto, RecognitionEngine, RecognizedPhoto};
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
        let decoded_photos = Self::decode_photos(input)?;
        let mut photos = self.recognize_photos(&decoded_photos)?;
        self.propose_fields(input, &decoded_photos, &mut photos)
    }

    /// The first stage of `analyze`.
    pub fn decode_photos(input: &AnalysisInput) -> Result<Vec<DecodedPhoto>, AnalysisError> {
        input.photos.iter().map(DecodedPhoto::decode).collect()
    }

    /// The second stage of `analyze`, which takes nearly all of its time.
    pub fn recognize_photos(
        &self,
        decoded_photos: &[DecodedPhoto],
    ) -> Result<Vec<RecognizedPhoto>, AnalysisError> {
        decoded_photos
            .iter()
            .map(|photo| self.engine.recognize_photo(photo))
            .collect()
    }

    /// The last stage of `analyze`. `photos` is the result of `recognize_photos`,
    /// and receives the verified readings of the lines that hold an identifier.
    pub fn propose_fields(
        &self,
        input: &AnalysisInput,
        decoded_photos: &[DecodedPhoto],
        photos: &mut [RecognizedPhoto],
    ) -> Result<AnalysisOutput, AnalysisError> {
        // A verified reading can make another line the best candidate.
        while self.verify_identifier_lines(input, decoded_photos, photos)? > 0 {}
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
        decoded_photos: &[DecodedPhoto],
        photos: &mut [RecognizedPhoto],
    ) -> Result<usize, AnalysisError> {
        let identifier_lines = find_identifier_lines(photos, &input.field_definitions);
        let mut line_count = 0;
        for (photo_index, (decoded, photo)) in decoded_photos.iter().zip(photos).enumerate() {
            let line_indexes: Vec<_> = (0..photo.lines.len())
                .filter(|index| {
                    !photo.lines[*index].is_verified
                        && identifier_lines.contains(&(photo_index, *index))
                })
                .collect();
            line_count += line_indexes.len();
            self.engine
                .verify_lines(decoded, &mut photo.lines, &line_indexes)?;
        }
        Ok(line_count)
    }
}
