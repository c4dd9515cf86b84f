use super::*;

pub fn list_operations() -> Vec<Operation> {
    vec![
        Operation::for_update("inventories", InventoryRecord(Editor), create_inventory),
        Operation::for_deletion("inventories", InventoryRecord(Owner), create_inventory),
        Operation::for_restore("inventories", InventoryRecord(Owner), create_inventory),
        Operation::for_update("folders", InventoryRecord(Editor), create_folder),
        Operation::for_deletion("folders", InventoryRecord(Editor), create_folder),
        Operation::for_restore("folders", InventoryRecord(Editor), create_folder),
        Operation::for_update("locations", InventoryRecord(Editor), create_location),
        Operation::for_deletion("locations", InventoryRecord(Editor), create_location),
        Operation::for_restore("locations", InventoryRecord(Editor), create_location),
        Operation::new("GET /statistics", InventoryRecord(Viewer), async |case| {
            case.get_for_inventory("/statistics").await
        }),
    ]
}

async fn create_inventory(case: &Case) -> Value {
    case.owner.create_inventory().await
}

async fn create_folder(case: &Case) -> Value {
    case.owner
        .create_folder(&case.inventory, &Value::Null)
        .await
}

async fn create_location(case: &Case) -> Value {
    case.owner
        .create_location(&case.inventory, &Value::Null)
        .await
}
