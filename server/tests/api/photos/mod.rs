mod access;
mod expiry;
mod invalid_files;
mod renditions;

use crate::support::*;

async fn post_nameplate(server: &TestServer, file: Vec<u8>) -> TestResponse {
    server
        .owner
        .post_photo(Uuid::new_v4(), "nameplate", file)
        .await
}

async fn get_photo(client: &TestClient, photo: &Value, size: &str) -> TestResponse {
    let storage_key = photo["storageKey"].as_str().unwrap();
    client
        .get(&format!("/photos/{storage_key}?size={size}"))
        .await
}

fn encode_png(image: impl Into<image::DynamicImage>) -> Vec<u8> {
    let mut file = std::io::Cursor::new(Vec::new());
    image
        .into()
        .write_to(&mut file, image::ImageFormat::Png)
        .unwrap();
    file.into_inner()
}
