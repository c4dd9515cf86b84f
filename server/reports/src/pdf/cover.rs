//! The first page of a report: a banner, key figures and two bar charts.

use super::theme::{
    ACCENT, BODY, BODY_LARGE, CONTENT_WIDTH, FIGURE, HEADING, MARGIN, ON_PRIMARY,
    ON_PRIMARY_SECONDARY, PAGE_WIDTH, PRIMARY, SUBTITLE, SUBTITLE_BOLD, SURFACE_MUTED,
    TEXT_SECONDARY, TITLE,
};
use super::{Block, Bounds, PageWriter, TextShaper};
use crate::ReportError;
use crate::format::format_count;

const BANNER_TEXT_TOP: f32 = 128.0;
const MAX_BANNER_LINE_COUNT: usize = 5;
const GROUP_GAP: f32 = 30.0;
const TILE_GAP: f32 = 9.0;
const TILE_PADDING: f32 = 10.0;
const CHART_GAP: f32 = 28.0;
const CHART_WIDTH: f32 = (CONTENT_WIDTH - CHART_GAP) / 2.0;
const BAR_LEFT: f32 = 108.0;
const MAX_BAR_WIDTH: f32 = 92.0;

pub struct Cover {
    /// The kind of report, such as "Asset register".
    pub report_name: String,
    pub title: String,
    pub subtitle: String,
    /// Date and author.
    pub byline: String,
    pub figures: Vec<Figure>,
    /// At most two, side by side.
    pub breakdowns: Vec<Breakdown>,
}

pub struct Figure {
    pub label: &'static str,
    pub value: String,
}

pub struct Breakdown {
    pub title: &'static str,
    pub counts: Vec<(String, usize)>,
}

pub fn write_cover(pages: &mut PageWriter, cover: &Cover) -> Result<(), ReportError> {
    let mut blocks = vec![
        build_banner(pages.shaper, cover)?,
        build_tiles(pages.shaper, &cover.figures)?,
    ];
    blocks.extend(build_chart_rows(pages.shaper, &cover.breakdowns)?);
    for block in blocks {
        pages.append_block(block)?;
    }
    pages.end_page()
}

fn build_banner(shaper: &mut TextShaper, cover: &Cover) -> Result<Block, ReportError> {
    let mut content = Block::default();
    content.add_block(0.0, 16.0, build_logo(shaper)?);
    content.height = BANNER_TEXT_TOP;
    for (gap, text, style) in [
        (0.0, &cover.report_name, SUBTITLE_BOLD.with_color(ACCENT)),
        (6.0, &cover.title, TITLE.with_color(ON_PRIMARY)),
        (6.0, &cover.subtitle, SUBTITLE.with_color(ON_PRIMARY)),
        (
            28.0,
            &cover.byline,
            BODY_LARGE.with_color(ON_PRIMARY_SECONDARY),
        ),
    ] {
        let text =
            shaper.shape_truncated_text(text, style, CONTENT_WIDTH, MAX_BANNER_LINE_COUNT)?;
        content.append_text(gap, &text);
    }
    let mut banner = Block::default();
    let height = MARGIN + content.height + GROUP_GAP;
    banner.add_rectangle(Bounds::new(-MARGIN, -MARGIN, PAGE_WIDTH, height), PRIMARY);
    banner.add_block(0.0, 0.0, content);
    banner.height += GROUP_GAP;
    Ok(banner)
}

fn build_logo(shaper: &mut TextShaper) -> Result<Block, ReportError> {
    let mut logo = Block::default();
    logo.add_rounded_rectangle(Bounds::new(0.0, 1.0, 30.0, 18.0), ACCENT, 3.0);
    for rivet_left in [3.5, 22.5] {
        logo.add_rounded_rectangle(Bounds::new(rivet_left, 8.0, 4.0, 4.0), PRIMARY, 2.0);
    }
    let style = SUBTITLE_BOLD.with_color(ON_PRIMARY);
    logo.add_text(
        39.0,
        0.0,
        &shaper.shape_text("Platemark", style, CONTENT_WIDTH)?,
    );
    Ok(logo)
}

/// The tiles are equally wide if every text fits. Otherwise each is as wide as its text plus an
/// equal share of the remaining width.
fn build_tiles(shaper: &mut TextShaper, figures: &[Figure]) -> Result<Block, ReportError> {
    let max_width = CONTENT_WIDTH * 0.42;
    let mut texts = Vec::new();
    for figure in figures {
        let value = shaper.shape_text(&figure.value, FIGURE, max_width)?;
        let label = shaper.shape_text(figure.label, BODY.with_color(TEXT_SECONDARY), max_width)?;
        let mut text = Block::default();
        text.append_text(2.0, &value);
        text.append_text(4.0, &label);
        texts.push((text, value.width.max(label.width)));
    }
    let used_width: f32 = texts.iter().map(|(_, width)| width + TILE_GAP).sum();
    let extra_width = (CONTENT_WIDTH + TILE_GAP - used_width) / figures.len() as f32;
    let equal_width = (CONTENT_WIDTH + TILE_GAP) / figures.len() as f32 - TILE_GAP;
    let has_equal_widths = texts
        .iter()
        .all(|(_, width)| width + 2.0 * TILE_PADDING <= equal_width);
    let text_height = texts
        .iter()
        .map(|(text, _)| text.height)
        .fold(0.0, f32::max);
    let tile_height = text_height + 2.0 * TILE_PADDING + 2.0;

    let mut tiles = Block::default();
    let mut x = 0.0;
    for (text, text_width) in texts {
        let tile_width = if has_equal_widths {
            equal_width
        } else {
            text_width + extra_width
        };
        let bounds = Bounds::new(x, 0.0, tile_width, tile_height);
        tiles.add_rounded_rectangle(bounds, SURFACE_MUTED, 4.0);
        tiles.add_block(x + TILE_PADDING, TILE_PADDING, text);
        x += bounds.width + TILE_GAP;
    }
    tiles.height += GROUP_GAP;
    Ok(tiles)
}

/// One block per row, so that a long chart continues on the next page.
fn build_chart_rows(
    shaper: &mut TextShaper,
    breakdowns: &[Breakdown],
) -> Result<Vec<Block>, ReportError> {
    let mut rows: Vec<Block> = Vec::new();
    for (chart_index, breakdown) in breakdowns.iter().enumerate() {
        let Some(max_count) = breakdown.counts.iter().map(|(_, count)| *count).max() else {
            continue;
        };
        rows.resize(rows.len().max(breakdown.counts.len() + 1), Block::default());
        let x = chart_index as f32 * (CHART_WIDTH + CHART_GAP);
        let title = shaper.shape_text(breakdown.title, HEADING, CHART_WIDTH)?;
        rows[0].add_text(x, 0.0, &title);
        for (row, (label, count)) in rows[1..].iter_mut().zip(&breakdown.counts) {
            row.add_block(x, 9.0, build_bar(shaper, label, *count, max_count)?);
        }
    }
    Ok(rows)
}

fn build_bar(
    shaper: &mut TextShaper,
    label: &str,
    count: usize,
    max_count: usize,
) -> Result<Block, ReportError> {
    let label = shaper.shape_text(label, BODY_LARGE, BAR_LEFT - 6.0)?;
    let value = shaper.shape_text(&format_count(count), BODY_LARGE, CHART_WIDTH)?;
    let width = (MAX_BAR_WIDTH * count as f32 / max_count as f32).max(1.0);
    let mut bar = Block::default();
    bar.add_text(0.0, 0.0, &label);
    bar.add_rectangle(Bounds::new(BAR_LEFT, 2.5, width, 9.0), PRIMARY);
    bar.add_text(CHART_WIDTH - value.width, 0.0, &value);
    Ok(bar)
}
