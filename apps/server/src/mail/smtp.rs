//! The production [`Mailer`].

use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, bail};
use async_trait::async_trait;
use clap::Args;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::time::timeout;

use super::{Mailer, OperatorMail};

const SEND_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Args)]
pub struct MailConfig {
    /// SMTP server, such as smtps://user:password@host or smtp://user:password@host?tls=required
    #[arg(long, env = "SMTP_URL", hide_env_values = true)]
    pub smtp_url: Option<String>,

    /// Sender of operator mail
    #[arg(long, env = "MAIL_FROM")]
    pub mail_from: Option<Mailbox>,

    /// Recipient of result reports and quota alerts
    #[arg(long, env = "OPERATOR_EMAIL")]
    pub operator_email: Option<Mailbox>,
}

/// With no mail settings at all, returns a mailer that always fails.
pub fn create_smtp_mailer(config: &MailConfig) -> anyhow::Result<Arc<dyn Mailer>> {
    match (&config.smtp_url, &config.mail_from, &config.operator_email) {
        (Some(smtp_url), Some(sender), Some(recipient)) => Ok(Arc::new(SmtpMailer {
            transport: AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
                .context("SMTP_URL is invalid")?
                .build(),
            sender: sender.clone(),
            recipient: recipient.clone(),
        })),
        (None, None, None) => {
            tracing::warn!("SMTP_URL is not set: POST /ai/report answers 503 and quota alerts are only logged");
            Ok(Arc::new(UnconfiguredMailer))
        }
        _ => bail!("SMTP_URL, MAIL_FROM and OPERATOR_EMAIL must be set together"),
    }
}

struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    recipient: Mailbox,
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: OperatorMail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(self.recipient.clone())
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("the server at SMTP_URL did not answer")?
            .context("the server at SMTP_URL did not accept the mail")?;
        Ok(())
    }
}

struct UnconfiguredMailer;

#[async_trait]
impl Mailer for UnconfiguredMailer {
    async fn send_mail(&self, _mail: OperatorMail) -> anyhow::Result<()> {
        bail!("SMTP_URL is not set")
    }
}
