//! Pixel work around a model call: checking uploads, fitting them to the model, and correcting its results.
//!
//! Pixels are decoded only inside [`PixelWorkers`]. Between those steps a request keeps them in temporary files.

mod alignment;
mod codec;
mod frame;
mod geometry;
mod mask;
mod reference;
mod result;
mod shift;
mod temp_file;
#[cfg(test)]
pub(crate) mod tests;
mod tint;
mod upload;
mod validation;
mod workers;

pub(crate) use frame::Frame;
pub(crate) use geometry::{Rect, Size};
pub use mask::MaskFormat;
pub use result::ResultImage;
pub(crate) use result::{ResultError, finish_edit, finish_picture};
pub use temp_file::{SpoolError, TempFile};
pub(crate) use upload::{EditSource, prepare_upload};
pub use upload::{InputError, MAX_IMAGE_EDGE, MAX_UPLOAD_BYTES};
pub(crate) use workers::PixelWorkers;
