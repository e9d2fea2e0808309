use std::io::Cursor;

use image::{DynamicImage, GrayImage, ImageFormat, Rgba, RgbaImage};

use super::pictures::{INK, PAPER, draw_mask, draw_sketch, store_png};
use crate::imaging::{InputError, MAX_IMAGE_EDGE, MaskFormat, Rect, TempFile, prepare_upload};

fn store_sketch() -> TempFile {
    store_png(&draw_sketch(64, 64, INK, PAPER))
}

fn load_png(png: &TempFile) -> DynamicImage {
    image::load_from_memory(&png.read_all().unwrap()).unwrap()
}

/// Returns the pixels at the center and at a corner of the mask that the model receives.
fn sample_model_mask(mask_format: MaskFormat) -> [[u8; 4]; 2] {
    let source = prepare_upload(store_sketch(), &store_png(&draw_mask(64, 64)), mask_format).unwrap();
    let mask = load_png(&source.model_mask_png).into_rgba8();
    [mask[(mask.width() / 2, mask.height() / 2)].0, mask[(0, 0)].0]
}

#[test]
fn makes_editable_pixels_transparent_in_alpha_format() {
    assert_eq!(sample_model_mask(MaskFormat::Alpha), [[0, 0, 0, 0], [0, 0, 0, 255]]);
}

#[test]
fn makes_editable_pixels_white_in_white_format() {
    assert_eq!(
        sample_model_mask(MaskFormat::White),
        [[255, 255, 255, 255], [0, 0, 0, 255]]
    );
}

#[test]
fn finds_bounds_of_opaque_white_pixels() {
    let expected_bounds = Rect {
        left: 10,
        top: 20,
        right: 30,
        bottom: 64,
    };
    let mask = RgbaImage::from_fn(64, 64, |x, y| {
        Rgba([255, 255, 255, 255 * u8::from(expected_bounds.contains(x, y))])
    });

    let source = prepare_upload(store_sketch(), &store_png(&mask), MaskFormat::Alpha).unwrap();

    assert_eq!(source.reference.mask.bounds, expected_bounds);
}

#[test]
fn sends_transparency_as_paper() {
    let image = store_png(&RgbaImage::new(816, 816));

    let source = prepare_upload(image, &store_png(&draw_mask(816, 816)), MaskFormat::Alpha).unwrap();

    assert_eq!(load_png(&source.model_image_png).into_rgba8()[(0, 0)], Rgba([255; 4]));
}

#[test]
fn names_the_invalid_field() {
    let mask = store_png(&draw_mask(64, 64));
    let sketch_bytes = store_sketch().read_all().unwrap();
    let truncated_png = TempFile::from_bytes(&sketch_bytes[..sketch_bytes.len() / 2]).unwrap();
    let cases = [
        (truncated_png, mask, "image must be a complete PNG file"),
        (
            store_sketch(),
            TempFile::from_bytes(b"text").unwrap(),
            "mask must be a complete PNG file",
        ),
        (
            store_sketch(),
            store_png(&draw_mask(32, 64)),
            "mask must have the size of image, 64x64, got 32x64",
        ),
        (
            store_sketch(),
            store_png(&GrayImage::new(64, 64)),
            "mask must have at least one white pixel",
        ),
    ];
    for (image, mask, expected_message) in cases {
        let error = prepare_upload(image, &mask, MaskFormat::Alpha).unwrap_err();

        assert!(
            matches!(&error, InputError::Invalid(message) if message == expected_message),
            "{error}"
        );
    }
}

#[test]
fn rejects_image_above_edge_limit() {
    let png = store_png(&draw_mask(1537, 16));

    assert!(matches!(
        prepare_upload(png.clone(), &png, MaskFormat::Alpha),
        Err(InputError::TooLarge(_))
    ));
}

#[test]
fn accepts_16_bit_image_at_edge_limit() {
    let mut png = Cursor::new(Vec::new());
    let image = DynamicImage::new_rgba16(MAX_IMAGE_EDGE, MAX_IMAGE_EDGE);
    image.write_to(&mut png, ImageFormat::Png).unwrap();
    let mask = store_png(&draw_mask(MAX_IMAGE_EDGE, MAX_IMAGE_EDGE));

    let source = prepare_upload(TempFile::from_bytes(png.get_ref()).unwrap(), &mask, MaskFormat::Alpha);

    assert!(source.is_ok(), "{source:?}");
}
