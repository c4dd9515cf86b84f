use std::path::PathBuf;

#[derive(Debug, thiserror::Error)]
pub enum LoadError {
    #[error("cannot load the model file {path}")]
    Model {
        path: PathBuf,
        source: Box<rten::LoadError>,
    },
    #[error("cannot read the key file {path}")]
    KeyFile {
        path: PathBuf,
        source: std::io::Error,
    },
    #[error(
        "the key file {path} defines {key_class_count} classes, but the recognizer has {model_class_count}"
    )]
    ClassCount {
        path: PathBuf,
        key_class_count: usize,
        model_class_count: usize,
    },
    #[error("the model file {path} does not run as the expected PP-OCR model")]
    Incompatible {
        path: PathBuf,
        source: Box<AnalysisError>,
    },
}

#[derive(Debug, thiserror::Error)]
pub enum AnalysisError {
    #[error("cannot decode the photo")]
    Decode(#[from] platemark_imaging::DecodeError),
    #[error("cannot resize the photo or a crop of it")]
    Resize(#[from] platemark_imaging::ResizeError),
    #[error("model inference failed")]
    Inference(#[from] rten::RunError),
    #[error("the model output has an unexpected type or rank")]
    ModelOutput(#[from] rten::TryFromValueError),
}
