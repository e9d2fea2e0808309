//! POST /ai/report.

use std::sync::Arc;

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use tracing::Instrument;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::http::error::ApiError;
use crate::http::extractors::{JsonBody, check_length};
use crate::ledger::{self, ReportClaim, RequestKey};
use crate::mail::OperatorMail;
use crate::state::AppState;

/// Enough for a layout's sentence together with its 8 region names.
const MAX_PROMPT_LENGTH: usize = 1000;

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ReportReason {
    Offensive,
    Sexual,
    Violent,
    Hateful,
    Other,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportRequest {
    install_id: Uuid,
    request_id: Uuid,
    reason: ReportReason,
    /// Mailed to the operator and not stored.
    #[schema(max_length = 1000)]
    prompt: Option<String>,
}

/// Reports a result to the operator by mail, once per request.
#[utoipa::path(
    post,
    path = "/ai/report",
    operation_id = "reportResult",
    tag = "ai",
    request_body = ReportRequest,
    responses(
        (status = 204, description = "The report is mailed, now or by an earlier call"),
        (status = 400, description = "`invalid_request`, also for a request with no result", body = ApiError),
        (status = 503, description = "`unavailable`: the mail was not sent", body = ApiError),
    ),
)]
pub async fn report_result(
    State(state): State<Arc<AppState>>,
    JsonBody(request): JsonBody<ReportRequest>,
) -> Result<StatusCode, ApiError> {
    check_length(
        "prompt",
        request.prompt.as_deref().unwrap_or_default(),
        0..=MAX_PROMPT_LENGTH,
    )?;
    // In its own task, so that a client disconnect cannot leave the report claimed and not mailed.
    let task = mail_report_once(state.clone(), request);
    state.tasks.spawn(task.in_current_span()).await??;
    Ok(StatusCode::NO_CONTENT)
}

async fn mail_report_once(state: Arc<AppState>, request: ReportRequest) -> Result<(), ApiError> {
    let key = RequestKey {
        install_id: request.install_id,
        request_id: request.request_id,
    };
    match ledger::claim_report(&state.pool, key).await? {
        ReportClaim::UnknownRequest => Err(ApiError::invalid_request("requestId has no result for this installId")),
        ReportClaim::AlreadyReported => Ok(()),
        ReportClaim::Claimed => {
            if let Err(error) = state.services.mailer.send_mail(compose_report(&request)).await {
                ledger::release_report(&state.pool, key).await?;
                return Err(ApiError::unavailable("mail", error));
            }
            Ok(())
        }
    }
}

/// Omits the installId, which is a credential. The user's text comes last, so it cannot pose as another field.
fn compose_report(request: &ReportRequest) -> OperatorMail {
    OperatorMail {
        subject: "Scribloop: an AI result was reported",
        body: format!(
            "Reason: {:?}\nRequest: {}\n\nPrompt, as sent by the user:\n{}\n",
            request.reason,
            request.request_id,
            request.prompt.as_deref().unwrap_or("(not included)"),
        ),
    }
}
