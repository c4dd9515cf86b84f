use platemark_entity::{asset_type, custom_fields::FieldDef};
use platemark_register::{
    KnownField, MappedCell, ProblemCode, RowProblem, find_known_field, normalize_name,
};

use crate::{imports::known_fields::list_type_fields, validation::MAX_FIELDS_PER_TYPE};

/// An asset type with the names by which a register refers to it and its fields.
#[derive(Clone)]
pub struct CachedType {
    pub model: asset_type::Model,
    pub normalized_name: String,
    fields: Vec<KnownField>,
    currency: String,
}

impl CachedType {
    pub fn new(model: asset_type::Model, currency: &str) -> Self {
        Self {
            normalized_name: normalize_name(&model.name),
            fields: list_type_fields(&model, currency),
            currency: currency.to_owned(),
            model,
        }
    }

    pub fn find_field_by_label(&self, label: &str) -> Option<&FieldDef> {
        self.find_field_by_key(&find_known_field(&self.fields, label)?.key)
    }

    pub fn find_field_by_key(&self, key: &str) -> Option<&FieldDef> {
        self.model
            .field_defs
            .0
            .iter()
            .find(|field_def| field_def.key == key)
    }

    /// Adds or replaces the field that `cell` needs.
    pub fn store_field(
        &mut self,
        field_def: FieldDef,
        cell: &MappedCell,
    ) -> Result<(), RowProblem> {
        let field_defs = &mut self.model.field_defs.0;
        match field_defs
            .iter()
            .position(|other| other.key == field_def.key)
        {
            Some(index) => field_defs[index] = field_def,
            None if field_defs.len() < MAX_FIELDS_PER_TYPE => field_defs.push(field_def),
            None => {
                let name = &self.model.name;
                let predicate =
                    format!("needs a new field, but “{name}” already has {MAX_FIELDS_PER_TYPE}.");
                return Err(cell.build_problem(ProblemCode::LimitExceeded, &predicate));
            }
        }
        self.fields = list_type_fields(&self.model, &self.currency);
        Ok(())
    }
}
