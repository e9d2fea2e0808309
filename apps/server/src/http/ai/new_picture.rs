//! POST /ai/describe and POST /ai/layout.

use std::sync::Arc;

use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::charge::{Charge, acquire_request_permit, generate_images};
use super::response::{GenerationErrors, ImagesResponse};
use crate::http::client_address::ClientAddress;
use crate::http::error::ApiError;
use crate::http::extractors::JsonBody;
use crate::image_model::{DescribeInput, LayoutInput, Region, Style};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DescribeRequest {
    install_id: Uuid,
    /// Identifies the request to POST /ai/cancel and POST /ai/report.
    request_id: Option<Uuid>,
    #[schema(min_length = 1, max_length = 300)]
    prompt: String,
    style: Style,
    /// 1 or 3. Each version costs one credit.
    #[schema(minimum = 1, maximum = 3)]
    versions: u8,
    /// Page width in pixels, by default 1152.
    #[schema(minimum = 16, maximum = 4096)]
    width: Option<u32>,
    /// Page height in pixels, by default 1536.
    #[schema(minimum = 16, maximum = 4096)]
    height: Option<u32>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LayoutRequest {
    install_id: Uuid,
    /// Identifies the request to POST /ai/cancel and POST /ai/report.
    request_id: Option<Uuid>,
    /// Named boxes, in page pixels.
    #[schema(min_items = 1, max_items = 8)]
    regions: Vec<Region>,
    #[schema(max_length = 300)]
    prompt: Option<String>,
    style: Option<Style>,
    /// 1 or 3. Each version costs one credit.
    #[schema(minimum = 1, maximum = 3)]
    versions: u8,
    /// Page width in pixels, by default 1152.
    #[schema(minimum = 16, maximum = 4096)]
    width: Option<u32>,
    /// Page height in pixels, by default 1536.
    #[schema(minimum = 16, maximum = 4096)]
    height: Option<u32>,
}

/// Draws a new picture from a sentence.
#[utoipa::path(
    post,
    path = "/ai/describe",
    operation_id = "describePicture",
    tag = "ai",
    request_body = DescribeRequest,
    responses(
        (status = 200, description = "Images of the page's size, scaled to at most 2048 px", body = ImagesResponse),
        GenerationErrors,
    ),
)]
pub async fn describe_picture(
    State(state): State<Arc<AppState>>,
    ClientAddress(client_address): ClientAddress,
    JsonBody(request): JsonBody<DescribeRequest>,
) -> Result<ImagesResponse, ApiError> {
    let _permit = acquire_request_permit(&state)?;
    let charge = Charge::new(request.install_id, request.request_id, request.versions)?;
    let job = state.image_model.prepare_describe(DescribeInput {
        prompt: request.prompt,
        style: request.style,
        width: request.width,
        height: request.height,
    })?;
    generate_images(&state, client_address, charge, job).await
}

/// Draws a new picture with each named thing inside its box.
#[utoipa::path(
    post,
    path = "/ai/layout",
    operation_id = "layOutPicture",
    tag = "ai",
    request_body = LayoutRequest,
    responses(
        (status = 200, description = "Images of the page's size, scaled to at most 2048 px", body = ImagesResponse),
        GenerationErrors,
    ),
)]
pub async fn lay_out_picture(
    State(state): State<Arc<AppState>>,
    ClientAddress(client_address): ClientAddress,
    JsonBody(request): JsonBody<LayoutRequest>,
) -> Result<ImagesResponse, ApiError> {
    let _permit = acquire_request_permit(&state)?;
    let charge = Charge::new(request.install_id, request.request_id, request.versions)?;
    let job = state.image_model.prepare_layout(LayoutInput {
        regions: request.regions,
        prompt: request.prompt,
        style: request.style,
        width: request.width,
        height: request.height,
    })?;
    generate_images(&state, client_address, charge, job).await
}
