use std::io::{self, Cursor, Write};

use image::codecs::png::{CompressionType, FilterType, PngEncoder};
use image::{
    DynamicImage, ImageBuffer, ImageFormat, ImageReader, ImageResult, Limits, Pixel, PixelWithColorType, Rgb, RgbImage,
};

use super::geometry::Size;

pub const PAPER: Rgb<u8> = Rgb([255; 3]);
/// RGBA with 16 bits per channel.
const MAX_BYTES_PER_PIXEL: u64 = 8;
const PNG_CHUNK_BYTES: usize = 64 * 1024;

/// Fails with `ImageError::Limits`, before allocating pixels, when an edge exceeds `max_edge`.
pub fn decode_image(bytes: &[u8], format: ImageFormat, max_edge: u32) -> ImageResult<DynamicImage> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(max_edge);
    limits.max_image_height = Some(max_edge);
    // Also bounds compressed metadata, such as an ICC profile, which by default can expand to 512 MiB.
    limits.max_alloc = Some(u64::from(max_edge).pow(2) * MAX_BYTES_PER_PIXEL);
    let mut reader = ImageReader::with_format(Cursor::new(bytes), format);
    reader.limits(limits);
    reader.decode()
}

pub fn encode_png<P: PixelWithColorType<Subpixel = u8>>(image: &ImageBuffer<P, Vec<u8>>) -> io::Result<Vec<u8>> {
    let mut bytes = Vec::new();
    let encoder = PngEncoder::new_with_quality(&mut bytes, CompressionType::Fast, FilterType::Up);
    image.write_with_encoder(encoder).map_err(io::Error::other)?;
    Ok(bytes)
}

/// Encodes an RGBA image that is never in memory as a whole. `fill_row` receives `y` and a transparent row.
pub fn encode_rgba_rows(size: Size, mut fill_row: impl FnMut(u32, &mut [[u8; 4]])) -> io::Result<Vec<u8>> {
    let mut bytes = Vec::new();
    let mut encoder = png::Encoder::new(&mut bytes, size.width, size.height);
    encoder.set_color(png::ColorType::Rgba);
    encoder.set_compression(png::Compression::Fast);
    encoder.set_filter(png::Filter::Up);
    let mut writer = encoder.write_header()?;
    let mut row_writer = writer.stream_writer_with_size(PNG_CHUNK_BYTES)?;
    let mut row = vec![[0; 4]; size.width as usize];
    for y in 0..size.height {
        row.fill([0; 4]);
        fill_row(y, &mut row);
        row_writer.write_all(row.as_flattened())?;
    }
    row_writer.finish()?;
    writer.finish()?;
    Ok(bytes)
}

/// Returns the channel levels of row `y`.
pub fn get_row<P: Pixel<Subpixel = u8>>(image: &ImageBuffer<P, Vec<u8>>, y: u32) -> &[u8] {
    let row_length = image.width() as usize * usize::from(P::CHANNEL_COUNT);
    &image.as_raw()[y as usize * row_length..][..row_length]
}

/// Composites the image over white paper.
pub fn flatten_image(image: DynamicImage) -> RgbImage {
    if !image.has_alpha() {
        return image.into_rgb8();
    }
    let (width, height) = (image.width(), image.height());
    // Compacting in place avoids a second page-sized allocation.
    let mut levels = image.into_rgba8().into_raw();
    let pixel_count = levels.len() / 4;
    for index in 0..pixel_count {
        let [red, green, blue, alpha] = levels.as_chunks().0[index];
        levels.as_chunks_mut().0[index] = match alpha {
            u8::MAX => [red, green, blue],
            _ => [red, green, blue].map(|level| 255 - (u16::from(255 - level) * u16::from(alpha) / 255) as u8),
        };
    }
    levels.truncate(3 * pixel_count);
    RgbImage::from_raw(width, height, levels).expect("levels holds 3 bytes per pixel")
}
