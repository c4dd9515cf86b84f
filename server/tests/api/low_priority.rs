#![cfg(target_os = "linux")]

use platemark_server::low_priority::{run_at_low_priority, spawn_at_low_priority};

const EXPECTED_NICE_VALUE: i32 = 15;

fn read_nice_value() -> i32 {
    let status = std::fs::read_to_string("/proc/thread-self/stat").unwrap();
    let (_, fields_after_name) = status.rsplit_once(") ").unwrap();
    let field = fields_after_name.split(' ').nth(16).unwrap();
    field.parse().unwrap()
}

#[test]
fn a_thread_that_the_work_starts_has_the_low_priority() {
    let nice_value = run_at_low_priority(|| std::thread::spawn(read_nice_value).join().unwrap());

    assert_eq!(nice_value, EXPECTED_NICE_VALUE);
}

#[tokio::test]
async fn the_blocking_pool_keeps_its_priority() {
    spawn_at_low_priority(|| ()).await.unwrap();

    let nice_value = tokio::task::spawn_blocking(read_nice_value).await.unwrap();

    assert_eq!(nice_value, read_nice_value());
}
