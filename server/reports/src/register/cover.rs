use std::cmp::Reverse;
use std::collections::BTreeMap;

use super::Register;
use crate::format::{format_count, format_date, format_money};
use crate::pdf::{Breakdown, Cover, Figure};

pub(super) fn build_cover(register: &Register) -> Cover {
    let scope = register.folder_path.as_deref().unwrap_or("whole inventory");
    Cover {
        report_name: "Asset register".to_owned(),
        title: register.client_name.clone(),
        subtitle: format!("{}, {scope}", register.inventory_name),
        byline: format!(
            "{} · Prepared by {}",
            format_date(register.date),
            register.author
        ),
        figures: list_figures(register),
        breakdowns: vec![count_by_type(register), count_by_condition(register)],
    }
}

fn list_figures(register: &Register) -> Vec<Figure> {
    let (mut total_cost, mut priced_count, mut unreviewed_count) = (0.0, 0, 0);
    for subtotal in &register.subtotals {
        unreviewed_count += subtotal.unreviewed_count;
        if register.asset_types[subtotal.type_index].has_purchase_cost() {
            total_cost += subtotal.purchase_cost;
            priced_count += subtotal.priced_count;
        }
    }
    let asset_count = register.count_assets();
    let total_cost = format_money(total_cost, &register.currency);
    [
        ("Assets", format_count(asset_count)),
        ("Total purchase cost", total_cost),
        ("Without a price", format_count(asset_count - priced_count)),
        ("Not yet reviewed", format_count(unreviewed_count)),
    ]
    .map(|(label, value)| Figure { label, value })
    .into()
}

fn count_by_type(register: &Register) -> Breakdown {
    let mut counts: Vec<(String, usize)> = register
        .asset_types
        .iter()
        .map(|asset_type| (asset_type.name.clone(), 0))
        .collect();
    for subtotal in &register.subtotals {
        counts[subtotal.type_index].1 += subtotal.asset_count;
    }
    counts.retain(|(_, count)| *count > 0);
    counts.sort_by_key(|(_, count)| Reverse(*count));
    Breakdown {
        title: "By type",
        counts,
    }
}

fn count_by_condition(register: &Register) -> Breakdown {
    let mut counts = BTreeMap::new();
    for subtotal in &register.subtotals {
        *counts.entry(subtotal.condition).or_default() += subtotal.asset_count;
    }
    let counts = counts
        .into_iter()
        .map(|(condition, count)| (condition.label().to_owned(), count))
        .collect();
    Breakdown {
        title: "By condition",
        counts,
    }
}
