use std::{
    borrow::Cow,
    collections::{BTreeMap, BTreeSet},
    mem,
};

use chrono::{DateTime, Utc};
use platemark_entity::{asset_type, custom_fields::FieldDef, workspace};
use platemark_register::{CustomField, derive_field_key, normalize_name, truncate_text};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use uuid::Uuid;

use super::cached_type::CachedType;
use crate::{
    error::ApiResult, imports::known_fields::to_field_kind, validation::MAX_SHORT_TEXT_LENGTH,
    write_transaction::WriteTransaction,
};

/// The starter type of a new asset whose row names none.
const DEFAULT_TYPE_NAME: &str = "General";

/// The workspace's asset types, with the changes that the current batch needs.
pub struct TypeCatalog {
    workspace_id: Uuid,
    currency: String,
    /// Deleted types are included, because their assets keep them.
    types: BTreeMap<Uuid, CachedType>,
    unsaved_ids: BTreeSet<Uuid>,
}

impl TypeCatalog {
    pub fn new(workspace: &workspace::Model) -> Self {
        Self {
            workspace_id: workspace.id,
            currency: workspace.currency.clone(),
            types: BTreeMap::new(),
            unsaved_ids: BTreeSet::new(),
        }
    }

    /// Also reads back the versions of the types that the previous batch saved.
    pub async fn load_changes(
        &mut self,
        connection: &impl ConnectionTrait,
        since: DateTime<Utc>,
    ) -> ApiResult<()> {
        let select = asset_type::Entity::find()
            .filter(asset_type::Column::WorkspaceId.eq(self.workspace_id))
            .filter(asset_type::Column::UpdatedAt.gte(since));
        for model in select.all(connection).await? {
            self.types
                .insert(model.id, CachedType::new(model, &self.currency));
        }
        Ok(())
    }

    pub fn store_type(&mut self, asset_type: CachedType) {
        self.unsaved_ids.insert(asset_type.model.id);
        self.types.insert(asset_type.model.id, asset_type);
    }

    pub async fn save_changes(&mut self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        let unsaved_ids = mem::take(&mut self.unsaved_ids);
        let mut models: Vec<_> = unsaved_ids
            .iter()
            .map(|id| self.types[id].model.clone())
            .collect();
        transaction.save_records(&mut models).await
    }

    /// The asset's current type unless `name` differs, else the type of that name, else a new one.
    pub fn select_type(&self, name: Option<&str>, current_type_id: Uuid) -> Cow<'_, CachedType> {
        let normalized_name = normalize_name(name.unwrap_or(DEFAULT_TYPE_NAME));
        let has_name = |asset_type: &&CachedType| asset_type.normalized_name == normalized_name;
        let current_type = self
            .types
            .get(&current_type_id)
            .filter(|current| name.is_none() || has_name(current));
        let mut active_types = self
            .types
            .values()
            .filter(|asset_type| asset_type.model.deleted_at.is_none());
        if let Some(asset_type) = current_type.or_else(|| active_types.find(has_name)) {
            return Cow::Borrowed(asset_type);
        }
        let model = asset_type::Model {
            id: Uuid::new_v4(),
            workspace_id: self.workspace_id,
            name: name.unwrap_or(DEFAULT_TYPE_NAME).to_owned(),
            ..Default::default()
        };
        Cow::Owned(CachedType::new(model, &self.currency))
    }

    /// The definition that `field` has in `asset_type`, or would get there. Types share the key of
    /// a field, so that its values still show when an asset changes its type.
    pub fn select_field(&self, asset_type: &CachedType, field: &CustomField) -> FieldDef {
        if let Some(field_def) = asset_type.find_field_by_label(&field.label) {
            return field_def.clone();
        }
        let Some(shared) = self.find_shared_field(field) else {
            return FieldDef {
                key: self.generate_key(&field.label, asset_type),
                label: truncate_text(&field.label, MAX_SHORT_TEXT_LENGTH).to_owned(),
                kind: to_field_kind(field.kind),
                options: None,
                required: false,
            };
        };
        let renamed = asset_type.find_field_by_key(&shared.key).cloned();
        renamed.unwrap_or_else(|| FieldDef {
            required: false,
            ..shared.clone()
        })
    }

    fn find_shared_field(&self, field: &CustomField) -> Option<&FieldDef> {
        let mut same_label_fields = self
            .types
            .values()
            .filter_map(|asset_type| asset_type.find_field_by_label(&field.label));
        match &field.key {
            Some(key) => same_label_fields
                .find(|other| other.key == *key)
                .or_else(|| self.find_key(key)),
            None => same_label_fields.find(|other| other.kind == to_field_kind(field.kind)),
        }
    }

    fn find_key(&self, key: &str) -> Option<&FieldDef> {
        self.types
            .values()
            .find_map(|asset_type| asset_type.find_field_by_key(key))
    }

    /// `asset_type` may have fields that the catalog has not stored yet.
    fn generate_key(&self, label: &str, asset_type: &CachedType) -> String {
        let base_key = derive_field_key(label);
        let mut key = base_key.clone();
        let mut suffix = 1;
        while asset_type
            .find_field_by_key(&key)
            .or(self.find_key(&key))
            .is_some()
        {
            suffix += 1;
            key = format!("{base_key}{suffix}");
        }
        key
    }
}
