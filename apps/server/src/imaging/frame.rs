use std::io;

use fast_image_resize::images::{TypedImage, TypedImageRef};
use fast_image_resize::pixels::{U8, U8x3};
use fast_image_resize::{PixelTrait, ResizeOptions, Resizer};
use image::{GenericImage, ImageBuffer, Luma, Pixel, Rgb, RgbImage};

use super::geometry::Size;

// The sizes that the Images protocol accepts.
const EDGE_MULTIPLE: u32 = 16;
const MAX_ASPECT_RATIO: u32 = 3;
const MIN_PIXEL_COUNT: f64 = 655_360.0;

/// Covers a model that rounds each edge to its own multiple.
const ASPECT_RATIO_TOLERANCE: f64 = 0.02;

/// Maps a picture to a size that the model accepts, and back.
///
/// A picture that is too small is enlarged uniformly. The rest is padding on the right and at the bottom.
#[derive(Clone, Copy, Debug)]
pub struct Frame {
    pub picture_size: Size,
    /// The part of `model_size` that the picture occupies.
    pub content_size: Size,
    pub model_size: Size,
}

impl Frame {
    pub fn new(picture_size: Size) -> Self {
        let Size { width, height } = picture_size;
        let padded_size = pad_to_aspect_ratio(picture_size);
        let min_scale = (MIN_PIXEL_COUNT / f64::from(padded_size.width * padded_size.height)).sqrt();
        if min_scale <= 1.0 {
            return Self {
                picture_size,
                content_size: picture_size,
                model_size: pad_to_model_size(picture_size),
            };
        }
        let enlarge_edge = |edge: u32| (f64::from(edge) * min_scale).ceil() as u32;
        let model_size = pad_to_model_size((enlarge_edge(padded_size.width), enlarge_edge(padded_size.height)).into());
        let scale = f64::min(
            f64::from(model_size.width) / f64::from(width),
            f64::from(model_size.height) / f64::from(height),
        );
        Self {
            picture_size,
            content_size: picture_size.scale(scale),
            model_size,
        }
    }

    /// Model pixels per picture pixel.
    pub fn scale(&self) -> f64 {
        f64::from(self.content_size.width) / f64::from(self.picture_size.width)
    }

    pub fn is_identity(&self) -> bool {
        self.picture_size == self.model_size
    }

    /// Whether a result has the requested shape. Its resolution may differ.
    pub fn matches_shape(&self, result_size: Size) -> bool {
        (result_size.aspect_ratio() / self.model_size.aspect_ratio() - 1.0).abs() <= ASPECT_RATIO_TOLERANCE
    }

    /// Converts an image of `picture_size` to `model_size`.
    pub fn pad_image<P: ResizablePixel>(
        &self,
        picture: ImageBuffer<P, Vec<u8>>,
        padding: P,
    ) -> io::Result<ImageBuffer<P, Vec<u8>>> {
        if self.is_identity() {
            return Ok(picture);
        }
        let content = resize_image(&picture, self.content_size, &ResizeOptions::new())?;
        let mut padded = ImageBuffer::from_pixel(self.model_size.width, self.model_size.height, padding);
        padded.copy_from(&content, 0, 0).map_err(io::Error::other)?;
        Ok(padded)
    }

    /// Converts a result of any resolution to `picture_size`.
    pub fn crop_result(&self, result: RgbImage) -> io::Result<RgbImage> {
        if self.is_identity() && Size::from(result.dimensions()) == self.picture_size {
            return Ok(result);
        }
        let crop_width = f64::from(result.width() * self.content_size.width) / f64::from(self.model_size.width);
        let crop_height = f64::from(result.height() * self.content_size.height) / f64::from(self.model_size.height);
        let options = ResizeOptions::new().crop(0.0, 0.0, crop_width, crop_height);
        resize_image(&result, self.picture_size, &options)
    }
}

/// Names the resizer's type for a pixel. Its untyped API compiles code for every format, which slows the build.
pub trait ResizablePixel: Pixel<Subpixel = u8> {
    type ResizerPixel: PixelTrait;
}

impl ResizablePixel for Luma<u8> {
    type ResizerPixel = U8;
}

impl ResizablePixel for Rgb<u8> {
    type ResizerPixel = U8x3;
}

fn resize_image<P: ResizablePixel>(
    image: &ImageBuffer<P, Vec<u8>>,
    size: Size,
    options: &ResizeOptions,
) -> io::Result<ImageBuffer<P, Vec<u8>>> {
    let mut resized = ImageBuffer::<P, _>::new(size.width, size.height);
    let source = TypedImageRef::<P::ResizerPixel>::from_buffer(image.width(), image.height(), image.as_raw())
        .map_err(io::Error::other)?;
    let mut target = TypedImage::from_buffer(size.width, size.height, &mut resized).map_err(io::Error::other)?;
    Resizer::new()
        .resize_typed(&source, &mut target, options)
        .map_err(io::Error::other)?;
    Ok(resized)
}

fn pad_to_aspect_ratio(Size { width, height }: Size) -> Size {
    Size {
        width: width.max(height.div_ceil(MAX_ASPECT_RATIO)),
        height: height.max(width.div_ceil(MAX_ASPECT_RATIO)),
    }
}

fn pad_to_edge_multiple(Size { width, height }: Size) -> Size {
    Size {
        width: width.next_multiple_of(EDGE_MULTIPLE),
        height: height.next_multiple_of(EDGE_MULTIPLE),
    }
}

fn pad_to_model_size(size: Size) -> Size {
    // The long edge is rounded first, because rounding it can exceed the aspect ratio limit.
    pad_to_edge_multiple(pad_to_aspect_ratio(pad_to_edge_multiple(size)))
}
