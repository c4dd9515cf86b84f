use super::{Readings, is_ambiguous};

/// A few cells typed in another format do not put a long column in doubt.
const MIN_PROOFS_PER_OUTLIER: usize = 20;

/// A cell that reads differently in two formats, such as `03/04/2023` or `1,250`.
pub(crate) struct AmbiguousCell<Format, Value> {
    pub row_number: u32,
    pub text: String,
    pub readings: Readings<Format, Value>,
}

/// What the cells of one column show about its number format or its date format.
pub(crate) struct FormatEvidence<Format, Value> {
    /// The cells that are valid in at least one format.
    pub valid_count: usize,
    /// For each format, how many of those cells are invalid in it.
    invalid_counts: Vec<(Format, usize)>,
    first_ambiguous_cell: Option<AmbiguousCell<Format, Value>>,
}

impl<Format: Copy + PartialEq, Value: PartialEq> FormatEvidence<Format, Value> {
    pub fn new(formats: &[Format]) -> Self {
        let invalid_counts = formats.iter().map(|&format| (format, 0)).collect();
        Self {
            valid_count: 0,
            invalid_counts,
            first_ambiguous_cell: None,
        }
    }

    pub fn add_readings(&mut self, row_number: u32, text: &str, readings: Readings<Format, Value>) {
        self.valid_count += 1;
        for (format, invalid_count) in &mut self.invalid_counts {
            *invalid_count += usize::from(readings.iter().all(|reading| reading.0 != *format));
        }
        if self.first_ambiguous_cell.is_none() && is_ambiguous(&readings) {
            let text = text.to_owned();
            self.first_ambiguous_cell = Some(AmbiguousCell {
                row_number,
                text,
                readings,
            });
        }
    }

    /// The format that the cells prove: `31/12/2023` settles `03/04/2023` in the same column.
    pub fn get_proven_format(&self) -> Option<Format> {
        let mut ranking = self.invalid_counts.clone();
        ranking.sort_by_key(|&(_, invalid_count)| invalid_count);
        let [(format, outlier_count), (_, proof_count), ..] = ranking[..] else {
            return None;
        };
        (proof_count > outlier_count * MIN_PROOFS_PER_OUTLIER).then_some(format)
    }

    /// A cell that only the user can settle.
    pub fn get_unsettled_cell(&self) -> Option<&AmbiguousCell<Format, Value>> {
        self.first_ambiguous_cell
            .as_ref()
            .filter(|_| self.get_proven_format().is_none())
    }
}
