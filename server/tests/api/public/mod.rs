mod page;
mod reports;

use reqwest::multipart::{Form, Part};

use crate::support::*;

const DESCRIPTION: &str = "Oil runs from the shaft";
const CONTACT: &str = "night-shift@example.com";

pub fn get_page_path(asset: &Value) -> String {
    format!("/q/{}", asset["qrToken"].as_str().unwrap())
}

/// Has the photo ahead of the text fields. Without one it has an empty part, as a browser sends.
pub fn build_report_form(overrides: Value, photo: Option<Vec<u8>>) -> Form {
    let defaults =
        json!({ "priority": "low", "description": DESCRIPTION, "reporterContact": CONTACT });
    let photo = Part::bytes(photo.unwrap_or_default()).file_name("photo.jpg");
    let mut form = Form::new().part("photo", photo);
    for (name, value) in merge_json(&defaults, overrides).as_object().unwrap() {
        form = form.text(name.clone(), value.as_str().unwrap().to_owned());
    }
    form
}

pub async fn post_report(
    server: &TestServer,
    asset: &Value,
    overrides: Value,
    photo: Option<Vec<u8>>,
) -> TestResponse {
    let path = format!("{}/incidents", get_page_path(asset));
    let request = server.anonymous.build_request(Method::POST, &path);
    send_request(request.multipart(build_report_form(overrides, photo))).await
}
