use std::io;

use image::{DynamicImage, GrayImage};

use super::codec::{encode_png, encode_rgba_rows, get_row};
use super::geometry::Rect;
use super::temp_file::TempFile;

/// Levels from here up mean "edit".
const EDIT_THRESHOLD: u8 = 128;
const OPAQUE_BLACK: u32 = u32::from_ne_bytes([0, 0, 0, 255]);

/// How the model expects the editable area to be marked.
#[derive(Clone, Copy, Debug, PartialEq, Eq, clap::ValueEnum)]
pub enum MaskFormat {
    /// Transparent pixels are edited.
    Alpha,
    /// White pixels are edited.
    White,
}

impl MaskFormat {
    /// Encodes `levels`, in which white means "edit", as a PNG in this format.
    pub(super) fn encode_mask(self, levels: &GrayImage) -> io::Result<Vec<u8>> {
        match self {
            Self::White => encode_png(levels),
            Self::Alpha => encode_rgba_rows(levels.dimensions().into(), |y, row| {
                for (pixel, &level) in row.iter_mut().zip(get_row(levels, y)) {
                    *pixel = if level < EDIT_THRESHOLD { OPAQUE_BLACK } else { 0 }.to_ne_bytes();
                }
            }),
        }
    }
}

/// Reduces an uploaded mask to one channel. Transparent pixels count as black.
pub fn extract_mask_levels(mask: DynamicImage) -> GrayImage {
    if let DynamicImage::ImageLuma8(levels) = mask {
        return levels;
    }
    let mut levels = GrayImage::new(mask.width(), mask.height());
    for (level, &[_, green, _, alpha]) in levels.iter_mut().zip(mask.into_rgba8().as_chunks().0) {
        *level = green.min(alpha);
    }
    levels
}

/// The editable pixels of a picture.
#[derive(Clone)]
pub struct Mask {
    pub bounds: Rect,
    /// One level for each pixel of `bounds`, in row order.
    levels: Vec<u8>,
}

impl Mask {
    /// Returns `None` when no pixel is editable.
    pub fn from_levels(image: &GrayImage) -> Option<Self> {
        let rows: Vec<&[u8]> = image.chunks_exact(image.width() as usize).collect();
        let row_maxima: Vec<u8> = rows.iter().map(|row| row.iter().copied().fold(0, u8::max)).collect();
        let (top, bottom) = find_editable_range(&row_maxima)?;
        let mut column_maxima = vec![0; image.width() as usize];
        for row in &rows[top..bottom] {
            for (maximum, &level) in column_maxima.iter_mut().zip(*row) {
                *maximum = level.max(*maximum);
            }
        }
        let (left, right) = find_editable_range(&column_maxima)?;
        let cropped_rows: Vec<&[u8]> = rows[top..bottom].iter().map(|row| &row[left..right]).collect();
        Some(Self {
            bounds: Rect {
                left: left as u32,
                top: top as u32,
                right: right as u32,
                bottom: bottom as u32,
            },
            levels: cropped_rows.concat(),
        })
    }

    #[inline]
    pub fn contains(&self, x: u32, y: u32) -> bool {
        let bounds = self.bounds;
        bounds.contains(x, y)
            && self.levels[((y - bounds.top) * bounds.width() + x - bounds.left) as usize] >= EDIT_THRESHOLD
    }

    /// The `(x, y)` of every editable pixel, in row order.
    pub fn points(&self) -> impl Iterator<Item = (u32, u32)> {
        self.bounds.points().filter(|&(x, y)| self.contains(x, y))
    }

    pub fn store(&self) -> io::Result<StoredMask> {
        Ok(StoredMask {
            bounds: self.bounds,
            levels: TempFile::from_bytes(&self.levels)?,
        })
    }
}

/// A [`Mask`] whose pixels are on disk.
#[derive(Clone, Debug)]
pub struct StoredMask {
    pub bounds: Rect,
    levels: TempFile,
}

impl StoredMask {
    pub(super) fn load(&self) -> io::Result<Mask> {
        Ok(Mask {
            bounds: self.bounds,
            levels: self.levels.read_all()?,
        })
    }
}

fn find_editable_range(levels: &[u8]) -> Option<(usize, usize)> {
    let is_editable = |&level: &u8| level >= EDIT_THRESHOLD;
    Some((
        levels.iter().position(is_editable)?,
        levels.iter().rposition(is_editable)? + 1,
    ))
}
