//! How usual a number is for a unit.

use super::tokens::Unit;
use crate::keys;

const NOMINAL_VOLTAGES: [f32; 48] = [
    5.0, 9.0, 12.0, 19.0, 20.0, 24.0, 36.0, 48.0, 100.0, 110.0, 115.0, 120.0, 125.0, 127.0, 190.0,
    200.0, 208.0, 220.0, 230.0, 240.0, 250.0, 254.0, 265.0, 277.0, 347.0, 380.0, 400.0, 415.0,
    420.0, 440.0, 460.0, 480.0, 500.0, 525.0, 575.0, 600.0, 660.0, 690.0, 2300.0, 3300.0, 4000.0,
    4160.0, 6000.0, 6600.0, 10000.0, 11000.0, 13800.0, 20000.0,
];
const MIN_MAINS_VOLTAGE: f32 = 100.0;

/// Rates `number_text`, such as "208/230", as a rating in `unit`, from 0 to 1.
pub fn score_plausibility(number_text: &str, unit: Unit) -> f32 {
    if unit.key == keys::VOLTAGE && is_mains_voltage_list(number_text) {
        return 1.0;
    }
    number_text
        .split(['-', '/'])
        .map(|number| score_number(number, unit))
        .fold(1.0, f32::min)
}

/// Whether `number_text` is, like "230/400", recognizable as a voltage even without its unit.
pub fn is_mains_voltage_list(number_text: &str) -> bool {
    let is_mains_voltage = |text: &str| {
        text.parse()
            .is_ok_and(|value| value >= MIN_MAINS_VOLTAGE && NOMINAL_VOLTAGES.contains(&value))
    };
    number_text.contains(['-', '/']) && number_text.split(['-', '/']).all(is_mains_voltage)
}

fn score_number(text: &str, unit: Unit) -> f32 {
    let has_leading_zero = text.starts_with('0') && !text.contains(['.', ',']);
    let value: f32 = text.replace(',', ".").parse().unwrap_or(0.0);
    if has_leading_zero || value == 0.0 || value >= 1e6 {
        return 0.0;
    }
    match (unit.key, unit.symbol) {
        (_, "kV") => 0.9,
        (_, "MHz" | "BTU/h") => 0.5,
        // The index of a symbol such as "U1".
        (keys::VOLTAGE, _) if ["1", "2"].contains(&text) => 0.0,
        (keys::VOLTAGE, _) if !NOMINAL_VOLTAGES.contains(&value) => 0.62,
        (keys::VOLTAGE, _) if value < MIN_MAINS_VOLTAGE => 0.8,
        (keys::VOLTAGE, _) => 0.96,
        (keys::FREQUENCY, _) if value == 50.0 || value == 60.0 => 1.0,
        (keys::FREQUENCY, _) => 0.4,
        (keys::ROTATIONAL_SPEED, _) if (300.0..=30000.0).contains(&value) => 0.95,
        (keys::ROTATIONAL_SPEED, _) => 0.45,
        (_, "A" | "HP" | "CV") if value > 2000.0 => 0.3,
        (_, "W") if value > 50000.0 => 0.3,
        (_, "mA") if value < 50.0 => 0.3,
        _ => 0.85,
    }
}
