use super::{create_describe_input, create_edit_input, create_idle_model, create_layout_input};
use crate::image_model::{DescribeInput, EditInput, EditMode};

const VALID_BOX: [f64; 4] = [0.0, 0.0, 100.0, 100.0];

#[tokio::test]
async fn names_the_invalid_edit_field() {
    let model = create_idle_model().await;
    let create_fix = || create_edit_input(EditMode::Fix, None);
    let cases = [
        (create_edit_input(EditMode::Add, None), "prompt must contain text"),
        (
            create_edit_input(EditMode::Replace, Some(" <> ")),
            "prompt must contain text",
        ),
        (
            create_edit_input(EditMode::Fix, Some(&"a".repeat(201))),
            "prompt must have at most 200 characters, got 201",
        ),
        (
            EditInput {
                line_width: Some(f32::NAN),
                ..create_fix()
            },
            "lineWidth must be above 0 and at most 1536, got NaN",
        ),
        (
            EditInput {
                palette: Some("red".into()),
                ..create_fix()
            },
            "palette must be at most 8 comma-separated #rrggbb colors",
        ),
    ];
    for (input, expected_message) in cases {
        assert_eq!(
            model.prepare_edit(input).await.unwrap_err().to_string(),
            expected_message
        );
    }
}

#[tokio::test]
async fn names_the_invalid_describe_field() {
    let model = create_idle_model().await;
    let cases = [
        (create_describe_input(""), "prompt must contain text"),
        (
            create_describe_input(&"a".repeat(301)),
            "prompt must have at most 300 characters, got 301",
        ),
        (
            DescribeInput {
                height: Some(4097),
                ..create_describe_input("a fox")
            },
            "height must be 16 to 4096, got 4097",
        ),
    ];
    for (input, expected_message) in cases {
        assert_eq!(model.prepare_describe(input).unwrap_err().to_string(), expected_message);
    }
}

#[tokio::test]
async fn names_the_invalid_layout_field() {
    let model = create_idle_model().await;
    let cases = [
        (create_layout_input(&[]), "regions must have 1 to 8 items, got 0"),
        (
            create_layout_input(&[("tree", VALID_BOX); 9]),
            "regions must have 1 to 8 items, got 9",
        ),
        (
            create_layout_input(&[("tree", VALID_BOX), (" ", VALID_BOX)]),
            "regions[1].name must contain text",
        ),
        (
            create_layout_input(&[(&"a".repeat(41), VALID_BOX)]),
            "regions[0].name must have at most 40 characters, got 41",
        ),
        (
            create_layout_input(&[("tree", [-20.0, 0.0, 9.0, 9.0])]),
            "regions[0].box must cover part of the 1152x1536 page",
        ),
    ];
    for (input, expected_message) in cases {
        assert_eq!(model.prepare_layout(input).unwrap_err().to_string(), expected_message);
    }
}

#[tokio::test]
async fn counts_characters_rather_than_bytes() {
    assert!(
        create_idle_model()
            .await
            .prepare_describe(create_describe_input(&"狐".repeat(300)))
            .is_ok()
    );
}
