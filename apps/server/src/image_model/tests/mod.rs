mod config;
mod downloads;
mod failures;
mod prompts;
mod requests;
mod validation;

use base64::prelude::{BASE64_STANDARD, Engine};
use image::RgbImage;
use serde_json::{Value, json};
use wiremock::matchers::method;
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::{
    DescribeInput, EditInput, EditMode, ImageModel, ImageModelConfig, LayoutInput, ModelError, Region, RegionBox,
    ResultImage, Style,
};
use crate::imaging::tests::pictures::{INK, PAPER, draw_mask, draw_sketch, encode_png, store_png};

const EDGE: u32 = 96;

struct MockProvider {
    server: MockServer,
    config: ImageModelConfig,
}

impl MockProvider {
    /// Sends each response once, in order, and then repeats the last one.
    async fn start(responses: impl IntoIterator<Item = ResponseTemplate>) -> Self {
        // A pooled server could still receive the cancelled calls of another test.
        let server = MockServer::builder().start().await;
        let mut responses = responses.into_iter().peekable();
        while let Some(response) = responses.next() {
            let max_use_count = if responses.peek().is_some() { 1 } else { u64::MAX };
            Mock::given(method("POST"))
                .respond_with(response)
                .up_to_n_times(max_use_count)
                .mount(&server)
                .await;
        }
        let config = ImageModelConfig::new(format!("{}/v1", server.uri()).parse().unwrap(), "test-model", "Test");
        Self { server, config }
    }

    fn create_model(&self) -> ImageModel {
        ImageModel::new(self.config.clone()).unwrap()
    }

    async fn generate_pictures(&self, version_count: usize) -> Result<Vec<ResultImage>, ModelError> {
        let model = self.create_model();
        model
            .generate(
                model.prepare_describe(create_describe_input("a fox")).unwrap(),
                version_count,
            )
            .await
    }

    async fn generate_edit(&self) -> Result<Vec<ResultImage>, ModelError> {
        let model = self.create_model();
        model
            .generate(
                model
                    .prepare_edit(create_edit_input(EditMode::Fix, None))
                    .await
                    .unwrap(),
                1,
            )
            .await
    }

    async fn list_requests(&self) -> Vec<wiremock::Request> {
        self.server.received_requests().await.unwrap()
    }
}

/// A model for tests that prepare a job and never run it.
async fn create_idle_model() -> ImageModel {
    MockProvider::start([]).await.create_model()
}

fn create_sketch() -> RgbImage {
    draw_sketch(EDGE, EDGE, INK, PAPER)
}

fn create_image_reply(picture: &RgbImage) -> Value {
    let base64_png = BASE64_STANDARD.encode(encode_png(picture).unwrap());
    json!({"created": 1, "data": [{"b64_json": base64_png}]})
}

fn create_image_response(picture: &RgbImage) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(create_image_reply(picture))
}

fn create_edit_input(mode: EditMode, prompt: Option<&str>) -> EditInput {
    EditInput {
        mode,
        prompt: prompt.map(String::from),
        style: None,
        line_width: None,
        palette: None,
        image: store_png(&create_sketch()),
        mask: store_png(&draw_mask(EDGE, EDGE)),
    }
}

fn create_describe_input(prompt: &str) -> DescribeInput {
    DescribeInput {
        prompt: prompt.into(),
        style: Style::Watercolor,
        width: Some(EDGE),
        height: Some(EDGE),
    }
}

fn create_layout_input(regions: &[(&str, [f64; 4])]) -> LayoutInput {
    let regions = regions.iter().map(|&(name, [x, y, w, h])| Region {
        name: name.into(),
        bounds: RegionBox { x, y, w, h },
    });
    LayoutInput {
        regions: regions.collect(),
        prompt: None,
        style: None,
        width: None,
        height: None,
    }
}
