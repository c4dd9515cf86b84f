use std::cmp::Reverse;
use std::collections::BTreeMap;

use super::{Attribution, AuditReport, Outcome};
use crate::format::{format_count, format_date, format_long_date_time, format_utc_offset};
use crate::pdf::{Breakdown, Cover, Figure};

/// More bars would not fit on the cover.
const MAX_BAR_COUNT: usize = 7;

pub(super) fn build_cover(report: &AuditReport) -> Cover {
    let scope = match report.scope_path.as_str() {
        "" => "whole inventory",
        path => path,
    };
    let report_name = match report.finish {
        Some(_) => "Audit report",
        None => "Interim audit report",
    };
    Cover {
        report_name: report_name.to_owned(),
        title: report.name.clone(),
        subtitle: format!(
            "{} · {}, {scope}",
            report.client_name, report.inventory_name
        ),
        byline: list_byline_lines(report).join("\n"),
        figures: list_figures(report),
        breakdowns: vec![count_by_observer(report), count_missing_by_location(report)],
    }
}

fn list_byline_lines(report: &AuditReport) -> Vec<String> {
    let describe_event = |verb: &str, Attribution { person, time }: &Attribution| {
        format!("{verb} {} by {person}", format_long_date_time(*time))
    };
    let mut lines = vec![describe_event("Started", &report.start)];
    lines.extend(
        report
            .finish
            .as_ref()
            .map(|finish| describe_event("Finished", finish)),
    );
    lines.push(format!(
        "Prepared {} by {} · Times are {}",
        format_date(report.date),
        report.author,
        format_utc_offset(report.utc_offset_minutes)
    ));
    let listed_count = report.results.len() - report.count_results(Outcome::Unexpected);
    if listed_count < report.expected_count {
        lines.push(format!(
            "Incomplete: only {} of the expected assets have been uploaded.",
            format_count(listed_count)
        ));
    }
    lines
}

fn list_figures(report: &AuditReport) -> Vec<Figure> {
    let mut figures = vec![Figure {
        label: "Expected",
        value: format_count(report.expected_count),
    }];
    for outcome in [
        Outcome::Found,
        Outcome::Misplaced,
        Outcome::Missing,
        Outcome::Unexpected,
    ] {
        figures.push(Figure {
            label: report.get_outcome_label(outcome),
            value: format_count(report.count_results(outcome)),
        });
    }
    figures
}

fn count_by_observer(report: &AuditReport) -> Breakdown {
    let attributions = report
        .results
        .iter()
        .filter_map(|row| row.attribution.as_ref());
    Breakdown {
        title: "Seen by",
        counts: count_labels(attributions.map(|attribution| attribution.person.as_str())),
    }
}

fn count_missing_by_location(report: &AuditReport) -> Breakdown {
    let rows = report
        .results
        .iter()
        .filter(|row| row.outcome == Outcome::Missing);
    let paths = rows.map(|row| match row.expected_path.as_str() {
        "" => "No location",
        path => path,
    });
    Breakdown {
        title: "Not seen, by location",
        counts: count_labels(paths),
    }
}

/// Returns the most frequent labels, and the rest as one entry.
fn count_labels<'a>(labels: impl Iterator<Item = &'a str>) -> Vec<(String, usize)> {
    let mut counts_by_label = BTreeMap::<&str, usize>::new();
    for label in labels {
        *counts_by_label.entry(label).or_default() += 1;
    }
    let mut counts: Vec<(String, usize)> = counts_by_label
        .into_iter()
        .map(|(label, count)| (label.to_owned(), count))
        .collect();
    counts.sort_by_key(|(_, count)| Reverse(*count));
    if counts.len() > MAX_BAR_COUNT {
        let other_count = counts
            .drain(MAX_BAR_COUNT - 1..)
            .map(|(_, count)| count)
            .sum();
        counts.push(("Others".to_owned(), other_count));
    }
    counts
}
