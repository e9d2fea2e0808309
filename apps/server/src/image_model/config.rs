use std::time::Duration;

use reqwest::Url;
use serde_json::{Map, Value};

use crate::imaging::MaskFormat;

const DEFAULT_MASK_FIELD: &str = "mask";
const MAX_TIMEOUT_SECONDS: u64 = 600;
/// Fields that the client sets on each call.
const RESERVED_FIELDS: [&str; 6] = ["model", "prompt", "n", "size", "image", "mask"];

#[derive(Clone, clap::Args)]
#[command(next_help_heading = "Image model")]
pub struct ImageModelConfig {
    /// Base URL, ending in /v1, of a server that implements the OpenAI-compatible Images protocol
    #[arg(id = "image_model_url", long = "image-model-url", env = "IMAGE_MODEL_URL", value_parser = parse_base_url)]
    pub url: Url,

    /// Value of the `model` field
    #[arg(id = "image_model_name", long = "image-model-name", env = "IMAGE_MODEL_NAME")]
    pub name: String,

    /// Bearer token, if the server requires one
    #[arg(long = "image-model-api-key", env = "IMAGE_MODEL_API_KEY", hide_env_values = true)]
    pub api_key: Option<String>,

    /// Who runs the model; shown in the app's consent notice
    #[arg(
        id = "image_model_provider_name",
        long = "image-model-provider-name",
        env = "IMAGE_MODEL_PROVIDER_NAME"
    )]
    pub provider_name: String,

    /// How the mask marks the editable area
    #[arg(
        long = "image-model-mask-format",
        env = "IMAGE_MODEL_MASK_FORMAT",
        default_value = "alpha"
    )]
    pub mask_format: MaskFormat,

    /// Name of the multipart field that holds the mask
    #[arg(long = "image-model-mask-field", env = "IMAGE_MODEL_MASK_FIELD", default_value = DEFAULT_MASK_FIELD)]
    pub mask_field: String,

    /// JSON object of provider fields added to each call, such as {"quality":"medium"}
    #[arg(long = "image-model-extra-fields", env = "IMAGE_MODEL_EXTRA_FIELDS", default_value = "{}", value_parser = parse_extra_fields)]
    pub extra_fields: Map<String, Value>,

    /// Seconds allowed for all versions of a request, retries included; the app waits 90
    #[arg(id = "image_model_timeout_seconds", long = "image-model-timeout-seconds", env = "IMAGE_MODEL_TIMEOUT_SECONDS", default_value = "80", value_parser = parse_timeout)]
    pub timeout: Duration,
}

impl ImageModelConfig {
    /// Uses the default of every optional setting.
    pub fn new(url: Url, name: &str, provider_name: &str) -> Self {
        Self {
            url,
            name: name.into(),
            api_key: None,
            provider_name: provider_name.into(),
            mask_format: MaskFormat::Alpha,
            mask_field: DEFAULT_MASK_FIELD.into(),
            extra_fields: Map::new(),
            timeout: Duration::from_secs(80),
        }
    }
}

fn parse_base_url(text: &str) -> Result<Url, String> {
    Url::parse(text)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https"))
        .ok_or_else(|| "IMAGE_MODEL_URL must be an http or https URL".into())
}

fn parse_extra_fields(text: &str) -> Result<Map<String, Value>, String> {
    let fields: Map<String, Value> = serde_json::from_str(text)
        .map_err(|error| format!("IMAGE_MODEL_EXTRA_FIELDS must be a JSON object: {error}"))?;
    match RESERVED_FIELDS.into_iter().find(|&name| fields.contains_key(name)) {
        Some(name) => Err(format!("IMAGE_MODEL_EXTRA_FIELDS must not set `{name}`")),
        None => Ok(fields),
    }
}

fn parse_timeout(text: &str) -> Result<Duration, String> {
    text.parse()
        .ok()
        .filter(|seconds| (1..=MAX_TIMEOUT_SECONDS).contains(seconds))
        .map(Duration::from_secs)
        .ok_or_else(|| format!("IMAGE_MODEL_TIMEOUT_SECONDS must be an integer from 1 to {MAX_TIMEOUT_SECONDS}"))
}
