//! The editable asset types that a new workspace starts with.

use platemark_entity::{
    asset_type::{self, AssetTypeIcon as Icon},
    custom_fields::{FieldDef, FieldDefs, FieldKind},
};
use uuid::Uuid;

/// A field's key, label and kind.
type Field = (&'static str, &'static str, FieldKind);

// Analysis fills these keys. Ratings are text, because nameplates print values such as `208/230 V`.
const VOLTAGE: Field = ("voltage", "Voltage", FieldKind::Text);
const POWER: Field = ("power", "Power", FieldKind::Text);
const CURRENT: Field = ("ratedCurrent", "Rated current", FieldKind::Text);
const FREQUENCY: Field = ("frequency", "Frequency", FieldKind::Text);
const SPEED: Field = ("rotationalSpeed", "Speed", FieldKind::Text);
const YEAR: Field = ("manufactureYear", "Year of manufacture", FieldKind::Text);
const REFRIGERANT: Field = ("refrigerant", "Refrigerant", FieldKind::Text);
const IP_RATING: Field = ("ipRating", "IP rating", FieldKind::Text);

const PURCHASE_FIELDS: &[Field] = &[
    ("purchaseDate", "Purchase date", FieldKind::Date),
    ("purchaseCost", "Purchase cost", FieldKind::Number),
];

#[rustfmt::skip]
const STARTER_TYPES: &[(&str, Icon, &[Field])] = &[
    ("General", Icon::General, &[VOLTAGE, POWER, YEAR]),
    ("Motor", Icon::Motor, &[POWER, VOLTAGE, CURRENT, FREQUENCY, SPEED, IP_RATING, YEAR]),
    ("Pump", Icon::Pump, &[POWER, VOLTAGE, CURRENT, FREQUENCY, SPEED, IP_RATING, YEAR]),
    ("HVAC unit", Icon::Hvac, &[POWER, VOLTAGE, CURRENT, FREQUENCY, REFRIGERANT, YEAR]),
    ("Electrical equipment", Icon::Electrical, &[VOLTAGE, CURRENT, POWER, FREQUENCY, IP_RATING, YEAR]),
    ("Machine", Icon::Machine, &[POWER, VOLTAGE, CURRENT, FREQUENCY, YEAR]),
    ("Appliance", Icon::Appliance, &[POWER, VOLTAGE, FREQUENCY, REFRIGERANT, YEAR]),
    ("IT equipment", Icon::It, &[VOLTAGE, CURRENT, POWER, YEAR]),
    ("Furniture", Icon::Furniture, &[]),
    ("Vehicle", Icon::Vehicle, &[POWER, YEAR]),
    ("Safety equipment", Icon::Safety, &[YEAR]),
];

pub fn build_starter_types(workspace_id: Uuid) -> Vec<asset_type::Model> {
    STARTER_TYPES
        .iter()
        .map(|&(name, icon, ratings)| asset_type::Model {
            id: Uuid::now_v7(),
            workspace_id,
            name: name.to_owned(),
            icon,
            field_defs: FieldDefs(
                ratings
                    .iter()
                    .chain(PURCHASE_FIELDS)
                    .map(build_field_def)
                    .collect(),
            ),
            ..Default::default()
        })
        .collect()
}

fn build_field_def(&(key, label, kind): &Field) -> FieldDef {
    FieldDef {
        key: key.to_owned(),
        label: label.to_owned(),
        kind,
        options: None,
        required: false,
    }
}
