//! Signs users in and adds members.

use platemark_entity::member;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};

use super::*;

pub fn generate_email() -> String {
    format!("member-{}@example.com", Uuid::new_v4().simple())
}

impl TestClient {
    pub async fn get_member(&self) -> Value {
        self.pull_changes().await["currentMember"].take()
    }

    pub async fn delete_account(&self, workspace_ids: &[Uuid]) -> TestResponse {
        let request = self.build_request(Method::DELETE, "/account");
        send_request(request.json(&json!({ "deleteWorkspaceIds": workspace_ids }))).await
    }
}

impl TestServer {
    /// Requests a sign-in code and reads it from the recorded mail.
    pub async fn request_code(&self, email: &str) -> String {
        let response = self
            .anonymous
            .post("/auth/code", &json!({ "email": email }))
            .await;
        assert_eq!(
            response.status,
            StatusCode::NO_CONTENT,
            "{}",
            response.text()
        );
        self.mailer.list_mail(email).await[0].subject[..6].to_owned()
    }

    /// Signs in as the owner of another new workspace.
    pub async fn sign_up(&self, email: &str) -> TestClient {
        self.sign_in(email, json!({ "workspaceName": "Northside Surveys" }))
            .await
    }

    /// `choice` holds the `workspaceName` or the `workspaceId` to send, if any.
    pub async fn sign_in(&self, email: &str, choice: Value) -> TestClient {
        let code = self.request_code(email).await;
        let body = merge_json(&choice, json!({ "email": email, "code": code }));
        self.anonymous.with_session(
            self.anonymous
                .post("/auth/verify", &body)
                .await
                .expect_json(),
        )
    }

    /// Puts the owner's workspace on the pro plan, adds a member to it and signs that member in.
    pub async fn add_member(&self, role: Role, inventory_ids: Option<Vec<Uuid>>) -> TestClient {
        let email = generate_email();
        self.owner.set_plan(json!({ "plan": "pro" })).await;
        self.store_invitation(&email, role, inventory_ids).await;
        self.sign_in(&email, json!({ "workspaceId": self.owner.workspace_id() }))
            .await
    }

    pub async fn store_invitation(
        &self,
        email: &str,
        role: Role,
        inventory_ids: Option<Vec<Uuid>>,
    ) {
        self.store_member(member::Model {
            id: Uuid::new_v4(),
            workspace_id: self.owner.workspace_id(),
            email: email.to_owned(),
            role,
            inventory_ids,
            inviter_email: Some(OWNER_EMAIL.to_owned()),
            created_at: chrono::Utc::now(),
            ..Default::default()
        })
        .await;
    }

    pub async fn update_member(&self, client: &TestClient, edit: impl FnOnce(&mut member::Model)) {
        let select = member::Entity::find()
            .filter(member::Column::WorkspaceId.eq(client.workspace_id()))
            .filter(member::Column::Email.eq(client.email()));
        let mut member = select.one(&self.state.database).await.unwrap().unwrap();
        edit(&mut member);
        self.store_member(member).await;
    }

    pub async fn revoke_member(&self, client: &TestClient) {
        self.update_member(client, |member| {
            member.status = member::MemberStatus::Revoked
        })
        .await;
    }

    async fn store_member(&self, member: member::Model) {
        let mut transaction = self.state.begin_write(member.workspace_id).await.unwrap();
        transaction.save_record(member).await.unwrap();
        transaction.commit().await.unwrap();
    }
}
