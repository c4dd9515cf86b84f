use serde::Deserialize;

use crate::text::split_words;
use crate::vocabulary::VOCABULARY;

const MAX_HEADER_BYTES: usize = 100;
/// Homebox writes `HB.field.Colour` and Shelf writes `cf:Colour,type:text` for a custom field.
const CUSTOM_FIELD_PREFIXES: [&str; 3] = ["HB.field.", "HB.", "cf:"];

/// What a header means. `suggest.rs` decides which target each concept gets in one file.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize)]
#[serde(rename_all = "camelCase")]
pub(crate) enum Concept {
    Tag,
    /// "ID" or "No.": a tag, unless it only counts the rows.
    Identifier,
    Name,
    /// "Asset" or "Equipment": a tag when its values are codes, and otherwise a name.
    Item,
    Description,
    Notes,
    Brand,
    Model,
    ModelNumber,
    /// German "Typ": the model beside a manufacturer, and otherwise the asset type.
    TypeDesignation,
    SerialNumber,
    Barcode,
    Condition,
    /// A condition only when every value is a condition word.
    Status,
    Type,
    Folder,
    Site,
    Building,
    Floor,
    Area,
    Location,
    /// A location with its parents, joined by slashes.
    LocationPath,
    Room,
    /// The columns that the download of rejected rows adds.
    ImportReport,
}

#[derive(Clone, Copy)]
pub(crate) struct HeaderMatch {
    pub concept: Concept,
    /// 0 for the header as written, and higher for each part that had to be left out.
    pub distance: usize,
}

pub(crate) fn match_header(header: &str) -> Option<HeaderMatch> {
    list_header_terms(header)
        .iter()
        .enumerate()
        .find_map(|(distance, term)| {
            Some(HeaderMatch {
                concept: *VOCABULARY.concepts.get(term)?,
                distance,
            })
        })
}

/// The key of the starter field that `header` names, such as `purchaseCost` for "Kaufpreis".
pub(super) fn match_field_key(header: &str) -> Option<&'static str> {
    let terms = list_header_terms(header);
    terms
        .iter()
        .find_map(|term| VOCABULARY.field_keys.get(term))
        .map(String::as_str)
}

/// Whether `header` announces codes, such as "Order number" or "Firmware version".
pub(super) fn is_code_header(header: &str) -> bool {
    let words = split_words(header);
    let is_code_word = |word: &String| VOCABULARY.code_words.contains(word);
    header.ends_with('#') || words.last().is_some_and(is_code_word)
}

/// The header without the markup that another product's export adds.
pub(super) fn strip_header_markup(header: &str) -> &str {
    let stripped = CUSTOM_FIELD_PREFIXES
        .iter()
        .find_map(|prefix| header.strip_prefix(prefix));
    let label = stripped.and_then(|text| text.split("type:").next());
    label
        .map(|text| text.trim_matches([',', ' ']))
        .filter(|text| !text.is_empty())
        .unwrap_or(header)
}

/// The header as written, then without a bracketed remark, stop words and name words.
fn list_header_terms(header: &str) -> Vec<String> {
    if header.len() > MAX_HEADER_BYTES {
        return Vec::new();
    }
    let header = header.replace('#', " number ").replace('°', "o");
    let mut terms = vec![split_words(&header).concat()];
    let mut words = split_words(header.split(['(', '[']).next().unwrap_or_default());
    terms.push(words.concat());
    words.retain(|word| !VOCABULARY.stop_words.contains(word));
    terms.push(words.concat());
    words.retain(|word| !VOCABULARY.name_words.contains(word));
    terms.push(words.concat());
    terms
}
