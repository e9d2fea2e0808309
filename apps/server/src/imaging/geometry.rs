use std::fmt;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Size {
    pub width: u32,
    pub height: u32,
}

impl Size {
    pub fn scale(self, factor: f64) -> Self {
        let scale_edge = |edge: u32| ((f64::from(edge) * factor).round() as u32).max(1);
        Self::from((scale_edge(self.width), scale_edge(self.height)))
    }

    pub fn aspect_ratio(self) -> f64 {
        f64::from(self.width) / f64::from(self.height)
    }
}

impl From<(u32, u32)> for Size {
    fn from((width, height): (u32, u32)) -> Self {
        Self { width, height }
    }
}

impl fmt::Display for Size {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}x{}", self.width, self.height)
    }
}

/// A pixel rectangle. `right` and `bottom` are exclusive.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Rect {
    pub left: u32,
    pub top: u32,
    pub right: u32,
    pub bottom: u32,
}

impl Rect {
    /// The pixel and its adjacent pixels, within an image of `image_size`.
    pub fn around_pixel(x: u32, y: u32, image_size: Size) -> Self {
        Self {
            left: x,
            top: y,
            right: x + 1,
            bottom: y + 1,
        }
        .expand(1, image_size)
    }

    pub fn width(self) -> u32 {
        self.right - self.left
    }

    pub fn height(self) -> u32 {
        self.bottom - self.top
    }

    pub fn contains(self, x: u32, y: u32) -> bool {
        (self.left..self.right).contains(&x) && (self.top..self.bottom).contains(&y)
    }

    /// Grows the rectangle by `margin` on each side without leaving an image of `image_size`.
    pub fn expand(self, margin: u32, image_size: Size) -> Self {
        Self {
            left: self.left.saturating_sub(margin),
            top: self.top.saturating_sub(margin),
            right: (self.right + margin).min(image_size.width),
            bottom: (self.bottom + margin).min(image_size.height),
        }
    }

    /// Manhattan distance from the pixel to the rectangle; 0 inside it.
    pub fn distance_to(self, x: u32, y: u32) -> u32 {
        x.abs_diff(x.clamp(self.left, self.right - 1)) + y.abs_diff(y.clamp(self.top, self.bottom - 1))
    }

    /// The `(x, y)` of every pixel, in row order.
    pub fn points(self) -> impl Iterator<Item = (u32, u32)> {
        (self.top..self.bottom).flat_map(move |y| (self.left..self.right).map(move |x| (x, y)))
    }
}
