use platemark_reports::register::{AssetRow, Condition};
use serde_json::json;

use crate::fixtures::*;
use crate::pdf_file::{assert_contains, render_pages};

#[test]
fn cover_names_client_scope_date_and_author() {
    let mut fixture = Fixture::new([build_asset("Feed pump")]);
    fixture.register.folder_path = Some("Building 1".into());

    let pages = render_pages(&fixture);

    assert_contains(
        &pages[0],
        "Müller Kältetechnik Plant A, Building 1 9 January 2027 · Prepared by office@example.com",
    );
}

#[test]
fn cover_totals_cost_and_counts_unpriced_and_unreviewed_assets() {
    let fixture = Fixture::new([
        build_asset_with_fields(json!({"purchaseCost": 1_200_000})),
        build_asset_with_fields(json!({"purchaseCost": 34.5})),
        build_asset("Unpriced"),
        AssetRow {
            is_unreviewed: true,
            ..build_asset("")
        },
    ]);

    let pages = render_pages(&fixture);

    assert_contains(
        &pages[0],
        "4 €1,200,034.50 2 1 Assets Total purchase cost Without a price Not yet reviewed",
    );
}

#[test]
fn cover_prints_the_code_of_a_currency_without_a_symbol() {
    let mut fixture = Fixture::new([build_asset_with_fields(json!({"purchaseCost": 1500}))]);
    fixture.register.currency = "SEK".into();

    let pages = render_pages(&fixture);

    assert_contains(&pages[0], "1,500 SEK");
}

#[test]
fn cover_counts_assets_by_type_and_condition() {
    let motor = AssetRow {
        type_index: MOTOR_TYPE_INDEX,
        condition: Condition::OutOfService,
        ..build_asset("Drive")
    };

    let pages = render_pages(&Fixture::new(build_numbered_assets(2).chain([motor])));

    assert_contains(&pages[0], "Pump 2 Good 2 Motor 1 Out of service 1");
}

#[test]
fn cost_is_ignored_when_the_type_has_no_cost_field() {
    let motor = AssetRow {
        type_index: MOTOR_TYPE_INDEX,
        ..build_asset_with_fields(json!({"purchaseCost": 555}))
    };

    let pages = render_pages(&Fixture::new([motor]));

    assert!(!pages.concat().contains("555"));
}

#[test]
fn empty_register_has_only_a_cover() {
    let pages = render_pages(&Fixture::new([]));

    assert_eq!(pages.len(), 1);
    assert_contains(&pages[0], "0 €0 0 0");
}

#[test]
fn row_lists_identifiers_condition_and_cost() {
    let asset = AssetRow {
        brand: "Grundfos".into(),
        model: "CR 5-9".into(),
        serial_number: "SN-0042".into(),
        ..build_asset_with_fields(json!({"purchaseCost": 1524}))
    };

    let pages = render_pages(&Fixture::new([asset]));

    assert_contains(
        &pages[1],
        "7K2M-9QXD Feed pump Pump Grundfos CR 5-9 SN-0042 Good 1,524.00",
    );
}

#[test]
fn model_number_moves_to_the_next_line_whole() {
    let asset = AssetRow {
        brand: "Mitsubishi".into(),
        model: "PUMY-P112YKM4".into(),
        ..build_asset("Condenser")
    };

    let pages = render_pages(&Fixture::new([asset]));

    assert_contains(&pages[1], "PUMY-P112YKM4");
}

#[test]
fn tag_wider_than_its_column_breaks_at_a_hyphen() {
    let asset = AssetRow {
        tag: "HARBOUR-RIVERSIDE".into(),
        ..build_asset("Feed pump")
    };

    let pages = render_pages(&Fixture::new([asset]));

    assert_contains(&pages[1], "HARBOUR- Feed pump");
}

#[test]
fn email_address_wider_than_its_column_breaks_before_the_at_sign() {
    let pages = render_pages(&Fixture::new([build_asset(
        "maintenance.office@example.com",
    )]));

    assert_contains(&pages[1], "maintenance.office Pump");
}

#[test]
fn nameless_asset_shows_as_its_type_and_tag() {
    let pages = render_pages(&Fixture::new([build_asset("")]));

    assert_contains(&pages[1], "Pump 7K2M-9QXD");
}

#[test]
fn each_placement_gets_one_heading() {
    let unplaced = AssetRow {
        placement: build_placement("", ""),
        ..build_asset("Spare")
    };

    let pages = render_pages(&Fixture::new(build_numbered_assets(2).chain([unplaced])));

    assert_eq!(pages[1].matches("Building 1 › Plant room").count(), 1);
    assert_eq!(pages[1].matches("No folder or location").count(), 1);
}

#[test]
fn long_table_lists_every_asset_once() {
    let pages = render_pages(&Fixture::new(build_numbered_assets(100)));

    assert_eq!(pages.concat().matches("TAG-").count(), 100);
}

#[test]
fn heading_and_header_row_repeat_on_every_page() {
    let pages = render_pages(&Fixture::new(build_numbered_assets(100)));

    assert_eq!(pages.len(), 4);
    for page in &pages[1..] {
        assert!(page.starts_with("Building 1 › Plant room Tag Name Type"));
    }
}

#[test]
fn every_page_shows_its_number_and_the_page_count() {
    let pages = render_pages(&Fixture::new(build_numbered_assets(100)));

    for (index, page) in pages.iter().enumerate() {
        assert_contains(page, &format!("Page {} of {}", index + 1, pages.len()));
    }
}

#[test]
fn deepest_folder_path_leaves_room_for_rows() {
    let placement = build_placement(&vec!["W".repeat(200); 20].join(" › "), "");

    let pages = render_pages(&Fixture::new([AssetRow {
        placement,
        ..build_asset("Feed pump")
    }]));

    assert_contains(&pages[1], "… Tag Name");
    assert_contains(&pages[1], "Feed pump");
}

#[test]
fn only_unresolved_incidents_are_listed() {
    let incidents = [
        build_incident("Seal leaks"),
        build_resolved_incident("Fan rattles"),
    ];

    let pages = render_pages(&Fixture::new([build_asset("Feed pump")]).with_incidents(incidents));

    assert_contains(&pages[1], "Open incidents");
    assert_contains(&pages[1], "Seal leaks");
    assert!(!pages[1].contains("Fan rattles"));
}

#[test]
fn progress_rises_to_one() {
    let fixture = Fixture::new(build_numbered_assets(2));

    render_pages(&fixture);

    assert_eq!(*fixture.reported_progress.borrow(), [0.25, 0.5, 0.75, 1.0]);
}
