//! The parts of the OpenAPI document that all operations share.

use utoipa::openapi::{
    Content, Info, OpenApi, Ref, RefOr, Response, ResponseBuilder,
    path::Operation,
    security::{ApiKey, ApiKeyValue, Http, HttpAuthScheme, SecurityRequirement, SecurityScheme},
};

use crate::session_token::SESSION_COOKIE_NAME;

/// The schema of a file in a multipart form or in a response.
#[derive(utoipa::ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct BinaryFile(pub Vec<u8>);

/// Adds the title, the error response and authentication. A public operation opts out of the last
/// with `security(())`.
pub fn complete_document(mut document: OpenApi) -> OpenApi {
    document.info = Info::new("Platemark API", env!("CARGO_PKG_VERSION"));
    let components = document.components.get_or_insert_default();
    components.add_security_scheme(
        "bearer",
        SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
    );
    components.add_security_scheme(
        "cookie",
        SecurityScheme::ApiKey(ApiKey::Cookie(ApiKeyValue::new(SESSION_COOKIE_NAME))),
    );
    let requirements =
        ["bearer", "cookie"].map(|name| SecurityRequirement::new(name, Vec::<String>::new()));
    document.security = Some(requirements.into());
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.put,
            &mut item.post,
            &mut item.patch,
            &mut item.delete,
        ];
        operations
            .into_iter()
            .flatten()
            .for_each(complete_responses);
    }
    document
}

fn complete_responses(operation: &mut Operation) {
    // OpenAPI 3.1 requires a description for each response.
    for response in operation.responses.responses.values_mut() {
        if let RefOr::T(response) = response
            && response.description.is_empty()
        {
            response.description = "Success".to_owned();
        }
    }
    let problem = Content::new(Some(Ref::from_schema_name("Problem")));
    let error_response: Response = ResponseBuilder::new()
        .description("An error")
        .content("application/problem+json", problem)
        .build();
    operation
        .responses
        .responses
        .entry("default".to_owned())
        .or_insert(RefOr::T(error_response));
}
