use image::buffer::ConvertBuffer;
use image::imageops::{blur, invert};
use image::{GrayImage, Luma, Pixel, Rgb, RgbImage, RgbaImage};

use super::pictures::{INK, PAPER, RED, add_noise, add_red_square, distort_picture, draw_mask, draw_sketch};
use crate::imaging::alignment::align_result;
use crate::imaging::mask::Mask;
use crate::imaging::reference::Reference;
use crate::imaging::result::encode_window;
use crate::imaging::shift::{Shift, estimate_shift};
use crate::imaging::validation::compute_color_distance;

const EDGE: u32 = 200;
const CENTER: (u32, u32) = (EDGE / 2, EDGE / 2);

fn create_mask() -> Mask {
    Mask::from_levels(&draw_mask(EDGE, EDGE)).unwrap()
}

fn create_reference(original: &RgbImage, mask: &Mask) -> Reference {
    let reference = Reference::extract(&original.convert(), mask.clone());
    reference.store().unwrap().load().unwrap()
}

pub fn measure_shift(original: &RgbImage, result: &RgbImage, mask: &Mask) -> Shift {
    estimate_shift(&create_reference(original, mask).edges, result)
}

/// Returns the picture that the client receives.
pub fn align_picture(original: &RgbImage, result: &RgbImage, mask: &Mask) -> Option<RgbaImage> {
    let reference = create_reference(original, mask);
    let aligned = align_result(&reference, result)?;
    let png = encode_window(&aligned, reference.window, original.dimensions().into()).unwrap();
    Some(image::load_from_memory(&png).unwrap().into_rgba8())
}

/// Skips the pixels that touch the red square: beside a change, a clipped level cannot be recovered.
fn measure_max_error(aligned: &RgbaImage, expected: &RgbImage) -> u8 {
    let errors = create_mask()
        .bounds
        .points()
        .filter(|&(x, y)| x.abs_diff(CENTER.0).max(y.abs_diff(CENTER.1)) != EDGE / 10)
        .map(|point| compute_color_distance(aligned[point].to_rgb(), expected[point]));
    errors.max().unwrap()
}

#[test]
fn finds_every_shift_up_to_twelve_pixels() {
    let original = draw_sketch(EDGE, EDGE, INK, PAPER);
    for (x, y) in [(0, 0), (1, 0), (0, -1), (3, -5), (-8, 8), (12, -12)] {
        let mut result = distort_picture(&add_red_square(&original), (x, y), [-10, 4, 10]);
        add_noise(&mut result, 6);

        assert_eq!(measure_shift(&original, &result, &create_mask()), Shift { x, y });
    }
}

#[test]
fn assumes_no_shift_when_surroundings_are_blank() {
    let original = add_red_square(&RgbImage::from_pixel(EDGE, EDGE, PAPER));
    let result = distort_picture(&original, (5, 5), [0; 3]);

    assert_eq!(measure_shift(&original, &result, &create_mask()), Shift::default());
}

#[test]
fn assumes_no_shift_along_a_straight_line() {
    let original = RgbImage::from_fn(EDGE, EDGE, |_, y| if (30..34).contains(&y) { INK } else { PAPER });
    let result = distort_picture(&original, (6, 4), [0; 3]);

    assert_eq!(measure_shift(&original, &result, &create_mask()), Shift { x: 0, y: 4 });
}

#[test]
fn keeps_position_and_darkness_of_lines_that_cross_the_seam() {
    let colors = [
        (INK, PAPER),
        (Rgb([0; 3]), PAPER),
        (INK, Rgb([250, 243, 222])),
        (PAPER, Rgb([20, 40, 90])),
    ];
    for (ink, paper) in colors {
        let original = draw_sketch(EDGE, EDGE, ink, paper);
        let edited = add_red_square(&original);
        for tint in [[-10; 3], [10; 3], [7, -3, -10]] {
            let aligned = align_picture(&original, &distort_picture(&edited, (8, -6), tint), &create_mask()).unwrap();

            let max_error = measure_max_error(&aligned, &edited);
            assert!(
                max_error <= 2,
                "ink {ink:?}, paper {paper:?}, tint {tint:?}: max_error {max_error}"
            );
        }
    }
}

#[test]
fn restores_contrast_of_washed_out_result() {
    let original = draw_sketch(EDGE, EDGE, INK, PAPER);
    let edited = add_red_square(&original);
    let mut result = edited.clone();
    result
        .iter_mut()
        .for_each(|level| *level = (12.0 + 0.92 * f32::from(*level)).round() as u8);

    let aligned = align_picture(&original, &result, &create_mask()).unwrap();

    assert!(measure_max_error(&aligned, &edited) <= 2);
}

#[test]
fn leaves_no_outline_after_ten_tinted_rounds() {
    let first_page = draw_sketch(EDGE, EDGE, INK, Rgb([190, 230, 140]));
    let mask = create_mask();
    let mut page = first_page.clone();
    for round_index in 0..10 {
        // Alternate rounds add and remove the square, so that each one is a change.
        let edited = match round_index % 2 {
            0 => add_red_square(&page),
            _ => RgbImage::from_fn(EDGE, EDGE, |x, y| {
                if compute_color_distance(page[(x, y)], RED) < 16 {
                    first_page[(x, y)]
                } else {
                    page[(x, y)]
                }
            }),
        };
        let mut result = distort_picture(&edited, (2, 1), [8; 3]);
        add_noise(&mut result, 1);
        let aligned = align_picture(&page, &result, &mask).unwrap();
        mask.bounds
            .points()
            .for_each(|point| page[point] = aligned[point].to_rgb());
    }

    let seam_points = (mask.bounds.left..mask.bounds.right).map(|x| (x, mask.bounds.top + 10));
    assert!(seam_points.into_iter().all(|point| page[point] == first_page[point]));
}

#[test]
fn leaves_no_trace_of_erased_lines_when_tint_clips_at_paper() {
    let original = draw_sketch(EDGE, EDGE, INK, PAPER);
    let mask = create_mask();
    let mut erased = original.clone();
    mask.bounds
        .expand(2, original.dimensions().into())
        .points()
        .for_each(|point| erased[point] = PAPER);

    let aligned = align_picture(&original, &distort_picture(&erased, (0, 0), [10; 3]), &mask).unwrap();

    assert_eq!(measure_max_error(&aligned, &erased), 0);
}

#[test]
fn keeps_new_color_in_black_and_white_sketch() {
    let original = draw_sketch(EDGE, EDGE, Rgb([0; 3]), PAPER);
    let result = distort_picture(&add_red_square(&original), (0, 0), [-6; 3]);

    assert_eq!(
        align_picture(&original, &result, &create_mask()).unwrap()[CENTER],
        RED.to_rgba()
    );
}

#[test]
fn does_not_treat_blurred_lines_as_tinted() {
    let original = draw_sketch(EDGE, EDGE, INK, PAPER);
    let result = add_red_square(&blur(&original, 0.6));

    assert_eq!(
        align_picture(&original, &result, &create_mask()).unwrap()[CENTER],
        RED.to_rgba()
    );
}

#[test]
fn does_not_treat_inverted_result_as_tinted() {
    let original = RgbImage::from_pixel(EDGE, EDGE, Rgb([240; 3]));
    let mut result = add_red_square(&original);
    invert(&mut result);

    assert_eq!(
        align_picture(&original, &result, &create_mask()).unwrap()[CENTER],
        result[CENTER].to_rgba()
    );
}

#[test]
fn clears_pixels_beyond_the_mask_margin() {
    let original = draw_sketch(EDGE, EDGE, INK, PAPER);
    let mask = create_mask();

    let aligned = align_picture(&original, &add_red_square(&original), &mask).unwrap();

    let alphas = [32, 33].map(|distance| aligned[(mask.bounds.left - distance, CENTER.1)][3]);
    assert_eq!(alphas, [255, 0]);
}

#[test]
fn rejects_result_that_is_only_shifted_tinted_and_noisy() {
    let original = draw_sketch(EDGE, EDGE, INK, PAPER);
    let mut result = distort_picture(&original, (4, -7), [8, -8, 3]);
    add_noise(&mut result, 4);

    assert!(align_picture(&original, &result, &create_mask()).is_none());
}

#[test]
fn keeps_faint_differences_only_beside_a_change() {
    let (gray, faint_gray) = (Rgb([128; 3]), Rgb([130; 3]));
    let original = RgbImage::from_pixel(EDGE, EDGE, gray);
    let draw_square_with_border = |border_width: u32| {
        RgbImage::from_fn(EDGE, EDGE, |x, y| {
            match x.abs_diff(CENTER.0).max(y.abs_diff(CENTER.1)) {
                ..10 => RED,
                distance if distance < 10 + border_width => faint_gray,
                _ => gray,
            }
        })
    };

    let aligned = align_picture(&original, &draw_square_with_border(3), &create_mask()).unwrap();

    assert_eq!(measure_max_error(&aligned, &draw_square_with_border(1)), 0);
}

#[test]
fn aligns_fully_masked_picture_of_any_size() {
    for (width, height) in [(1, 9), (9, 1), (3, 3), (40, 30)] {
        let mask = Mask::from_levels(&GrayImage::from_pixel(width, height, Luma([255]))).unwrap();
        let [original, result] = [PAPER, RED].map(|color| RgbImage::from_pixel(width, height, color));

        let aligned = align_picture(&original, &result, &mask).unwrap();

        assert!(aligned == result.convert(), "{width}x{height}");
    }
}
