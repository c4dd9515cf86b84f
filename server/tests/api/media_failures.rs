use std::{fs, path::PathBuf};

use platemark_server::media::open_directory_store;
use tempfile::TempDir;

use crate::support::*;

struct MediaDirectory(TempDir);

impl MediaDirectory {
    async fn start_server() -> (TestServer, Self) {
        let directory = Self(TempDir::new().unwrap());
        fs::create_dir(directory.get_path("media")).unwrap();
        let store = open_directory_store(&directory.get_path("media")).unwrap();
        (
            TestServer::start_with(|_, services| services.object_store = store).await,
            directory,
        )
    }

    /// Replaces the directory with a file, so that every read and write fails.
    fn make_unavailable(&self) {
        fs::rename(self.get_path("media"), self.get_path("moved")).unwrap();
        fs::write(self.get_path("media"), "").unwrap();
    }

    fn make_available(&self) {
        fs::remove_file(self.get_path("media")).unwrap();
        fs::rename(self.get_path("moved"), self.get_path("media")).unwrap();
    }

    fn get_path(&self, name: &str) -> PathBuf {
        self.0.path().join(name)
    }
}

#[tokio::test]
async fn upload_to_an_unavailable_store_returns_503() {
    let (server, directory) = MediaDirectory::start_server().await;
    directory.make_unavailable();

    let response = server
        .owner
        .post_photo(Uuid::new_v4(), "detail", build_jpeg(8, 8))
        .await;

    response.assert_problem(StatusCode::SERVICE_UNAVAILABLE, "media_unavailable");
}

#[tokio::test]
async fn upload_repeated_after_a_failure_is_readable() {
    let (server, directory) = MediaDirectory::start_server().await;
    let asset_id = Uuid::new_v4();
    directory.make_unavailable();
    server
        .owner
        .post_photo(asset_id, "detail", build_jpeg(8, 8))
        .await;
    directory.make_available();

    let photo = server
        .owner
        .post_photo(asset_id, "detail", build_jpeg(8, 8))
        .await
        .expect_json();

    let path = format!("/photos/{}", photo["storageKey"].as_str().unwrap());
    assert_eq!(server.owner.get(&path).await.status, StatusCode::OK);
}

#[tokio::test]
async fn analysis_is_retried_after_the_store_recovers() {
    let (server, directory) = MediaDirectory::start_server().await;
    let asset = server.owner.create_analyzable_asset().await;
    directory.make_unavailable();
    let analysis = server.owner.post_analysis(&asset).await.expect_json();
    server.wait_for_jobs().await;

    directory.make_available();
    server.make_jobs_due().await;

    assert_eq!(
        server.owner.wait_for_analysis(&analysis).await["status"],
        "done"
    );
    assert_eq!(server.owner.get_credits().await, 9);
}
