use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

const MAX_SAMPLE_LENGTH: usize = 200;
const MAX_KEY_LENGTH: usize = 40;

/// Composes accents, and removes outer whitespace and control characters other than line feed
/// and tab, so that the same text is equal whichever program saved it.
pub fn clean_text(text: &str) -> String {
    if text.bytes().all(|byte| matches!(byte, b' '..=b'~')) {
        return text.trim().to_owned();
    }
    let cleaned: String = text
        .replace("\r\n", "\n")
        .replace('\r', "\n")
        .replace('\u{a0}', " ")
        .chars()
        .filter(|&character| !character.is_control() || matches!(character, '\n' | '\t'))
        .filter(|character| !matches!(character, '\u{200b}' | '\u{feff}'))
        .nfc()
        .collect();
    cleaned.trim().to_owned()
}

/// Splits at punctuation and camelCase boundaries into lowercase words without accents.
pub(crate) fn split_words(text: &str) -> Vec<String> {
    let mut spaced = String::with_capacity(text.len());
    let mut is_after_lowercase = false;
    for character in text
        .nfkd()
        .filter(|&character| !is_combining_mark(character))
    {
        if !character.is_alphanumeric() || (is_after_lowercase && character.is_uppercase()) {
            spaced.push(' ');
        }
        if character.is_alphanumeric() {
            spaced.extend(character.to_lowercase());
        }
        is_after_lowercase = character.is_lowercase();
    }
    spaced.split_whitespace().map(str::to_owned).collect()
}

/// The form in which vocabulary terms are compared: `N° de Série` becomes `ndeserie`.
pub(crate) fn normalize_term(text: &str) -> String {
    split_words(text).concat()
}

/// The key by which a tag, or the name of a type, folder or location, is looked up.
pub fn normalize_name(name: &str) -> String {
    collapse_whitespace(&clean_text(name)).to_lowercase()
}

/// Whether two labels differ only in letter case and spacing.
pub fn is_same_label(left: &str, right: &str) -> bool {
    fn fold_characters(text: &str) -> impl Iterator<Item = char> {
        text.nfc()
            .filter(|character| !character.is_whitespace())
            .flat_map(char::to_lowercase)
    }
    left == right || fold_characters(left).eq(fold_characters(right))
}

/// A camelCase ASCII key for a new custom field. The caller makes it unique.
pub fn derive_field_key(label: &str) -> String {
    let mut key = String::new();
    for word in split_words(label).iter().filter(|word| word.is_ascii()) {
        if key.is_empty() {
            key.push_str(word);
        } else {
            key.push_str(&word[..1].to_uppercase());
            key.push_str(&word[1..]);
        }
    }
    if !key.starts_with(|character: char| character.is_ascii_lowercase()) {
        key.insert_str(0, "field");
    }
    key.truncate(MAX_KEY_LENGTH);
    key
}

pub fn split_path(path: &str, separator: &str) -> Vec<String> {
    path.split(separator)
        .map(clean_text)
        .filter(|name| !name.is_empty())
        .collect()
}

pub(crate) fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

pub fn truncate_text(text: &str, max_length: usize) -> &str {
    text.char_indices()
        .nth(max_length)
        .map_or(text, |(end, _)| text[..end].trim_end())
}

/// Shortens a cell for display in a preview or a message.
pub(crate) fn truncate_sample(text: &str) -> &str {
    truncate_text(text, MAX_SAMPLE_LENGTH)
}

pub(crate) fn is_digits(text: &str) -> bool {
    !text.is_empty() && text.bytes().all(|byte| byte.is_ascii_digit())
}
