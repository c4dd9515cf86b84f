use calamine::DataType;

use super::*;
use crate::exports::{Sheet, export_file, post_export, run_poppler};

const OBSERVED_AT: &str = "2027-01-09T08:30:00Z";

impl AuditFixture {
    async fn export_report(&self, format: &str) -> TestResponse {
        let options =
            json!({ "auditId": self.audit["id"], "format": format, "utcOffsetMinutes": 60 });
        export_file(&self.server.owner, &self.inventory, options).await
    }

    async fn read_pdf_text(&self) -> String {
        run_poppler(
            "pdftotext",
            &self.export_report("pdf").await,
            &["-layout", "-"],
        )
    }
}

#[tokio::test]
async fn workbook_says_who_saw_an_asset_and_when_in_local_time() {
    let fixture = AuditFixture::start().await;
    fixture
        .observe_asset(json!({ "observedAt": OBSERVED_AT }))
        .await
        .expect_json();

    let sheet = Sheet::read(&fixture.export_report("xlsx").await, "Results");

    assert_eq!(sheet.get_column("Result"), ["Found"]);
    assert_eq!(sheet.get_column("Seen by"), [OWNER_EMAIL]);
    let time = sheet.get_column("When")[0].as_datetime().unwrap();
    assert_eq!(time.to_string(), "2027-01-09 09:30:00");
}

#[tokio::test]
async fn workbook_logs_an_undone_observation_and_its_undo() {
    let fixture = AuditFixture::start().await;
    let observation = fixture
        .observe_asset(json!({ "kind": "manual" }))
        .await
        .expect_json();
    let undo = json!({ "kind": "undo", "undoneObservationId": observation["id"] });
    fixture.observe_asset(undo).await.expect_json();

    let sheet = Sheet::read(&fixture.export_report("xlsx").await, "Observations");

    assert_eq!(sheet.get_column("What"), ["Ticked off", "Undo"]);
    assert_eq!(sheet.get_column("Note")[0], "Undone");
}

#[tokio::test]
async fn workbook_keeps_a_scanned_code_as_text() {
    let fixture = AuditFixture::start().await;
    fixture
        .observe_asset(json!({ "assetId": null, "code": "=1+1" }))
        .await
        .expect_json();

    let sheet = Sheet::read(&fixture.export_report("xlsx").await, "Results");

    assert_eq!(sheet.get_column("Tag")[1], "=1+1");
}

#[tokio::test]
async fn pdf_says_who_saw_an_asset_and_when() {
    let fixture = AuditFixture::start().await;
    fixture
        .observe_asset(json!({ "observedAt": OBSERVED_AT }))
        .await
        .expect_json();

    let text = fixture.read_pdf_text().await;

    assert!(
        text.contains("Pump 1 Line 1 Line 1 owner@example.com 9 Jan 2027, 09:30"),
        "{text}"
    );
}

#[tokio::test]
async fn pdf_of_an_unfinished_audit_calls_no_asset_missing() {
    let fixture = AuditFixture::start().await;

    let text = fixture.read_pdf_text().await;

    assert!(text.contains("Not seen yet (1)"), "{text}");
    assert!(!text.contains("Missing"), "{text}");
}

#[tokio::test]
async fn pdf_says_that_a_part_of_the_expected_list_has_not_arrived() {
    let mut fixture = AuditFixture::start().await;
    fixture.audit = create_audit(&fixture.server.owner, &fixture.inventory, 5).await;

    let text = fixture.read_pdf_text().await;

    assert!(
        text.contains("Incomplete: only 0 of the expected assets"),
        "{text}"
    );
}

#[tokio::test]
async fn report_requested_through_another_inventory_returns_422() {
    let AuditFixture { server, audit, .. } = AuditFixture::start().await;
    let other_inventory = server.owner.create_inventory().await;

    let response = post_export(
        &server.owner,
        &other_inventory,
        json!({ "auditId": audit["id"] }),
    )
    .await;

    response.assert_invalid_field("auditId");
}
