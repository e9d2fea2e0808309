use clap::{Args, Command, FromArgMatches};

use crate::image_model::ImageModelConfig;

/// Ignores the environment of the test process.
fn parse_config(url: &str, extra_arguments: &[&str]) -> Result<ImageModelConfig, clap::Error> {
    let arguments = [
        "server",
        "--image-model-url",
        url,
        "--image-model-name=model",
        "--image-model-provider-name=Test",
    ];
    let command = ImageModelConfig::augment_args(Command::new("server")).mut_args(|argument| argument.env(None));
    ImageModelConfig::from_arg_matches(&command.try_get_matches_from([&arguments, extra_arguments].concat())?)
}

#[test]
fn has_the_same_defaults_when_parsed_and_constructed() {
    let parsed = parse_config("http://127.0.0.1/v1", &[]).unwrap();
    let constructed = ImageModelConfig::new(parsed.url.clone(), "model", "Test");

    let list_defaults = |config: ImageModelConfig| {
        (
            config.mask_format,
            config.mask_field,
            config.extra_fields,
            config.timeout,
        )
    };
    assert_eq!(list_defaults(parsed), list_defaults(constructed));
}

#[test]
fn rejects_url_without_http_scheme() {
    let error = parse_config("localhost:8080/v1", &[]).err().unwrap();

    assert!(
        error
            .to_string()
            .contains("IMAGE_MODEL_URL must be an http or https URL"),
        "{error}"
    );
}

#[test]
fn names_the_invalid_variable() {
    let cases = [
        (
            "--image-model-extra-fields=[]",
            "IMAGE_MODEL_EXTRA_FIELDS must be a JSON object",
        ),
        (
            r#"--image-model-extra-fields={"n":4}"#,
            "IMAGE_MODEL_EXTRA_FIELDS must not set `n`",
        ),
        (
            "--image-model-timeout-seconds=0",
            "IMAGE_MODEL_TIMEOUT_SECONDS must be an integer from 1 to 600",
        ),
    ];
    for (argument, expected_message) in cases {
        let error = parse_config("http://127.0.0.1/v1", &[argument]).err().unwrap();

        assert!(error.to_string().contains(expected_message), "{error}");
    }
}
