//! Settings, read from the environment and checked at startup.

use clap::{Args, Parser, value_parser};
use ipnet::IpNet;

use crate::image_model::ImageModelConfig;
use crate::mail::MailConfig;
use crate::packs::PriceConfig;
use crate::stores::StoresConfig;

#[derive(Parser)]
#[command(version, about)]
pub struct Config {
    /// PostgreSQL address, such as postgres://user:password@host/scribloop
    #[arg(long, env = "DATABASE_URL", hide_env_values = true)]
    pub database_url: String,

    /// Pooled database connections. An instance opens one more for LISTEN
    #[arg(long, env = "DATABASE_POOL_SIZE", default_value_t = 8, value_parser = value_parser!(u32).range(1..))]
    pub database_pool_size: u32,

    /// host:port to listen on
    #[arg(long, env = "LISTEN_ADDRESS", default_value = "127.0.0.1:8787")]
    pub listen_address: String,

    /// Comma-separated CIDR networks of the proxies whose X-Forwarded-For header is trusted
    #[arg(long, env = "TRUSTED_PROXY_NETWORKS", value_delimiter = ',')]
    pub trusted_proxy_networks: Vec<IpNet>,

    #[command(flatten)]
    pub image_model: ImageModelConfig,

    #[command(flatten)]
    pub stores: StoresConfig,

    #[command(flatten, next_help_heading = "Prices")]
    pub prices: PriceConfig,

    #[command(flatten, next_help_heading = "Mail")]
    pub mail: MailConfig,

    #[command(flatten, next_help_heading = "Limits")]
    pub limits: Limits,
}

#[derive(Args, Clone, Copy)]
pub struct Limits {
    /// Time allowed for a request's headers, and again for its body
    #[arg(long, env = "UPLOAD_TIMEOUT_SECONDS", default_value_t = 45, value_parser = value_parser!(u64).range(1..=3600))]
    pub upload_timeout_seconds: u64,

    /// AI requests in flight on this instance
    #[arg(long, env = "MAX_REQUESTS_PER_INSTANCE", default_value_t = 512, value_parser = value_parser!(u32).range(1..))]
    pub max_requests_per_instance: u32,

    /// AI requests in flight for one install, across all instances
    #[arg(long, env = "MAX_REQUESTS_PER_INSTALL", default_value_t = 3, value_parser = value_parser!(u32).range(1..))]
    pub max_requests_per_install: u32,

    /// Refunded AI requests for one install in an hour
    #[arg(long, env = "MAX_HOURLY_REFUNDS_PER_INSTALL", default_value_t = 20, value_parser = value_parser!(u32).range(1..))]
    pub max_hourly_refunds_per_install: u32,

    /// WebSockets open on this instance
    #[arg(long, env = "MAX_SOCKETS_PER_INSTANCE", default_value_t = 4096)]
    pub max_sockets_per_instance: u32,

    /// New installs that receive free credits from one IPv4 address or IPv6 /64 in a UTC day
    #[arg(long, env = "MAX_DAILY_INSTALLS_PER_ADDRESS", default_value_t = 50)]
    pub max_daily_installs_per_address: u32,

    /// Credits given in a UTC day as grants or store test purchases
    #[arg(long, env = "MAX_DAILY_FREE_CREDITS", default_value_t = 2500)]
    pub max_daily_free_credits: u32,

    /// The part of MAX_DAILY_FREE_CREDITS that only store test purchases can use
    #[arg(long, env = "RESERVED_DAILY_TEST_CREDITS", default_value_t = 500)]
    pub reserved_daily_test_credits: u32,
}

impl Limits {
    /// Checks the rules that involve more than one setting.
    pub(crate) fn validate(&self) -> anyhow::Result<()> {
        anyhow::ensure!(
            self.reserved_daily_test_credits <= self.max_daily_free_credits,
            "RESERVED_DAILY_TEST_CREDITS ({}) must not exceed MAX_DAILY_FREE_CREDITS ({})",
            self.reserved_daily_test_credits,
            self.max_daily_free_credits,
        );
        Ok(())
    }
}
