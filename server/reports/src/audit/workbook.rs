use std::io::Write;

use super::cover::build_cover;
use super::{AuditReport, ObservationRow};
use crate::ReportError;
use crate::progress::{ProgressCounter, ProgressListener};
use crate::sheet::{Cell, SheetColumn, SheetWriter, Workbook, create_workbook};

/// Writes the sheets "Results", "Observations" and "About".
pub fn write_workbook(
    report: &AuditReport,
    observations: &[ObservationRow],
    listener: &dyn ProgressListener,
    output: impl Write + Send,
) -> Result<(), ReportError> {
    let mut workbook = create_workbook(&report.name, &report.author);
    let mut progress = ProgressCounter::new(listener, report.results.len() + observations.len());
    write_result_sheet(&mut workbook, report, &mut progress)?;
    write_observation_sheet(&mut workbook, observations, &mut progress)?;
    write_about_sheet(&mut workbook, report)?;
    Ok(workbook.save_to_writer(output)?)
}

fn write_result_sheet(
    workbook: &mut Workbook,
    report: &AuditReport,
    progress: &mut ProgressCounter,
) -> Result<(), ReportError> {
    let columns = [
        SheetColumn::new("Result", 14),
        SheetColumn::new("Tag", 16),
        SheetColumn::new("Asset", 32),
        SheetColumn::new("Serial number", 20),
        SheetColumn::new("Expected in", 30),
        SheetColumn::new("Seen in", 30),
        SheetColumn::new("Seen by", 30),
        SheetColumn::new("When", 18),
        SheetColumn::new("How", 12),
        SheetColumn::new("Note", 30),
    ];
    let mut sheet = SheetWriter::new(workbook, "Results", &columns)?;
    for row in &report.results {
        let attribution = row.attribution.as_ref();
        sheet.write_row([
            Cell::Text(report.get_outcome_label(row.outcome)),
            Cell::Text(&row.tag),
            Cell::Text(&row.name),
            Cell::Text(&row.serial_number),
            Cell::Text(&row.expected_path),
            Cell::Text(&row.observed_path),
            attribution.map_or(Cell::Empty, |attribution| Cell::Text(&attribution.person)),
            attribution.map_or(Cell::Empty, |attribution| Cell::DateTime(attribution.time)),
            Cell::Text(row.method),
            Cell::Text(&row.note),
        ])?;
        progress.complete_step()?;
    }
    sheet.finish()
}

fn write_observation_sheet(
    workbook: &mut Workbook,
    observations: &[ObservationRow],
    progress: &mut ProgressCounter,
) -> Result<(), ReportError> {
    let columns = [
        SheetColumn::new("When", 18),
        SheetColumn::new("Who", 30),
        SheetColumn::new("What", 12),
        SheetColumn::new("Tag", 16),
        SheetColumn::new("Asset", 32),
        SheetColumn::new("Seen in", 30),
        SheetColumn::new("Note", 30),
    ];
    let mut sheet = SheetWriter::new(workbook, "Observations", &columns)?;
    for row in observations {
        sheet.write_row([
            Cell::DateTime(row.attribution.time),
            Cell::Text(&row.attribution.person),
            Cell::Text(row.method),
            Cell::Text(&row.tag),
            Cell::Text(&row.name),
            Cell::Text(&row.observed_path),
            Cell::Text(&row.note),
        ])?;
        progress.complete_step()?;
    }
    sheet.finish()
}

/// Repeats the text of the PDF's cover.
fn write_about_sheet(workbook: &mut Workbook, report: &AuditReport) -> Result<(), ReportError> {
    let cover = build_cover(report);
    let columns = [SheetColumn::new(&cover.report_name, 60)];
    let mut sheet = SheetWriter::new(workbook, "About", &columns)?;
    for line in [&*cover.title, &*cover.subtitle]
        .into_iter()
        .chain(cover.byline.lines())
    {
        sheet.write_row([Cell::Text(line)])?;
    }
    for figure in &cover.figures {
        sheet.write_row([Cell::Text(&format!("{}: {}", figure.label, figure.value))])?;
    }
    sheet.finish()
}
