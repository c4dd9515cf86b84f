use std::process::Command;

use calamine::DataType;

use super::*;

#[tokio::test]
async fn workbook_of_ten_assets_has_ten_rows_with_the_custom_columns_of_their_type() {
    let (server, inventory) = start_with_inventory().await;
    for _ in 0..10 {
        let fields = json!({ "customFields": { "voltage": "400 V", "power": "5.5 kW" } });
        server.owner.create_asset_in(&inventory, fields).await;
    }

    let sheet = export_assets(&server.owner, &inventory, json!({})).await;

    assert_eq!(sheet.get_column("Voltage"), ["400 V"; 10]);
    assert_eq!(sheet.get_column("Power"), ["5.5 kW"; 10]);
}

#[tokio::test]
async fn rows_beyond_the_first_fetch_are_exported() {
    let (server, inventory) = start_with_inventory().await;
    insert_assets(&server, &inventory, 2_001).await;

    let sheet = export_assets(&server.owner, &inventory, json!({})).await;

    assert_eq!(sheet.get_column("Tag").len(), 2_001);
}

#[tokio::test]
async fn deleted_assets_are_left_out() {
    let (server, inventory) = start_with_inventory().await;
    server
        .owner
        .create_asset_in(&inventory, json!({ "name": "Kept" }))
        .await;
    let asset = server.owner.create_asset_in(&inventory, json!({})).await;
    server.owner.delete_record("assets", &asset).await;

    let sheet = export_assets(&server.owner, &inventory, json!({})).await;

    assert_eq!(sheet.get_column("Name"), ["Kept"]);
}

#[tokio::test]
async fn assets_are_grouped_by_folder_path_and_location() {
    let (server, inventory) = start_with_inventory().await;
    create_tree(&server, &inventory).await;

    let sheet = export_assets(&server.owner, &inventory, json!({})).await;

    assert_eq!(
        sheet.get_column("Name"),
        ["Crane", "Press", "Gate", "Spare"]
    );
    assert_eq!(
        sheet.get_column("Folder")[..3],
        ["Hall", "Hall › Line 1", "Yard"]
    );
    assert_eq!(sheet.get_column("Location")[1], "Bay");
}

#[tokio::test]
async fn names_with_numbers_are_in_numeric_order() {
    let (server, inventory) = start_with_inventory().await;
    for name in ["Pump 10", "pump 2", "Fan"] {
        server
            .owner
            .create_asset_in(&inventory, json!({ "name": name }))
            .await;
    }

    let sheet = export_assets(&server.owner, &inventory, json!({})).await;

    assert_eq!(sheet.get_column("Name"), ["Fan", "pump 2", "Pump 10"]);
}

#[tokio::test]
async fn folder_export_holds_the_folder_and_everything_in_it() {
    let (server, inventory) = start_with_inventory().await;
    let hall_id = create_tree(&server, &inventory).await;

    let sheet = export_assets(&server.owner, &inventory, json!({ "folderId": hall_id })).await;

    assert_eq!(sheet.get_column("Name"), ["Crane", "Press"]);
}

#[tokio::test]
async fn capture_date_is_in_the_time_zone_of_the_requester() {
    let (server, inventory) = start_with_inventory().await;
    let fields = json!({ "capturedAt": "2024-07-12T22:30:00Z" });
    server.owner.create_asset_in(&inventory, fields).await;

    let sheet = export_assets(
        &server.owner,
        &inventory,
        json!({ "utcOffsetMinutes": 600 }),
    )
    .await;

    assert_eq!(
        sheet.get_column("Captured")[0].as_date(),
        "2024-07-13".parse().ok()
    );
}

#[tokio::test]
async fn incident_sheet_holds_only_the_incidents_in_scope() {
    let (server, inventory) = start_with_inventory().await;
    let asset = server.owner.create_asset_in(&inventory, json!({})).await;
    create_incident(&server, &asset, "Seal leaks").await;
    create_incident(&server, &server.owner.create_asset().await, "Elsewhere").await;

    let file = export_file(&server.owner, &inventory, json!({})).await;

    assert_eq!(
        Sheet::read(&file, "Incidents").get_column("Description"),
        ["Seal leaks"]
    );
}

#[tokio::test]
async fn workbook_holds_a_thumbnail_of_160_pixels() {
    let (server, inventory) = start_with_inventory().await;
    create_asset_with_large_nameplate(&server.owner, &inventory).await;

    let file = export_file(&server.owner, &inventory, json!({ "includePhotos": true })).await;

    let mut archive = zip::ZipArchive::new(Cursor::new(&file.body)).unwrap();
    let mut jpeg = Vec::new();
    std::io::copy(
        &mut archive.by_name("xl/media/image1.jpeg").unwrap(),
        &mut jpeg,
    )
    .unwrap();
    assert_eq!(
        platemark_imaging::decode_photo(&jpeg).unwrap().dimensions(),
        (160, 120)
    );
}

#[tokio::test]
async fn pdf_holds_a_nameplate_of_1024_pixels() {
    let (server, inventory) = start_with_inventory().await;
    create_asset_with_large_nameplate(&server.owner, &inventory).await;

    let options = json!({ "format": "pdf", "includePhotos": true });
    let file = export_file(&server.owner, &inventory, options).await;

    assert!(run_poppler("pdfimages", &file, &["-list"]).contains("image 1024 768"));
}

#[tokio::test]
async fn pdf_cover_totals_cost_and_counts_unpriced_and_unreviewed_assets() {
    let (server, inventory) = start_with_inventory().await;
    for cost in [
        json!({ "purchaseCost": 1000.1 }),
        json!({ "purchaseCost": 0.2 }),
        json!({}),
    ] {
        server
            .owner
            .create_asset_in(&inventory, json!({ "customFields": cost }))
            .await;
    }
    let capture = server
        .owner
        .create_asset_with_photo(&inventory, "nameplate")
        .await;
    let analyses_path = format!("/assets/{}/analyses", get_id(&capture));
    server
        .owner
        .post(&analyses_path, &json!({}))
        .await
        .expect_json();

    let file = export_file(&server.owner, &inventory, json!({ "format": "pdf" })).await;

    let text = run_poppler("pdftotext", &file, &["-layout", "-"]);
    assert!(text.contains("4 €1,000.30 2 1 Assets"), "{text}");
}

/// Returns the program's output with every run of whitespace as one space.
pub fn run_poppler(program: &str, pdf: &TestResponse, arguments: &[&str]) -> String {
    let file = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&file, &pdf.body).unwrap();
    let output = Command::new(program)
        .arg(file.path())
        .args(arguments)
        .output()
        .unwrap();
    let text = String::from_utf8(output.stdout).unwrap();
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}
