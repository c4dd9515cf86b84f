use std::io::{Cursor, Read};

use platemark_reports::register::{ASSETS_PER_VOLUME, AssetRow, PhotoSize};
use serde_json::json;
use zip::ZipArchive;

use crate::fixtures::*;
use crate::pdf_file::{assert_contains, extract_pages, render_pages, render_pdf, run_poppler};

#[test]
fn card_shows_two_thumbnails_and_a_large_nameplate() {
    let (pdf, _) = render_pdf(&Fixture::new([build_photographed_asset()]).with_photos());

    let listing = run_poppler("pdfimages", &pdf, &["-list"]);

    let images = listing.lines().skip(2);
    let widths: Vec<_> = images
        .filter_map(|line| line.split_whitespace().nth(3))
        .collect();
    assert_eq!(widths, ["320", "320", "1024"]);
}

#[test]
fn photo_is_embedded_unchanged() {
    let jpeg = encode_photo(PhotoSize::Legible);

    let (pdf, _) = render_pdf(&Fixture::new([build_photographed_asset()]).with_photos());

    assert!(pdf.windows(jpeg.len()).any(|bytes| bytes == jpeg));
}

#[test]
fn card_shows_the_capture_date() {
    let asset = AssetRow {
        capture_date: Some(parse_date("2026-07-13")),
        ..build_photographed_asset()
    };

    let pages = render_pages(&Fixture::new([asset]).with_photos());

    assert_contains(&pages[1], "Captured 13 July 2026");
}

#[test]
fn card_lists_only_filled_custom_fields() {
    let custom_fields =
        json!({"voltage": "230 V", "purchaseDate": "2024-07-13", "purchaseCost": 8485});
    let asset = AssetRow {
        custom_fields,
        ..build_photographed_asset()
    };

    let pages = render_pages(&Fixture::new([asset]).with_photos());

    assert_contains(
        &pages[1],
        "Voltage 230 V Purchase date 13 July 2024 Purchase cost (EUR) 8,485.00",
    );
}

#[test]
fn missing_photo_leaves_a_note() {
    let mut asset = build_photographed_asset();
    asset.photo_keys.nameplate = Some(MISSING_PHOTO_KEY.into());

    let pages = render_pages(&Fixture::new([asset]).with_photos());

    assert_eq!(pages[1].matches("Photo not available").count(), 1);
}

#[test]
fn long_description_continues_on_the_following_pages() {
    let asset = AssetRow {
        description: "Checked\n".repeat(150),
        ..build_photographed_asset()
    };

    let pages = render_pages(&Fixture::new([asset]).with_photos());

    assert_eq!(pages.concat().matches("Checked").count(), 150);
    assert_contains(&pages[3], "7K2M-9QXD, continued");
}

#[test]
fn register_of_one_volume_is_a_single_pdf() {
    let fixture = Fixture::new(build_numbered_assets(ASSETS_PER_VOLUME)).with_photos();

    let (output, outcome) = render_pdf(&fixture);

    assert!(!outcome.is_archive);
    assert!(output.starts_with(b"%PDF"));
}

#[test]
fn larger_register_is_split_into_volumes_without_loss() {
    let fixture = Fixture::new(build_numbered_assets(ASSETS_PER_VOLUME + 1))
        .with_incidents([build_incident("Seal leaks")])
        .with_photos();

    let (archive, outcome) = render_pdf(&fixture);

    let volumes = extract_volumes(archive);
    let asset_counts: Vec<_> = volumes
        .iter()
        .map(|text| text.matches("TAG-").count())
        .collect();
    assert!(outcome.is_archive);
    assert_eq!(asset_counts, [ASSETS_PER_VOLUME, 1]);
    assert_contains(&volumes[1], "Volume 2 of 2");
    assert_contains(&volumes[1], "Seal leaks");
}

fn extract_volumes(archive: Vec<u8>) -> Vec<String> {
    let mut archive = ZipArchive::new(Cursor::new(archive)).unwrap();
    (0..archive.len())
        .map(|index| {
            let mut pdf = Vec::new();
            archive
                .by_index(index)
                .unwrap()
                .read_to_end(&mut pdf)
                .unwrap();
            extract_pages(&pdf).concat()
        })
        .collect()
}
