use image::{GrayImage, RgbaImage};

use super::*;

const GPS_MAP_DATUM: &[u8] = b"WGS-84\0";

/// Inserts an EXIF segment with an orientation and a GPS directory after the start-of-image marker.
fn add_exif(mut jpeg: Vec<u8>, orientation: u8) -> Vec<u8> {
    let header = b"Exif\0\0II*\0\x08\0\0\0";
    let orientation_entry = [0x12, 0x01, 3, 0, 1, 0, 0, 0, orientation, 0, 0, 0];
    let gps_directory_entry = [0x25, 0x88, 4, 0, 1, 0, 0, 0, 38, 0, 0, 0];
    let latitude_entry = [0x02, 0x00, 5, 0, 3, 0, 0, 0, 68, 0, 0, 0];
    let map_datum_entry = [0x12, 0x00, 2, 0, 7, 0, 0, 0, 92, 0, 0, 0];
    let build_directory =
        |entries: [[u8; 12]; 2]| [&[2, 0], entries.as_flattened(), &[0; 4]].concat();
    let exif = [
        header.as_slice(),
        &build_directory([orientation_entry, gps_directory_entry]),
        &build_directory([latitude_entry, map_datum_entry]),
        [48, 1, 8, 1, 15, 1].map(u32::to_le_bytes).as_flattened(),
        GPS_MAP_DATUM,
    ]
    .concat();
    let segment_length = (exif.len() as u16 + 2).to_be_bytes();
    jpeg.splice(
        2..2,
        [&[0xFF, 0xE1], &segment_length, exif.as_slice()].concat(),
    );
    jpeg
}

async fn download_photo(server: &TestServer, photo: &Value, size: &str) -> GrayImage {
    let response = get_photo(&server.owner, photo, size).await;
    image::load_from_memory(&response.body)
        .unwrap()
        .into_luma8()
}

#[tokio::test]
async fn photo_with_exif_orientation_6_is_stored_upright() {
    let server = TestServer::start().await;

    let photo = post_nameplate(&server, add_exif(build_jpeg(4_032, 3_024), 6))
        .await
        .expect_json();

    // A quarter turn clockwise moves the white top half to the right.
    let stored = download_photo(&server, &photo, "full").await;
    assert_eq!(
        (&photo["width"], &photo["height"]),
        (&json!(3_024), &json!(4_032))
    );
    assert_eq!(stored.dimensions(), (3_024, 4_032));
    assert_eq!((stored[(10, 10)].0, stored[(3_000, 10)].0), ([0], [255]));
}

#[tokio::test]
async fn no_rendition_keeps_the_gps_metadata() {
    let server = TestServer::start().await;

    let photo = post_nameplate(&server, add_exif(build_jpeg(64, 48), 1))
        .await
        .expect_json();

    for size in ["full", "report", "thumbnail"] {
        let response = get_photo(&server.owner, &photo, size).await;
        assert_eq!(response.headers["content-type"], "image/jpeg");
        assert!(!response.text().contains("Exif") && !response.text().contains("WGS-84"));
    }
}

#[tokio::test]
async fn nameplate_has_a_report_rendition_and_a_thumbnail() {
    let server = TestServer::start().await;

    let photo = post_nameplate(&server, build_jpeg(1_600, 1_200))
        .await
        .expect_json();

    assert_eq!(
        download_photo(&server, &photo, "report").await.dimensions(),
        (1_024, 768)
    );
    assert_eq!(
        download_photo(&server, &photo, "thumbnail")
            .await
            .dimensions(),
        (320, 240)
    );
}

#[tokio::test]
async fn transparent_png_is_stored_on_white() {
    let server = TestServer::start().await;

    let photo = post_nameplate(&server, encode_png(RgbaImage::new(16, 16)))
        .await
        .expect_json();

    assert_eq!(
        download_photo(&server, &photo, "full").await[(8, 8)].0,
        [255]
    );
}

#[tokio::test]
async fn jpeg_with_padding_and_trailing_data_is_accepted() {
    let server = TestServer::start().await;
    let mut jpeg = build_jpeg(64, 48);
    let table_index = jpeg
        .windows(2)
        .position(|marker| marker == [0xFF, 0xDB])
        .unwrap();
    jpeg.splice(table_index..table_index, [0; 8]);
    jpeg.extend(b"trailing video data");

    let response = post_nameplate(&server, jpeg).await;

    assert_eq!(response.expect_json()["width"], 64);
}

#[tokio::test]
async fn repeated_upload_returns_the_same_storage_key() {
    let server = TestServer::start().await;
    let asset_id = Uuid::new_v4();
    let first_photo = server.owner.upload_photo(asset_id, "detail").await;

    let second_photo = server.owner.upload_photo(asset_id, "detail").await;

    assert_eq!(second_photo, first_photo);
}
