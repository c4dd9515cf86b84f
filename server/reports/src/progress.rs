//! Tells the caller how much of a report has been written.

use crate::ReportError;

pub trait ProgressListener {
    /// Receives the completed fraction of the report, from 0 to 1. An error aborts the report.
    fn report_progress(&self, fraction: f64) -> Result<(), ReportError>;
}

pub(crate) struct ProgressCounter<'a> {
    listener: &'a dyn ProgressListener,
    completed_step_count: usize,
    total_step_count: usize,
}

impl<'a> ProgressCounter<'a> {
    pub fn new(listener: &'a dyn ProgressListener, total_step_count: usize) -> Self {
        Self {
            listener,
            completed_step_count: 0,
            total_step_count,
        }
    }

    pub fn complete_step(&mut self) -> Result<(), ReportError> {
        self.completed_step_count += 1;
        let fraction = self.completed_step_count as f64 / self.total_step_count as f64;
        self.listener.report_progress(fraction)
    }
}
