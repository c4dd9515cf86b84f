//! Converts the register library's types, which the entity crate does not know, for JSON columns.

use serde::{Serialize, de::DeserializeOwned};
use serde_json::Value;

pub fn encode_column(value: &impl Serialize) -> anyhow::Result<Value> {
    Ok(serde_json::to_value(value)?)
}

pub fn decode_column<T: DeserializeOwned>(column: &Value) -> anyhow::Result<T> {
    Ok(T::deserialize(column)?)
}
