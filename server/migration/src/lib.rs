//! Database migrations. Each one is a file in `sql/` and runs in its own transaction.

use sea_orm_migration::prelude::*;

macro_rules! include_migration {
    ($name:literal) => {
        SqlMigration {
            name: $name,
            sql: include_str!(concat!("../sql/", $name, ".sql")),
        }
    };
}

/// Every migration, in the order in which it is applied.
pub const MIGRATIONS: &[SqlMigration] = &[
    include_migration!("0001_accounts"),
    include_migration!("0002_inventories"),
    include_migration!("0003_infrastructure"),
    include_migration!("0004_search"),
    include_migration!("0005_exports"),
    include_migration!("0006_imports"),
    include_migration!("0008_purchases"),
    include_migration!("0009_audits"),
    include_migration!("0010_sort_indexes"),
];

#[derive(Clone, Copy, Hash)]
pub struct SqlMigration {
    name: &'static str,
    sql: &'static str,
}

impl MigrationName for SqlMigration {
    fn name(&self) -> &str {
        self.name
    }
}

#[async_trait::async_trait]
impl MigrationTrait for SqlMigration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        manager
            .get_connection()
            .execute_unprepared(self.sql)
            .await?;
        Ok(())
    }
}

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        MIGRATIONS
            .iter()
            .map(|migration| Box::new(*migration) as Box<dyn MigrationTrait>)
            .collect()
    }
}
