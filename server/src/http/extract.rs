//! Replacements for axum's extractors that reject with problem JSON and name the invalid field.
//! They also refuse NUL characters, which PostgreSQL cannot store.

use axum::{
    body::Bytes,
    extract::{DefaultBodyLimit, FromRequest, FromRequestParts, OptionalFromRequest, Request},
    http::{Method, StatusCode, request::Parts},
    response::{IntoResponse, Response},
};
use garde::Validate;
use serde::{
    Deserialize, Deserializer, Serialize,
    de::{DeserializeOwned, IntoDeserializer},
};
use serde_json::Value;
use url::form_urlencoded;

use crate::{
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    validation::{build_nul_error, reject_nul, validate_input},
};

const MAX_JSON_BODY_MEGABYTES: usize = 1;
/// A deletion lists the ids of the records to delete with it. This holds 200,000.
const MAX_DELETE_BODY_MEGABYTES: usize = 8;

/// A request body that has passed its garde rules, or a response body. `Option<Json<T>>` also
/// accepts an empty request body.
pub struct Json<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()>, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        Option::<Self>::from_request(request, state)
            .await?
            .ok_or_else(|| ApiError::new(ErrorCode::MalformedRequest, "the request has no body"))
    }
}

impl<T: DeserializeOwned + Validate<Context = ()>, S: Send + Sync> OptionalFromRequest<S>
    for Json<T>
{
    type Rejection = ApiError;

    async fn from_request(request: Request, _state: &S) -> ApiResult<Option<Self>> {
        let content_type = request.headers().get(axum::http::header::CONTENT_TYPE);
        let is_json =
            content_type.is_some_and(|value| value.as_bytes().starts_with(b"application/json"));
        let body = read_json_body(request).await?;
        if body.is_empty() {
            return Ok(None);
        }
        // A form on another site cannot send this content type.
        if !is_json {
            return Err(ApiError::new(
                ErrorCode::MalformedRequest,
                "Content-Type must be application/json",
            ));
        }
        let value: Value = serde_json::from_slice(&body).map_err(|error| {
            ApiError::new(
                ErrorCode::MalformedRequest,
                format!("invalid JSON: {error}"),
            )
        })?;
        if let Some(path) = find_nul_path(&value) {
            return Err(build_nul_error(&path));
        }
        let input = deserialize_input(value)?;
        validate_input(&input)?;
        Ok(Some(Self(input)))
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

/// Reads the body without parsing it. One past the limit for the request's method answers 413.
pub async fn read_json_body(mut request: Request) -> ApiResult<Bytes> {
    let max_megabytes = match *request.method() {
        Method::DELETE => MAX_DELETE_BODY_MEGABYTES,
        _ => MAX_JSON_BODY_MEGABYTES,
    };
    DefaultBodyLimit::max(max_megabytes << 20).apply(&mut request);
    let result = Bytes::from_request(request, &()).await;
    result.map_err(|rejection| match rejection.status() {
        StatusCode::PAYLOAD_TOO_LARGE => {
            let detail = format!("the request body exceeds the limit of {max_megabytes} MB");
            ApiError::new(ErrorCode::PayloadTooLarge, detail)
        }
        _ => ApiError::new(ErrorCode::MalformedRequest, rejection.body_text()),
    })
}

/// A parameter with an empty value counts as absent.
pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        let mut query = form_urlencoded::Serializer::new(String::new());
        for (name, value) in
            form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes())
        {
            reject_nul(&value, &name)?;
            if !value.is_empty() {
                query.append_pair(&name, &value);
            }
        }
        let query = query.finish();
        let deserializer =
            serde_urlencoded::Deserializer::new(form_urlencoded::parse(query.as_bytes()));
        deserialize_input(deserializer).map(Self)
    }
}

/// Reads a query parameter whose values are separated by commas.
pub fn deserialize_list<'de, D: Deserializer<'de>, T: DeserializeOwned>(
    deserializer: D,
) -> Result<Option<Vec<T>>, D::Error> {
    let text = String::deserialize(deserializer)?;
    let items = text
        .split(',')
        .map(|item| T::deserialize(item.into_deserializer()));
    items.collect::<Result<_, _>>().map(Some)
}

/// A parameter that does not parse identifies no record, and so answers 404.
pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        if parts.uri.path().contains("%00") {
            return Err(ApiError::new(
                ErrorCode::NotFound,
                "the path contains a NUL character",
            ));
        }
        match axum::extract::Path::from_request_parts(parts, state).await {
            Ok(axum::extract::Path(value)) => Ok(Self(value)),
            Err(rejection) => Err(ApiError::new(ErrorCode::NotFound, rejection.body_text())),
        }
    }
}

fn deserialize_input<'de, T: DeserializeOwned>(
    deserializer: impl Deserializer<'de>,
) -> ApiResult<T> {
    serde_path_to_error::deserialize(deserializer).map_err(|error| {
        let reason = error.inner().to_string();
        let path = error.path().to_string();
        let path = path.trim_start_matches('.');
        // serde reports a missing field at the path of its parent.
        match reason.strip_prefix("missing field `") {
            Some(name) => {
                ApiError::invalid_field(&join_path(path, name.trim_end_matches('`')), "is required")
            }
            None if path.is_empty() => ApiError::new(ErrorCode::ValidationFailed, reason),
            None => ApiError::invalid_field(path, reason),
        }
    })
}

/// Returns the path, relative to `value`, of the first text or object key with a NUL character.
fn find_nul_path(value: &Value) -> Option<String> {
    match value {
        Value::String(text) => text.contains('\0').then(String::new),
        Value::Array(items) => items.iter().find_map(find_nul_path),
        Value::Object(properties) => properties.iter().find_map(|(key, item)| {
            if key.contains('\0') {
                return Some(String::new());
            }
            find_nul_path(item).map(|path| join_path(key, &path))
        }),
        _ => None,
    }
}

fn join_path(parent_path: &str, child_path: &str) -> String {
    match (parent_path, child_path) {
        ("", path) | (path, "") => path.to_owned(),
        _ => format!("{parent_path}.{child_path}"),
    }
}
