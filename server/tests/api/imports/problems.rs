use super::support::*;

const FILE: &str = "Name,Purchase date\nA,2023-01-01\nB,2023-02-30\nC,2023-03-01\nD,\nE,N/A\n";

#[tokio::test]
async fn counts_add_up_to_the_rows_of_the_file() {
    let fixture = ImportFixture::start().await;
    fixture.import_file("Tag,Cost\nA-1,1\nA-2,2\n").await;

    let import = fixture
        .import_file("Tag,Cost\nA-1,1\nA-2,20\nA-3,3\nA-4,many\nA-5,5\n")
        .await;

    assert_eq!(import["rowCount"], 5);
    assert_eq!(get_counts(&import), [2, 1, 1, 1]);
}

#[tokio::test]
async fn rejection_names_row_column_and_reason() {
    let fixture = ImportFixture::start().await;
    let import = fixture.import_file(FILE).await;

    let page = fixture
        .get_resource(&import, "/problems")
        .await
        .expect_json();

    let rejection = json!({
        "rowNumber": 3, "columnName": "Purchase date", "code": "invalid_date",
        "reason": "“2023-02-30” cannot be read as a date.",
    });
    assert_eq!(page, json!({ "items": [rejection], "nextCursor": null }));
}

#[tokio::test]
async fn download_holds_only_the_rejected_rows() {
    let fixture = ImportFixture::start().await;
    let import = fixture.import_file(FILE).await;

    let download = fixture.get_resource(&import, "/rejected-rows").await;

    let preview = fixture.upload_file(download.body).await;
    assert_eq!(preview["rowCount"], 1);
    assert_eq!(preview["sampleRows"][1]["cells"][3], "B");
}

#[tokio::test]
async fn problems_of_several_batches_are_paged_in_row_order() {
    let fixture = ImportFixture::start().await;
    let import = fixture
        .import_file(format!(
            "Name,Location\nPump,Roof\n{}",
            ",Roof\n".repeat(260)
        ))
        .await;

    let mut row_numbers = Vec::new();
    let mut cursor = json!(0);
    while !cursor.is_null() {
        let mut page = fixture
            .get_resource(&import, &format!("/problems?cursor={cursor}"))
            .await
            .expect_json();
        row_numbers.extend(list_property(&page["items"], "rowNumber"));
        cursor = page["nextCursor"].take();
    }

    assert_eq!(row_numbers, (3..263).collect::<Vec<_>>());
}

#[tokio::test]
async fn serial_number_that_a_spreadsheet_rounded_gets_a_warning() {
    let fixture = ImportFixture::start().await;

    let import = fixture
        .import_file("Name,Serial\nModem,8.93901E+18\n")
        .await;

    let warnings = fixture
        .get_resource(&import, "/problems?severity=warning")
        .await
        .expect_json();
    assert_eq!(
        list_property(&warnings["items"], "code"),
        ["rounded_number"]
    );
}
