//! In-process values that exist once for each workspace, for as long as they are in use.

use std::{
    collections::HashMap,
    sync::{Arc, Mutex, MutexGuard, PoisonError, Weak},
};

use uuid::Uuid;

#[derive(Default)]
pub struct WorkspaceMap<T>(Mutex<HashMap<Uuid, Weak<T>>>);

impl<T: Default> WorkspaceMap<T> {
    pub fn get_or_create(&self, workspace_id: Uuid) -> Arc<T> {
        let mut entries = self.lock_entries();
        if let Some(value) = entries.get(&workspace_id).and_then(Weak::upgrade) {
            return value;
        }
        entries.retain(|_, value| value.strong_count() > 0);
        let value = Arc::default();
        entries.insert(workspace_id, Arc::downgrade(&value));
        value
    }

    pub fn get(&self, workspace_id: Uuid) -> Option<Arc<T>> {
        self.lock_entries().get(&workspace_id)?.upgrade()
    }

    pub fn list_values(&self) -> Vec<Arc<T>> {
        self.lock_entries()
            .values()
            .filter_map(Weak::upgrade)
            .collect()
    }

    fn lock_entries(&self) -> MutexGuard<'_, HashMap<Uuid, Weak<T>>> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
