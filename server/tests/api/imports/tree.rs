use super::support::*;

async fn create_cellar_in(fixture: &ImportFixture, folder_name: &str) -> Value {
    let folder = fixture
        .create_node("folders", json!({ "name": folder_name }))
        .await;
    fixture
        .create_node(
            "locations",
            json!({ "name": "Cellar", "folderId": folder["id"] }),
        )
        .await
}

#[tokio::test]
async fn folders_and_locations_are_created_once_and_nested() {
    let fixture = ImportFixture::start().await;

    fixture
        .import_file("Name,Room,Floor,Building\nPC,021,Ground,HQ\nDock,021,ground,HQ\n")
        .await;

    let page = fixture.client.pull_changes().await;
    assert_eq!(list_property(&page["folders"], "name"), ["HQ", "Ground"]);
    assert_eq!(page["folders"][1]["parentId"], page["folders"][0]["id"]);
    assert_eq!(
        list_property(&page["locations"], "folderId"),
        [page["folders"][1]["id"].clone()]
    );
    assert_eq!(page["assets"][1]["locationId"], page["locations"][0]["id"]);
}

#[tokio::test]
async fn location_without_a_folder_column_is_found_in_any_folder() {
    let fixture = ImportFixture::start().await;
    let location = create_cellar_in(&fixture, "North").await;

    fixture.import_file("Name,Location\nPump,cellar\n").await;

    assert_eq!(
        fixture.list_records("assets").await[0]["locationId"],
        location["id"]
    );
}

#[tokio::test]
async fn location_name_that_several_folders_have_rejects_its_row() {
    let fixture = ImportFixture::start().await;
    create_cellar_in(&fixture, "North").await;
    create_cellar_in(&fixture, "South").await;

    let import = fixture.import_file("Name,Location\nPump,Cellar\n").await;

    assert_eq!(get_counts(&import), [0, 0, 0, 1]);
}

#[tokio::test]
async fn folder_whose_name_contains_the_path_separator_is_found() {
    let fixture = ImportFixture::start().await;
    let location = create_cellar_in(&fixture, "In › Out").await;

    fixture
        .import_file("Name,Folder,Location\nPump,In › Out,Cellar\n")
        .await;

    assert_eq!(
        fixture.list_records("assets").await[0]["locationId"],
        location["id"]
    );
}

#[tokio::test]
async fn changed_location_moves_the_asset() {
    let fixture = ImportFixture::start().await;
    let north = create_cellar_in(&fixture, "North").await;
    let south = create_cellar_in(&fixture, "South").await;
    fixture
        .create_asset(json!({ "tag": "A-1", "locationId": north["id"] }))
        .await;

    fixture
        .import_file("Tag,Folder,Location\nA-1,South,Cellar\n")
        .await;

    assert_eq!(
        fixture.list_records("assets").await[0]["locationId"],
        south["id"]
    );
}

#[tokio::test]
async fn path_past_the_depth_limit_rejects_its_row_and_creates_nothing() {
    let fixture = ImportFixture::start().await;
    let type_count = fixture.server.count_rows("asset_types").await;

    let import = fixture
        .import_file(format!("Type,Folder\nLift,{}\n", ["Level"; 21].join(" › ")))
        .await;

    assert_eq!(get_counts(&import), [0, 0, 0, 1]);
    assert_eq!(fixture.server.count_rows("folders").await, 0);
    assert_eq!(fixture.server.count_rows("asset_types").await, type_count);
}
