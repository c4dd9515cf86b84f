use std::{
    sync::{
        Arc,
        atomic::{AtomicUsize, Ordering},
    },
    time::Duration,
};

use async_trait::async_trait;
use futures::{future::join_all, stream::BoxStream};
use object_store::{
    CopyOptions, GetOptions, GetResult, ListResult, MultipartUpload, ObjectMeta, ObjectStore,
    PutMultipartOptions, PutOptions, PutPayload, PutResult, Result, memory::InMemory, path::Path,
};

use super::support::*;

/// Makes the reads of concurrent requests overlap.
const READ_LATENCY: Duration = Duration::from_millis(100);

/// Records the highest number of concurrent reads.
#[derive(Debug, Default)]
struct CountingStore {
    objects: InMemory,
    read_count: AtomicUsize,
    max_read_count: AtomicUsize,
}

impl std::fmt::Display for CountingStore {
    fn fmt(&self, formatter: &mut std::fmt::Formatter) -> std::fmt::Result {
        formatter.write_str("CountingStore")
    }
}

#[async_trait]
impl ObjectStore for CountingStore {
    async fn get_opts(&self, path: &Path, options: GetOptions) -> Result<GetResult> {
        let read_count = self.read_count.fetch_add(1, Ordering::SeqCst) + 1;
        self.max_read_count.fetch_max(read_count, Ordering::SeqCst);
        tokio::time::sleep(READ_LATENCY).await;
        self.read_count.fetch_sub(1, Ordering::SeqCst);
        self.objects.get_opts(path, options).await
    }

    async fn put_opts(
        &self,
        path: &Path,
        payload: PutPayload,
        options: PutOptions,
    ) -> Result<PutResult> {
        self.objects.put_opts(path, payload, options).await
    }

    async fn put_multipart_opts(
        &self,
        path: &Path,
        options: PutMultipartOptions,
    ) -> Result<Box<dyn MultipartUpload>> {
        self.objects.put_multipart_opts(path, options).await
    }

    fn delete_stream(
        &self,
        paths: BoxStream<'static, Result<Path>>,
    ) -> BoxStream<'static, Result<Path>> {
        self.objects.delete_stream(paths)
    }

    fn list(&self, prefix: Option<&Path>) -> BoxStream<'static, Result<ObjectMeta>> {
        self.objects.list(prefix)
    }

    async fn list_with_delimiter(&self, prefix: Option<&Path>) -> Result<ListResult> {
        self.objects.list_with_delimiter(prefix).await
    }

    async fn copy_opts(&self, source: &Path, target: &Path, options: CopyOptions) -> Result<()> {
        self.objects.copy_opts(source, target, options).await
    }
}

#[tokio::test]
async fn concurrent_previews_load_at_most_two_files_at_once() {
    let store = Arc::new(CountingStore::default());
    let server = TestServer::start_with(|_, services| services.object_store = store.clone()).await;
    let inventory = server.owner.create_inventory().await;
    let upload = server.owner.post_register(&inventory, "Name\nPump\n").await;
    let path = format!("/imports/{}/preview", get_id(&upload.expect_json()));
    let settings = json!({});

    let responses = join_all((0..8).map(|_| server.owner.post(&path, &settings))).await;

    assert_eq!(count_status(&responses, StatusCode::OK), 8);
    assert!(store.max_read_count.load(Ordering::SeqCst) <= 2);
}
