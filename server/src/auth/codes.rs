//! One-time sign-in codes. An address has one valid code: the last that was sent.

use chrono::{TimeDelta, Utc};
use platemark_entity::sign_in_code::{self, Column};
use sea_orm::{ColumnTrait, EntityTrait, Iterable, QueryFilter, Set, sea_query::OnConflict};
use sha2::{Digest, Sha256};

use crate::{
    database::build_statement,
    error::{ApiError, ApiResult},
    mail::Mail,
    problem::ErrorCode,
    rate_limit::RateLimit,
    state::AppState,
};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPT_COUNT: i32 = 5;
const CODE_RATE_LIMIT: RateLimit = RateLimit {
    name: "sign-in codes",
    max_request_count: 5,
    window_minutes: 15,
};

/// Compares and counts in one statement, so that concurrent attempts cannot exceed the limit.
const ATTEMPT_SQL: &str = "
    UPDATE sign_in_codes
    SET failed_attempt_count = failed_attempt_count + (code_hash <> $2)::integer
    WHERE email = $1
    RETURNING *";

pub async fn send_code(state: &AppState, email: &str) -> ApiResult<()> {
    CODE_RATE_LIMIT
        .count_request(&state.database, email)
        .await?;
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    // A mail job would store the code in plain text, and could not report a failure to the user.
    if let Err(error) = state.mailer.send_mail(&build_code_mail(email, &code)).await {
        tracing::error!("cannot send a sign-in code: {error:#}");
        CODE_RATE_LIMIT
            .refund_request(&state.database, email)
            .await?;
        return Err(ApiError::new(
            ErrorCode::MailUnavailable,
            "the mail server did not accept the message",
        ));
    }
    // Stored only once it is sent, so that a refunded request brings no new attempts.
    let row = sign_in_code::ActiveModel {
        email: Set(email.to_owned()),
        code_hash: Set(hash_code(state, email, &code)),
        failed_attempt_count: Set(0),
        expires_at: Set(Utc::now() + CODE_LIFETIME),
    };
    sign_in_code::Entity::insert(row)
        .on_conflict(
            OnConflict::column(Column::Email)
                .update_columns(Column::iter())
                .to_owned(),
        )
        .exec_without_returning(&state.database)
        .await?;
    Ok(())
}

/// Succeeds when `code` is correct, and leaves it valid. Only a wrong code uses an attempt.
pub async fn check_code(state: &AppState, email: &str, code: &str) -> ApiResult<()> {
    let code_hash = hash_code(state, email, code);
    let stored = sign_in_code::Entity::find()
        .from_raw_sql(build_statement(
            ATTEMPT_SQL,
            [email.into(), code_hash.clone().into()],
        ))
        .one(&state.database)
        .await?
        .filter(|stored| stored.expires_at > Utc::now())
        .ok_or_else(build_expiry_error)?;
    let is_correct = stored.code_hash == code_hash;
    let earlier_failure_count = stored.failed_attempt_count - i32::from(!is_correct);
    if earlier_failure_count >= MAX_ATTEMPT_COUNT {
        let detail = format!("a code allows {MAX_ATTEMPT_COUNT} attempts; request a new one");
        return Err(ApiError::new(ErrorCode::TooManyAttempts, detail));
    }
    if !is_correct {
        return Err(ApiError::for_field(
            ErrorCode::InvalidCode,
            "code",
            "is incorrect",
        ));
    }
    Ok(())
}

/// Of concurrent calls with the same code, exactly one succeeds.
pub async fn consume_code(state: &AppState, email: &str, code: &str) -> ApiResult<()> {
    let result = sign_in_code::Entity::delete_many()
        .filter(Column::Email.eq(email))
        .filter(Column::CodeHash.eq(hash_code(state, email, code)))
        .exec(&state.database)
        .await?;
    if result.rows_affected == 0 {
        return Err(build_expiry_error());
    }
    Ok(())
}

/// Without the secret, a reader of the database could try all million codes.
fn hash_code(state: &AppState, email: &str, code: &str) -> Vec<u8> {
    Sha256::digest(format!(
        "{email}\n{}\n{}",
        code.trim(),
        state.settings.session_secret
    ))
    .to_vec()
}

fn build_expiry_error() -> ApiError {
    ApiError::for_field(
        ErrorCode::CodeExpired,
        "code",
        "has expired or has been used; request a new one",
    )
}

fn build_code_mail(email: &str, code: &str) -> Mail {
    Mail {
        to: email.to_owned(),
        subject: format!("{code} is your Platemark sign-in code"),
        text: format!(
            "Your Platemark sign-in code is {code}.\n\n\
             It works once, for {} minutes. If you didn't ask for it, ignore this e-mail.\n",
            CODE_LIFETIME.num_minutes()
        ),
    }
}
