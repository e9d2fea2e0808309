use std::{env, fs};

use image::imageops::{FilterType, blur};
use image::{Pixel, RgbImage};

use super::alignment::{align_picture, measure_shift};
use super::pictures::{add_noise, add_red_square, distort_picture, draw_mask};
use crate::imaging::MAX_IMAGE_EDGE;
use crate::imaging::codec::flatten_image;
use crate::imaging::mask::Mask;
use crate::imaging::validation::compute_color_distance;

const DISTORTIONS: [((i32, i32), [i8; 3]); 4] = [
    ((8, -8), [10; 3]),
    ((-8, 3), [-10; 3]),
    ((1, 0), [7, -3, -10]),
    ((-5, 8), [-4, 10, 2]),
];

/// Returns the largest remaining shift in pixels, and the 99th percentile of the remaining error in levels.
fn measure_residuals(original: &RgbImage) -> (u32, u8) {
    let mask = Mask::from_levels(&draw_mask(original.width(), original.height())).unwrap();
    let edited = add_red_square(original);
    let mut degraded = blur(&edited, 0.8);
    add_noise(&mut degraded, 3);

    let (mut max_shift_error, mut max_level_error) = (0, 0);
    for ((x, y), tint) in DISTORTIONS {
        let shift = measure_shift(original, &distort_picture(&degraded, (x, y), tint), &mask);
        max_shift_error = max_shift_error.max(shift.x.abs_diff(x)).max(shift.y.abs_diff(y));

        let aligned = align_picture(original, &distort_picture(&edited, (x, y), tint), &mask).unwrap();
        let mut errors: Vec<u8> = mask
            .bounds
            .points()
            .map(|point| compute_color_distance(aligned[point].to_rgb(), edited[point]))
            .collect();
        errors.sort_unstable();
        max_level_error = max_level_error.max(errors[errors.len() * 99 / 100]);
    }
    (max_shift_error, max_level_error)
}

#[test]
#[ignore = "reads the pictures in PICTURE_DIRECTORY"]
fn aligns_pictures_in_directory() {
    let directory = env::var("PICTURE_DIRECTORY").expect("PICTURE_DIRECTORY must be set");
    let mut failure_count = 0;
    for entry in fs::read_dir(directory).unwrap().map(Result::unwrap) {
        let mut picture = image::open(entry.path()).unwrap();
        if picture.width().max(picture.height()) > MAX_IMAGE_EDGE {
            picture = picture.resize(MAX_IMAGE_EDGE, MAX_IMAGE_EDGE, FilterType::Triangle);
        }
        let (shift_error, level_error) = measure_residuals(&flatten_image(picture));
        println!(
            "{}: {shift_error} px, {level_error} levels",
            entry.file_name().display()
        );
        failure_count += usize::from(shift_error > 1 || level_error > 2);
    }
    assert_eq!(failure_count, 0);
}
