use anyhow::Context;
use platemark_server::database::open_connection;
use sqlx::{AssertSqlSafe, postgres::PgConnectOptions};

const UNDEFINED_DATABASE_SQLSTATE: &str = "3D000";

pub async fn create_database_if_absent(options: &PgConnectOptions) -> anyhow::Result<()> {
    match open_connection(options).await {
        Err(error) if is_undefined_database(&error) => {}
        result => return result.map(drop),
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

fn is_undefined_database(error: &anyhow::Error) -> bool {
    let database_error = error
        .downcast_ref()
        .and_then(sqlx::Error::as_database_error);
    database_error
        .and_then(|error| error.code())
        .is_some_and(|code| code == UNDEFINED_DATABASE_SQLSTATE)
}
