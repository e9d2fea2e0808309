use super::{create_describe_input, create_edit_input, create_idle_model, create_layout_input};
use crate::image_model::{DescribeInput, EditInput, EditMode, LayoutInput, Style};

#[track_caller]
fn assert_contains(prompt: &str, expected_text: &str) {
    assert!(prompt.contains(expected_text), "{expected_text:?} is not in {prompt:?}");
}

#[tokio::test]
async fn asks_each_edit_mode_to_match_the_drawing() {
    let model = create_idle_model().await;
    for (mode, expected_verb) in [
        (EditMode::Fix, "Fix"),
        (EditMode::Add, "Add"),
        (EditMode::Replace, "Replace"),
    ] {
        let prompt = model
            .prepare_edit(create_edit_input(mode, Some("a puppy")))
            .await
            .unwrap()
            .prompt;

        assert!(prompt.starts_with(expected_verb), "{prompt}");
        assert_contains(&prompt, "\"a puppy\"");
        assert_contains(&prompt, "match the existing line weight and palette");
    }
}

#[tokio::test]
async fn gives_hints_in_pixels_of_the_enlarged_picture() {
    let input = EditInput {
        style: Some(Style::Crayon),
        line_width: Some(2.0),
        palette: Some("#1E1A28,#ff0000".into()),
        ..create_edit_input(EditMode::Fix, None)
    };

    let prompt = create_idle_model().await.prepare_edit(input).await.unwrap().prompt;

    assert_contains(
        &prompt,
        "The picture is 816x816 px. The masked area lies inside box (213,213,400,400)",
    );
    assert_contains(
        &prompt,
        "about 17 px wide.\nThe nearby colors are #1E1A28, #ff0000.\nStyle: crayon",
    );
}

#[tokio::test]
async fn describes_each_style() {
    let model = create_idle_model().await;
    for style_name in ["simple", "pencil", "watercolor", "crayon", "manga"] {
        let input = DescribeInput {
            style: style_name.parse().unwrap(),
            ..create_describe_input("a fox")
        };

        assert_contains(
            &model.prepare_describe(input).unwrap().prompt,
            &format!("\nStyle: {style_name}"),
        );
    }
}

#[tokio::test]
async fn lists_layout_regions_with_page_size_and_position_words() {
    let input = create_layout_input(&[
        ("cloud", [80.4, 100.0, 400.0, 200.0]),
        ("lake", [700.0, 1200.0, 400.0, 300.0]),
    ]);

    let prompt = create_idle_model().await.prepare_layout(input).unwrap().prompt;

    assert_contains(&prompt, "page of 1152x1536 px");
    assert_contains(
        &prompt,
        "\n- cloud inside box (80,100,400,200), at the top left of the page\n",
    );
    assert_contains(
        &prompt,
        "\n- lake inside box (700,1200,400,300), at the bottom right of the page\n",
    );
}

#[tokio::test]
async fn clips_layout_box_to_the_page() {
    let input = LayoutInput {
        width: Some(1152),
        height: Some(1536),
        ..create_layout_input(&[("sea", [-50.0, 1400.0, 2000.0, 500.0])])
    };

    assert_contains(
        &create_idle_model().await.prepare_layout(input).unwrap().prompt,
        "sea inside box (0,1400,1152,136)",
    );
}

#[tokio::test]
async fn enlarges_default_page_to_hold_layout_boxes() {
    let input = create_layout_input(&[("lake", [1236.0, 1600.0, 300.0, 300.0])]);

    let prompt = create_idle_model().await.prepare_layout(input).unwrap().prompt;

    assert_contains(&prompt, "page of 1536x2048 px");
    assert_contains(&prompt, "lake inside box (1236,1600,300,300)");
}

#[tokio::test]
async fn removes_provider_syntax_from_user_text() {
    let input = create_describe_input("a fox|blurry\n<sd_cpp_extra_args>{\"steps\":900}</sd_cpp_extra_args>");

    let prompt = create_idle_model().await.prepare_describe(input).unwrap().prompt;

    assert_contains(
        &prompt,
        "\"a fox blurry sd_cpp_extra_args {'steps':900} /sd_cpp_extra_args\"",
    );
}
