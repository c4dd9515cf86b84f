use std::path::Path;

use fontique::{Collection, SourceCache};
use parley::{FontContext, FontFamily, FontFamilyName};

use crate::ReportError;

const TYPEFACE: &str = "Atkinson Hyperlegible Next";

/// The fallbacks are named because the system's own choice can be a decorative face, such as
/// Rashi script for Hebrew. A script that is not listed still gets the system's choice.
static FAMILIES: [FontFamilyName<'static>; 10] = [
    FontFamilyName::named(TYPEFACE),
    FontFamilyName::named("Noto Sans"),
    FontFamilyName::named("Noto Sans Hebrew"),
    FontFamilyName::named("Noto Sans Arabic"),
    FontFamilyName::named("Noto Sans Devanagari"),
    FontFamilyName::named("Noto Sans Thai"),
    FontFamilyName::named("Noto Sans Symbols"),
    FontFamilyName::named("Noto Sans Symbols2"),
    FontFamilyName::named("Noto Sans Math"),
    FontFamilyName::named("Noto Sans CJK SC"),
];

/// The app's typeface and the system's fonts.
#[derive(Clone)]
pub struct Fonts {
    collection: Collection,
}

impl Fonts {
    /// Reads the typeface from `font_directory` and its subdirectories.
    pub fn load(font_directory: &Path) -> Result<Self, ReportError> {
        let mut collection = Collection::default();
        collection.load_fonts_from_paths([font_directory]);
        if collection.family_id(TYPEFACE).is_none() {
            return Err(ReportError::MissingTypeface {
                font_directory: font_directory.to_owned(),
                family_name: TYPEFACE,
            });
        }
        Ok(Self { collection })
    }

    pub(super) fn create_context(&self) -> FontContext {
        FontContext {
            collection: self.collection.clone(),
            // An unshared cache forgets a font after 128 layouts without it, and then maps its file
            // again while the document still holds the earlier mapping.
            source_cache: SourceCache::new_shared(),
        }
    }
}

/// The typeface covers ASCII, so most text is spared the lookup of the fallbacks.
pub(super) fn select_families(text: &str) -> FontFamily<'static> {
    if text.is_ascii() {
        FontFamily::named(TYPEFACE)
    } else {
        FAMILIES.as_slice().into()
    }
}
