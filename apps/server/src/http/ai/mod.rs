//! The routes under /ai.

mod cancel;
mod charge;
mod edit;
mod form;
mod multipart;
mod new_picture;
mod report;
mod response;

use std::sync::Arc;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;

use crate::state::AppState;

pub fn collect_routes() -> OpenApiRouter<Arc<AppState>> {
    OpenApiRouter::new()
        .routes(routes!(edit::edit_region).layer(DefaultBodyLimit::max(form::MAX_FORM_BYTES)))
        .routes(routes!(new_picture::describe_picture))
        .routes(routes!(new_picture::lay_out_picture))
        .routes(routes!(cancel::cancel_request))
        .routes(routes!(report::report_result))
}
