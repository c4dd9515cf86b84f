use super::*;

const EARLIER_TIME: &str = "2026-03-01T09:00:00Z";
const LATER_TIME: &str = "2026-03-02T09:00:00Z";

async fn get_last_observation(fixture: &AuditFixture) -> Value {
    let path = format!("/assets/{}/last-observation", get_id(&fixture.asset));
    fixture.server.owner.get(&path).await.expect_json()["observation"].take()
}

async fn observe_at(fixture: &AuditFixture, audit: &Value, observed_at: &str) -> Value {
    let fields = json!({ "assetId": fixture.asset["id"], "observedAt": observed_at });
    put_observation(&fixture.server.owner, audit, fields)
        .await
        .expect_json()
}

#[tokio::test]
async fn is_null_when_only_another_asset_was_observed() {
    let fixture = AuditFixture::start().await;
    let owner = &fixture.server.owner;
    let other_asset = owner.create_asset_in(&fixture.inventory, json!({})).await;

    let fields = json!({ "assetId": other_asset["id"] });
    fixture.observe_asset(fields).await.expect_json();

    assert_eq!(get_last_observation(&fixture).await, Value::Null);
}

#[tokio::test]
async fn is_the_latest_of_all_audits_whatever_the_upload_order() {
    let fixture = AuditFixture::start().await;
    let other_audit = create_audit(&fixture.server.owner, &fixture.inventory, 0).await;

    let expected = observe_at(&fixture, &other_audit, LATER_TIME).await;
    observe_at(&fixture, &fixture.audit, EARLIER_TIME).await;

    assert_eq!(get_last_observation(&fixture).await, expected);
}

#[tokio::test]
async fn is_the_lower_id_of_two_with_the_same_time() {
    let fixture = AuditFixture::start().await;

    for id in [2, 1, 3].map(Uuid::from_u128) {
        let fields = json!({ "id": id, "observedAt": LATER_TIME });
        fixture.observe_asset(fields).await.expect_json();
    }

    assert_eq!(
        get_id(&get_last_observation(&fixture).await),
        Uuid::from_u128(1)
    );
}

#[tokio::test]
async fn skips_an_undone_observation() {
    let fixture = AuditFixture::start().await;
    let expected = observe_at(&fixture, &fixture.audit, EARLIER_TIME).await;
    let undone = observe_at(&fixture, &fixture.audit, LATER_TIME).await;

    let undo = json!({ "kind": "undo", "undoneObservationId": undone["id"] });
    fixture.observe_asset(undo).await.expect_json();

    assert_eq!(get_last_observation(&fixture).await, expected);
}

#[tokio::test]
async fn skips_a_deleted_audit() {
    let fixture = AuditFixture::start().await;
    let owner = &fixture.server.owner;
    observe_at(&fixture, &fixture.audit, LATER_TIME).await;

    owner
        .delete_record("audits", &fixture.audit)
        .await
        .expect_json();

    assert_eq!(get_last_observation(&fixture).await, Value::Null);
}
