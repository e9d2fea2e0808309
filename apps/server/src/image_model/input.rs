//! AI requests as the routes receive them, before validation.

use std::str::FromStr;

use serde::Deserialize;
use utoipa::ToSchema;

use crate::imaging::TempFile;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum EditMode {
    Fix,
    Add,
    Replace,
}

impl FromStr for EditMode {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        serde_json::from_value(text.into()).map_err(|_| "expected fix, add or replace")
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum Style {
    Simple,
    Pencil,
    Watercolor,
    Crayon,
    Manga,
}

impl FromStr for Style {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        serde_json::from_value(text.into()).map_err(|_| "expected simple, pencil, watercolor, crayon or manga")
    }
}

/// A named thing and where to draw it.
#[derive(Clone, Debug, Deserialize, ToSchema)]
pub struct Region {
    #[schema(min_length = 1, max_length = 40)]
    pub name: String,
    #[serde(rename = "box")]
    pub bounds: RegionBox,
}

/// A rectangle in page pixels, measured from the top left corner.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, ToSchema)]
pub struct RegionBox {
    pub x: f64,
    pub y: f64,
    pub w: f64,
    pub h: f64,
}

pub struct EditInput {
    pub mode: EditMode,
    pub prompt: Option<String>,
    pub style: Option<Style>,
    /// Width of the lines near the mask, in pixels of `image`.
    pub line_width: Option<f32>,
    /// Main colors near the mask, as comma-separated `#rrggbb` values.
    pub palette: Option<String>,
    pub image: TempFile,
    pub mask: TempFile,
}

pub struct DescribeInput {
    pub prompt: String,
    pub style: Style,
    pub width: Option<u32>,
    pub height: Option<u32>,
}

pub struct LayoutInput {
    pub regions: Vec<Region>,
    pub prompt: Option<String>,
    pub style: Option<Style>,
    pub width: Option<u32>,
    pub height: Option<u32>,
}
