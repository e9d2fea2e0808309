use std::io;

use crate::imaging::{ResultError, SpoolError};

/// Why a request produced no pictures. Messages are safe to log: they hold no prompt and no provider text.
#[derive(Debug, thiserror::Error)]
pub enum ModelError {
    #[error("the image model refused the request")]
    Refused,
    #[error("the image model failed: {0}")]
    Failed(String),
    #[error("the image model timed out")]
    Timeout,
    #[error("the image model quota is exhausted")]
    QuotaExhausted,
}

impl From<io::Error> for ModelError {
    fn from(error: io::Error) -> Self {
        Self::Failed(error.to_string())
    }
}

impl From<ResultError> for ModelError {
    fn from(error: ResultError) -> Self {
        Self::Failed(error.to_string())
    }
}

impl From<reqwest::Error> for ModelError {
    fn from(error: reqwest::Error) -> Self {
        // The alternate format includes the cause, such as a refused connection.
        Self::Failed(format!("{:#}", anyhow::Error::new(error.without_url())))
    }
}

impl From<SpoolError<reqwest::Error>> for ModelError {
    fn from(error: SpoolError<reqwest::Error>) -> Self {
        match error {
            SpoolError::TooLarge => Self::Failed("the reply exceeds the size limit".into()),
            SpoolError::Source(error) => error.into(),
            SpoolError::Io(error) => error.into(),
        }
    }
}
