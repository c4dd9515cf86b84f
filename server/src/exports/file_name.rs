//! Turns users' text into a file name, and a file name into a header value.

use chrono::NaiveDate;
use url::form_urlencoded::byte_serialize;

/// Leaves room for the date and the extension in the 255 bytes that file systems allow.
const MAX_TITLE_BYTE_COUNT: usize = 150;
const FALLBACK_TITLE: &str = "Report";

/// `Plant A 2027-01-09.xlsx` or `Plant A with photos 2027-01-09.pdf`
pub fn build_file_name(title: &str, has_photos: bool, date: NaiveDate, extension: &str) -> String {
    let words: Vec<&str> = title
        .split(|character| !is_safe_in_file_name(character))
        .filter(|word| !word.is_empty())
        .collect();
    let title = words.join(" ");
    let title =
        title[..title.floor_char_boundary(MAX_TITLE_BYTE_COUNT)].trim_matches(['.', '-', ' ']);
    let title = if title.is_empty() {
        FALLBACK_TITLE
    } else {
        title
    };
    let suffix = if has_photos { " with photos" } else { "" };
    format!("{title}{suffix} {date}.{extension}")
}

/// Expects a result of `build_file_name`. `filename` serves clients that ignore `filename*`.
pub fn format_content_disposition(file_name: &str) -> String {
    let ascii_name = file_name.replace(|character: char| !character.is_ascii(), "_");
    let encoded_name = byte_serialize(file_name.as_bytes())
        .collect::<String>()
        .replace('+', "%20");
    format!("attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{encoded_name}")
}

fn is_safe_in_file_name(character: char) -> bool {
    if character.is_ascii() {
        return character.is_ascii_alphanumeric() || "-_.,()&".contains(character);
    }
    // A direction override can disguise the extension.
    let is_direction_control =
        matches!(character, '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}');
    !(character.is_control() || character.is_whitespace() || is_direction_control)
}
