//! Estimates how far the model moved the picture, by matching edges outside the mask.
//!
//! An edge is the luma difference between two nearby pixels, which a tint does not change.

use std::cmp::Reverse;

use image::{RgbImage, RgbaImage};

use super::codec::get_row;
use super::geometry::Rect;
use super::mask::Mask;

const MAX_SHIFT: u32 = 12;
const SEARCH_WIDTH: usize = 2 * MAX_SHIFT as usize + 1;
/// Distance between the two pixels of an edge.
const EDGE_SPAN: u32 = 2;
/// Each grid cell contributes the strongest edge of its first row and of its first column.
const CELL_SIZE: u32 = 13;
const MIN_CONTRAST: u32 = 4;
/// Edges with at least this contrast are equally reliable, so the ones nearest the mask are preferred.
const RELIABLE_CONTRAST: u32 = 48;
const MIN_EDGE_COUNT: usize = 4;
const MAX_EDGE_COUNT: usize = 512;
/// Above this share of unmatched contrast, the model redrew the surroundings and no shift explains them.
const MAX_MISMATCH: f32 = 0.75;
/// Mismatch added per pixel of shift, so that the smallest one wins along a straight line or a repeating pattern.
const SHIFT_PENALTY: f32 = 0.001;

/// The pixel at `(x, y)` in the original is at `(x + self.x, y + self.y)` in the result.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct Shift {
    pub x: i32,
    pub y: i32,
}

impl Shift {
    /// Returns the result row that belongs at `y`. The border repeats where the shift leaves a gap.
    #[inline]
    pub fn get_aligned_row(self, result: &RgbImage, y: u32) -> AlignedRow<'_> {
        let (pixels, _) = get_row(result, y.saturating_add_signed(self.y).min(result.height() - 1)).as_chunks();
        AlignedRow {
            pixels,
            shift_x: self.x as isize,
        }
    }

    /// Returns the result pixels that belong in `window`.
    pub fn crop_aligned(self, result: &RgbImage, window: Rect) -> RgbImage {
        let mut cropped = RgbImage::new(window.width(), window.height());
        for (row, y) in cropped.rows_mut().zip(window.top..) {
            let aligned_row = self.get_aligned_row(result, y);
            for (pixel, x) in row.zip(window.left..) {
                pixel.0 = *aligned_row.get_pixel(x);
            }
        }
        cropped
    }
}

/// A row of the result, indexed by the original's `x`.
pub struct AlignedRow<'a> {
    pixels: &'a [[u8; 3]],
    shift_x: isize,
}

impl<'a> AlignedRow<'a> {
    #[inline]
    pub fn get_pixel(&self, x: u32) -> &'a [u8; 3] {
        &self.pixels[(x as usize)
            .saturating_add_signed(self.shift_x)
            .min(self.pixels.len() - 1)]
    }
}

#[derive(Clone, Debug)]
pub struct Edge {
    start: (u32, u32),
    end: (u32, u32),
    luma_difference: i32,
}

impl Edge {
    fn contrast(&self) -> u32 {
        self.luma_difference.unsigned_abs()
    }

    /// Two pixel pairs span a sharp edge equally well. Alternating between them locates it to one pixel.
    fn rank(&self) -> (u32, u32) {
        (self.contrast(), (self.start.0 + self.start.1) % 2)
    }
}

/// Returns no shift when the area outside the mask has no edges or the result does not reproduce them.
pub fn estimate_shift(edges: &[Edge], result: &RgbImage) -> Shift {
    if edges.len() < MIN_EDGE_COUNT {
        return Shift::default();
    }
    let total_contrast: u32 = edges.iter().map(Edge::contrast).sum();
    let costs = compute_shift_costs(edges, result);
    let candidates = costs.as_flattened().iter().enumerate().map(|(index, &cost)| {
        let x = (index % SEARCH_WIDTH) as i32 - MAX_SHIFT as i32;
        let y = (index / SEARCH_WIDTH) as i32 - MAX_SHIFT as i32;
        let mismatch = cost as f32 / total_contrast as f32 + SHIFT_PENALTY * (x.abs() + y.abs()) as f32;
        (Shift { x, y }, mismatch)
    });
    candidates
        .filter(|&(_, mismatch)| mismatch <= MAX_MISMATCH)
        .min_by(|(_, first), (_, second)| first.total_cmp(second))
        .map_or(Shift::default(), |(shift, _)| shift)
}

/// Edges keep a margin from the border, so that every candidate shift stays inside the image.
pub fn select_edges(original: &RgbaImage, mask: &Mask) -> Vec<Edge> {
    let right = original.width().saturating_sub(MAX_SHIFT + EDGE_SPAN);
    let bottom = original.height().saturating_sub(MAX_SHIFT + EDGE_SPAN);
    let mut edges = Vec::new();
    for top in (MAX_SHIFT..bottom).step_by(CELL_SIZE as usize) {
        for left in (MAX_SHIFT..right).step_by(CELL_SIZE as usize) {
            let row = (left..right.min(left + CELL_SIZE)).map(|x| [(x, top), (x + EDGE_SPAN, top)]);
            edges.extend(find_strongest_edge(original, mask, row));
            let column = (top..bottom.min(top + CELL_SIZE)).map(|y| [(left, y), (left, y + EDGE_SPAN)]);
            edges.extend(find_strongest_edge(original, mask, column));
        }
    }
    if edges.len() > MAX_EDGE_COUNT {
        edges.select_nth_unstable_by_key(MAX_EDGE_COUNT, |edge| {
            let (x, y) = edge.start;
            (
                Reverse(edge.contrast().min(RELIABLE_CONTRAST)),
                mask.bounds.distance_to(x, y),
            )
        });
        edges.truncate(MAX_EDGE_COUNT);
        edges.shrink_to_fit();
    }
    edges
}

fn find_strongest_edge(
    original: &RgbaImage,
    mask: &Mask,
    point_pairs: impl Iterator<Item = [(u32, u32); 2]>,
) -> Option<Edge> {
    let (pixels, _) = original.as_chunks::<4>();
    let get_luma = |(x, y): (u32, u32)| compute_luma(&pixels[(y * original.width() + x) as usize]);
    point_pairs
        .map(|[start, end]| Edge {
            start,
            end,
            luma_difference: get_luma(start) - get_luma(end),
        })
        .filter(|edge| edge.contrast() >= MIN_CONTRAST)
        .filter(|edge| [edge.start, edge.end].iter().all(|&(x, y)| !mask.contains(x, y)))
        .max_by_key(Edge::rank)
}

/// Sums, for each candidate shift, the contrast that the result fails to reproduce.
fn compute_shift_costs(edges: &[Edge], result: &RgbImage) -> [[u32; SEARCH_WIDTH]; SEARCH_WIDTH] {
    let (pixels, _) = result.as_chunks::<3>();
    let get_search_row = |(x, y): (u32, u32), row_index: usize| {
        let start = ((y - MAX_SHIFT) as usize + row_index) * result.width() as usize + (x - MAX_SHIFT) as usize;
        &pixels[start..start + SEARCH_WIDTH]
    };
    let mut costs = [[0; SEARCH_WIDTH]; SEARCH_WIDTH];
    for edge in edges {
        for (row_index, row_costs) in costs.iter_mut().enumerate() {
            let pixel_pairs = get_search_row(edge.start, row_index)
                .iter()
                .zip(get_search_row(edge.end, row_index));
            for (cost, (start, end)) in row_costs.iter_mut().zip(pixel_pairs) {
                let luma_difference = compute_luma(start) - compute_luma(end);
                // The cap keeps edges that the model redrew from outweighing the rest.
                *cost += luma_difference.abs_diff(edge.luma_difference).min(edge.contrast());
            }
        }
    }
    costs
}

/// `levels` is an RGB or RGBA pixel.
#[inline]
fn compute_luma(levels: &[u8]) -> i32 {
    (i32::from(levels[0]) + 2 * i32::from(levels[1]) + i32::from(levels[2])) / 4
}
