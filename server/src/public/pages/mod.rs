//! The HTML of the public page. maud escapes every interpolated value.

mod icons;
mod layout;
mod messages;
mod record;
mod report;

pub use self::{
    layout::Page,
    messages::{
        render_deleted_page, render_error_page, render_sent_page, render_unregistered_page,
    },
    report::ReportPage,
};
