//! Assigns numbers to units, wherever a plate prints the unit: "460 V", "VOLTS 460" or a table.

use super::plausibility::{is_mains_voltage_list, score_plausibility};
use super::tokens::{Token, TokenKind, Unit, normalize_number, split_tokens};
use crate::extraction::layout::{Direction, measure_link};
use crate::extraction::patterns::define_pattern;
use crate::extraction::plate::Plate;
use crate::extraction::text::Span;
use crate::keys;

const VOLT: Unit = Unit {
    key: keys::VOLTAGE,
    symbol: "V",
};
const HERTZ: Unit = Unit {
    key: keys::FREQUENCY,
    symbol: "Hz",
};
const UNITLESS_VOLTAGE_SCORE: f32 = 0.55;
const ATTACHED_UNIT_WEIGHT: f32 = 1.0;
const TRAILING_UNIT_WEIGHT: f32 = 0.95;
const LEADING_UNIT_WEIGHT: f32 = 0.88;
/// For the number before a unit in a line such as "HP 60 RPM 1190".
const PREVIOUS_VALUE_WEIGHT: f32 = 0.6;
/// Where a number in a box of its own stands, seen from its unit.
const DIRECTION_WEIGHTS: [(Direction, f32); 4] = [
    (Direction::Right, 0.85),
    (Direction::Left, 0.8),
    (Direction::Below, 0.8),
    (Direction::Above, 0.7),
];
/// Applies to one digit and one letter in separate boxes. The digit is often an index or a phase
/// count, as in "335 A 3~".
const SINGLE_CHARACTER_FACTOR: f32 = 0.7;
const MAX_UNIT_GAP: f32 = 8.0;
/// The unit that a caption implies when its value has none. A power can be in several units.
const IMPLIED_UNITS: [Unit; 4] = [
    VOLT,
    Unit {
        key: keys::RATED_CURRENT,
        symbol: "A",
    },
    HERTZ,
    Unit {
        key: keys::ROTATIONAL_SPEED,
        symbol: "rpm",
    },
];
const IMPLIED_UNIT_WEIGHT: f32 = 0.65;

define_pattern!(
    SUPPLY_NOTATION,
    r"[0-9]{3}(?:[-/][0-9]{3})? ?V?[-/ ]+(?:[13]N?~?[-/ ]+[56]0(?:/60)?|[56]0[-/ ]+[13])(?-u:\b)"
);
define_pattern!(SUPPLY_VOLTAGE, r"^[0-9]{3}(?:[-/][0-9]{3})?");
define_pattern!(SUPPLY_FREQUENCY, r"(?-u:\b)[56]0(?:/60)?(?-u:\b)");

pub struct Quantity<'a> {
    pub number: Span<'a>,
    pub unit: Unit,
    unit_span: Span<'a>,
    pub score: f32,
}

/// Returns the quantities of the plate outside `identifier_spans`. No two share a number or a unit.
pub fn find_quantities<'a>(plate: &Plate<'a>, identifier_spans: &[Span]) -> Vec<Quantity<'a>> {
    let lines: Vec<_> = plate
        .lines
        .iter()
        .map(|line| split_tokens(line.to_span()))
        .collect();
    let mut candidates: Vec<_> = lines
        .iter()
        .flat_map(|tokens| pair_within_line(tokens))
        .collect();
    candidates.extend(
        lines
            .iter()
            .flat_map(|tokens| pair_across_lines(tokens, &lines)),
    );
    candidates.extend(
        IMPLIED_UNITS
            .into_iter()
            .flat_map(|unit| pair_with_captions(plate, unit)),
    );
    candidates.extend(lines.iter().flatten().filter_map(build_unitless_voltage));
    candidates.extend(
        plate
            .cells
            .iter()
            .flat_map(|cell| split_supply_notation(*cell)),
    );
    candidates.retain(|candidate| {
        !identifier_spans
            .iter()
            .any(|span| span.overlaps(candidate.number))
    });
    candidates.sort_by(|a, b| b.score.total_cmp(&a.score));

    let mut quantities: Vec<Quantity> = Vec::new();
    for candidate in candidates {
        let is_taken = |other: &Quantity| {
            other.number.overlaps(candidate.number) || other.unit_span.overlaps(candidate.unit_span)
        };
        if !quantities.iter().any(is_taken) {
            quantities.push(candidate);
        }
    }
    quantities
}

fn build_unitless_voltage<'a>(token: &Token<'a>) -> Option<Quantity<'a>> {
    let is_voltage =
        token.kind == TokenKind::Number && is_mains_voltage_list(&normalize_number(token.span));
    is_voltage.then_some(Quantity {
        number: token.span,
        unit: VOLT,
        unit_span: token.span,
        score: UNITLESS_VOLTAGE_SCORE,
    })
}

fn build_quantity<'a>(
    number: Token<'a>,
    unit_token: Token<'a>,
    weight: f32,
) -> Option<Quantity<'a>> {
    let (TokenKind::Number, TokenKind::Unit(unit)) = (number.kind, unit_token.kind) else {
        return None;
    };
    let score = weight * score_plausibility(&normalize_number(number.span), unit);
    Some(Quantity {
        number: number.span,
        unit,
        unit_span: unit_token.span,
        score,
    })
}

fn pair_within_line<'a>(tokens: &[Token<'a>]) -> Vec<Quantity<'a>> {
    let is_number = |token: &Token| token.kind == TokenKind::Number;
    let has_leading_units =
        !tokens.first().is_some_and(is_number) && tokens.last().is_some_and(is_number);
    let pair_tokens = |&[first, second]: &[Token<'a>; 2]| {
        let separator = Span {
            end: second.span.start,
            ..first.span.suffix()
        }
        .text();
        let trailing_weight = if separator.is_empty() {
            ATTACHED_UNIT_WEIGHT
        } else if has_leading_units || separator.contains(['.', ',', ';', '(']) {
            PREVIOUS_VALUE_WEIGHT
        } else {
            TRAILING_UNIT_WEIGHT
        };
        build_quantity(first, second, trailing_weight)
            .or_else(|| build_quantity(second, first, LEADING_UNIT_WEIGHT))
    };
    tokens.array_windows().filter_map(pair_tokens).collect()
}

/// Pairs each unit in `tokens` with the nearest token in each direction, if that is a number.
fn pair_across_lines<'a>(tokens: &[Token<'a>], lines: &[Vec<Token<'a>>]) -> Vec<Quantity<'a>> {
    let mut quantities = Vec::new();
    for unit in tokens
        .iter()
        .filter(|token| matches!(token.kind, TokenKind::Unit(_)))
    {
        for (direction, weight) in DIRECTION_WEIGHTS {
            let is_blocked = match direction {
                Direction::Right => unit.span.suffix().has_digit(),
                Direction::Left => !unit.span.prefix().trim().is_empty(),
                Direction::Below | Direction::Above => false,
            };
            let nearest = lines
                .iter()
                .flatten()
                // A column heading can continue in the row below its unit.
                .filter(|token| direction != Direction::Below || token.kind != TokenKind::Word)
                .filter_map(|token| Some((token, measure_link(unit.span, token.span, direction)?)))
                .filter(|(_, link)| !is_blocked && link.is_aligned && link.gap <= MAX_UNIT_GAP)
                .min_by(|a, b| a.1.gap.total_cmp(&b.1.gap));
            quantities.extend(nearest.and_then(|(token, link)| {
                let are_single_characters = [token, unit]
                    .iter()
                    .all(|token| token.span.glyphs().len() == 1);
                let length_factor = if are_single_characters {
                    SINGLE_CHARACTER_FACTOR
                } else {
                    1.0
                };
                build_quantity(
                    *token,
                    *unit,
                    weight * length_factor * link.proximity.powi(2),
                )
            }));
        }
    }
    quantities
}

fn pair_with_captions<'a>(plate: &Plate<'a>, unit: Unit) -> Vec<Quantity<'a>> {
    let pairings = plate.find_pairings(unit.key).into_iter();
    pairings
        .filter_map(|pairing| {
            let caption = Token {
                span: pairing.caption.span,
                kind: TokenKind::Unit(unit),
            };
            build_quantity(
                *split_tokens(pairing.value).first()?,
                caption,
                IMPLIED_UNIT_WEIGHT * pairing.strength,
            )
        })
        .collect()
}

/// Reads the voltage and the frequency from "400/3/50" or "208-230/60/1".
fn split_supply_notation(cell: Span) -> Vec<Quantity> {
    let mut quantities = Vec::new();
    for notation in cell.find_matches(&SUPPLY_NOTATION) {
        for (pattern, unit) in [(&SUPPLY_VOLTAGE, VOLT), (&SUPPLY_FREQUENCY, HERTZ)] {
            quantities.extend(notation.find_matches(pattern).into_iter().map(|number| {
                let score = LEADING_UNIT_WEIGHT * score_plausibility(&number.text(), unit);
                Quantity {
                    number,
                    unit,
                    unit_span: number,
                    score,
                }
            }));
        }
    }
    quantities
}
