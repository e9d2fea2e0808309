//! Tests that need a real process: startup, signals, memory, and what it leaves on disk and in its log.

use image::ImageEncoder;
use image::codecs::png::PngEncoder;
use serde_json::json;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::tungstenite::protocol::frame::coding::CloseCode;
use uuid::Uuid;

use crate::cancellation::EXPIRE_RESERVATIONS;
use crate::credits::fetch_history_reasons;
use crate::live_balance::{receive_message, subscribe_to_balance};
use crate::support::client::{send_request, try_send_request};
use crate::support::database::TestDatabase;
use crate::support::model::ModelReply;
use crate::support::pictures::EditPictures;
use crate::support::process::{Deployment, ServerProcess, build_server_command, build_settings};
use crate::support::wait_until;
use crate::test_server::start_mock_model;

async fn start_deployment() -> Deployment {
    Deployment::start(
        TestDatabase::create().await,
        start_mock_model().await,
        &[("RUST_LOG", "debug")],
    )
    .await
}

/// Kills the server while it waits for the model's reply to an edit.
async fn kill_during_edit(deployment: &mut Deployment, request_id: Uuid) {
    deployment.model.pause_replies();
    let request = deployment
        .client
        .build_edit(&EditPictures::create_small(), json!({ "requestId": request_id }));
    let response = tokio::spawn(try_send_request(request));
    deployment.model.wait_for_open_calls(1).await;
    deployment.process.send_signal("KILL");
    deployment.process.wait_for_exit().await;
    assert!(response.await.unwrap().is_err());
}

async fn restart_server(deployment: &mut Deployment) {
    deployment.process = deployment.start_instance().await;
    deployment.client = deployment.client.with_address(&deployment.process.address);
}

async fn read_startup_error(name: &'static str, value: &str) -> String {
    let database = TestDatabase::create().await;
    let settings = build_settings(&database, &start_mock_model().await, &[(name, value)]);
    let output = build_server_command(settings).output().unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

fn count_files(process: &ServerProcess) -> usize {
    process.directory.path().read_dir().unwrap().count()
}

#[tokio::test]
async fn unreachable_database_gives_one_line_without_password() {
    let error = read_startup_error("DATABASE_URL", "postgres://user:secret@localhost/db?host=/nonexistent").await;

    assert_eq!(error.lines().count(), 1, "{error}");
    assert!(error.contains("DATABASE_URL"), "{error}");
    assert!(!error.contains("secret"), "{error}");
}

#[tokio::test]
async fn startup_error_names_invalid_setting() {
    let cases = [
        ("LISTEN_ADDRESS", "8787"),
        ("IMAGE_MODEL_URL", "ftp://localhost/v1"),
        ("SMTP_URL", "smtp://localhost"),
        ("RESERVED_DAILY_TEST_CREDITS", "1000000"),
        ("PACK_10_PRICE", "free"),
        ("TRUSTED_PROXY_NETWORKS", "everyone"),
        ("MAX_REQUESTS_PER_INSTANCE", "0"),
    ];

    for (name, value) in cases {
        let error = read_startup_error(name, value).await;
        assert!(error.contains(name), "expected {name} in {error:?}");
    }
}

#[tokio::test]
async fn refuses_fake_receipt() {
    let deployment = start_deployment().await;

    deployment
        .client
        .post_redeem(json!({ "receipt": "fake" }))
        .await
        .assert_error(400, "invalid_receipt");
    assert_eq!(deployment.client.fetch_balance().await, 2);
}

#[tokio::test]
async fn unconfigured_store_is_unavailable() {
    let deployment = start_deployment().await;

    for receipt in ["apple:receipt", "google:receipt"] {
        deployment
            .client
            .post_redeem(json!({ "receipt": receipt }))
            .await
            .assert_error(503, "unavailable");
    }
    assert_eq!(deployment.client.fetch_balance().await, 2);
}

#[tokio::test]
async fn sigterm_delivers_request_in_flight_before_exit() {
    let mut deployment = start_deployment().await;
    deployment.model.pause_replies();
    let response = tokio::spawn(send_request(deployment.client.build_describe(json!({}))));
    deployment.model.wait_for_open_calls(1).await;

    deployment.process.send_signal("TERM");
    wait_until("shutdown begins", async || {
        deployment.process.read_log().contains("shutting down")
    })
    .await;
    deployment.model.resume_replies();

    assert_eq!(response.await.unwrap().status, 200);
    assert!(deployment.process.wait_for_exit().await.success());
}

#[tokio::test]
async fn sigterm_closes_websocket_with_restart_code() {
    let mut deployment = start_deployment().await;
    let mut socket = subscribe_to_balance(&deployment.client).await;

    deployment.process.send_signal("TERM");

    let message = receive_message(&mut socket).await;
    assert!(matches!(message, Message::Close(Some(frame)) if frame.code == CloseCode::Restart));
    assert!(deployment.process.wait_for_exit().await.success());
}

#[tokio::test]
async fn cancel_refunds_request_of_killed_server() {
    let mut deployment = start_deployment().await;
    let request_id = Uuid::new_v4();
    kill_during_edit(&mut deployment, request_id).await;
    restart_server(&mut deployment).await;

    let cancellation = deployment.client.post_cancel(request_id).await;

    assert_eq!(cancellation.body, json!({ "balance": 2, "charged": false }));
}

#[tokio::test]
async fn scheduler_refunds_request_of_killed_server() {
    let mut deployment = start_deployment().await;
    kill_during_edit(&mut deployment, Uuid::new_v4()).await;
    restart_server(&mut deployment).await;
    assert_eq!(deployment.client.fetch_balance().await, 1);

    deployment.database.execute_sql(EXPIRE_RESERVATIONS).await;

    wait_until("the expiry job runs", async || {
        deployment.client.fetch_balance().await == 2
    })
    .await;
    assert_eq!(
        fetch_history_reasons(&deployment.client).await,
        ["refund", "charge", "grant"]
    );
}

#[tokio::test]
async fn killed_server_leaves_no_upload_on_disk() {
    let mut deployment = start_deployment().await;

    kill_during_edit(&mut deployment, Uuid::new_v4()).await;

    assert_eq!(count_files(&deployment.process), 0);
}

#[tokio::test]
async fn requests_leave_no_content_on_disk_in_database_or_in_log() {
    const PRIVATE_TEXT: &str = "private-text";
    /// The start of a PNG as text, base64, hexadecimal and a byte list.
    const PNG_MARKERS: [&str; 4] = ["IHDR", "iVBORw0KGg", "89504e47", "137, 80, 78, 71"];
    let Deployment {
        client,
        process,
        model,
        database,
        ..
    } = &start_deployment().await;
    let edit_fields = json!({ "mode": "add", "prompt": PRIVATE_TEXT });
    let request_id = Uuid::new_v4();

    client.fetch_credits().await;
    subscribe_to_balance(client).await;
    // Providers quote the prompt in their error messages.
    model.queue_reply(ModelReply::from_error(400, "invalid_value", PRIVATE_TEXT));
    let statuses = [
        client.post_edit(edit_fields.clone()).await,
        client.post_edit(edit_fields).await,
        client
            .post_describe(json!({ "requestId": request_id, "prompt": PRIVATE_TEXT }))
            .await,
        client.post_describe(json!({ "style": PRIVATE_TEXT })).await,
        client
            .post_redeem(json!({ "receipt": format!("google:{PRIVATE_TEXT}") }))
            .await,
        client
            .post_json(
                "/ai/report",
                json!({ "requestId": request_id, "reason": "other", "prompt": PRIVATE_TEXT }),
            )
            .await,
    ]
    .map(|response| response.status);
    assert_eq!(statuses, [502, 200, 200, 400, 503, 503]);

    let log = process.read_log();
    let database_dump: String = sqlx::query_scalar("SELECT schema_to_xml(current_schema, false, false, '')::text")
        .fetch_one(&database.pool)
        .await
        .unwrap();
    assert!(log.contains("/ai/edit") && database_dump.contains(&request_id.to_string()));
    for marker in PNG_MARKERS.into_iter().chain([PRIVATE_TEXT]) {
        assert!(!log.contains(marker), "the log contains {marker}");
        assert!(!database_dump.contains(marker), "the database contains {marker}");
    }
    assert!(
        !log.contains(&client.install_id.to_string()),
        "the log contains the installId"
    );
    assert_eq!(count_files(process), 0);
}

#[tokio::test]
#[cfg_attr(not(target_os = "linux"), ignore = "reads /proc")]
async fn compressed_icc_profile_is_not_expanded_in_memory() {
    const PROFILE_MEGABYTES: usize = 200;
    let deployment = start_deployment().await;
    let mut pictures = EditPictures::create_small();
    let mut png = Vec::new();
    let mut encoder = PngEncoder::new(&mut png);
    encoder.set_icc_profile(vec![0; PROFILE_MEGABYTES * 1_000_000]).unwrap();
    let image = image::load_from_memory(&pictures.image).unwrap();
    image.write_with_encoder(encoder).unwrap();
    pictures.image = png.into();

    let response = send_request(deployment.client.build_edit(&pictures, json!({}))).await;

    assert_eq!(response.status, 200, "{}", response.body);
    let peak_megabytes = deployment.process.read_peak_megabytes();
    assert!(peak_megabytes < PROFILE_MEGABYTES as f64, "{peak_megabytes} MB");
}
