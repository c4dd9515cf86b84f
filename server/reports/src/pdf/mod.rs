//! Page layout on top of krilla, which only draws. All lengths are PDF points.
//!
//! A report builds [`Block`]s and appends them to a [`PageWriter`], which breaks pages.

mod block;
mod cover;
mod document;
mod drawing;
mod fonts;
mod pages;
mod paragraph;
mod shaper;
mod table;
pub mod theme;

pub use block::{Block, Bounds};
pub use cover::{Breakdown, Cover, Figure, write_cover};
pub use document::{DocumentInfo, render_document};
pub use fonts::Fonts;
pub use pages::PageWriter;
pub use paragraph::{Paragraph, TextStyle};
pub use shaper::TextShaper;
pub use table::{Table, TableColumn};
