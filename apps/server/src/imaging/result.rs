use std::io;

use base64::Engine;
use base64::engine::Simd;
use base64::engine::general_purpose::PAD;
use bytes::Bytes;
use futures_util::Stream;
use image::{ImageError, RgbImage};

use super::alignment::{align_result, snap_to_paper};
use super::codec::{decode_image, encode_png, encode_rgba_rows, flatten_image, get_row};
use super::frame::Frame;
use super::geometry::{Rect, Size};
use super::temp_file::TempFile;
use super::upload::EditSource;
use super::validation::is_flat;

/// The largest edge of the Images protocol.
const MAX_RESULT_EDGE: u32 = 3840;

#[derive(Debug, thiserror::Error)]
pub enum ResultError {
    #[error("the result is not a decodable image: {0}")]
    Undecodable(#[from] ImageError),
    #[error("the result must have the shape of {expected}, got {actual}")]
    WrongShape { expected: Size, actual: Size },
    #[error("the result is one flat color")]
    Flat,
    #[error("the result is unchanged inside the mask")]
    Unchanged,
    #[error("processing the result failed: {0}")]
    Io(#[from] io::Error),
}

/// A valid result, stored as the base64 text of a PNG.
#[derive(Debug)]
pub struct ResultImage(TempFile);

impl ResultImage {
    fn from_png(png: &[u8]) -> io::Result<Self> {
        TempFile::from_bytes(Simd::standard(PAD).encode(png).as_bytes()).map(Self)
    }

    pub fn base64_length(&self) -> u64 {
        self.0.byte_count()
    }

    pub fn into_base64_stream(self) -> impl Stream<Item = io::Result<Bytes>> + Send + 'static {
        self.0.into_stream()
    }
}

/// Validates a generated picture and crops it to the page. Nearly white pixels become bare paper.
pub fn finish_picture(encoded_result: &[u8], frame: &Frame) -> Result<ResultImage, ResultError> {
    let mut picture = decode_result(encoded_result, frame)?;
    for pixel in picture.pixels_mut() {
        *pixel = snap_to_paper(*pixel);
    }
    Ok(ResultImage::from_png(&encode_png(&picture)?)?)
}

/// Validates an edited picture and makes it line up with the upload in position and color.
pub fn finish_edit(encoded_result: &[u8], source: &EditSource) -> Result<ResultImage, ResultError> {
    let result = decode_result(encoded_result, &source.frame)?;
    let reference = source.reference.load()?;
    let aligned = align_result(&reference, &result).ok_or(ResultError::Unchanged)?;
    let png = encode_window(&aligned, reference.window, source.frame.picture_size)?;
    Ok(ResultImage::from_png(&png)?)
}

/// Encodes a picture that is transparent outside `window`.
pub(super) fn encode_window(window_pixels: &RgbImage, window: Rect, picture_size: Size) -> io::Result<Vec<u8>> {
    encode_rgba_rows(picture_size, |y, row| {
        if (window.top..window.bottom).contains(&y) {
            let (window_row, _) = get_row(window_pixels, y - window.top).as_chunks();
            for (pixel, &[red, green, blue]) in row[window.left as usize..].iter_mut().zip(window_row) {
                *pixel = [red, green, blue, u8::MAX];
            }
        }
    })
}

fn decode_result(encoded_result: &[u8], frame: &Frame) -> Result<RgbImage, ResultError> {
    let result = flatten_image(decode_image(
        encoded_result,
        image::guess_format(encoded_result)?,
        MAX_RESULT_EDGE,
    )?);
    let actual = Size::from(result.dimensions());
    if !frame.matches_shape(actual) {
        return Err(ResultError::WrongShape {
            expected: frame.model_size,
            actual,
        });
    }
    let picture = frame.crop_result(result)?;
    if is_flat(&picture) {
        return Err(ResultError::Flat);
    }
    Ok(picture)
}
