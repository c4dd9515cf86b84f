use anyhow::Context;
use platemark_server::database::open_connection;
use sqlx::{AssertSqlSafe, postgres::PgConnectOptions};

const UNDEFINED_DATABASE_SQLSTATE: &str = "3D000";

pub async fn create_database_if_absent(options: &PgConnectOptions) -> anyhow::Result<()> {
    match open_connection(options).await {
        Err(error) if is_undefined_database(&error.cause) => {}
        result => return Ok(result.map(drop)?),
    }
    let name = options
        .get_database()
        .context("DATABASE_URL names no database")?;
    let mut connection = open_connection(&options.clone().database("postgres")).await?;
    let sql = format!(
        "CREATE DATABASE \"{}\" ENCODING 'UTF8' TEMPLATE template0",
        name.replace('"', "\"\"")
    );
    sqlx::raw_sql(AssertSqlSafe(sql))
        .execute(&mut connection)
        .await
        .with_context(|| format!("cannot create the database {name} that DATABASE_URL names"))?;
    Ok(())
}

fn is_undefined_database(error: &sqlx::Error) -> bool {
    let code = error.as_database_error().and_then(|error| error.code());
    code.as_deref() == Some(UNDEFINED_DATABASE_SQLSTATE)
}
