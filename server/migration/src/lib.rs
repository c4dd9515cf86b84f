//! sea-orm-migration.
