//! The PNGs of one edit.

use bytes::Bytes;
use image::codecs::png::{CompressionType, FilterType, PngEncoder};
use image::{DynamicImage, Rgb, RgbImage};

pub const WHITE: Rgb<u8> = Rgb([255, 255, 255]);
pub const BLACK: Rgb<u8> = Rgb([0, 0, 0]);
pub const RED: Rgb<u8> = Rgb([200, 30, 30]);
pub const SMALL_PAGE_EDGE: u32 = 64;

#[derive(Clone)]
pub struct EditPictures {
    pub image: Bytes,
    /// White in the middle third of the page.
    pub mask: Bytes,
    /// `image` with the masked area painted red.
    pub result: Bytes,
}

impl EditPictures {
    /// The uploads are RGBA, as the app encodes them.
    pub fn from_page(page: &RgbImage) -> Self {
        let (width, height) = page.dimensions();
        let is_masked = |x: u32, y: u32| x * 3 / width == 1 && y * 3 / height == 1;
        let mask = RgbImage::from_fn(width, height, |x, y| if is_masked(x, y) { WHITE } else { BLACK });
        let result = RgbImage::from_fn(width, height, |x, y| if is_masked(x, y) { RED } else { page[(x, y)] });
        Self {
            image: encode_png(&DynamicImage::from(page.clone()).into_rgba8().into()),
            mask: encode_png(&DynamicImage::from(mask).into_rgba8().into()),
            result: encode_png(&result.into()),
        }
    }

    /// A small page with two crossing lines.
    pub fn create_small() -> Self {
        let get_color = |x, y| if x == 10 || y == 10 { BLACK } else { WHITE };
        Self::from_page(&RgbImage::from_fn(SMALL_PAGE_EDGE, SMALL_PAGE_EDGE, get_color))
    }
}

pub fn encode_png(image: &DynamicImage) -> Bytes {
    encode_png_with_filter(image, FilterType::Adaptive)
}

pub fn encode_png_with_filter(image: &DynamicImage, filter: FilterType) -> Bytes {
    let mut png = Vec::new();
    let encoder = PngEncoder::new_with_quality(&mut png, CompressionType::Fast, filter);
    image.write_with_encoder(encoder).unwrap();
    png.into()
}

pub fn create_flat_png(width: u32, height: u32, color: Rgb<u8>) -> Bytes {
    encode_png(&RgbImage::from_pixel(width, height, color).into())
}
