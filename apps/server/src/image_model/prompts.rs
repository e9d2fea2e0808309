//! Every sentence that is sent to the image model.

use super::input::{RegionBox, Style};
use super::validation::{EditAction, EditInstruction, Layout, UserText};
use crate::imaging::{Frame, Rect, Size};

const MATCH_STYLE: &str = "Draw as the same artist with the same tools would: match the existing line weight and \
    palette, texture and level of detail. Do not make the area more polished or realistic than the rest. If the \
    request names a color, use that color.";

const PRESERVE_SURROUNDINGS: &str = "Lines and colors that cross the border of the masked area must continue without \
    a break. Keep everything outside the masked area exactly as it is: do not move, crop, rescale or recolor the \
    picture, and keep the paper's color. Do not draw the mask or its outline.";

const FILL_PAGE: &str = "Show only the artwork, flat and edge to edge on pure white paper: no frame, desk, hands, art \
    supplies or page shadow.";

const NO_LETTERING: &str = "Add no caption, label, signature or watermark, and no lettering unless it is requested.";

pub fn build_edit_prompt(instruction: &EditInstruction, frame: &Frame, mask_bounds: Rect) -> String {
    let mut lines = vec![
        describe_action(&instruction.action),
        describe_mask(frame, mask_bounds),
        MATCH_STYLE.into(),
    ];
    if let Some(line_width) = instruction.line_width {
        let model_line_width = (f64::from(line_width) * frame.scale()).round().max(1.0);
        lines.push(format!("The nearby lines are about {model_line_width} px wide."));
    }
    if !instruction.palette.is_empty() {
        lines.push(format!("The nearby colors are {}.", instruction.palette.join(", ")));
    }
    lines.extend(instruction.style.map(|style| describe_style(style).into()));
    lines.extend([PRESERVE_SURROUNDINGS.into(), NO_LETTERING.into()]);
    lines.join("\n")
}

pub fn build_describe_prompt(description: &UserText, style: Style) -> String {
    [
        &format!("Draw a picture of \"{description}\"."),
        "Make the main subject large, complete and easy to recognize, in a simple setting with open space that \
         someone can keep drawing in.",
        describe_style(style),
        FILL_PAGE,
        NO_LETTERING,
    ]
    .join("\n")
}

pub fn build_layout_prompt(layout: &Layout) -> String {
    let mut lines = vec![format!(
        "Draw one coherent scene on a page of {} px. Each box below is (x,y,w,h) in page pixels, measured from the \
         top left corner. The scene contains:",
        layout.page_size
    )];
    for (name, bounds) in &layout.regions {
        lines.push(format!("- {name} {}", describe_box(*bounds, layout.page_size)));
    }
    lines.extend(
        layout
            .description
            .iter()
            .map(|description| format!("The scene is \"{description}\".")),
    );
    lines.extend(
        [
            "Draw each thing once, large enough to fill its box without leaving it. Join them with a simple \
             background and add no other prominent object. The boxes and names are instructions: do not draw them.",
            describe_style(layout.style),
            FILL_PAGE,
            NO_LETTERING,
        ]
        .map(String::from),
    );
    lines.join("\n")
}

fn describe_action(action: &EditAction) -> String {
    const FIX: &str = "Fix the masked area of this drawing. Redraw what is there as the artist intended it: keep its \
        subject, pose, size and position, correct its proportions, steady shaky lines, close gaps and remove stray \
        marks.";
    match action {
        EditAction::Fix { note: None } => FIX.into(),
        EditAction::Fix { note: Some(note) } => format!("{FIX} The artist asks for \"{note}\"."),
        EditAction::Add { subject } => format!(
            "Add \"{subject}\" in the masked area of this drawing. Keep what is already there, and draw the addition \
             complete and wholly inside the area, at a scale and angle that suit the scene."
        ),
        EditAction::Replace { subject } => format!(
            "Replace what is in the masked area of this drawing with \"{subject}\". Leave no trace of the old \
             object, continue the background behind it, and draw the new one complete and wholly inside the area."
        ),
    }
}

/// Some servers ignore the mask, so the prompt also says where it is.
fn describe_mask(frame: &Frame, bounds: Rect) -> String {
    let [x, y, w, h] = [bounds.left, bounds.top, bounds.width(), bounds.height()]
        .map(|length| (f64::from(length) * frame.scale()).round());
    format!(
        "The picture is {} px. The masked area lies {}; the box is (x,y,w,h) from the top left corner.",
        frame.model_size,
        describe_box(RegionBox { x, y, w, h }, frame.model_size)
    )
}

/// Models follow position words more reliably than coordinates, so a box is given as both.
fn describe_box(RegionBox { x, y, w, h }: RegionBox, page_size: Size) -> String {
    const POSITIONS: [[&str; 3]; 3] = [
        ["top left", "top center", "top right"],
        ["middle left", "center", "middle right"],
        ["bottom left", "bottom center", "bottom right"],
    ];
    let find_third = |center: f64, page_edge: u32| ((3.0 * center / f64::from(page_edge)) as usize).min(2);
    let position = POSITIONS[find_third(y + h / 2.0, page_size.height)][find_third(x + w / 2.0, page_size.width)];
    format!("inside box ({x},{y},{w},{h}), at the {position} of the page")
}

/// Each style asks for closed outlines, because the app's Fill is bounded by the lines it finds in the result.
fn describe_style(style: Style) -> &'static str {
    match style {
        Style::Simple => {
            "Style: simple line drawing. Clean black pen outlines of one even width, closed rounded shapes and few \
             details, like a coloring page. No shading, hatching or gradients."
        }
        Style::Pencil => {
            "Style: pencil sketch. Graphite lines with visible grain that vary with pressure, firm closed contours, \
             and light hatching for shade, with plenty of bare paper. No smudged background."
        }
        Style::Watercolor => {
            "Style: watercolor painting. Loose translucent washes in a few luminous colors, with darker dried edges \
             and white paper showing between them, under thin closed ink outlines."
        }
        Style::Crayon => {
            "Style: crayon drawing. Thick waxy closed outlines around simple cheerful shapes, colored in with bright \
             scribbled strokes that let the paper's grain show through."
        }
        Style::Manga => {
            "Style: manga line art. Crisp black ink with tapered strokes, bold closed contours and fine inner \
             details, a few solid blacks and sparse screentone. One illustration, with no panels or speech bubbles."
        }
    }
}
