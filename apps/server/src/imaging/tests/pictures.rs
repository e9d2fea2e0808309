//! Generated pictures, and the distortions that a model applies to them.

use image::{GrayImage, ImageBuffer, Luma, PixelWithColorType, Rgb, RgbImage};

use crate::imaging::TempFile;
pub use crate::imaging::codec::{PAPER, encode_png};

pub const INK: Rgb<u8> = Rgb([30, 26, 40]);
pub const RED: Rgb<u8> = Rgb([220, 40, 40]);

/// Antialiased wavy lines, about 3 px wide, in both directions.
pub fn draw_sketch(width: u32, height: u32, ink: Rgb<u8>, paper: Rgb<u8>) -> RgbImage {
    RgbImage::from_fn(width, height, |x, y| {
        let (x, y) = (x as f32, y as f32);
        let horizontal_distance = ((y + 9.0 * (x / 17.0).sin()).rem_euclid(47.0) - 23.5).abs();
        let vertical_distance = ((x + 7.0 * (y / 23.0).sin()).rem_euclid(61.0) - 30.5).abs();
        let coverage = (2.0 - horizontal_distance.min(vertical_distance)).clamp(0.0, 1.0);
        Rgb([0, 1, 2]
            .map(|channel| (f32::from(paper[channel]) * (1.0 - coverage) + f32::from(ink[channel]) * coverage) as u8))
    })
}

/// A centered white disc whose diameter is half the shorter edge.
pub fn draw_mask(width: u32, height: u32) -> GrayImage {
    let radius = width.min(height) / 4;
    GrayImage::from_fn(width, height, |x, y| {
        let is_inside = x.abs_diff(width / 2).pow(2) + y.abs_diff(height / 2).pow(2) < radius.pow(2);
        Luma([if is_inside { 255 } else { 0 }])
    })
}

/// The model's edit: a centered red square, inside the mask of [`draw_mask`].
pub fn add_red_square(picture: &RgbImage) -> RgbImage {
    let (width, height) = picture.dimensions();
    RgbImage::from_fn(width, height, |x, y| {
        let is_inside = x.abs_diff(width / 2).max(y.abs_diff(height / 2)) < width.min(height) / 10;
        if is_inside { RED } else { picture[(x, y)] }
    })
}

pub fn distort_picture(picture: &RgbImage, (shift_x, shift_y): (i32, i32), tint: [i8; 3]) -> RgbImage {
    let (width, height) = picture.dimensions();
    RgbImage::from_fn(width, height, |x, y| {
        let pixel = picture[(
            x.saturating_sub_signed(shift_x).min(width - 1),
            y.saturating_sub_signed(shift_y).min(height - 1),
        )];
        Rgb([0, 1, 2].map(|channel| pixel[channel].saturating_add_signed(tint[channel])))
    })
}

/// Adds repeatable noise of up to `amplitude` levels to each channel.
pub fn add_noise(picture: &mut RgbImage, amplitude: i8) {
    let mut state: u32 = 1;
    for level in picture.iter_mut() {
        state = state.wrapping_mul(1_664_525).wrapping_add(1_013_904_223);
        *level = level.saturating_add_signed(((state >> 16) % (2 * amplitude as u32 + 1)) as i8 - amplitude);
    }
}

pub fn store_png<P: PixelWithColorType<Subpixel = u8>>(image: &ImageBuffer<P, Vec<u8>>) -> TempFile {
    TempFile::from_bytes(&encode_png(image).unwrap()).unwrap()
}
