use futures::StreamExt;

use super::support::*;

const WINDOWS_1252_FILE: &[u8] = b"Name,Fee \xa3\r\nVoucher \xa35,5\r\n";

#[tokio::test]
async fn upload_previews_the_file_and_imports_nothing() {
    let fixture = ImportFixture::start().await;

    let preview = fixture
        .upload_file("Anlagenliste\n\nBezeichnung;Kaufpreis\nPumpe;1.000,99\n")
        .await;

    assert_eq!(preview["rowCount"], 1);
    assert_eq!(preview["headerRow"], 3);
    assert_eq!(preview["mapping"][1]["field"]["key"], "purchaseCost");
    assert_eq!(fixture.server.count_rows("assets").await, 0);
}

#[tokio::test]
async fn commit_uses_the_settings_of_the_last_preview() {
    let fixture = ImportFixture::start().await;
    let upload = fixture
        .upload_file("Name,Brand\nNazwa,Producent\nPompa,Wilo\n")
        .await;
    let preview = fixture
        .post_action(&upload, "preview", json!({ "headerRow": 2 }))
        .await
        .expect_json();

    fixture.commit_preview(&preview).await.expect_json();

    fixture.server.wait_for_jobs().await;
    assert_eq!(
        list_property(&fixture.list_records("assets").await, "name"),
        ["Pompa"]
    );
}

#[tokio::test]
async fn commit_applies_a_mapping_of_indexes_and_targets() {
    let fixture = ImportFixture::start().await;
    let preview = fixture.upload_file("Nazwa,Producent\nPompa,Wilo\n").await;
    let mapping =
        json!([{ "columnIndex": 0, "target": "name" }, { "columnIndex": 1, "target": "brand" }]);

    fixture
        .post_action(&preview, "commit", json!({ "mapping": mapping }))
        .await
        .expect_json();

    fixture.server.wait_for_jobs().await;
    assert_eq!(fixture.list_records("assets").await[0]["brand"], "Wilo");
}

#[tokio::test]
async fn commit_with_an_unanswered_question_returns_422() {
    let fixture = ImportFixture::start().await;
    let preview = fixture
        .upload_file("Name,Purchase date\nPump,03/04/2023\n")
        .await;

    let response = fixture.commit_preview(&preview).await;

    response.assert_invalid_field("mapping[1].dateOrder");
    assert_eq!(
        response.json()["detail"],
        preview["questions"][0]["message"]
    );
}

#[tokio::test]
async fn commit_with_an_unconfirmed_encoding_returns_422() {
    let fixture = ImportFixture::start().await;
    let preview = fixture.upload_file(WINDOWS_1252_FILE).await;

    fixture
        .commit_preview(&preview)
        .await
        .assert_invalid_field("encoding");
}

#[tokio::test]
async fn encoding_in_the_commit_applies_to_values_and_labels() {
    let fixture = ImportFixture::start().await;
    let upload = fixture.upload_file(WINDOWS_1252_FILE).await;
    let preview = fixture
        .post_action(&upload, "preview", json!({ "encoding": "windows-1250" }))
        .await;
    let settings =
        json!({ "encoding": "windows-1252", "mapping": preview.expect_json()["mapping"] });

    fixture
        .post_action(&upload, "commit", settings)
        .await
        .expect_json();

    fixture.server.wait_for_jobs().await;
    let asset_type = fixture.client.get_asset_type("General").await;
    assert_eq!(
        fixture.list_records("assets").await[0]["name"],
        "Voucher £5"
    );
    assert!(list_property(&asset_type["fieldDefs"], "label").contains(&json!("Fee £")));
}

#[tokio::test]
async fn second_commit_returns_409() {
    let fixture = ImportFixture::start().await;
    let preview = fixture.upload_file("Name\nPump\n").await;
    fixture.commit_preview(&preview).await.expect_json();

    let response = fixture.commit_preview(&preview).await;

    response.assert_problem(StatusCode::CONFLICT, "import_already_committed");
}

#[tokio::test]
async fn unreadable_file_returns_422_and_is_not_stored() {
    let fixture = ImportFixture::start().await;

    for file in [
        b"".to_vec(),
        b"PK\x03\x04 truncated".to_vec(),
        build_jpeg(64, 48),
    ] {
        let response = fixture.post_file(file).await;

        response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "invalid_import_file");
    }
    assert_eq!(fixture.server.count_rows("imports").await, 0);
}

#[tokio::test]
async fn file_past_the_column_limit_returns_422_with_the_limit() {
    let fixture = ImportFixture::start().await;

    let response = fixture
        .post_file(format!("Name{}\nPump,1", ",x".repeat(200)))
        .await;

    response.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "import_too_large");
    assert_eq!(
        response.json()["detail"],
        "Row 1 has more than 200 columns."
    );
}

#[tokio::test]
async fn file_past_the_size_limit_returns_413() {
    let fixture = ImportFixture::start().await;

    let response = fixture.post_file(vec![b'x'; (60 << 20) + 1]).await;

    response.assert_problem(StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large");
}

#[tokio::test]
async fn expired_import_is_removed_with_its_file() {
    let fixture = ImportFixture::start().await;
    let preview = fixture.upload_file("Name\nPump\n").await;
    fixture
        .server
        .execute_sql("UPDATE imports SET expires_at = now() - interval '1 minute'")
        .await;

    fixture.server.run_cleanups().await;

    assert_eq!(
        fixture.get_resource(&preview, "").await.status,
        StatusCode::NOT_FOUND
    );
    assert_eq!(
        fixture
            .server
            .services
            .object_store
            .list(None)
            .count()
            .await,
        0
    );
}
