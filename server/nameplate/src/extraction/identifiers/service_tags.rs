//! Dell prints each service tag twice: as seven digits in base 36, and in decimal as the "express
//! service code". When the two agree, they prove the characters as a barcode does.

use crate::extraction::patterns::define_pattern;
use crate::extraction::payloads::{FieldRole, PayloadField};
use crate::extraction::plate::Plate;
use crate::extraction::text::Span;
use crate::folding::fold_text;

const SERVICE_TAG_RADIX: u32 = 36;

define_pattern!(SERVICE_TAG, r"(?-u:\b)[0-9A-Z](?: ?[0-9A-Z]){6}$");
define_pattern!(EXPRESS_SERVICE_CODE, r"(?-u:\b)[1-9](?:[- ]*[0-9]){9,10}$");

/// Returns the service tags that equal an express service code on `plate`.
pub fn find_proven_service_tags(plate: &Plate) -> Vec<PayloadField> {
    let parse_number =
        |span: Span, radix| u64::from_str_radix(&fold_text(&span.text()), radix).ok();
    let find_in_cells = |pattern| {
        plate
            .cells
            .iter()
            .flat_map(move |cell| cell.find_matches(pattern))
    };
    let codes: Vec<_> = find_in_cells(&EXPRESS_SERVICE_CODE)
        .filter_map(|code| parse_number(code, 10))
        .collect();
    find_in_cells(&SERVICE_TAG)
        .filter(|tag| {
            parse_number(*tag, SERVICE_TAG_RADIX).is_some_and(|number| codes.contains(&number))
        })
        .map(|tag| PayloadField {
            value: fold_text(&tag.text()),
            source: tag.to_source(),
            role: FieldRole::SerialNumber,
        })
        .collect()
}
