//! The cache of `evaluate-nameplates`.

use std::fs;
use std::path::Path;
use std::process::Command;

use tempfile::TempDir;

use crate::recognition::get_model_directory;

fn create_data_directory() -> TempDir {
    let directory = TempDir::new().unwrap();
    let path = directory.path();
    fs::create_dir(path.join("images")).unwrap();
    fs::create_dir(path.join("cache")).unwrap();
    fs::write(
        path.join("images/blank.jpg"),
        include_bytes!("fixtures/blank.jpg"),
    )
    .unwrap();
    fs::write(path.join("labels.jsonl"), r#"{ "file": "blank.jpg" }"#).unwrap();
    directory
}

/// Asserts that the evaluation succeeds, and returns its report.
fn run_evaluation(data_directory: &Path) -> String {
    let output = Command::new(env!("CARGO_BIN_EXE_evaluate-nameplates"))
        .arg(data_directory)
        .arg("--model-directory")
        .arg(get_model_directory())
        .arg("--cache-directory")
        .arg(data_directory.join("cache"))
        .output()
        .unwrap();
    assert!(output.status.success(), "{output:?}");
    String::from_utf8(output.stdout).unwrap()
}

#[test]
fn second_run_reads_the_cache() {
    let directory = create_data_directory();
    run_evaluation(directory.path());

    let report = run_evaluation(directory.path());

    assert!(report.contains("every photo was in the cache"), "{report}");
}

#[test]
fn cache_file_without_a_version_is_ignored() {
    let directory = create_data_directory();
    fs::write(directory.path().join("cache/blank.jpg.json"), "[]").unwrap();

    let report = run_evaluation(directory.path());

    assert!(report.contains("Time for each of 1 photos"), "{report}");
}
