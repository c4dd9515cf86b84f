use std::collections::BTreeSet;
use std::io::Write;

use super::cover::build_cover;
use super::{AuditReport, Outcome, ResultRow};
use crate::ReportError;
use crate::format::{format_count, format_date_time, join_non_empty};
use crate::pdf::{
    DocumentInfo, Fonts, Table, TableColumn, TextShaper, render_document, write_cover,
};
use crate::progress::{ProgressCounter, ProgressListener};

/// Writes the cover and a table for each outcome. Returns the characters that no font covers.
pub fn write_pdf(
    report: &AuditReport,
    listener: &dyn ProgressListener,
    fonts: &Fonts,
    mut output: impl Write,
) -> Result<BTreeSet<char>, ReportError> {
    let mut shaper = TextShaper::new(fonts);
    let cover = build_cover(report);
    let info = DocumentInfo {
        title: &report.name,
        author: &report.author,
        date: report.date,
        footer: &format!("{}, {}", report.client_name, report.name),
    };
    // Counting pages and drawing them each take a step per result.
    let mut progress = ProgressCounter::new(listener, 2 * report.results.len());
    let pdf = render_document(&mut shaper, &info, |pages| {
        write_cover(pages, &cover)?;
        for rows in report
            .results
            .chunk_by(|left, right| left.outcome == right.outcome)
        {
            let outcome = rows[0].outcome;
            let table = build_table(outcome);
            let label = report.get_outcome_label(outcome);
            table.start_section(pages, &format!("{label} ({})", format_count(rows.len())))?;
            for row in rows {
                let cells = list_cells(row);
                table.append_row(pages, &cells.each_ref().map(String::as_str))?;
                progress.complete_step()?;
            }
        }
        Ok(())
    })?;
    output.write_all(&pdf)?;
    Ok(shaper.into_missing_characters())
}

/// Missing assets have no observation, so their table ends after the expected location.
fn build_table(outcome: Outcome) -> Table {
    let mut columns = vec![
        TableColumn::new("Tag", 62.0),
        TableColumn::new("Asset", 105.0),
    ];
    if outcome == Outcome::Missing {
        columns.push(TableColumn::new("Expected in", 356.0));
    } else {
        columns.extend([
            TableColumn::new("Expected in", 78.0),
            TableColumn::new("Seen in", 78.0),
            TableColumn::new("Seen by", 118.0),
            TableColumn::new("When", 82.0),
        ]);
    }
    Table::new(columns)
}

fn list_cells(row: &ResultRow) -> [String; 6] {
    let serial_number = match row.serial_number.as_str() {
        "" => String::new(),
        value => format!("S/N {value}"),
    };
    let attribution = row.attribution.as_ref();
    let person = attribution.map_or("", |attribution| &attribution.person);
    [
        row.tag.clone(),
        join_non_empty(&[&row.name, &serial_number, &row.note], "\n"),
        row.expected_path.clone(),
        row.observed_path.clone(),
        join_non_empty(&[person, row.method], "\n"),
        attribution.map_or_else(String::new, |attribution| {
            format_date_time(attribution.time)
        }),
    ]
}
