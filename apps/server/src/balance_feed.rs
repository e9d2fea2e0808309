//! Delivers ledger changes made on any instance to this instance's subscribers, through LISTEN/NOTIFY.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::PgListener;
use tokio::sync::broadcast;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use crate::ledger::{BALANCE_CHANNEL, BalanceChange};

const RECONNECT_DELAY: Duration = Duration::from_millis(500);
/// A half-open connection is indistinguishable from a silent one, so the listener reconnects after this long.
const SILENCE_TIMEOUT: Duration = Duration::from_secs(60);
const SUBSCRIBER_QUEUE_LENGTH: usize = 16;

#[derive(Clone)]
pub enum BalanceEvent {
    Changed(BalanceChange),
    /// Changes may have been missed. The subscriber must read the database.
    Stale,
}

type Senders = HashMap<Uuid, broadcast::Sender<BalanceEvent>>;

#[derive(Default)]
pub struct BalanceFeed {
    senders: Mutex<Senders>,
}

impl BalanceFeed {
    pub fn subscribe(&self, install_id: Uuid) -> Subscription<'_> {
        let receiver = self
            .lock_senders()
            .entry(install_id)
            .or_insert_with(|| broadcast::Sender::new(SUBSCRIBER_QUEUE_LENGTH))
            .subscribe();
        Subscription {
            receiver,
            _cleanup: SenderCleanup { feed: self, install_id },
        }
    }

    /// Forwards notifications to subscribers and reconnects as needed. Never returns.
    pub async fn relay_notifications(&self, database_url: &str) {
        loop {
            if let Err(error) = self.relay_until_disconnected(database_url).await {
                tracing::warn!(%error, "the balance listener lost its database connection");
                sleep(RECONNECT_DELAY).await;
            }
        }
    }

    async fn relay_until_disconnected(&self, database_url: &str) -> anyhow::Result<()> {
        let mut listener = PgListener::connect(database_url).await?;
        listener.eager_reconnect(false);
        listener.listen(BALANCE_CHANNEL).await?;
        for sender in self.lock_senders().values() {
            sender.send(BalanceEvent::Stale).ok();
        }

        while let Ok(received) = timeout(SILENCE_TIMEOUT, listener.try_recv()).await {
            let notification = received?.context("the connection was closed")?;
            let change: BalanceChange = serde_json::from_str(notification.payload())?;
            if let Some(sender) = self.lock_senders().get(&change.install_id) {
                sender.send(BalanceEvent::Changed(change)).ok();
            }
        }
        Ok(())
    }

    fn lock_senders(&self) -> MutexGuard<'_, Senders> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub struct Subscription<'feed> {
    receiver: broadcast::Receiver<BalanceEvent>,
    // Fields drop in order, so `receiver` is no longer counted when this runs.
    _cleanup: SenderCleanup<'feed>,
}

impl Subscription<'_> {
    pub async fn receive_event(&mut self) -> BalanceEvent {
        // The sender outlives its receivers, so the only possible error is a queue overflow.
        self.receiver.recv().await.unwrap_or(BalanceEvent::Stale)
    }
}

/// Removes an install's sender when its last subscription is dropped.
struct SenderCleanup<'feed> {
    feed: &'feed BalanceFeed,
    install_id: Uuid,
}

impl Drop for SenderCleanup<'_> {
    fn drop(&mut self) {
        let mut senders = self.feed.lock_senders();
        if senders
            .get(&self.install_id)
            .is_some_and(|sender| sender.receiver_count() == 0)
        {
            senders.remove(&self.install_id);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn removes_sender_with_last_subscription() {
        let feed = BalanceFeed::default();
        let install_id = Uuid::new_v4();
        let first = feed.subscribe(install_id);
        let second = feed.subscribe(install_id);

        drop(first);
        assert_eq!(feed.lock_senders().len(), 1);
        drop(second);
        assert_eq!(feed.lock_senders().len(), 0);
    }
}
