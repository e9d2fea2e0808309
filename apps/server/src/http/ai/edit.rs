//! POST /ai/edit.

use std::sync::Arc;

use axum::extract::{Request, State};
use utoipa::ToSchema;
use uuid::Uuid;

use super::charge::{Charge, acquire_request_permit, generate_images};
use super::form::Form;
use super::response::{GenerationErrors, ImagesResponse};
use crate::http::client_address::ClientAddress;
use crate::http::error::ApiError;
use crate::http::extractors::limit_upload_time;
use crate::image_model::{EditInput, EditMode, Style};
use crate::imaging::TempFile;
use crate::state::AppState;

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct EditRequest {
    install_id: Uuid,
    /// Identifies the request to POST /ai/cancel and POST /ai/report.
    request_id: Option<Uuid>,
    mode: EditMode,
    /// Required for `add` and `replace`.
    #[schema(max_length = 200)]
    prompt: Option<String>,
    style: Option<Style>,
    /// 1 or 3. Each version costs one credit.
    #[schema(minimum = 1, maximum = 3)]
    versions: u8,
    /// The width of the lines near the mask, in pixels of `image`.
    line_width: Option<f32>,
    /// The main colors near the mask: at most 8 `#rrggbb` values, separated by commas.
    palette: Option<String>,
    /// A PNG of at most 10 MiB and 1536 px on the long side.
    #[schema(value_type = String, format = Binary)]
    image: TempFile,
    /// A PNG of the same size as `image`: white is edited, black is kept.
    #[schema(value_type = String, format = Binary)]
    mask: TempFile,
}

/// Fixes, adds to or replaces the masked part of a picture.
#[utoipa::path(
    post,
    path = "/ai/edit",
    operation_id = "editRegion",
    tag = "ai",
    request_body(content = EditRequest, content_type = "multipart/form-data"),
    responses(
        (status = 200, description = "Images of the upload's size", body = ImagesResponse),
        GenerationErrors,
    ),
)]
pub async fn edit_region(
    State(state): State<Arc<AppState>>,
    ClientAddress(client_address): ClientAddress,
    http_request: Request,
) -> Result<ImagesResponse, ApiError> {
    let _permit = acquire_request_permit(&state)?;
    let request = limit_upload_time(&state.config.limits, read_edit_request(http_request)).await??;
    let charge = Charge::new(request.install_id, request.request_id, request.versions)?;
    let input = EditInput {
        mode: request.mode,
        prompt: request.prompt,
        style: request.style,
        line_width: request.line_width,
        palette: request.palette,
        image: request.image,
        mask: request.mask,
    };
    let job = state.image_model.prepare_edit(input).await?;
    generate_images(&state, client_address, charge, job).await
}

async fn read_edit_request(http_request: Request) -> Result<EditRequest, ApiError> {
    let mut form = Form::read_request(http_request, &["image", "mask"]).await?;
    Ok(EditRequest {
        install_id: form.parse_required("installId")?,
        request_id: form.parse_optional("requestId")?,
        mode: form.parse_required("mode")?,
        prompt: form.parse_optional("prompt")?,
        style: form.parse_optional("style")?,
        versions: form.parse_required("versions")?,
        line_width: form.parse_optional("lineWidth")?,
        palette: form.parse_optional("palette")?,
        image: form.take_file("image")?,
        mask: form.take_file("mask")?,
    })
}
