//! The subcommands of the production binary.

mod billing;
mod serve;

use std::path::PathBuf;

use anyhow::Context;
use platemark_server::{build_openapi, database::connect_database, sync::renew_sync_epoch};
use sea_orm::DatabaseConnection;

/// The Platemark server. Every option can also be set by its environment variable.
#[derive(clap::Parser)]
#[command(version)]
pub enum Command {
    /// Migrates the database, then serves the API and runs jobs
    Serve(Box<serve::ServeArguments>),
    /// Sets a workspace's plan
    SetPlan(billing::SetPlanArguments),
    /// Adds credits to a workspace's balance
    GrantCredits(billing::GrantCreditsArguments),
    /// Makes every device pull all records again. Run it after restoring a backup
    RenewSyncEpoch(DatabaseArguments),
    /// Writes the OpenAPI document
    WriteOpenapi { output_path: PathBuf },
}

impl Command {
    pub async fn run(self) -> anyhow::Result<()> {
        match self {
            Self::Serve(arguments) => serve::serve_api(*arguments).await?,
            Self::SetPlan(arguments) => arguments.run().await?,
            Self::GrantCredits(arguments) => arguments.run().await?,
            Self::RenewSyncEpoch(database) => {
                let sync_epoch = renew_sync_epoch(&database.connect().await?).await?;
                println!("The sync epoch is now {sync_epoch}.");
            }
            Self::WriteOpenapi { output_path } => {
                std::fs::write(output_path, build_openapi().to_pretty_json()? + "\n")?;
            }
        }
        Ok(())
    }
}

#[derive(clap::Args)]
pub struct DatabaseArguments {
    /// The address of the PostgreSQL database, such as postgres://user:password@host/platemark
    #[arg(long, env, hide_env_values = true)]
    database_url: String,

    /// The maximum number of pooled connections. The notification listener uses one more
    #[arg(long, env, default_value_t = 20, value_parser = clap::value_parser!(u32).range(4..))]
    database_pool_size: u32,
}

impl DatabaseArguments {
    async fn connect(&self) -> anyhow::Result<DatabaseConnection> {
        let options = self
            .database_url
            .parse()
            .context("DATABASE_URL is invalid")?;
        connect_database(options, self.database_pool_size).await
    }
}
