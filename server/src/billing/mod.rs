//! Plans and credit packs, and the store purchases that grant them.

mod catalog;
mod credit_history;
pub mod dto;
mod purchases;
mod renewals;
mod routes;
mod settings;
mod subscriptions;
mod verification;

pub use self::{
    renewals::{refresh_google_play_subscriptions, replace_expiring_plans},
    routes::build_router,
    settings::StoreSettings,
    subscriptions::set_plan,
};
