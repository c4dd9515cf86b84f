//! The prompt and the JSON schema of the answer.

use base64::prelude::{BASE64_STANDARD, Engine};
use platemark_nameplate::{AnalysisInput, FieldDefinition, FieldKind, Photo, keys};
use serde_json::{Map, Value, json};

const MAX_ANSWER_TOKENS: u32 = 2048;
const INSTRUCTIONS: &str = "The photos show one piece of equipment. Answer with a JSON object that has the keys below. \
    Copy printed values exactly, and use null for a value that the photos do not show. Never guess.";

pub const STANDARD_FIELDS: [(&str, &str); 5] = [
    (keys::NAME, "what the equipment is, in two to five words"),
    (
        keys::DESCRIPTION,
        "one or two sentences on its appearance, without any numbers",
    ),
    (keys::BRAND, "the manufacturer"),
    (keys::MODEL, "the model or type designation"),
    (keys::SERIAL_NUMBER, "the serial number"),
];

pub fn build_request_body(model_name: &str, input: &AnalysisInput) -> Value {
    let mut content = vec![json!({ "type": "text", "text": build_prompt(input) })];
    content.extend(input.photos.iter().map(build_image_part));
    json!({
        "model": model_name,
        "temperature": 0,
        "max_tokens": MAX_ANSWER_TOKENS,
        "messages": [{ "role": "user", "content": content }],
        "response_format": {
            "type": "json_schema",
            "json_schema": { "name": "asset", "strict": true, "schema": build_schema(input) },
        },
    })
}

/// Stored photos are always JPEG.
fn build_image_part(photo: &Photo) -> Value {
    let url = format!(
        "data:image/jpeg;base64,{}",
        BASE64_STANDARD.encode(&photo.bytes)
    );
    json!({ "type": "image_url", "image_url": { "url": url } })
}

/// The servers use the schema only to constrain sampling, so the prompt explains each key.
fn build_prompt(input: &AnalysisInput) -> String {
    let mut lines = vec![
        INSTRUCTIONS.to_owned(),
        format!("Its category is: {}", input.asset_type_name),
    ];
    lines.extend(STANDARD_FIELDS.map(|(key, meaning)| format!("{key}: {meaning}")));
    lines.extend(input.field_definitions.iter().map(describe_field));
    lines.join("\n")
}

fn describe_field(field: &FieldDefinition) -> String {
    let format = match &field.kind {
        FieldKind::Text => "text".to_owned(),
        FieldKind::Number => "a number".to_owned(),
        FieldKind::Date => "YYYY-MM-DD".to_owned(),
        FieldKind::Select { options } => format!("one of {}", json!(options)),
    };
    format!("{}: {} ({format})", field.key, field.label)
}

fn build_schema(input: &AnalysisInput) -> Value {
    let custom_keys = input
        .field_definitions
        .iter()
        .map(|field| field.key.as_str());
    let keys: Vec<_> = STANDARD_FIELDS
        .iter()
        .map(|(key, _)| *key)
        .chain(custom_keys)
        .collect();
    let properties: Map<_, _> = keys
        .iter()
        .map(|key| ((*key).to_owned(), json!({ "type": ["string", "null"] })))
        .collect();
    json!({ "type": "object", "properties": properties, "required": keys, "additionalProperties": false })
}
