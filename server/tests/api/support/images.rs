use image::RgbImage;

/// Returns a JPEG whose top half is white and whose bottom half is black.
pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    let sample_count = width as usize * height as usize * 3;
    let mut samples = vec![u8::MAX; sample_count / 2];
    samples.append(&mut vec![0; sample_count - samples.len()]);
    let photo = RgbImage::from_raw(width, height, samples).unwrap();
    platemark_imaging::encode_jpeg(&photo, 80).unwrap()
}
