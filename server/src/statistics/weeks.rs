use chrono::{DateTime, NaiveTime, TimeDelta, Utc, Weekday};

use super::dto::WeekCount;

const WEEK_COUNT: i64 = 12;

/// Returns the weeks up to the one that contains `now`, oldest first, each with a count of 0.
pub fn list_weeks(now: DateTime<Utc>, utc_offset_minutes: i32) -> Vec<WeekCount> {
    let utc_offset = TimeDelta::minutes(utc_offset_minutes.into());
    let current_monday = (now + utc_offset)
        .date_naive()
        .week(Weekday::Mon)
        .first_day();
    (0..WEEK_COUNT)
        .rev()
        .map(|weeks_ago| {
            let start_date = current_monday - TimeDelta::weeks(weeks_ago);
            let created_from = start_date.and_time(NaiveTime::MIN).and_utc() - utc_offset;
            WeekCount {
                start_date,
                created_from,
                created_before: created_from + TimeDelta::weeks(1),
                count: 0,
            }
        })
        .collect()
}
