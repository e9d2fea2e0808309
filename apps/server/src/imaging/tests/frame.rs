use super::pictures::{INK, PAPER, draw_sketch};
use crate::imaging::{Frame, Size};

const EDGES: [u32; 12] = [1, 16, 100, 333, 480, 511, 809, 1023, 1152, 1535, 1536, 2048];

fn list_frames() -> impl Iterator<Item = Frame> {
    EDGES
        .into_iter()
        .flat_map(|width| EDGES.map(|height| Frame::new(Size { width, height })))
}

#[test]
fn gives_every_picture_a_size_that_the_protocol_accepts() {
    for frame in list_frames() {
        let Size { width, height } = frame.model_size;

        assert!(width % 16 == 0 && height % 16 == 0, "{frame:?}");
        assert!(width <= 3 * height && height <= 3 * width, "{frame:?}");
        assert!((655_360..=8_294_400).contains(&(width * height)), "{frame:?}");
    }
}

#[test]
fn fits_content_without_stretching_it() {
    for frame @ Frame {
        picture_size,
        content_size,
        model_size,
    } in list_frames()
    {
        let stretch = (content_size.width * picture_size.height).abs_diff(content_size.height * picture_size.width);

        assert!(
            content_size.width <= model_size.width && content_size.height <= model_size.height,
            "{frame:?}"
        );
        assert!(stretch <= picture_size.width.max(picture_size.height), "{frame:?}");
    }
}

#[test]
fn sends_default_page_unchanged() {
    assert!(
        Frame::new(Size {
            width: 1152,
            height: 1536
        })
        .is_identity()
    );
}

#[test]
fn restores_padded_panorama_exactly() {
    let picture = draw_sketch(1530, 301, INK, PAPER);
    let frame = Frame::new(picture.dimensions().into());

    let padded = frame.pad_image(picture.clone(), PAPER).unwrap();

    assert_eq!(padded.dimensions(), (1536, 512));
    assert!(frame.crop_result(padded).unwrap() == picture);
}
