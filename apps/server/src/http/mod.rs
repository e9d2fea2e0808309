//! The HTTP API. Handler annotations supply both the routes and the OpenAPI document.

mod ai;
mod client_address;
mod credits;
mod error;
mod extractors;
mod health;
mod live_balance;
mod middleware;

use std::sync::Arc;

use axum::Router;
use axum::extract::DefaultBodyLimit;
use axum::http::StatusCode;
use axum::middleware::{from_fn, map_request};
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use self::error::ApiError;
use crate::state::AppState;

#[derive(OpenApi)]
#[openapi(info(title = "Scribloop API"))]
struct ApiDocument;

/// The contents of openapi.json.
pub fn render_openapi() -> serde_json::Result<String> {
    let mut document = collect_routes().into_openapi();
    document.info.license = None;
    Ok(document.to_pretty_json()? + "\n")
}

pub(crate) fn build_router(state: Arc<AppState>) -> Router {
    Router::from(collect_routes())
        .route_layer((
            from_fn(middleware::log_request),
            map_request(middleware::drain_unread_body),
        ))
        .fallback(async || {
            (
                StatusCode::NOT_FOUND,
                ApiError::invalid_request("no route has this path"),
            )
        })
        .method_not_allowed_fallback(async || {
            let error = ApiError::invalid_request("the route does not accept this method");
            (StatusCode::METHOD_NOT_ALLOWED, error)
        })
        .layer(DefaultBodyLimit::max(extractors::MAX_JSON_BYTES))
        .with_state(state)
}

fn collect_routes() -> OpenApiRouter<Arc<AppState>> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .routes(routes!(credits::get_credits))
        .routes(routes!(credits::redeem_receipt))
        .routes(routes!(credits::transfer_credits))
        .routes(routes!(live_balance::watch_balance))
        .routes(routes!(health::check_health))
        .merge(ai::collect_routes())
}
