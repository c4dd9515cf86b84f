//! The operator's commands that change a workspace without a store purchase.

use chrono::{NaiveDate, NaiveTime};
use platemark_entity::{member::Role, workspace::Plan};
use platemark_server::{
    auth::memberships::Memberships,
    billing::set_plan,
    credits::{CreditCause, change_credit_balance},
    validation::normalize_email,
    write_transaction::{WriteCoordinator, WriteTransaction},
};
use sea_orm::{ActiveEnum, DatabaseConnection};
use uuid::Uuid;

use super::DatabaseArguments;

#[derive(clap::Args)]
pub struct SetPlanArguments {
    #[command(flatten)]
    target: WorkspaceArguments,

    /// free, pro or business
    #[arg(value_parser = parse_plan)]
    plan: Plan,

    /// The day (YYYY-MM-DD, UTC) on which the workspace returns to the free plan
    #[arg(long)]
    expires_on: Option<NaiveDate>,
}

impl SetPlanArguments {
    pub async fn run(self) -> anyhow::Result<()> {
        let expires_at = self
            .expires_on
            .map(|date| date.and_time(NaiveTime::MIN).and_utc());
        let mut transaction = self.target.begin_write().await?;
        set_plan(&mut transaction, self.plan, expires_at).await?;
        commit_and_report(transaction).await
    }
}

#[derive(clap::Args)]
pub struct GrantCreditsArguments {
    #[command(flatten)]
    target: WorkspaceArguments,

    /// The number of credits to add
    #[arg(value_parser = clap::value_parser!(i32).range(1..))]
    credit_count: i32,
}

impl GrantCreditsArguments {
    pub async fn run(self) -> anyhow::Result<()> {
        let mut transaction = self.target.begin_write().await?;
        change_credit_balance(&mut transaction, self.credit_count, CreditCause::Operator).await?;
        commit_and_report(transaction).await
    }
}

#[derive(clap::Args)]
struct WorkspaceArguments {
    /// The workspace's id, or the e-mail address of its owner
    workspace: String,

    #[command(flatten)]
    database: DatabaseArguments,
}

impl WorkspaceArguments {
    async fn begin_write(&self) -> anyhow::Result<WriteTransaction> {
        let database = self.database.connect().await?;
        let workspace_id = match self.workspace.parse() {
            Ok(id) => id,
            Err(_) => get_owned_workspace_id(&database, &normalize_email(&self.workspace)).await?,
        };
        Ok(WriteTransaction::begin(&database, &WriteCoordinator::default(), workspace_id).await?)
    }
}

async fn get_owned_workspace_id(
    database: &DatabaseConnection,
    email: &str,
) -> anyhow::Result<Uuid> {
    let mut memberships = Memberships::load(database, email).await?.list_active();
    memberships.retain(|membership| membership.role == Role::Owner);
    match &memberships[..] {
        [] => anyhow::bail!("{email} owns no workspace"),
        [membership] => Ok(membership.workspace_id),
        _ => {
            let choices: Vec<String> = memberships
                .iter()
                .map(|each| format!("{} ({})", each.workspace_id, each.workspace_name))
                .collect();
            anyhow::bail!(
                "{email} owns several workspaces; pass one id: {}",
                choices.join(", ")
            )
        }
    }
}

async fn commit_and_report(transaction: WriteTransaction) -> anyhow::Result<()> {
    let workspace = transaction.workspace().clone();
    transaction.commit().await?;
    println!(
        "{:?} is on the {} plan and has {} credits.",
        workspace.name,
        workspace.get_effective_plan().to_value(),
        workspace.credits
    );
    Ok(())
}

fn parse_plan(name: &str) -> serde_json::Result<Plan> {
    serde_json::from_value(name.into())
}
