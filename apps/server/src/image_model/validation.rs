//! Checks the text and numeric fields of a request. Prompts are built only from the types defined here.

use std::fmt;
use std::ops::RangeInclusive;

use super::input::{EditInput, EditMode, LayoutInput, Region, RegionBox, Style};
use crate::imaging::{InputError, MAX_IMAGE_EDGE, Size};

const MAX_EDIT_PROMPT_LENGTH: usize = 200;
const MAX_DESCRIPTION_LENGTH: usize = 300;
const MAX_REGION_NAME_LENGTH: usize = 40;
const MAX_REGION_COUNT: usize = 8;
const MAX_PALETTE_LENGTH: usize = 8;
const PAGE_EDGE_RANGE: RangeInclusive<u32> = 16..=4096;
const DEFAULT_PAGE_SIZE: Size = Size {
    width: 1152,
    height: 1536,
};

/// One line of user text that is safe to quote in a prompt.
///
/// Self-hosted servers read `<...>` blocks as settings and `|` as the start of a negative prompt, so those characters
/// are removed.
pub struct UserText(String);

impl UserText {
    fn parse_optional(field_name: &str, text: Option<&str>, max_length: usize) -> Result<Option<Self>, InputError> {
        let text = text.unwrap_or_default().trim();
        let length = text.chars().count();
        if length > max_length {
            return Err(InputError::Invalid(format!(
                "{field_name} must have at most {max_length} characters, got {length}"
            )));
        }
        let is_separator =
            |character: char| character.is_whitespace() || character.is_control() || "<>|".contains(character);
        let words: Vec<&str> = text.split(is_separator).filter(|word| !word.is_empty()).collect();
        Ok((!words.is_empty()).then(|| Self(words.join(" ").replace('"', "'"))))
    }

    fn parse_required(field_name: &str, text: Option<&str>, max_length: usize) -> Result<Self, InputError> {
        Self::parse_optional(field_name, text, max_length)?
            .ok_or_else(|| InputError::Invalid(format!("{field_name} must contain text")))
    }
}

impl fmt::Display for UserText {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}

pub enum EditAction {
    Fix { note: Option<UserText> },
    Add { subject: UserText },
    Replace { subject: UserText },
}

pub struct EditInstruction {
    pub action: EditAction,
    pub style: Option<Style>,
    pub line_width: Option<f32>,
    pub palette: Vec<String>,
}

pub struct Layout {
    pub page_size: Size,
    pub regions: Vec<(UserText, RegionBox)>,
    pub description: Option<UserText>,
    pub style: Style,
}

pub fn validate_edit(input: &EditInput) -> Result<EditInstruction, InputError> {
    let prompt = input.prompt.as_deref();
    let parse_subject = || UserText::parse_required("prompt", prompt, MAX_EDIT_PROMPT_LENGTH);
    let action = match input.mode {
        EditMode::Fix => EditAction::Fix {
            note: UserText::parse_optional("prompt", prompt, MAX_EDIT_PROMPT_LENGTH)?,
        },
        EditMode::Add => EditAction::Add {
            subject: parse_subject()?,
        },
        EditMode::Replace => EditAction::Replace {
            subject: parse_subject()?,
        },
    };
    Ok(EditInstruction {
        action,
        style: input.style,
        line_width: input.line_width.map(validate_line_width).transpose()?,
        palette: parse_palette(input.palette.as_deref().unwrap_or_default())?,
    })
}

pub fn validate_description(prompt: &str) -> Result<UserText, InputError> {
    UserText::parse_required("prompt", Some(prompt), MAX_DESCRIPTION_LENGTH)
}

pub fn validate_layout(input: &LayoutInput) -> Result<Layout, InputError> {
    let page_size = match (input.width, input.height) {
        (None, None) => fit_default_page(&input.regions),
        (width, height) => validate_page_size(width, height)?,
    };
    let region_count = input.regions.len();
    if !(1..=MAX_REGION_COUNT).contains(&region_count) {
        return Err(InputError::Invalid(format!(
            "regions must have 1 to {MAX_REGION_COUNT} items, got {region_count}"
        )));
    }
    let regions = input.regions.iter().enumerate();
    Ok(Layout {
        page_size,
        regions: regions
            .map(|(index, region)| validate_region(index, region, page_size))
            .collect::<Result<_, _>>()?,
        description: UserText::parse_optional("prompt", input.prompt.as_deref(), MAX_DESCRIPTION_LENGTH)?,
        style: input.style.unwrap_or(Style::Simple),
    })
}

pub fn validate_page_size(width: Option<u32>, height: Option<u32>) -> Result<Size, InputError> {
    let width = width.unwrap_or(DEFAULT_PAGE_SIZE.width);
    let height = height.unwrap_or(DEFAULT_PAGE_SIZE.height);
    for (field_name, edge) in [("width", width), ("height", height)] {
        if !PAGE_EDGE_RANGE.contains(&edge) {
            let (min_edge, max_edge) = PAGE_EDGE_RANGE.into_inner();
            return Err(InputError::Invalid(format!(
                "{field_name} must be {min_edge} to {max_edge}, got {edge}"
            )));
        }
    }
    Ok(Size { width, height })
}

/// Enlarges the default page until it holds every box, for a client that does not send its page size.
fn fit_default_page(regions: &[Region]) -> Size {
    let scale = regions.iter().fold(1.0, |scale: f64, Region { bounds, .. }| {
        scale
            .max((bounds.x + bounds.w) / f64::from(DEFAULT_PAGE_SIZE.width))
            .max((bounds.y + bounds.h) / f64::from(DEFAULT_PAGE_SIZE.height))
    });
    let Size { width, height } = DEFAULT_PAGE_SIZE.scale(scale);
    let max_edge = *PAGE_EDGE_RANGE.end();
    Size::from((width.min(max_edge), height.min(max_edge)))
}

/// Rounds the box to whole pixels and clips it to the page, since a loop can be drawn over the page's border.
fn validate_region(index: usize, region: &Region, page_size: Size) -> Result<(UserText, RegionBox), InputError> {
    let name = UserText::parse_required(
        &format!("regions[{index}].name"),
        Some(&region.name),
        MAX_REGION_NAME_LENGTH,
    )?;
    let clip_span = |start: f64, length: f64, page_edge: u32| {
        let [start, end] = [start, start + length].map(|position| f64::from((position.round() as u32).min(page_edge)));
        (start, end - start)
    };
    let (x, w) = clip_span(region.bounds.x, region.bounds.w, page_size.width);
    let (y, h) = clip_span(region.bounds.y, region.bounds.h, page_size.height);
    if w < 1.0 || h < 1.0 {
        return Err(InputError::Invalid(format!(
            "regions[{index}].box must cover part of the {page_size} page"
        )));
    }
    Ok((name, RegionBox { x, y, w, h }))
}

fn validate_line_width(line_width: f32) -> Result<f32, InputError> {
    if line_width > 0.0 && line_width <= MAX_IMAGE_EDGE as f32 {
        return Ok(line_width);
    }
    Err(InputError::Invalid(format!(
        "lineWidth must be above 0 and at most {MAX_IMAGE_EDGE}, got {line_width}"
    )))
}

fn parse_palette(text: &str) -> Result<Vec<String>, InputError> {
    let colors: Vec<String> = text
        .split_terminator(',')
        .map(|color| color.trim().to_owned())
        .collect();
    let is_hex_color = |color: &String| {
        color
            .strip_prefix('#')
            .is_some_and(|digits| digits.len() == 6 && digits.bytes().all(|digit| digit.is_ascii_hexdigit()))
    };
    if colors.len() <= MAX_PALETTE_LENGTH && colors.iter().all(is_hex_color) {
        return Ok(colors);
    }
    Err(InputError::Invalid(format!(
        "palette must be at most {MAX_PALETTE_LENGTH} comma-separated #rrggbb colors"
    )))
}
