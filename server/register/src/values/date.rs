use std::ops::RangeInclusive;

use chrono::{Days, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Readings;
use crate::row::Cell;
use crate::text::is_digits;
use crate::vocabulary::find_month;

const MAX_DATE_BYTES: usize = 48;
/// As in Windows, a year of two digits lies in 1950 to 2049.
const FIRST_SHORT_YEAR: u32 = 50;
/// 1927 to 2099. A smaller number is more probably a year than a spreadsheet's day count.
const SERIAL_DAY_RANGE: RangeInclusive<u64> = 10_000..=73_050;
const ORDINAL_SUFFIXES: [&str; 6] = ["st", "nd", "rd", "th", "er", "º"];
const CONNECTING_WORDS: [&str; 3] = ["de", "del", "of"];

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ImportDateOrder)]
pub enum DateOrder {
    DayMonthYear,
    MonthDayYear,
    YearMonthDay,
}

impl DateOrder {
    pub(crate) const ALL: [Self; 3] = [Self::DayMonthYear, Self::MonthDayYear, Self::YearMonthDay];
}

pub(crate) fn list_date_readings(cell: &Cell) -> Readings<DateOrder, NaiveDate> {
    if cell.text.len() > MAX_DATE_BYTES {
        return Vec::new();
    }
    let (date_text, _) = split_time(&cell.text);
    let parts: Vec<&str> = date_text
        .split(['/', '.', '-', ',', ' '])
        .filter(|part| !part.is_empty() && !CONNECTING_WORDS.contains(part))
        .collect();
    if let Some(date) = parse_unambiguous_date(&parts) {
        return DateOrder::ALL.map(|order| (order, date)).to_vec();
    }
    let [first, second, third] = parts[..] else {
        return Vec::new();
    };
    let parse_in_order = |order| match order {
        DateOrder::DayMonthYear => build_date(third, second.parse().ok()?, first),
        DateOrder::MonthDayYear => build_date(third, first.parse().ok()?, second),
        // A short year comes first only with hyphens, as in 23-12-31.
        DateOrder::YearMonthDay if !date_text.contains('-') => None,
        DateOrder::YearMonthDay => build_date(first, second.parse().ok()?, third),
    };
    DateOrder::ALL
        .into_iter()
        .filter_map(|order| Some((order, parse_in_order(order)?)))
        .collect()
}

/// Whether reading `text` as a calendar date would drop a time other than midnight.
pub(crate) fn has_time_of_day(text: &str) -> bool {
    let (_, time) = split_time(text);
    time.contains(|character| matches!(character, '1'..='9')) && time.trim() != "12:00:00 AM"
}

fn split_time(text: &str) -> (&str, &str) {
    let time_start = text
        .find(':')
        .and_then(|colon_index| text[..colon_index].rfind([' ', 'T']));
    text.split_at(time_start.unwrap_or(text.len()))
}

/// Reads the forms that need no date order: a leading full year, a month name, or digits only.
fn parse_unambiguous_date(parts: &[&str]) -> Option<NaiveDate> {
    match *parts {
        [digits] if is_digits(digits) && digits.len() == 8 => {
            build_date(&digits[..4], digits[4..6].parse().ok()?, &digits[6..])
        }
        [digits] => {
            let day_count = digits
                .parse()
                .ok()
                .filter(|count| SERIAL_DAY_RANGE.contains(count))?;
            NaiveDate::from_ymd_opt(1899, 12, 30)?.checked_add_days(Days::new(day_count))
        }
        [year, month, day] if is_digits(year) && year.len() == 4 => {
            build_date(year, month.parse().ok().or_else(|| find_month(month))?, day)
        }
        [first, second, year] if is_digits(year) => match find_month(second) {
            Some(month) => build_date(year, month, first),
            None => build_date(year, find_month(first)?, second),
        },
        _ => None,
    }
}

fn build_date(year: &str, month: u32, day: &str) -> Option<NaiveDate> {
    let full_year = match (year.len(), year.parse::<u32>().ok()?) {
        (4, full_year) => full_year,
        (2, short_year) if short_year >= FIRST_SHORT_YEAR => 1900 + short_year,
        (2, short_year) => 2000 + short_year,
        _ => return None,
    };
    let day = ORDINAL_SUFFIXES
        .iter()
        .find_map(|suffix| day.strip_suffix(suffix))
        .unwrap_or(day);
    if day.len() > 2 || full_year < 1000 {
        return None;
    }
    NaiveDate::from_ymd_opt(full_year as i32, month, day.parse().ok()?)
}
