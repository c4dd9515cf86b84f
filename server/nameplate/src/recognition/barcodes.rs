//! Decodes the barcodes of a photo.

use image::{RgbImage, imageops};
use rxing::helpers::detect_multiple_in_luma_with_hints;
use rxing::{BarcodeFormat, DecodeHints, RXingResult};

use super::result::{BarcodeKind, RecognizedBarcode};
use crate::geometry::RotatedBox;

const FORMATS: [(BarcodeFormat, BarcodeKind); 7] = [
    (BarcodeFormat::CODE_128, BarcodeKind::Linear),
    (BarcodeFormat::CODE_39, BarcodeKind::Linear),
    (BarcodeFormat::CODE_93, BarcodeKind::Linear),
    (BarcodeFormat::QR_CODE, BarcodeKind::Matrix),
    (BarcodeFormat::DATA_MATRIX, BarcodeKind::Matrix),
    (BarcodeFormat::EAN_13, BarcodeKind::Retail),
    (BarcodeFormat::UPC_A, BarcodeKind::Retail),
];
/// The decoder reports one scan line or the finder patterns, so the box gets this fraction of its
/// long side as a margin.
const MARGIN_RATIO: f32 = 0.1;

/// Decodes the barcodes in `crop`, which shows `region` of the photo.
pub fn decode_barcodes(crop: &RgbImage, region: RotatedBox) -> Vec<RecognizedBarcode> {
    let mut hints = DecodeHints {
        PossibleFormats: Some(FORMATS.iter().map(|(format, _)| *format).collect()),
        TryHarder: Some(true),
        ..DecodeHints::default()
    };
    let luma = imageops::grayscale(crop).into_raw();
    // rxing reports an image without a barcode as an error.
    detect_multiple_in_luma_with_hints(luma, crop.width(), crop.height(), &mut hints)
        .unwrap_or_default()
        .iter()
        .filter_map(|result| convert_result(result, region))
        .collect()
}

fn convert_result(result: &RXingResult, region: RotatedBox) -> Option<RecognizedBarcode> {
    let (_, kind) = FORMATS
        .iter()
        .find(|(format, _)| format == result.getBarcodeFormat())?;
    let bounds = match result.getPoints() {
        [] => region,
        points => {
            let bounds =
                RotatedBox::from_points(points.iter().map(|point| [point.x, point.y]), 0.0);
            let margin = MARGIN_RATIO * bounds.width.max(bounds.height);
            region.to_image_box(bounds.add_margin(margin, margin))
        }
    };
    Some(RecognizedBarcode {
        payload: result.getText().to_owned(),
        kind: *kind,
        bounds,
    })
}
