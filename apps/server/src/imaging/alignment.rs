//! Makes an edited picture line up with the original in position and color, so that the seam does not show.

use image::{Rgb, RgbImage};

use super::codec::PAPER;
use super::reference::Reference;
use super::shift::estimate_shift;
use super::tint::TintCorrection;
use super::validation::{compute_color_distance, has_visible_change};

/// Colors this close differ only by the model's noise.
const NOISE_DISTANCE: u8 = 3;

/// Returns the aligned pixels of `reference.window`, or `None` when the result has no visible change inside the mask.
pub fn align_result(reference: &Reference, result: &RgbImage) -> Option<RgbImage> {
    let Reference {
        mask,
        edges,
        tint_samples,
        window,
        window_pixels: original,
    } = reference;
    let shift = estimate_shift(edges, result);
    let tint_correction = TintCorrection::estimate(tint_samples, result, mask, shift);
    let mut aligned = shift.crop_aligned(result, *window);

    let masked_points = mask.points().map(|(x, y)| (x - window.left, y - window.top));
    let get_corrected_pixel = |x, y| tint_correction.correct_pixel(aligned[(x, y)]);
    if !has_visible_change(original, get_corrected_pixel, masked_points) {
        return None;
    }
    correct_colors(&mut aligned, original, &tint_correction);
    Some(aligned)
}

/// Removes the tint at and beside each change, and copies `original` everywhere else.
///
/// Keeping the original restores clipped highlights, and stops noise from accumulating over rounds.
fn correct_colors(aligned: &mut RgbImage, original: &RgbImage, tint_correction: &TintCorrection) {
    let width = aligned.width() as usize;
    let ((pixels, _), (original_pixels, _)) = (aligned.as_chunks_mut(), original.as_chunks());
    let change_flags: Vec<bool> = pixels
        .iter()
        .zip(original_pixels)
        .map(|(&pixel, &original_pixel)| {
            let corrected_pixel = tint_correction.correct_pixel_toward(Rgb(pixel), Rgb(original_pixel));
            compute_color_distance(corrected_pixel, Rgb(original_pixel)) > NOISE_DISTANCE
        })
        .collect();
    let near_change_flags = dilate_flags(&change_flags, width);

    for ((pixel, &original_pixel), is_near_change) in pixels.iter_mut().zip(original_pixels).zip(near_change_flags) {
        let corrected_pixel = tint_correction.correct_pixel(Rgb(*pixel));
        *pixel = if is_near_change && corrected_pixel.0 != original_pixel {
            snap_to_paper(corrected_pixel).0
        } else {
            original_pixel
        };
    }
}

/// Sets the 8 neighbors of each set flag. `flags` holds rows of `width` flags.
fn dilate_flags(flags: &[bool], width: usize) -> Vec<bool> {
    let rows: Vec<Vec<bool>> = flags.chunks(width).map(|row| dilate_along_axis(row, 1)).collect();
    dilate_along_axis(&rows.concat(), width)
}

fn dilate_along_axis(flags: &[bool], stride: usize) -> Vec<bool> {
    let mut dilated = flags.to_vec();
    for (flag, next_flag) in dilated.iter_mut().zip(&flags[stride..]) {
        *flag |= next_flag;
    }
    for (flag, previous_flag) in dilated[stride..].iter_mut().zip(flags) {
        *flag |= previous_flag;
    }
    dilated
}

pub fn snap_to_paper(pixel: Rgb<u8>) -> Rgb<u8> {
    if compute_color_distance(pixel, PAPER) <= NOISE_DISTANCE {
        PAPER
    } else {
        pixel
    }
}
