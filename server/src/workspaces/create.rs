use chrono::Utc;
use platemark_entity::{
    member::{self, MemberStatus, Role},
    user,
    workspace::{self, Plan},
};
use sea_orm::DatabaseConnection;
use uuid::Uuid;

use crate::{
    asset_types::build_starter_types,
    credits::{CreditCause, change_credit_balance},
    error::ApiResult,
    write_transaction::WriteTransaction,
};

const SIGN_UP_CREDITS: i32 = 10;
const DEFAULT_CURRENCY: &str = "EUR";

/// Creates a free workspace with the starter asset types and the sign-up credits. Returns its id.
pub async fn create_workspace(
    database: &DatabaseConnection,
    owner: &user::Model,
    name: &str,
) -> ApiResult<Uuid> {
    let workspace_id = Uuid::new_v4();
    let now = Utc::now();
    let workspace = workspace::Model {
        id: workspace_id,
        name: name.trim().to_owned(),
        plan: Plan::Free,
        plan_expires_at: None,
        credits: 0,
        currency: DEFAULT_CURRENCY.to_owned(),
        last_change_timestamp: now,
        created_at: now,
        version: 0,
        updated_at: now,
        deleted_at: None,
    };
    let member = member::Model {
        id: Uuid::new_v4(),
        workspace_id,
        user_id: Some(owner.id),
        email: owner.email.clone(),
        role: Role::Owner,
        status: MemberStatus::Active,
        created_at: now,
        ..Default::default()
    };
    let mut transaction = WriteTransaction::begin_with_new_workspace(database, workspace).await?;
    transaction.save_record(member).await?;
    transaction
        .save_records(&mut build_starter_types(workspace_id))
        .await?;
    change_credit_balance(&mut transaction, SIGN_UP_CREDITS, CreditCause::SignUp).await?;
    transaction.commit().await?;
    Ok(workspace_id)
}
