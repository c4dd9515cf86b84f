use platemark_server::assets::generate_qr_token;

use super::*;
use crate::{
    incidents::put_incident,
    public::{build_report_form, get_page_path},
};

pub fn list_operations() -> Vec<Operation> {
    vec![
        Operation::new("PUT /labels/{id}", InventoryRecord(Editor), async |case| {
            let label = create_blank_label(case).await;
            let changes = json!({ "assetId": case.create_asset().await["id"] });
            case.caller.edit_record("labels", &label, changes).await
        }),
        Operation::for_deletion("labels", WorkspaceRecord(Editor), create_blank_label),
        Operation::for_restore("labels", WorkspaceRecord(Editor), create_blank_label),
        Operation::for_update("incidents", InventoryRecord(Editor), create_incident),
        Operation::for_deletion("incidents", InventoryRecord(Editor), create_incident),
        Operation::for_restore("incidents", InventoryRecord(Editor), create_incident),
        Operation::new("GET /q/{token}", Public, async |case| {
            let path = get_page_path(&case.create_asset().await);
            case.caller.get(&path).await
        }),
        Operation::new("POST /q/{token}/incidents", Public, async |case| {
            let path = get_page_path(&case.create_asset().await) + "/incidents";
            let request = case.caller.build_request(Method::POST, &path);
            send_request(request.multipart(build_report_form(json!({}), None))).await
        }),
    ]
}

async fn create_blank_label(case: &Case) -> Value {
    let fields = json!({ "token": generate_qr_token() });
    case.owner.create_record("labels", fields).await
}

async fn create_incident(case: &Case) -> Value {
    let asset = case.create_asset().await;
    put_incident(&case.owner, &asset, json!({}))
        .await
        .expect_json()
}
