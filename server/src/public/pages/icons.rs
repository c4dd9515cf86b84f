use maud::{Html, html};

#[derive(Clone, Copy)]
pub enum Icon {
    Alert,
    Camera,
    Check,
    Lock,
    QrCode,
    Removed,
}

pub fn render_icon(icon: Icon) -> Html {
    let path = match icon {
        Icon::Alert => "M12 3.5 22 20.5H2ZM12 10v4.5M12 17.5v.01",
        Icon::Camera => "M3 8h4l2-3h6l2 3h4v12H3ZM8.5 13.5a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0",
        Icon::Check => "m4.5 12.5 5 5 10-11",
        Icon::Lock => "M5 11h14v10H5ZM8 11V7a4 4 0 0 1 8 0v4",
        Icon::QrCode => "M4 4h6v6H4ZM14 4h6v6h-6ZM4 14h6v6H4ZM14 17v-3h3M20 14v.01M14 20h6v-3",
        Icon::Removed => "M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0M5.7 5.7l12.6 12.6",
    };
    html! {
        svg.icon viewBox="0 0 24 24" aria-hidden="true" { path d=(path) {} }
    }
}
