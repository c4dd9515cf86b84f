//! The products, whose ids are the same in both stores.

use platemark_entity::workspace::Plan;
use sea_orm::Iterable;

use super::dto::{CreditPack, PlanOffer};
use crate::{
    error::{ApiError, ApiResult},
    problem::ErrorCode,
};

#[derive(Clone, Copy, PartialEq)]
pub enum Product {
    Subscription(Plan),
    Credits(i32),
}

const PRODUCTS: [(&str, Product); 5] = [
    ("plan_pro_monthly", Product::Subscription(Plan::Pro)),
    (
        "plan_business_monthly",
        Product::Subscription(Plan::Business),
    ),
    ("credits_50", Product::Credits(50)),
    ("credits_250", Product::Credits(250)),
    ("credits_1000", Product::Credits(1_000)),
];

pub fn get_product(product_id: &str) -> ApiResult<Product> {
    match PRODUCTS.into_iter().find(|&(id, _)| id == product_id) {
        Some((_, product)) => Ok(product),
        None => Err(ApiError::for_field(
            ErrorCode::InvalidReceipt,
            "productId",
            "is not in the catalog",
        )),
    }
}

pub fn list_plan_offers() -> Vec<PlanOffer> {
    Plan::iter()
        .map(|plan| PlanOffer {
            plan,
            inventory_limit: plan.get_inventory_limit(),
            allows_members: plan.allows_members(),
            product_id: PRODUCTS
                .into_iter()
                .find(|&(_, product)| product == Product::Subscription(plan))
                .map(|(id, _)| id.to_owned()),
        })
        .collect()
}

pub fn list_credit_packs() -> Vec<CreditPack> {
    PRODUCTS
        .into_iter()
        .filter_map(|(id, product)| match product {
            Product::Credits(credit_count) => Some(CreditPack {
                product_id: id.to_owned(),
                credit_count,
            }),
            Product::Subscription(_) => None,
        })
        .collect()
}
