use super::*;

const READ: Policy = InventoryRecord(Viewer);
const WRITE: Policy = InventoryRecord(Editor);

pub fn list_operations() -> Vec<Operation> {
    vec![
        Operation::for_update("asset-types", WorkspaceRecord(Editor), create_type),
        Operation::for_deletion("asset-types", WorkspaceRecord(Editor), create_type),
        Operation::for_restore("asset-types", WorkspaceRecord(Editor), create_type),
        Operation::for_update("assets", WRITE, Case::create_asset),
        Operation::for_deletion("assets", WRITE, Case::create_asset),
        Operation::for_restore("assets", WRITE, Case::create_asset),
        Operation::new("GET /assets", READ, async |case| {
            case.get_for_inventory("/assets").await
        }),
        Operation::new("GET /assets/count", READ, async |case| {
            case.get_for_inventory("/assets/count").await
        }),
        Operation::new("GET /assets/{id}", READ, async |case| {
            let id = get_id(&case.create_asset().await);
            case.caller.get(&format!("/assets/{id}")).await
        }),
        Operation::new("GET /assets/{id}/history", READ, async |case| {
            let id = get_id(&case.create_asset().await);
            case.caller.get(&format!("/assets/{id}/history")).await
        }),
        Operation::new("GET /assets/{id}/analyses", READ, async |case| {
            let id = get_id(&case.create_asset().await);
            case.caller.get(&format!("/assets/{id}/analyses")).await
        }),
        Operation::new("POST /photos", WRITE, async |case| {
            let id = get_id(&case.create_asset().await);
            case.caller.post_photo(id, "detail", build_jpeg(8, 8)).await
        }),
        Operation::new("GET /photos/{storageKey}", READ, async |case| {
            let asset = create_public_asset_with_photo(case).await;
            let storage_key = asset["photos"][0]["storageKey"].as_str().unwrap();
            case.caller.get(&format!("/photos/{storage_key}")).await
        }),
        Operation::new("POST /assets/{id}/analyses", WRITE, async |case| {
            let asset = create_public_asset_with_photo(case).await;
            case.caller.post_analysis(&asset).await
        }),
        Operation::new("GET /analyses/{id}", READ, async |case| {
            let asset = create_public_asset_with_photo(case).await;
            let id = get_id(&case.owner.post_analysis(&asset).await.expect_json());
            case.caller.get(&format!("/analyses/{id}")).await
        }),
    ]
}

async fn create_type(case: &Case) -> Value {
    let fields = json!({ "name": "Boiler", "fieldDefs": [] });
    case.owner.create_record("asset-types", fields).await
}

async fn create_public_asset_with_photo(case: &Case) -> Value {
    let id = Uuid::new_v4();
    let photo = case.owner.upload_photo(id, "nameplate").await;
    let fields = json!({ "id": id, "photos": [photo], "isPublic": true });
    case.owner.create_asset_in(&case.inventory, fields).await
}
