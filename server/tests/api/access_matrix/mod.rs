//! Sends every API operation as every kind of caller. A new route needs an entry in one of the
//! files that `FEATURES` lists.

mod case;
mod operation;
mod policy;

mod account;
mod assets;
mod audits;
mod auth;
mod billing;
mod exports;
mod imports;
mod inventories;
mod labels;
mod members;
mod sync;

use std::collections::BTreeSet;

use self::{
    case::{Case, create_callers},
    operation::Operation,
    policy::Policy::{self, *},
};
use crate::support::{Role::*, *};

/// Each feature has its own server, and its operations run in order.
const FEATURES: &[fn() -> Vec<Operation>] = &[
    account::list_operations,
    assets::list_operations,
    audits::list_operations,
    auth::list_operations,
    billing::list_operations,
    exports::list_operations,
    imports::list_operations,
    inventories::list_operations,
    labels::list_operations,
    members::list_operations,
    sync::list_operations,
];

/// Describes each response that contradicts its operation's policy.
async fn list_violations(operations: Vec<Operation>) -> Vec<String> {
    let mut case = Case::create().await;
    let callers = create_callers(&case).await;
    let mut violations = Vec::new();
    for operation in operations {
        for (caller, client) in &callers {
            case.caller = client.clone();
            let status = (operation.send_request)(&case).await.status;
            if !operation.policy.is_expected_status(*caller, status) {
                violations.push(format!(
                    "{} answers {status} to {caller:?}",
                    operation.route
                ));
            }
        }
    }
    violations
}

fn list_documented_routes() -> BTreeSet<String> {
    let file = std::fs::read(concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json")).unwrap();
    let document: Value = serde_json::from_slice(&file).unwrap();
    let mut routes = BTreeSet::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        for method in operations.as_object().unwrap().keys() {
            routes.insert(format!("{} {path}", method.to_uppercase()));
        }
    }
    routes
}

#[test]
fn every_documented_operation_has_an_entry() {
    let listed_routes: BTreeSet<String> = FEATURES
        .iter()
        .flat_map(|list_operations| list_operations())
        .map(|operation| operation.route)
        .collect();

    let unmatched_routes = &list_documented_routes() ^ &listed_routes;

    assert!(unmatched_routes.is_empty(), "{unmatched_routes:#?}");
}

#[tokio::test]
async fn every_operation_follows_its_policy() {
    let mut violations = Vec::new();

    for list_operations in FEATURES {
        violations.extend(list_violations(list_operations()).await);
    }

    assert!(violations.is_empty(), "{violations:#?}");
}
