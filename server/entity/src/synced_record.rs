//! What the records that `GET /sync` delivers have in common.

use sea_orm::{FromQueryResult, entity::prelude::*};

pub trait SyncedRecord: ModelTrait + FromQueryResult + Sync {
    /// The record's name in error messages.
    const NAME: &'static str;

    type ActiveModel: ActiveModelTrait<Entity = Self::Entity> + From<Self> + Send;

    fn id(&self) -> Uuid;
    fn workspace_id(&self) -> Uuid;
    /// The inventory whose permission covers this record, or `None` for a workspace-wide record.
    fn inventory_id(&self) -> Option<Uuid>;
    /// 0 until the record is first stored.
    fn version(&self) -> i32;
    fn is_deleted(&self) -> bool;
    fn set_deleted_at(&mut self, deleted_at: Option<DateTimeUtc>);
    fn increment_version(&mut self, updated_at: DateTimeUtc);
}

/// Implements [`SyncedRecord`] for the `Model` of the calling module.
macro_rules! impl_synced_record {
    ($name:literal, inventory_id: |$record:pat_param| $inventory_id:expr) => {
        impl $crate::SyncedRecord for Model {
            const NAME: &'static str = $name;

            type ActiveModel = ActiveModel;

            fn id(&self) -> Uuid {
                self.id
            }

            fn workspace_id(&self) -> Uuid {
                self.workspace_id
            }

            fn inventory_id(&self) -> Option<Uuid> {
                let $record = self;
                $inventory_id
            }

            fn version(&self) -> i32 {
                self.version
            }

            fn is_deleted(&self) -> bool {
                self.deleted_at.is_some()
            }

            fn set_deleted_at(&mut self, deleted_at: Option<DateTimeUtc>) {
                self.deleted_at = deleted_at;
            }

            fn increment_version(&mut self, updated_at: DateTimeUtc) {
                self.version += 1;
                self.updated_at = updated_at;
            }
        }
    };
}

pub(crate) use impl_synced_record;
