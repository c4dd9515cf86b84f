use std::ops::Range;

use krilla::text::{Font, KrillaGlyph};

use super::theme::{Color, PRIMARY};

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct TextStyle {
    pub font_size: u8,
    pub line_height: u8,
    pub is_bold: bool,
    pub color: Color,
}

impl TextStyle {
    pub const fn regular(font_size: u8, line_height: u8) -> Self {
        Self {
            font_size,
            line_height,
            is_bold: false,
            color: PRIMARY,
        }
    }

    pub const fn bold(font_size: u8, line_height: u8) -> Self {
        Self {
            is_bold: true,
            ..Self::regular(font_size, line_height)
        }
    }

    pub const fn with_color(self, color: Color) -> Self {
        Self { color, ..self }
    }
}

/// Shaped text, broken into lines.
pub struct Paragraph {
    pub width: f32,
    pub height: f32,
    pub(super) text: String,
    pub(super) style: TextStyle,
    pub(super) lines: Vec<Line>,
}

pub(super) struct Line {
    pub runs: Vec<GlyphRun>,
    pub text_range: Range<usize>,
}

pub(super) struct GlyphRun {
    pub x: f32,
    pub font: Font,
    pub glyphs: Vec<KrillaGlyph>,
}
