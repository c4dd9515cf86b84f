//! Divides a cell that holds the values of several captions.

use crate::extraction::captions::Caption;
use crate::extraction::layout::{Direction, measure_link};
use crate::extraction::patterns::define_pattern;
use crate::extraction::reading::select_best;
use crate::extraction::text::Span;

/// The largest gap between a table heading and the row below it, in line heights.
const MAX_HEADING_GAP: f32 = 1.0;
const COMPOUND_SEPARATORS: [char; 5] = ['/', '&', '+', ',', '-'];

define_pattern!(COMPOUND_PART, r"[^/]+");

/// Captions of different topics that share one value cell, as in "Year/Serial No.".
pub struct CompoundCaption<'a> {
    pub span: Span<'a>,
    member_index: usize,
    member_count: usize,
}

impl<'a> CompoundCaption<'a> {
    /// Returns the compound of `member`, if it has one that includes an identifier's caption.
    pub fn find(member: Caption<'a>, captions: &[Caption<'a>]) -> Option<Self> {
        let is_joined = |first: &Caption, second: &Caption| {
            first.span.is_in_line_of(second.span)
                && first.topic != second.topic
                && second
                    .span
                    .prefix()
                    .text()
                    .trim_end()
                    .ends_with(COMPOUND_SEPARATORS)
                && first.span.suffix().trim().start == second.span.start
        };
        captions
            .chunk_by(is_joined)
            .filter(|members| {
                members.len() > 1 && members.iter().any(Caption::announces_identifier)
            })
            .find_map(|members| {
                Some(Self {
                    span: Span {
                        end: members.last()?.span.end,
                        ..members.first()?.span
                    },
                    member_index: members
                        .iter()
                        .position(|other| other.span.overlaps(member.span))?,
                    member_count: members.len(),
                })
            })
    }

    /// Returns the member's part of `cell`, or all of `cell` unless it has a part for each member.
    pub fn select_part(&self, cell: Span<'a>) -> Span<'a> {
        let mut parts: Vec<_> = cell
            .find_matches(&COMPOUND_PART)
            .into_iter()
            .map(Span::trim)
            .collect();
        parts.retain(|part| !part.is_empty());
        if parts.len() == self.member_count {
            parts[self.member_index]
        } else {
            cell
        }
    }
}

/// Returns the words of `cell` below `heading`, if other words of `cell` are below a heading of
/// another topic. The detector joins the columns of a narrow table into one line.
pub fn select_column<'a>(
    cell: Span<'a>,
    heading: Caption,
    captions: &[Caption],
) -> Option<Span<'a>> {
    let find_topic = |word: Span| {
        let headings = captions
            .iter()
            .filter(|caption| !caption.span.line.to_span().has_digit());
        let links = headings
            .filter_map(|caption| {
                Some((
                    caption.topic,
                    measure_link(caption.span, word, Direction::Below)?,
                ))
            })
            .filter(|(_, link)| link.is_aligned && link.gap <= MAX_HEADING_GAP);
        select_best(links, |(_, link)| link.proximity).map(|(topic, _)| topic)
    };
    let words = cell.split_words();
    let column = words
        .split(|word| find_topic(*word).is_some_and(|topic| topic != heading.topic))
        .find(|column| {
            column
                .iter()
                .any(|word| find_topic(*word) == Some(heading.topic))
        })?;
    let span = Span {
        end: column.last()?.end,
        ..*column.first()?
    }
    .trim();
    (column.len() < words.len() && !span.is_empty()).then_some(span)
}
