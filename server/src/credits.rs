//! The credit balance, which changes only together with a `credit_transactions` row.

use platemark_entity::{
    credit_transaction::{self, CreditReason},
    workspace,
};
use sea_orm::{EntityTrait, Set};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    write_transaction::WriteTransaction,
};

/// A unique index admits one transaction for each analysis and each store transaction.
pub enum CreditCause {
    SignUp,
    Analysis { analysis_id: Uuid },
    Purchase { store_transaction_id: String },
    Operator,
}

/// Adds `amount`, which is negative for a charge, to the balance of the transaction's workspace.
pub async fn change_credit_balance(
    transaction: &mut WriteTransaction,
    amount: i32,
    cause: CreditCause,
) -> ApiResult<()> {
    let balance = transaction.workspace().credits;
    let Some(balance_after) = balance.checked_add(amount).filter(|sum| *sum >= 0) else {
        let reason = format!("adding {amount} to the balance of {balance} is out of range");
        return Err(ApiError::invalid_field("credits", reason));
    };
    let (reason, analysis_id, store_transaction_id) = match cause {
        CreditCause::SignUp => (CreditReason::SignUp, None, None),
        CreditCause::Analysis { analysis_id } => (CreditReason::Analysis, Some(analysis_id), None),
        CreditCause::Purchase {
            store_transaction_id,
        } => (CreditReason::Purchase, None, Some(store_transaction_id)),
        CreditCause::Operator => (CreditReason::Operator, None, None),
    };
    transaction
        .update_workspace(workspace::ActiveModel {
            credits: Set(balance_after),
            ..Default::default()
        })
        .await?;
    let row = credit_transaction::ActiveModel {
        id: Set(Uuid::now_v7()),
        workspace_id: Set(transaction.workspace().id),
        reason: Set(reason),
        amount: Set(amount),
        balance_after: Set(balance_after),
        analysis_id: Set(analysis_id),
        store_transaction_id: Set(store_transaction_id),
        created_at: Set(transaction.workspace().updated_at),
    };
    credit_transaction::Entity::insert(row)
        .exec_without_returning(transaction)
        .await?;
    Ok(())
}
