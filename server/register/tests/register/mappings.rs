use platemark_register::{ColumnMapping, ColumnTarget, DateOrder, RegisterError};

use crate::support::resolve_edited;

const FILE: &str = "Name,Owner,Inspected\nPump,North,31/12/2023\nFan,South,03/04/2023";

fn get_invalid_field(edit: impl FnOnce(&mut Vec<ColumnMapping>)) -> String {
    match resolve_edited(FILE, edit) {
        Err(RegisterError::InvalidSetting { field, .. }) => field,
        result => panic!("expected an invalid setting, got {result:?}"),
    }
}

#[test]
fn omitted_format_is_taken_from_the_column() {
    let resolved = resolve_edited(FILE, |mapping| mapping[2].date_order = None).unwrap();

    assert_eq!(
        resolved.mapping[2].date_order,
        Some(DateOrder::DayMonthYear)
    );
}

#[test]
fn two_columns_for_the_name_are_refused() {
    let field = get_invalid_field(|mapping| mapping[1].target = ColumnTarget::Name);

    assert_eq!(field, "mapping[1].target");
}

#[test]
fn two_columns_for_one_custom_field_are_refused() {
    let field = get_invalid_field(|mapping| mapping[2].field = mapping[1].field.clone());

    assert_eq!(field, "mapping[2].target");
}

#[test]
fn custom_field_target_without_a_field_is_refused() {
    assert_eq!(
        get_invalid_field(|mapping| mapping[1].field = None),
        "mapping[1].field"
    );
}

#[test]
fn column_outside_the_file_is_refused() {
    assert_eq!(
        get_invalid_field(|mapping| mapping[1].column_index = 9),
        "mapping[1].columnIndex"
    );
}

#[test]
fn mapping_that_names_no_asset_is_refused() {
    assert_eq!(
        get_invalid_field(|mapping| mapping[0].target = ColumnTarget::Ignore),
        "mapping"
    );
}

#[test]
fn file_with_only_a_header_is_refused() {
    assert!(matches!(
        resolve_edited("Name,Brand\n", |_| {}),
        Err(RegisterError::NoDataRows)
    ));
}
