//! Mail to the operator. The server never mails users.

mod quota_alert;
mod smtp;

use async_trait::async_trait;

pub use quota_alert::send_quota_alert;
pub use smtp::{MailConfig, create_smtp_mailer};

#[derive(Clone, Debug)]
pub struct OperatorMail {
    /// Static, so that user text cannot reach a header.
    pub subject: &'static str,
    /// Sent as plain text.
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_mail(&self, mail: OperatorMail) -> anyhow::Result<()>;
}
