//! Inventories and the limit that a plan puts on their number.

mod active;
pub mod dto;
mod routes;
mod save;

pub use self::{
    active::{
        count_active_inventories, get_active_inventory, get_editable_record,
        require_active_inventory,
    },
    routes::build_router,
};
