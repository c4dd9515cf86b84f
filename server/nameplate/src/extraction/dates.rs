//! Dates as plates print them.

use chrono::{Datelike, NaiveDate};

use super::patterns::define_pattern;

/// A two-digit year below this value is in the 21st century.
const CENTURY_PIVOT: i32 = 40;
const DATE_FORMATS: [&str; 11] = [
    "%Y-%m-%d",
    "%Y/%m/%d",
    "%Y.%m.%d",
    "%Y%m%d",
    "%d.%m.%Y",
    "%d/%m/%Y",
    "%m/%d/%Y",
    "%d-%m-%Y",
    "%m-%d-%Y",
    "%d %B %Y",
    "%B %d, %Y",
];

define_pattern!(
    DATE,
    r"^(?:(?:[0-9]{1,2}[-./]){0,2}(?:19[5-9]|20[0-3])[0-9]|(?:19|20)[0-9]{2}(?:[-./][0-9]{1,2}){1,2}",
    r"|[0-9]{2}[./][0-9]{2}[./][0-9]{2}",
    r"|(?i:[0-9]{0,2} ?(?:jan|fe[bv]|mar|a[pb]r|ma[iy]|ju[nl]|aug|ago|se[pt]|o[cku]t|nov|de[cz])[a-z]*[-. ]*(?:19|20)?[0-9]{2}))$",
);
define_pattern!(
    FULL_YEAR,
    r"(?:^|[^0-9])((?:19[3-9]|20[0-3])[0-9])(?:$|[^0-9]|[01][0-9](?:[0-3][0-9])?$)"
);
// Only after a month's name, or after a day and a month, are two digits surely the year.
define_pattern!(
    SHORT_YEAR,
    r"^(?:[0-9]{0,2} ?[A-Za-z]{3,9}[-. ]*|[0-9]{2}[./][0-9]{2}[./])([0-9]{2})$"
);

/// Whether the whole of `text` is a year or a date.
pub fn is_date(text: &str) -> bool {
    DATE.is_match(text)
}

pub fn parse_year(text: &str) -> Option<i32> {
    if let Some(captures) = FULL_YEAR.captures(text) {
        return captures[1].parse().ok();
    }
    let short_year: i32 = SHORT_YEAR.captures(text)?[1].parse().ok()?;
    Some(
        short_year
            + if short_year < CENTURY_PIVOT {
                2000
            } else {
                1900
            },
    )
}

/// Returns `None` unless `text` names exactly one day, which "03/04/2019" does not.
pub fn parse_date(text: &str) -> Option<NaiveDate> {
    let year = parse_year(text)?;
    let mut dates = DATE_FORMATS
        .iter()
        .filter_map(|format| NaiveDate::parse_from_str(text, format).ok())
        .filter(|date| date.year() == year && text.len() >= "YYYYMMDD".len());
    let first_date = dates.next()?;
    dates.all(|date| date == first_date).then_some(first_date)
}
