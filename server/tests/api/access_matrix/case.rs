use super::policy::Caller;
use crate::support::*;

/// A workspace with one inventory, and the client whose access is under test.
pub struct Case {
    pub server: TestServer,
    /// Arranges records. The caller with the owner role is a second owner.
    pub owner: TestClient,
    pub inventory: Value,
    pub caller: TestClient,
}

impl Case {
    pub async fn create() -> Self {
        let server = TestServer::start().await;
        Self {
            owner: server.owner.clone(),
            inventory: server.owner.create_inventory().await,
            caller: server.anonymous.clone(),
            server,
        }
    }

    pub async fn create_asset(&self) -> Value {
        self.owner.create_asset_in(&self.inventory, json!({})).await
    }

    /// Requests `path` as the caller, with the inventory's id as the `inventoryId` parameter.
    pub async fn get_for_inventory(&self, path: &str) -> TestResponse {
        let inventory_id = get_id(&self.inventory);
        self.caller
            .get(&format!("{path}?inventoryId={inventory_id}"))
            .await
    }
}

pub async fn create_callers(Case { server, owner, .. }: &Case) -> Vec<(Caller, TestClient)> {
    let revoked = server.add_member(Role::Editor, None).await;
    owner
        .delete_record("members", &revoked.get_member().await)
        .await;
    let mut callers = vec![
        (Caller::SignedOut, server.anonymous.clone()),
        (
            Caller::OtherWorkspace,
            server.sign_up("other@example.com").await,
        ),
        (Caller::Revoked, revoked),
    ];
    let other_inventory_id = get_id(&owner.create_inventory().await);
    for role in [Role::Viewer, Role::Editor] {
        let client = server
            .add_member(role, Some(vec![other_inventory_id]))
            .await;
        callers.push((Caller::Restricted(role), client));
    }
    for role in [Role::Viewer, Role::Editor, Role::Owner] {
        callers.push((Caller::Member(role), server.add_member(role, None).await));
    }
    owner
        .set_plan(json!({ "plan": "business", "credits": 1_000 }))
        .await;
    callers
}
