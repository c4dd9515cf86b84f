use chrono::{DateTime, NaiveTime, TimeDelta, Utc, Weekday};
use sea_orm::ConnectionTrait;
use uuid::Uuid;

use super::dto::WeekCount;
use crate::{database::build_statement, error::ApiResult};

const WEEK_COUNT: i64 = 12;

// An interval in days would follow the daylight saving time of the database session.
const WEEK_COUNTS_SQL: &str = "
    SELECT (
        SELECT count(*) FROM search_entries
        WHERE inventory_id = ANY($1)
            AND created_at >= week_start
            AND created_at < week_start + interval '168 hours'
    )
    FROM unnest($2) week_start
    ORDER BY week_start";

pub async fn count_assets_per_week(
    connection: &impl ConnectionTrait,
    inventory_ids: &[Uuid],
    utc_offset_minutes: i32,
) -> ApiResult<Vec<WeekCount>> {
    let mut weeks = list_weeks(Utc::now(), TimeDelta::minutes(utc_offset_minutes.into()));
    let week_starts: Vec<_> = weeks.iter().map(|week| week.created_from).collect();
    let statement = build_statement(
        WEEK_COUNTS_SQL,
        [inventory_ids.to_vec().into(), week_starts.into()],
    );
    let rows = connection.query_all_raw(statement).await?;
    for (week, row) in weeks.iter_mut().zip(rows) {
        week.count = row.try_get_by_index(0)?;
    }
    Ok(weeks)
}

/// Returns the weeks up to the one that contains `now`, oldest first, each with a count of 0.
fn list_weeks(now: DateTime<Utc>, utc_offset: TimeDelta) -> Vec<WeekCount> {
    let today = (now + utc_offset).date_naive();
    let current_monday = today.week(Weekday::Mon).first_day();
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
