//! Recognizes results that the user must not pay for.

use image::{Rgb, RgbImage};

use super::geometry::Rect;

/// Smaller differences are noise.
const VISIBLE_DIFFERENCE: u8 = 16;
/// Fewer pixels are specks.
const VISIBLE_PIXEL_COUNT: usize = 8;

/// The largest difference in any channel.
pub fn compute_color_distance(first: Rgb<u8>, second: Rgb<u8>) -> u8 {
    let [red, green, blue] = [0, 1, 2].map(|channel| first[channel].abs_diff(second[channel]));
    red.max(green).max(blue)
}

pub fn is_flat(image: &RgbImage) -> bool {
    let center_color = image[(image.width() / 2, image.height() / 2)];
    let distinct_pixels = image
        .pixels()
        .filter(|&&pixel| compute_color_distance(pixel, center_color) > VISIBLE_DIFFERENCE);
    !is_visible_area(distinct_pixels)
}

/// Compares an aligned result with the original at `points`. Edges that were only resampled do not count as a change.
pub fn has_visible_change(
    original: &RgbImage,
    get_result_pixel: impl Fn(u32, u32) -> Rgb<u8>,
    points: impl Iterator<Item = (u32, u32)>,
) -> bool {
    let changed_points = points.filter(|&(x, y)| {
        let (original_pixel, result_pixel) = (original[(x, y)], get_result_pixel(x, y));
        if compute_color_distance(original_pixel, result_pixel) <= VISIBLE_DIFFERENCE {
            return false;
        }
        let neighborhood = Rect::around_pixel(x, y, original.dimensions().into());
        is_outside_color_range(result_pixel, neighborhood.points().map(|point| original[point]))
            || is_outside_color_range(
                original_pixel,
                neighborhood.points().map(|(x, y)| get_result_pixel(x, y)),
            )
    });
    is_visible_area(changed_points)
}

fn is_visible_area(pixels: impl Iterator) -> bool {
    pixels.take(VISIBLE_PIXEL_COUNT).count() == VISIBLE_PIXEL_COUNT
}

fn is_outside_color_range(pixel: Rgb<u8>, colors: impl Iterator<Item = Rgb<u8>>) -> bool {
    let (mut minimum, mut maximum) = ([u8::MAX; 3], [0; 3]);
    for color in colors {
        minimum = [0, 1, 2].map(|channel| minimum[channel].min(color[channel]));
        maximum = [0, 1, 2].map(|channel| maximum[channel].max(color[channel]));
    }
    let nearest_in_range = Rgb([0, 1, 2].map(|channel| pixel[channel].clamp(minimum[channel], maximum[channel])));
    compute_color_distance(pixel, nearest_in_range) > VISIBLE_DIFFERENCE
}
