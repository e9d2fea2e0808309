//! The error body, and the one place where inner errors map to HTTP.

use std::fmt::Display;

use axum::Json;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use crate::generation::GenerationError;
use crate::image_model::{InputError, ModelError};
use crate::ledger::{RedeemError, ReserveError};
use crate::receipts::ReceiptError;

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidReceipt,
    InsufficientCredits,
    DuplicateRequest,
    PayloadTooLarge,
    ModelRefused,
    RateLimited,
    ModelFailed,
    Unavailable,
    ModelTimeout,
}

impl From<ErrorCode> for StatusCode {
    fn from(code: ErrorCode) -> Self {
        match code {
            ErrorCode::InvalidRequest | ErrorCode::InvalidReceipt => Self::BAD_REQUEST,
            ErrorCode::InsufficientCredits => Self::PAYMENT_REQUIRED,
            ErrorCode::DuplicateRequest => Self::CONFLICT,
            ErrorCode::PayloadTooLarge => Self::PAYLOAD_TOO_LARGE,
            ErrorCode::ModelRefused => Self::UNPROCESSABLE_ENTITY,
            ErrorCode::RateLimited => Self::TOO_MANY_REQUESTS,
            ErrorCode::ModelFailed => Self::BAD_GATEWAY,
            ErrorCode::Unavailable => Self::SERVICE_UNAVAILABLE,
            ErrorCode::ModelTimeout => Self::GATEWAY_TIMEOUT,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[schema(as = ErrorResponse)]
pub struct ApiError {
    code: ErrorCode,
    /// For developers. The app chooses its own text from `code`.
    message: String,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Display) -> Self {
        Self {
            code,
            message: message.to_string(),
        }
    }

    pub fn invalid_request(message: impl Display) -> Self {
        Self::new(ErrorCode::InvalidRequest, message)
    }

    /// Logs `cause` and tells the client only which dependency failed.
    pub fn unavailable(dependency: &str, cause: impl Display) -> Self {
        tracing::error!("{dependency} is unavailable: {cause:#}");
        Self::new(ErrorCode::Unavailable, format!("{dependency} is unavailable"))
    }

    pub fn body_too_large(max_bytes: usize) -> Self {
        Self::new(
            ErrorCode::PayloadTooLarge,
            format!("body must be at most {max_bytes} bytes"),
        )
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        (StatusCode::from(self.code), Json(self)).into_response()
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        Self::unavailable("the database", error)
    }
}

impl From<std::io::Error> for ApiError {
    fn from(error: std::io::Error) -> Self {
        Self::unavailable("temporary storage", error)
    }
}

impl From<tokio::task::JoinError> for ApiError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::unavailable("the server", error)
    }
}

impl From<InputError> for ApiError {
    fn from(error: InputError) -> Self {
        match error {
            InputError::Invalid(message) => Self::invalid_request(message),
            InputError::TooLarge(message) => Self::new(ErrorCode::PayloadTooLarge, message),
            InputError::Io(cause) => cause.into(),
        }
    }
}

impl From<ModelError> for ApiError {
    fn from(error: ModelError) -> Self {
        tracing::warn!(%error, "the image model returned no result");
        match error {
            ModelError::Refused => Self::new(ErrorCode::ModelRefused, "the image model refused the request"),
            ModelError::Failed(_) => Self::new(ErrorCode::ModelFailed, "the image model returned no valid result"),
            ModelError::Timeout => Self::new(ErrorCode::ModelTimeout, "the image model timed out"),
            ModelError::QuotaExhausted => Self::new(ErrorCode::Unavailable, "the image model is unavailable"),
        }
    }
}

impl From<ReserveError> for ApiError {
    fn from(error: ReserveError) -> Self {
        let code = match error {
            ReserveError::DuplicateRequest => ErrorCode::DuplicateRequest,
            ReserveError::InsufficientCredits { .. } => ErrorCode::InsufficientCredits,
            ReserveError::TooManyInFlight { .. } | ReserveError::TooManyRefunds { .. } => ErrorCode::RateLimited,
            ReserveError::Database(cause) => return cause.into(),
        };
        Self::new(code, error)
    }
}

impl From<GenerationError> for ApiError {
    fn from(error: GenerationError) -> Self {
        match error {
            GenerationError::Reserve(cause) => cause.into(),
            GenerationError::Model(cause) => cause.into(),
            GenerationError::Cancelled => Self::new(ErrorCode::DuplicateRequest, error),
            GenerationError::Database(cause) => cause.into(),
            GenerationError::Task(cause) => cause.into(),
        }
    }
}

impl From<ReceiptError> for ApiError {
    fn from(error: ReceiptError) -> Self {
        match error {
            ReceiptError::Invalid(message) => {
                tracing::info!("refused a receipt: {message}");
                Self::new(ErrorCode::InvalidReceipt, message)
            }
            ReceiptError::Unavailable(cause) => Self::unavailable("receipt verification", cause),
        }
    }
}

impl From<RedeemError> for ApiError {
    fn from(error: RedeemError) -> Self {
        match error {
            RedeemError::FreeCreditCeiling => Self::new(ErrorCode::RateLimited, error),
            RedeemError::Database(cause) => cause.into(),
        }
    }
}
