//! Makes an edited picture line up with the original in position and color, so that the seam does not show.

use image::{GrayImage, Luma, Pixel, Rgb, RgbImage, RgbaImage};

use super::codec::PAPER;
use super::geometry::Rect;
use super::mask::Mask;
use super::shift::estimate_shift;
use super::tint::TintCorrection;
use super::validation::{compute_color_distance, is_changed_inside_mask};

/// The app discards pixels outside the mask, so those beyond this margin are cleared to shrink the download.
const MASK_MARGIN: u32 = 32;
/// Colors this close differ only by the model's noise.
const NOISE_DISTANCE: u8 = 3;

/// Returns `None` when the result has no visible change inside the mask.
pub fn align_result(original: &RgbImage, result: &RgbImage, mask: &Mask) -> Option<RgbaImage> {
    let shift = estimate_shift(original, result, mask);
    let tint_correction = TintCorrection::estimate(original, result, mask, shift);
    let get_corrected_pixel = |x, y| tint_correction.correct_pixel(shift.get_aligned_pixel(result, x, y));
    if !is_changed_inside_mask(original, get_corrected_pixel, mask) {
        return None;
    }

    let window = mask.bounds.expand(MASK_MARGIN, original.dimensions().into());
    let differences = GrayImage::from_fn(window.width(), window.height(), |column, row| {
        let (x, y) = (window.left + column, window.top + row);
        let pixel = tint_correction.correct_pixel_toward(shift.get_aligned_pixel(result, x, y), original[(x, y)]);
        Luma([compute_color_distance(pixel, original[(x, y)])])
    });
    let is_far_from_changes = |x: u32, y: u32| {
        let neighborhood = Rect::around_pixel(x - window.left, y - window.top, differences.dimensions().into());
        neighborhood
            .points()
            .all(|point| differences[point][0] <= NOISE_DISTANCE)
    };

    let mut aligned = RgbaImage::new(original.width(), original.height());
    for (x, y) in window.points() {
        let (original_pixel, result_pixel) = (original[(x, y)], get_corrected_pixel(x, y));
        // Keeping the original restores clipped highlights, and stops noise from accumulating over rounds.
        let is_unchanged = result_pixel == original_pixel || is_far_from_changes(x, y);
        aligned[(x, y)] = if is_unchanged {
            original_pixel.to_rgba()
        } else {
            snap_to_paper(result_pixel).to_rgba()
        };
    }
    Some(aligned)
}

pub fn snap_to_paper(pixel: Rgb<u8>) -> Rgb<u8> {
    if compute_color_distance(pixel, PAPER) <= NOISE_DISTANCE {
        PAPER
    } else {
        pixel
    }
}
