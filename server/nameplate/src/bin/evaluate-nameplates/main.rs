//! Measures the accuracy, the time and the memory of the analysis on labelled photos.

mod labels;
mod report;
mod scoring;

use std::fs;
use std::path::{Path, PathBuf};
use std::time::{Duration, Instant};

use anyhow::{Context, Result};
use clap::Parser;
use platemark_nameplate::{
    AnalysisInput, AnalysisOutput, FieldDefinition, FieldKind, NameplateReader, Photo, PhotoSlot,
};

use crate::scoring::{RATINGS, score_photo};

/// Part of each cache file's name, so that the files of another version are ignored. Increment it
/// with every change to the format or the results of recognition.
const CACHE_VERSION: u32 = 2;

/// The server's allocator, so that time and memory are measured as they are there.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// Measures the accuracy, the time and the memory of the analysis on labelled photos.
#[derive(Parser)]
struct Arguments {
    /// The directory that holds labels.jsonl and images/
    data_directory: PathBuf,
    /// The directory that holds the two ONNX models and the key file
    #[arg(long, env = "OCR_MODEL_DIRECTORY")]
    model_directory: PathBuf,
    #[arg(long, default_value_t = 2)]
    thread_count: usize,
    /// Stores recognition results by file name and reuses them, for work on extraction
    #[arg(long)]
    cache_directory: Option<PathBuf>,
    /// Prints every proposal
    #[arg(long)]
    verbose: bool,
}

fn main() -> Result<()> {
    let arguments = Arguments::parse();
    let labels = labels::read_labels(&arguments.data_directory.join("labels.jsonl"))?;
    let reader = NameplateReader::load(&arguments.model_directory, arguments.thread_count)?;
    if let Some(directory) = &arguments.cache_directory {
        fs::create_dir_all(directory)
            .with_context(|| format!("cannot create {}", directory.display()))?;
    }

    let mut outcomes = Vec::new();
    let mut durations = Vec::new();
    for label in &labels {
        let photo_path = arguments.data_directory.join("images").join(&label.file);
        let cache_path = arguments
            .cache_directory
            .as_ref()
            .map(|directory| directory.join(format!("{}.v{CACHE_VERSION}.json", label.file)));
        let (output, duration) = analyze_photo(&reader, &photo_path, cache_path.as_deref())
            .with_context(|| format!("cannot analyze {}", photo_path.display()))?;
        if arguments.verbose {
            for proposal in &output.proposals {
                println!(
                    "{} {}: {} ({:.2}) {:?}",
                    label.file,
                    proposal.key,
                    proposal.value,
                    proposal.confidence,
                    proposal.low_confidence_indexes
                );
            }
        }
        outcomes.extend(score_photo(label, &output));
        durations.extend(duration);
    }
    report::print_misses(&outcomes);
    report::print_accuracy(&outcomes);
    report::print_resource_usage(durations);
    Ok(())
}

/// Returns the output, and its duration unless recognition came from the cache.
fn analyze_photo(
    reader: &NameplateReader,
    photo_path: &Path,
    cache_path: Option<&Path>,
) -> Result<(AnalysisOutput, Option<Duration>)> {
    let input = build_input(fs::read(photo_path)?);
    let existing_cache_path = cache_path.filter(|path| path.exists());
    let start_time = Instant::now();
    let decoded_photos = NameplateReader::decode_photos(&input)?;
    let mut photos = match existing_cache_path {
        Some(path) => serde_json::from_slice(&fs::read(path)?)
            .with_context(|| format!("cache file {} is invalid; delete it", path.display()))?,
        None => reader.recognize_photos(&decoded_photos)?,
    };
    let output = reader.propose_fields(&input, &decoded_photos, &mut photos)?;
    let duration = existing_cache_path.is_none().then(|| start_time.elapsed());
    if let Some(path) = cache_path {
        fs::write(path, serde_json::to_vec(&photos)?)?;
    }
    Ok((output, duration))
}

fn build_input(bytes: Vec<u8>) -> AnalysisInput {
    let build_field = |(_, key): (&str, &str)| FieldDefinition {
        key: key.to_owned(),
        label: key.to_owned(),
        kind: FieldKind::Text,
    };
    AnalysisInput {
        photos: vec![Photo {
            slot: PhotoSlot::Nameplate,
            bytes,
        }],
        asset_type_name: "General".to_owned(),
        field_definitions: RATINGS.map(build_field).to_vec(),
    }
}
