//! Estimates the model's color cast from the pixels outside the mask.
//!
//! Each channel gets a bounded offset for each band of levels, so a result that is washed out regains both its dark
//! lines and its light paper. Chroma is never scaled: a color that is new to the drawing stays as the model drew it.

use std::array;
use std::ops::RangeInclusive;

use image::{Rgb, RgbImage};

use super::mask::Mask;
use super::shift::Shift;

/// Levels 0 and 255 may be clipped, which hides the offset, so they belong to no band.
const LEVEL_BANDS: [RangeInclusive<usize>; 4] = [1..=79, 80..=159, 160..=231, 232..=254];
/// A larger difference is new content, not a tint.
const MAX_OFFSET: i32 = 32;
/// Differences beyond `MAX_OFFSET` share the first and the last bin.
const BIN_COUNT: usize = 2 * MAX_OFFSET as usize + 3;
/// Differences whose interquartile range exceeds this have no common offset.
const MAX_SPREAD: i32 = 16;
const MIN_SAMPLE_COUNT: u32 = 8;
const SAMPLE_STEP: u32 = 11;

/// Counts of `original - result` differences.
type Histogram = [u32; BIN_COUNT];

/// For each channel, a table from the result's level to the corrected level.
pub struct TintCorrection([[u8; 256]; 3]);

impl TintCorrection {
    pub fn estimate(original: &RgbImage, result: &RgbImage, mask: &Mask, shift: Shift) -> Self {
        let mut histograms: [Vec<Histogram>; 3] = array::from_fn(|_| vec![[0; BIN_COUNT]; 256]);
        for y in 0..original.height() {
            // Staggered rows sample every thin horizontal, vertical or diagonal line.
            let columns = (3 * y % SAMPLE_STEP..original.width()).step_by(SAMPLE_STEP as usize);
            for x in columns.filter(|&x| !mask.contains(x, y)) {
                let levels = original[(x, y)]
                    .0
                    .into_iter()
                    .zip(shift.get_aligned_pixel(result, x, y).0);
                for (histograms_by_level, (original_level, result_level)) in histograms.iter_mut().zip(levels) {
                    let difference = i32::from(original_level) - i32::from(result_level);
                    let bin_index = (difference + MAX_OFFSET + 1).clamp(0, BIN_COUNT as i32 - 1);
                    histograms_by_level[usize::from(result_level)][bin_index as usize] += 1;
                }
            }
        }
        Self(histograms.map(|histograms_by_level| build_level_table(&histograms_by_level)))
    }

    pub fn correct_pixel(&self, pixel: Rgb<u8>) -> Rgb<u8> {
        Rgb(array::from_fn(|channel| self.0[channel][usize::from(pixel[channel])]))
    }

    /// A clipped level could have come from a range of levels. This picks the one nearest to `target`.
    pub fn correct_pixel_toward(&self, pixel: Rgb<u8>, target: Rgb<u8>) -> Rgb<u8> {
        Rgb(array::from_fn(|channel| match pixel[channel] {
            0 => target[channel].min(self.0[channel][1]),
            255 => target[channel].max(self.0[channel][254]),
            level => self.0[channel][usize::from(level)],
        }))
    }
}

/// The offset measured in one band, located at the band's most frequent level.
#[derive(Clone, Copy)]
struct BandOffset {
    level: i32,
    offset: i32,
}

fn build_level_table(histograms_by_level: &[Histogram]) -> [u8; 256] {
    let band_offsets: Vec<BandOffset> = LEVEL_BANDS
        .into_iter()
        .filter_map(|band| measure_band_offset(histograms_by_level, band))
        .collect();
    let mut table: [i32; 256] =
        array::from_fn(|level| (level as i32 + interpolate_offset(&band_offsets, level as i32)).clamp(0, 255));
    // A clipped level maps to what the original has at the same pixels, so white paper stays white under a light tint.
    let measure_clipped_offset = |level: usize| find_common_offset(&histograms_by_level[level]).unwrap_or(0);
    table[0] = measure_clipped_offset(0).min(table[1]);
    table[255] = (255 + measure_clipped_offset(255)).max(table[254]);
    table.map(|level| level as u8)
}

fn measure_band_offset(histograms_by_level: &[Histogram], band: RangeInclusive<usize>) -> Option<BandOffset> {
    let histograms = &histograms_by_level[band.clone()];
    let band_histogram = array::from_fn(|bin_index| histograms.iter().map(|histogram| histogram[bin_index]).sum());
    let level = band.max_by_key(|&level| histograms_by_level[level].iter().sum::<u32>())?;
    Some(BandOffset {
        level: level as i32,
        offset: find_common_offset(&band_histogram)?,
    })
}

/// Returns the median difference, if enough samples agree on one within `MAX_OFFSET`.
fn find_common_offset(histogram: &Histogram) -> Option<i32> {
    let sample_count: u32 = histogram.iter().sum();
    let find_quartile = |quartile: u32| {
        let mut cumulative_count = 0;
        let bin_index = histogram.iter().position(|count| {
            cumulative_count += count;
            4 * cumulative_count > quartile * sample_count
        })?;
        Some(bin_index as i32 - MAX_OFFSET - 1)
    };
    let median = find_quartile(2)?;
    let spread = find_quartile(3)? - find_quartile(1)?;
    (sample_count >= MIN_SAMPLE_COUNT && spread <= MAX_SPREAD && median.abs() <= MAX_OFFSET).then_some(median)
}

fn interpolate_offset(band_offsets: &[BandOffset], level: i32) -> i32 {
    let lower = band_offsets.iter().rfind(|band| band.level <= level);
    let upper = band_offsets.iter().find(|band| band.level > level);
    match (lower, upper) {
        (Some(lower), Some(upper)) => {
            lower.offset + (upper.offset - lower.offset) * (level - lower.level) / (upper.level - lower.level)
        }
        (Some(nearest), None) | (None, Some(nearest)) => nearest.offset,
        (None, None) => 0,
    }
}
