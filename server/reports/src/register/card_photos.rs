use std::collections::HashMap;

use krilla::image::Image;

use super::card_fields::GRID_COLUMN_WIDTH;
use super::{PhotoKeys, PhotoRequest, PhotoSize};
use crate::ReportError;
use crate::pdf::theme::{CAPTION, CONTENT_WIDTH, SURFACE_MUTED};
use crate::pdf::{Block, Bounds, TextShaper};

pub(super) const PHOTO_AREA_LEFT: f32 = GRID_COLUMN_WIDTH;
const PHOTO_GAP: f32 = 4.0;
const NAMEPLATE_LEFT: f32 = 2.0 * GRID_COLUMN_WIDTH;
/// Its height lets a page hold two headings and three cards with two rows of further fields each.
const NAMEPLATE_BOUNDS: Bounds =
    Bounds::new(NAMEPLATE_LEFT, 0.0, CONTENT_WIDTH - NAMEPLATE_LEFT, 174.0);
const HEIGHT_WITHOUT_NAMEPLATE: f32 = 144.0;

pub(super) struct PhotoFrame<'a> {
    pub request: PhotoRequest<'a>,
    bounds: Bounds,
}

impl<'a> PhotoFrame<'a> {
    fn new(storage_key: &'a str, size: PhotoSize, bounds: Bounds) -> Self {
        Self {
            request: PhotoRequest { storage_key, size },
            bounds,
        }
    }
}

/// The nameplate is large, with the other photos stacked beside it. Without it they form a row.
pub(super) fn list_photo_frames(keys: &PhotoKeys) -> Vec<PhotoFrame<'_>> {
    let thumbnail_keys: Vec<&String> = keys.equipment.iter().chain(&keys.detail).collect();
    let mut frames = Vec::new();
    for (index, key) in thumbnail_keys.iter().enumerate() {
        let bounds = match keys.nameplate {
            Some(_) => get_stacked_bounds(index, thumbnail_keys.len()),
            None => get_row_bounds(index),
        };
        frames.push(PhotoFrame::new(key, PhotoSize::Thumbnail, bounds));
    }
    if let Some(key) = &keys.nameplate {
        frames.push(PhotoFrame::new(key, PhotoSize::Legible, NAMEPLATE_BOUNDS));
    }
    frames
}

fn get_stacked_bounds(index: usize, photo_count: usize) -> Bounds {
    let stride = (NAMEPLATE_BOUNDS.height + PHOTO_GAP) / photo_count as f32;
    let width = NAMEPLATE_LEFT - PHOTO_GAP - PHOTO_AREA_LEFT;
    Bounds::new(
        PHOTO_AREA_LEFT,
        index as f32 * stride,
        width,
        stride - PHOTO_GAP,
    )
}

fn get_row_bounds(index: usize) -> Bounds {
    let stride = (CONTENT_WIDTH - PHOTO_AREA_LEFT + PHOTO_GAP) / 2.0;
    let x = PHOTO_AREA_LEFT + index as f32 * stride;
    Bounds::new(x, 0.0, stride - PHOTO_GAP, HEIGHT_WITHOUT_NAMEPLATE)
}

/// JPEG data is embedded unchanged. A missing or damaged file leaves a note in its frame.
pub(super) fn build_photos(
    shaper: &mut TextShaper,
    frames: &[PhotoFrame],
    photos: &HashMap<String, Vec<u8>>,
) -> Result<Block, ReportError> {
    let mut block = Block::default();
    for &PhotoFrame { request, bounds } in frames {
        block.add_rectangle(bounds, SURFACE_MUTED);
        let jpeg = photos.get(request.storage_key);
        match jpeg.and_then(|jpeg| Image::from_jpeg(jpeg.clone().into(), true).ok()) {
            Some(image) => block.add_image(bounds, image),
            None => {
                let note = shaper.shape_text("Photo not available", CAPTION, bounds.width)?;
                let x = bounds.x + (bounds.width - note.width) / 2.0;
                block.add_text(x, bounds.y + (bounds.height - note.height) / 2.0, &note);
            }
        }
    }
    Ok(block)
}
