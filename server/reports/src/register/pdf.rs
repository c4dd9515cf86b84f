use std::collections::BTreeSet;
use std::io::{Seek, Write};

use zip::write::SimpleFileOptions;
use zip::{CompressionMethod, ZipWriter};

use super::card::write_cards;
use super::cover::build_cover;
use super::pdf_tables::{write_asset_table, write_open_incidents};
use super::source::read_batch;
use super::{Register, RegisterSource};
use crate::ReportError;
use crate::format::format_count;
use crate::pdf::{DocumentInfo, Fonts, PageWriter, TextShaper, render_document, write_cover};
use crate::progress::ProgressCounter;

/// A PDF is assembled in memory, and 1,000 assets with photos take about 90 MB.
pub const ASSETS_PER_VOLUME: usize = 1000;

pub struct PdfOutcome {
    /// Whether the output is a ZIP archive of volumes instead of one PDF.
    pub is_archive: bool,
    /// Characters that no installed font covers, and that the PDF shows as a box.
    pub missing_characters: BTreeSet<char>,
}

struct Volume {
    number: usize,
    volume_count: usize,
    asset_count: usize,
}

/// Writes the assets as a table or, with photos, as cards.
pub fn write_pdf(
    register: &Register,
    source: &dyn RegisterSource,
    fonts: &Fonts,
    mut output: impl Write + Seek,
) -> Result<PdfOutcome, ReportError> {
    let mut shaper = TextShaper::new(fonts);
    let is_archive = register.include_photos && register.count_assets() > ASSETS_PER_VOLUME;
    if is_archive {
        write_volumes(&mut shaper, register, source, output)?;
    } else if register.include_photos {
        output.write_all(&render_cards(&mut shaper, register, source)?)?;
    } else {
        output.write_all(&render_table(&mut shaper, register, source)?)?;
    }
    Ok(PdfOutcome {
        is_archive,
        missing_characters: shaper.into_missing_characters(),
    })
}

fn render_table(
    shaper: &mut TextShaper,
    register: &Register,
    source: &dyn RegisterSource,
) -> Result<Vec<u8>, ReportError> {
    // Counting pages and drawing them each take a step per asset.
    let mut progress = ProgressCounter::new(source, 2 * register.count_assets());
    render_register(shaper, register, None, |pages| {
        write_asset_table(pages, register, source, &mut progress)?;
        write_open_incidents(pages, source)
    })
}

fn render_cards(
    shaper: &mut TextShaper,
    register: &Register,
    source: &dyn RegisterSource,
) -> Result<Vec<u8>, ReportError> {
    let assets = source.read_assets()?.collect::<Result<Vec<_>, _>>()?;
    let mut progress = ProgressCounter::new(source, assets.len());
    render_register(shaper, register, None, |pages| {
        write_cards(pages, register, source, &assets, &mut progress)?;
        write_open_incidents(pages, source)
    })
}

fn write_volumes(
    shaper: &mut TextShaper,
    register: &Register,
    source: &dyn RegisterSource,
    output: impl Write + Seek,
) -> Result<(), ReportError> {
    // JPEG data does not compress.
    let options = SimpleFileOptions::default().compression_method(CompressionMethod::Stored);
    let mut archive = ZipWriter::new(output);
    let mut progress = ProgressCounter::new(source, register.count_assets());
    let mut rows = source.read_assets()?;
    let volume_count = register.count_assets().div_ceil(ASSETS_PER_VOLUME);
    for number in 1..=volume_count {
        let assets = read_batch(&mut rows, ASSETS_PER_VOLUME)?.unwrap_or_default();
        let volume = Volume {
            number,
            volume_count,
            asset_count: assets.len(),
        };
        let pdf = render_register(shaper, register, Some(volume), |pages| {
            write_cards(pages, register, source, &assets, &mut progress)?;
            if number == volume_count {
                write_open_incidents(pages, source)?;
            }
            Ok(())
        })?;
        let file_name = format!("Asset register, volume {number:02} of {volume_count:02}.pdf");
        archive.start_file(file_name, options)?;
        archive.write_all(&pdf)?;
    }
    archive.finish()?;
    Ok(())
}

/// Renders the cover, followed by the result of `write_body`.
fn render_register(
    shaper: &mut TextShaper,
    register: &Register,
    volume: Option<Volume>,
    mut write_body: impl FnMut(&mut PageWriter) -> Result<(), ReportError>,
) -> Result<Vec<u8>, ReportError> {
    let mut cover = build_cover(register);
    let mut footer = format!("{}, {}", register.client_name, register.inventory_name);
    if let Some(volume) = volume {
        let name = format!("Volume {} of {}", volume.number, volume.volume_count);
        let offset = (volume.number - 1) * ASSETS_PER_VOLUME;
        cover.report_name += &format!(" · {name}");
        cover.byline += &format!(
            "\nThis volume lists assets {} to {}. The figures below cover all volumes.",
            format_count(offset + 1),
            format_count(offset + volume.asset_count),
        );
        footer = format!("{name} · {footer}");
    }
    let info = DocumentInfo {
        title: &register.format_title(),
        author: &register.author,
        date: register.date,
        footer: &footer,
    };
    render_document(shaper, &info, |pages| {
        write_cover(pages, &cover)?;
        write_body(pages)
    })
}
