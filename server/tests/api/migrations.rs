//! Rows that an earlier release stored, after the later migrations.

use platemark_entity::search_entry;
use platemark_migration::Migrator;
use platemark_server::search::BLANK_KEY;
use sea_orm::{ConnectionTrait, DatabaseConnection, EntityTrait, QueryOrder};
use sea_orm_migration::MigratorTrait;
use sqlx::PgPool;

use crate::support::*;

const MIGRATION_COUNT_OF_0_1_0: u32 = 8;

const SEARCH_ENTRIES_SQL: &str = r#"
    ALTER TABLE search_entries DROP CONSTRAINT search_entries_asset_id_fkey;
    INSERT INTO search_entries
    SELECT id, id, id, id, now(), now(), NULL, '', 'good', '1', name, '', '', '', '', keys::jsonb
    FROM (VALUES
        (gen_random_uuid(), 'a', '{"barcode": "0242", "capturedAt": "2024", "customFields.x": "y"}'),
        (gen_random_uuid(), 'b', '{"barcode": "0243"}'),
        (gen_random_uuid(), 'c', '{}')
    ) AS entries (id, name, keys)"#;

#[tokio::test]
async fn barcode_and_capture_keys_move_to_their_columns() {
    let database = TestDatabase::acquire_without_tables().await;
    let connection = DatabaseConnection::from(PgPool::connect_lazy_with(database.get_options()));
    Migrator::up(&connection, Some(MIGRATION_COUNT_OF_0_1_0))
        .await
        .unwrap();
    connection
        .execute_unprepared(SEARCH_ENTRIES_SQL)
        .await
        .unwrap();

    Migrator::up(&connection, None).await.unwrap();

    let select = search_entry::Entity::find().order_by_asc(search_entry::Column::NameKey);
    let entries = select.all(&connection).await.unwrap();
    let keys: Vec<_> = entries
        .iter()
        .map(|entry| {
            json!([
                entry.barcode_key,
                entry.captured_at_key,
                entry.unindexed_keys
            ])
        })
        .collect();
    let expected_keys = [
        json!(["0242", "2024", { "customFields.x": "y" }]),
        json!(["0243", BLANK_KEY, {}]),
        json!([BLANK_KEY, BLANK_KEY, {}]),
    ];
    assert_eq!(keys, expected_keys);
}
