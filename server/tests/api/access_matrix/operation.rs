use futures::{FutureExt, future::LocalBoxFuture};

use super::{case::Case, policy::Policy};
use crate::support::{TestResponse, Value};

type SendRequest = Box<dyn for<'a> Fn(&'a Case) -> LocalBoxFuture<'a, TestResponse>>;

pub struct Operation {
    /// The method and the path in the OpenAPI document.
    pub route: String,
    pub policy: Policy,
    pub send_request: SendRequest,
}

impl Operation {
    /// `send_request` arranges records as `case.owner`, then sends a valid request as `case.caller`.
    pub fn new(
        route: &str,
        policy: Policy,
        send_request: impl AsyncFn(&Case) -> TestResponse + Copy + 'static,
    ) -> Self {
        Self {
            route: route.to_owned(),
            policy,
            send_request: Box::new(move |case| {
                async move { send_request(case).await }.boxed_local()
            }),
        }
    }

    pub fn for_update(
        collection: &'static str,
        policy: Policy,
        create_record: impl AsyncFn(&Case) -> Value + Copy + 'static,
    ) -> Self {
        let route = format!("PUT /{collection}/{{id}}");
        Self::new(&route, policy, async move |case| {
            let record = create_record(case).await;
            case.caller.put_record(collection, &record).await
        })
    }

    pub fn for_deletion(
        collection: &'static str,
        policy: Policy,
        create_record: impl AsyncFn(&Case) -> Value + Copy + 'static,
    ) -> Self {
        let route = format!("DELETE /{collection}/{{id}}");
        Self::new(&route, policy, async move |case| {
            let record = create_record(case).await;
            case.caller.delete_record(collection, &record).await
        })
    }

    pub fn for_restore(
        collection: &'static str,
        policy: Policy,
        create_record: impl AsyncFn(&Case) -> Value + Copy + 'static,
    ) -> Self {
        let route = format!("POST /{collection}/{{id}}/restore");
        Self::new(&route, policy, async move |case| {
            let record = create_record(case).await;
            case.owner
                .delete_record(collection, &record)
                .await
                .expect_json();
            case.caller.restore_record(collection, &record).await
        })
    }
}
