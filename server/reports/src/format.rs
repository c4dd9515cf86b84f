//! Numbers, dates and paths as reports print them.

use chrono::{NaiveDate, NaiveDateTime};

/// Separates the names in a folder path. Unlike `/`, it is unlikely to occur within a name.
pub const PATH_SEPARATOR: &str = " › ";

/// `9 January 2027`
pub fn format_date(date: NaiveDate) -> String {
    date.format("%-d %B %Y").to_string()
}

/// `9 January 2027, 14:05`
pub fn format_long_date_time(time: NaiveDateTime) -> String {
    format!("{}, {}", format_date(time.date()), time.format("%H:%M"))
}

/// `9 Jan 2027, 14:05`
pub fn format_date_time(time: NaiveDateTime) -> String {
    time.format("%-d %b %Y, %H:%M").to_string()
}

/// `UTC+05:30`
pub fn format_utc_offset(offset_minutes: i32) -> String {
    let sign = if offset_minutes < 0 { '-' } else { '+' };
    let minute_count = offset_minutes.unsigned_abs();
    format!("UTC{sign}{:02}:{:02}", minute_count / 60, minute_count % 60)
}

/// `12,345`
pub fn format_count(count: usize) -> String {
    group_thousands(&count.to_string())
}

/// `-1,234.50`
pub fn format_amount(amount: f64) -> String {
    let sign = if amount < 0.0 { "-" } else { "" };
    let digits = format!("{:.2}", amount.abs());
    let (integer, fraction) = digits.split_at(digits.len() - ".00".len());
    format!("{sign}{}{fraction}", group_thousands(integer))
}

/// `€1,234.50` or `€1,234`. Most currencies print their code: `1,234 SEK`.
pub fn format_money(amount: f64, currency: &str) -> String {
    let digits = format_amount(amount.abs());
    let digits = digits.strip_suffix(".00").unwrap_or(&digits);
    let sign = if amount < 0.0 { "-" } else { "" };
    match currency {
        "EUR" => format!("{sign}€{digits}"),
        "GBP" => format!("{sign}£{digits}"),
        "USD" => format!("{sign}${digits}"),
        _ => format!("{sign}{digits} {currency}"),
    }
}

pub fn join_non_empty(parts: &[&str], separator: &str) -> String {
    let parts: Vec<&str> = parts
        .iter()
        .copied()
        .filter(|part| !part.is_empty())
        .collect();
    parts.join(separator)
}

fn group_thousands(digits: &str) -> String {
    let mut grouped = String::new();
    for (index, digit) in digits.char_indices() {
        if index > 0 && (digits.len() - index).is_multiple_of(3) {
            grouped.push(',');
        }
        grouped.push(digit);
    }
    grouped
}
