use super::*;

const POLICY: Policy = WorkspaceRecord(Owner);

pub fn list_operations() -> Vec<Operation> {
    vec![
        Operation::for_update("members", POLICY, invite_member),
        Operation::for_deletion("members", POLICY, invite_member),
        Operation::for_restore("members", POLICY, invite_member),
        Operation::new("POST /members/{id}/resend", POLICY, async |case| {
            let path = format!("/members/{}/resend", get_id(&invite_member(case).await));
            case.caller.post(&path, &json!({})).await
        }),
    ]
}

async fn invite_member(case: &Case) -> Value {
    let fields = json!({ "email": generate_email(), "role": "viewer" });
    case.owner.create_record("members", fields).await
}
