//! The alert that the image model's quota is exhausted.

use sqlx::PgPool;

use super::{Mailer, OperatorMail};

const ALERT_KIND: &str = "model_quota_exhausted";

/// Mails the operator, at most once an hour across all instances.
pub async fn send_quota_alert(pool: &PgPool, mailer: &dyn Mailer, provider_name: &str) -> anyhow::Result<()> {
    let claim = sqlx::query!(
        "INSERT INTO operator_alerts (kind) VALUES ($1)
        ON CONFLICT (kind) DO UPDATE SET sent_at = now() WHERE operator_alerts.sent_at < now() - interval '1 hour'",
        ALERT_KIND,
    )
    .execute(pool)
    .await?;
    if claim.rows_affected() == 0 {
        return Ok(());
    }

    let mail = OperatorMail {
        subject: "Scribloop: the image model quota is exhausted",
        body: format!(
            "{provider_name} is refusing requests because the account's quota or spending limit is exhausted.\n\
             Every AI request fails and is refunded until the quota is raised.\n"
        ),
    };
    let result = mailer.send_mail(mail).await;
    if result.is_err() {
        sqlx::query!("DELETE FROM operator_alerts WHERE kind = $1", ALERT_KIND)
            .execute(pool)
            .await?;
    }
    result
}
