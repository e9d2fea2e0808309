//! Reads a multipart body: text fields into memory, file fields into unlinked temporary files.

use std::collections::HashMap;
use std::fmt::Display;
use std::str::FromStr;

use axum::extract::Request;
use axum::extract::multipart::{Field, MultipartError};
use axum::http::StatusCode;
use axum::http::header::CONTENT_LENGTH;

use super::multipart::BoundedMultipart;
use crate::http::error::{ApiError, ErrorCode};
use crate::imaging::{MAX_UPLOAD_BYTES, SpoolError, TempFile};

const MAX_FIELD_COUNT: usize = 16;
const MAX_TEXT_BYTES: usize = 4096;
/// An image and a mask, plus the text fields.
pub const MAX_FORM_BYTES: usize = 2 * MAX_UPLOAD_BYTES as usize + MAX_FIELD_COUNT * MAX_TEXT_BYTES;

#[derive(Default)]
pub struct Form {
    texts: HashMap<String, String>,
    files: HashMap<String, TempFile>,
}

impl Form {
    /// Reads the fields named in `file_names` as files, and all others as text.
    pub async fn read_request(request: Request, file_names: &[&str]) -> Result<Self, ApiError> {
        check_declared_length(&request, file_names)?;
        let mut multipart = BoundedMultipart::from_request(request).await?;

        let mut form = Self::default();
        while let Some(field) = multipart.next_field().await? {
            let name = field.name().unwrap_or_default().to_owned();
            form.check_new_field(&name)?;
            if file_names.contains(&name.as_str()) {
                let file = read_file(&name, field).await?;
                form.files.insert(name, file);
            } else {
                let text = read_text(&name, field).await?;
                form.texts.insert(name, text);
            }
        }
        Ok(form)
    }

    pub fn take_file(&mut self, name: &str) -> Result<TempFile, ApiError> {
        require_field(name, self.files.remove(name))
    }

    pub fn parse_required<T: FromStr<Err: Display>>(&self, name: &str) -> Result<T, ApiError> {
        require_field(name, self.parse_optional(name)?)
    }

    /// An empty field counts as absent.
    pub fn parse_optional<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Option<T>, ApiError> {
        let text = self.texts.get(name).filter(|text| !text.is_empty());
        text.map(|text| text.parse())
            .transpose()
            .map_err(|error| ApiError::invalid_request(format!("{name} is invalid: {error}")))
    }

    fn check_new_field(&self, name: &str) -> Result<(), ApiError> {
        if name.len() > MAX_TEXT_BYTES {
            return Err(ApiError::invalid_request(format!(
                "field names must be at most {MAX_TEXT_BYTES} bytes"
            )));
        }
        if self.texts.contains_key(name) || self.files.contains_key(name) {
            return Err(ApiError::invalid_request(format!("{name} must appear once")));
        }
        if self.texts.len() + self.files.len() == MAX_FIELD_COUNT {
            return Err(ApiError::invalid_request(format!(
                "body must have at most {MAX_FIELD_COUNT} fields"
            )));
        }
        Ok(())
    }
}

/// Refuses an oversized body before the client spends time uploading it.
fn check_declared_length(request: &Request, file_names: &[&str]) -> Result<(), ApiError> {
    let declared_length: Option<usize> = request
        .headers()
        .get(CONTENT_LENGTH)
        .and_then(|value| value.to_str().ok()?.parse().ok());
    if declared_length.is_some_and(|length| length > MAX_FORM_BYTES) {
        return Err(ApiError::new(
            ErrorCode::PayloadTooLarge,
            format!(
                "{} must each be at most {MAX_UPLOAD_BYTES} bytes",
                file_names.join(" and ")
            ),
        ));
    }
    Ok(())
}

fn require_field<T>(name: &str, value: Option<T>) -> Result<T, ApiError> {
    value.ok_or_else(|| ApiError::invalid_request(format!("{name} is required")))
}

async fn read_file(name: &str, field: Field<'_>) -> Result<TempFile, ApiError> {
    TempFile::from_stream(field, MAX_UPLOAD_BYTES)
        .await
        .map_err(|error| match error {
            SpoolError::TooLarge => ApiError::new(
                ErrorCode::PayloadTooLarge,
                format!("{name} must be at most {MAX_UPLOAD_BYTES} bytes"),
            ),
            SpoolError::Source(cause) => cause.into(),
            SpoolError::Io(cause) => cause.into(),
        })
}

async fn read_text(name: &str, mut field: Field<'_>) -> Result<String, ApiError> {
    let mut bytes = Vec::new();
    while let Some(chunk) = field.chunk().await? {
        if bytes.len() + chunk.len() > MAX_TEXT_BYTES {
            return Err(ApiError::invalid_request(format!(
                "{name} must be at most {MAX_TEXT_BYTES} bytes"
            )));
        }
        bytes.extend_from_slice(&chunk);
    }
    String::from_utf8(bytes).map_err(|_| ApiError::invalid_request(format!("{name} must be UTF-8 text")))
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::body_too_large(MAX_FORM_BYTES),
            _ => Self::invalid_request(format!("body is not valid multipart/form-data: {}", error.body_text())),
        }
    }
}
