//! What the three charged routes share.

use std::net::IpAddr;
use std::sync::Arc;

use tokio::sync::SemaphorePermit;
use uuid::Uuid;

use super::response::ImagesResponse;
use crate::generation::{GenerationRequest, generate_with_charge};
use crate::http::error::{ApiError, ErrorCode};
use crate::image_model::ImageJob;
use crate::ledger::{self, RequestKey};
use crate::state::AppState;

/// Who pays for a request, and for how many versions.
pub struct Charge {
    key: RequestKey,
    version_count: u8,
}

impl Charge {
    pub fn new(install_id: Uuid, request_id: Option<Uuid>, versions: u8) -> Result<Self, ApiError> {
        if !matches!(versions, 1 | 3) {
            return Err(ApiError::invalid_request(format!(
                "versions must be 1 or 3, got {versions}"
            )));
        }
        let request_id = request_id.unwrap_or_else(Uuid::new_v4);
        Ok(Self {
            key: RequestKey { install_id, request_id },
            version_count: versions,
        })
    }
}

/// Admits a request under `MAX_REQUESTS_PER_INSTANCE`, or refuses it without waiting.
pub fn acquire_request_permit(state: &AppState) -> Result<SemaphorePermit<'_>, ApiError> {
    state
        .request_permits
        .try_acquire()
        .map_err(|_| ApiError::new(ErrorCode::RateLimited, "the server has too many AI requests in flight"))
}

pub async fn generate_images(
    state: &Arc<AppState>,
    client_address: IpAddr,
    charge: Charge,
    job: ImageJob,
) -> Result<ImagesResponse, ApiError> {
    let Charge { key, version_count } = charge;
    ledger::grant_free_credits(&state.pool, key.install_id, client_address, &state.config.limits).await?;
    let generation = generate_with_charge(
        state,
        GenerationRequest {
            key,
            job,
            version_count,
        },
    )
    .await?;
    Ok(ImagesResponse {
        images: generation.images,
        balance: generation.balance,
    })
}
