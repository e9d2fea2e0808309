use std::io;

use image::{DynamicImage, GenericImageView, GrayImage, ImageError, ImageFormat, Luma};

use super::codec::{PAPER, decode_image, encode_png, flatten_image};
use super::frame::Frame;
use super::geometry::Size;
use super::mask::{Mask, MaskFormat, StoredMask, extract_mask_levels};
use super::temp_file::TempFile;

pub const MAX_UPLOAD_BYTES: u64 = 10 * 1024 * 1024;
pub const MAX_IMAGE_EDGE: u32 = 1536;

/// A request that cannot be sent to the model. Messages start with the field name and quote no user text.
#[derive(Debug, thiserror::Error)]
pub enum InputError {
    #[error("{0}")]
    Invalid(String),
    #[error("{0}")]
    TooLarge(String),
    #[error("preparing the upload failed: {0}")]
    Io(#[from] io::Error),
}

/// A validated upload: what the model receives, and what its results are compared with.
#[derive(Clone, Debug)]
pub struct EditSource {
    pub frame: Frame,
    pub original_png: TempFile,
    pub mask: StoredMask,
    pub model_image_png: TempFile,
    pub model_mask_png: TempFile,
}

pub fn prepare_upload(
    image_png: TempFile,
    mask_png: &TempFile,
    mask_format: MaskFormat,
) -> Result<EditSource, InputError> {
    let (model_image, model_mask) = rayon::join(
        || prepare_model_image(&image_png),
        || prepare_model_mask(mask_png, mask_format),
    );
    let (frame, model_image_png) = model_image?;
    let (mask_levels, model_mask_png) = model_mask?;

    let mask_size = Size::from(mask_levels.dimensions());
    if mask_size != frame.picture_size {
        return Err(InputError::Invalid(format!(
            "mask must have the size of image, {}, got {mask_size}",
            frame.picture_size
        )));
    }
    let mask = Mask::from_levels(&mask_levels)
        .ok_or_else(|| InputError::Invalid("mask must have at least one white pixel".into()))?;

    Ok(EditSource {
        frame,
        original_png: image_png,
        mask: mask.store()?,
        model_image_png,
        model_mask_png,
    })
}

fn decode_upload(field_name: &str, png: &TempFile) -> Result<DynamicImage, InputError> {
    decode_image(&png.read_all()?, ImageFormat::Png, MAX_IMAGE_EDGE).map_err(|error| match error {
        ImageError::Limits(_) => {
            InputError::TooLarge(format!("{field_name} must be at most {MAX_IMAGE_EDGE} px on each edge"))
        }
        _ => InputError::Invalid(format!("{field_name} must be a complete PNG file")),
    })
}

fn prepare_model_image(image_png: &TempFile) -> Result<(Frame, TempFile), InputError> {
    let image = decode_upload("image", image_png)?;
    let frame = Frame::new(image.dimensions().into());
    if frame.is_identity() && is_opaque_rgb(&image) {
        return Ok((frame, image_png.clone()));
    }
    // Models read transparency as black or as a second mask.
    let model_image = frame.pad_image(flatten_image(image), PAPER)?;
    Ok((frame, TempFile::from_bytes(&encode_png(&model_image)?)?))
}

fn prepare_model_mask(mask_png: &TempFile, mask_format: MaskFormat) -> Result<(GrayImage, TempFile), InputError> {
    let levels = extract_mask_levels(decode_upload("mask", mask_png)?);
    let model_levels = Frame::new(levels.dimensions().into()).pad_image(levels.clone(), Luma([0]))?;
    Ok((levels, TempFile::from_bytes(&mask_format.encode_mask(&model_levels)?)?))
}

fn is_opaque_rgb(image: &DynamicImage) -> bool {
    match image {
        DynamicImage::ImageRgb8(_) => true,
        DynamicImage::ImageRgba8(image) => image.pixels().all(|pixel| pixel[3] == u8::MAX),
        _ => false,
    }
}
