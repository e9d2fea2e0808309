//! The parts of an upload that its results are compared with. Extracting them once saves a decode per version.

use std::io;

use image::{Rgb, RgbImage, RgbaImage};

use super::codec::get_row;
use super::geometry::Rect;
use super::mask::{Mask, StoredMask};
use super::shift::{Edge, select_edges};
use super::temp_file::TempFile;
use super::tint::{TintSample, collect_tint_samples};

/// The app discards pixels outside the mask, so those beyond this margin are cleared to shrink the download.
const MASK_MARGIN: u32 = 32;

pub struct Reference {
    pub mask: Mask,
    pub edges: Vec<Edge>,
    pub tint_samples: Vec<TintSample>,
    /// The part of the picture that the client receives.
    pub window: Rect,
    /// The original's pixels inside `window`.
    pub window_pixels: RgbImage,
}

impl Reference {
    /// `original` must be opaque.
    pub fn extract(original: &RgbaImage, mask: Mask) -> Self {
        let window = mask.bounds.expand(MASK_MARGIN, original.dimensions().into());
        let ((tint_samples, window_pixels), edges) = rayon::join(
            || (collect_tint_samples(original), crop_original(original, window)),
            || select_edges(original, &mask),
        );
        Self {
            mask,
            edges,
            tint_samples,
            window,
            window_pixels,
        }
    }

    pub fn store(self) -> io::Result<StoredReference> {
        Ok(StoredReference {
            mask: self.mask.store()?,
            edges: self.edges,
            tint_samples: TempFile::from_bytes(self.tint_samples.as_flattened())?,
            window: self.window,
            window_pixels: TempFile::from_bytes(&self.window_pixels)?,
        })
    }
}

/// A [`Reference`] whose pixels are on disk.
#[derive(Clone, Debug)]
pub struct StoredReference {
    pub mask: StoredMask,
    edges: Vec<Edge>,
    tint_samples: TempFile,
    window: Rect,
    window_pixels: TempFile,
}

impl StoredReference {
    pub(super) fn load(&self) -> io::Result<Reference> {
        let window = self.window;
        Ok(Reference {
            mask: self.mask.load()?,
            edges: self.edges.clone(),
            tint_samples: self.tint_samples.read_all()?.as_chunks().0.to_vec(),
            window,
            window_pixels: RgbImage::from_raw(window.width(), window.height(), self.window_pixels.read_all()?)
                .expect("window_pixels has the size of window"),
        })
    }
}

fn crop_original(original: &RgbaImage, window: Rect) -> RgbImage {
    let mut cropped = RgbImage::new(window.width(), window.height());
    for (row, y) in cropped.rows_mut().zip(window.top..) {
        let (original_row, _) = get_row(original, y).as_chunks();
        for (pixel, &[red, green, blue, _]) in row.zip(&original_row[window.left as usize..]) {
            *pixel = Rgb([red, green, blue]);
        }
    }
    cropped
}
