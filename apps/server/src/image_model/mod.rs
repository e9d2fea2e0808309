//! The image model behind the AI routes.
//!
//! A request takes two steps. `prepare_*` validates it, before any credit is reserved. `generate` then returns every
//! version or one error.

mod client;
mod config;
mod error;
mod input;
mod prompts;
mod reply;
#[cfg(test)]
mod tests;
mod validation;

use std::sync::Arc;
use std::time::Duration;

use futures_util::future::try_join_all;
use tokio::time::{Instant, timeout_at};

use self::client::ImagesClient;
pub use self::config::ImageModelConfig;
pub use self::error::ModelError;
pub use self::input::{DescribeInput, EditInput, EditMode, LayoutInput, Region, RegionBox, Style};
use crate::imaging::{EditSource, Frame, PixelWorkers, Size, finish_edit, finish_picture, prepare_upload};
pub use crate::imaging::{InputError, MaskFormat, ResultImage};

/// A new picture for a larger page is generated at this size, and the app enlarges it.
const MAX_PICTURE_EDGE: f64 = 2048.0;

/// A validated request. It holds no pixels in memory.
#[derive(Debug)]
pub struct ImageJob {
    prompt: String,
    kind: JobKind,
}

#[derive(Clone, Debug)]
enum JobKind {
    Edit(EditSource),
    NewPicture(Frame),
}

impl ImageJob {
    fn for_new_picture(prompt: String, page_size: Size) -> Self {
        let scale = (MAX_PICTURE_EDGE / f64::from(page_size.width.max(page_size.height))).min(1.0);
        Self {
            prompt,
            kind: JobKind::NewPicture(Frame::new(page_size.scale(scale))),
        }
    }
}

#[derive(Clone)]
pub struct ImageModel {
    client: Arc<ImagesClient>,
    workers: PixelWorkers,
    mask_format: MaskFormat,
    timeout: Duration,
}

impl ImageModel {
    pub fn new(config: ImageModelConfig) -> anyhow::Result<Self> {
        Ok(Self {
            workers: PixelWorkers::new()?,
            mask_format: config.mask_format,
            timeout: config.timeout,
            client: Arc::new(ImagesClient::new(config)?),
        })
    }

    pub async fn prepare_edit(&self, input: EditInput) -> Result<ImageJob, InputError> {
        let instruction = validation::validate_edit(&input)?;
        let mask_format = self.mask_format;
        let source = self
            .workers
            .run(move || prepare_upload(input.image, &input.mask, mask_format))
            .await??;
        Ok(ImageJob {
            prompt: prompts::build_edit_prompt(&instruction, &source.frame, source.reference.mask.bounds),
            kind: JobKind::Edit(source),
        })
    }

    pub fn prepare_describe(&self, input: DescribeInput) -> Result<ImageJob, InputError> {
        let page_size = validation::validate_page_size(input.width, input.height)?;
        let description = validation::validate_description(&input.prompt)?;
        Ok(ImageJob::for_new_picture(
            prompts::build_describe_prompt(&description, input.style),
            page_size,
        ))
    }

    pub fn prepare_layout(&self, input: LayoutInput) -> Result<ImageJob, InputError> {
        let layout = validation::validate_layout(&input)?;
        Ok(ImageJob::for_new_picture(
            prompts::build_layout_prompt(&layout),
            layout.page_size,
        ))
    }

    /// Makes one model call per version, in parallel. The first failure, the timeout or dropping the future stops
    /// the remaining calls.
    pub async fn generate(&self, job: ImageJob, version_count: usize) -> Result<Vec<ResultImage>, ModelError> {
        let deadline = Instant::now() + self.timeout;
        let versions = try_join_all((0..version_count).map(|_| self.generate_version(&job, deadline)));
        timeout_at(deadline, versions).await.map_err(|_| ModelError::Timeout)?
    }

    async fn generate_version(&self, job: &ImageJob, deadline: Instant) -> Result<ResultImage, ModelError> {
        let reply_body = self.client.request_image(job, deadline).await?;
        let kind = job.kind.clone();
        let finish_version = move || {
            let encoded_result = reply::parse_image(&reply_body.read_all()?)?;
            Ok(match kind {
                JobKind::Edit(source) => finish_edit(&encoded_result, &source)?,
                JobKind::NewPicture(frame) => finish_picture(&encoded_result, &frame)?,
            })
        };
        self.workers.run(finish_version).await?
    }
}
