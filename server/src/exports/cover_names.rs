//! Whom a report is for, and whom it is from.

use platemark_entity::inventory;

use crate::access::Access;

/// Returns the inventory's client label, or else the workspace's name.
pub fn get_client_name(inventory: &inventory::Model, access: &Access) -> String {
    let client_label = inventory
        .client_label
        .as_ref()
        .filter(|label| !label.trim().is_empty());
    client_label.unwrap_or(&access.workspace.name).clone()
}

pub fn format_author(access: &Access) -> String {
    format!("{}, {}", access.member.email, access.workspace.name)
}
