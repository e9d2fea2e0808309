use std::io;

use image::buffer::ConvertBuffer;
use image::{DynamicImage, GenericImageView, GrayImage, ImageError, ImageFormat, Luma, RgbaImage};

use super::codec::{PAPER, decode_image, encode_png, flatten_image};
use super::frame::Frame;
use super::geometry::Size;
use super::mask::{Mask, MaskFormat, extract_mask_levels};
use super::reference::{Reference, StoredReference};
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
    pub reference: StoredReference,
    pub model_image_png: TempFile,
    pub model_mask_png: TempFile,
}

pub fn prepare_upload(
    image_png: TempFile,
    mask_png: &TempFile,
    mask_format: MaskFormat,
) -> Result<EditSource, InputError> {
    let (model_image, model_mask) = rayon::join(
        || prepare_model_image(image_png),
        || prepare_model_mask(mask_png, mask_format),
    );
    let (original, frame, model_image_png) = model_image?;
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
        reference: Reference::extract(&original, mask).store()?,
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

/// Returns the opaque original, its frame and the PNG for the model.
fn prepare_model_image(image_png: TempFile) -> Result<(RgbaImage, Frame, TempFile), InputError> {
    let image = decode_upload("image", &image_png)?;
    let frame = Frame::new(image.dimensions().into());
    if frame.is_identity() && is_opaque_rgb(&image) {
        return Ok((image.into_rgba8(), frame, image_png));
    }
    // Models read transparency as black or as a second mask.
    let picture = flatten_image(image);
    let original = picture.convert();
    let model_image = frame.pad_image(picture, PAPER)?;
    Ok((original, frame, TempFile::from_bytes(&encode_png(&model_image)?)?))
}

fn prepare_model_mask(mask_png: &TempFile, mask_format: MaskFormat) -> Result<(GrayImage, TempFile), InputError> {
    let levels = extract_mask_levels(decode_upload("mask", mask_png)?);
    let model_levels = Frame::new(levels.dimensions().into()).pad_image(levels.clone(), Luma([0]))?;
    Ok((levels, TempFile::from_bytes(&mask_format.encode_mask(&model_levels)?)?))
}

fn is_opaque_rgb(image: &DynamicImage) -> bool {
    match image {
        DynamicImage::ImageRgb8(_) => true,
        DynamicImage::ImageRgba8(image) => {
            // Unlike `all`, a fold has no early exit, so it is vectorized.
            let (pixels, _) = image.as_chunks();
            let common_bits = pixels
                .iter()
                .fold(u32::MAX, |bits, &pixel| bits & u32::from_ne_bytes(pixel));
            let [_, _, _, common_alpha_bits] = common_bits.to_ne_bytes();
            common_alpha_bits == u8::MAX
        }
        _ => false,
    }
}
