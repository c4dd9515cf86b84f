//! Prints the results as Markdown.

use std::fs;
use std::time::Duration;

use crate::scoring::{Outcome, STRICT_MODEL_METRIC};

/// The unit of the CPU times in `/proc/self/stat`.
const CLOCK_TICKS_PER_SECOND: f64 = 100.0;

pub fn print_misses(outcomes: &[Outcome]) {
    println!(
        "| File | Field | Expected | Proposed | Confidence | In text |\n|---|---|---|---|---|---|"
    );
    for outcome in outcomes
        .iter()
        .filter(|outcome| outcome.metric != STRICT_MODEL_METRIC)
    {
        if outcome.is_right || (outcome.expected_values.is_empty() && outcome.proposal.is_none()) {
            continue;
        }
        let proposal = outcome
            .proposal
            .as_ref()
            .map_or("|".to_owned(), |proposal| {
                format!("{} | {:.2}", proposal.value, proposal.confidence)
            });
        let in_text = if outcome.is_in_text { "yes" } else { "no" };
        println!(
            "| {} | {} | {} | {proposal} | {in_text} |",
            outcome.file,
            outcome.metric,
            outcome.expected_values.join("; ")
        );
    }
}

pub fn print_accuracy(outcomes: &[Outcome]) {
    println!(
        "\n| Field | Labelled | In text | Right | Right but flagged | Wrong | Wrong and not flagged |"
    );
    println!("|---|---|---|---|---|---|---|");
    let mut metrics = Vec::new();
    for outcome in outcomes {
        if !metrics.contains(&outcome.metric) {
            metrics.push(outcome.metric);
            print_metric(outcomes, outcome.metric);
        }
    }

    let is_right_identifier = |outcome: &&Outcome| {
        outcome.is_right && ["serial_number", "model"].contains(&outcome.metric)
    };
    let right_identifiers: Vec<_> = outcomes.iter().filter(is_right_identifier).collect();
    let flagged_count = right_identifiers
        .iter()
        .filter(|outcome| outcome.is_flagged())
        .count();
    println!(
        "\nFlagged among {} right serial numbers and models: {}",
        right_identifiers.len(),
        format_share(flagged_count, right_identifiers.len())
    );
}

fn print_metric(outcomes: &[Outcome], metric: &str) {
    let count = |predicate: fn(&Outcome) -> bool| {
        outcomes
            .iter()
            .filter(|outcome| outcome.metric == metric && predicate(outcome))
            .count()
    };
    let labelled_count = count(|outcome| !outcome.expected_values.is_empty());
    println!(
        "| {metric} | {labelled_count} | {} | {} | {} | {} | {} |",
        count(|outcome| outcome.is_in_text),
        format_share(count(|outcome| outcome.is_right), labelled_count),
        count(|outcome| outcome.is_right && outcome.is_flagged()),
        count(Outcome::is_wrong),
        count(Outcome::is_silent_error),
    );
}

fn format_share(count: usize, total_count: usize) -> String {
    format!(
        "{count} ({:.0}%)",
        100.0 * count as f64 / total_count.max(1) as f64
    )
}

/// `durations` holds the time of each photo that was analyzed without the cache.
pub fn print_resource_usage(mut durations: Vec<Duration>) {
    if durations.is_empty() {
        println!("Time and memory: not measured, because every photo was in the cache");
        return;
    }
    durations.sort();
    let photo_count = durations.len();
    let get_percentile =
        |percent: usize| durations[(photo_count * percent).div_ceil(100) - 1].as_secs_f64();
    println!(
        "Time for each of {photo_count} photos: median {:.2} s, p95 {:.2} s",
        get_percentile(50),
        get_percentile(95)
    );
    match read_cpu_seconds().zip(read_peak_kibibytes()) {
        Some((cpu_seconds, kibibytes)) => {
            println!(
                "CPU time for each photo: mean {:.2} s",
                cpu_seconds / photo_count as f64
            );
            println!("Peak memory: {:.0} MB", kibibytes * 1024.0 / 1e6);
        }
        None => println!("CPU time and peak memory: not measured, because /proc is unavailable"),
    }
}

fn read_cpu_seconds() -> Option<f64> {
    let status = fs::read_to_string("/proc/self/stat").ok()?;
    // The user time and the system time are the 12th and 13th fields after the command's name.
    let fields = status
        .rsplit_once(')')?
        .1
        .split_whitespace()
        .skip(11)
        .take(2);
    let tick_count: f64 = fields
        .map(|field| field.parse::<f64>().ok())
        .sum::<Option<_>>()?;
    Some(tick_count / CLOCK_TICKS_PER_SECOND)
}

fn read_peak_kibibytes() -> Option<f64> {
    let status = fs::read_to_string("/proc/self/status").ok()?;
    status
        .split_once("VmHWM:")?
        .1
        .split_whitespace()
        .next()?
        .parse()
        .ok()
}
