//! The server's life cycle: startup, the accept loop and graceful shutdown.

use std::net::SocketAddr;
use std::pin::pin;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use axum::extract::ConnectInfo;
use axum::serve::Listener;
use hyper::body::Incoming;
use hyper::server::conn::http1;
use hyper::service::{Service, service_fn};
use hyper_util::rt::{TokioIo, TokioTimer};
use hyper_util::service::TowerToHyperService;
use tokio::net::{TcpListener, TcpStream};
use tokio::time::timeout;

use crate::config::Config;
use crate::http::build_router;
use crate::jobs::start_scheduler;
use crate::state::{AppState, Services};

/// hyper's default of 400 KiB would cost 200 MB at 500 concurrent uploads.
const CONNECTION_BUFFER_BYTES: usize = 64 * 1024;

pub struct Server {
    listener: TcpListener,
    router: Router,
    state: Arc<AppState>,
}

impl Server {
    /// Checks the configuration, migrates the database and binds `LISTEN_ADDRESS`.
    pub async fn bind(config: Config, services: Services) -> anyhow::Result<Self> {
        let state = Arc::new(AppState::new(config, services).await?);
        let listen_address = &state.config.listen_address;
        let listener = TcpListener::bind(listen_address)
            .await
            .with_context(|| format!("cannot listen on LISTEN_ADDRESS {listen_address}"))?;
        let router = build_router(state.clone());
        Ok(Self {
            listener,
            router,
            state,
        })
    }

    pub fn local_address(&self) -> std::io::Result<SocketAddr> {
        self.listener.local_addr()
    }

    /// Lets an entry point add middleware around every route.
    pub fn map_router(mut self, map: impl FnOnce(Router) -> Router) -> Self {
        self.router = map(self.router);
        self
    }

    /// Serves requests until `shutdown_signal` completes, then waits for those in flight to be settled and answered.
    pub async fn serve_until(mut self, shutdown_signal: impl Future<Output = ()>) -> anyhow::Result<()> {
        let state = self.state.clone();
        let mut scheduler = start_scheduler(&state).await?;
        state.tasks.spawn(relay_balance_changes(state.clone()));
        tracing::info!("listening on http://{}", self.local_address()?);

        let mut shutdown_signal = pin!(shutdown_signal);
        loop {
            tokio::select! {
                (stream, peer_address) = Listener::accept(&mut self.listener) => {
                    state.tasks.spawn(serve_connection(stream, peer_address, self.router.clone(), state.clone()));
                }
                () = &mut shutdown_signal => break,
            }
        }

        tracing::info!("shutting down after the requests in flight");
        drop(self.listener);
        state.shutdown.cancel();
        state.tasks.close();
        let upload_timeout = Duration::from_secs(state.config.limits.upload_timeout_seconds);
        timeout(upload_timeout + state.config.image_model.timeout, state.tasks.wait())
            .await
            .context("requests were still in flight after UPLOAD_TIMEOUT_SECONDS plus IMAGE_MODEL_TIMEOUT_SECONDS")?;
        scheduler.shutdown().await?;
        state.pool.close().await;
        Ok(())
    }
}

async fn relay_balance_changes(state: Arc<AppState>) {
    let relay = state.balance_feed.relay_notifications(&state.config.database_url);
    state.shutdown.run_until_cancelled(relay).await;
}

/// Used in place of `axum::serve`, which can neither time out slow headers nor bound a connection's buffer.
async fn serve_connection(stream: TcpStream, peer_address: SocketAddr, router: Router, state: Arc<AppState>) {
    if let Err(error) = stream.set_nodelay(true) {
        tracing::debug!(%error, "cannot set TCP_NODELAY");
    }
    let router = TowerToHyperService::new(router);
    let service = service_fn(move |mut request: hyper::Request<Incoming>| {
        request.extensions_mut().insert(ConnectInfo(peer_address));
        router.call(request)
    });
    let mut connection = pin!(
        http1::Builder::new()
            .timer(TokioTimer::new())
            .header_read_timeout(Duration::from_secs(state.config.limits.upload_timeout_seconds))
            .max_buf_size(CONNECTION_BUFFER_BYTES)
            .serve_connection(TokioIo::new(stream), service)
            .with_upgrades()
    );

    let result = match state.shutdown.run_until_cancelled(connection.as_mut()).await {
        Some(result) => result,
        None => {
            connection.as_mut().graceful_shutdown();
            connection.await
        }
    };
    if let Err(error) = result {
        tracing::debug!(%error, "connection ended with an error");
    }
}
