use std::path::PathBuf;

use clap::Parser;
use utoipa::OpenApi;

#[derive(Parser)]
enum Command {
    /// Writes the OpenAPI document.
    WriteOpenapi { output_path: PathBuf },
}

fn main() -> anyhow::Result<()> {
    let Command::WriteOpenapi { output_path } = Command::parse();
    let document = platemark_server::ApiDocument::openapi().to_pretty_json()?;
    Ok(std::fs::write(output_path, document + "\n")?)
}
