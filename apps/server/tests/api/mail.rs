use std::sync::atomic::Ordering;

use futures_util::future::join_all;
use scribloop_server::mail::{MailConfig, OperatorMail, create_smtp_mailer, send_quota_alert};
use serde_json::json;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpListener;
use uuid::Uuid;

use crate::support::client::{ApiClient, ApiResponse};
use crate::support::database::TestDatabase;
use crate::support::model::ModelReply;
use crate::support::wait_until;
use crate::test_server::{MockMailer, TestServer};

async fn post_report(client: &ApiClient, request_id: Uuid) -> ApiResponse {
    let fields = json!({ "requestId": request_id, "reason": "violent", "prompt": "a puppy" });
    client.post_json("/ai/report", fields).await
}

/// Accepts one SMTP session and returns the lines that the client sent.
async fn record_smtp_session(listener: TcpListener) -> Vec<String> {
    let (reader, mut writer) = listener.accept().await.unwrap().0.into_split();
    writer.write_all(b"220 ready\r\n").await.unwrap();
    let mut lines = BufReader::new(reader).lines();
    let mut received_lines = Vec::new();
    let mut is_in_data = false;
    while let Ok(Some(line)) = lines.next_line().await {
        let reply = match (is_in_data, line.as_str()) {
            (false, "DATA") => "354 continue\r\n",
            (false, _) | (true, ".") => "250 ok\r\n",
            (true, _) => "",
        };
        is_in_data = !reply.starts_with("250");
        writer.write_all(reply.as_bytes()).await.unwrap();
        received_lines.push(line);
    }
    received_lines
}

#[tokio::test]
async fn report_mails_reason_and_prompt_without_install_id() {
    let server = TestServer::start().await;
    let request_id = server.client.spend_credit().await;

    let response = post_report(&server.client, request_id).await;

    assert_eq!(response.status, 204);
    let expected_body = format!("Reason: Violent\nRequest: {request_id}\n\nPrompt, as sent by the user:\na puppy\n");
    assert_eq!(server.mailer.sent_mails()[0].body, expected_body);
}

#[tokio::test]
async fn report_is_mailed_once_per_request() {
    let server = TestServer::start().await;
    let request_id = server.client.spend_credit().await;

    let responses = join_all((0..5).map(|_| post_report(&server.client, request_id))).await;

    assert!(responses.iter().all(|response| response.status == 204));
    assert_eq!(server.mailer.sent_mails().len(), 1);
}

#[tokio::test]
async fn report_needs_result_of_same_install() {
    let server = TestServer::start().await;
    let request_id = server.client.spend_credit().await;

    let response = post_report(&server.client.with_new_install(), request_id).await;

    response.assert_invalid_field("requestId");
    assert!(server.mailer.sent_mails().is_empty());
}

#[tokio::test]
async fn report_can_be_retried_after_mail_failure() {
    let server = TestServer::start().await;
    let request_id = server.client.spend_credit().await;
    server.mailer.should_fail_next_mail.store(true, Ordering::SeqCst);
    post_report(&server.client, request_id)
        .await
        .assert_error(503, "unavailable");

    post_report(&server.client, request_id).await;

    assert_eq!(server.mailer.sent_mails().len(), 1);
}

#[tokio::test]
async fn exhausted_model_quota_alerts_operator() {
    let server = TestServer::start().await;
    server
        .model
        .queue_reply(ModelReply::from_error(429, "insufficient_quota", ""));

    server.client.post_describe(json!({})).await;

    wait_until("the alert is mailed", async || !server.mailer.sent_mails().is_empty()).await;
    assert!(server.mailer.sent_mails()[0].body.contains("Mock Provider"));
}

#[tokio::test]
async fn quota_alert_is_mailed_once_per_hour() {
    let database = TestDatabase::create().await;
    let mailer = MockMailer::default();
    let send_alerts = async || join_all((0..4).map(|_| send_quota_alert(&database.pool, &mailer, "Provider"))).await;

    send_alerts().await;
    assert_eq!(mailer.sent_mails().len(), 1);

    database
        .execute_sql("UPDATE operator_alerts SET sent_at = now() - interval '1 hour'")
        .await;
    send_alerts().await;
    assert_eq!(mailer.sent_mails().len(), 2);
}

#[tokio::test]
async fn failed_quota_alert_does_not_suppress_next() {
    let database = TestDatabase::create().await;
    let mailer = MockMailer::default();
    mailer.should_fail_next_mail.store(true, Ordering::SeqCst);
    send_quota_alert(&database.pool, &mailer, "Provider").await.unwrap_err();

    send_quota_alert(&database.pool, &mailer, "Provider").await.unwrap();

    assert_eq!(mailer.sent_mails().len(), 1);
}

#[tokio::test]
async fn smtp_mailer_keeps_user_text_inside_body() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let config = MailConfig {
        smtp_url: Some(format!("smtp://{}", listener.local_addr().unwrap())),
        mail_from: "server@example.com".parse().ok(),
        operator_email: "operator@example.com".parse().ok(),
    };
    let session = tokio::spawn(record_smtp_session(listener));
    let mail = OperatorMail {
        subject: "Report",
        body: "Bcc: other@example.com\r\n.\r\nend".into(),
    };

    create_smtp_mailer(&config).unwrap().send_mail(mail).await.unwrap();

    let transcript = session.await.unwrap().join("\n");
    let (envelope_and_headers, body) = transcript.split_once("\n\n").unwrap();
    assert!(envelope_and_headers.contains("RCPT TO:<operator@example.com>"));
    assert!(!envelope_and_headers.contains("other@example.com"));
    assert!(body.starts_with("Bcc: other@example.com\n..\nend\n"), "{body}");
}
