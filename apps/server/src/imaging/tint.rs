//! Estimates the model's color cast from the pixels outside the mask.
//!
//! Each channel gets a bounded offset for each band of levels, so a result that is washed out regains both its dark
//! lines and its light paper. Chroma is never scaled: a color that is new to the drawing stays as the model drew it.

use std::array;
use std::ops::RangeInclusive;

use image::{Pixel, Rgb, RgbImage, RgbaImage};

use super::codec::{PAPER, get_row};
use super::mask::Mask;
use super::shift::Shift;
use super::validation::compute_color_distance;

/// Bands of the original's levels. Pure black and bare paper are separate, because a tint often clips them.
const LEVEL_BANDS: [RangeInclusive<usize>; 6] = [0..=0, 1..=79, 80..=159, 160..=231, 232..=254, 255..=255];
/// A larger difference is new content, not a tint.
const MAX_OFFSET: i32 = 32;
/// Differences beyond `MAX_OFFSET` share the first and the last bin.
const BIN_COUNT: usize = 2 * MAX_OFFSET as usize + 3;
/// Differences whose interquartile range exceeds this have no common offset.
const MAX_SPREAD: i32 = 16;
/// Blur and resampling also move the levels at an edge, so samples there must agree closely.
const MAX_EDGE_SPREAD: i32 = 4;
/// A pixel is at an edge when an adjacent pixel's color is further away than this.
const EDGE_DISTANCE: u8 = 8;
const MIN_SAMPLE_COUNT: u32 = 8;
const SAMPLE_STEP: u32 = 11;

/// Counts of `original - result` differences.
type Histogram = [u32; BIN_COUNT];

/// One channel's differences. `smooth` and `edge` are indexed by the original's level.
struct ChannelSamples {
    smooth: Vec<Histogram>,
    edge: Vec<Histogram>,
    /// Where the result's level is 0.
    clipped_low: Histogram,
    /// Where the result's level is 255.
    clipped_high: Histogram,
}

impl ChannelSamples {
    fn new() -> Self {
        Self {
            smooth: vec![[0; BIN_COUNT]; 256],
            edge: vec![[0; BIN_COUNT]; 256],
            clipped_low: [0; BIN_COUNT],
            clipped_high: [0; BIN_COUNT],
        }
    }

    fn add_sample(&mut self, original_level: u8, result_level: u8, is_edge: bool) {
        let difference = i32::from(original_level) - i32::from(result_level);
        let bin_index = (difference + MAX_OFFSET + 1).clamp(0, BIN_COUNT as i32 - 1) as usize;
        let histograms_by_level = if is_edge { &mut self.edge } else { &mut self.smooth };
        histograms_by_level[usize::from(original_level)][bin_index] += 1;
        match result_level {
            0 => self.clipped_low[bin_index] += 1,
            255 => self.clipped_high[bin_index] += 1,
            _ => {}
        }
    }
}

/// The original's red, green and blue at a sample point, then 1 if the point is at an edge and otherwise 0.
pub type TintSample = [u8; 4];

/// Returns the samples of each inner row's [`list_sample_columns`], in row order.
pub fn collect_tint_samples(original: &RgbaImage) -> Vec<TintSample> {
    let get_pixel = |x, y| original[(x, y)].to_rgb();
    let mut tint_samples = Vec::with_capacity(original.pixels().len() / SAMPLE_STEP as usize);
    for y in 1..original.height() - 1 {
        let (row, _) = get_row(original, y).as_chunks();
        tint_samples.extend(list_sample_columns(y, original.width()).map(|x| {
            let [red, green, blue, _] = row[x as usize];
            let is_edge = needs_edge_test(Rgb([red, green, blue])) && is_at_edge(get_pixel, x, y);
            [red, green, blue, is_edge.into()]
        }));
    }
    tint_samples
}

/// Staggered rows sample every thin horizontal, vertical or diagonal line.
fn list_sample_columns(y: u32, width: u32) -> impl Iterator<Item = u32> {
    (1 + 3 * y % SAMPLE_STEP..width - 1).step_by(SAMPLE_STEP as usize)
}

/// For each channel, a table from the result's level to the corrected level.
pub struct TintCorrection([[u8; 256]; 3]);

impl TintCorrection {
    pub fn estimate(tint_samples: &[TintSample], result: &RgbImage, mask: &Mask, shift: Shift) -> Self {
        let get_result_pixel = |x, y| Rgb(*shift.get_aligned_row(result, y).get_pixel(x));
        let mut channels: [ChannelSamples; 3] = array::from_fn(|_| ChannelSamples::new());
        let mut tint_samples = tint_samples.iter();
        for y in 1..result.height() - 1 {
            let result_row = shift.get_aligned_row(result, y);
            let row_samples = list_sample_columns(y, result.width()).zip(&mut tint_samples);
            for (x, &[red, green, blue, edge_flag]) in row_samples {
                if mask.contains(x, y) {
                    continue;
                }
                let (original_pixel, result_pixel) = (Rgb([red, green, blue]), result_row.get_pixel(x));
                let is_edge = edge_flag == 1 || (needs_edge_test(original_pixel) && is_at_edge(get_result_pixel, x, y));
                for (channel, samples) in channels.iter_mut().enumerate() {
                    samples.add_sample(original_pixel[channel], result_pixel[channel], is_edge);
                }
            }
        }
        Self(channels.each_ref().map(build_level_table))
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

/// Most bare paper is far from any line, so its median needs no edge test.
fn needs_edge_test(original_pixel: Rgb<u8>) -> bool {
    original_pixel != PAPER
}

fn is_at_edge(get_pixel: impl Fn(u32, u32) -> Rgb<u8>, x: u32, y: u32) -> bool {
    let pixel = get_pixel(x, y);
    [(x - 1, y), (x + 1, y), (x, y - 1), (x, y + 1)]
        .into_iter()
        .any(|(x, y)| compute_color_distance(get_pixel(x, y), pixel) > EDGE_DISTANCE)
}

/// The offset measured in one band, located at what the band's median level became in the result.
#[derive(Clone, Copy)]
struct BandOffset {
    level: i32,
    offset: i32,
    sample_count: u32,
}

fn build_level_table(samples: &ChannelSamples) -> [u8; 256] {
    let band_offsets = measure_band_offsets(samples);
    let mut table: [i32; 256] =
        array::from_fn(|level| (level as i32 + interpolate_offset(&band_offsets, level as i32)).clamp(0, 255));
    // A clipped level maps to what the original has at the same pixels, so white paper stays white under a light tint.
    let measure_clipped_offset = |histogram: &Histogram| find_common_offset(histogram, MAX_SPREAD).unwrap_or(0);
    table[0] = measure_clipped_offset(&samples.clipped_low).min(table[1]);
    table[255] = (255 + measure_clipped_offset(&samples.clipped_high)).max(table[254]);
    table.map(|level| level as u8)
}

/// Returns the offsets in ascending order of level.
fn measure_band_offsets(samples: &ChannelSamples) -> Vec<BandOffset> {
    // Thin lines have only edge pixels. They count if the result reproduces most edges sharply.
    let edge_offsets = LEVEL_BANDS.map(|band| measure_band_offset(&samples.edge, &band, MAX_EDGE_SPREAD));
    let sharp_count: u32 = edge_offsets.iter().flatten().map(|band| band.sample_count).sum();
    let is_sharp = 2 * sharp_count > samples.edge.as_flattened().iter().sum();

    let mut band_offsets: Vec<BandOffset> = LEVEL_BANDS
        .iter()
        .zip(edge_offsets)
        .filter_map(|(band, edge_offset)| {
            measure_band_offset(&samples.smooth, band, MAX_SPREAD).or(edge_offset.filter(|_| is_sharp))
        })
        // A band that is clipped in the result hides its offset.
        .filter(|band| (1..255).contains(&band.level))
        .collect();
    band_offsets.sort_by_key(|band| band.level);
    band_offsets
}

fn measure_band_offset(
    histograms_by_level: &[Histogram],
    band: &RangeInclusive<usize>,
    max_spread: i32,
) -> Option<BandOffset> {
    let histograms = &histograms_by_level[band.clone()];
    let band_histogram = array::from_fn(|bin_index| histograms.iter().map(|histogram| histogram[bin_index]).sum());
    let offset = find_common_offset(&band_histogram, max_spread)?;
    let level_counts: Vec<u32> = histograms.iter().map(|histogram| histogram.iter().sum()).collect();
    let original_level = band.start() + find_quartile_index(&level_counts, 2)?;
    Some(BandOffset {
        level: original_level as i32 - offset,
        offset,
        sample_count: band_histogram.iter().sum(),
    })
}

/// Returns the median difference, if enough samples agree on one within `MAX_OFFSET`.
fn find_common_offset(histogram: &Histogram, max_spread: i32) -> Option<i32> {
    let sample_count: u32 = histogram.iter().sum();
    let median = find_quartile_index(histogram, 2)? as i32 - MAX_OFFSET - 1;
    let spread = (find_quartile_index(histogram, 3)? - find_quartile_index(histogram, 1)?) as i32;
    (sample_count >= MIN_SAMPLE_COUNT && spread <= max_spread && median.abs() <= MAX_OFFSET).then_some(median)
}

/// Returns the index of the bin that holds quartile 1, 2 or 3, or `None` if there are no samples.
fn find_quartile_index(counts: &[u32], quartile: u32) -> Option<usize> {
    let sample_count: u32 = counts.iter().sum();
    let mut cumulative_count = 0;
    counts.iter().position(|count| {
        cumulative_count += count;
        4 * cumulative_count > quartile * sample_count
    })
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
