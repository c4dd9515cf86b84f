use platemark_server::mail::Mail;

use super::put_incident;
use crate::{public::post_report, support::*};

async fn list_incident_mail(server: &TestServer, recipient: &TestClient) -> Vec<Mail> {
    server.wait_for_jobs().await;
    let mut messages = server.mailer.list_mail(recipient.email()).await;
    messages.retain(|mail| mail.subject.contains("incident"));
    messages
}

async fn report_critical_incident(server: &TestServer, asset: &Value) {
    put_incident(&server.owner, asset, json!({ "priority": "critical" }))
        .await
        .expect_json();
}

#[tokio::test]
async fn only_high_and_critical_reports_are_mailed() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;

    for priority in ["low", "medium", "high", "critical"] {
        put_incident(&server.owner, &asset, json!({ "priority": priority }))
            .await
            .expect_json();
    }

    let messages = list_incident_mail(&server, &server.owner).await;
    let mut subjects: Vec<_> = messages.into_iter().map(|mail| mail.subject).collect();
    subjects.sort();
    assert_eq!(
        subjects,
        [
            "Critical priority incident: Pump 1",
            "High priority incident: Pump 1"
        ]
    );
}

#[tokio::test]
async fn mail_goes_to_the_owner_and_to_editors_with_access() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let other_inventory_id = get_id(&server.owner.create_inventory().await);
    let editor = server.add_member(Role::Editor, None).await;
    let other_editor = server
        .add_member(Role::Editor, Some(vec![other_inventory_id]))
        .await;
    let viewer = server.add_member(Role::Viewer, None).await;
    let revoked_editor = server.add_member(Role::Editor, None).await;
    server.revoke_member(&revoked_editor).await;

    report_critical_incident(&server, &asset).await;

    let mut mail_counts = Vec::new();
    for member in [
        &server.owner,
        &editor,
        &other_editor,
        &viewer,
        &revoked_editor,
    ] {
        mail_counts.push(list_incident_mail(&server, member).await.len());
    }
    assert_eq!(mail_counts, [1, 1, 0, 0, 0]);
}

#[tokio::test]
async fn editor_gets_no_mail_after_a_downgrade() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let editor = server.add_member(Role::Editor, None).await;
    server.owner.set_plan(json!({ "plan": "free" })).await;

    report_critical_incident(&server, &asset).await;

    assert!(list_incident_mail(&server, &editor).await.is_empty());
}

#[tokio::test]
async fn status_change_sends_no_further_mail() {
    let server = TestServer::start().await;
    report_critical_incident(&server, &server.owner.create_asset().await).await;
    let incident = &server.owner.pull_changes().await["incidents"][0];

    let changes = json!({ "status": "in_progress" });
    server
        .owner
        .edit_record("incidents", incident, changes)
        .await
        .expect_json();

    assert_eq!(list_incident_mail(&server, &server.owner).await.len(), 1);
}

#[tokio::test]
async fn mail_quotes_a_public_report_and_gives_its_contact() {
    let server = TestServer::start().await;
    let asset = server.owner.create_asset().await;
    let fields = json!({ "priority": "high", "description": "Smoke\r\nand sparks", "reporterContact": "555 0100" });

    post_report(&server, &asset, fields, None).await;

    let text = &list_incident_mail(&server, &server.owner).await[0].text;
    assert!(text.contains("> Smoke\n> and sparks\n"), "{text}");
    assert!(
        text.contains("Where: Plant A\nContact: 555 0100\n"),
        "{text}"
    );
}
