//! HTTP client for the OpenAI-compatible Images protocol.

use std::pin::pin;
use std::time::Duration;

use reqwest::multipart::{Form, Part};
use reqwest::redirect::Policy;
use reqwest::{Body, Client, RequestBuilder, Response};
use serde_json::{Map, Value};
use tokio::sync::Semaphore;
use tokio::time::{Instant, sleep, timeout};

use super::config::ImageModelConfig;
use super::error::ModelError;
use super::reply::{Rejection, read_rejection};
use super::{ImageJob, JobKind};
use crate::imaging::{Size, TempFile};

/// Fits an incompressible 2048x2048 RGBA PNG in base64.
const MAX_REPLY_BYTES: u64 = 24 * 1024 * 1024;
/// A reply takes up to 1 MB of buffers while it is read. The others wait in their sockets.
pub(super) const MAX_CONCURRENT_DOWNLOADS: usize = 32;
/// A slower download continues without its permit, so that stalled replies cannot block complete ones.
const DOWNLOAD_PERMIT_TIMEOUT: Duration = Duration::from_secs(3);
const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
/// One delay per retry, used when the reply names none.
const RETRY_DELAYS: [Duration; 2] = [Duration::from_millis(250), Duration::from_millis(500)];

pub struct ImagesClient {
    http: Client,
    config: ImageModelConfig,
    download_permits: Semaphore,
}

impl ImagesClient {
    pub fn new(config: ImageModelConfig) -> reqwest::Result<Self> {
        let http = Client::builder()
            .connect_timeout(CONNECT_TIMEOUT)
            // Drawings go only to the configured address.
            .redirect(Policy::none())
            // A handshake is negligible beside a model call, and an idle connection can be closed as it is reused.
            .pool_max_idle_per_host(0)
            .build()?;
        Ok(Self {
            http,
            config,
            download_permits: Semaphore::new(MAX_CONCURRENT_DOWNLOADS),
        })
    }

    /// Requests one image and returns the body of the successful reply.
    pub async fn request_image(&self, job: &ImageJob, deadline: Instant) -> Result<TempFile, ModelError> {
        let mut retry_delays = RETRY_DELAYS.into_iter();
        loop {
            let response = self.build_request(job)?.send().await?;
            if response.status().is_success() {
                return self.download_reply(response).await;
            }
            let (error, retry_after) = match read_rejection(response).await {
                Rejection::Permanent(error) => return Err(error),
                Rejection::Retryable { error, retry_after } => (error, retry_after),
            };
            let delay = retry_delays
                .next()
                .map(|default_delay| retry_after.unwrap_or(default_delay));
            match delay {
                Some(delay) if delay < deadline.saturating_duration_since(Instant::now()) => sleep(delay).await,
                _ => return Err(error),
            }
        }
    }

    async fn download_reply(&self, response: Response) -> Result<TempFile, ModelError> {
        let mut download = pin!(TempFile::from_stream(response.bytes_stream(), MAX_REPLY_BYTES));
        let permit = self.download_permits.acquire().await;
        if let Ok(body) = timeout(DOWNLOAD_PERMIT_TIMEOUT, &mut download).await {
            return Ok(body?);
        }
        drop(permit);
        Ok(download.await?)
    }

    fn build_request(&self, job: &ImageJob) -> reqwest::Result<RequestBuilder> {
        match &job.kind {
            JobKind::NewPicture(frame) => Ok(self
                .start_post("generations")
                .json(&self.build_fields(&job.prompt, frame.model_size))),
            JobKind::Edit(source) => {
                let mut form = Form::new();
                for (name, value) in self.build_fields(&job.prompt, source.frame.model_size) {
                    form = match value {
                        Value::String(text) => form.text(name, text),
                        other => form.text(name, other.to_string()),
                    };
                }
                let form = form
                    .part("image", build_png_part(&source.model_image_png, "image.png")?)
                    .part(
                        self.config.mask_field.clone(),
                        build_png_part(&source.model_mask_png, "mask.png")?,
                    );
                Ok(self.start_post("edits").multipart(form))
            }
        }
    }

    fn start_post(&self, operation: &str) -> RequestBuilder {
        let mut url = self.config.url.clone();
        url.set_path(&format!("{}/images/{operation}", url.path().trim_end_matches('/')));
        let request = self.http.post(url);
        match self.config.api_key.as_deref() {
            None | Some("") => request,
            Some(api_key) => request.bearer_auth(api_key),
        }
    }

    fn build_fields(&self, prompt: &str, size: Size) -> Map<String, Value> {
        let mut fields = self.config.extra_fields.clone();
        fields.insert("model".into(), self.config.name.as_str().into());
        fields.insert("prompt".into(), prompt.into());
        fields.insert("n".into(), 1.into());
        fields.insert("size".into(), size.to_string().into());
        fields
    }
}

fn build_png_part(png: &TempFile, file_name: &'static str) -> reqwest::Result<Part> {
    Part::stream_with_length(Body::wrap_stream(png.clone().into_stream()), png.byte_count())
        .file_name(file_name)
        .mime_str("image/png")
}
