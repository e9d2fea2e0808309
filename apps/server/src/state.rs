//! What handlers and jobs share.

use std::sync::Arc;

use sqlx::PgPool;
use tokio::sync::Semaphore;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::balance_feed::BalanceFeed;
use crate::config::Config;
use crate::database::open_database;
use crate::image_model::ImageModel;
use crate::mail::Mailer;
use crate::receipts::ReceiptVerifier;

/// The implementations that an entry point chooses.
pub struct Services {
    pub receipt_verifier: Arc<dyn ReceiptVerifier>,
    pub mailer: Arc<dyn Mailer>,
}

pub(crate) struct AppState {
    pub config: Config,
    pub services: Services,
    pub pool: PgPool,
    pub image_model: ImageModel,
    pub balance_feed: BalanceFeed,
    pub request_permits: Semaphore,
    pub socket_permits: Arc<Semaphore>,
    /// Cancelled when shutdown begins.
    pub shutdown: CancellationToken,
    /// Shutdown waits for these tasks.
    pub tasks: TaskTracker,
}

impl AppState {
    pub async fn new(config: Config, services: Services) -> anyhow::Result<Self> {
        config.limits.validate()?;
        Ok(Self {
            image_model: ImageModel::new(config.image_model.clone())?,
            pool: open_database(&config.database_url, config.database_pool_size).await?,
            balance_feed: BalanceFeed::default(),
            request_permits: Semaphore::new(config.limits.max_requests_per_instance as usize),
            socket_permits: Arc::new(Semaphore::new(config.limits.max_sockets_per_instance as usize)),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
            config,
            services,
        })
    }
}
