//! The production entry point. It has real services only; `dev/` has the stand-ins.

mod commands;

use clap::Parser;
use platemark_server::server::{initialize_logging, report_exit};

#[tokio::main]
async fn main() -> std::process::ExitCode {
    initialize_logging();
    report_exit(commands::Command::parse().run().await)
}
